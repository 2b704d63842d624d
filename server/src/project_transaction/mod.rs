//! The transaction for a write to a project: lock, authorize, replay, version, commit, notify.

mod commit;
mod lock;
mod permits;
mod refusal;
mod target;
mod writer;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

pub use permits::WritePermits;
pub use refusal::check_session_after_refusal;
pub use target::Target;
pub use writer::{ClientHeaders, PROJECT_VERSION_HEADER, WriteResponse, Writer};

use self::lock::{LockedProject, PendingWrite};
use crate::{
    activity::NewActivity,
    authorization::Role,
    error::{ApiError, ApiResult},
    items::Item,
    projects::Project,
    realtime::Event,
    snapshots::SnapshotDeltas,
    state::AppState,
};

/// Holds the project's row lock. Dropping it rolls the write back.
pub struct ProjectTransaction {
    state: AppState,
    transaction: PgTransaction<'static>,
    target_item: Option<Item>,
    changes: Vec<Event>,
    announcements: Vec<(Event, Option<Uuid>)>,
    activities: Vec<NewActivity>,
    pub snapshot_deltas: SnapshotDeltas,
    pub user_id: Uuid,
    pub client: ClientHeaders,
    pub role: Role,
    pub project: Project,
    /// Read after the lock was taken.
    pub now: DateTime<Utc>,
}

/// Checks the session, locks the project, checks membership, and runs `operation`, which ends by
/// committing. A repeat of the client's last write gets the stored response instead.
pub async fn run<F, Fut>(writer: Writer, target: Target, operation: F) -> ApiResult<WriteResponse>
where
    F: FnOnce(ProjectTransaction) -> Fut + Send + 'static,
    Fut: Future<Output = ApiResult<WriteResponse>> + Send,
{
    let PendingWrite { mut transaction, permit, project_id, target_item } =
        lock::begin_write(&writer, target).await?;
    let state = writer.state.clone();
    state
        .run_detached(async move {
            let _permit = permit;
            let LockedProject { project, role, stored_response } =
                lock::lock_project(&mut transaction, &writer, project_id, target).await?;
            if let Some(response) = stored_response {
                return Ok(response);
            }
            operation(ProjectTransaction {
                transaction,
                target_item: target_item.filter(|item| item.read_version == project.version),
                changes: Vec::new(),
                announcements: Vec::new(),
                activities: Vec::new(),
                snapshot_deltas: SnapshotDeltas::default(),
                now: writer.state.clock.now(),
                state: writer.state,
                user_id: writer.token.user_id,
                client: writer.client,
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

    /// Whether the project has, or once had, the record that a create names. A create must not
    /// store it again: it may be a repeat, and a late one must not revive a deleted record.
    pub async fn is_id_used(&mut self, record: Target) -> ApiResult<bool> {
        match record.find_project_id(&mut self.transaction).await? {
            Some(project_id) if project_id != self.project.id => Err(ApiError::duplicate_id()),
            project_id => Ok(project_id.is_some()),
        }
    }

    /// Returns the write's target if it is the item `id` and was read at the locked version. Only
    /// the first call returns it, because the write may then change it.
    pub fn take_target_item(&mut self, id: Uuid) -> Option<Item> {
        self.target_item.take_if(|item| item.id == id)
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
