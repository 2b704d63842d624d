use futures_util::future::join_all;
use reqwest::multipart::Form;
use tokio::{io::AsyncWriteExt, net::TcpStream};

use crate::support::*;

const MAX_BYTES: usize = 25 * 1024 * 1024;

async fn start_with_comment() -> (TestProject, Value) {
    let project = TestProject::start().await;
    let comment = project.admin.create_comment(&project.create_story(json!({})).await, "Hi").await;
    (project, comment)
}

/// Uploads a small file as the admin, and returns the attachment.
async fn attach_file(project: &TestProject, comment: &Value, file_name: &str) -> Value {
    let form = build_file_form(file_name, "content");
    let comment = project.admin.upload_attachment(comment, form).await.expect(201);
    comment["attachments"].as_array().unwrap().last().unwrap().clone()
}

fn get_download_path(attachment: &Value) -> String {
    format!("/attachments/{}", get_id(attachment))
}

/// Sends the start of an upload, and waits until the server has begun to store it.
async fn start_partial_upload(project: &TestProject, comment: &Value) -> TcpStream {
    let file_count = project.app.count_stored_files();
    let request = format!(
        "POST {}/attachments HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 10000\r\n\r\n\
         --b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.txt\"\r\n\r\nstart",
        get_comment_path(comment),
        project.admin.token,
    );
    let mut stream = TcpStream::connect(project.app.server.address).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    wait_until(async || project.app.count_stored_files() > file_count).await;
    stream
}

#[tokio::test]
async fn download_has_the_uploaded_name_and_bytes() {
    let (project, comment) = start_with_comment().await;
    let encoded_name = "r%C3%A9sum%C3%A9%20%E4%B8%AD%E6%96%87.txt";
    let bytes: Vec<u8> = (0..=255).cycle().take(200_000).collect();

    for (index, sent_name) in ["résumé 中文.txt", encoded_name].into_iter().enumerate() {
        let form = build_file_form(sent_name, bytes.clone());
        let updated = project.admin.upload_attachment(&comment, form).await.expect(201);
        let attachment = &updated["attachments"][index];
        let response = project.admin.download_file(&get_download_path(attachment)).await;

        assert_includes(attachment, json!({ "fileName": "résumé 中文.txt", "sizeBytes": 200_000 }));
        let headers = response.headers();
        assert_eq!(
            headers["Content-Disposition"],
            format!("attachment; filename*=UTF-8''{encoded_name}")
        );
        assert_eq!(headers["X-Content-Type-Options"], "nosniff");
        assert_eq!(headers["Content-Type"], "text/plain");
        assert!(response.bytes().await.unwrap() == bytes);
    }
}

#[tokio::test]
async fn file_name_loses_directories_and_control_characters() {
    let (project, comment) = start_with_comment().await;

    for (sent_name, expected) in [
        ("../../notes.txt", "notes.txt"),
        ("..%5Cnotes%0D%0A%00.txt", "notes.txt"),
        ("100% done.txt", "100% done.txt"),
    ] {
        assert_eq!(attach_file(&project, &comment, sent_name).await["fileName"], expected);
    }
}

#[tokio::test]
async fn file_of_exactly_25_mb_is_accepted() {
    let (project, comment) = start_with_comment().await;

    let form = build_file_form("large.bin", vec![7; MAX_BYTES]);
    let updated = project.admin.upload_attachment(&comment, form).await.expect(201);

    let response =
        project.admin.download_file(&get_download_path(&updated["attachments"][0])).await;
    assert_eq!(response.bytes().await.unwrap().len(), MAX_BYTES);
}

#[tokio::test]
async fn larger_file_gets_413_and_leaves_nothing_on_disk() {
    let (project, comment) = start_with_comment().await;

    for size_bytes in [MAX_BYTES + 1, 2 * MAX_BYTES] {
        let form = build_file_form("large.bin", vec![7; size_bytes]);
        project
            .admin
            .upload_attachment(&comment, form)
            .await
            .expect_error(413, "payload_too_large");
        assert_eq!(project.app.count_stored_files(), 0);
    }
}

