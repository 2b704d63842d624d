//! The transaction for a write to a workspace, its members or its list of projects.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use crate::{
    authorization::{self, Role},
    error::{ApiError, ApiResult},
    realtime::{Event, ProjectSignal, Signal},
    state::AppState,
};

/// Holds the workspace's row lock. Lock order is the workspace, then its projects by id.
pub struct WorkspaceTransaction {
    state: AppState,
    transaction: PgTransaction<'static>,
    signals: Vec<Signal>,
    pub workspace_id: Uuid,
    pub now: DateTime<Utc>,
}

/// Locks the workspace and runs `operation`, which must check the caller's role and commit.
pub async fn run<T, F, Fut>(state: &AppState, workspace_id: Uuid, operation: F) -> ApiResult<T>
where
    T: Send + 'static,
    F: FnOnce(WorkspaceTransaction) -> Fut + Send + 'static,
    Fut: Future<Output = ApiResult<T>> + Send,
{
    let task_state = state.clone();
    state
        .run_detached(async move {
            operation(WorkspaceTransaction::begin(task_state, workspace_id).await?).await
        })
        .await
}

/// Locks the user, then their workspaces by id, and runs `operation` with those ids. It must set
/// `workspace_id` to each workspace before it changes that one, and commit.
pub async fn run_for_user<T, F, Fut>(state: &AppState, user_id: Uuid, operation: F) -> ApiResult<T>
where
    T: Send + 'static,
    F: FnOnce(WorkspaceTransaction, Vec<Uuid>) -> Fut + Send + 'static,
    Fut: Future<Output = ApiResult<T>> + Send,
{
    let task_state = state.clone();
    state
        .run_detached(async move {
            let mut transaction = task_state.pool.begin().await?;
            sqlx::query!(
                "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
                user_id,
            )
            .fetch_optional(&mut *transaction)
            .await?
            .ok_or_else(ApiError::unauthorized)?;
            let workspace_ids = sqlx::query_scalar!(
                "SELECT id FROM workspaces JOIN memberships ON workspace_id = id WHERE user_id = $1
                 ORDER BY id FOR NO KEY UPDATE OF workspaces",
                user_id,
            )
            .fetch_all(&mut *transaction)
            .await?;
            let transaction = WorkspaceTransaction::new(task_state, transaction, Uuid::nil());
            operation(transaction, workspace_ids).await
        })
        .await
}

impl WorkspaceTransaction {
    fn new(state: AppState, transaction: PgTransaction<'static>, workspace_id: Uuid) -> Self {
        Self { now: state.clock.now(), state, transaction, signals: Vec::new(), workspace_id }
    }

    async fn begin(state: AppState, workspace_id: Uuid) -> ApiResult<Self> {
        let mut transaction = state.pool.begin().await?;
        sqlx::query!("SELECT id FROM workspaces WHERE id = $1 FOR NO KEY UPDATE", workspace_id)
            .fetch_optional(&mut *transaction)
            .await?
            .ok_or_else(|| ApiError::not_found("workspace"))?;
        Ok(Self::new(state, transaction, workspace_id))
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    pub async fn require_member(&mut self, user_id: Uuid) -> ApiResult<Role> {
        authorization::require_workspace_member(&mut *self.transaction, self.workspace_id, user_id)
            .await
    }

    /// Locks every project and increments its version, so that its next pull lists the members.
    /// Call it once for any change to a membership or a member's profile.
    pub async fn record_member_change(&mut self) -> sqlx::Result<Vec<ProjectVersion>> {
        let projects = sqlx::query_as!(
            ProjectVersion,
            "UPDATE projects SET version = version + 1, members_version = version + 1
             WHERE id = ANY (ARRAY(
                 SELECT id FROM projects WHERE workspace_id = $1 ORDER BY id FOR NO KEY UPDATE))
             RETURNING id, version",
            self.workspace_id,
        )
        .fetch_all(&mut *self.transaction)
        .await?;
        for &project in &projects {
            self.announce(project, Event::ProjectChanged, None);
        }
        self.announce_workspace_change();
        Ok(projects)
    }

    /// Sends `event` after the commit: to `recipient_id` alone, or else to every member.
    pub fn announce(&mut self, project: ProjectVersion, event: Event, recipient_id: Option<Uuid>) {
        self.signals.push(Signal::Project(ProjectSignal {
            workspace_id: self.workspace_id,
            project_id: project.id,
            version: project.version,
            event,
            recipient_id,
        }));
    }

    /// Tells every member after the commit that the name, the members or the invites have changed.
    pub fn announce_workspace_change(&mut self) {
        self.signals.push(Signal::WorkspaceChanged { workspace_id: self.workspace_id });
    }

    pub async fn commit(self) -> ApiResult<()> {
        self.transaction.commit().await?;
        self.state.publisher.publish(self.signals);
        Ok(())
    }
}

#[derive(Clone, Copy)]
pub struct ProjectVersion {
    pub id: Uuid,
    pub version: i64,
}
