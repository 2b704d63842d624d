use crate::support::*;

const EMAIL: &str = "ada@example.com";
const NEW_PASSWORD: &str = "new password";

async fn request_code(client: &TestClient, mail: &mut TestMailServer) -> String {
    client.request_reset(EMAIL).await.expect(202);
    mail.receive_email().await.get_code().to_owned()
}

#[tokio::test]
async fn reset_ends_every_session_and_starts_a_new_one() {
    let (mut mail, app) = TestMailServer::start_with_app().await;
    let ada = app.sign_up("Ada").await;
    let mut socket = ada.open_socket().await;
    let code = request_code(&app.anonymous(), &mut mail).await;

    let session = app.anonymous().confirm_reset(EMAIL, &code, NEW_PASSWORD).await.expect(200);

    assert_eq!(socket.wait_for_close().await, Some(4401));
    ada.get("/me").await.expect(401);
    ada.with_session(session).get("/me").await.expect(200);
    ada.log_in(EMAIL, PASSWORD).await.expect(401);
    ada.log_in(EMAIL, NEW_PASSWORD).await.expect(200);
}

#[tokio::test]
async fn unknown_address_gets_the_same_response_and_no_email() {
    let (mut mail, app) = TestMailServer::start_with_app().await;
    let ada = app.sign_up("Ada").await;

    let unknown = ada.request_reset("nobody@example.com").await.expect(202);
    let known = ada.request_reset(EMAIL).await.expect(202);

    assert_eq!((&unknown, &known), (&known, &json!({ "isEmailEnabled": true })));
    assert_eq!(mail.receive_email().await.recipients, ["<ada@example.com>"]);
}

#[tokio::test]
async fn server_without_smtp_says_that_it_sends_no_email() {
    let app = TestApp::start().await;

    assert_eq!(app.anonymous().request_reset(EMAIL).await.expect(202)["isEmailEnabled"], false);
}

#[tokio::test]
async fn code_works_for_one_of_two_concurrent_requests() {
    let (mut mail, app) = TestMailServer::start_with_app().await;
    let ada = app.sign_up("Ada").await;
    let code = request_code(&ada, &mut mail).await;

    let confirm = || ada.confirm_reset(EMAIL, &code, NEW_PASSWORD);
    let (first, second) = tokio::join!(confirm(), confirm());

    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (200, 422));
}

#[tokio::test]
async fn code_is_bound_to_its_address_and_expires_after_an_hour() {
    let (mut mail, app) = TestMailServer::start_with_app().await;
    let (ada, sam) = (app.sign_up("Ada").await, app.sign_up("Sam").await);
    let code = request_code(&ada, &mut mail).await;

    sam.confirm_reset("sam@example.com", &code, NEW_PASSWORD)
        .await
        .expect_error(422, "invalid_code");
    app.clock.set("2027-03-08T13:00:00Z");
    ada.confirm_reset(EMAIL, &code, NEW_PASSWORD).await.expect_error(422, "invalid_code");
}

#[tokio::test]
async fn code_survives_a_later_request_and_an_invalid_password_but_not_a_reset() {
    let (mut mail, app) = TestMailServer::start_with_app().await;
    let ada = app.sign_up("Ada").await;
    let first_code = request_code(&ada, &mut mail).await;
    let second_code = request_code(&ada, &mut mail).await;

    ada.confirm_reset(EMAIL, &first_code, "short").await.expect_invalid_field("password");
    ada.confirm_reset(EMAIL, &first_code, NEW_PASSWORD).await.expect(200);

    ada.confirm_reset(EMAIL, &second_code, NEW_PASSWORD).await.expect_error(422, "invalid_code");
}
