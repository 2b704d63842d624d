//! Sign-up, login, logout, token refresh and password changes.

mod credentials;
mod password;
mod password_change;
mod session;

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use credentials::confirm_password;
use credentials::{Credentials, verify_credentials};
pub use password::PasswordHasher;
pub use session::{Caller, Token, TokenKeys};

use crate::{
    client_address::ClientAddress,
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
        .routes(routes!(password_change::change_password))
        .routes(routes!(password_change::request_password_reset))
        .routes(routes!(password_change::confirm_password_reset))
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
pub struct Session {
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
    let credentials = Credentials { user_id: Uuid::new_v4(), password_hash };
    sqlx::query!(
        "INSERT INTO users (id, email, display_name, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        credentials.user_id,
        email,
        display_name,
        credentials.password_hash,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok((StatusCode::CREATED, Json(start_session(&state, &credentials).await?)))
}

/// Starts a session.
#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = Session)))]
async fn log_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<LogInRequest>,
) -> ApiResult<Json<Session>> {
    let email = parse_email(&request.email)?;
    let credentials = verify_credentials(&state, address, &email, request.password)
        .await?
        .ok_or_else(ApiError::invalid_credentials)?;
    Ok(Json(start_session(&state, &credentials).await?))
}

async fn start_session(state: &AppState, credentials: &Credentials) -> ApiResult<Session> {
    let token = session::create_session(state, credentials).await?;
    Ok(Session { token, user: fetch_user(&state.pool, credentials.user_id).await? })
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
