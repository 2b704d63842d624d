use crate::support::*;

fn get_path(sprint: &Value) -> String {
    format!("/sprints/{}", get_id(sprint))
}

#[tokio::test]
async fn new_sprint_is_planned_and_has_no_figures() {
    let project = TestProject::start().await;

    let sprint = project.create_sprint("Sprint 1").await;

    let expected = json!({
        "id": sprint["id"], "projectId": project.id, "name": "Sprint 1", "goal": "",
        "startDate": "2027-03-08", "endDate": "2027-03-19", "state": "planned", "startedAt": null,
        "closedAt": null, "committedPoints": null, "totalPoints": null, "donePoints": null,
    });
    assert_eq!(sprint, expected);
}

#[tokio::test]
async fn create_refuses_invalid_input_and_stores_nothing() {
    let project = TestProject::start().await;

    for end_date in ["2027-03-07", "2027-03-08", "2028-03-08"] {
        project
            .post_sprint(json!({ "endDate": end_date }))
            .await
            .expect_error(422, "invalid_dates");
    }
    for (field, value) in [
        ("name", " "),
        ("goal", &"x".repeat(201)),
        ("endDate", "2027-02-30"),
        ("startDate", "0001-01-01"),
    ] {
        project.post_sprint(json!({ field: value })).await.expect_invalid_field(field);
    }

    assert_eq!(project.fetch_version().await, 1);
}

#[tokio::test]
async fn create_accepts_a_sprint_of_366_days() {
    let project = TestProject::start().await;

    project.post_sprint(json!({ "endDate": "2028-03-07" })).await.expect(201);
}

#[tokio::test]
async fn create_with_an_existing_id_returns_the_stored_sprint() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;

    assert_eq!(project.post_sprint(json!({ "id": sprint["id"] })).await.expect(200), sprint);
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let fields = json!({ "goal": "Ship", "endDate": "2027-03-26" });

    project.admin.patch(&get_path(&sprint), fields.clone()).await.expect(200);

    assert_eq!(project.pull(2).await["sprints"], json!([merge(sprint, fields)]));
}

#[tokio::test]
async fn update_refuses_a_start_after_the_stored_end() {
    let project = TestProject::start().await;
    let path = get_path(&project.create_sprint("S").await);

    project
        .admin
        .patch(&path, json!({ "startDate": "2027-03-20" }))
        .await
        .expect_error(422, "invalid_dates");
}

#[tokio::test]
async fn closed_sprint_can_be_renamed_but_keeps_its_dates() {
    let project = TestProject::start().await;
    let path = get_path(&project.run_sprint(&project.create_sprint("S").await).await);

    project.admin.patch(&path, json!({ "name": "New", "endDate": "2027-03-19" })).await.expect(200);
    project
        .admin
        .patch(&path, json!({ "endDate": "2027-03-26" }))
        .await
        .expect_error(422, "sprint_closed");
}

#[tokio::test]
async fn start_commits_the_points_of_the_stories() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    for points in [json!(5), json!(3), Value::Null] {
        project.create_story(json!({ "sprintId": sprint["id"], "points": points })).await;
    }

    let started = project.start_sprint(&sprint).await.expect(200);

    assert_includes(
        &started,
        json!({ "state": "active", "committedPoints": 8, "startedAt": "2027-03-08T12:00:00Z" }),
    );
}

#[tokio::test]
async fn second_active_sprint_is_refused() {
    let project = TestProject::start().await;
    let (first, second) = (project.create_sprint("S1").await, project.create_sprint("S2").await);
    project.start_sprint(&first).await.expect(200);
    let before = project.pull(0).await;

    project.start_sprint(&second).await.expect_error(409, "sprint_already_active");
    project.start_sprint(&first).await.expect_error(409, "sprint_already_active");

    assert_eq!(project.pull(0).await, before);
}

#[tokio::test]
async fn closed_sprint_cannot_start_again() {
    let project = TestProject::start().await;
    let sprint = project.run_sprint(&project.create_sprint("S").await).await;

    project.start_sprint(&sprint).await.expect_error(422, "sprint_closed");
}

#[tokio::test]
async fn member_starts_and_closes_but_cannot_delete() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let path = get_path(&project.create_sprint("S").await);

    sam.post(&format!("{path}/start"), json!({})).await.expect(200);
    sam.post(&format!("{path}/close"), json!({ "targetSprintId": null })).await.expect(200);
    sam.delete(&path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn delete_unplans_the_items_and_leaves_a_tombstone() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let story = project
        .create_story(json!({ "sprintId": sprint["id"], "status": "done", "points": 3 }))
        .await;
    project.create_task(&story).await;
    let version = project.fetch_version().await;

    project.admin.delete(&get_path(&sprint)).await.expect(204);

    let changes = project.pull(version).await;
    assert_eq!(pluck(&changes["items"], "sprintId"), json!([null, null]));
    assert_eq!(changes["deleted"], json!([{ "type": "sprint", "id": sprint["id"] }]));
}
