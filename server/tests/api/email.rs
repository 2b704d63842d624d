use crate::support::*;

async fn start_with_mail() -> (TestMailServer, TestProject) {
    let (mail, app) = TestMailServer::start_with_app().await;
    (mail, TestProject::start_on(app).await)
}

/// Returns the number of failed attempts of each unsent email.
async fn fetch_attempt_counts(app: &TestApp) -> Vec<i32> {
    let query = sqlx::query_scalar("SELECT attempt_count FROM email_outbox");
    query.fetch_all(&mut app.database.connect().await).await.unwrap()
}

#[tokio::test]
async fn invite_email_has_the_code_and_is_erased_once_sent() {
    let (mut mail, project) = start_with_mail().await;

    let invite = project.post_invite("Sam@example.com").await.expect(201);

    let email = mail.receive_email().await;
    assert_includes(&invite, json!({ "isEmailQueued": true, "code": email.get_code() }));
    assert_eq!(email.recipients, ["<sam@example.com>"]);
    assert!(email.lines.contains(&"Subject: Ada invited you to Furlong".to_owned()));
    wait_until(async || fetch_attempt_counts(&project.app).await.is_empty()).await;
}

#[tokio::test]
async fn line_break_in_a_name_adds_no_header() {
    let (mut mail, project) = start_with_mail().await;
    let body = json!({ "displayName": "Ada\r\nBcc: eve@example.com" });
    project.admin.patch("/me", body).await.expect(200);

    project.post_invite("sam@example.com").await.expect(201);

    let email = mail.receive_email().await;
    assert_eq!(email.recipients, ["<sam@example.com>"]);
    assert!(!email.lines.iter().any(|line| line.starts_with("Bcc:")), "{:?}", email.lines);
}

#[tokio::test]
async fn outage_delays_only_the_current_codes_and_two_instances_send_each_once() {
    let (mut mail, project) = start_with_mail().await;
    let _instance = project.app.start_instance().await;
    mail.set_available(false);
    let revoked = project.post_invite("kim@example.com").await.expect(201);
    project.admin.delete(&format!("/invites/{}", get_id(&revoked))).await.expect(204);
    project.post_invite("sam@example.com").await.expect(201);
    let invite = project.post_invite("sam@example.com").await.expect(201);
    for attempt_count in [1, 2] {
        wait_until(async || fetch_attempt_counts(&project.app).await == [attempt_count]).await;
        mail.set_available(attempt_count == 2);
        project.app.clock.advance_days(1);
    }

    assert_eq!(mail.receive_email().await.get_code(), invite["code"]);
    wait_until(async || fetch_attempt_counts(&project.app).await.is_empty()).await;
    assert_eq!(mail.count_unread_emails(), 0);
}

#[tokio::test]
async fn percent_encoded_user_and_password_are_decoded_for_the_login() {
    let build_url = |address| format!("smtp://ada%40example.com:p%3Aw@{address}");
    let (mut mail, app) = TestMailServer::start_with_url(build_url).await;
    let project = TestProject::start_on(app).await;

    project.post_invite("sam@example.com").await.expect(201);

    // Base64 of "\0ada@example.com\0p:w".
    let expected = "AGFkYUBleGFtcGxlLmNvbQBwOnc=";
    assert_eq!(mail.receive_email().await.credentials.as_deref(), Some(expected));
}

#[tokio::test]
async fn required_tls_keeps_the_email_from_a_server_without_starttls() {
    let build_url = |address| format!("smtp://{address}?tls=required");
    let (mail, app) = TestMailServer::start_with_url(build_url).await;
    let project = TestProject::start_on(app).await;

    project.post_invite("sam@example.com").await.expect(201);

    wait_until(async || fetch_attempt_counts(&project.app).await == [1]).await;
    assert_eq!(mail.count_unread_emails(), 0);
}
