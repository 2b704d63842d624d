//! Starting and closing a sprint.

use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Sprint, SprintState, queries, result};
use crate::{
    analytics::store_sprint_issue_counts,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    items::{self, Selection},
    project_transaction::{self, ClientHeaders, ProjectTransaction, Target, WriteResponse, Writer},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseSprintRequest {
    /// The sprint that takes the unfinished work, or `null` for the backlog.
    target_sprint_id: Option<Uuid>,
}

/// Starts a sprint and stores its committed stories. A project has at most one active sprint.
#[utoipa::path(post, path = "/sprints/{id}/start", params(ClientHeaders), responses((status = OK, body = Sprint)))]
pub async fn start_sprint(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Sprint(id), move |mut transaction| async move {
        let mut sprint = queries::fetch_project_sprint(&mut transaction, id).await?;
        sprint.require_not_closed()?;
        if sprint.state == SprintState::Active {
            return Err(ApiError::conflict(
                "sprint_already_active",
                "the sprint is already active",
            ));
        }
        sprint.state = SprintState::Active;
        sprint.started_at = Some(transaction.now);
        sprint.started_on = Some(transaction.today());
        sprint.committed_points = Some(store_commitments(&mut transaction, id).await?);
        queries::save_sprint(&mut transaction, &sprint).await?;
        transaction.commit(StatusCode::OK, &sprint).await
    })
    .await
}

/// Closes the active sprint, stores its result, and moves its unfinished work.
#[utoipa::path(post, path = "/sprints/{id}/close", params(ClientHeaders), responses((status = OK, body = Sprint)))]
pub async fn close_sprint(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<CloseSprintRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Sprint(id), move |mut transaction| async move {
        let mut sprint = queries::fetch_project_sprint(&mut transaction, id).await?;
        sprint.require_not_closed()?;
        if sprint.state != SprintState::Active {
            return Err(ApiError::unprocessable(
                "sprint_not_active",
                "only an active sprint can close",
            ));
        }
        let next_sprint = match request.target_sprint_id {
            Some(next_id) => Some(fetch_next_sprint(&mut transaction, next_id).await?),
            None => None,
        };

        store_sprint_issue_counts(&mut transaction, &sprint).await?;
        let points = result::store_result_items(&mut transaction, id).await?;
        sprint.state = SprintState::Closed;
        sprint.closed_at = Some(transaction.now);
        sprint.closed_on = Some(transaction.today());
        sprint.total_points = Some(points.total);
        sprint.done_points = Some(points.done());
        queries::save_sprint(&mut transaction, &sprint).await?;

        let next_plan = next_sprint.as_ref().map(Sprint::as_plan);
        items::move_planned_items(
            &mut transaction,
            sprint.as_plan(),
            next_plan,
            Selection::Unfinished,
        )
        .await?;
        transaction.commit(StatusCode::OK, &sprint).await
    })
    .await
}

/// Copies the sprint's stories, and returns the sum of their points.
async fn store_commitments(
    transaction: &mut ProjectTransaction,
    sprint_id: Uuid,
) -> sqlx::Result<i32> {
    let estimates = sqlx::query_scalar!(
        "INSERT INTO sprint_commitments (sprint_id, item_id, number, title, points)
         SELECT sprint_id, id, number, title, points FROM items WHERE sprint_id = $1 AND type = 'story'
         RETURNING points",
        sprint_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    Ok(estimates.into_iter().flatten().sum())
}

async fn fetch_next_sprint(transaction: &mut ProjectTransaction, id: Uuid) -> ApiResult<Sprint> {
    const FIELD: &str = "targetSprintId";
    let sprint = queries::find_project_sprint(transaction, id)
        .await?
        .filter(|sprint| sprint.state != SprintState::Active)
        .ok_or_else(|| ApiError::invalid_field(FIELD, "must be a planned sprint of the project"))?;
    sprint.require_not_closed().map_err(|error| error.with_field(FIELD))?;
    Ok(sprint)
}
