use crate::support::*;

#[tokio::test]
async fn new_display_name_reaches_the_projects_of_every_workspace() {
    let project = TestProject::start().await;
    let other = project.create_unrelated().await;
    let invite = other.post_invite("ada@example.com").await.expect(201);
    project.admin.accept_invite(&invite["code"]).await.expect(200);
    let versions = [project.fetch_version().await, other.fetch_version().await];

    project.admin.patch("/me", json!({ "displayName": " Ada L " })).await.expect(200);

    assert_eq!(project.pull(versions[0]).await["members"][0]["displayName"], "Ada L");
    assert_eq!(other.pull(versions[1]).await["members"][0]["displayName"], "Ada L");
}

#[tokio::test]
async fn profile_refuses_an_empty_name_and_a_photo_address() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    ada.patch("/me", json!({ "displayName": " " })).await.expect_invalid_field("displayName");
    ada.patch("/me", json!({ "avatarUrl": "/other" })).await.expect_invalid_field("avatarUrl");
}

#[tokio::test]
async fn photo_is_served_with_its_detected_type_until_it_is_removed() {
    let project = TestProject::start().await;
    let version = project.fetch_version().await;

    let user = project.admin.upload_avatar(PNG_BYTES).await.expect(200);
    let path = user["avatarUrl"].as_str().unwrap();
    let response = project.app.anonymous().download_file(path).await;
    assert_eq!(response.headers()["Content-Type"], "image/png");
    assert_eq!(response.bytes().await.unwrap(), PNG_BYTES);
    assert_eq!(project.pull(version).await["members"][0]["avatarUrl"], path);

    project.admin.patch("/me", json!({ "avatarUrl": null })).await.expect(200);
    project.app.anonymous().get(path).await.expect(404);
}

#[tokio::test]
async fn photo_must_be_an_image_of_at_most_5_mb() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    let mut large_image = PNG_BYTES.to_vec();
    large_image.resize(5 * 1024 * 1024 + 1, 0);

    ada.upload_avatar("<svg/>").await.expect_error(422, "unsupported_image");
    ada.upload_avatar(large_image).await.expect_error(413, "payload_too_large");

    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn cleanup_removes_only_the_replaced_photo() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    ada.upload_avatar(PNG_BYTES).await.expect(200);
    let user = ada.upload_avatar(PNG_BYTES).await.expect(200);

    app.clock.advance_days(1);
    app.run_cleanup().await;

    assert_eq!(app.count_stored_files(), 1);
    ada.get(user["avatarUrl"].as_str().unwrap()).await.expect(200);
}

#[tokio::test]
async fn password_change_ends_only_the_other_sessions() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;
    let tablet = ada.with_session(ada.log_in("ada@example.com", PASSWORD).await.expect(200));
    let mut socket = tablet.open_socket().await;

    ada.change_password(PASSWORD, "new password").await.expect(204);

    assert_eq!(socket.wait_for_close().await, Some(4401));
    tablet.get("/me").await.expect(401);
    ada.get("/me").await.expect(200);
    ada.log_in("ada@example.com", PASSWORD).await.expect(401);
    ada.log_in("ada@example.com", "new password").await.expect(200);
}

#[tokio::test]
async fn password_change_and_deletion_refuse_invalid_passwords() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    ada.change_password("wrong", "new password").await.expect_error(422, "incorrect_password");
    ada.change_password(PASSWORD, "short").await.expect_invalid_field("newPassword");
    ada.delete_account("wrong").await.expect_error(422, "incorrect_password");

    ada.log_in("ada@example.com", PASSWORD).await.expect(200);
}

#[tokio::test]
async fn deleted_account_keeps_its_history_and_frees_its_address() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let story = project.create_story(json!({ "assigneeId": sam.user_id })).await;
    sam.create_comment(&story, "Bye").await;
    let mut socket = sam.open_socket().await;

    sam.delete_account(PASSWORD).await.expect(204);

    assert_eq!(socket.wait_for_close().await, Some(4401));
    sam.log_in("sam@example.com", PASSWORD).await.expect(401);
    assert_eq!(project.admin.fetch_comments(&story).await[0]["authorName"], "Sam");
    assert_eq!(project.fetch_activity("").await["data"][0]["actorName"], "Sam");
    assert_eq!(project.fetch_item(&story).await["assigneeId"], Value::Null);
    let new_account = project.app.sign_up("Sam").await;
    assert_eq!(new_account.get("/workspaces").await.expect(200)["data"], json!([]));
}

#[tokio::test]
async fn last_admin_of_a_team_cannot_delete_the_account_and_loses_nothing() {
    let project = TestProject::start().await;
    project.add_member("Sam").await;
    project.admin.create_workspace("Private").await;

    let error = project.admin.delete_account(PASSWORD).await.expect_error(409, "last_admin");

    assert_eq!(error["workspaceName"], "Acme");
    let workspaces = project.admin.get("/workspaces").await.expect(200);
    assert_eq!(pluck(&workspaces["data"], "name"), json!(["Acme", "Private"]));
}

#[tokio::test]
async fn deletion_removes_a_workspace_that_has_no_other_member() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("Sprint 1").await;
    let story = project.create_story(json!({ "sprintId": sprint["id"] })).await;
    let comment = project.admin.create_comment(&project.create_task(&story).await, "Hi").await;
    project.admin.upload_attachment(&comment, build_file_form("a.txt", "a")).await.expect(201);
    project.admin.upload_avatar(PNG_BYTES).await.expect(200);

    project.admin.delete_account(PASSWORD).await.expect(204);

    project.app.clock.advance_days(1);
    project.app.run_cleanup().await;
    assert_eq!(project.app.count_stored_files(), 0);
}
