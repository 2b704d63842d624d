use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    burndown::{BurndownDay, Period, get_latest_points},
    forecast::Forecast,
    issue_counts::{IssueCountDay, select_release_issue_counts},
    progress::{PointsByStatus, ReleaseItem, ReleaseProgress},
    velocity::{SprintVelocity, select_velocity},
};
use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::ApiResult,
    extract::{Json, Path},
    items::{ItemType, Status},
    releases::fetch_member_release,
    snapshots::select_snapshots,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReleaseAnalytics {
    /// The current total, which is where the ideal line starts.
    committed_points: i32,
    total_points: i32,
    done_points: i32,
    burndown: Vec<BurndownDay>,
    points_by_status: PointsByStatus,
    issue_counts: Vec<IssueCountDay>,
    #[serde(flatten)]
    progress: ReleaseProgress,
    forecast: Forecast,
}

/// Returns a release's totals, progress, charts and forecast.
#[utoipa::path(get, path = "/analytics/releases/{id}", responses((status = OK, body = ReleaseAnalytics)))]
pub async fn get_release_analytics(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ReleaseAnalytics>> {
    let mut transaction = begin_snapshot_read(&state.pool).await?;
    let (release, project) = fetch_member_release(&mut transaction, id, caller.user_id).await?;
    let today = project.to_local_date(state.clock.now());
    let period = Period::from_release(&release, today);
    let mut snapshots = select_snapshots(&mut *transaction, id).await?;
    let velocity = select_velocity(&mut *transaction, project.id).await?;
    let issue_counts = select_release_issue_counts(&mut transaction, &project, id, &period).await?;
    let items = sqlx::query_as!(
        ReleaseItem,
        r#"SELECT type AS "item_type: ItemType", status AS "status: Status", points
           FROM items WHERE release_id = $1"#,
        id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let points = get_latest_points(&snapshots);
    // The items of a released release stay editable, but its past days never change.
    snapshots.retain(|snapshot| release.released_on.is_none_or(|date| snapshot.date <= date));
    let forecast = if release.is_released() {
        Forecast::released()
    } else {
        let paces: Vec<_> = velocity.iter().map(SprintVelocity::to_pace).collect();
        Forecast::calculate(points.remaining, &paces, today)
    };
    Ok(Json(ReleaseAnalytics {
        committed_points: points.total,
        total_points: points.total,
        done_points: points.done(),
        burndown: period.build_burndown(&snapshots, points.total),
        points_by_status: PointsByStatus::from_estimates(
            items.iter().map(|item| (item.status, item.points)),
        ),
        issue_counts,
        progress: ReleaseProgress::from_items(&items),
        forecast,
    }))
}
