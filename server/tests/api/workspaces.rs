use crate::support::*;

#[tokio::test]
async fn creator_becomes_the_admin() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    let workspace = ada.create_workspace(" Acme ").await;

    assert_includes(
        &workspace,
        json!({ "name": "Acme", "role": "admin", "createdBy": ada.user_id }),
    );
}

#[tokio::test]
async fn list_has_only_the_callers_workspaces_with_counts() {
    let project = TestProject::start().await;
    project.create_unrelated().await;
    let sam = project.add_member("Sam").await;

    let workspaces = sam.get("/workspaces").await.expect(200);

    assert_eq!(pluck(&workspaces["data"], "name"), json!(["Acme"]));
    assert_includes(
        &workspaces["data"][0],
        json!({ "role": "member", "memberCount": 2, "projectCount": 1 }),
    );
}

#[tokio::test]
async fn create_refuses_a_blank_or_long_name() {
    let app = TestApp::start().await;
    let ada = app.sign_up("Ada").await;

    for name in [" ".to_owned(), "x".repeat(101)] {
        ada.post("/workspaces", json!({ "name": name })).await.expect_invalid_field("name");
    }

    assert_eq!(ada.get("/workspaces").await.expect(200), json!({ "data": [], "nextCursor": null }));
}

#[tokio::test]
async fn create_with_an_existing_id_returns_it_only_to_a_member() {
    let project = TestProject::start().await;
    let outsider = project.app.sign_up("Olga").await;
    let body = json!({ "id": project.workspace_id, "name": "Again" });

    assert_eq!(project.admin.post("/workspaces", body.clone()).await.expect(200)["name"], "Acme");
    outsider.post("/workspaces", body).await.expect_error(409, "duplicate_id");
}

#[tokio::test]
async fn only_an_admin_renames() {
    let project = TestProject::start().await;
    let path = format!("/workspaces/{}", project.workspace_id);
    let body = json!({ "name": "Renamed" });

    project.add_member("Sam").await.patch(&path, body.clone()).await.expect_error(403, "forbidden");
    assert_eq!(project.admin.patch(&path, body).await.expect(200)["name"], "Renamed");
}

#[tokio::test]
async fn outsider_gets_404_for_everything_in_the_workspace() {
    let project = TestProject::start().await;
    let outsider = project.app.sign_up("Olga").await;
    let item = format!("/items/{}", get_id(&project.create_story(json!({})).await));
    let sprint = format!(
        "/sprints/{}",
        get_id(&project.run_sprint(&project.create_sprint("S").await).await)
    );
    let workspace = format!("/workspaces/{}", project.workspace_id);
    let body = project.build_item(json!({
        "workspaceId": project.workspace_id, "name": "X", "key": "XX", "email": "x@example.com",
        "role": "member", "updatedAt": null, "startDate": "2027-03-08", "endDate": "2027-03-19",
    }));
    let before = project.pull(0).await;

    for (methods, path) in [
        ("PATCH", workspace.clone()),
        ("GET", format!("{workspace}/members")),
        ("PATCH DELETE", project.member_path(&project.admin)),
        ("POST", format!("{workspace}/invites")),
        ("GET", format!("{workspace}/projects")),
        ("POST", "/projects".to_owned()),
        ("PATCH DELETE", project.path()),
        ("GET", format!("{}/changes", project.path())),
        ("GET", format!("{}/activity", project.path())),
        ("POST", "/items".to_owned()),
        ("GET PATCH DELETE", item),
        ("POST", "/sprints".to_owned()),
        ("PATCH DELETE", sprint.clone()),
        ("POST", format!("{sprint}/start")),
        ("POST", format!("{sprint}/close")),
        ("GET", format!("{sprint}/result")),
        ("GET", format!("/analytics{sprint}")),
    ] {
        for method in methods.split(' ') {
            let request = outsider.build_request(method.parse().unwrap(), &path).json(&body);
            assert_eq!(TestResponse::receive(request).await.status, 404, "{method} {path}");
        }
    }

    assert_eq!(project.pull(0).await, before);
}
