use crate::support::*;

fn build_path(release: &Value) -> String {
    format!("/releases/{}", get_id(release))
}

/// Returns a release with a done story, an unfinished story and an open issue.
async fn create_filled_release(project: &TestProject) -> (Value, [Value; 3]) {
    let release = project.create_release("R").await;
    let id = &release["id"];
    let items = [
        project.create_story(json!({ "releaseId": id, "points": 5, "status": "done" })).await,
        project.create_story(json!({ "releaseId": id, "points": 3 })).await,
        project.create_issue(json!({ "releaseId": id })).await,
    ];
    (release, items)
}

async fn fetch_release_ids(project: &TestProject, items: &[Value]) -> Value {
    let mut release_ids = Vec::new();
    for item in items {
        release_ids.push(project.fetch_item(item).await["releaseId"].clone());
    }
    release_ids.into()
}

#[tokio::test]
async fn create_release_stores_a_repeated_id_once() {
    let project = TestProject::start().await;
    let fields = json!({ "id": Uuid::new_v4(), "name": " R ", "dueDate": "2027-03-08" });

    let release = project.post_release(fields.clone()).await.expect(201);
    project.post_release(fields).await.expect(200);

    assert_includes(&release, json!({ "name": "R", "state": "open", "releasedAt": null }));
    assert_eq!(project.pull(0).await["releases"], json!([release]));
}

#[tokio::test]
async fn create_release_refuses_a_due_date_before_the_start_or_past_ten_years() {
    let project = TestProject::start().await;

    for due_date in ["2027-03-07", "2037-03-09"] {
        project
            .post_release(json!({ "dueDate": due_date }))
            .await
            .expect_error(422, "invalid_dates");
    }
}

#[tokio::test]
async fn update_release_keeps_absent_fields_and_clears_a_null_due_date() {
    let project = TestProject::start().await;
    let release = project.post_release(json!({ "dueDate": "2027-04-01" })).await.expect(201);
    let path = build_path(&release);

    let renamed = project.admin.patch(&path, json!({ "name": "2.0" })).await.expect(200);
    let cleared = project.admin.patch(&path, json!({ "dueDate": null })).await.expect(200);

    assert_eq!(renamed["dueDate"], "2027-04-01");
    assert_includes(&cleared, json!({ "name": "2.0", "dueDate": null }));
}

#[tokio::test]
async fn delete_release_is_for_admins_and_unplans_the_items() {
    let project = TestProject::start().await;
    let (release, items) = create_filled_release(&project).await;
    let version = project.fetch_version().await;

    project.add_member("Sam").await.delete(&build_path(&release)).await.expect(403);
    project.admin.delete(&build_path(&release)).await.expect(204);

    assert_eq!(fetch_release_ids(&project, &items).await, json!([null, null, null]));
    let deleted = &project.pull(version).await["deleted"];
    assert_eq!(*deleted, json!([{ "type": "release", "id": release["id"] }]));
}

#[tokio::test]
async fn mark_released_keeps_unplans_or_moves_the_unfinished_items() {
    let project = TestProject::start().await;
    let next_id = project.create_release("Next").await["id"].clone();

    for target in [None, Some(Value::Null), Some(next_id)] {
        let (release, items) = create_filled_release(&project).await;
        let body = target.as_ref().map_or(json!({}), |id| json!({ "targetReleaseId": id }));

        let released = project.mark_released(&release, body).await.expect(200);

        let expected_id = target.as_ref().unwrap_or(&release["id"]);
        assert_eq!(released["state"], "released");
        assert_eq!(
            fetch_release_ids(&project, &items).await,
            json!([release["id"], expected_id, expected_id])
        );
    }
}

#[tokio::test]
async fn mark_released_stores_nothing_when_the_target_is_invalid() {
    let project = TestProject::start().await;
    let release = project.create_release("R").await;
    let foreign = project.create_sibling().await.create_release("Other").await;

    for target in [&release, &foreign] {
        let body = json!({ "targetReleaseId": target["id"] });
        project.mark_released(&release, body).await.expect_invalid_field("targetReleaseId");
    }

    assert_eq!(project.pull(0).await["releases"], json!([release]));
}

#[tokio::test]
async fn released_release_accepts_no_items() {
    let project = TestProject::start().await;
    let (release, open) = (project.create_release("R").await, project.create_release("O").await);
    project.mark_released(&release, json!({})).await.expect(200);
    let plan = json!({ "releaseId": release["id"] });

    let story = project.create_story(plan.clone()).await;

    assert_eq!(story["releaseId"], Value::Null);
    project.admin.patch_item(&story, plan).await.expect_error(422, "release_released");
    let body = json!({ "targetReleaseId": release["id"] });
    project.mark_released(&open, body).await.expect_error(422, "release_released");
}

#[tokio::test]
async fn release_of_another_workspace_is_not_found() {
    let project = TestProject::start().await;
    let release = project.create_unrelated().await.create_release("R").await;
    let path = build_path(&release);

    project.admin.patch(&path, json!({ "name": "X" })).await.expect(404);
    project.admin.delete(&path).await.expect(404);
    project.mark_released(&release, json!({})).await.expect(404);
    project.admin.get(&format!("/analytics{path}")).await.expect(404);
}
