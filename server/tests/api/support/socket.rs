use std::{net::SocketAddr, time::Duration};

use futures_util::{SinkExt, StreamExt};
use serde_json::Value;
use tokio::net::{TcpSocket, TcpStream};
use tokio_tungstenite::{
    WebSocketStream,
    tungstenite::{Error, Message},
};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(10);
/// Small, so that a socket that is not read stalls the server soon.
const RECEIVE_BUFFER_BYTES: u32 = 64 * 1024;

const CURSOR_EVENT_PREFIXES: [&str; 5] =
    ["item.", "sprint.", "release.", "project.updated", "project.changed"];

pub struct TestSocket {
    stream: WebSocketStream<TcpStream>,
    /// The project versions of the first heartbeat.
    initial_versions: Value,
}

impl TestSocket {
    pub async fn connect(address: SocketAddr, token: &str) -> Result<Self, u16> {
        let socket = TcpSocket::new_v4().unwrap();
        socket.set_recv_buffer_size(RECEIVE_BUFFER_BYTES).unwrap();
        let stream = socket.connect(address).await.unwrap();
        match tokio_tungstenite::client_async(format!("ws://{address}/ws?token={token}"), stream)
            .await
        {
            Ok((stream, _)) => Ok(Self { stream, initial_versions: Value::Null }),
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("{error}"),
        }
    }

    pub async fn receive_first_heartbeat(&mut self) {
        self.initial_versions = self.receive_type("heartbeat").await["data"]["versions"].take();
    }

    /// An event is published after its write's response, so one from the test's set-up can reach
    /// a socket that opened later. The app ignores it by its version too.
    fn is_outdated(&self, message: &Value) -> bool {
        let message_type = message["type"].as_str().unwrap();
        let project_id = message["projectId"].as_str().unwrap_or_default();
        CURSOR_EVENT_PREFIXES.iter().any(|prefix| message_type.starts_with(prefix))
            && message["version"].as_i64() <= self.initial_versions[project_id].as_i64()
    }

    pub async fn send_heartbeat(&mut self) {
        self.stream.send(Message::text(r#"{"type":"heartbeat"}"#)).await.unwrap();
    }

    /// Returns the next message that is neither a heartbeat nor `workspace.changed`, which has no
    /// version to tell a late one of the test's set-up by.
    pub async fn receive_event(&mut self) -> Value {
        let skipped_types = ["heartbeat", "workspace.changed"];
        self.receive_matching(|message| skipped_types.iter().all(|&name| message["type"] != name))
            .await
    }

    /// Skips messages until one has `message_type`.
    pub async fn receive_type(&mut self, message_type: &str) -> Value {
        self.receive_matching(|message| message["type"] == message_type).await
    }

    pub async fn receive_matching(&mut self, is_match: impl Fn(&Value) -> bool) -> Value {
        loop {
            let frame = self.receive_frame().await.expect("the socket closed");
            let message = serde_json::from_str(frame.to_text().unwrap()).unwrap();
            if !self.is_outdated(&message) && is_match(&message) {
                return message;
            }
        }
    }

    /// Skips messages until the socket closes, and returns the close code if one was sent.
    pub async fn wait_for_close(&mut self) -> Option<u16> {
        loop {
            if let Message::Close(frame) = self.receive_frame().await? {
                return frame.map(|frame| frame.code.into());
            }
        }
    }

    async fn receive_frame(&mut self) -> Option<Message> {
        let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.stream.next()).await;
        frame.expect("no frame arrived before the timeout")?.ok()
    }
}
