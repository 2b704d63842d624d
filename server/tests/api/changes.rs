use crate::support::*;

#[tokio::test]
async fn version_zero_loads_every_record_and_no_tombstones() {
    let project = TestProject::start().await;
    let (sprint, story) = (project.create_sprint("S").await, project.create_story(json!({})).await);
    project.create_release("R").await;
    project.admin.delete_item(&project.create_issue(json!({})).await).await.expect(204);

    let changes = project.pull(0).await;

    assert_includes(&changes, json!({ "items": [story], "sprints": [sprint], "deleted": [] }));
    assert_eq!(pluck(&changes["releases"], "name"), json!(["R"]));
    assert_eq!(pluck(&changes["members"], "displayName"), json!(["Ada"]));
}

#[tokio::test]
async fn pull_has_only_what_changed_after_the_version() {
    let project = TestProject::start().await;
    project.create_sprint("S").await;
    project.create_story(json!({})).await;
    let version = project.fetch_version().await;
    let story = project.create_story(json!({})).await;
    project.create_sibling().await.create_story(json!({})).await;

    let changes = project.pull(version).await;

    let expected = json!({ "version": version + 1, "items": [story], "sprints": [], "members": [], "deleted": [] });
    assert_includes(&changes, expected);
    assert_eq!(changes["project"]["nextNumber"], 3);
}

#[tokio::test]
async fn new_member_appears_in_the_pull_of_every_project() {
    let project = TestProject::start().await;
    let sibling = project.create_sibling().await;

    project.add_member("Sam").await;

    for project in [&project, &sibling] {
        assert_eq!(pluck(&project.pull(1).await["members"], "displayName"), json!(["Ada", "Sam"]));
    }
}

#[tokio::test]
async fn removed_member_has_a_tombstone_until_they_rejoin() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    project.admin.delete(&project.member_path(&sam)).await.expect(204);
    assert_eq!(project.pull(1).await["deleted"], json!([{ "type": "member", "id": sam.user_id }]));

    sam.accept_invite(&project.post_invite("sam@example.com").await.expect(201)["code"])
        .await
        .expect(200);
    assert_eq!(project.pull(1).await["deleted"], json!([]));
}

#[tokio::test]
async fn pulls_during_concurrent_writes_miss_no_item() {
    let project = TestProject::start().await;
    let writes = futures_util::future::join_all((0..30).map(|_| project.create_story(json!({}))));
    let pulls = async {
        let (mut cursor, mut item_count) = (1, 0);
        while cursor < 31 {
            let changes = project.pull(cursor).await;
            cursor = changes["version"].as_i64().unwrap();
            item_count += changes["items"].as_array().unwrap().len();
        }
        item_count
    };

    let (_, item_count) = tokio::join!(writes, pulls);

    assert_eq!(item_count, 30);
}

#[tokio::test]
async fn invalid_since_version_gets_422() {
    let project = TestProject::start().await;

    for version in ["-1", "abc"] {
        let path = format!("{}/changes?sinceVersion={version}", project.path());
        project.admin.get(&path).await.expect_error(422, "validation_failed");
    }
}
