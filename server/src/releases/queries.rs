use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Release, ReleaseState};
use crate::{
    changes::VersionRange,
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
    projects::{Project, fetch_member_project},
    realtime::Event,
};

async fn find_release(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<Option<Release>> {
    sqlx::query_as!(
        Release,
        r#"SELECT id, project_id, name, start_date, due_date, state AS "state: ReleaseState",
                  released_at, released_on
           FROM releases WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_project_release(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> sqlx::Result<Option<Release>> {
    let release = find_release(transaction.connection(), id).await?;
    Ok(release.filter(|release| release.project_id == transaction.project.id))
}

pub async fn fetch_project_release(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> ApiResult<Release> {
    find_project_release(transaction, id).await?.ok_or_else(|| ApiError::not_found("release"))
}

/// Returns the release and its project, or 404 unless `user_id` is a member.
pub async fn fetch_member_release(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
) -> ApiResult<(Release, Project)> {
    let release =
        find_release(&mut *connection, id).await?.ok_or_else(|| ApiError::not_found("release"))?;
    let project = fetch_member_project(connection, release.project_id, user_id, "release").await?;
    Ok((release, project))
}

pub async fn select_changed_releases(
    executor: impl PgExecutor<'_>,
    range: VersionRange,
) -> sqlx::Result<Vec<Release>> {
    sqlx::query_as!(
        Release,
        r#"SELECT id, project_id, name, start_date, due_date, state AS "state: ReleaseState",
                  released_at, released_on
           FROM releases WHERE project_id = $1 AND version > $2 AND version <= $3"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch_all(executor)
    .await
}

/// Stores a new, open release and records the change.
pub async fn insert_release(
    transaction: &mut ProjectTransaction,
    release: &Release,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO releases (id, project_id, name, start_date, due_date, version)
         VALUES ($1, $2, $3, $4, $5, $6)",
        release.id,
        release.project_id,
        release.name,
        release.start_date,
        release.due_date,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.record_change(Event::ReleaseCreated);
    Ok(())
}

/// Stores an existing release and records the change.
pub async fn save_release(
    transaction: &mut ProjectTransaction,
    release: &Release,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE releases
         SET name = $2, start_date = $3, due_date = $4, state = $5, released_at = $6,
             released_on = $7, version = $8
         WHERE id = $1",
        release.id,
        release.name,
        release.start_date,
        release.due_date,
        release.state as ReleaseState,
        release.released_at,
        release.released_on,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.record_change(Event::ReleaseUpdated);
    Ok(())
}
