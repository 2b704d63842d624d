//! The figures behind the charts.

mod burndown;
mod forecast;
mod issue_counts;
mod progress;
mod release;
mod report;
mod sprint;
mod velocity;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use forecast::Forecast;
pub(crate) use issue_counts::store_sprint_issue_counts;
pub use progress::ReleaseProgress;

use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sprint::get_sprint_analytics))
        .routes(routes!(release::get_release_analytics))
}
