use crate::support::*;

#[tokio::test]
async fn sign_up_returns_a_token_for_the_new_account() {
    let app = TestApp::start().await;

    let ada = app.sign_up("Ada").await;

    let expected = json!({ "id": ada.user_id, "email": "ada@example.com", "displayName": "Ada", "avatarUrl": null });
    assert_eq!(ada.get("/me").await.expect(200), expected);
}

#[tokio::test]
async fn sign_up_refuses_an_email_that_differs_only_in_case() {
    let app = TestApp::start().await;
    app.sign_up("Ada").await;

    let body = json!({ "email": " ADA@example.com ", "password": PASSWORD });

    app.anonymous().post("/auth/signup", body).await.expect_error(409, "email_taken");
}

#[tokio::test]
async fn sign_up_refuses_invalid_fields_and_stores_nothing() {
    let app = TestApp::start().await;
    let valid = json!({ "email": "ada@example.com", "password": PASSWORD, "displayName": "Ada" });

    for (field, value) in [
        ("email", "ada".to_owned()),
        ("password", "x".repeat(7)),
        ("password", "x".repeat(129)),
        ("displayName", " ".to_owned()),
        ("displayName", "A\0".to_owned()),
    ] {
        let body = merge(valid.clone(), json!({ field: value }));
        app.anonymous().post("/auth/signup", body).await.expect_invalid_field(field);
    }

    app.anonymous().post("/auth/signup", valid).await.expect(201);
}

#[tokio::test]
async fn login_ignores_case_and_spaces_in_the_email() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    let session = app.anonymous().log_in(" Ada@Example.com ", PASSWORD).await.expect(200);

    assert_eq!(session["user"]["id"], ada.user_id);
}

#[tokio::test]
async fn login_answers_alike_for_a_wrong_password_and_an_unknown_email() {
    let app = TestApp::start().await;
    app.sign_up("Ada").await;

    let wrong_password = app.anonymous().log_in("ada@example.com", "wrong password").await;
    let unknown_email = app.anonymous().log_in("nobody@example.com", PASSWORD).await;

    assert_eq!(wrong_password.expect_error(401, "invalid_credentials"), unknown_email.expect(401));
}

#[tokio::test]
async fn logout_revokes_only_its_own_session() {
    let app = TestApp::start().await;
    let phone = app.sign_up("Ada").await;
    let tablet =
        phone.with_session(app.anonymous().log_in("ada@example.com", PASSWORD).await.expect(200));

    phone.post("/auth/logout", json!({})).await.expect(204);

    phone.get("/me").await.expect_error(401, "unauthorized");
    tablet.get("/me").await.expect(200);
}

#[tokio::test]
async fn write_to_an_unknown_record_gets_401_after_logout() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    ada.post("/auth/logout", json!({})).await.expect(204);

    ada.delete(&format!("/items/{}", Uuid::new_v4())).await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn invalid_write_gets_401_after_logout() {
    let project = TestProject::start().await;
    project.admin.post("/auth/logout", json!({})).await.expect(204);

    for response in [
        project.post_item(json!({ "points": "many" })).await,
        project.admin.delete("/items/not-a-uuid").await,
        project.admin.with_sequence(1).post("/items", project.build_item(json!({}))).await,
    ] {
        response.expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn token_expires_after_30_days() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    app.clock.advance_days(30);

    ada.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_extends_the_session_and_keeps_the_old_token_until_its_expiry() {
    let app = TestApp::start().await;
    let original = app.sign_up("Ada").await;
    app.clock.advance_days(20);

    let refreshed =
        original.with_session(original.post("/auth/refresh", json!({})).await.expect(200));

    original.get("/me").await.expect(200);
    app.clock.advance_days(20);
    original.get("/me").await.expect(401);
    refreshed.get("/me").await.expect(200);
}

#[tokio::test]
async fn token_with_another_signature_is_refused() {
    let app = TestApp::start().await;
    let mut ada = app.sign_up("Ada").await;
    let sam = app.sign_up("Sam").await;

    let (content, _) = ada.token.rsplit_once('.').unwrap();
    let (_, signature) = sam.token.rsplit_once('.').unwrap();
    ada.token = format!("{content}.{signature}");

    ada.get("/me").await.expect_error(401, "unauthorized");
}
