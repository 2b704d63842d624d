//! Live events. A write publishes signals through PostgreSQL NOTIFY. Every instance, the writer's
//! included, listens, loads the records, and sends them to its own sockets.

mod event;
mod listener;
mod publisher;
mod registry;
mod socket;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use event::{Event, ProjectSignal, RemovalReason, Signal};
pub use listener::start_listener;
pub use publisher::Publisher;
pub use registry::SocketRegistry;

use crate::state::AppState;

const CHANNEL: &str = "furlong_signals";

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(socket::open_socket))
}
