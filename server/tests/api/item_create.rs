use futures_util::future::join_all;

use crate::support::*;

#[tokio::test]
async fn story_needs_only_a_title() {
    let project = TestProject::start().await;

    let story = project.create_story(json!({ "title": " Checkout " })).await;

    let expected = json!({
        "id": story["id"], "projectId": project.id, "type": "story", "number": 1, "title": "Checkout",
        "description": "", "status": "todo", "rank": "a0", "assigneeId": null, "points": null,
        "severity": null, "parentId": null, "sprintId": null, "releaseId": null,
        "createdBy": project.admin.user_id, "createdAt": "2027-03-08T12:00:00Z",
        "updatedAt": "2027-03-08T12:00:00.000000Z", "doneAt": null, "commentCount": 0,
    });
    assert_eq!(story, expected);
    assert_eq!(project.fetch_item(&story).await, expected);
}

#[tokio::test]
async fn issue_starts_open_with_medium_severity() {
    let project = TestProject::start().await;

    let issue = project.create_issue(json!({})).await;

    assert_includes(&issue, json!({ "status": "open", "severity": "medium" }));
}

#[tokio::test]
async fn task_inherits_the_sprint_but_not_the_release() {
    let project = TestProject::start().await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let story =
        project.create_story(json!({ "sprintId": sprint["id"], "releaseId": release["id"] })).await;

    let task = project.create_task(&story).await;

    assert_includes(&task, json!({ "sprintId": sprint["id"], "releaseId": null }));
}

#[tokio::test]
async fn finished_item_gets_done_at() {
    let project = TestProject::start().await;

    let story = project.create_story(json!({ "status": "done" })).await;

    assert_eq!(story["doneAt"], "2027-03-08T12:00:00Z");
}

#[tokio::test]
async fn concurrent_creates_get_consecutive_numbers() {
    let project = TestProject::start().await;

    let stories = join_all((0..20).map(|_| project.create_story(json!({})))).await;

    let mut numbers: Vec<_> =
        stories.iter().map(|story| story["number"].as_i64().unwrap()).collect();
    numbers.sort_unstable();
    assert_eq!(numbers, (1..=20).collect::<Vec<_>>());
}

#[tokio::test]
async fn lengths_count_code_points() {
    let project = TestProject::start().await;
    let fields = json!({ "title": "😀".repeat(200), "description": "😀".repeat(20_000) });

    let story = project.create_story(fields.clone()).await;

    assert_includes(&project.fetch_item(&story).await, fields);
}

#[tokio::test]
async fn invalid_fields_are_refused_and_nothing_is_stored() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    let issue = project.create_issue(json!({})).await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let before = project.pull(0).await;

    for (field, fields) in [
        ("title", json!({ "title": "  " })),
        ("title", json!({ "title": "x".repeat(201) })),
        ("title", json!({ "title": "a\0b" })),
        ("description", json!({ "description": "x".repeat(20_001) })),
        ("type", json!({ "type": "epic" })),
        ("status", json!({ "status": "fixed" })),
        ("status", json!({ "type": "issue", "status": "done" })),
        ("points", json!({ "points": 4 })),
        ("points", json!({ "points": 0.5 })),
        ("points", json!({ "type": "issue", "points": 3 })),
        ("severity", json!({ "severity": "high" })),
        ("rank", json!({ "rank": "a00" })),
        ("rank", json!({ "rank": "a".repeat(1025) })),
        ("parentId", json!({ "parentId": story["id"] })),
        ("parentId", json!({ "type": "task" })),
        ("parentId", json!({ "type": "task", "parentId": issue["id"] })),
        ("sprintId", json!({ "type": "task", "parentId": story["id"], "sprintId": sprint["id"] })),
        (
            "releaseId",
            json!({ "type": "task", "parentId": story["id"], "releaseId": release["id"] }),
        ),
    ] {
        project.post_item(fields).await.expect_invalid_field(field);
    }

    assert_eq!(project.pull(0).await, before);
}

#[tokio::test]
async fn ids_from_another_project_are_refused() {
    let project = TestProject::start().await;
    let other = project.create_unrelated().await;

    for (field, fields) in [
        ("assigneeId", json!({ "assigneeId": other.admin.user_id })),
        ("sprintId", json!({ "sprintId": other.create_sprint("S").await["id"] })),
        ("releaseId", json!({ "releaseId": other.create_release("R").await["id"] })),
        (
            "parentId",
            json!({ "type": "task", "parentId": other.create_story(json!({})).await["id"] }),
        ),
    ] {
        project.post_item(fields).await.expect_invalid_field(field);
    }
}

#[tokio::test]
async fn existing_id_returns_the_stored_item() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({ "id": Uuid::new_v4() })).await;

    let response = project.post_item(json!({ "id": story["id"], "title": "Again" })).await;

    assert_eq!(response.project_version(), 2);
    assert_eq!(response.expect(200), story);
}

#[tokio::test]
async fn id_of_another_projects_item_gets_409() {
    let project = TestProject::start().await;
    let other_story = project.create_unrelated().await.create_story(json!({})).await;

    project.post_item(json!({ "id": other_story["id"] })).await.expect_error(409, "duplicate_id");
}

#[tokio::test]
async fn item_for_a_closed_sprint_is_stored_unplanned() {
    let project = TestProject::start().await;
    let sprint = project.run_sprint(&project.create_sprint("S").await).await;

    let story = project.create_story(json!({ "sprintId": sprint["id"] })).await;

    assert_eq!(story["sprintId"], Value::Null);
}
