use crate::support::*;

#[tokio::test]
async fn deleting_a_story_leaves_tombstones_for_it_and_its_tasks() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    let task = project.create_task(&story).await;
    let version = project.fetch_version().await;

    let response = project.admin.delete_item(&story).await;

    assert_eq!((response.status, response.project_version()), (204, version + 1));
    let deleted = project.pull(version).await["deleted"].as_array().unwrap().clone();
    assert!(
        [story, task]
            .iter()
            .all(|item| deleted.contains(&json!({ "type": "item", "id": item["id"] })))
    );
    assert_eq!(project.pull(0).await["items"], json!([]));
}

#[tokio::test]
async fn member_deletes_only_their_own_items() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let own_story = sam.post("/items", project.build_item(json!({}))).await.expect(201);

    sam.delete_item(&project.create_story(json!({})).await).await.expect_error(403, "forbidden");
    sam.delete_item(&own_story).await.expect(204);
}

#[tokio::test]
async fn admin_deletes_any_item() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let story = sam.post("/items", project.build_item(json!({}))).await.expect(201);

    project.admin.delete_item(&story).await.expect(204);
}

#[tokio::test]
async fn late_write_does_not_revive_a_deleted_item() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    project.admin.delete_item(&story).await.expect(204);

    project.post_item(json!({ "id": story["id"] })).await.expect_error(404, "not_found");
    project
        .admin
        .patch_item(&story, json!({ "title": "New" }))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn number_of_a_deleted_item_is_not_reused() {
    let project = TestProject::start().await;
    project.admin.delete_item(&project.create_story(json!({})).await).await.expect(204);

    assert_eq!(project.create_story(json!({})).await["number"], 2);
}
