//! axum's extractors, with rejections in the API's error shape.

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request},
    http::{StatusCode, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Deserializer, Serialize, de::DeserializeOwned};

use crate::error::{ApiError, ApiResult};

pub const MAX_JSON_BYTES: usize = 256 * 1024;

pub struct Json<T>(pub T);
pub struct Path<T>(pub T);
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes = Bytes::from_request(request, state).await.map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                ApiError::payload_too_large("body", MAX_JSON_BYTES)
            } else {
                ApiError::unprocessable("malformed_json", rejection.body_text())
            }
        })?;
        let object: serde_json::Map<_, _> = serde_json::from_slice(&bytes).map_err(|error| {
            ApiError::unprocessable(
                "malformed_json",
                format!("body must be a JSON object: {error}"),
            )
        })?;
        serde_path_to_error::deserialize(object).map(Self).map_err(convert_field_error)
    }
}

fn convert_field_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let reason = error.inner().to_string();
    match reason.strip_prefix("missing field ") {
        Some(quoted_field) => {
            ApiError::invalid_field(quoted_field.trim_matches('`'), "is required")
        }
        None => ApiError::invalid_field(&error.path().to_string(), format!("is invalid: {reason}")),
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        path.map(|path| Self(path.0)).map_err(|_| ApiError::not_found("resource"))
    }
}

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        axum::extract::Query::try_from_uri(&parts.uri).map(|query| Self(query.0)).map_err(
            |rejection| ApiError::unprocessable("validation_failed", rejection.body_text()),
        )
    }
}

/// Deserializes a PATCH field that is present, so that `None` means only "absent".
/// `Option<T>` then refuses `null`, and `Option<Option<T>>` reads it as "clear".
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
