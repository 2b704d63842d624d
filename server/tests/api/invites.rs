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
