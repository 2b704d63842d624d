use crate::support::*;

#[tokio::test]
async fn points_change_is_logged_with_its_item_and_actor() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({ "title": "A" })).await;

    project.update_item(&story, json!({ "points": 5 })).await;

    let expected = json!({
        "kind": "points_changed", "from": null, "to": "5", "planTarget": null, "itemId": story["id"],
        "itemType": "story", "itemNumber": 1, "itemTitle": "A", "actorName": "Ada",
    });
    assert_includes(&project.fetch_activity("").await["data"][0], expected);
}

#[tokio::test]
async fn status_change_is_logged_and_a_rank_or_title_change_is_not() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;

    project.update_item(&story, json!({ "status": "in_progress" })).await;
    project.update_item(&story, json!({ "rank": "a5", "title": "New" })).await;

    let entries = &project.fetch_activity("").await["data"];
    assert_eq!(pluck(entries, "kind"), json!(["status_changed", "created"]));
    assert_includes(&entries[0], json!({ "from": "todo", "to": "in_progress" }));
}

#[tokio::test]
async fn planning_is_logged_with_names_and_target() {
    let project = TestProject::start().await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let story = project.create_story(json!({ "sprintId": sprint["id"] })).await;

    project.update_item(&story, json!({ "sprintId": null, "releaseId": release["id"] })).await;

    let entries = &project.fetch_activity("").await["data"];
    assert_includes(
        &entries[0],
        json!({ "kind": "planned", "planTarget": "release", "from": null, "to": "R" }),
    );
    assert_includes(
        &entries[1],
        json!({ "kind": "planned", "planTarget": "sprint", "from": "S", "to": null }),
    );
}

#[tokio::test]
async fn filters_select_a_board_sprint_release_or_item() {
    let project = TestProject::start().await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let story = project.create_story(json!({ "sprintId": sprint["id"] })).await;
    let task = project.create_task(&story).await;
    project.create_issue(json!({ "releaseId": release["id"] })).await;

    for (query, expected) in [
        ("board=backlog".to_owned(), json!(["Story"])),
        ("board=issues".to_owned(), json!(["Issue"])),
        (format!("sprintId={}", get_id(&sprint)), json!(["Task", "Story"])),
        (format!("releaseId={}", get_id(&release)), json!(["Issue"])),
        (format!("itemId={}", get_id(&task)), json!(["Task"])),
    ] {
        assert_eq!(
            pluck(&project.fetch_activity(&query).await["data"], "itemTitle"),
            expected,
            "{query}"
        );
    }
}

#[tokio::test]
async fn sprint_feed_ends_with_the_move_out_of_the_sprint() {
    let project = TestProject::start().await;
    let sprint = project.create_sprint("S").await;
    let story = project.create_story(json!({ "sprintId": sprint["id"] })).await;

    project.run_sprint(&sprint).await;
    project.update_item(&story, json!({ "points": 3 })).await;

    let feed = project.fetch_activity(&format!("sprintId={}", get_id(&sprint))).await;
    assert_eq!(pluck(&feed["data"], "kind"), json!(["planned", "created"]));
}

#[tokio::test]
async fn pages_run_newest_first_and_ignore_later_entries() {
    let project = TestProject::start().await;
    for _ in 0..4 {
        project.create_story(json!({})).await;
    }

    let first = project.fetch_activity("limit=2").await;
    project.create_story(json!({})).await;
    let second = project
        .fetch_activity(&format!("limit=2&cursor={}", first["nextCursor"].as_str().unwrap()))
        .await;

    assert_eq!(pluck(&first["data"], "itemNumber"), json!([4, 3]));
    assert_eq!(pluck(&second["data"], "itemNumber"), json!([2, 1]));
    assert_eq!(second["nextCursor"], Value::Null);
}
