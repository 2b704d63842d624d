//! Stores the records of an import.

use serde::Serialize;
use sqlx::{Connection, types::Json};

use super::{
    new_item::NewItem,
    plan::{ImportPlan, NewRelease},
};
use crate::{
    error::ApiResult,
    items::{self, ItemType},
    project_transaction::ProjectTransaction,
    realtime::Event,
    snapshots::Points,
};

/// Bounds the size of a statement, and so of the connection's buffer.
const ITEMS_PER_INSERT: usize = 100;

#[derive(Serialize)]
struct ItemRow<'a> {
    #[serde(flatten)]
    item: &'a NewItem,
    number: i32,
    rank: String,
}

/// Appends the plan's items to the project. Finished ones get no `done_at`, so that no chart or
/// forecast counts them as today's work.
pub async fn insert_records(
    transaction: &mut ProjectTransaction,
    plan: &ImportPlan,
) -> ApiResult<()> {
    if plan.items.is_empty() {
        return Ok(());
    }
    let ranks = items::generate_last_ranks(transaction, plan.items.len()).await?;
    let mut rows: Vec<_> = (plan.items.iter().zip(ranks))
        .map(|(item, rank)| ItemRow { item, rank, number: transaction.take_item_number() })
        .collect();
    // Foreign keys are checked after each statement, so tasks go after their stories.
    rows.sort_by_key(|row| row.item.item_type == ItemType::Task);
    insert_releases(transaction, &plan.releases).await?;
    for batch in rows.chunks(ITEMS_PER_INSERT) {
        insert_items(transaction, batch).await?;
    }
    // Otherwise each pooled connection would keep a buffer as large as its largest statement.
    transaction.connection().shrink_buffers();

    for item in &plan.items {
        if let Some(release_id) = item.release_id {
            let points = Points::from_estimate(item.points, item.status);
            transaction.snapshot_deltas.add_points(release_id, points);
        }
    }
    transaction.record_change(Event::ProjectChanged);
    Ok(())
}

async fn insert_releases(
    transaction: &mut ProjectTransaction,
    releases: &[NewRelease],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO releases (id, project_id, name, start_date, version)
         SELECT id, $1, name, $2, $3 FROM jsonb_populate_recordset(NULL::releases, $4)",
        transaction.project.id,
        transaction.today(),
        transaction.next_version(),
        Json(releases) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn insert_items(
    transaction: &mut ProjectTransaction,
    rows: &[ItemRow<'_>],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO items (id, project_id, type, number, title, description, status, rank,
                            assignee_id, points, severity, parent_id, sprint_id, release_id,
                            created_by, created_at, updated_at, imported_at, version, import_key,
                            import_alias)
         SELECT id, $1, type, number, title, description, status, rank,
                assignee_id, points, severity, parent_id, sprint_id, release_id,
                $2, $3, $3, $3, $4, import_key, import_alias
         FROM jsonb_populate_recordset(NULL::items, $5)",
        transaction.project.id,
        transaction.user_id,
        transaction.now,
        transaction.next_version(),
        Json(rows) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
