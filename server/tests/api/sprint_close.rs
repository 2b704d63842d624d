use crate::support::*;

/// An active sprint that holds a done story of 5 points and an unfinished one of 3.
struct ActiveSprint {
    project: TestProject,
    sprint: Value,
    done_story: Value,
    unfinished_story: Value,
}

async fn start_active_sprint() -> ActiveSprint {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("Sprint 1").await;
    let planned = json!({ "sprintId": sprint["id"] });
    let done_story = project
        .create_story(merge(
            planned.clone(),
            json!({ "title": "A", "points": 5, "status": "done" }),
        ))
        .await;
    let unfinished_story =
        project.create_story(merge(planned, json!({ "title": "B", "points": 3 }))).await;
    project.start_sprint(&sprint).await.expect(200);
    ActiveSprint { project, sprint, done_story, unfinished_story }
}

async fn fetch_result(project: &TestProject, sprint: &Value) -> TestResponse {
    project.admin.get(&format!("/sprints/{}/result", get_id(sprint))).await
}

#[tokio::test]
async fn close_stores_the_totals() {
    let ActiveSprint { project, sprint, .. } = start_active_sprint().await;

    let closed = project.close_sprint(&sprint, None).await.expect(200);

    assert_includes(
        &closed,
        json!({ "state": "closed", "committedPoints": 8, "totalPoints": 8, "donePoints": 5 }),
    );
    assert_eq!(project.pull(0).await["sprints"], json!([closed]));
}

#[tokio::test]
async fn close_moves_unfinished_stories_with_their_tasks_and_unresolved_issues() {
    let ActiveSprint { project, sprint, done_story, unfinished_story } =
        start_active_sprint().await;
    let next = project.create_sprint("Sprint 2").await;
    let unfinished_task = project.create_task(&done_story).await;
    let done_task = project
        .update_item(&project.create_task(&unfinished_story).await, json!({ "status": "done" }))
        .await;
    let open_issue = project.create_issue(json!({ "sprintId": sprint["id"] })).await;
    let fixed_issue =
        project.create_issue(json!({ "sprintId": sprint["id"], "status": "fixed" })).await;

    project.close_sprint(&sprint, Some(&next)).await.expect(200);

    for moved in [unfinished_story, done_task, open_issue] {
        assert_includes(
            &project.fetch_item(&moved).await,
            json!({ "sprintId": next["id"], "rank": moved["rank"] }),
        );
    }
    for kept in [done_story, unfinished_task, fixed_issue] {
        assert_eq!(project.fetch_item(&kept).await, kept);
    }
}

#[tokio::test]
async fn close_without_a_target_moves_work_to_the_backlog() {
    let ActiveSprint { project, sprint, unfinished_story, .. } = start_active_sprint().await;

    project.close_sprint(&sprint, None).await.expect(200);

    assert_eq!(project.fetch_item(&unfinished_story).await["sprintId"], Value::Null);
}

#[tokio::test]
async fn close_refuses_itself_and_another_projects_sprint_as_target() {
    let ActiveSprint { project, sprint, .. } = start_active_sprint().await;
    let foreign = project.create_sibling().await.create_sprint("S").await;
    let before = project.pull(0).await;

    for target in [&sprint, &foreign] {
        project.close_sprint(&sprint, Some(target)).await.expect_invalid_field("targetSprintId");
    }

    assert_eq!(project.pull(0).await, before);
}

#[tokio::test]
async fn close_needs_an_active_sprint_and_a_target_that_is_not_closed() {
    let project = TestProject::start().await;
    let closed = project.run_sprint(&project.create_sprint("S1").await).await;
    let next = project.create_sprint("S2").await;

    project.close_sprint(&closed, None).await.expect_error(422, "sprint_closed");
    project.close_sprint(&next, None).await.expect_error(422, "sprint_not_active");
    project.start_sprint(&next).await.expect(200);
    project.close_sprint(&next, Some(&closed)).await.expect_error(422, "sprint_closed");
}

#[tokio::test]
async fn carried_over_story_counts_in_the_sprint_that_finishes_it() {
    let ActiveSprint { project, sprint, unfinished_story, .. } = start_active_sprint().await;
    let next = project.create_sprint("Sprint 2").await;
    project.close_sprint(&sprint, Some(&next)).await.expect(200);
    project.app.clock.advance_days(1);

    project.update_item(&unfinished_story, json!({ "status": "done" })).await;
    project.run_sprint(&next).await;

    let analytics = project.fetch_sprint_analytics(&sprint).await;
    assert_includes(&analytics, json!({ "donePoints": 5, "totalPoints": 8 }));
    assert_eq!(pluck(&analytics["velocity"], "donePoints"), json!([5, 3]));
}

#[tokio::test]
async fn result_lists_what_the_sprint_held_at_close() {
    let ActiveSprint { project, sprint, unfinished_story, .. } = start_active_sprint().await;
    project.create_task(&unfinished_story).await;
    project.create_issue(json!({ "sprintId": sprint["id"], "severity": "high" })).await;
    fetch_result(&project, &sprint).await.expect(404);

    project.close_sprint(&sprint, None).await.expect(200);

    let result = fetch_result(&project, &sprint).await.expect(200);
    assert_includes(&result, json!({ "committedPoints": 8, "totalPoints": 8, "donePoints": 5 }));
    assert_eq!(pluck(&result["items"], "title"), json!(["A", "B", "Task", "Issue"]));
    assert_eq!(pluck(&result["items"], "status"), json!(["done", "todo", "todo", "open"]));
}

#[tokio::test]
async fn later_edits_and_deletions_change_no_figure() {
    let ActiveSprint { project, sprint, done_story, unfinished_story } =
        start_active_sprint().await;
    project.close_sprint(&sprint, None).await.expect(200);
    let result = fetch_result(&project, &sprint).await.expect(200);
    let analytics = project.fetch_sprint_analytics(&sprint).await;

    project.update_item(&done_story, json!({ "points": 21, "title": "New" })).await;
    project.app.clock.advance_days(20);
    project.set_time_zone("Pacific/Auckland").await;
    project.admin.delete_item(&done_story).await.expect(204);
    project.update_item(&unfinished_story, json!({ "status": "done" })).await;

    assert_eq!(fetch_result(&project, &sprint).await.expect(200), result);
    assert_eq!(project.fetch_sprint_analytics(&sprint).await, analytics);
}

#[tokio::test]
async fn reopening_takes_a_story_and_its_tasks_out_of_the_closed_sprint() {
    let ActiveSprint { project, sprint, done_story, .. } = start_active_sprint().await;
    let task = project.create_task(&done_story).await;
    project.close_sprint(&sprint, None).await.expect(200);

    let reopened = project.update_item(&done_story, json!({ "status": "in_progress" })).await;

    assert_eq!(reopened["sprintId"], Value::Null);
    assert_eq!(project.fetch_item(&task).await["sprintId"], Value::Null);
}
