//! The activity feed.

mod entry;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use entry::{ActivityKind, NewActivity, PlanTarget};

use crate::{
    auth::Caller,
    error::ApiResult,
    extract::{Json, Path, Query},
    items::ItemType,
    pagination::{Page, PageQuery},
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

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum Board {
    Backlog,
    Issues,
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
    fetch_member_project(&state.pool, id, caller.user_id, "project").await?;
    let item_type = filter.board.map(|board| match board {
        Board::Backlog => ItemType::Story,
        Board::Issues => ItemType::Issue,
    });
    let scope_ids: Vec<Uuid> = filter.sprint_id.into_iter().chain(filter.release_id).collect();
    let rows = sqlx::query_as!(
        Activity,
        r#"SELECT activities.id, activities.project_id, item_id, type AS "item_type: ItemType",
                  number AS item_number, title AS item_title, actor_id, display_name AS actor_name,
                  kind AS "kind: ActivityKind", from_value AS "from", to_value AS "to",
                  plan_target AS "plan_target: PlanTarget", at, position
           FROM activities JOIN items ON items.id = item_id JOIN users ON users.id = actor_id
           WHERE activities.project_id = $1 AND position < $2 AND scope_ids @> $3
             AND ($4::item_type IS NULL OR type = $4) AND ($5::uuid IS NULL OR item_id = $5)
           ORDER BY position DESC LIMIT $6"#,
        id,
        page.before_position(),
        &scope_ids,
        item_type as Option<ItemType>,
        filter.item_id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page::from_rows(rows, &page, |activity| activity.position)))
}

pub async fn find_activity(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Activity>> {
    sqlx::query_as!(
        Activity,
        r#"SELECT activities.id, activities.project_id, item_id, type AS "item_type: ItemType",
                  number AS item_number, title AS item_title, actor_id, display_name AS actor_name,
                  kind AS "kind: ActivityKind", from_value AS "from", to_value AS "to",
                  plan_target AS "plan_target: PlanTarget", at, position
           FROM activities JOIN items ON items.id = item_id JOIN users ON users.id = actor_id
           WHERE activities.id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
}
