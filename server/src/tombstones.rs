//! Records of deletions, which a pull reports.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{changes::VersionRange, project_transaction::ProjectTransaction};

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "record_type", rename_all = "snake_case")]
pub enum RecordType {
    Item,
    Sprint,
    Release,
    Member,
}

#[derive(Serialize, ToSchema)]
pub struct Tombstone {
    #[serde(rename = "type")]
    record_type: RecordType,
    /// For a member, the user id.
    id: Uuid,
}

pub async fn insert_tombstones(
    transaction: &mut ProjectTransaction,
    record_type: RecordType,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tombstones (id, type, project_id, version) SELECT unnest($1::uuid[]), $2, $3, $4",
        ids,
        record_type as RecordType,
        transaction.project.id,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Marks the member as deleted in each project of the workspace, at its current version.
pub async fn insert_member_tombstones(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tombstones (id, type, project_id, version)
         SELECT $2, 'member', id, version FROM projects WHERE workspace_id = $1",
        workspace_id,
        user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_member_tombstones(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM tombstones
         WHERE id = $2 AND type = 'member'
           AND project_id IN (SELECT id FROM projects WHERE workspace_id = $1)",
        workspace_id,
        user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn select_tombstones(
    executor: impl PgExecutor<'_>,
    range: VersionRange,
) -> sqlx::Result<Vec<Tombstone>> {
    sqlx::query_as!(
        Tombstone,
        r#"SELECT type AS "record_type: RecordType", id FROM tombstones
           WHERE project_id = $1 AND version > $2 AND version <= $3"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch_all(executor)
    .await
}
