//! Requests about accounts and passwords.

use reqwest::Method;
use serde_json::{Value, json};

use super::{TestClient, TestResponse};

impl TestClient {
    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post("/auth/login", json!({ "email": email, "password": password })).await
    }

    pub async fn change_password(&self, current: &str, new: &str) -> TestResponse {
        let body = json!({ "currentPassword": current, "newPassword": new });
        self.send_json(Method::PUT, "/me/password", body).await
    }

    pub async fn delete_account(&self, password: &str) -> TestResponse {
        self.send_json(Method::DELETE, "/me", json!({ "password": password })).await
    }

    pub async fn request_reset(&self, email: &str) -> TestResponse {
        self.post("/auth/password-reset", json!({ "email": email })).await
    }

    pub async fn confirm_reset(&self, email: &str, code: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "password": password });
        self.post("/auth/password-reset/confirm", body).await
    }

    async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(method, path).json(&body)).await
    }
}
