use crate::support::*;

#[tokio::test]
async fn jira_export_keeps_rank_hierarchy_status_points_and_releases() {
    let project = TestProject::start().await;

    project.import_csv(JIRA_CSV).await;

    let fields = ["type", "title", "status", "points", "severity", "parent", "release"];
    assert_eq!(
        project.list_item_fields(&fields).await,
        json!([
            ["story", "Choose a seat", "in_progress", 8, null, null, "Spring"],
            ["story", "Renew the certificates", "done", 8, null, null, "Spring"],
            ["task", "Draw the seat map", "done", null, null, "Choose a seat", null],
            ["story", "Save a favourite route", "todo", 2, null, null, null],
            ["story", "Refund a ticket", "todo", null, null, null, null],
            ["issue", "Fare shows twice", "open", null, "critical", null, "Spring"],
        ])
    );
}

#[tokio::test]
async fn epic_is_named_in_the_description_of_its_stories() {
    let project = TestProject::start().await;

    project.import_csv(JIRA_CSV).await;

    let expected = "Window, aisle\nor \"quiet\" coach\n\nEpic: Booking";
    assert_eq!(project.list_items().await[0]["description"], expected);
}

#[tokio::test]
async fn report_lists_what_is_added_skipped_changed_and_left_out() {
    let project = TestProject::start().await;

    let report = project.import_csv(JIRA_CSV).await;

    assert_eq!(report["counts"], json!({ "stories": 4, "tasks": 1, "issues": 1, "releases": 1 }));
    assert_eq!(
        list_reasons(&report),
        json!([
            [3, "parent_in_description"],
            [3, "unknown_assignee"],
            [4, "parent_in_description"],
            [5, "task_became_story"],
            [5, "points_rounded"],
            [8, "epic"],
        ])
    );
    assert_eq!(
        report["leftOut"],
        json!([
            { "kind": "sprints", "name": "", "rowCount": 3 },
            { "kind": "comments", "name": "", "rowCount": 1 },
            { "kind": "column", "name": "Fix versions", "rowCount": 1 },
            { "kind": "column", "name": "Issue key", "rowCount": 6 },
            { "kind": "column", "name": "Priority", "rowCount": 5 },
            { "kind": "column", "name": "Reporter", "rowCount": 6 },
        ])
    );
}

#[tokio::test]
async fn linear_export_flattens_sub_issues_and_skips_canceled_rows() {
    let project = TestProject::start().await;

    let report = project.import_csv(LINEAR_CSV).await;

    assert_eq!(list_reasons(&report), json!([[2, "task_moved"], [5, "canceled"]]));
    assert_eq!(
        project.list_item_fields(&["type", "title", "status", "parent"]).await,
        json!([
            ["task", "Pick a font", "done", "Print timetables"],
            ["story", "Print timetables", "in_progress", null],
            ["task", "Lay out the page", "todo", "Print timetables"],
            ["issue", "+44 numbers are refused", "open", null],
        ])
    );
}

#[tokio::test]
async fn dry_run_returns_the_same_report_and_stores_nothing() {
    let project = TestProject::start().await;
    let before = project.pull(0).await;

    let path = format!("{}/import?dryRun=true", project.path());
    let preview = project.admin.post_csv(&path, JIRA_CSV).await.expect(200);

    assert_eq!(project.pull(0).await, before);
    assert_eq!(project.import_csv(JIRA_CSV).await, preview);
}

#[tokio::test]
async fn uploaded_file_is_not_kept() {
    let project = TestProject::start().await;

    project.import_csv(JIRA_CSV).await;

    assert_eq!(project.app.count_stored_files(), 0);
}

#[tokio::test]
async fn task_can_come_many_rows_before_its_story() {
    let project = TestProject::start().await;
    let file = format!("Title,Parent\nTask,Story\n{}Story,\n", "Other,\n".repeat(500));

    project.import_csv(&file).await;

    assert_includes(&project.list_items().await[0], json!({ "number": 1, "parent": "Story" }));
}

