use crate::support::*;

#[tokio::test]
async fn handshake_needs_a_valid_token() {
    let app = TestApp::start().await;

    assert_eq!(app.anonymous().try_open_socket().await.err(), Some(401));
}

#[tokio::test]
async fn heartbeat_answer_has_the_versions_of_the_users_projects() {
    let project = TestProject::start().await;
    project.create_unrelated().await;
    let mut socket = project.admin.open_socket().await;
    project.create_story(json!({})).await;

    socket.send_heartbeat().await;

    let expected = json!({ "type": "heartbeat", "projectId": null, "version": null, "data": { "versions": { &project.id: 2 } } });
    assert_eq!(socket.receive_type("heartbeat").await, expected);
}

#[tokio::test]
async fn each_item_write_sends_its_record_with_the_next_version() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    let story = project.create_story(json!({})).await;
    let expected =
        json!({ "type": "item.created", "projectId": project.id, "version": 2, "data": story });
    assert_eq!(socket.receive_type("item.created").await, expected);

    let updated = project.update_item(&story, json!({ "title": "New" })).await;
    assert_includes(
        &socket.receive_type("item.updated").await,
        json!({ "version": 3, "data": updated }),
    );

    project.admin.delete_item(&story).await.expect(204);
    assert_includes(
        &socket.receive_type("item.deleted").await,
        json!({ "version": 4, "data": { "id": story["id"] } }),
    );
}

#[tokio::test]
async fn sprint_and_project_writes_send_their_records() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    let sprint = project.create_sprint("S").await;
    assert_eq!(socket.receive_type("sprint.created").await["data"], sprint);

    let started = project.start_sprint(&sprint).await.expect(200);
    assert_eq!(socket.receive_type("sprint.updated").await["data"], started);

    let renamed = project.admin.patch(&project.path(), json!({ "name": "New" })).await.expect(200);
    assert_includes(
        &socket.receive_type("project.updated").await,
        json!({ "version": 4, "data": renamed }),
    );
}

#[tokio::test]
async fn activity_is_sent_as_the_feed_lists_it() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    project.create_story(json!({})).await;

    assert_eq!(
        socket.receive_type("activity.added").await["data"],
        project.fetch_activity("").await["data"][0]
    );
}

#[tokio::test]
async fn write_to_several_records_sends_one_project_changed() {
    let project = TestProject::start().await;
    let story = project.create_story(json!({})).await;
    project.create_task(&story).await;
    let mut socket = project.admin.open_socket().await;

    let version = project.admin.delete_item(&story).await.project_version();

    let message = socket.receive_matching(|message| message["version"] == version).await;
    assert_includes(&message, json!({ "type": "project.changed", "data": null }));
}

#[tokio::test]
async fn outsider_receives_nothing_from_the_project() {
    let project = TestProject::start().await;
    let other = project.create_unrelated().await;
    let mut socket = other.admin.open_socket().await;

    project.create_story(json!({})).await;
    other.create_story(json!({})).await;

    assert_eq!(socket.receive_event().await["projectId"], other.id);
}

#[tokio::test]
async fn removed_member_is_told_and_then_receives_nothing() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    let mut socket = sam.open_socket().await;

    project.admin.delete(&project.member_path(&sam)).await.expect(204);
    assert_eq!(
        socket.receive_type("project.removed").await["data"],
        json!({ "reason": "membership_ended" })
    );

    project.create_story(json!({})).await;
    let body = json!({ "workspaceId": sam.create_workspace("Own").await["id"], "name": "Own", "key": "OWN" });
    let own_project = sam.post("/projects", body).await.expect(201);
    assert_eq!(socket.receive_event().await["projectId"], own_project["id"]);
}

#[tokio::test]
async fn project_deletion_is_announced() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    project.admin.delete(&project.path()).await.expect(204);

    let expected = json!({ "projectId": project.id, "data": { "reason": "deleted" } });
    assert_includes(&socket.receive_type("project.removed").await, expected);
}

#[tokio::test]
async fn expired_session_closes_with_4401() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    project.app.clock.advance_days(30);
    socket.send_heartbeat().await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn write_reaches_a_socket_on_another_instance() {
    let project = TestProject::start().await;
    let instance = project.app.start_instance().await;
    let mut socket = project.admin.with_address(instance.address).open_socket().await;

    let story = project.create_story(json!({})).await;

    assert_eq!(socket.receive_type("item.created").await["data"], story);
}

#[tokio::test]
async fn logout_closes_a_socket_on_another_instance_with_4401() {
    let project = TestProject::start().await;
    let instance = project.app.start_instance().await;
    let mut socket = project.admin.with_address(instance.address).open_socket().await;

    project.admin.post("/auth/logout", json!({})).await.expect(204);

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn shutdown_closes_sockets_with_1001() {
    let project = TestProject::start().await;
    let instance = project.app.start_instance().await;
    let mut socket = project.admin.with_address(instance.address).open_socket().await;

    instance.stop().await;

    assert_eq!(socket.wait_for_close().await, Some(1001));
}

#[tokio::test]
async fn delivery_resumes_with_a_heartbeat_after_a_database_outage() {
    let project = TestProject::start().await;
    let mut socket = project.admin.open_socket().await;

    project.app.database.stop().await;
    project.app.database.resume().await;

    socket.receive_type("heartbeat").await;
    let story = project.create_story(json!({})).await;
    assert_eq!(socket.receive_type("item.created").await["data"], story);
}

#[tokio::test]
async fn slow_socket_is_dropped_while_another_keeps_receiving() {
    let project = TestProject::start().await;
    let mut slow_socket = project.admin.open_socket().await;
    let mut socket = project.admin.open_socket().await;

    // Enough to fill the kernel's buffers, and then the server's queue.
    for _ in 0..220 {
        project.create_story(json!({ "description": "😀".repeat(20_000) })).await;
        socket.receive_type("item.created").await;
        socket.send_heartbeat().await;
    }

    assert_ne!(slow_socket.wait_for_close().await, Some(1000));
}
