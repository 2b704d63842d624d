//! The activity feed.

mod entry;
mod queries;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use entry::{ActivityKind, NewActivity};
pub use queries::find_activity;

use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::ApiResult,
    extract::{Json, Path, Query},
    items::ItemType,
    pagination::{Page, PageQuery},
    plans::PlanTarget,
    projects::fetch_member_project,
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_activity))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activity {
    id: Uuid,
    project_id: Uuid,
    item_id: Uuid,
    item_type: ItemType,
    item_number: i32,
    item_title: String,
    actor_id: Uuid,
    actor_name: String,
    kind: ActivityKind,
    /// A status, a number of points, or the name of a sprint or release.
    #[schema(required)]
    from: Option<String>,
    #[schema(required)]
    to: Option<String>,
    #[schema(required)]
    plan_target: Option<PlanTarget>,
    at: DateTime<Utc>,
    #[serde(skip)]
    position: i64,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum Board {
    Backlog,
    Issues,
}

impl Board {
    fn to_item_type(self) -> ItemType {
        match self {
            Self::Backlog => ItemType::Story,
            Self::Issues => ItemType::Issue,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ActivityFilter {
    /// `backlog` keeps the activity of stories, and `issues` that of issues.
    #[param(inline)]
    board: Option<Board>,
    /// Keeps what happened in a sprint, including moves into and out of it.
    sprint_id: Option<Uuid>,
    /// Keeps what happened in a release, including moves into and out of it.
    release_id: Option<Uuid>,
    item_id: Option<Uuid>,
}

/// Lists a project's activity, newest first.
#[utoipa::path(
    get,
    path = "/projects/{id}/activity",
    params(ActivityFilter, PageQuery),
    responses((status = OK, body = Page<Activity>)),
)]
async fn list_activity(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Query(filter): Query<ActivityFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Activity>>> {
    let mut snapshot = begin_snapshot_read(&state.pool).await?;
    fetch_member_project(&mut *snapshot, id, caller.user_id, "project").await?;
    let ids = queries::select_page_ids(&mut *snapshot, id, &filter, &page).await?;
    let rows = queries::select_activities(&mut *snapshot, &ids).await?;
    Ok(Json(Page::from_rows(rows, &page, |activity| activity.position)))
}
