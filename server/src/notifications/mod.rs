//! Mentions and assignments. A user sees only those of their current workspaces.

mod create;
mod model;

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use create::{notify_assignee, notify_mentioned_users};
pub use model::find_notification;
use model::{Notification, NotificationKind, select_notifications};

use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    pagination::{Page, PageQuery},
    realtime::Signal,
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(update_notification))
        .routes(routes!(mark_all_notifications_read))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationPage {
    #[serde(flatten)]
    page: Page<Notification>,
    /// Counts every page.
    unread_count: i64,
}

#[derive(Deserialize, ToSchema)]
struct UpdateNotificationRequest {
    read: bool,
}

/// Lists the caller's notifications, newest first.
#[utoipa::path(get, path = "/notifications", params(PageQuery), responses((status = OK, body = NotificationPage)))]
async fn list_notifications(
    State(state): State<AppState>,
    caller: Caller,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<NotificationPage>> {
    let mut snapshot = begin_snapshot_read(&state.pool).await?;
    let summary = sqlx::query!(
        r#"WITH visible AS NOT MATERIALIZED (
               SELECT notifications.* FROM notifications
               JOIN projects ON projects.id = project_id JOIN memberships USING (workspace_id, user_id)
               WHERE user_id = $1
           )
           SELECT ARRAY(SELECT id FROM visible WHERE position < $2 ORDER BY position DESC LIMIT $3) AS "ids!",
                  (SELECT count(*) FROM visible WHERE NOT read) AS "unread_count!""#,
        caller.user_id,
        page.before_position(),
        page.row_limit(),
    )
    .fetch_one(&mut *snapshot)
    .await?;
    let rows = select_notifications(&mut *snapshot, &summary.ids).await?;
    let page = Page::from_rows(rows, &page, |notification| notification.position);
    Ok(Json(NotificationPage { page, unread_count: summary.unread_count }))
}

/// Marks one of the caller's notifications as read or unread.
#[utoipa::path(patch, path = "/notifications/{id}", responses((status = OK, body = Notification)))]
async fn update_notification(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateNotificationRequest>,
) -> ApiResult<Json<Notification>> {
    let ids = sqlx::query_scalar!(
        "UPDATE notifications SET read = $3 WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        caller.user_id,
        request.read,
    )
    .fetch_all(&state.pool)
    .await?;
    state.publisher.publish([Signal::NotificationsRead { user_id: caller.user_id }]);
    let notification = select_notifications(&state.pool, &ids).await?.pop();
    notification.map(Json).ok_or_else(|| ApiError::not_found("notification"))
}

/// Marks all of the caller's notifications as read.
#[utoipa::path(post, path = "/notifications/read-all", responses((status = NO_CONTENT)))]
async fn mark_all_notifications_read(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read",
        caller.user_id
    )
    .execute(&state.pool)
    .await?;
    state.publisher.publish([Signal::NotificationsRead { user_id: caller.user_id }]);
    Ok(StatusCode::NO_CONTENT)
}
