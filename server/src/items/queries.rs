use futures_util::stream::BoxStream;
use serde_json::Value;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Item, ItemType, Severity, Status};
use crate::{
    changes::VersionRange,
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
};

pub async fn find_item(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<Option<Item>> {
    sqlx::query_as!(
        Item,
        r#"SELECT id, project_id, type AS "item_type: ItemType", number, title, description,
                  status AS "status: Status", rank, assignee_id, points,
                  severity AS "severity: Severity", parent_id, sprint_id, release_id, created_by,
                  created_at, updated_at, done_at, comment_count, imported_at
           FROM items WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_project_item(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> sqlx::Result<Option<Item>> {
    let item = find_item(transaction.connection(), id).await?;
    Ok(item.filter(|item| item.project_id == transaction.project.id))
}

pub async fn fetch_project_item(transaction: &mut ProjectTransaction, id: Uuid) -> ApiResult<Item> {
    find_project_item(transaction, id).await?.ok_or_else(|| ApiError::not_found("item"))
}

/// Without `ORDER BY`, a plan that was cached on a small table uses the rank index, and so reads
/// the whole project.
pub fn stream_changed_items<'a>(
    executor: impl PgExecutor<'a> + 'a,
    range: VersionRange,
) -> BoxStream<'a, sqlx::Result<Item>> {
    sqlx::query_as!(
        Item,
        r#"SELECT id, project_id, type AS "item_type: ItemType", number, title, description,
                  status AS "status: Status", rank, assignee_id, points,
                  severity AS "severity: Severity", parent_id, sprint_id, release_id, created_by,
                  created_at, updated_at, done_at, comment_count, imported_at
           FROM items WHERE project_id = $1 AND version > $2 AND version <= $3 ORDER BY version"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch(executor)
}

pub async fn insert_item(transaction: &mut ProjectTransaction, item: &Item) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO items (id, project_id, type, number, title, description, status, rank,
                            assignee_id, points, severity, parent_id, sprint_id, release_id,
                            created_by, created_at, updated_at, done_at, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)",
        item.id,
        item.project_id,
        item.item_type as ItemType,
        item.number,
        item.title,
        item.description,
        item.status as Status,
        item.rank,
        item.assignee_id,
        item.points,
        item.severity as Option<Severity>,
        item.parent_id,
        item.sprint_id,
        item.release_id,
        item.created_by,
        item.created_at,
        item.updated_at,
        item.done_at,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Stores the editable fields of `item`, and merges `field_changes` into its stored ones.
pub async fn save_item(
    transaction: &mut ProjectTransaction,
    item: &Item,
    field_changes: Value,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE items
         SET title = $2, description = $3, status = $4, rank = $5, assignee_id = $6, points = $7,
             severity = $8, parent_id = $9, sprint_id = $10, release_id = $11, updated_at = $12,
             done_at = $13, field_changes = field_changes || $14, version = $15
         WHERE id = $1",
        item.id,
        item.title,
        item.description,
        item.status as Status,
        item.rank,
        item.assignee_id,
        item.points,
        item.severity as Option<Severity>,
        item.parent_id,
        item.sprint_id,
        item.release_id,
        item.updated_at,
        item.done_at,
        field_changes,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
