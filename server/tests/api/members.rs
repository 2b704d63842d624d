use crate::support::*;

#[tokio::test]
async fn list_shows_members_with_roles() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    let members =
        sam.get(&format!("/workspaces/{}/members", project.workspace_id)).await.expect(200);

    assert_eq!(pluck(&members["data"], "displayName"), json!(["Ada", "Sam"]));
    assert_eq!(pluck(&members["data"], "role"), json!(["admin", "member"]));
}

#[tokio::test]
async fn removal_ends_access() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    project.admin.delete(&project.member_path(&sam)).await.expect(204);

    sam.get(&format!("{}/changes", project.path())).await.expect(404);
    sam.post("/items", project.build_item(json!({}))).await.expect(404);
}

#[tokio::test]
async fn removal_unassigns_only_unfinished_items() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let unfinished = project.create_story(json!({ "assigneeId": sam.user_id })).await;
    project.create_story(json!({ "assigneeId": sam.user_id, "status": "done" })).await;
    let version = project.fetch_version().await;

    project.admin.delete(&project.member_path(&sam)).await.expect(204);

    let changed_items = &project.pull(version).await["items"];
    assert_eq!(pluck(changed_items, "id"), json!([unfinished["id"]]));
    assert_eq!(changed_items[0]["assigneeId"], Value::Null);
}

#[tokio::test]
async fn member_can_leave_but_cannot_remove_another() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    sam.delete(&project.member_path(&project.admin)).await.expect_error(403, "forbidden");
    sam.delete(&project.member_path(&sam)).await.expect(204);
}

#[tokio::test]
async fn only_an_admin_changes_a_role() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let (path, body) = (project.member_path(&sam), json!({ "role": "admin" }));

    sam.patch(&path, body.clone()).await.expect_error(403, "forbidden");
    assert_eq!(project.admin.patch(&path, body).await.expect(200)["role"], "admin");
}

#[tokio::test]
async fn last_admin_can_neither_leave_nor_step_down() {
    let project = TestProject::start().await;
    let path = project.member_path(&project.admin);

    project.admin.delete(&path).await.expect_error(409, "last_admin");
    project.admin.patch(&path, json!({ "role": "member" })).await.expect_error(409, "last_admin");

    assert_eq!(project.pull(0).await["members"][0]["role"], "admin");
}

#[tokio::test]
async fn two_admins_cannot_remove_each_other_concurrently() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let (ada_path, sam_path) = (project.member_path(&project.admin), project.member_path(&sam));
    project.admin.patch(&sam_path, json!({ "role": "admin" })).await.expect(200);

    let (first, second) = tokio::join!(project.admin.delete(&sam_path), sam.delete(&ada_path));

    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [204, 404]);
}
