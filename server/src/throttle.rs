//! Limits on guesses and emails. The counters are in PostgreSQL, so every instance shares them.
//! Each key includes who makes the attempt, so one person's attempts never lock another out.

use std::fmt::Display;

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::{
    client_address::ClientAddress,
    error::{ApiError, ApiResult},
    state::AppState,
};

const MAX_FAILURES: i32 = 10;
const FAILURE_WINDOW: TimeDelta = TimeDelta::minutes(15);
const MAX_EMAILS: i32 = 10;
const EMAIL_WINDOW: TimeDelta = TimeDelta::hours(1);

/// Runs `guess`, which must store nothing and answer `None` for a wrong secret. Answers 429
/// once `address` has failed `action` too often for `account`.
pub async fn limit_failures<T>(
    state: &AppState,
    action: &str,
    account: impl Display,
    ClientAddress(address): ClientAddress,
    guess: impl Future<Output = ApiResult<Option<T>>>,
) -> ApiResult<Option<T>> {
    let key = build_key(action, address, account);
    require_failures_below_limit(state, &key).await?;
    let outcome = guess.await?;
    // Concurrent guesses all pass the first check. This one hides the outcome of the excess.
    match outcome {
        Some(_) => require_failures_below_limit(state, &key).await?,
        None => {
            count_attempt(&state.pool, &key, MAX_FAILURES, FAILURE_WINDOW, state.clock.now())
                .await?
        }
    }
    Ok(outcome)
}

/// Counts an email that `sender` causes, and answers 429 when `recipient` has had too many.
pub async fn limit_emails(
    executor: impl PgExecutor<'_>,
    sender: impl Display,
    recipient: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let key = build_key("email", sender, recipient);
    count_attempt(executor, &key, MAX_EMAILS, EMAIL_WINDOW, now).await
}

fn build_key(action: &str, source: impl Display, account: impl Display) -> Vec<u8> {
    Sha256::digest(format!("{action} {source} {account}")).to_vec()
}

async fn require_failures_below_limit(state: &AppState, key: &[u8]) -> ApiResult<()> {
    let now = state.clock.now();
    let blocked_until = sqlx::query_scalar!(
        "SELECT expires_at FROM throttle_counters
         WHERE key = $1 AND attempt_count >= $2 AND expires_at > $3",
        key,
        MAX_FAILURES,
        now,
    )
    .fetch_optional(&state.pool)
    .await?;
    blocked_until.map_or(Ok(()), |instant| Err(ApiError::rate_limited(instant - now)))
}

async fn count_attempt(
    executor: impl PgExecutor<'_>,
    key: &[u8],
    max_attempts: i32,
    window: TimeDelta,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let counter = sqlx::query!(
        "INSERT INTO throttle_counters AS counter (key, attempt_count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE
         SET attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
             expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
         RETURNING attempt_count, expires_at",
        key,
        now,
        now + window,
    )
    .fetch_one(executor)
    .await?;
    if counter.attempt_count > max_attempts {
        return Err(ApiError::rate_limited(counter.expires_at - now));
    }
    Ok(())
}
