//! The start of a project write: the permit, the row lock and the authorization.

use axum::http::StatusCode;
use sqlx::{PgConnection, PgTransaction};
use tokio::sync::OwnedSemaphorePermit;
use uuid::Uuid;

use super::{Target, WriteResponse, Writer};
use crate::{
    authorization::Role,
    error::{ApiError, ApiResult},
    items::{Item, find_item},
    projects::Project,
};

pub struct LockedProject {
    pub project: Project,
    pub role: Role,
    /// Present when this write is a repeat.
    pub stored_response: Option<WriteResponse>,
}

/// A write that may wait for its project's lock.
pub struct PendingWrite {
    pub transaction: PgTransaction<'static>,
    pub permit: OwnedSemaphorePermit,
    pub project_id: Uuid,
    /// Read before the lock. Every change to an item increments its project's version, so this is
    /// current exactly when its `read_version` is the locked version.
    pub target_item: Option<Item>,
}

pub async fn begin_write(writer: &Writer, target: Target) -> ApiResult<PendingWrite> {
    let (pool, permits) = (&writer.state.pool, &writer.state.write_permits);
    let mut transaction = pool.begin().await?;
    // A write to an item needs the whole row, which also names the project.
    let target_item = match target {
        Target::Item(id) => find_item(&mut *transaction, id).await?,
        _ => None,
    };
    let project_id = match &target_item {
        Some(item) => Some(item.project_id),
        None => target.find_project_id(&mut transaction).await?,
    };
    let project_id = project_id.ok_or_else(|| target.build_not_found_error())?;
    if let Some(permit) = permits.try_acquire(project_id) {
        return Ok(PendingWrite { transaction, permit, project_id, target_item });
    }
    // The writers of a busy project wait without a connection.
    drop(transaction);
    let permit = permits.acquire(project_id).await?;
    Ok(PendingWrite { transaction: pool.begin().await?, permit, project_id, target_item })
}

/// Checks the session, locks the project, and then reads the membership and the client's last
/// write. It is one statement, because round trips are most of a write's cost. An ended session
/// finds no row, and `check_session_after_refusal` turns that 404 into 401.
pub async fn lock_project(
    connection: &mut PgConnection,
    writer: &Writer,
    project_id: Uuid,
    target: Target,
) -> ApiResult<LockedProject> {
    let row = sqlx::query!(
        r#"SELECT project.*, role AS "role!: Role", sequence, project_id, project_version, status, body
           FROM (SELECT * FROM projects
                 WHERE id = $1
                   AND EXISTS (SELECT FROM sessions WHERE id = $2 AND user_id = $3 AND expires_at > $4)
                 FOR NO KEY UPDATE) AS project,
                authorize_write(project.workspace_id, $3, $5, $6)"#,
        project_id,
        writer.token.session_id,
        writer.token.user_id,
        writer.state.clock.now(),
        writer.client.id,
        writer.client.sequence,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| target.build_not_found_error())?;

    let mut stored_response = None;
    if let (Some(sequence), Some(status), Some(project_version)) =
        (row.sequence, row.status, row.project_version)
    {
        if row.sequence != writer.client.sequence || row.project_id != Some(project_id) {
            let message = format!("Client-Sequence must be greater than {sequence}");
            return Err(ApiError::conflict("stale_sequence", message));
        }
        let status = StatusCode::from_u16(status as u16).map_err(ApiError::internal)?;
        stored_response = Some(WriteResponse { status, body: row.body, project_version });
    }
    let project = Project {
        id: row.id,
        workspace_id: row.workspace_id,
        name: row.name,
        key: row.key,
        time_zone: row.time_zone,
        next_number: row.next_number,
        version: row.version,
        members_version: row.members_version,
        snapshot_date: row.snapshot_date,
        created_at: row.created_at,
    };
    Ok(LockedProject { project, role: row.role, stored_response })
}
