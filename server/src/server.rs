//! Start-up and graceful shutdown.

use std::{io, net::SocketAddr, sync::Arc, time::Duration};

use axum::{Router, serve::ListenerExt};
use tokio::{net::TcpListener, sync::Semaphore};
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    auth::{PasswordHasher, TokenKeys},
    changes::MAX_CONCURRENT_FULL_LOADS,
    cleanup,
    clock::Clock,
    config::Config,
    database, email,
    realtime::{self, Publisher},
    router,
    state::{AppState, Services},
    storage::Storage,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, thiserror::Error)]
pub enum StartError {
    #[error("cannot prepare the database at DATABASE_URL: {0}")]
    Migration(#[from] sqlx::migrate::MigrateError),
    #[error("cannot listen to the database at DATABASE_URL: {0}")]
    Database(#[from] sqlx::Error),
    #[error("JWT_SECRET is not usable: {0}")]
    JwtSecret(#[from] jsonwebtoken::errors::Error),
    #[error("cannot listen on BIND_ADDRESS {0}: {1}")]
    Bind(SocketAddr, io::Error),
    #[error("cannot write to STORAGE_DIRECTORY: {0}")]
    Storage(io::Error),
    #[error("cannot schedule the cleanup job: {0}")]
    Scheduler(#[from] tokio_cron_scheduler::JobSchedulerError),
}

pub struct Server {
    listener: TcpListener,
    router: Router,
    state: AppState,
}

impl Server {
    /// Applies the migrations, starts the background tasks and binds the address.
    pub async fn bind(config: Config, clock: Arc<dyn Clock>) -> Result<Self, StartError> {
        database::apply_migrations(&config.database).await?;
        let listener = TcpListener::bind(config.bind_address)
            .await
            .map_err(|error| StartError::Bind(config.bind_address, error))?;
        let pool = database::create_pool(config.database);
        let state = Arc::new(Services {
            clock,
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::new(),
            write_permits: Default::default(),
            full_load_permits: Semaphore::new(MAX_CONCURRENT_FULL_LOADS),
            import_permits: Default::default(),
            publisher: Publisher::start(pool.clone()),
            sockets: Default::default(),
            storage: Storage::open(config.storage_directory).await.map_err(StartError::Storage)?,
            trusted_proxies: config.trusted_proxies,
            is_email_enabled: config.mail.is_some(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            pool,
        });
        realtime::start_listener(&state).await?;
        cleanup::start_scheduler(&state).await?;
        if let Some(mail) = config.mail {
            email::start_delivery(&state, mail);
        }
        let router = router::build_router(state.clone(), config.cors_origins);
        Ok(Self { listener, router, state })
    }

    pub fn local_address(&self) -> io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Serves until `shutdown_signal` completes, then finishes the requests in progress.
    pub async fn run(self, shutdown_signal: impl Future<Output = ()>) {
        let Self { listener, router, state } = self;
        let listener = listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::warn!(%error, "cannot set TCP_NODELAY");
            }
        });
        let serve =
            axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
                .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
        state.tasks.spawn(serve.into_future());

        shutdown_signal.await;
        tracing::info!("shutting down");
        state.shutdown.cancel();
        state.tasks.close();
        let drain = async {
            state.tasks.wait().await;
            state.publisher.stop().await;
            state.pool.close().await;
        };
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
            tracing::warn!("requests were still running after {SHUTDOWN_TIMEOUT:?}");
        }
    }
}
