use crate::support::*;

/// Returns a project, a story, and the phones of Ada and Sam.
async fn start_with_two_phones() -> (TestProject, Value, TestClient, TestClient) {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    let (ada, sam) =
        (project.admin.with_client_id(), project.add_member("Sam").await.with_client_id());
    (project, story, ada, sam)
}

#[tokio::test]
async fn title_edit_and_offline_drag_both_survive() {
    let (project, story, ada, sam) = start_with_two_phones().await;
    sam.patch_item(&story, json!({ "title": "Renamed" })).await.expect(200);

    ada.patch_item(&story, json!({ "status": "done", "rank": "a5" })).await.expect(200);

    assert_includes(
        &project.fetch_item(&story).await,
        json!({ "title": "Renamed", "status": "done", "rank": "a5" }),
    );
}

#[tokio::test]
async fn same_field_gets_409_with_the_current_item_and_that_fields_editor() {
    let (project, story, ada, sam) = start_with_two_phones().await;
    sam.patch_item(&story, json!({ "status": "done" })).await.expect(200);
    let current = project.update_item(&story, json!({ "title": "Renamed" })).await;

    let response = ada.patch_item(&story, json!({ "status": "in_progress", "points": 3 })).await;

    let error = response.expect_error(409, "item_conflict");
    assert_includes(
        &error,
        json!({ "item": current, "updatedBy": { "id": sam.user_id, "displayName": "Sam" } }),
    );
    assert_eq!(project.fetch_item(&story).await, current);
}

#[tokio::test]
async fn same_value_is_no_conflict_and_keeps_the_first_editor() {
    let (_project, story, ada, sam) = start_with_two_phones().await;
    sam.patch_item(&story, json!({ "points": 3 })).await.expect(200);

    ada.patch_item(&story, json!({ "points": 3 })).await.expect(200);

    let error = ada.patch_item(&story, json!({ "points": 5 })).await.expect(409);
    assert_eq!(error["updatedBy"]["displayName"], "Sam");
}

#[tokio::test]
async fn change_that_the_client_has_seen_is_no_conflict() {
    let (_project, story, ada, sam) = start_with_two_phones().await;
    let seen = sam.patch_item(&story, json!({ "points": 3 })).await.expect(200);
    sam.patch_item(&seen, json!({ "title": "Renamed" })).await.expect(200);

    ada.patch_item(&seen, json!({ "points": 5 })).await.expect(200);
}

#[tokio::test]
async fn client_never_conflicts_with_its_own_queue() {
    let (_project, story, ada, _) = start_with_two_phones().await;

    for status in ["in_progress", "done", "todo"] {
        ada.patch_item(&story, json!({ "status": status, "updatedAt": null })).await.expect(200);
    }
}

#[tokio::test]
async fn null_updated_at_conflicts_with_any_other_clients_change() {
    let (_project, story, ada, sam) = start_with_two_phones().await;
    sam.patch_item(&story, json!({ "points": 3 })).await.expect(200);

    ada.patch_item(&story, json!({ "points": 5, "updatedAt": null })).await.expect(409);
}

#[tokio::test]
async fn two_phones_of_one_user_conflict() {
    let (_project, story, ada, _) = start_with_two_phones().await;
    ada.patch_item(&story, json!({ "points": 3 })).await.expect(200);

    ada.with_client_id().patch_item(&story, json!({ "points": 5 })).await.expect(409);
}

#[tokio::test]
async fn request_without_client_id_conflicts_with_any_newer_change() {
    let (project, story, _, sam) = start_with_two_phones().await;
    sam.patch_item(&story, json!({ "title": "Renamed" })).await.expect(200);

    let error = project.admin.patch_item(&story, json!({ "points": 5 })).await.expect(409);

    assert_eq!(error["updatedBy"]["displayName"], "Sam");
}

#[tokio::test]
async fn move_by_closing_a_sprint_conflicts_with_an_offline_plan() {
    let (project, story, _, sam) = start_with_two_phones().await;
    let (first, second) = (project.create_sprint("S1").await, project.create_sprint("S2").await);
    let seen = project.update_item(&story, json!({ "sprintId": first["id"] })).await;
    project.run_sprint(&first).await;

    let error = sam.patch_item(&seen, json!({ "sprintId": second["id"] })).await.expect(409);

    assert_eq!(error["updatedBy"]["displayName"], "Ada");
}
