//! The report, points by status and issue counts of a sprint.

use crate::support::*;

/// Returns the first `day_count` values of `field` in the sprint's issue counts.
async fn fetch_issue_counts(
    project: &TestProject,
    sprint: &Value,
    field: &str,
    day_count: usize,
) -> Value {
    let days = &project.fetch_sprint_analytics(sprint).await["issueCounts"];
    pluck(days, field).as_array().unwrap()[..day_count].into()
}

#[tokio::test]
async fn report_accounts_for_every_change_of_scope() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let create_story = async |title: &str, points: Value| {
        project
            .create_story(json!({ "sprintId": sprint["id"], "title": title, "points": points }))
            .await
    };
    let five = create_story("A", json!(5)).await;
    let three = create_story("B", json!(3)).await;
    let eight = create_story("C", json!(8)).await;
    let unestimated = create_story("D", json!(null)).await;
    let two = create_story("E", json!(2)).await;
    project.start_sprint(&sprint).await.expect(200);

    let done = json!({ "status": "done" });
    project.update_item(&three, done.clone()).await;
    project.update_item(&unestimated, json!({ "points": 5 })).await;
    let added = create_story("F", json!(3)).await;
    project.update_item(&five, done.clone()).await;
    project.update_item(&eight, json!({ "points": 13 })).await;
    project.update_item(&two, json!({ "sprintId": null })).await;
    project.update_item(&added, done.clone()).await;
    project.update_item(&unestimated, done).await;
    project.close_sprint(&sprint, None).await.expect(200);

    let analytics = project.fetch_sprint_analytics(&sprint).await;
    assert_includes(
        &analytics,
        json!({ "committedPoints": 18, "totalPoints": 29, "donePoints": 16 }),
    );
    for (name, points, titles) in [
        ("committed", 18, json!(["A", "B", "C", "D", "E"])),
        ("added", 3, json!(["F"])),
        ("removed", 2, json!(["E"])),
        ("reestimated", 10, json!(["C", "D"])),
        ("done", 16, json!(["A", "B", "D", "F"])),
        ("carriedOver", 13, json!(["C"])),
    ] {
        let figure = &analytics["report"][name];
        assert_eq!(
            (&figure["points"], pluck(&figure["stories"], "title")),
            (&json!(points), titles),
            "{name}"
        );
    }
}

#[tokio::test]
async fn planned_sprint_has_points_by_status_but_no_report() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    for (status, points) in [("todo", 1), ("in_progress", 2), ("done", 5)] {
        project
            .create_story(json!({ "sprintId": sprint["id"], "status": status, "points": points }))
            .await;
    }

    assert_includes(
        &project.fetch_sprint_analytics(&sprint).await,
        json!({ "report": null, "pointsByStatus": { "todo": 1, "inProgress": 2, "done": 5 } }),
    );
}

#[tokio::test]
async fn closed_sprint_ignores_later_edits_deletions_and_time_zones() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let story = project
        .create_story(json!({ "sprintId": sprint["id"], "points": 5, "status": "done" }))
        .await;
    let issue = project.create_issue(json!({ "status": "fixed" })).await;
    project.run_sprint(&sprint).await;
    let expected = project.fetch_sprint_analytics(&sprint).await;
    assert_includes(&expected["issueCounts"][0], json!({ "openedCount": 1, "fixedCount": 1 }));

    project.update_item(&story, json!({ "points": 13, "title": "Renamed" })).await;
    project.admin.delete_item(&issue).await.expect(204);
    project.set_time_zone("Pacific/Auckland").await;
    project.app.clock.advance_days(20);

    assert_eq!(project.fetch_sprint_analytics(&sprint).await, expected);
}

#[tokio::test]
async fn issue_counts_cover_the_sprint_days_in_the_project_time_zone() {
    let project = TestProject::start().await;
    project.set_time_zone("America/Los_Angeles").await;
    let sprint = project.post_sprint(json!({ "startDate": "2027-03-09" })).await.expect(201);
    project.app.clock.set("2027-03-09T07:59:00Z");
    let older_issue = project.create_issue(json!({})).await;

    project.app.clock.set("2027-03-10T07:59:00Z");
    project.create_issue(json!({})).await;
    project.app.clock.set("2027-03-10T08:00:00Z");
    project.update_item(&older_issue, json!({ "status": "closed" })).await;

    assert_eq!(fetch_issue_counts(&project, &sprint, "openedCount", 3).await, json!([1, 1, null]));
    assert_eq!(fetch_issue_counts(&project, &sprint, "fixedCount", 3).await, json!([0, 1, null]));
}

#[tokio::test]
async fn issue_counts_leave_out_an_import_but_not_a_later_fix() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let open_issue = project.create_issue(json!({})).await;
    project.create_issue(json!({ "status": "fixed" })).await;
    sqlx::query("UPDATE items SET imported_at = created_at")
        .execute(&mut project.app.database.connect().await)
        .await
        .unwrap();

    project.app.clock.advance_days(1);
    project.update_item(&open_issue, json!({ "status": "fixed" })).await;

    assert_eq!(fetch_issue_counts(&project, &sprint, "openedCount", 2).await, json!([0, 0]));
    assert_eq!(fetch_issue_counts(&project, &sprint, "fixedCount", 2).await, json!([0, 1]));
}
