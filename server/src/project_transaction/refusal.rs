//! Gives 401 precedence over any other refusal of a project write.

use std::sync::{Arc, OnceLock};

use axum::{
    extract::{Request, State},
    middleware::Next,
    response::Response,
};

use crate::{auth::Token, error::ApiResult, state::AppState};

/// A request extension, which `Writer` sets.
pub(super) type WriterToken = Arc<OnceLock<Token>>;

/// A write's session is checked by the statement that locks its project. An invalid request never
/// reaches that statement, and a 404 from it can mean an ended session, so this checks it again.
pub async fn check_session_after_refusal(
    State(state): State<AppState>,
    mut request: Request,
    next: Next,
) -> ApiResult<Response> {
    let writer_token = WriterToken::default();
    request.extensions_mut().insert(writer_token.clone());
    let response = next.run(request).await;
    if response.status().is_client_error()
        && let Some(token) = writer_token.get()
    {
        token.require_active_session(&state.pool, state.clock.now()).await?;
    }
    Ok(response)
}
