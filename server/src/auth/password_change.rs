//! Replaces a password, given the current one or an emailed code.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Caller, Session,
    credentials::{Credentials, confirm_password, replace_password},
    start_session,
};
use crate::{
    client_address::ClientAddress,
    codes::{generate_code, hash_code},
    email::{Email, queue_email},
    error::{ApiError, ApiResult},
    extract::Json,
    realtime::Signal,
    state::AppState,
    throttle::{limit_emails, limit_failures},
    validation::parse_email,
};

const RESET_CODE_LIFETIME: TimeDelta = TimeDelta::hours(1);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    current_password: String,
    new_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordResetResponse {
    /// False when the server has no `SMTP_URL`, and so sends no code.
    is_email_enabled: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct ConfirmPasswordResetRequest {
    email: String,
    code: String,
    password: String,
}

/// Changes the caller's password and ends their other sessions.
#[utoipa::path(put, path = "/me/password", responses((status = NO_CONTENT)))]
pub async fn change_password(
    State(state): State<AppState>,
    caller: Caller,
    address: ClientAddress,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    let current =
        confirm_password(&state, caller, address, "currentPassword", request.current_password)
            .await?;
    let password_hash =
        state.password_hasher.hash_password("newPassword", request.new_password).await?;
    let credentials = Credentials { user_id: caller.user_id, password_hash };
    let mut transaction = state.pool.begin().await?;
    // A reset that committed during the hashing has ended this session, and must stand.
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE",
        current.user_id,
        current.password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    replace_password(&mut transaction, &credentials, Some(caller.session_id)).await?;
    transaction.commit().await?;
    state.publisher.publish([Signal::SessionRevoked { user_id: caller.user_id }]);
    Ok(StatusCode::NO_CONTENT)
}

/// Emails a reset code. The response is the same for an address that has no account.
#[utoipa::path(post, path = "/auth/password-reset", security(()), responses((status = ACCEPTED, body = PasswordResetResponse)))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<(StatusCode, Json<PasswordResetResponse>)> {
    let email = parse_email(&request.email)?;
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    limit_emails(&mut *transaction, address, &email, now).await?;
    if state.is_email_enabled {
        let code = generate_code();
        let expires_at = now + RESET_CODE_LIFETIME;
        // Earlier codes stay valid, so that a stranger's request cannot cancel the owner's.
        let inserted = sqlx::query!(
            "INSERT INTO password_resets (code_hash, user_id, expires_at)
             SELECT $1, id, $3 FROM users WHERE email = $2",
            hash_code(&code),
            email,
            expires_at,
        )
        .execute(&mut *transaction)
        .await?;
        if inserted.rows_affected() > 0 {
            let subject = "Your Furlong password reset code".to_owned();
            let body = format!(
                "Enter this code in Furlong to choose a new password:\n\n\
                 {code}\n\n\
                 The code works once, for the next hour. If you did not ask for it, ignore this \
                 email: your password stays the same.\n"
            );
            let message = Email { recipient: &email, subject, body, invite_id: None, expires_at };
            queue_email(&mut *transaction, message, now).await?;
        }
    }
    transaction.commit().await?;
    let response = PasswordResetResponse { is_email_enabled: state.is_email_enabled };
    Ok((StatusCode::ACCEPTED, Json(response)))
}

/// Sets a new password with an emailed code, ends every session, and starts a new one.
#[utoipa::path(post, path = "/auth/password-reset/confirm", security(()), responses((status = OK, body = Session)))]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<Session>> {
    let email = parse_email(&request.email)?;
    let code_hash = hash_code(&request.code);
    let guess = lock_code_owner(&state, &state.pool, &email, &code_hash);
    let user_id = limit_failures(&state, "reset_code", &email, address, guess)
        .await?
        .ok_or_else(ApiError::invalid_code)?;
    let password_hash = state.password_hasher.hash_password("password", request.password).await?;
    let credentials = Credentials { user_id, password_hash };

    let mut transaction = state.pool.begin().await?;
    // Another request may have used the code while the password was hashed.
    lock_code_owner(&state, &mut *transaction, &email, &code_hash)
        .await?
        .ok_or_else(ApiError::invalid_code)?;
    replace_password(&mut transaction, &credentials, None).await?;
    transaction.commit().await?;
    state.publisher.publish([Signal::SessionRevoked { user_id }]);
    Ok(Json(start_session(&state, &credentials).await?))
}

/// Locks the unexpired code that has `code_hash` and was sent to `email`, and returns its user.
async fn lock_code_owner(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    email: &str,
    code_hash: &[u8],
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM users JOIN password_resets ON user_id = id
         WHERE email = $1 AND code_hash = $2 AND expires_at > $3 FOR NO KEY UPDATE",
        email,
        code_hash,
        state.clock.now(),
    );
    Ok(query.fetch_optional(executor).await?)
}
