//! Checks and replaces an account's password.

use sqlx::PgConnection;
use uuid::Uuid;

use super::Caller;
use crate::{
    client_address::ClientAddress,
    error::{ApiError, ApiResult},
    state::AppState,
    throttle::limit_failures,
    users::fetch_user,
};

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: String,
}

/// Returns `None` for an unknown `email` or a wrong `password`, and 429 after too many of them.
pub async fn verify_credentials(
    state: &AppState,
    address: ClientAddress,
    email: &str,
    password: String,
) -> ApiResult<Option<Credentials>> {
    limit_failures(state, "password", email, address, async {
        let credentials = sqlx::query_as!(
            Credentials,
            "SELECT id AS user_id, password_hash FROM users WHERE email = $1",
            email,
        )
        .fetch_optional(&state.pool)
        .await?;
        let stored_hash = credentials.as_ref().map(|row| row.password_hash.clone());
        let is_match = state.password_hasher.verify_password(password, stored_hash).await?;
        Ok(credentials.filter(|_| is_match))
    })
    .await
}

/// Checks the request field `field`. It answers 422, because a 401 would sign the app out.
pub async fn confirm_password(
    state: &AppState,
    caller: Caller,
    address: ClientAddress,
    field: &str,
    password: String,
) -> ApiResult<Credentials> {
    let email = fetch_user(&state.pool, caller.user_id).await?.email;
    verify_credentials(state, address, &email, password).await?.ok_or_else(|| {
        ApiError::unprocessable("incorrect_password", format!("{field} is incorrect"))
            .with_field(field)
    })
}

/// Stores the hash, and deletes the user's reset codes and all sessions but `kept_session_id`.
/// Publish `SessionRevoked` after the commit.
pub async fn replace_password(
    transaction: &mut PgConnection,
    credentials: &Credentials,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        credentials.user_id,
        credentials.password_hash,
    )
    .execute(&mut *transaction)
    .await?;
    // A statement of its own, so that it sees a login that held the user's row meanwhile.
    sqlx::query!(
        "WITH password_reset AS (DELETE FROM password_resets WHERE user_id = $1)
         DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        credentials.user_id,
        kept_session_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
