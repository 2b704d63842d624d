//! The transaction for a write to a project: lock, authorize, replay, version, commit, notify.

mod commit;
mod permits;
mod target;
mod writer;

use axum::http::StatusCode;
use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

pub use permits::WritePermits;
pub use target::Target;
pub use writer::{ClientHeaders, PROJECT_VERSION_HEADER, WriteResponse, Writer};

use crate::{
    activity::NewActivity,
    authorization::Role,
    error::{ApiError, ApiResult},
    projects::Project,
    realtime::Event,
    snapshots::SnapshotDeltas,
};

/// Holds the project's row lock. Dropping it rolls the write back.
pub struct ProjectTransaction {
    transaction: PgTransaction<'static>,
    changes: Vec<Event>,
    announcements: Vec<(Event, Option<Uuid>)>,
    activities: Vec<NewActivity>,
    pub snapshot_deltas: SnapshotDeltas,
    pub writer: Writer,
    pub role: Role,
    pub project: Project,
    /// Read after the lock was taken.
    pub now: DateTime<Utc>,
}

/// Locks the project, checks membership, and runs `operation`, which ends by committing.
/// A repeat of the client's last write gets the stored response instead.
pub async fn run<F, Fut>(writer: Writer, target: Target, operation: F) -> ApiResult<WriteResponse>
where
    F: FnOnce(ProjectTransaction) -> Fut + Send + 'static,
    Fut: Future<Output = ApiResult<WriteResponse>> + Send,
{
    let state = writer.state.clone();
    let permit = state.write_permits.acquire(target.project_id).await?;
    state
        .run_detached(async move {
            let _permit = permit;
            let mut transaction = writer.state.pool.begin().await?;
            let project = lock_project(&mut transaction, target).await?;
            let (role, stored_response) =
                authorize_write(&mut transaction, &writer, &project, target).await?;
            if let Some(response) = stored_response {
                return Ok(response);
            }
            operation(ProjectTransaction {
                transaction,
                changes: Vec::new(),
                announcements: Vec::new(),
                activities: Vec::new(),
                snapshot_deltas: SnapshotDeltas::default(),
                now: writer.state.clock.now(),
                writer,
                role,
                project,
            })
            .await
        })
        .await
}

impl ProjectTransaction {
    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    /// The version to stamp on each row that this write changes.
    pub fn next_version(&self) -> i64 {
        self.project.version + 1
    }

    /// Today in the project's time zone.
    pub fn today(&self) -> NaiveDate {
        self.project.to_local_date(self.now)
    }

    pub fn take_item_number(&mut self) -> i32 {
        self.project.next_number += 1;
        self.project.next_number - 1
    }

    /// Declares a change to a synced record, which makes the commit increment the version.
    pub fn record_change(&mut self, event: Event) {
        self.changes.push(event);
    }

    pub fn record_activity(&mut self, activity: NewActivity) {
        self.announce(Event::ActivityAdded(activity.id), None);
        self.activities.push(activity);
    }

    /// Sends an event that does not advance the cursor after the commit: to `recipient_id`
    /// alone, or else to every member.
    pub fn announce(&mut self, event: Event, recipient_id: Option<Uuid>) {
        self.announcements.push((event, recipient_id));
    }
}

async fn lock_project(connection: &mut PgConnection, target: Target) -> ApiResult<Project> {
    sqlx::query_as!(
        Project,
        "SELECT * FROM projects WHERE id = $1 FOR NO KEY UPDATE",
        target.project_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found(target.resource))
}

/// Returns the writer's role, and the stored response when this write is a repeat.
/// It is a statement of its own, so that it sees what committed while the lock was awaited.
async fn authorize_write(
    connection: &mut PgConnection,
    writer: &Writer,
    project: &Project,
    target: Target,
) -> ApiResult<(Role, Option<WriteResponse>)> {
    let row = sqlx::query!(
        r#"SELECT role AS "role: Role", sequence AS "sequence?", project_id AS "project_id?",
                  project_version AS "project_version?", status AS "status?", body
           FROM memberships
           LEFT JOIN client_writes
                  ON client_writes.user_id = $2 AND client_id = $3 AND sequence >= $4
           WHERE workspace_id = $1 AND memberships.user_id = $2"#,
        project.workspace_id,
        writer.user_id,
        writer.client.id,
        writer.client.sequence,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found(target.resource))?;

    let (Some(sequence), Some(status), Some(project_version)) =
        (row.sequence, row.status, row.project_version)
    else {
        return Ok((row.role, None));
    };
    if row.sequence != writer.client.sequence || row.project_id != Some(project.id) {
        let message = format!("Client-Sequence must be greater than {sequence}");
        return Err(ApiError::conflict("stale_sequence", message));
    }
    let status = StatusCode::from_u16(status as u16).map_err(ApiError::internal)?;
    Ok((row.role, Some(WriteResponse { status, body: row.body, project_version })))
}
