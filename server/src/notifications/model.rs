use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{comments::build_excerpt, items::ItemType};

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    Mention,
    Assigned,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    id: Uuid,
    user_id: Uuid,
    kind: NotificationKind,
    read: bool,
    at: DateTime<Utc>,
    workspace_id: Uuid,
    project_id: Uuid,
    project_name: String,
    item_id: Uuid,
    item_type: ItemType,
    /// Such as `WEB-12`.
    item_key: String,
    item_title: String,
    is_item_deleted: bool,
    #[schema(required)]
    comment_id: Option<Uuid>,
    /// The start of the comment, unless the item is deleted.
    #[schema(required)]
    excerpt: Option<String>,
    actor_id: Uuid,
    actor_name: String,
    #[schema(required)]
    actor_avatar_url: Option<String>,
    #[serde(skip)]
    pub position: i64,
}

pub async fn find_notification(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Notification>> {
    Ok(select_notifications(executor, &[id]).await?.pop())
}

/// Returns the notifications that have one of `ids`, newest first. It omits those whose recipient
/// has left the workspace.
pub async fn select_notifications(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Notification>> {
    sqlx::query_as!(
        Notification,
        r#"SELECT notification.id, notification.user_id, kind AS "kind: NotificationKind", read, at,
                  projects.workspace_id, notification.project_id, projects.name AS project_name,
                  notification.item_id, item_type AS "item_type: ItemType",
                  key || '-' || item_number AS "item_key!",
                  coalesce(items.title, item_title) AS "item_title!",
                  items.id IS NULL AS "is_item_deleted!", comment_id, comments.body AS "excerpt?",
                  actor_id, display_name AS actor_name, avatar_url AS actor_avatar_url,
                  notification.position
           FROM notifications AS notification
           JOIN projects ON projects.id = notification.project_id
           JOIN memberships USING (workspace_id, user_id)
           JOIN users ON users.id = actor_id
           LEFT JOIN items ON items.id = notification.item_id AND items.project_id = projects.id
           LEFT JOIN comments ON comments.id = comment_id AND comments.item_id = items.id
           WHERE notification.id = ANY ($1)
           ORDER BY notification.position DESC"#,
        ids,
    )
    .map(|row| Notification { excerpt: row.excerpt.as_deref().map(build_excerpt), ..row })
    .fetch_all(executor)
    .await
}
