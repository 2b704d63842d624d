//! Sign-up, login, logout and token refresh.

mod password;
mod session;

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use password::PasswordHasher;
pub use session::{Caller, TokenKeys};

use crate::{
    error::{ApiError, ApiResult},
    extract::Json,
    realtime::Signal,
    state::AppState,
    users::{User, fetch_user},
    validation::{parse_email, parse_name},
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
        .routes(routes!(refresh_token))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    email: String,
    password: String,
    /// Defaults to the part of `email` before the `@`.
    display_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct LogInRequest {
    email: String,
    password: String,
}

#[derive(Serialize, ToSchema)]
struct Session {
    token: String,
    user: User,
}

/// Creates an account and signs it in.
#[utoipa::path(post, path = "/auth/signup", security(()), responses((status = CREATED, body = Session)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    let email = parse_email(&request.email)?;
    let local_part = email.split('@').next().unwrap_or_default();
    let display_name =
        parse_name("displayName", request.display_name.as_deref().unwrap_or(local_part))?;
    let password_hash = state.password_hasher.hash_password("password", request.password).await?;
    let user = User { id: Uuid::new_v4(), email, display_name, avatar_url: None };
    sqlx::query!(
        "INSERT INTO users (id, email, display_name, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        user.id,
        user.email,
        user.display_name,
        password_hash,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    let token = session::create_session(&state, user.id).await?;
    Ok((StatusCode::CREATED, Json(Session { token, user })))
}

/// Starts a session.
#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = Session)))]
async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<LogInRequest>,
) -> ApiResult<Json<Session>> {
    let email = parse_email(&request.email)?;
    let account = sqlx::query!("SELECT id, password_hash FROM users WHERE email = $1", email)
        .fetch_optional(&state.pool)
        .await?;
    let (user_id, stored_hash) = account.map(|row| (row.id, row.password_hash)).unzip();
    let is_match = state.password_hasher.verify_password(request.password, stored_hash).await?;
    let user_id = user_id.filter(|_| is_match).ok_or_else(|| {
        ApiError::new(
            StatusCode::UNAUTHORIZED,
            "invalid_credentials",
            "email or password is incorrect",
        )
    })?;
    let token = session::create_session(&state, user_id).await?;
    Ok(Json(Session { token, user: fetch_user(&state.pool, user_id).await? }))
}

/// Revokes the caller's session and closes its sockets.
#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
async fn log_out(State(state): State<AppState>, caller: Caller) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", caller.session_id)
        .execute(&state.pool)
        .await?;
    state.publisher.publish([Signal::SessionRevoked { user_id: caller.user_id }]);
    Ok(StatusCode::NO_CONTENT)
}

/// Extends the session by 30 days. The previous token stays valid until its own expiry.
#[utoipa::path(post, path = "/auth/refresh", responses((status = OK, body = Session)))]
async fn refresh_token(State(state): State<AppState>, caller: Caller) -> ApiResult<Json<Session>> {
    let token = session::extend_session(&state, caller).await?;
    Ok(Json(Session { token, user: fetch_user(&state.pool, caller.user_id).await? }))
}
