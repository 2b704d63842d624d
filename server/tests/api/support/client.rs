use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{get_id, merge, socket::TestSocket};

#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    address: SocketAddr,
    client_id: Option<Uuid>,
    sequence: Option<i64>,
    pub token: String,
    pub user_id: String,
}

impl TestClient {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
            address,
            client_id: None,
            sequence: None,
            token: String::new(),
            user_id: String::new(),
        }
    }

    /// `session` is the response of a sign-up, login or refresh.
    pub fn with_session(&self, session: Value) -> Self {
        let token = session["token"].as_str().unwrap().to_owned();
        Self { token, user_id: get_id(&session["user"]).to_owned(), ..self.clone() }
    }

    pub fn with_address(&self, address: SocketAddr) -> Self {
        Self { address, ..self.clone() }
    }

    /// The same user on a phone: its writes carry a new `Client-Id`.
    pub fn with_client_id(&self) -> Self {
        Self { client_id: Some(Uuid::new_v4()), ..self.clone() }
    }

    pub fn with_sequence(&self, sequence: i64) -> Self {
        Self { sequence: Some(sequence), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut request = self.http.request(method, format!("http://{}{path}", self.address));
        if !self.token.is_empty() {
            request = request.bearer_auth(&self.token);
        }
        if let Some(client_id) = self.client_id {
            request = request.header("Client-Id", client_id.to_string());
        }
        if let Some(sequence) = self.sequence {
            request = request.header("Client-Sequence", sequence);
        }
        request
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    /// Patches `item` with the `updatedAt` that this copy of it has.
    pub async fn patch_item(&self, item: &Value, fields: Value) -> TestResponse {
        let body = merge(json!({ "updatedAt": item["updatedAt"] }), fields);
        self.patch(&format!("/items/{}", get_id(item)), body).await
    }

    pub async fn delete_item(&self, item: &Value) -> TestResponse {
        self.delete(&format!("/items/{}", get_id(item))).await
    }

    pub async fn create_workspace(&self, name: &str) -> Value {
        self.post("/workspaces", json!({ "name": name })).await.expect(201)
    }

    pub async fn accept_invite(&self, code: &Value) -> TestResponse {
        self.post("/invites/accept", json!({ "code": code })).await
    }

    /// Connects, and consumes the first heartbeat.
    pub async fn open_socket(&self) -> TestSocket {
        let mut socket = self.try_open_socket().await.expect("the handshake was refused");
        socket.receive_first_heartbeat().await;
        socket
    }

    /// The error is the status of a refused handshake.
    pub async fn try_open_socket(&self) -> Result<TestSocket, u16> {
        TestSocket::connect(self.address, &self.token).await
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` when the body is empty or not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        Self { status, headers, body: response.json().await.unwrap_or_default() }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect(self, status: u16) -> Value {
        assert_eq!(self.status, status, "{}", self.body);
        self.body
    }

    /// Asserts the status and the error code, and returns the body.
    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        let body = self.expect(status);
        assert_eq!(body["code"], code, "{body}");
        assert!(body["message"].is_string(), "{body}");
        body
    }

    #[track_caller]
    pub fn expect_invalid_field(self, field: &str) {
        let body = self.expect_error(422, "validation_failed");
        assert_eq!(body["field"], field, "{body}");
    }

    pub fn project_version(&self) -> i64 {
        self.headers["Project-Version"].to_str().unwrap().parse().unwrap()
    }
}