#[tokio::test]
async fn concurrent_uploads_past_the_fifth_are_refused_and_leave_nothing_on_disk() {
    let (project, comment) = start_with_comment().await;
    let instance = project.app.start_instance().await;
    let clients = [project.admin.clone(), project.admin.with_address(instance.address)];

    let uploads = (clients.iter().cycle().take(8))
        .map(|client| client.upload_attachment(&comment, build_file_form("a.txt", "a")));
    let responses = join_all(uploads).await;

    let refusals = responses.iter().filter(|response| response.status != 201);
    let codes: Vec<_> = refusals.map(|response| &response.body["code"]).collect();
    assert_eq!(codes, ["too_many_attachments"; 3]);
    assert_eq!(project.app.count_stored_files(), 5);
}

#[tokio::test]
async fn repeated_id_stores_one_file_even_on_a_full_comment() {
    let (project, comment) = start_with_comment().await;
    for _ in 0..4 {
        attach_file(&project, &comment, "a.txt").await;
    }
    let id = Uuid::new_v4().to_string();
    let upload = || {
        project
            .admin
            .upload_attachment(&comment, build_file_form("b.txt", "b").text("id", id.clone()))
    };

    let (first, second) = tokio::join!(upload(), upload());

    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (200, 201));
    assert_eq!(second.body["attachments"][4]["id"], id);
    assert_eq!(project.app.count_stored_files(), 5);
}

#[tokio::test]
async fn invalid_form_is_refused_and_leaves_nothing_on_disk() {
    let (project, comment) = start_with_comment().await;

    for (form, field) in [
        (Form::new().text("other", "a"), "file"),
        (build_file_form("a.txt", "a").text("file", "b"), "file"),
        (build_file_form("a.txt", "a").text("id", "1"), "id"),
        (build_file_form("..", "a"), "fileName"),
        (build_file_form(&"a".repeat(256), "a"), "fileName"),
    ] {
        project.admin.upload_attachment(&comment, form).await.expect_invalid_field(field);
        assert_eq!(project.app.count_stored_files(), 0);
    }
}

#[tokio::test]
async fn disconnect_during_an_upload_removes_the_partial_file() {
    let (project, comment) = start_with_comment().await;

    drop(start_partial_upload(&project, &comment).await);

    wait_until(async || project.app.count_stored_files() == 0).await;
}

#[tokio::test]
async fn cleanup_removes_an_upload_only_once_it_is_abandoned() {
    let (project, comment) = start_with_comment().await;
    let _stream = start_partial_upload(&project, &comment).await;

    project.app.run_cleanup().await;
    assert_eq!(project.app.count_stored_files(), 1);

    project.app.clock.advance_days(1);
    project.app.run_cleanup().await;
    assert_eq!(project.app.count_stored_files(), 0);
}

#[tokio::test]
async fn cleanup_removes_the_files_of_deleted_comments_items_and_projects() {
    let (project, kept_comment) = start_with_comment().await;
    let kept = attach_file(&project, &kept_comment, "kept.txt").await;
    let sibling = project.create_sibling().await;
    let mut comments = Vec::new();
    for owner in [&project, &project, &sibling] {
        let comment = owner.admin.create_comment(&owner.create_story(json!({})).await, "Hi").await;
        attach_file(owner, &comment, "deleted.txt").await;
        comments.push(comment);
    }
    project.admin.delete(&get_comment_path(&comments[0])).await.expect(204);
    project.admin.delete_item(&json!({ "id": comments[1]["itemId"] })).await.expect(204);
    project.admin.delete(&sibling.path()).await.expect(204);

    project.app.clock.advance_days(1);
    project.app.run_cleanup().await;

    assert_eq!(project.app.count_stored_files(), 1);
    project.admin.get(&get_download_path(&kept)).await.expect(200);
}

#[tokio::test]
async fn removal_ends_downloads_and_comment_events() {
    let (project, comment) = start_with_comment().await;
    let path = get_download_path(&attach_file(&project, &comment, "a.txt").await);
    let sam = project.add_member("Sam").await;
    let mut socket = sam.open_socket().await;
    sam.get(&path).await.expect(200);

    project.admin.delete(&project.member_path(&sam)).await.expect(204);
    socket.receive_type("project.removed").await;
    project.admin.edit_comment(&comment, "@Sam secret").await.expect(200);

    sam.get(&path).await.expect_error(404, "not_found");
    // Events keep their order, so the edit would arrive before this one.
    let body = json!({ "workspaceId": sam.create_workspace("Own").await["id"], "name": "Own", "key": "OWN" });
    let own_project = sam.post("/projects", body).await.expect(201);
    assert_eq!(socket.receive_event().await["projectId"], own_project["id"]);
}
