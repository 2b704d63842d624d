use futures_util::future::join_all;
use reqwest::Method;

use crate::support::*;

const EMAIL: &str = "ada@example.com";

async fn log_in_via_proxy(app: &TestApp, forwarded_for: &str, password: &str) -> TestResponse {
    let request = app.anonymous().build_request(Method::POST, "/auth/login");
    let body = json!({ "email": EMAIL, "password": password });
    TestResponse::receive(request.header("X-Forwarded-For", forwarded_for).json(&body)).await
}

/// Expects `status` from 10 attempts, and 429 from the next.
async fn exhaust_attempts(status: u16, attempt: impl AsyncFn() -> TestResponse) {
    for _ in 0..10 {
        attempt().await.expect(status);
    }
    let response = attempt().await;
    assert!(response.headers.contains_key("Retry-After"));
    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn failed_logins_block_the_account_on_every_instance_until_retry_after() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    let instance = app.start_instance().await;
    exhaust_attempts(401, async || ada.log_in(EMAIL, "wrong").await).await;

    app.clock.set("2027-03-08T12:14:00Z");
    let response = ada.with_address(instance.address).log_in(EMAIL, PASSWORD).await;
    assert_eq!(response.headers["Retry-After"], "60");

    app.clock.set("2027-03-08T12:15:00Z");
    ada.log_in(EMAIL, PASSWORD).await.expect(200);
}

#[tokio::test]
async fn concurrent_guesses_get_only_ten_answers() {
    let app = TestApp::start().await;
    let client = app.anonymous();

    let responses = join_all((0..16).map(|_| client.log_in(EMAIL, "wrong"))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 401).count(), 10);
}

#[tokio::test]
async fn successes_and_a_colleagues_failures_block_nobody() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    exhaust_attempts(401, async || ada.log_in("sam@example.com", "wrong").await).await;

    for response in join_all((0..12).map(|_| ada.log_in(EMAIL, PASSWORD))).await {
        response.expect(200);
    }
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start().await;
    exhaust_attempts(401, async || log_in_via_proxy(&app, "203.0.113.1", "wrong").await).await;

    log_in_via_proxy(&app, "203.0.113.2", "wrong").await.expect(429);
}

#[tokio::test]
async fn behind_a_proxy_only_the_failing_client_is_blocked() {
    let variables = vec![("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8".to_owned())];
    let app = TestApp::start_with_variables(variables).await;
    app.sign_up("Ada").await;
    exhaust_attempts(401, async || log_in_via_proxy(&app, "2001:db8::1", "wrong").await).await;

    for (forwarded_for, status) in [
        ("203.0.113.1", 200),
        ("2001:db8::2", 429),
        ("203.0.113.1, 2001:db8::1", 429),
        ("[2001:db8::1]:4000, 10.1.2.3", 429),
    ] {
        assert_eq!(
            log_in_via_proxy(&app, forwarded_for, PASSWORD).await.status,
            status,
            "{forwarded_for}"
        );
    }
}

#[tokio::test]
async fn guesses_of_codes_and_of_the_current_password_are_throttled() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    exhaust_attempts(422, async || ada.accept_invite(&json!("wrong")).await).await;
    exhaust_attempts(422, async || ada.confirm_reset(EMAIL, "wrong", PASSWORD).await).await;
    exhaust_attempts(422, async || ada.change_password("wrong", PASSWORD).await).await;
}

#[tokio::test]
async fn emails_to_one_address_are_throttled() {
    let (_mail, app) = TestMailServer::start_with_app().await;
    let project = TestProject::start_on(app).await;

    exhaust_attempts(201, async || project.post_invite("sam@example.com").await).await;
    for email in [EMAIL, "nobody@example.com"] {
        exhaust_attempts(202, async || project.admin.request_reset(email).await).await;
    }
}
