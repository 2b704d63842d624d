use crate::support::*;

/// Creates a story for each title, at the bottom.
async fn create_stories<const N: usize>(project: &TestProject, titles: [&str; N]) -> [Value; N] {
    let mut stories = Vec::new();
    for title in titles {
        stories.push(project.create_story(json!({ "title": title })).await);
    }
    stories.try_into().unwrap()
}

async fn fetch_ranked_titles(project: &TestProject) -> String {
    let mut items = project.pull(0).await["items"].as_array().unwrap().clone();
    items.sort_by(|left, right| left["rank"].as_str().cmp(&right["rank"].as_str()));
    items.iter().map(|item| item["title"].as_str().unwrap()).collect()
}

#[tokio::test]
async fn new_story_goes_to_the_bottom_after_a_move_to_the_top() {
    let project = TestProject::start().await;
    let [_, _, third] = create_stories(&project, ["A", "B", "C"]).await;
    project.update_item(&third, json!({ "rank": "Zz" })).await;

    let [last] = create_stories(&project, ["D"]).await;

    assert_eq!(last["rank"], "a2");
    assert_eq!(fetch_ranked_titles(&project).await, "CABD");
}

#[tokio::test]
async fn move_changes_one_record() {
    let project = TestProject::start().await;
    let [_, _, third] = create_stories(&project, ["A", "B", "C"]).await;
    let version = project.fetch_version().await;

    let moved = project.update_item(&third, json!({ "rank": "a0V" })).await;

    assert_eq!(project.pull(version).await["items"], json!([moved]));
}

#[tokio::test]
async fn two_drops_into_one_gap_leave_room_for_a_third() {
    let project = TestProject::start().await;
    let [_, _, c, d, e] = create_stories(&project, ["A", "B", "C", "D", "E"]).await;

    let first =
        project.admin.with_client_id().patch_item(&c, json!({ "rank": "a0V" })).await.expect(200);
    let second =
        project.admin.with_client_id().patch_item(&d, json!({ "rank": "a0V" })).await.expect(200);
    let between =
        furlong_server::rank::generate_key_between(first["rank"].as_str(), second["rank"].as_str());
    project.update_item(&e, json!({ "rank": between })).await;

    assert_eq!(fetch_ranked_titles(&project).await, "ACEDB");
}

#[tokio::test]
async fn create_with_a_colliding_rank_lands_after_its_holder() {
    let project = TestProject::start().await;
    let [first, _] = create_stories(&project, ["A", "B"]).await;

    project.create_story(json!({ "title": "C", "rank": first["rank"] })).await;

    assert_eq!(fetch_ranked_titles(&project).await, "ACB");
}
