use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    burndown::{BurndownDay, BurndownPeriod, get_latest_points},
    velocity::{SprintVelocity, select_velocity},
};
use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::ApiResult,
    extract::{Json, Path},
    snapshots::select_snapshots,
    sprints::fetch_member_sprint,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprintAnalytics {
    /// The points at the start. Until the sprint starts, its current total.
    committed_points: i32,
    total_points: i32,
    done_points: i32,
    burndown: Vec<BurndownDay>,
    /// The project's last six closed sprints, oldest first.
    velocity: Vec<SprintVelocity>,
}

/// Returns a sprint's totals and burndown, and the project's velocity.
#[utoipa::path(get, path = "/analytics/sprints/{id}", responses((status = OK, body = SprintAnalytics)))]
pub async fn get_sprint_analytics(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SprintAnalytics>> {
    let mut transaction = begin_snapshot_read(&state.pool).await?;
    let (sprint, project) = fetch_member_sprint(&mut transaction, id, caller.user_id).await?;
    let snapshots = select_snapshots(&mut *transaction, id).await?;
    let velocity = select_velocity(&mut *transaction, project.id).await?;
    transaction.commit().await?;

    let points = get_latest_points(&snapshots);
    let period = BurndownPeriod {
        start_date: sprint.start_date,
        end_date: Some(sprint.end_date),
        started_on: sprint.started_on,
        current_date: sprint.closed_on.unwrap_or_else(|| project.to_local_date(state.clock.now())),
        committed_points: sprint.committed_points.unwrap_or(points.total),
    };
    Ok(Json(SprintAnalytics {
        committed_points: period.committed_points,
        total_points: points.total,
        done_points: points.done(),
        burndown: period.build_days(&snapshots),
        velocity,
    }))
}
