//! The route table and the middleware around it.

use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{Extensions, HeaderMap, HeaderValue, StatusCode, header},
    middleware,
    response::IntoResponse,
};
use tower_http::{
    CompressionLevel,
    catch_panic::CatchPanicLayer,
    compression::{CompressionLayer, Predicate, predicate::SizeAbove},
    cors::{AllowHeaders, AllowMethods, CorsLayer},
    set_header::SetResponseHeaderLayer,
    trace::{DefaultOnResponse, TraceLayer},
};
use tracing::{Level, Span};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::ApiError,
    extract::MAX_JSON_BYTES,
    project_transaction::{PROJECT_VERSION_HEADER, check_session_after_refusal},
    state::AppState,
    storage::Download,
};

const MIN_COMPRESSED_BYTES: u16 = 1024;
const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

pub fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::activity::routes())
        .merge(crate::analytics::routes())
        .merge(crate::attachments::routes())
        .merge(crate::auth::routes())
        .merge(crate::changes::routes())
        .merge(crate::comments::routes())
        .merge(crate::export::routes())
        .merge(crate::health::routes())
        .merge(crate::import::routes())
        .merge(crate::invites::routes())
        .merge(crate::items::routes())
        .merge(crate::members::routes())
        .merge(crate::notifications::routes())
        .merge(crate::projects::routes())
        .merge(crate::realtime::routes())
        .merge(crate::releases::routes())
        .merge(crate::sprints::routes())
        .merge(crate::users::routes())
        .merge(crate::workspaces::routes())
}

pub fn build_router(state: AppState, cors_origins: Vec<HeaderValue>) -> Router {
    let is_compressible =
        |_, _, _: &HeaderMap, extensions: &Extensions| extensions.get::<Download>().is_none();
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Precise(2))
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()).and(is_compressible));
    // A phone's HTTP stack would keep responses on disk, also after sign-out.
    let no_store = SetResponseHeaderLayer::if_not_present(
        header::CACHE_CONTROL,
        HeaderValue::from_static("no-store"),
    );
    let cors = CorsLayer::new()
        .allow_origin(cors_origins)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([PROJECT_VERSION_HEADER, header::RETRY_AFTER, header::CONTENT_DISPOSITION])
        .max_age(CORS_MAX_AGE);
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());

    Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || {
            let message = "the route does not support this method";
            ApiError::new(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed", message)
        })
        .layer(middleware::from_fn_with_state(state.clone(), check_session_after_refusal))
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
        .layer(CatchPanicLayer::custom(|_| ApiError::internal("handler panicked").into_response()))
        .layer(no_store)
        .layer(compression)
        .layer(cors)
        .layer(trace)
        .with_state(state)
}

/// Logs the matched route, because the URI of `/ws` contains a token.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>().map_or("unmatched", MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
