//! The figures behind the charts.

mod burndown;
mod sprint;
mod velocity;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sprint::get_sprint_analytics))
}
