//! Sends signals to every instance.

use std::time::Instant;

use sqlx::{PgPool, Postgres, pool::PoolConnection};
use tokio::sync::mpsc;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use super::{CHANNEL, Signal};
use crate::database::PING_AFTER_IDLE;

const QUEUE_CAPACITY: usize = 10_000;

/// Notifies from a background task, after the write's commit, because a commit that notifies takes
/// a cluster-wide lock. A lost signal is repaired by the versions in the next heartbeat.
pub struct Publisher {
    sender: mpsc::Sender<Signal>,
    stop: CancellationToken,
    task: TaskTracker,
}

impl Publisher {
    pub fn start(pool: PgPool) -> Self {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let publisher = Self { sender, stop: CancellationToken::new(), task: TaskTracker::new() };
        publisher.task.spawn(send_batches(pool, receiver, publisher.stop.clone()));
        publisher.task.close();
        publisher
    }

    pub fn publish(&self, signals: impl IntoIterator<Item = Signal>) {
        if let Err(error) = signals.into_iter().try_for_each(|signal| self.sender.try_send(signal))
        {
            tracing::warn!(%error, "dropped signals");
        }
    }

    /// Sends what is queued, then stops the background task.
    pub async fn stop(&self) {
        self.stop.cancel();
        self.task.wait().await;
    }
}

/// Sends whatever is queued, with no timer: a delay would make clients skip versions and pull.
async fn send_batches(pool: PgPool, mut receiver: mpsc::Receiver<Signal>, stop: CancellationToken) {
    let mut batch = Vec::new();
    let mut connection = None;
    loop {
        tokio::select! {
            biased;
            1.. = receiver.recv_many(&mut batch, QUEUE_CAPACITY) => {}
            () = stop.cancelled() => return,
        }
        let payloads: Vec<String> =
            batch.drain(..).map(|signal| serde_json::json!(signal).to_string()).collect();
        match send_payloads(&pool, connection.take(), &payloads).await {
            Ok(used_connection) => connection = Some(used_connection),
            Err(error) => tracing::warn!(%error, signal_count = payloads.len(), "cannot notify"),
        }
    }
}

struct HeldConnection {
    connection: PoolConnection<Postgres>,
    acquired_at: Instant,
}

/// Reuses a recently acquired connection, because returning one to the pool costs a round trip.
async fn send_payloads(
    pool: &PgPool,
    previous: Option<HeldConnection>,
    payloads: &[String],
) -> sqlx::Result<HeldConnection> {
    let mut held = match previous.filter(|held| held.acquired_at.elapsed() < PING_AFTER_IDLE) {
        Some(held) => held,
        None => HeldConnection { connection: pool.acquire().await?, acquired_at: Instant::now() },
    };
    sqlx::query!("SELECT pg_notify($1, unnest($2::text[]))", CHANNEL, payloads)
        .execute(&mut *held.connection)
        .await?;
    Ok(held)
}
