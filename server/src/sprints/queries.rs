use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Sprint, SprintState};
use crate::{
    changes::VersionRange,
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
    projects::{Project, fetch_member_project},
    realtime::Event,
};

async fn find_sprint(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<Option<Sprint>> {
    sqlx::query_as!(
        Sprint,
        r#"SELECT id, project_id, name, goal, start_date, end_date, state AS "state: SprintState",
                  started_at, closed_at, committed_points, total_points, done_points, started_on, closed_on
           FROM sprints WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_project_sprint(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> sqlx::Result<Option<Sprint>> {
    let sprint = find_sprint(transaction.connection(), id).await?;
    Ok(sprint.filter(|sprint| sprint.project_id == transaction.project.id))
}

pub async fn fetch_project_sprint(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> ApiResult<Sprint> {
    find_project_sprint(transaction, id).await?.ok_or_else(|| ApiError::not_found("sprint"))
}

/// Returns the sprint and its project, or 404 unless `user_id` is a member.
pub async fn fetch_member_sprint(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
) -> ApiResult<(Sprint, Project)> {
    let sprint =
        find_sprint(&mut *connection, id).await?.ok_or_else(|| ApiError::not_found("sprint"))?;
    let project = fetch_member_project(connection, sprint.project_id, user_id, "sprint").await?;
    Ok((sprint, project))
}

pub async fn select_changed_sprints(
    executor: impl PgExecutor<'_>,
    range: VersionRange,
) -> sqlx::Result<Vec<Sprint>> {
    sqlx::query_as!(
        Sprint,
        r#"SELECT id, project_id, name, goal, start_date, end_date, state AS "state: SprintState",
                  started_at, closed_at, committed_points, total_points, done_points, started_on, closed_on
           FROM sprints WHERE project_id = $1 AND version > $2 AND version <= $3"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch_all(executor)
    .await
}

/// Stores an existing sprint and records the change.
pub async fn save_sprint(
    transaction: &mut ProjectTransaction,
    sprint: &Sprint,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sprints
         SET name = $2, goal = $3, start_date = $4, end_date = $5, state = $6, started_at = $7,
             closed_at = $8, committed_points = $9, total_points = $10, done_points = $11,
             started_on = $12, closed_on = $13, version = $14
         WHERE id = $1",
        sprint.id,
        sprint.name,
        sprint.goal,
        sprint.start_date,
        sprint.end_date,
        sprint.state as SprintState,
        sprint.started_at,
        sprint.closed_at,
        sprint.committed_points,
        sprint.total_points,
        sprint.done_points,
        sprint.started_on,
        sprint.closed_on,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.record_change(Event::SprintUpdated);
    Ok(())
}
