use crate::support::*;

fn build_project(project: &TestProject, fields: Value) -> Value {
    merge(json!({ "workspaceId": project.workspace_id, "name": "Mobile", "key": "MOB" }), fields)
}

async fn list_keys(project: &TestProject) -> Value {
    let path = format!("/workspaces/{}/projects", project.workspace_id);
    pluck(&project.admin.get(&path).await.expect(200)["data"], "key")
}

#[tokio::test]
async fn any_member_creates_a_project() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    let created = sam.post("/projects", build_project(&project, json!({}))).await.expect(201);

    assert_includes(
        &created,
        json!({ "name": "Mobile", "key": "MOB", "timeZone": "UTC", "nextNumber": 1 }),
    );
    assert_eq!(list_keys(&project).await, json!(["MOB", "WEB"]));
}

#[tokio::test]
async fn create_refuses_invalid_fields_and_stores_nothing() {
    let project = TestProject::start().await;

    for (field, value) in [
        ("key", "W"),
        ("key", "ABCDEFG"),
        ("key", "web"),
        ("key", "W3B"),
        ("name", " "),
        ("timeZone", "Mars/Olympus"),
    ] {
        let body = build_project(&project, json!({ field: value }));
        project.admin.post("/projects", body).await.expect_invalid_field(field);
    }

    assert_eq!(list_keys(&project).await, json!(["WEB"]));
}

#[tokio::test]
async fn create_refuses_a_key_that_the_workspace_uses() {
    let project = TestProject::start().await;

    let response =
        project.admin.post("/projects", build_project(&project, json!({ "key": "WEB" }))).await;

    assert_eq!(response.expect_error(409, "duplicate_key")["field"], "key");
}

#[tokio::test]
async fn create_with_an_existing_id_returns_the_stored_project() {
    let project = TestProject::start().await;

    let response =
        project.admin.post("/projects", build_project(&project, json!({ "id": project.id }))).await;

    assert_eq!(response.expect(200)["key"], "WEB");
}

#[tokio::test]
async fn update_changes_the_name_and_time_zone() {
    let project = TestProject::start().await;
    let fields = json!({ "name": "Website", "timeZone": "Pacific/Auckland" });

    let response = project.admin.patch(&project.path(), fields.clone()).await;

    assert_eq!(response.project_version(), 2);
    assert_includes(&project.pull(1).await["project"], fields);
}

#[tokio::test]
async fn only_an_admin_updates_or_deletes() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    sam.patch(&project.path(), json!({ "name": "Mine" })).await.expect_error(403, "forbidden");
    sam.delete(&project.path()).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn delete_removes_the_project_with_its_contents() {
    let project = TestProject::start().await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let story = project
        .create_story(json!({ "sprintId": sprint["id"], "releaseId": release["id"], "points": 3 }))
        .await;
    project.create_task(&story).await;
    project.start_sprint(&sprint).await.expect(200);

    project.admin.delete(&project.path()).await.expect(204);

    assert_eq!(list_keys(&project).await, json!([]));
    project.admin.get(&format!("/items/{}", get_id(&story))).await.expect(404);
}
