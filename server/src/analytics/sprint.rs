use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    burndown::{BurndownDay, Period, get_latest_points},
    issue_counts::{IssueCountDay, select_sprint_issue_counts},
    progress::PointsByStatus,
    report::{SprintReport, select_sprint_stories},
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
    points_by_status: PointsByStatus,
    issue_counts: Vec<IssueCountDay>,
    /// Null until the sprint starts.
    #[schema(required)]
    report: Option<SprintReport>,
    /// The project's last six closed sprints, oldest first.
    velocity: Vec<SprintVelocity>,
}

/// Returns a sprint's totals, charts and report, which never change once it is closed,
/// and the project's velocity.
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
    let stories = select_sprint_stories(&mut *transaction, &sprint).await?;
    let period = Period::from_sprint(&sprint, project.to_local_date(state.clock.now()));
    let issue_counts =
        select_sprint_issue_counts(&mut transaction, &project, &sprint, &period).await?;
    transaction.commit().await?;

    let points = get_latest_points(&snapshots);
    let committed_points = sprint.committed_points.unwrap_or(points.total);
    Ok(Json(SprintAnalytics {
        committed_points,
        total_points: points.total,
        done_points: points.done(),
        burndown: period.build_burndown(&snapshots, committed_points),
        points_by_status: PointsByStatus::from_estimates(
            stories.iter().filter_map(|story| Some((story.status?, story.points))),
        ),
        issue_counts,
        report: sprint.started_at.map(|_| SprintReport::from_stories(&stories)),
        velocity,
    }))
}
