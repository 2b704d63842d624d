//! One client's WebSocket.

use std::{collections::HashMap, time::Duration};

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{
            CloseFrame, Message, Utf8Bytes, WebSocket, close_code,
            rejection::WebSocketUpgradeRejection,
        },
    },
    response::Response,
};
use serde::Deserialize;
use serde_json::{Value, json};
use tokio::{
    sync::mpsc,
    time::{self, Instant, MissedTickBehavior},
};
use utoipa::IntoParams;

use super::registry::SocketHandle;
use crate::{
    auth::{Caller, Token},
    error::{ApiError, ApiResult},
    extract::Query,
    state::AppState,
};

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(15);
const IDLE_TIMEOUT: Duration = Duration::from_secs(45);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);
/// Clients send only heartbeats.
const MAX_INCOMING_BYTES: usize = 4096;
const SESSION_ENDED_CODE: u16 = 4401;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SocketQuery {
    /// The session token.
    #[serde(default)]
    #[param(required)]
    token: String,
}

/// Opens a WebSocket that carries `{type, projectId, version, data}` for every project of the user.
///
/// The server sends a `heartbeat` with the projects' versions on connect, every 15 seconds, and in
/// answer to `{"type":"heartbeat"}`. It closes a socket that is silent for 45 seconds, and closes
/// with code 4401 when the session ends.
#[utoipa::path(get, path = "/ws", security(()), params(SocketQuery), responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_socket(
    State(state): State<AppState>,
    Query(query): Query<SocketQuery>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = Token::decode(&state, &query.token)?;
    let caller = token.require_active_session(&state.pool, state.clock.now()).await?;
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(rejection.status(), "upgrade_required", rejection.body_text())
    })?;
    Ok(upgrade
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES)
        .on_upgrade(move |socket| {
            state.tasks.track_future(serve_socket(state.clone(), caller, socket))
        }))
}

async fn serve_socket(state: AppState, caller: Caller, mut socket: WebSocket) {
    // Registered before the first heartbeat reads the versions, so no version falls between them.
    let (handle, messages) = state.sockets.register(caller);
    let code = tokio::select! {
        code = exchange_messages(&state, &handle, messages, &mut socket) => code,
        () = handle.overflow.cancelled() => close_code::AGAIN,
        () = state.shutdown.cancelled() => close_code::AWAY,
    };
    state.sockets.unregister(&handle);
    let close = Message::Close(Some(CloseFrame { code, reason: Utf8Bytes::default() }));
    // The peer may be gone or stalled. The socket is dropped either way.
    let _ = time::timeout(CLOSE_TIMEOUT, socket.send(close)).await;
}

/// Runs until the socket should close, and returns the close code.
async fn exchange_messages(
    state: &AppState,
    handle: &SocketHandle,
    mut messages: mpsc::Receiver<Utf8Bytes>,
    socket: &mut WebSocket,
) -> u16 {
    let mut heartbeat_timer =
        time::interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    heartbeat_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut idle_deadline = Instant::now() + IDLE_TIMEOUT;
    handle.heartbeat_request.notify_one();
    loop {
        let outgoing = tokio::select! {
            Some(message) = messages.recv() => message,
            () = handle.heartbeat_request.notified() => match build_heartbeat(state, handle.caller).await {
                Ok(Some(heartbeat)) => heartbeat,
                Ok(None) => return SESSION_ENDED_CODE,
                Err(error) => {
                    tracing::warn!(%error, "skipped a heartbeat");
                    continue;
                }
            },
            _ = heartbeat_timer.tick() => {
                handle.heartbeat_request.notify_one();
                continue;
            }
            incoming = time::timeout_at(idle_deadline, socket.recv()) => {
                let Ok(Some(Ok(incoming))) = incoming else { return close_code::NORMAL };
                idle_deadline = Instant::now() + IDLE_TIMEOUT;
                if is_heartbeat(&incoming) {
                    handle.heartbeat_request.notify_one();
                }
                continue;
            }
        };
        let sent = time::timeout_at(idle_deadline, socket.send(Message::Text(outgoing))).await;
        if !matches!(sent, Ok(Ok(()))) {
            return close_code::NORMAL;
        }
    }
}

fn is_heartbeat(message: &Message) -> bool {
    let Message::Text(text) = message else { return false };
    serde_json::from_str::<Value>(text).is_ok_and(|message| message["type"] == "heartbeat")
}

/// Returns `None` when the session has ended.
async fn build_heartbeat(state: &AppState, caller: Caller) -> sqlx::Result<Option<Utf8Bytes>> {
    if !caller.has_active_session(&state.pool, state.clock.now()).await? {
        return Ok(None);
    }
    let projects = sqlx::query!(
        "SELECT id, version FROM memberships JOIN projects USING (workspace_id) WHERE user_id = $1",
        caller.user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let versions: HashMap<_, _> =
        projects.into_iter().map(|project| (project.id, project.version)).collect();
    let heartbeat = json!({ "type": "heartbeat", "projectId": null, "version": null, "data": { "versions": versions } });
    Ok(Some(heartbeat.to_string().into()))
}
