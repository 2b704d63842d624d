use crate::support::*;

async fn add_named_member(project: &TestProject, login: &str, display_name: &str) -> TestClient {
    let member = project.add_member(login).await;
    member.patch("/me", json!({ "displayName": display_name })).await.expect(200);
    member
}

#[tokio::test]
async fn typed_name_notifies_sam_and_not_samantha() {
    let project = TestProject::start().await;
    let (sam, samantha) = (project.add_member("Sam").await, project.add_member("Samantha").await);
    let story = project.create_story(json!({})).await;

    project.admin.create_comment(&story, "@Sam, see this").await;

    assert_eq!(pluck(&sam.fetch_notifications().await, "kind"), json!(["mention"]));
    assert_eq!(samantha.fetch_notifications().await, json!([]));
}

#[tokio::test]
async fn typed_name_must_be_a_whole_word_that_identifies_one_member() {
    let project = TestProject::start().await;
    let lee = add_named_member(&project, "lee", "Kim Lee").await.user_id;
    add_named_member(&project, "park", "Kim Park").await;
    let emile = add_named_member(&project, "emile", "Émile Zola").await.user_id;
    let story = project.create_story(json!({})).await;

    for (body, expected) in [
        ("@kim lee!", json!([lee])),
        ("(@éMILE's idea) @Émile Zola", json!([emile])),
        ("@Kim", json!([])),
        ("@Kim Leeds", json!([])),
        ("@Émiles @Émile2 @Zola @", json!([])),
        ("mail@Émile 1@Émile é@Émile", json!([])),
    ] {
        let comment = project.admin.create_comment(&story, body).await;
        assert_eq!(comment["mentions"], expected, "{body}");
    }
}

#[tokio::test]
async fn picked_member_stays_mentioned_until_their_name_is_edited_out() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    add_named_member(&project, "other", "Sam").await;
    let story = project.create_story(json!({})).await;
    let fields = json!({ "body": "@Sam look", "mentions": [sam.user_id, sam.user_id] });

    let comment = project.admin.post_comment(&story, fields).await.expect(201);
    let kept = project.admin.edit_comment(&comment, "@Sam, look").await.expect(200);
    let removed = project.admin.edit_comment(&comment, "Look").await.expect(200);

    assert_eq!(comment["mentions"], json!([sam.user_id]));
    assert_eq!(kept["mentions"], json!([sam.user_id]));
    assert_eq!(removed["mentions"], json!([]));
}

#[tokio::test]
async fn outsider_and_removed_member_are_not_mentioned() {
    let project = TestProject::start().await;
    let (sam, olga) = (project.add_member("Sam").await, project.create_unrelated().await.admin);
    project.admin.delete(&project.member_path(&sam)).await.expect(204);
    let story = project.create_story(json!({})).await;
    let fields = json!({ "body": "@Sam @Olga", "mentions": [sam.user_id, olga.user_id] });

    let comment = project.admin.post_comment(&story, fields).await.expect(201);

    assert_eq!(comment["mentions"], json!([]));
}

#[tokio::test]
async fn comment_notifies_each_person_once_across_edits_and_never_its_author() {
    let project = TestProject::start().await;
    let (sam, kim) = (project.add_member("Sam").await, project.add_member("Kim").await);
    let story = project.create_story(json!({})).await;

    let comment = project.admin.create_comment(&story, "@Sam @Sam @Ada").await;
    project.admin.edit_comment(&comment, "@Kim").await.expect(200);
    project.admin.edit_comment(&comment, "@Sam @Kim").await.expect(200);

    for member in [sam, kim] {
        assert_eq!(pluck(&member.fetch_notifications().await, "commentId"), json!([comment["id"]]));
    }
    assert_eq!(project.admin.fetch_notifications().await, json!([]));
}
