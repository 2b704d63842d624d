use crate::support::*;

#[tokio::test]
async fn progress_counts_stories_and_issues_but_not_tasks() {
    let project = TestProject::start().await;
    let release = project.create_release("R").await;
    assert_eq!(project.fetch_release_analytics(&release).await["progressRatio"], 0.0);

    let story = project
        .create_story(json!({ "releaseId": release["id"], "status": "done", "points": 5 }))
        .await;
    for _ in 0..3 {
        project.create_task(&story).await;
    }
    let issue = project.create_issue(json!({ "releaseId": release["id"] })).await;
    project.update_item(&issue, json!({ "status": "closed" })).await;

    assert_includes(
        &project.fetch_release_analytics(&release).await,
        json!({ "progressRatio": 1.0, "pointsByStatus": { "todo": 0, "inProgress": 0, "done": 5 } }),
    );
}

#[tokio::test]
async fn ideal_line_starts_at_the_current_total_and_needs_a_due_date() {
    let project = TestProject::start().await;
    for (due_date, expected) in
        [(json!("2027-03-10"), json!([8.0, 4.0, 0.0])), (json!(null), json!([null]))]
    {
        let release = project.post_release(json!({ "dueDate": due_date })).await.expect(201);
        project.create_story(json!({ "releaseId": release["id"], "points": 8 })).await;

        let analytics = project.fetch_release_analytics(&release).await;

        assert_eq!(pluck(&analytics["burndown"], "idealPoints"), expected);
    }
}

#[tokio::test]
async fn burndown_of_a_released_release_ignores_later_edits() {
    let project = TestProject::start().await;
    let release = project.create_release("R").await;
    let story = project.create_story(json!({ "releaseId": release["id"], "points": 8 })).await;
    project.app.clock.advance_days(1);
    project.mark_released(&release, json!({})).await.expect(200);

    project.app.clock.advance_days(1);
    project.update_item(&story, json!({ "status": "done" })).await;

    let analytics = project.fetch_release_analytics(&release).await;
    assert_eq!(pluck(&analytics["burndown"], "remainingPoints"), json!([8, 8]));
    assert_eq!(analytics["forecast"]["status"], "released");
}

#[tokio::test]
async fn issue_counts_start_with_the_older_issues_of_the_release() {
    let project = TestProject::start().await;
    let release = project.post_release(json!({ "startDate": "2027-03-09" })).await.expect(201);
    let issue = project.create_issue(json!({ "releaseId": release["id"] })).await;
    project.create_issue(json!({})).await;

    project.app.clock.advance_days(2);
    project.update_item(&issue, json!({ "status": "fixed" })).await;

    let days = &project.fetch_release_analytics(&release).await["issueCounts"];
    assert_eq!(pluck(days, "openedCount"), json!([1, 1]));
    assert_eq!(pluck(days, "fixedCount"), json!([0, 1]));
}

#[tokio::test]
async fn forecast_uses_only_the_last_six_closed_sprints() {
    let project = TestProject::start().await;
    for points in [21, 5, 5, 5, 5, 5, 5] {
        let sprint = project.create_sprint("S").await;
        project
            .create_story(json!({ "sprintId": sprint["id"], "points": points, "status": "done" }))
            .await;
        project.run_sprint(&sprint).await;
        project.app.clock.advance_days(1);
    }
    let release = project.create_release("R").await;
    project.create_story(json!({ "releaseId": release["id"], "points": 5 })).await;

    let forecast = &project.fetch_release_analytics(&release).await["forecast"];

    assert_includes(forecast, json!({ "likelyDate": "2027-03-29", "earliestDate": "2027-03-29" }));
}
