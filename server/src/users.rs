use axum::extract::State;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{auth::Caller, error::ApiResult, extract::Json, state::AppState};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_me))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    #[schema(required)]
    pub avatar_url: Option<String>,
}

/// Returns the caller's account.
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_me(State(state): State<AppState>, caller: Caller) -> ApiResult<Json<User>> {
    Ok(Json(fetch_user(&state.pool, caller.user_id).await?))
}

pub async fn fetch_user(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(User, "SELECT id, email, display_name, avatar_url FROM users WHERE id = $1", id)
        .fetch_one(executor)
        .await
}
