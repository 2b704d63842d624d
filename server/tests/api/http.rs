use reqwest::Method;

use crate::support::*;

#[tokio::test]
async fn health_answers_get_and_head_without_a_token() {
    let app = TestApp::start().await;

    app.anonymous().get("/health").await.expect(200);
    TestResponse::receive(app.anonymous().build_request(Method::HEAD, "/health")).await.expect(200);
}

#[tokio::test]
async fn json_response_may_not_be_cached() {
    let app = TestApp::start().await;

    let response = app.sign_up("Ada").await.get("/workspaces").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn routing_errors_have_the_json_error_shape() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    ada.get("/unknown").await.expect_error(404, "not_found");
    ada.get("/items/not-a-uuid").await.expect_error(404, "not_found");
    ada.delete("/health").await.expect_error(405, "method_not_allowed");
    app.anonymous().get("/workspaces").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn malformed_json_gets_422() {
    let app = TestApp::start().await;

    for body in ["", "{\"email\":", "[]", "{} {}"] {
        let request = app.anonymous().build_request(Method::POST, "/auth/login").body(body);
        TestResponse::receive(request).await.expect_error(422, "malformed_json");
    }
}

#[tokio::test]
async fn missing_or_mistyped_field_is_named() {
    let app = TestApp::start().await;

    for body in [json!({ "password": PASSWORD }), json!({ "email": 7, "password": PASSWORD })] {
        app.anonymous().post("/auth/login", body).await.expect_invalid_field("email");
    }
}

#[tokio::test]
async fn body_over_256_kib_gets_413() {
    let app = TestApp::start().await;

    let response =
        app.anonymous().post("/auth/login", json!({ "email": "x".repeat(256 * 1024) })).await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn cors_allows_only_configured_origins_and_exposes_the_version() {
    let app = TestApp::start().await;
    let request_from = |origin| {
        TestResponse::receive(
            app.anonymous().build_request(Method::GET, "/health").header("Origin", origin),
        )
    };

    let allowed = request_from("https://app.example.com").await.headers;
    let other = request_from("https://other.example.com").await.headers;

    assert_eq!(allowed["access-control-allow-origin"], "https://app.example.com");
    assert!(allowed["access-control-expose-headers"].to_str().unwrap().contains("project-version"));
    assert!(!other.contains_key("access-control-allow-origin"));
}

#[tokio::test]
async fn large_response_is_compressed() {
    let project = TestProject::start().await;
    project.create_story(json!({ "description": "x".repeat(2000) })).await;

    let request = project.admin.build_request(Method::GET, &format!("{}/changes", project.path()));
    let response = TestResponse::receive(request.header("Accept-Encoding", "gzip")).await;

    assert_eq!(response.headers["content-encoding"], "gzip");
}

#[tokio::test]
async fn requests_get_503_while_the_database_is_down_and_succeed_afterwards() {
    let project = TestProject::start().await;

    project.app.database.stop().await;
    project.post_item(json!({})).await.expect_error(503, "unavailable");
    project.admin.get("/health").await.expect_error(503, "unavailable");
    project.app.database.resume().await;

    // A pooled connection that ended less than a second ago fails once, so the app's retry is needed.
    let mut response = project.post_item(json!({})).await;
    for _ in 0..20 {
        if response.status != 503 {
            break;
        }
        response = project.post_item(json!({})).await;
    }
    assert_eq!(response.expect(201)["number"], 1);
}
