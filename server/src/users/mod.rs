//! The caller's account.

mod avatar;
mod delete;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    extract::{Json, deserialize_present},
    state::AppState,
    validation::parse_name,
    workspace_transaction::{self, WorkspaceTransaction},
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_me, update_me, delete::delete_account))
        .routes(routes!(avatar::update_avatar))
        .routes(routes!(avatar::download_avatar))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    /// A path on this server, such as `/avatars/{id}`.
    #[schema(required)]
    pub avatar_url: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateUserRequest {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    display_name: Option<String>,
    /// Only `null`, which removes the photo.
    #[serde(default, deserialize_with = "deserialize_present")]
    avatar_url: Option<Option<String>>,
}

/// Returns the caller's account.
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_me(State(state): State<AppState>, caller: Caller) -> ApiResult<Json<User>> {
    Ok(Json(fetch_user(&state.pool, caller.user_id).await?))
}

/// Changes the caller's display name, or removes their photo.
#[utoipa::path(patch, path = "/me", responses((status = OK, body = User)))]
async fn update_me(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    let display_name =
        request.display_name.map(|name| parse_name("displayName", &name)).transpose()?;
    if let Some(Some(_)) = request.avatar_url {
        let requirement = "must be null; PUT /me/avatar sets a photo";
        return Err(ApiError::invalid_field("avatarUrl", requirement));
    }
    let user_id = caller.user_id;
    workspace_transaction::run_for_user(&state, user_id, move |mut transaction, ids| async move {
        sqlx::query!(
            "UPDATE users
             SET display_name = coalesce($2, display_name),
                 avatar_file_id = CASE WHEN $3 THEN NULL ELSE avatar_file_id END
             WHERE id = $1",
            user_id,
            display_name,
            request.avatar_url.is_some(),
        )
        .execute(transaction.connection())
        .await?;
        commit_profile_change(transaction, ids, user_id).await
    })
    .await
}

/// Makes the projects of `workspace_ids` pull the user's new profile, and commits.
async fn commit_profile_change(
    mut transaction: WorkspaceTransaction,
    workspace_ids: Vec<Uuid>,
    user_id: Uuid,
) -> ApiResult<Json<User>> {
    for workspace_id in workspace_ids {
        transaction.workspace_id = workspace_id;
        transaction.record_member_change().await?;
    }
    let user = fetch_user(transaction.connection(), user_id).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

pub async fn fetch_user(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(User, "SELECT id, email, display_name, avatar_url FROM users WHERE id = $1", id)
        .fetch_one(executor)
        .await
}