#[tokio::test]
async fn misspelled_dry_run_parameter_is_refused() {
    let project = TestProject::start().await;

    let path = format!("{}/import?dry_run=true", project.path());

    project.admin.post_csv(&path, JIRA_CSV).await.expect_error(422, "validation_failed");
}

#[tokio::test]
async fn imported_items_follow_the_existing_ones_in_rank_and_number() {
    let project = TestProject::start().await;
    project.create_story(json!({ "title": "A" })).await;

    project.import_csv("Title,Rank\nC,10\nB,9\n").await;
    project.create_story(json!({ "title": "D" })).await;

    let expected = json!([["A", 1], ["B", 2], ["C", 3], ["D", 4]]);
    assert_eq!(project.list_item_fields(&["title", "number"]).await, expected);
}

#[tokio::test]
async fn ranks_with_a_number_sign_sort_by_value() {
    let project = TestProject::start().await;

    project.import_csv("Title,Rank\nB,#10\nA,#9\n").await;

    assert_eq!(project.list_item_fields(&["title"]).await, json!([["A"], ["B"]]));
}

#[tokio::test]
async fn assignee_matches_one_member_by_name_or_address() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    let report = project.import_csv("Title,Assignee\nA,SAM\nB,sam@example.com\nC,Samantha\n").await;

    let expected = json!([sam.user_id, sam.user_id, null]);
    assert_eq!(pluck(&project.list_items().await, "assigneeId"), expected);
    assert_eq!(list_reasons(&report), json!([[4, "unknown_assignee"]]));
}

#[tokio::test]
async fn values_that_do_not_fit_are_changed_and_reported() {
    let project = TestProject::start().await;
    let file = format!(
        "Title,Type,Status,Points\nA,Spike,Parked,XL\nB,Story,,40\nC,Bug,,3\n{},,,0.5\n,,Done,1\nTotal,,,44\n",
        "é".repeat(201),
    );

    let report = project.import_csv(&file).await;

    assert_eq!(
        list_reasons(&report),
        json!([
            [2, "unknown_type"],
            [2, "unknown_status"],
            [2, "invalid_points"],
            [3, "points_rounded"],
            [4, "points_dropped"],
            [5, "title_truncated"],
            [5, "points_rounded"],
            [6, "missing_title"],
            [7, "total_row"],
        ])
    );
    assert_eq!(pluck(&project.list_items().await, "points"), json!([null, 21, null, 1]));
}

#[tokio::test]
async fn long_title_is_kept_whole_in_the_description() {
    let project = TestProject::start().await;
    let title = "é".repeat(201);

    project.import_csv(&format!("Title\n{title}\n")).await;

    let expected = json!({ "title": "é".repeat(199) + "…", "description": title });
    assert_includes(&project.list_items().await[0], expected);
}

#[tokio::test]
async fn jira_id_that_a_spreadsheet_formatted_still_finds_its_parent() {
    let project = TestProject::start().await;

    project.import_csv("Issue id;Summary;Parent\n20100.0;A;\n20101;B;20,100\n").await;

    assert_eq!(pluck(&project.list_items().await, "parent"), json!([null, "A"]));
}

#[tokio::test]
async fn rows_whose_parents_form_a_cycle_become_stories() {
    let project = TestProject::start().await;

    project.import_csv("ID,Title,Parent\n1,A,2\n2,B,1\n3,C,3\n").await;

    assert_eq!(pluck(&project.list_items().await, "type"), json!(["story", "story", "story"]));
}

#[tokio::test]
async fn member_can_neither_import_nor_preview() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    for query in ["", "?dryRun=true"] {
        let path = format!("{}/import{query}", project.path());
        sam.post_csv(&path, JIRA_CSV).await.expect_error(403, "forbidden");
    }
}
