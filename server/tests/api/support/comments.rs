//! Builders for comments, uploads and notifications.

use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};

use super::{TestClient, TestResponse, get_id, merge};

pub const PNG_BYTES: &[u8] = b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR";

pub fn build_file_form(file_name: &str, bytes: impl Into<Vec<u8>>) -> Form {
    let part = Part::bytes(bytes.into()).file_name(file_name.to_owned());
    Form::new().percent_encode_noop().part("file", part.mime_str("text/plain").unwrap())
}

pub fn get_comment_path(comment: &Value) -> String {
    format!("/comments/{}", get_id(comment))
}

impl TestClient {
    pub async fn post_comment(&self, item: &Value, fields: Value) -> TestResponse {
        self.post("/comments", merge(json!({ "itemId": item["id"], "body": "Hi" }), fields)).await
    }

    pub async fn create_comment(&self, item: &Value, body: &str) -> Value {
        self.post_comment(item, json!({ "body": body })).await.expect(201)
    }

    pub async fn edit_comment(&self, comment: &Value, body: &str) -> TestResponse {
        self.patch(&get_comment_path(comment), json!({ "body": body })).await
    }

    pub async fn fetch_comments(&self, item: &Value) -> Value {
        self.get(&format!("/items/{}/comments", get_id(item))).await.expect(200)["data"].take()
    }

    pub async fn fetch_notifications(&self) -> Value {
        self.get("/notifications").await.expect(200)["data"].take()
    }

    pub fn build_attachment_request(&self, comment: &Value) -> RequestBuilder {
        self.build_request(Method::POST, &format!("{}/attachments", get_comment_path(comment)))
    }

    pub async fn upload_attachment(&self, comment: &Value, form: Form) -> TestResponse {
        TestResponse::receive(self.build_attachment_request(comment).multipart(form)).await
    }

    pub async fn upload_avatar(&self, bytes: impl Into<Vec<u8>>) -> TestResponse {
        let form = build_file_form("photo.png", bytes);
        TestResponse::receive(self.build_request(Method::PUT, "/me/avatar").multipart(form)).await
    }

    pub async fn download_file(&self, path: &str) -> reqwest::Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }
}
