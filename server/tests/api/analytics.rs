use crate::support::*;

/// Returns a project, and its active sprint of 8 to 19 March with stories of 5 and 3 points.
async fn start_with_active_sprint() -> (TestProject, Value, [Value; 2]) {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let large = project.create_story(json!({ "sprintId": sprint["id"], "points": 5 })).await;
    let small = project.create_story(json!({ "sprintId": sprint["id"], "points": 3 })).await;
    project.start_sprint(&sprint).await.expect(200);
    (project, sprint, [large, small])
}

/// Returns the remaining points of the days that have a value.
async fn fetch_remaining_points(project: &TestProject, sprint: &Value) -> Vec<i64> {
    let burndown = &project.fetch_sprint_analytics(sprint).await["burndown"];
    burndown.as_array().unwrap().iter().map_while(|day| day["remainingPoints"].as_i64()).collect()
}

#[tokio::test]
async fn burndown_shows_scope_changes_and_keeps_the_commitment() {
    let (project, sprint, [_, small]) = start_with_active_sprint().await;

    project.app.clock.advance_days(2);
    project.create_story(json!({ "sprintId": sprint["id"], "points": 5 })).await;
    project.app.clock.advance_days(1);
    project.update_item(&small, json!({ "points": 8 })).await;

    assert_eq!(fetch_remaining_points(&project, &sprint).await, [8, 8, 13, 18]);
    assert_includes(
        &project.fetch_sprint_analytics(&sprint).await,
        json!({ "committedPoints": 8, "totalPoints": 18 }),
    );
}

#[tokio::test]
async fn points_count_when_the_story_finishes_not_its_tasks() {
    let (project, sprint, [large, _]) = start_with_active_sprint().await;

    project.update_item(&project.create_task(&large).await, json!({ "status": "done" })).await;
    assert_includes(
        &project.fetch_sprint_analytics(&sprint).await,
        json!({ "donePoints": 0, "totalPoints": 8 }),
    );

    project.update_item(&large, json!({ "status": "done" })).await;
    assert_includes(
        &project.fetch_sprint_analytics(&sprint).await,
        json!({ "donePoints": 5, "totalPoints": 8 }),
    );
}

#[tokio::test]
async fn days_follow_the_projects_time_zone_across_daylight_saving() {
    let (project, sprint, [large, _]) = start_with_active_sprint().await;
    project.set_time_zone("America/Los_Angeles").await;

    project.app.clock.set("2027-03-19T17:30:00-07:00");
    project.update_item(&large, json!({ "status": "done" })).await;

    let dates: Value = (8..=19).map(|day| format!("2027-03-{day:02}")).collect();
    assert_eq!(pluck(&project.fetch_sprint_analytics(&sprint).await["burndown"], "date"), dates);
    assert_eq!(fetch_remaining_points(&project, &sprint).await[10..], [8, 3]);
}

#[tokio::test]
async fn ideal_line_falls_from_the_commitment_to_zero() {
    let project = TestProject::start().await;
    let sprint = project.post_sprint(json!({ "endDate": "2027-03-10" })).await.expect(201);
    project.create_story(json!({ "sprintId": sprint["id"], "points": 5 })).await;

    let burndown = &project.fetch_sprint_analytics(&sprint).await["burndown"];

    assert_eq!(pluck(burndown, "idealPoints"), json!([5.0, 2.5, 0.0]));
    assert_eq!(pluck(burndown, "totalPoints"), json!([5, null, null]));
}

#[tokio::test]
async fn overdue_sprint_runs_to_today_and_stops_at_its_closing_day() {
    let (project, sprint, _) = start_with_active_sprint().await;
    project.app.clock.advance_days(13);
    assert_eq!(fetch_remaining_points(&project, &sprint).await, [8; 14]);

    project.close_sprint(&sprint, None).await.expect(200);
    project.app.clock.advance_days(5);

    assert_eq!(fetch_remaining_points(&project, &sprint).await, [8; 14]);
}

#[tokio::test]
async fn days_before_a_late_start_show_the_commitment() {
    let project = TestProject::start().await;
    project.app.clock.advance_days(2);
    let sprint = project.create_sprint("S").await;
    project.create_story(json!({ "sprintId": sprint["id"], "points": 5 })).await;

    project.start_sprint(&sprint).await.expect(200);

    assert_eq!(fetch_remaining_points(&project, &sprint).await, [5, 5, 5]);
}

#[tokio::test]
async fn time_zone_that_moves_today_back_loses_no_points() {
    let (project, sprint, [large, small]) = start_with_active_sprint().await;
    project.app.clock.set("2027-03-10T01:00:00Z");
    project.update_item(&large, json!({ "status": "done" })).await;

    project.set_time_zone("America/Los_Angeles").await;
    project.update_item(&small, json!({ "points": 2 })).await;

    assert_eq!(fetch_remaining_points(&project, &sprint).await, [8, 2]);
}

#[tokio::test]
async fn velocity_has_the_last_six_closed_sprints_oldest_first() {
    let project = TestProject::start().await;
    for points in [0, 1, 2, 3, 5, 8, 13] {
        let sprint = project.create_sprint("S").await;
        project
            .create_story(json!({ "sprintId": sprint["id"], "points": points, "status": "done" }))
            .await;
        project.run_sprint(&sprint).await;
        project.app.clock.advance_days(1);
    }

    let analytics = project.fetch_sprint_analytics(&project.create_sprint("Next").await).await;

    assert_eq!(pluck(&analytics["velocity"], "donePoints"), json!([1, 2, 3, 5, 8, 13]));
}
