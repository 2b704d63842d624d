use crate::support::*;

async fn start_with_story() -> (TestProject, Value) {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    (project, story)
}

#[tokio::test]
async fn comment_changes_the_count_and_the_version_but_not_updated_at() {
    let (project, story) = start_with_story().await;
    let version = project.fetch_version().await;
    project.app.clock.advance_days(1);

    let comment = project.admin.create_comment(&story, " Looks good ").await;

    assert_includes(
        &comment,
        json!({ "body": "Looks good", "authorName": "Ada", "editedAt": null }),
    );
    let pulled_item = &project.pull(version).await["items"][0];
    assert_includes(pulled_item, json!({ "commentCount": 1, "updatedAt": story["updatedAt"] }));
}

#[tokio::test]
async fn body_is_1_to_5000_code_points_unless_files_follow() {
    let (project, story) = start_with_story().await;
    let admin = &project.admin;

    for body in [" ".to_owned(), "😀".repeat(5001), "a\0".to_owned()] {
        admin.post_comment(&story, json!({ "body": body })).await.expect_invalid_field("body");
    }
    admin.create_comment(&story, &"😀".repeat(5000)).await;
    admin.post_comment(&story, json!({ "body": "", "hasAttachments": true })).await.expect(201);

    assert_eq!(project.fetch_item(&story).await["commentCount"], 2);
}

#[tokio::test]
async fn repeated_writes_are_replayed() {
    let (project, story) = start_with_story().await;
    let phone = project.admin.with_client_id();

    let comment = phone.with_sequence(1).create_comment(&story, "Once").await;
    assert_eq!(phone.with_sequence(1).create_comment(&story, "Once").await, comment);
    for _ in 0..2 {
        phone.with_sequence(2).delete(&get_comment_path(&comment)).await.expect(204);
    }

    assert_eq!(project.fetch_item(&story).await["commentCount"], 0);
}

#[tokio::test]
async fn create_with_a_used_id_stores_nothing() {
    let (project, story) = start_with_story().await;
    let other = project.create_unrelated().await;
    let other_story = other.create_story(json!({})).await;
    let comment = project.admin.create_comment(&story, "First").await;
    let fields = json!({ "id": comment["id"] });

    assert_eq!(project.admin.post_comment(&story, fields.clone()).await.expect(200), comment);
    other.admin.post_comment(&other_story, fields.clone()).await.expect_error(409, "duplicate_id");
    project.admin.delete(&get_comment_path(&comment)).await.expect(204);
    project.admin.post_comment(&story, fields).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn pages_run_newest_first_and_ignore_later_comments() {
    let (project, story) = start_with_story().await;
    for body in ["1", "2", "3"] {
        project.admin.create_comment(&story, body).await;
    }
    let path = format!("/items/{}/comments?limit=2", get_id(&story));

    let first = project.admin.get(&path).await.expect(200);
    project.admin.create_comment(&story, "4").await;
    let cursor = first["nextCursor"].as_str().unwrap();
    let second = project.admin.get(&format!("{path}&cursor={cursor}")).await.expect(200);

    assert_eq!(pluck(&first["data"], "body"), json!(["3", "2"]));
    assert_eq!(pluck(&second["data"], "body"), json!(["1"]));
    assert_eq!(second["nextCursor"], Value::Null);
}

#[tokio::test]
async fn only_a_changed_body_marks_the_comment_edited() {
    let (project, story) = start_with_story().await;
    let comment = project.admin.create_comment(&story, "Draft").await;

    let unchanged = project.admin.edit_comment(&comment, "Draft").await.expect(200);
    let edited = project.admin.edit_comment(&comment, "Final").await.expect(200);

    assert_eq!(unchanged["editedAt"], Value::Null);
    assert_includes(&edited, json!({ "body": "Final", "editedAt": "2027-03-08T12:00:00Z" }));
    assert_eq!(project.admin.fetch_comments(&story).await, json!([edited]));
}

#[tokio::test]
async fn member_can_neither_edit_nor_delete_the_comment_of_another() {
    let (project, story) = start_with_story().await;
    let sam = project.add_member("Sam").await;
    let comment = project.admin.create_comment(&story, "Mine").await;

    sam.edit_comment(&comment, "Yours").await.expect_error(403, "forbidden");
    sam.delete(&get_comment_path(&comment)).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn activity_excerpt_follows_edits_and_deletion() {
    let (project, story) = start_with_story().await;
    let fetch_latest = async || project.fetch_activity("").await["data"][0].take();

    let comment = project.admin.create_comment(&story, &"é".repeat(141)).await;
    let excerpt = format!("{}…", "é".repeat(139));
    assert_includes(&fetch_latest().await, json!({ "kind": "commented", "to": excerpt }));

    project.admin.edit_comment(&comment, "Two\n\nlines").await.expect(200);
    assert_eq!(fetch_latest().await["to"], "Two lines");

    project.admin.delete(&get_comment_path(&comment)).await.expect(204);
    assert_eq!(fetch_latest().await["kind"], "created");
}

#[tokio::test]
async fn each_comment_write_reaches_the_sockets() {
    let (project, story) = start_with_story().await;
    let mut socket = project.add_member("Sam").await.open_socket().await;

    let comment = project.admin.create_comment(&story, "Draft").await;
    assert_eq!(socket.receive_type("item.updated").await["data"]["commentCount"], 1);
    assert_eq!(socket.receive_type("comment.added").await["data"], comment);

    let edited = project.admin.edit_comment(&comment, "Final").await.expect(200);
    assert_eq!(socket.receive_type("comment.updated").await["data"], edited);

    project.admin.delete(&get_comment_path(&comment)).await.expect(204);
    let expected = json!({ "id": comment["id"], "itemId": story["id"] });
    assert_eq!(socket.receive_type("comment.deleted").await["data"], expected);
}
