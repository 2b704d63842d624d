//! Tokens, and the stored sessions that make them revocable.

use axum::{
    extract::FromRequestParts,
    http::{HeaderMap, header, request::Parts},
};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::Credentials;
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);

pub struct TokenKeys {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> jsonwebtoken::errors::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // `Token::decode` checks the expiry, against the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding: EncodingKey::from_secret(secret.as_bytes())?,
            decoding: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    /// The session id.
    sid: Uuid,
    iat: i64,
    exp: i64,
}

/// A correctly signed token that has not expired. Its session may have ended.
#[derive(Clone, Copy)]
pub struct Token {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

impl Token {
    pub fn decode(state: &AppState, token: &str) -> ApiResult<Self> {
        let keys = &state.token_keys;
        jsonwebtoken::decode::<Claims>(token, &keys.decoding, &keys.validation)
            .ok()
            .filter(|token| token.claims.exp > state.clock.now().timestamp())
            .map(|token| Self { user_id: token.claims.sub, session_id: token.claims.sid })
            .ok_or_else(ApiError::unauthorized)
    }

    pub fn from_headers(state: &AppState, headers: &HeaderMap) -> ApiResult<Self> {
        let authorization = headers.get(header::AUTHORIZATION);
        match authorization.and_then(|value| value.to_str().ok()?.split_once(' ')) {
            Some((scheme, token)) if scheme.eq_ignore_ascii_case("bearer") => {
                Self::decode(state, token)
            }
            _ => Err(ApiError::unauthorized()),
        }
    }

    pub async fn require_active_session(
        self,
        executor: impl PgExecutor<'_>,
        now: DateTime<Utc>,
    ) -> ApiResult<Caller> {
        let caller = Caller { user_id: self.user_id, session_id: self.session_id };
        let is_active = caller.has_active_session(executor, now).await?;
        is_active.then_some(caller).ok_or_else(ApiError::unauthorized)
    }
}

/// The signed-in user. A handler that extracts it answers 401 without a valid bearer token.
#[derive(Clone, Copy)]
pub struct Caller {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

impl Caller {
    pub async fn has_active_session(
        self,
        executor: impl PgExecutor<'_>,
        now: DateTime<Utc>,
    ) -> sqlx::Result<bool> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS (SELECT FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > $3) AS "exists!""#,
            self.session_id,
            self.user_id,
            now,
        )
        .fetch_one(executor)
        .await
    }
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = Token::from_headers(state, &parts.headers)?;
        token.require_active_session(&state.pool, state.clock.now()).await
    }
}

/// Stores a new session and returns its token. It fails if the password changed after
/// `credentials` were verified, because that change ends every session.
pub async fn create_session(state: &AppState, credentials: &Credentials) -> ApiResult<String> {
    let now = state.clock.now();
    let caller = Caller { user_id: credentials.user_id, session_id: Uuid::new_v4() };
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at)
         SELECT $1, id, $4 FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE
         RETURNING id",
        caller.session_id,
        caller.user_id,
        credentials.password_hash,
        now + TOKEN_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::invalid_credentials)?;
    sign_token(state, caller, now)
}

/// Extends the caller's session and returns a new token for it.
pub async fn extend_session(state: &AppState, caller: Caller) -> ApiResult<String> {
    let now = state.clock.now();
    sqlx::query!(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        caller.session_id,
        now + TOKEN_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    sign_token(state, caller, now)
}

fn sign_token(state: &AppState, caller: Caller, now: DateTime<Utc>) -> ApiResult<String> {
    let claims = Claims {
        sub: caller.user_id,
        sid: caller.session_id,
        iat: now.timestamp(),
        exp: (now + TOKEN_LIFETIME).timestamp(),
    };
    jsonwebtoken::encode(&Header::default(), &claims, &state.token_keys.encoding)
        .map_err(ApiError::internal)
}
