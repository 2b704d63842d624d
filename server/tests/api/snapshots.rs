use rand::{Rng, SeedableRng, rngs::StdRng, seq::IndexedRandom};

use crate::support::*;

/// Returns `(remaining, total)` of each stored snapshot of a sprint or release, oldest first.
async fn select_snapshots(project: &TestProject, scope: &Value) -> Vec<(i32, i32)> {
    sqlx::query_as("SELECT remaining_points, total_points FROM points_snapshots WHERE scope_id = $1 ORDER BY date")
        .bind(get_uuid(scope))
        .fetch_all(&mut project.app.database.connect().await)
        .await
        .unwrap()
}

#[tokio::test]
async fn first_pull_of_the_day_writes_a_snapshot_that_later_writes_update() {
    let project = TestProject::start().await;
    let (sprint, release) = (project.create_sprint("S").await, project.create_release("R").await);
    let story = project
        .create_story(json!({ "sprintId": sprint["id"], "releaseId": release["id"], "points": 5 }))
        .await;
    project.start_sprint(&sprint).await.expect(200);
    project.app.clock.advance_days(1);

    project.pull(0).await;
    assert_eq!(select_snapshots(&project, &sprint).await, [(5, 5), (5, 5)]);

    project.update_item(&story, json!({ "status": "done" })).await;
    assert_eq!(select_snapshots(&project, &sprint).await, [(5, 5), (0, 5)]);
    assert_eq!(select_snapshots(&project, &release).await, [(5, 5), (0, 5)]);
}

#[tokio::test]
async fn latest_snapshot_equals_the_sum_of_the_stories_after_random_edits() {
    let project = TestProject::start().await;
    let sprints = [project.create_sprint("S1").await, project.create_sprint("S2").await];
    let release = project.create_release("R").await;
    let edits = [
        json!({ "points": null }),
        json!({ "points": 13, "status": "done" }),
        json!({ "points": 3, "status": "todo" }),
        json!({ "sprintId": null, "releaseId": null }),
        json!({ "sprintId": sprints[0]["id"], "points": 5 }),
        json!({ "sprintId": sprints[1]["id"], "releaseId": release["id"], "points": 8 }),
    ];
    let mut random = StdRng::seed_from_u64(1);
    let mut stories = Vec::new();

    for step in 0..120 {
        let edit = edits.choose(&mut random).unwrap().clone();
        match (step % 10, stories.len()) {
            (0 | 1, _) => stories.push(project.create_story(edit).await),
            (9, count) => {
                project
                    .admin
                    .delete_item(&stories.swap_remove(random.random_range(0..count)))
                    .await
                    .expect(204);
                project.app.clock.advance_days(1);
            }
            _ => _ = project.update_item(stories.choose(&mut random).unwrap(), edit).await,
        }
    }

    let items = project.pull(0).await["items"].as_array().unwrap().clone();
    for (field, scope) in
        [("sprintId", &sprints[0]), ("sprintId", &sprints[1]), ("releaseId", &release)]
    {
        let sum_points = |include_done: bool| {
            let counted = items.iter().filter(|item| {
                item[field] == scope["id"] && (include_done || item["status"] != "done")
            });
            counted.filter_map(|item| item["points"].as_i64()).sum::<i64>() as i32
        };
        assert_eq!(
            select_snapshots(&project, scope).await.pop(),
            Some((sum_points(false), sum_points(true)))
        );
    }
}
