use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Item, ItemType, Severity, Status, conflict::FieldChanges, queries, ranking, references,
};
use crate::{
    activity::{ActivityKind, NewActivity},
    error::ApiResult,
    extract::Json,
    notifications::notify_assignee,
    project_transaction::{self, ClientHeaders, ProjectTransaction, Target, WriteResponse, Writer},
    realtime::Event,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateItemRequest {
    id: Option<Uuid>,
    project_id: Uuid,
    #[serde(rename = "type")]
    item_type: ItemType,
    title: String,
    description: Option<String>,
    status: Option<Status>,
    /// Defaults to the bottom of the project.
    rank: Option<String>,
    assignee_id: Option<Uuid>,
    points: Option<i32>,
    severity: Option<Severity>,
    /// The story of a task.
    parent_id: Option<Uuid>,
    /// With a closed sprint, the item is stored unplanned.
    sprint_id: Option<Uuid>,
    /// With a released release, the item is stored without one.
    release_id: Option<Uuid>,
}

/// Creates a story, task or issue.
#[utoipa::path(post, path = "/items", params(ClientHeaders), responses(
    (status = CREATED, body = Item),
    (status = OK, body = Item, description = "The id exists; nothing was stored"),
))]
pub async fn create_item(
    writer: Writer,
    Json(request): Json<CreateItemRequest>,
) -> ApiResult<WriteResponse> {
    let target = Target::Project(request.project_id);
    project_transaction::run(writer, target, |mut transaction| async move {
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        if transaction.is_id_used(Target::Item(id)).await? {
            let item = queries::fetch_project_item(&mut transaction, id).await?;
            return transaction.commit(StatusCode::OK, &item).await;
        }
        let mut item = build_item(&mut transaction, id, request).await?;
        item.validate()?;
        resolve_references(&mut transaction, &mut item).await?;

        queries::save_item(&mut transaction, &mut item, &FieldChanges::new()).await?;
        transaction.record_change(Event::ItemCreated);
        transaction.record_activity(NewActivity::new(ActivityKind::Created, id, item.scope_ids()));
        transaction.snapshot_deltas.add_item(&item);
        notify_assignee(&mut transaction, &item).await?;
        transaction.commit(StatusCode::CREATED, &item).await
    })
    .await
}

async fn build_item(
    transaction: &mut ProjectTransaction,
    id: Uuid,
    request: CreateItemRequest,
) -> ApiResult<Item> {
    let rank = match request.rank {
        Some(rank) => rank,
        None => ranking::generate_last_rank(transaction).await?,
    };
    let status = request.status.unwrap_or(request.item_type.allowed_statuses()[0]);
    let default_severity = (request.item_type == ItemType::Issue).then_some(Severity::Medium);
    Ok(Item {
        id,
        project_id: request.project_id,
        item_type: request.item_type,
        number: transaction.take_item_number(),
        title: request.title.trim().to_owned(),
        description: request.description.unwrap_or_default(),
        status,
        rank,
        assignee_id: request.assignee_id,
        points: request.points,
        severity: request.severity.or(default_severity),
        parent_id: request.parent_id,
        sprint_id: request.sprint_id,
        release_id: request.release_id,
        created_by: transaction.user_id,
        created_at: transaction.now,
        updated_at: transaction.now,
        done_at: status.resolve_done_at(None, transaction.now),
        comment_count: 0,
        imported_at: None,
        read_version: transaction.project.version,
    })
}

async fn resolve_references(
    transaction: &mut ProjectTransaction,
    item: &mut Item,
) -> ApiResult<()> {
    references::validate_assignee(transaction, item.assignee_id).await?;
    // The create may have waited in an offline queue while its release or sprint ended.
    let release = references::resolve_release(transaction, item.release_id).await?;
    if release.is_some_and(|release| release.is_released()) {
        item.release_id = None;
    }
    if item.item_type == ItemType::Task {
        references::inherit_sprint(transaction, item, item.sprint_id.is_some()).await?;
    } else if references::is_sprint_closed(transaction, item.sprint_id).await? {
        item.sprint_id = None;
    }
    Ok(())
}
