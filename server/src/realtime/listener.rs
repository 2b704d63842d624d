//! Receives signals and delivers them to this instance's sockets.

use std::{
    collections::{HashMap, hash_map::Entry},
    iter,
    time::Duration,
};

use sqlx::{
    Executor,
    postgres::{PgListener, PgNotification},
};
use tokio::time::timeout;
use uuid::Uuid;

use super::{CHANNEL, Signal};
use crate::{database::PING_AFTER_IDLE, error::ApiResult, state::AppState};

/// It holds no data, so sending it needs no check of the session.
const NOTIFICATIONS_READ_MESSAGE: &str =
    r#"{"type":"notification.read","projectId":null,"version":null,"data":null}"#;
const WORKSPACE_CHANGED_MESSAGE: &str =
    r#"{"type":"workspace.changed","projectId":null,"version":null,"data":null}"#;
/// After this long, the pool pings its idle connections, and so hands out none that ended.
const RECONNECT_DELAY: Duration = PING_AFTER_IDLE;
const PROBE_INTERVAL: Duration = Duration::from_secs(5);
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

/// Subscribes, then delivers in a background task until shutdown.
pub async fn start_listener(state: &AppState) -> sqlx::Result<()> {
    let listener = subscribe(state).await?;
    let delivery = deliver_signals(state.clone(), listener);
    state.tasks.spawn(state.shutdown.clone().run_until_cancelled_owned(delivery));
    Ok(())
}

async fn subscribe(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn deliver_signals(state: AppState, mut listener: PgListener) {
    loop {
        while let Some(first) = receive_notification(&mut listener).await {
            let batch =
                iter::once(first).chain(iter::from_fn(|| listener.next_buffered())).collect();
            if deliver_batch(&state, batch).await.is_err() {
                state.sockets.request_heartbeats(None);
            }
        }
        tracing::warn!("lost the LISTEN connection; reconnecting");
        listener = resubscribe(&state).await;
        // Signals were missed meanwhile. The versions in a heartbeat make the clients pull.
        state.sockets.request_heartbeats(None);
    }
}

/// Returns `None` when the connection is lost. One that a failover or a firewall cut reports no
/// error, so an idle one is probed.
async fn receive_notification(listener: &mut PgListener) -> Option<PgNotification> {
    loop {
        // Unlike `recv`, `try_recv` reports a lost connection.
        if let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await {
            return received.ok().flatten();
        }
        timeout(PROBE_TIMEOUT, listener.execute("SELECT 'LISTEN probe'")).await.ok()?.ok()?;
    }
}

async fn resubscribe(state: &AppState) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match subscribe(state).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot LISTEN"),
        }
    }
}

async fn deliver_batch(state: &AppState, batch: Vec<PgNotification>) -> ApiResult<()> {
    if state.sockets.is_empty() {
        return Ok(());
    }
    // Every write in the batch has committed, so one check of an audience covers all its events.
    let mut sessions_by_audience = HashMap::new();
    for notification in batch {
        let signal = match serde_json::from_str(notification.payload())? {
            Signal::Project(signal) => signal,
            Signal::SessionRevoked { user_id } => {
                state.sockets.request_heartbeats(Some(user_id));
                continue;
            }
            Signal::WorkspaceChanged { workspace_id } => {
                let session_ids = select_connected_sessions(state, workspace_id, None).await?;
                state.sockets.send(&session_ids, WORKSPACE_CHANGED_MESSAGE.into());
                continue;
            }
            Signal::NotificationsRead { user_id } => {
                state.sockets.send_to_user(user_id, NOTIFICATIONS_READ_MESSAGE.into());
                continue;
            }
        };
        let session_ids = match sessions_by_audience
            .entry((signal.workspace_id, signal.recipient_id))
        {
            Entry::Occupied(entry) => entry.into_mut(),
            Entry::Vacant(entry) => entry.insert(
                select_connected_sessions(state, signal.workspace_id, signal.recipient_id).await?,
            ),
        };
        if !session_ids.is_empty()
            && let Some(message) = signal.build_message(&state.pool).await?
        {
            state.sockets.send(session_ids, message.to_string().into());
        }
    }
    Ok(())
}

/// Returns the active sessions of `recipient_id`, or else of the workspace's members, that have a
/// socket on this instance.
async fn select_connected_sessions(
    state: &AppState,
    workspace_id: Uuid,
    recipient_id: Option<Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    let session_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM memberships JOIN sessions USING (user_id)
           WHERE $2::uuid IS NULL AND workspace_id = $1 AND expires_at > $3
           UNION ALL
           SELECT id FROM sessions WHERE user_id = $2 AND expires_at > $3"#,
        workspace_id,
        recipient_id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(state.sockets.filter_connected(session_ids))
}
