//! The comment thread of an item.

mod mentions;
mod model;
mod queries;
mod write;

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use model::{Comment, build_excerpt};
pub use queries::{fetch_comment, fetch_project_comment, find_comment};

use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    items::find_item,
    pagination::{Page, PageQuery},
    projects::fetch_member_project,
    state::AppState,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_comments))
        .routes(routes!(write::create_comment))
        .routes(routes!(write::update_comment, write::delete_comment))
}

/// Lists an item's comments, newest first.
#[utoipa::path(
    get,
    path = "/items/{id}/comments",
    params(PageQuery),
    responses((status = OK, body = Page<Comment>)),
)]
async fn list_comments(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Comment>>> {
    let mut snapshot = begin_snapshot_read(&state.pool).await?;
    let item = find_item(&mut *snapshot, id).await?.ok_or_else(|| ApiError::not_found("item"))?;
    fetch_member_project(&mut *snapshot, item.project_id, caller.user_id, "item").await?;
    let ids = queries::select_page_ids(&mut *snapshot, id, &page).await?;
    let comments = queries::select_comments(&mut *snapshot, &ids).await?;
    Ok(Json(Page::from_rows(comments, &page, |comment| comment.position)))
}
