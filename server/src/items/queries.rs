use futures_util::stream::BoxStream;
use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use super::{Item, ItemType, Severity, Status, conflict::FieldChanges, ranking::generate_rank};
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
                  created_at, updated_at, done_at, comment_count, imported_at,
                  (SELECT version FROM projects WHERE id = project_id) AS "read_version!"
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
    if let Some(item) = transaction.take_target_item(id) {
        return Ok(Some(item));
    }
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
                  created_at, updated_at, done_at, comment_count, imported_at, $3::bigint AS "read_version!"
           FROM items WHERE project_id = $1 AND version > $2 AND version <= $3 ORDER BY version"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch(executor)
}

/// Stores a new or edited item, and merges `field_changes` into its stored ones. When another item
/// has its rank, it gets one between that and the next greater rank.
pub async fn save_item(
    transaction: &mut ProjectTransaction,
    item: &mut Item,
    field_changes: &FieldChanges,
) -> ApiResult<()> {
    // Collisions are rare, so the statement that stores the item also looks for one.
    let next_ranks = upsert_item(transaction, item, field_changes).await?;
    if next_ranks.first() == Some(&item.rank) {
        item.rank = generate_rank(Some(&item.rank), next_ranks.get(1).map(String::as_str))?;
        upsert_item(transaction, item, field_changes).await?;
    }
    Ok(())
}

/// Returns the first two ranks, of the project's other items, that are not less than `item.rank`.
async fn upsert_item(
    transaction: &mut ProjectTransaction,
    item: &Item,
    field_changes: &FieldChanges,
) -> ApiResult<Vec<String>> {
    sqlx::query_scalar!(
        r#"INSERT INTO items (id, project_id, type, number, title, description, status, rank,
                              assignee_id, points, severity, parent_id, sprint_id, release_id,
                              created_by, created_at, updated_at, done_at, field_changes, version)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
           ON CONFLICT (id) DO UPDATE
           SET title = $5, description = $6, status = $7, rank = $8, assignee_id = $9, points = $10,
               severity = $11, parent_id = $12, sprint_id = $13, release_id = $14, updated_at = $17,
               done_at = $18, field_changes = items.field_changes || $19, version = $20
           WHERE items.project_id = $2
           RETURNING ARRAY(SELECT rank FROM items WHERE project_id = $2 AND rank >= $8 AND id <> $1
                           ORDER BY rank LIMIT 2) AS "next_ranks!""#,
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
        Json(field_changes) as _,
        transaction.next_version(),
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(ApiError::duplicate_id)
}
