use crate::support::*;

#[tokio::test]
async fn absent_field_is_unchanged_and_null_clears() {
    let project = TestProject::start().await;
    let fields = json!({ "points": 5, "description": "Text", "assigneeId": project.admin.user_id });
    let story = project.create_story(fields).await;

    project.update_item(&story, json!({ "assigneeId": null, "description": null })).await;

    assert_includes(
        &project.fetch_item(&story).await,
        json!({ "points": 5, "description": "", "assigneeId": null }),
    );
}

#[tokio::test]
async fn invalid_fields_are_refused_and_nothing_is_stored() {
    let project = TestProject::start().await;
    let other = project.create_unrelated().await;
    let (story, issue) =
        (project.create_story(json!({})).await, project.create_issue(json!({})).await);
    let task = project.create_task(&story).await;
    let sprint = project.create_sprint("S").await;
    let before = project.pull(0).await;

    for (item, field, value) in [
        (&story, "title", json!("")),
        (&story, "title", Value::Null),
        (&story, "status", json!("open")),
        (&story, "points", json!(4)),
        (&story, "rank", json!("not a key")),
        (&story, "updatedAt", json!("yesterday")),
        (&story, "assigneeId", json!(other.admin.user_id)),
        (&story, "sprintId", other.create_sprint("S").await["id"].clone()),
        (&story, "releaseId", other.create_release("R").await["id"].clone()),
        (&issue, "severity", Value::Null),
        (&task, "parentId", Value::Null),
        (&task, "parentId", task["id"].clone()),
        (&task, "sprintId", sprint["id"].clone()),
    ] {
        project.admin.patch_item(item, json!({ field: value })).await.expect_invalid_field(field);
    }

    assert_eq!(project.pull(0).await, before);
}

#[tokio::test]
async fn updated_at_is_required() {
    let project = TestProject::start().await;
    let path = format!("/items/{}", get_id(&project.create_story(json!({})).await));

    project.admin.patch(&path, json!({ "title": "New" })).await.expect_invalid_field("updatedAt");
}

#[tokio::test]
async fn updated_at_increases_when_the_clock_goes_back() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    project.app.clock.advance_days(-1);

    let updated = project.update_item(&story, json!({ "title": "New" })).await;

    assert!(updated["updatedAt"].as_str() > story["updatedAt"].as_str());
}

#[tokio::test]
async fn patch_that_changes_nothing_keeps_the_version() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({ "points": 5 })).await;

    let response = project.admin.patch_item(&story, json!({ "points": 5 })).await;

    assert_eq!(response.project_version(), 2);
    assert_eq!(response.expect(200), story);
}

#[tokio::test]
async fn done_at_survives_closing_and_edits_until_the_issue_reopens() {
    let project = TestProject::start().await;
    let issue = project.create_issue(json!({})).await;
    project.update_item(&issue, json!({ "status": "fixed" })).await;
    project.app.clock.advance_days(1);

    let closed = project.update_item(&issue, json!({ "status": "closed", "title": "New" })).await;
    let reopened = project.update_item(&issue, json!({ "status": "open" })).await;

    assert_eq!(closed["doneAt"], "2027-03-08T12:00:00Z");
    assert_eq!(reopened["doneAt"], Value::Null);
}

#[tokio::test]
async fn tasks_follow_their_story_into_a_sprint() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    project.create_task(&story).await;
    let sprint = project.create_sprint("S").await;
    let version = project.fetch_version().await;

    project.update_item(&story, json!({ "sprintId": sprint["id"] })).await;

    assert_eq!(
        pluck(&project.pull(version).await["items"], "sprintId"),
        json!([sprint["id"], sprint["id"]])
    );
}

#[tokio::test]
async fn task_moved_to_another_story_takes_its_sprint() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let planned_story = project.create_story(json!({ "sprintId": sprint["id"] })).await;
    let task = project.create_task(&project.create_story(json!({})).await).await;

    let moved = project.update_item(&task, json!({ "parentId": planned_story["id"] })).await;

    assert_eq!(moved["sprintId"], sprint["id"]);
}

#[tokio::test]
async fn planning_into_a_closed_sprint_is_refused() {
    let project = TestProject::start().await;
    let sprint = project.run_sprint(&project.create_sprint("S").await).await;
    let story = project.create_story(json!({})).await;

    let response =
        project.admin.patch_item(&story, json!({ "sprintId": sprint["id"], "points": 3 })).await;

    response.expect_error(422, "sprint_closed");
    assert_eq!(project.fetch_item(&story).await, story);
}
