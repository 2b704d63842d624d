//! The one JSON error shape, and the mapping of database errors to it.

use std::{fmt::Display, io};

use axum::{
    Json,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use chrono::TimeDelta;
use serde::Serialize;
use serde_json::Value;
use sqlx::postgres::{PgDatabaseError, PgSeverity};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema)]
#[schema(as = Error)]
pub struct ErrorBody {
    /// A stable identifier, such as `validation_failed`.
    code: &'static str,
    message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
}

#[derive(Debug, Serialize)]
pub struct ApiError {
    #[serde(skip)]
    status: StatusCode,
    #[serde(flatten)]
    body: ErrorBody,
    #[serde(flatten)]
    details: Option<Box<Value>>,
    #[serde(skip)]
    retry_after_seconds: Option<u32>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self {
            status,
            body: ErrorBody { code, message: message.into(), field: None },
            details: None,
            retry_after_seconds: None,
        }
    }

    pub fn with_field(mut self, field: &str) -> Self {
        self.body.field = Some(field.to_owned());
        self
    }

    /// Adds the properties of the JSON object `details` to the body.
    pub fn with_details(mut self, details: Value) -> Self {
        self.details = Some(Box::new(details));
        self
    }

    pub fn unauthorized() -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized", "token is missing, expired or revoked")
    }

    pub fn invalid_credentials() -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "invalid_credentials", "email or password is incorrect")
    }

    pub fn forbidden(message: &str) -> Self {
        Self::new(StatusCode::FORBIDDEN, "forbidden", message)
    }

    pub fn not_found(resource: &str) -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", format!("{resource} not found"))
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn duplicate_id() -> Self {
        Self::conflict("duplicate_id", "id belongs to another record").with_field("id")
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    /// A 422 whose message is `field` followed by `requirement`.
    pub fn invalid_field(field: &str, requirement: impl Display) -> Self {
        Self::unprocessable("validation_failed", format!("{field} {requirement}")).with_field(field)
    }

    pub fn invalid_code() -> Self {
        Self::unprocessable("invalid_code", "code is unknown, used or expired").with_field("code")
    }

    pub fn payload_too_large(subject: &str, max_bytes: usize) -> Self {
        let message = format!("{subject} must be at most {max_bytes} bytes");
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large", message)
    }

    pub fn rate_limited(retry_after: TimeDelta) -> Self {
        let seconds = retry_after.as_seconds_f64().ceil() as u32;
        let message = format!("too many attempts; retry after {seconds} seconds");
        let error = Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message);
        Self { retry_after_seconds: Some(seconds), ..error }
    }

    /// A 503, which tells the app to keep the write queued. `cause` is logged, not sent.
    pub fn unavailable(cause: impl Display) -> Self {
        tracing::warn!(%cause, "service unavailable");
        let message = "the server is temporarily unavailable; retry the request";
        Self::new(StatusCode::SERVICE_UNAVAILABLE, "unavailable", message)
    }

    /// A 500. `cause` is logged, not sent.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal", "internal server error")
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self.retry_after_seconds.map(|seconds| [(header::RETRY_AFTER, seconds)]);
        (self.status, retry_after, Json(self)).into_response()
    }
}

impl From<serde_json::Error> for ApiError {
    fn from(error: serde_json::Error) -> Self {
        Self::internal(error)
    }
}

/// A full or unmounted disk can recover, so the client may retry.
impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        Self::unavailable(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            return Self::unavailable(error);
        }
        let constraint = error.as_database_error().and_then(|error| error.constraint());
        constraint.and_then(map_constraint).unwrap_or_else(|| Self::internal(error))
    }
}

fn map_constraint(constraint: &str) -> Option<ApiError> {
    Some(match constraint {
        "users_email_unique" => {
            ApiError::conflict("email_taken", "email already has an account").with_field("email")
        }
        "projects_key_unique" => {
            ApiError::conflict("duplicate_key", "key is already used in this workspace")
                .with_field("key")
        }
        "sprints_one_active" => {
            ApiError::conflict("sprint_already_active", "the project already has an active sprint")
        }
        _ if constraint.ends_with("_pkey") => ApiError::duplicate_id(),
        _ => return None,
    })
}

/// Whether a retry can succeed. This includes a commit whose outcome is unknown.
fn is_transient(error: &sqlx::Error) -> bool {
    // Connection, read-only standby, deadlock, resources, lock timeout, shutdown, system error.
    const SQLSTATE_PREFIXES: [&str; 7] = ["08", "25006", "40", "53", "55P03", "57", "58"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => {
            // A FATAL error ends or refuses the connection, whatever its code.
            let is_fatal = error.downcast_ref::<PgDatabaseError>().severity() == PgSeverity::Fatal;
            let code = error.code().unwrap_or_default();
            is_fatal || SQLSTATE_PREFIXES.iter().any(|prefix| code.starts_with(prefix))
        }
        _ => false,
    }
}
