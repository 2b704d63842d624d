//! The sender of a project write, and the response that it gets.

use std::str::FromStr;

use axum::{
    extract::FromRequestParts,
    http::{HeaderMap, HeaderName, StatusCode, header, request::Parts},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::refusal::WriterToken;
use crate::{
    auth::Token,
    error::{ApiError, ApiResult},
    state::AppState,
};

pub const PROJECT_VERSION_HEADER: HeaderName = HeaderName::from_static("project-version");

#[derive(Clone, Copy, IntoParams)]
#[into_params(parameter_in = Header)]
pub struct ClientHeaders {
    /// Identifies the client's queue. A client's own writes never conflict with each other.
    #[param(rename = "Client-Id", nullable = false)]
    pub id: Option<Uuid>,
    /// The write's position in the queue. Repeating the last one replays its response, and a
    /// lower one gets 409.
    #[param(rename = "Client-Sequence", nullable = false)]
    pub sequence: Option<i64>,
}

/// The extractor of a project write: the token and the queue headers. `run` checks the session, so
/// a handler that needs the user before that extracts `Caller` as well.
pub struct Writer {
    pub(super) state: AppState,
    pub(super) token: Token,
    pub(super) client: ClientHeaders,
}

impl Writer {
    /// Ignores `Client-Sequence`, so that the write's response is not stored.
    pub fn without_replay(self) -> Self {
        Self { client: ClientHeaders { sequence: None, ..self.client }, ..self }
    }
}

impl FromRequestParts<AppState> for Writer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = Token::from_headers(state, &parts.headers)?;
        if let Some(writer_token) = parts.extensions.get::<WriterToken>() {
            writer_token.get_or_init(|| token);
        }
        let client = ClientHeaders {
            id: parse_header(&parts.headers, "Client-Id", "must be a UUID")?,
            sequence: parse_header(&parts.headers, "Client-Sequence", "must be an integer")?,
        };
        if client.sequence.is_some() && client.id.is_none() {
            return Err(ApiError::invalid_field("Client-Id", "is required with Client-Sequence"));
        }
        Ok(Self { state: state.clone(), token, client })
    }
}

fn parse_header<T: FromStr>(
    headers: &HeaderMap,
    name: &str,
    requirement: &str,
) -> ApiResult<Option<T>> {
    let Some(value) = headers.get(name) else { return Ok(None) };
    let parsed = value.to_str().ok().and_then(|text| text.parse().ok());
    parsed.map(Some).ok_or_else(|| ApiError::invalid_field(name, requirement))
}

pub struct WriteResponse {
    pub(super) status: StatusCode,
    /// Serialized JSON.
    pub(super) body: Option<String>,
    pub(super) project_version: i64,
}

impl WriteResponse {
    pub fn new(status: StatusCode, body: &impl Serialize, project_version: i64) -> ApiResult<Self> {
        Ok(Self { status, body: Some(serde_json::to_string(body)?), project_version })
    }
}

impl IntoResponse for WriteResponse {
    fn into_response(self) -> Response {
        let version = [(PROJECT_VERSION_HEADER, self.project_version)];
        match self.body {
            Some(body) => {
                (self.status, version, [(header::CONTENT_TYPE, "application/json")], body)
                    .into_response()
            }
            None => (self.status, version).into_response(),
        }
    }
}
