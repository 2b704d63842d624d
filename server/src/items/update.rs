use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Item, ItemType, Severity, Status, bulk, conflict, queries, references};
use crate::{
    activity::{ActivityKind, NewActivity},
    error::ApiResult,
    extract::{Json, Path, deserialize_present},
    notifications::notify_assignee,
    plans::PlanTarget,
    project_transaction::{self, ClientHeaders, ProjectTransaction, Target, WriteResponse, Writer},
    realtime::Event,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateItemRequest {
    /// The item's `updatedAt` when the edit began. `null` stands for its creation time.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    updated_at: Option<DateTime<Utc>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    title: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    description: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    status: Option<Status>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    rank: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    assignee_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    points: Option<Option<i32>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    severity: Option<Option<Severity>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    parent_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    sprint_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    release_id: Option<Option<Uuid>>,
}

impl UpdateItemRequest {
    fn apply_to(self, item: Item) -> Item {
        Item {
            title: self.title.map_or(item.title, |title| title.trim().to_owned()),
            description: self.description.map_or(item.description, Option::unwrap_or_default),
            status: self.status.unwrap_or(item.status),
            rank: self.rank.unwrap_or(item.rank),
            assignee_id: self.assignee_id.unwrap_or(item.assignee_id),
            points: self.points.unwrap_or(item.points),
            severity: self.severity.unwrap_or(item.severity),
            parent_id: self.parent_id.unwrap_or(item.parent_id),
            sprint_id: self.sprint_id.unwrap_or(item.sprint_id),
            release_id: self.release_id.unwrap_or(item.release_id),
            ..item
        }
    }
}

/// Edits, moves or plans an item.
///
/// When another client changed one of the same fields after `updatedAt`, it answers 409
/// `item_conflict`, whose body adds the properties of `ItemConflict`.
#[utoipa::path(patch, path = "/items/{id}", params(ClientHeaders), responses((status = OK, body = Item)))]
pub async fn update_item(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateItemRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Item(id), move |mut transaction| async move {
        let before = queries::fetch_project_item(&mut transaction, id).await?;
        let seen_at = request.updated_at.unwrap_or(before.created_at);
        let mut after = request.apply_to(before.clone());
        after.validate()?;
        let requested_fields = conflict::list_changed_fields(&before, &after);
        conflict::require_no_conflict(&mut transaction, &before, &requested_fields, seen_at)
            .await?;

        apply_rules(&mut transaction, &before, &mut after).await?;
        let changed_fields = conflict::list_changed_fields(&before, &after);
        if !changed_fields.is_empty() {
            after.updated_at = transaction.now.max(before.updated_at + TimeDelta::microseconds(1));
            let field_changes =
                conflict::build_field_changes(&transaction, &changed_fields, after.updated_at);
            queries::save_item(&mut transaction, &mut after, &field_changes).await?;
            transaction.record_change(Event::ItemUpdated);
            transaction.snapshot_deltas.subtract_item(&before);
            transaction.snapshot_deltas.add_item(&after);
            record_activities(&mut transaction, &before, &after).await?;
        }
        if after.assignee_id != before.assignee_id {
            notify_assignee(&mut transaction, &after).await?;
        }
        if after.item_type == ItemType::Story && after.sprint_id != before.sprint_id {
            bulk::move_tasks_with_story(&mut transaction, &after).await?;
        }
        transaction.commit(StatusCode::OK, &after).await
    })
    .await
}

/// Checks the references that changed, and derives the fields that follow from others.
async fn apply_rules(
    transaction: &mut ProjectTransaction,
    before: &Item,
    after: &mut Item,
) -> ApiResult<()> {
    // An item that was imported finished has no `done_at`, and an edit must not give it one.
    if !(before.status.is_finished() && after.status.is_finished()) {
        after.done_at = after.status.resolve_done_at(before.done_at, transaction.now);
    }
    if after.assignee_id != before.assignee_id {
        references::validate_assignee(transaction, after.assignee_id).await?;
    }
    if after.release_id != before.release_id
        && let Some(release) = references::resolve_release(transaction, after.release_id).await?
    {
        release.require_open().map_err(|error| error.with_field("releaseId"))?;
    }
    let is_task = after.item_type == ItemType::Task;
    let is_sprint_requested = after.sprint_id != before.sprint_id;
    if is_task && (is_sprint_requested || after.parent_id != before.parent_id) {
        references::inherit_sprint(transaction, after, is_sprint_requested).await?;
    }
    let is_reopened = before.status.is_finished() && !after.status.is_finished();
    if after.sprint_id != before.sprint_id {
        if let Some(sprint) = references::resolve_sprint(transaction, after.sprint_id).await? {
            sprint.require_not_closed().map_err(|error| error.with_field("sprintId"))?;
        }
    } else if is_reopened
        && !is_task
        && references::is_sprint_closed(transaction, after.sprint_id).await?
    {
        after.sprint_id = None;
    }
    Ok(())
}

async fn record_activities(
    transaction: &mut ProjectTransaction,
    before: &Item,
    after: &Item,
) -> ApiResult<()> {
    let build_activity =
        |kind| NewActivity::new(kind, after.id, before.scope_ids().chain(after.scope_ids()));
    if after.status != before.status {
        let activity = build_activity(ActivityKind::StatusChanged);
        transaction.record_activity(activity.with_values(Some(before.status), Some(after.status)));
    }
    if after.points != before.points {
        let activity = build_activity(ActivityKind::PointsChanged);
        transaction.record_activity(activity.with_values(before.points, after.points));
    }
    if after.sprint_id != before.sprint_id {
        let from = references::resolve_sprint(transaction, before.sprint_id)
            .await?
            .map(|sprint| sprint.name);
        let to = references::resolve_sprint(transaction, after.sprint_id)
            .await?
            .map(|sprint| sprint.name);
        let activity = build_activity(ActivityKind::Planned).with_plan_target(PlanTarget::Sprint);
        transaction.record_activity(activity.with_values(from, to));
    }
    if after.release_id != before.release_id {
        let from = references::resolve_release(transaction, before.release_id)
            .await?
            .map(|release| release.name);
        let to = references::resolve_release(transaction, after.release_id)
            .await?
            .map(|release| release.name);
        let activity = build_activity(ActivityKind::Planned).with_plan_target(PlanTarget::Release);
        transaction.record_activity(activity.with_values(from, to));
    }
    Ok(())
}
