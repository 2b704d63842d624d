//! What a sprint held when it closed. Later edits and deletions do not change it.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::fetch_member_sprint;
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    items::{ItemType, Severity, Status},
    project_transaction::ProjectTransaction,
    snapshots::Points,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprintResult {
    sprint_id: Uuid,
    committed_points: i32,
    total_points: i32,
    done_points: i32,
    /// In rank order.
    items: Vec<SprintResultItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SprintResultItem {
    id: Uuid,
    #[serde(rename = "type")]
    item_type: ItemType,
    number: i32,
    title: String,
    status: Status,
    #[schema(required)]
    points: Option<i32>,
    #[schema(required)]
    severity: Option<Severity>,
    #[schema(required)]
    assignee_id: Option<Uuid>,
    #[schema(required)]
    parent_id: Option<Uuid>,
    rank: String,
}

/// Returns what a closed sprint held when it closed. Any other sprint has no result, and gets 404.
#[utoipa::path(get, path = "/sprints/{id}/result", responses((status = OK, body = SprintResult)))]
pub async fn get_sprint_result(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SprintResult>> {
    let mut connection = state.pool.acquire().await?;
    let (sprint, _) = fetch_member_sprint(&mut connection, id, caller.user_id).await?;
    let (Some(committed_points), Some(total_points), Some(done_points)) =
        (sprint.committed_points, sprint.total_points, sprint.done_points)
    else {
        return Err(ApiError::not_found("sprint result"));
    };
    let items = sqlx::query_as!(
        SprintResultItem,
        r#"SELECT item_id AS id, type AS "item_type: ItemType", number, title, status AS "status: Status",
                  points, severity AS "severity: Severity", assignee_id, parent_id, rank
           FROM sprint_result_items WHERE sprint_id = $1 ORDER BY rank, item_id"#,
        id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(SprintResult { sprint_id: id, committed_points, total_points, done_points, items }))
}

/// Copies the sprint's items, and returns the sum of their points.
pub async fn store_result_items(
    transaction: &mut ProjectTransaction,
    sprint_id: Uuid,
) -> sqlx::Result<Points> {
    let items = sqlx::query!(
        r#"INSERT INTO sprint_result_items (sprint_id, item_id, type, number, title, status, points,
                                            severity, assignee_id, parent_id, rank)
           SELECT sprint_id, id, type, number, title, status, points, severity, assignee_id, parent_id, rank
           FROM items WHERE sprint_id = $1
           RETURNING points, status AS "status: Status""#,
        sprint_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    let mut points = Points::default();
    for item in items {
        points += Points::from_estimate(item.points, item.status);
    }
    Ok(points)
}
