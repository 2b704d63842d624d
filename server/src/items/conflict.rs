//! Per-field conflict detection.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Item;
use crate::{
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
    users::fetch_user,
};

/// The column `items.field_changes`: the last change of each field, by its API name.
pub type FieldChanges = HashMap<String, FieldChange>;

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct FieldChange {
    at: DateTime<Utc>,
    user_id: Uuid,
    client_id: Option<Uuid>,
}

/// What the error `item_conflict` adds to the error body.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ItemConflict {
    item: Item,
    updated_by: Editor,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Editor {
    id: Uuid,
    display_name: String,
}

/// Returns the API names of the editable fields that differ.
pub fn list_changed_fields(before: &Item, after: &Item) -> Vec<&'static str> {
    [
        ("title", before.title != after.title),
        ("description", before.description != after.description),
        ("status", before.status != after.status),
        ("rank", before.rank != after.rank),
        ("assigneeId", before.assignee_id != after.assignee_id),
        ("points", before.points != after.points),
        ("severity", before.severity != after.severity),
        ("parentId", before.parent_id != after.parent_id),
        ("sprintId", before.sprint_id != after.sprint_id),
        ("releaseId", before.release_id != after.release_id),
    ]
    .into_iter()
    .filter_map(|(field, is_changed)| is_changed.then_some(field))
    .collect()
}

/// Builds the entries of `items.field_changes` for a change of `fields` in `transaction`.
pub fn build_field_changes(
    transaction: &ProjectTransaction,
    fields: &[&str],
    at: DateTime<Utc>,
) -> FieldChanges {
    let change = FieldChange { at, user_id: transaction.user_id, client_id: transaction.client.id };
    fields.iter().map(|&field| (field.to_owned(), change)).collect()
}

/// Answers 409 when another client changed one of `fields` after `seen_at`. A request without
/// `Client-Id` conflicts with any change after `seen_at`.
pub async fn require_no_conflict(
    transaction: &mut ProjectTransaction,
    item: &Item,
    fields: &[&str],
    seen_at: DateTime<Utc>,
) -> ApiResult<()> {
    if seen_at >= item.updated_at {
        return Ok(());
    }
    let Json(changes) = sqlx::query_scalar!(
        r#"SELECT field_changes AS "changes: Json<FieldChanges>" FROM items WHERE id = $1"#,
        item.id,
    )
    .fetch_one(transaction.connection())
    .await?;

    let ProjectTransaction { user_id, client, .. } = *transaction;
    let editor_id = if client.id.is_some() {
        fields
            .iter()
            .filter_map(|field| changes.get(*field))
            .filter(|change| {
                change.at > seen_at && (change.user_id, change.client_id) != (user_id, client.id)
            })
            .max_by_key(|change| change.at)
            .map(|change| change.user_id)
    } else {
        let last_change = changes.values().max_by_key(|change| change.at);
        Some(last_change.map_or(item.created_by, |change| change.user_id))
    };
    let Some(editor_id) = editor_id else { return Ok(()) };

    let editor = fetch_user(transaction.connection(), editor_id).await?;
    let conflict = ItemConflict {
        item: item.clone(),
        updated_by: Editor { id: editor.id, display_name: editor.display_name },
    };
    Err(ApiError::conflict("item_conflict", "another client changed the item after updatedAt")
        .with_details(serde_json::to_value(conflict)?))
}
