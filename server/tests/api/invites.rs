use crate::support::*;

async fn invite_sam(project: &TestProject) -> Value {
    project.post_invite("sam@example.com").await.expect(201)["code"].clone()
}

#[tokio::test]
async fn invitee_without_an_account_joins_only_with_the_code() {
    let project = TestProject::start().await;
    let code = invite_sam(&project).await;
    let sam = project.app.sign_up("Sam").await;
    assert_eq!(sam.get("/workspaces").await.expect(200)["data"], json!([]));

    let workspace = sam.accept_invite(&code).await.expect(200);

    assert_includes(
        &workspace,
        json!({ "id": project.workspace_id, "role": "member", "memberCount": 2 }),
    );
}

#[tokio::test]
async fn code_ignores_case_and_separators() {
    let project = TestProject::start().await;
    let typed = invite_sam(&project).await.as_str().unwrap().to_lowercase().replace('-', " ");

    project.app.sign_up("Sam").await.accept_invite(&json!(typed)).await.expect(200);
}

#[tokio::test]
async fn code_admits_one_of_two_concurrent_users() {
    let project = TestProject::start().await;
    let code = invite_sam(&project).await;
    let (sam, kim) = (project.app.sign_up("Sam").await, project.app.sign_up("Kim").await);

    let (first, second) = tokio::join!(sam.accept_invite(&code), kim.accept_invite(&code));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422]);
}

#[tokio::test]
async fn code_expires_after_seven_days() {
    let project = TestProject::start().await;
    let code = invite_sam(&project).await;

    project.app.clock.advance_days(7);

    project.app.sign_up("Sam").await.accept_invite(&code).await.expect_error(422, "invalid_code");
}

#[tokio::test]
async fn inviting_again_replaces_the_code() {
    let project = TestProject::start().await;
    let sam = project.app.sign_up("Sam").await;

    let (old_code, new_code) = (invite_sam(&project).await, invite_sam(&project).await);

    sam.accept_invite(&old_code).await.expect_error(422, "invalid_code");
    sam.accept_invite(&new_code).await.expect(200);
}

#[tokio::test]
async fn member_does_not_use_up_a_code() {
    let project = TestProject::start().await;
    let code = invite_sam(&project).await;

    project.admin.accept_invite(&code).await.expect_error(409, "already_member");

    project.app.sign_up("Sam").await.accept_invite(&code).await.expect(200);
}

#[tokio::test]
async fn invite_refuses_an_invalid_address_and_a_members_address() {
    let project = TestProject::start().await;

    project.post_invite("sam").await.expect_invalid_field("email");
    project.post_invite("ADA@example.com").await.expect_error(409, "already_member");
}

#[tokio::test]
async fn only_an_admin_invites() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    let path = format!("/workspaces/{}/invites", project.workspace_id);

    sam.post(&path, json!({ "email": "kim@example.com" })).await.expect_error(403, "forbidden");
}

async fn list_invites(project: &TestProject) -> Value {
    let path = format!("/workspaces/{}/invites", project.workspace_id);
    project.admin.get(&path).await.expect(200)["data"].take()
}

#[tokio::test]
async fn lists_show_no_code_and_tell_the_invitee_nothing_about_the_workspace() {
    let project = TestProject::start().await;
    let invite = project.post_invite("sam@example.com").await.expect(201);
    project.post_invite("kim@example.com").await.expect(201);

    let received = project.app.sign_up("Sam").await.get("/invites").await.expect(200);

    let expected = json!({
        "id": invite["id"], "email": "sam@example.com",
        "createdAt": "2027-03-08T12:00:00Z", "expiresAt": "2027-03-15T12:00:00Z",
    });
    assert_eq!(received["data"], json!([expected]));
    let details =
        json!({ "workspaceId": project.workspace_id, "invitedByName": "Ada", "isExpired": false });
    assert_eq!(list_invites(&project).await[1], merge(expected, details));
}

#[tokio::test]
async fn resend_renews_an_expired_invite_with_a_new_code() {
    let project = TestProject::start().await;
    let sam = project.app.sign_up("Sam").await;
    let invite = project.post_invite("sam@example.com").await.expect(201);
    project.app.clock.advance_days(7);
    assert_eq!(list_invites(&project).await[0]["isExpired"], true);
    assert_eq!(sam.get("/invites").await.expect(200)["data"], json!([]));

    let path = format!("/invites/{}/resend", get_id(&invite));
    let resent = project.admin.post(&path, json!({})).await.expect(200);

    assert_includes(&resent, json!({ "id": invite["id"], "isEmailQueued": false }));
    sam.accept_invite(&invite["code"]).await.expect_error(422, "invalid_code");
    sam.accept_invite(&resent["code"]).await.expect(200);
}

#[tokio::test]
async fn revoking_or_declining_invalidates_the_code() {
    let project = TestProject::start().await;
    let sam = project.app.sign_up("Sam").await;

    for client in [&project.admin, &sam] {
        let invite = project.post_invite("sam@example.com").await.expect(201);
        client.delete(&format!("/invites/{}", get_id(&invite))).await.expect(204);

        sam.accept_invite(&invite["code"]).await.expect_error(422, "invalid_code");
        assert_eq!(list_invites(&project).await, json!([]));
    }
}

#[tokio::test]
async fn inviting_and_declining_reach_the_members_sockets() {
    let project = TestProject::start().await;
    let sam = project.app.sign_up("Sam").await;
    let mut socket = project.admin.open_socket().await;

    let invite = project.post_invite("sam@example.com").await.expect(201);
    assert_eq!(socket.receive_type("workspace.changed").await["data"], Value::Null);

    sam.delete(&format!("/invites/{}", get_id(&invite))).await.expect(204);
    assert_eq!(socket.receive_type("workspace.changed").await["data"], Value::Null);
}

#[tokio::test]
async fn removed_admin_cannot_rejoin_with_a_code_that_they_issued() {
    let project = TestProject::start().await;
    let kim = project.add_member("Kim").await;
    project.admin.patch(&project.member_path(&kim), json!({ "role": "admin" })).await.expect(200);
    let code = invite_sam(&project).await;

    kim.delete(&project.member_path(&project.admin)).await.expect(204);

    project.admin.accept_invite(&code).await.expect_error(422, "invalid_code");
}
