//! The sockets that are open on this instance.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
};

use axum::extract::ws::Utf8Bytes;
use tokio::sync::{Notify, mpsc};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::auth::Caller;

/// A socket that falls this many messages behind is dropped. Its client reconnects and pulls.
const MAX_QUEUED_MESSAGES: usize = 256;

pub struct SocketHandle {
    pub caller: Caller,
    pub heartbeat_request: Notify,
    /// Canceled when the socket's queue overflows.
    pub overflow: CancellationToken,
    sender: mpsc::Sender<Utf8Bytes>,
}

impl SocketHandle {
    fn send(&self, message: Utf8Bytes) {
        if self.sender.try_send(message).is_err() {
            self.overflow.cancel();
        }
    }
}

type SocketsBySession = HashMap<Uuid, Vec<Arc<SocketHandle>>>;

#[derive(Default)]
pub struct SocketRegistry(Mutex<SocketsBySession>);

impl SocketRegistry {
    pub fn register(&self, caller: Caller) -> (Arc<SocketHandle>, mpsc::Receiver<Utf8Bytes>) {
        let (sender, receiver) = mpsc::channel(MAX_QUEUED_MESSAGES);
        let handle = Arc::new(SocketHandle {
            caller,
            heartbeat_request: Notify::new(),
            overflow: CancellationToken::new(),
            sender,
        });
        self.lock().entry(caller.session_id).or_default().push(handle.clone());
        (handle, receiver)
    }

    pub fn unregister(&self, handle: &Arc<SocketHandle>) {
        let mut sockets = self.lock();
        if let Some(handles) = sockets.get_mut(&handle.caller.session_id) {
            handles.retain(|other| !Arc::ptr_eq(other, handle));
            if handles.is_empty() {
                sockets.remove(&handle.caller.session_id);
            }
        }
    }

    pub fn is_empty(&self) -> bool {
        self.lock().is_empty()
    }

    pub fn filter_connected(&self, mut session_ids: Vec<Uuid>) -> Vec<Uuid> {
        let sockets = self.lock();
        session_ids.retain(|session_id| sockets.contains_key(session_id));
        session_ids
    }

    pub fn send(&self, session_ids: &[Uuid], message: Utf8Bytes) {
        let sockets = self.lock();
        for handle in session_ids.iter().filter_map(|session_id| sockets.get(session_id)).flatten()
        {
            handle.send(message.clone());
        }
    }

    pub fn send_to_user(&self, user_id: Uuid, message: Utf8Bytes) {
        for handle in self.lock().values().flatten() {
            if handle.caller.user_id == user_id {
                handle.send(message.clone());
            }
        }
    }

    /// Makes the sockets of `user_id`, or all sockets, recheck their session and send versions.
    pub fn request_heartbeats(&self, user_id: Option<Uuid>) {
        for handle in self.lock().values().flatten() {
            if user_id.is_none_or(|user_id| user_id == handle.caller.user_id) {
                handle.heartbeat_request.notify_one();
            }
        }
    }

    fn lock(&self) -> MutexGuard<'_, SocketsBySession> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
