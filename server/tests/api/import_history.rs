//! An import is not work of the team: the charts and the feed must not count it as such.

use crate::support::*;

const HISTORY_CSV: &str = "Title,Type,Status,Points,Sprint,Release,Assignee
A,Story,Done,8,Sprint 1,Spring,Sam
B,Story,To Do,3,Sprint 1,Spring,Sam
C,Bug,Fixed,,Sprint 1,Spring,
D,Bug,Open,,Sprint 1,Spring,
";

#[tokio::test]
async fn import_leaves_the_sprint_charts_and_velocity_unchanged() {
    let project = TestProject::start().await;
    project.run_sprint(&project.create_sprint("Sprint 0").await).await;
    let sprint = project.create_sprint("Sprint 1").await;
    project.create_story(json!({ "points": 5, "sprintId": sprint["id"] })).await;
    project.create_issue(json!({})).await;
    project.start_sprint(&sprint).await.expect(200);
    let before = project.fetch_sprint_analytics(&sprint).await;

    project.import_csv(HISTORY_CSV).await;

    assert_eq!(project.fetch_sprint_analytics(&sprint).await, before);
}

#[tokio::test]
async fn import_adds_its_points_and_issues_to_the_starting_totals_of_a_release() {
    let project = TestProject::start().await;
    let fields = json!({ "name": "spring", "startDate": "2027-03-01" });
    let release = project.post_release(fields).await.expect(201);

    project.import_csv(HISTORY_CSV).await;

    let analytics = project.fetch_release_analytics(&release).await;
    assert_includes(&analytics["burndown"][7], json!({ "totalPoints": 11, "remainingPoints": 3 }));
    for day in [0, 7] {
        assert_includes(
            &analytics["issueCounts"][day],
            json!({ "openedCount": 2, "fixedCount": 1 }),
        );
    }
}

#[tokio::test]
async fn released_release_gets_no_imported_items() {
    let project = TestProject::start().await;
    let release = project.create_release("Spring").await;
    project.mark_released(&release, json!({ "targetReleaseId": null })).await.expect(200);

    let report = project.import_csv("Title,Release\nA,Spring\n").await;

    assert_eq!(list_reasons(&report), json!([[2, "release_released"]]));
    assert_eq!(project.list_items().await[0]["releaseId"], Value::Null);
}

#[tokio::test]
async fn editing_an_item_that_arrived_finished_gives_it_no_done_at() {
    let project = TestProject::start().await;
    project.import_csv("Title,Type,Status\nA,Bug,Fixed\n").await;

    let issue =
        project.update_item(&project.list_items().await[0], json!({ "status": "closed" })).await;

    assert_eq!(issue["doneAt"], Value::Null);
}

#[tokio::test]
async fn import_sends_one_event() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    project.import_csv(HISTORY_CSV).await;
    project.create_story(json!({})).await;

    assert_eq!(socket.receive_event().await["type"], "project.changed");
    assert_eq!(socket.receive_event().await["type"], "item.created");
}

#[tokio::test]
async fn import_adds_no_activity_and_no_notifications() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    project.import_csv(HISTORY_CSV).await;

    assert_eq!(project.fetch_activity("").await["data"], json!([]));
    assert_eq!(sam.get("/notifications").await.expect(200)["data"], json!([]));
}
