use crate::support::*;

/// Returns the project, Sam, and the comment in which Ada mentions Sam.
async fn start_with_mention() -> (TestProject, TestClient, Value) {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let story = project.create_story(json!({ "title": "Checkout" })).await;
    let comment = project.admin.create_comment(&story, "@Sam look").await;
    (project, sam, comment)
}

async fn fetch_unread_count(client: &TestClient) -> Value {
    client.get("/notifications?limit=1").await.expect(200)["unreadCount"].take()
}

#[tokio::test]
async fn mention_has_what_opens_the_comment() {
    let (project, sam, comment) = start_with_mention().await;

    let expected = json!({
        "kind": "mention", "read": false, "actorName": "Ada", "excerpt": "@Sam look",
        "workspaceId": project.workspace_id, "projectId": project.id, "itemId": comment["itemId"],
        "itemKey": "WEB-1", "itemTitle": "Checkout", "isItemDeleted": false, "commentId": comment["id"],
    });
    assert_includes(&sam.fetch_notifications().await[0], expected);
}

#[tokio::test]
async fn only_a_new_assignee_other_than_the_writer_is_notified() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;

    let first = project.create_story(json!({ "assigneeId": sam.user_id })).await;
    let second = project.create_story(json!({ "assigneeId": project.admin.user_id })).await;
    project.update_item(&second, json!({ "assigneeId": sam.user_id })).await;
    project.update_item(&first, json!({ "assigneeId": sam.user_id, "points": 3 })).await;

    let notifications = sam.fetch_notifications().await;
    assert_eq!(pluck(&notifications, "itemKey"), json!(["WEB-2", "WEB-1"]));
    assert_eq!(pluck(&notifications, "kind"), json!(["assigned", "assigned"]));
    assert_eq!(project.admin.fetch_notifications().await, json!([]));
}

#[tokio::test]
async fn notification_reaches_only_its_recipients_socket() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let (mut sam_socket, mut ada_socket) =
        (sam.open_socket().await, project.admin.open_socket().await);

    let story = project.create_story(json!({ "assigneeId": sam.user_id })).await;
    sam.create_comment(&story, "@Ada done").await;

    let event = sam_socket.receive_type("notification.added").await;
    assert_eq!(event["data"], sam.fetch_notifications().await[0]);
    assert_eq!(ada_socket.receive_type("notification.added").await["data"]["kind"], "mention");
}

#[tokio::test]
async fn reading_reaches_the_readers_sockets() {
    let (_project, sam, _) = start_with_mention().await;
    let mut socket = sam.open_socket().await;

    let path = format!("/notifications/{}", get_id(&sam.fetch_notifications().await[0]));
    sam.patch(&path, json!({ "read": true })).await.expect(200);

    assert_eq!(socket.receive_type("notification.read").await["data"], Value::Null);
}

#[tokio::test]
async fn unread_count_covers_every_page_and_follows_reading() {
    let (project, sam, comment) = start_with_mention().await;
    let story = project.create_story(json!({ "assigneeId": sam.user_id })).await;
    sam.create_comment(&story, "@Ada").await;
    assert_eq!(fetch_unread_count(&sam).await, 2);

    let path = format!("/notifications/{}", get_id(&sam.fetch_notifications().await[1]));
    let read = sam.patch(&path, json!({ "read": true })).await.expect(200);
    assert_includes(&read, json!({ "read": true, "commentId": comment["id"] }));
    assert_eq!(fetch_unread_count(&sam).await, 1);

    sam.post("/notifications/read-all", json!({})).await.expect(204);
    assert_eq!(fetch_unread_count(&sam).await, 0);
    assert_eq!(fetch_unread_count(&project.admin).await, 1);
}

#[tokio::test]
async fn notification_outlives_its_item() {
    let (project, sam, comment) = start_with_mention().await;

    project.admin.delete_item(&json!({ "id": comment["itemId"] })).await.expect(204);

    let expected = json!({ "isItemDeleted": true, "itemTitle": "Checkout", "excerpt": null });
    assert_includes(&sam.fetch_notifications().await[0], expected);
}

#[tokio::test]
async fn deleting_a_comment_withdraws_its_mentions() {
    let (project, sam, comment) = start_with_mention().await;

    project.admin.delete(&get_comment_path(&comment)).await.expect(204);

    assert_eq!(sam.fetch_notifications().await, json!([]));
}

#[tokio::test]
async fn removed_member_loses_the_workspaces_notifications() {
    let (project, sam, _) = start_with_mention().await;
    let path = format!("/notifications/{}", get_id(&sam.fetch_notifications().await[0]));

    project.admin.delete(&project.member_path(&sam)).await.expect(204);

    let page = sam.get("/notifications").await.expect(200);
    assert_includes(&page, json!({ "data": [], "unreadCount": 0 }));
    sam.patch(&path, json!({ "read": true })).await.expect_error(404, "not_found");
}
