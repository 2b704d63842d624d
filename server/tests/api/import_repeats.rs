use crate::support::*;

#[tokio::test]
async fn second_import_of_a_file_changes_nothing() {
    let project = TestProject::start().await;

    for file in [JIRA_CSV, LINEAR_CSV, "Title\nA\n"] {
        project.import_csv(file).await;
        let before = project.pull(0).await;

        project.import_csv(file).await;

        assert_eq!(project.pull(0).await, before);
    }
}

#[tokio::test]
async fn concurrent_imports_of_a_file_add_its_rows_once() {
    let project = TestProject::start().await;

    tokio::join!(project.import_csv("Title\nA\n"), project.import_csv("Title\nA\n"));

    assert_eq!(pluck(&project.list_items().await, "title"), json!(["A"]));
}

#[tokio::test]
async fn tracker_id_decides_whether_a_row_is_a_repeat() {
    let project = TestProject::start().await;
    project.import_csv("Issue key,Summary\nX-1,A\n").await;

    let report = project.import_csv("Issue key,Summary\nX-1,Renamed\nX-2,A\nX-2,A\n").await;

    assert_eq!(list_reasons(&report), json!([[2, "already_imported"], [4, "duplicate_id"]]));
    assert_eq!(pluck(&project.list_items().await, "title"), json!(["A", "A"]));
}

#[tokio::test]
async fn row_without_an_id_repeats_by_type_title_and_description() {
    let project = TestProject::start().await;
    project.import_csv("Title\nA\n").await;

    let report =
        project.import_csv("Title,Type,Description\nA,Story,\nA,Bug,\nA,Story,More\n").await;

    assert_eq!(list_reasons(&report), json!([[2, "already_imported"]]));
}

#[tokio::test]
async fn two_spreadsheets_can_use_the_same_ids() {
    let project = TestProject::start().await;
    project.import_csv("ID,Title\n1,A\n").await;

    project.import_csv("ID,Title\n1,B\n").await;

    assert_eq!(pluck(&project.list_items().await, "title"), json!(["A", "B"]));
}

#[tokio::test]
async fn task_joins_the_story_of_an_earlier_import_and_its_sprint() {
    let project = TestProject::start().await;
    let header = "Issue key,Issue id,Issue Type,Summary,Parent";
    project.import_csv(&format!("{header}\nX-1,501,Story,A,\n")).await;
    let sprint = project.create_sprint("Sprint 1").await;
    project.update_item(&project.list_items().await[0], json!({ "sprintId": sprint["id"] })).await;

    project.import_csv(&format!("{header}\nX-2,502,Subtask,B,501\n")).await;

    let expected = json!({ "type": "task", "parent": "A", "sprintId": sprint["id"] });
    assert_includes(&project.list_items().await[1], expected);
}

#[tokio::test]
async fn export_is_a_repeat_in_its_own_project() {
    let project = TestProject::start().await;
    project.create_story(json!({})).await;

    let report = project.import_csv(&project.export_csv(&project.admin).await).await;

    assert_eq!(list_reasons(&report), json!([[2, "already_imported"]]));
}
