//! What every handler shares.

use std::sync::Arc;

use ipnet::IpNet;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use tracing::Instrument;

use crate::{
    auth::{PasswordHasher, TokenKeys},
    clock::Clock,
    error::{ApiError, ApiResult},
    import::ImportPermits,
    project_transaction::WritePermits,
    realtime::{Publisher, SocketRegistry},
    storage::Storage,
};

pub type AppState = Arc<Services>;

pub struct Services {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub write_permits: WritePermits,
    pub full_load_permits: Semaphore,
    pub import_permits: ImportPermits,
    pub publisher: Publisher,
    pub sockets: SocketRegistry,
    pub storage: Storage,
    pub trusted_proxies: Vec<IpNet>,
    pub is_email_enabled: bool,
    /// Canceled when the server begins to shut down.
    pub shutdown: CancellationToken,
    /// The tasks that shutdown waits for.
    pub tasks: TaskTracker,
}

impl Services {
    /// Runs `operation` to completion even when the client disconnects. A dropped handler
    /// could otherwise commit a transaction and never publish its events.
    pub async fn run_detached<T: Send + 'static>(
        &self,
        operation: impl Future<Output = ApiResult<T>> + Send + 'static,
    ) -> ApiResult<T> {
        self.tasks.spawn(operation.in_current_span()).await.map_err(ApiError::internal)?
    }
}
