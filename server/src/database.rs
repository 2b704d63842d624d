//! The connection pool and migrations.

use std::time::Duration;

use sqlx::{
    ConnectOptions, Connection, PgPool, PgTransaction,
    migrate::MigrateError,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const MAX_CONNECTIONS: u32 = 20;
/// Shorter than the app's 10 s timeout, so that the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
pub const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// Uses a connection of its own, which reports a refusal at once where a pool only times out.
pub async fn apply_migrations(options: &PgConnectOptions) -> Result<(), MigrateError> {
    let mut connection = options.connect().await?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

pub fn create_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        // Keeps plans that were cached while a table was small on its indexes.
        .connect_lazy_with(options.options([("random_page_cost", "1.1")]))
}

/// Begins a transaction whose statements all read the same snapshot.
pub async fn begin_snapshot_read(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await
}
