//! What instances tell each other, and the socket messages that they make of it.

use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    activity, changes::VersionRange, comments, error::ApiResult, items, notifications, projects,
    releases, sprints,
};

/// The payload of a NOTIFY: ids and versions only.
#[derive(Serialize, Deserialize)]
pub enum Signal {
    Project(ProjectSignal),
    /// Makes the user's sockets recheck their sessions.
    SessionRevoked {
        user_id: Uuid,
    },
    /// Makes the members' devices refetch the workspace, its members and its invites.
    WorkspaceChanged {
        workspace_id: Uuid,
    },
    /// Makes the user's devices refetch their notifications.
    NotificationsRead {
        user_id: Uuid,
    },
}

#[derive(Serialize, Deserialize)]
pub struct ProjectSignal {
    pub workspace_id: Uuid,
    pub project_id: Uuid,
    pub version: i64,
    pub event: Event,
    /// The only user who gets the event, member or not. Without one, every member gets it.
    pub recipient_id: Option<Uuid>,
}

/// A variant's serialized name is the `type` of its socket message. A created or updated record
/// needs no id: it is the one row that has the signal's version.
#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(tag = "type", content = "data")]
pub enum Event {
    #[serde(rename = "item.created")]
    ItemCreated,
    #[serde(rename = "item.updated")]
    ItemUpdated,
    #[serde(rename = "item.deleted")]
    ItemDeleted(Uuid),
    #[serde(rename = "sprint.created")]
    SprintCreated,
    #[serde(rename = "sprint.updated")]
    SprintUpdated,
    #[serde(rename = "sprint.deleted")]
    SprintDeleted(Uuid),
    #[serde(rename = "release.created")]
    ReleaseCreated,
    #[serde(rename = "release.updated")]
    ReleaseUpdated,
    #[serde(rename = "release.deleted")]
    ReleaseDeleted(Uuid),
    #[serde(rename = "project.updated")]
    ProjectUpdated,
    /// Asks the client to pull.
    #[serde(rename = "project.changed")]
    ProjectChanged,
    #[serde(rename = "project.removed")]
    ProjectRemoved(RemovalReason),
    #[serde(rename = "activity.added")]
    ActivityAdded(Uuid),
    #[serde(rename = "comment.added")]
    CommentAdded(Uuid),
    #[serde(rename = "comment.updated")]
    CommentUpdated(Uuid),
    #[serde(rename = "comment.deleted")]
    CommentDeleted { id: Uuid, item_id: Uuid },
    #[serde(rename = "notification.added")]
    NotificationAdded(Uuid),
}

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum RemovalReason {
    Deleted,
    MembershipEnded,
}

impl ProjectSignal {
    /// Loads the event's record and builds the socket message, if there is still one to send.
    pub async fn build_message(&self, pool: &PgPool) -> ApiResult<Option<Value>> {
        let range = VersionRange {
            project_id: self.project_id,
            after: self.version - 1,
            through: self.version,
        };
        Ok(match self.event {
            Event::ItemCreated | Event::ItemUpdated => {
                let mut items: Vec<_> =
                    items::stream_changed_items(pool, range).try_collect().await?;
                self.format_synced_record(items.pop())
            }
            Event::SprintCreated | Event::SprintUpdated => {
                self.format_synced_record(sprints::select_changed_sprints(pool, range).await?.pop())
            }
            Event::ReleaseCreated | Event::ReleaseUpdated => self
                .format_synced_record(releases::select_changed_releases(pool, range).await?.pop()),
            Event::ProjectUpdated => {
                let project = projects::find_project(pool, self.project_id).await?;
                self.format_synced_record(project.filter(|project| project.version == self.version))
            }
            Event::ItemDeleted(id) | Event::SprintDeleted(id) | Event::ReleaseDeleted(id) => {
                Some(self.format_message(self.event, json!({ "id": id })))
            }
            Event::ProjectChanged => Some(self.format_message(self.event, Value::Null)),
            Event::ProjectRemoved(reason) => {
                Some(self.format_message(self.event, json!({ "reason": reason })))
            }
            Event::CommentAdded(id) | Event::CommentUpdated(id) => comments::find_comment(pool, id)
                .await?
                .filter(|comment| comment.project_id == self.project_id)
                .map(|comment| self.format_message(self.event, comment)),
            Event::CommentDeleted { id, item_id } => {
                Some(self.format_message(self.event, json!({ "id": id, "itemId": item_id })))
            }
            Event::NotificationAdded(id) => notifications::find_notification(pool, id)
                .await?
                .map(|notification| self.format_message(self.event, notification)),
            Event::ActivityAdded(id) => activity::find_activity(pool, id)
                .await?
                .map(|activity| self.format_message(self.event, activity)),
        })
    }

    /// `record` is `None` when a later write has changed it. Sending its newer state under this
    /// version would corrupt the client's copy, so the client is asked to pull.
    fn format_synced_record(&self, record: Option<impl Serialize>) -> Option<Value> {
        Some(match record {
            Some(record) => self.format_message(self.event, record),
            None => self.format_message(Event::ProjectChanged, Value::Null),
        })
    }

    fn format_message(&self, event: Event, data: impl Serialize) -> Value {
        json!({ "type": json!(event)["type"], "projectId": self.project_id, "version": self.version, "data": data })
    }
}
