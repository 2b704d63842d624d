//! Writes that wait for a project's lock.

use sqlx::{AssertSqlSafe, PgConnection};

use crate::support::*;

/// Returns the connection whose open transaction holds the lock.
async fn lock_project(project: &TestProject) -> PgConnection {
    let mut connection = project.app.database.connect().await;
    let statement = format!("BEGIN; SELECT FROM projects WHERE id = '{}' FOR UPDATE", project.id);
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
    connection
}

async fn wait_for_blocked_writers(project: &TestProject, expected_count: i64) {
    wait_until(async || {
        let query = sqlx::query_scalar::<_, i64>(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        query.fetch_one(&mut project.app.database.connect().await).await.unwrap() == expected_count
    })
    .await;
}

async fn release_after_two_writers(project: &TestProject, lock: PgConnection) {
    wait_for_blocked_writers(project, 2).await;
    drop(lock);
}

#[tokio::test]
async fn locked_project_blocks_neither_its_pull_nor_another_project() {
    let project = TestProject::start().await;
    let sibling = project.create_sibling().await;
    let lock = lock_project(&project).await;
    // More blocked writers than the pool has connections.
    let blocked_writes =
        futures_util::future::join_all((0..30).map(|_| project.create_story(json!({}))));
    let other_requests = async {
        wait_for_blocked_writers(&project, 2).await;
        sibling.create_story(json!({})).await;
        let items = project.pull(0).await["items"].clone();
        drop(lock);
        items
    };

    let (_, items_while_locked) = tokio::join!(blocked_writes, other_requests);

    assert_eq!(items_while_locked, json!([]));
}

#[tokio::test]
async fn member_who_is_removed_while_a_write_waits_gets_404() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let mut lock = lock_project(&project).await;
    let remove_member = async {
        wait_for_blocked_writers(&project, 1).await;
        let statement = "DELETE FROM memberships WHERE role = 'member'; COMMIT";
        sqlx::raw_sql(statement).execute(&mut lock).await.unwrap();
    };

    let (response, ()) =
        tokio::join!(sam.post("/items", project.build_item(json!({}))), remove_member);

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn repeat_that_waits_behind_its_original_is_replayed() {
    let project = TestProject::start().await;
    let phone = project.admin.with_client_id().with_sequence(1);
    let body = project.build_item(json!({}));
    let lock = lock_project(&project).await;

    let (first, repeat, ()) = tokio::join!(
        phone.post("/items", body.clone()),
        phone.post("/items", body),
        release_after_two_writers(&project, lock)
    );

    assert_eq!(first.expect(201), repeat.expect(201));
}

#[tokio::test]
async fn edits_that_wait_for_the_lock_keep_each_others_fields() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    let (phone, tablet) = (project.admin.with_client_id(), project.admin.with_client_id());
    let lock = lock_project(&project).await;

    let (title_edit, points_edit, ()) = tokio::join!(
        phone.patch_item(&story, json!({ "title": "Renamed" })),
        tablet.patch_item(&story, json!({ "points": 8 })),
        release_after_two_writers(&project, lock),
    );

    assert_eq!((title_edit.status, points_edit.status), (200, 200));
    assert_includes(&project.fetch_item(&story).await, json!({ "title": "Renamed", "points": 8 }));
}

#[tokio::test]
async fn edit_that_waits_behind_a_deletion_does_not_revive_the_item() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    let lock = lock_project(&project).await;
    let edit_story = async {
        wait_for_blocked_writers(&project, 1).await;
        project.admin.patch_item(&story, json!({ "title": "Renamed" })).await
    };

    let (deletion, edit, ()) = tokio::join!(
        project.admin.delete_item(&story),
        edit_story,
        release_after_two_writers(&project, lock),
    );

    assert_eq!((deletion.status, edit.status), (204, 404));
    assert_eq!(project.pull(0).await["items"], json!([]));
}
