use crate::support::*;

/// Returns a project and Ada's phone, whose writes have `Client-Sequence: 5`.
async fn start_with_phone() -> (TestProject, TestClient) {
    let project = TestProject::start().await;
    let phone = project.admin.with_client_id().with_sequence(5);
    (project, phone)
}

#[tokio::test]
async fn retried_create_stores_one_story_with_one_number() {
    let (project, phone) = start_with_phone().await;
    let body = project.build_item(json!({}));

    let (first, retry) =
        tokio::join!(phone.post("/items", body.clone()), phone.post("/items", body));

    assert_eq!(first.project_version(), retry.project_version());
    assert_eq!(first.expect(201), retry.expect(201));
    let changes = project.pull(0).await;
    assert_eq!(pluck(&changes["items"], "number"), json!([1]));
    assert_eq!(changes["project"]["nextNumber"], 2);
}

#[tokio::test]
async fn retried_patch_does_not_overwrite_a_later_edit() {
    let (project, phone) = start_with_phone().await;
    let story = project.create_story(json!({})).await;
    let first = phone.patch_item(&story, json!({ "points": 3 })).await.expect(200);
    project.update_item(&story, json!({ "points": 8 })).await;

    let retry = phone.patch_item(&story, json!({ "points": 3 })).await.expect(200);

    assert_eq!(retry, first);
    assert_eq!(project.fetch_item(&story).await["points"], 8);
}

#[tokio::test]
async fn retried_delete_succeeds_with_the_same_version() {
    let (project, phone) = start_with_phone().await;
    let story = project.create_story(json!({})).await;
    let first = phone.delete_item(&story).await;

    let retry = phone.delete_item(&story).await;

    assert_eq!((retry.status, retry.project_version()), (204, first.project_version()));
}

#[tokio::test]
async fn lower_sequence_is_refused_and_a_higher_one_applies() {
    let (project, phone) = start_with_phone().await;
    let story = phone.post("/items", project.build_item(json!({}))).await.expect(201);

    phone
        .with_sequence(4)
        .patch_item(&story, json!({ "points": 3 }))
        .await
        .expect_error(409, "stale_sequence");
    phone.with_sequence(9).patch_item(&story, json!({ "points": 5 })).await.expect(200);
}

#[tokio::test]
async fn sequence_reused_for_another_project_is_refused() {
    let (project, phone) = start_with_phone().await;
    phone.post("/items", project.build_item(json!({}))).await.expect(201);

    let body = project.create_sibling().await.build_item(json!({}));

    phone.post("/items", body).await.expect_error(409, "stale_sequence");
}

#[tokio::test]
async fn removed_member_gets_no_replay() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await.with_client_id().with_sequence(1);
    sam.post("/items", project.build_item(json!({}))).await.expect(201);

    project.admin.delete(&project.member_path(&sam)).await.expect(204);

    sam.post("/items", project.build_item(json!({}))).await.expect(404);
}

#[tokio::test]
async fn sequence_needs_a_client_id() {
    let project = TestProject::start().await;

    let response =
        project.admin.with_sequence(1).post("/items", project.build_item(json!({}))).await;

    response.expect_invalid_field("Client-Id");
}
