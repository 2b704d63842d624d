use proptest::{
    collection::vec,
    option,
    prelude::*,
    sample::{Index, select},
    test_runner::{Config, RngSeed, TestRunner},
};

use crate::support::*;

const COMPARED_FIELDS: [&str; 9] = [
    "type",
    "title",
    "description",
    "status",
    "points",
    "severity",
    "assigneeId",
    "parent",
    "release",
];

#[tokio::test]
async fn member_exports_cells_that_look_like_formulas_as_text() {
    let project = TestProject::start().await;
    let sam = project.add_member("Sam").await;
    project.create_story(json!({ "title": "=1+1", "description": "@home" })).await;

    let file = project.export_csv(&sam).await;

    assert!(file.contains(r#""WEB-1","Story","'=1+1","'@home","To do""#), "{file}");
}

#[tokio::test]
async fn export_of_another_workspace_is_not_found() {
    let project = TestProject::start().await;
    let unrelated = project.create_unrelated().await;

    project.admin.get(&format!("{}/export", unrelated.path())).await.expect_error(404, "not_found");
}

#[derive(Clone, Debug)]
struct ItemSeed {
    /// 0 is a story, 1 an issue, and 2 a task if a story exists.
    kind: u8,
    title: String,
    description: String,
    rank: String,
    /// Selects the status, the points, the severity and the story.
    choices: [Index; 4],
    is_assigned: bool,
    release_index: Option<usize>,
}

/// Text made of what CSV, spreadsheets and the importer treat specially.
fn generate_text(extra_fragments: &'static [&'static str]) -> impl Strategy<Value = String> {
    const FRAGMENTS: [&str; 17] = [
        "=", "+", "-", "@", "'", "\"", ",", ";", "|", " ", "\t", "Title", "Total", "1,000", "é",
        "中", "😀",
    ];
    vec(select([&FRAGMENTS, extra_fragments].concat()), 0..5).prop_map(|parts| parts.concat())
}

prop_compose! {
    fn generate_item_seed()(
        kind in 0..3_u8,
        title in generate_text(&[]).prop_filter("title is blank", |title| !title.trim().is_empty()),
        description in generate_text(&["\n", "\n\n", "\nTitle,Status\n"]),
        rank in "a[0-9A-Za-z]",
        choices in any::<[Index; 4]>(),
        is_assigned in any::<bool>(),
        release_index in option::of(0..2_usize),
    ) -> ItemSeed {
        ItemSeed { kind, title, description, rank, choices, is_assigned, release_index }
    }
}

async fn create_items(project: &TestProject, seeds: &[ItemSeed]) {
    let releases = [project.create_release("1.0").await, project.create_release("=2; \"b\"").await];
    let mut story_ids = Vec::new();
    for seed in seeds {
        let [status, points, severity, story] = seed.choices;
        let release_id = seed.release_index.map(|index| &releases[index]["id"]);
        let typed_fields = match seed.kind {
            1 => json!({
                "type": "issue",
                "status": status.get(&["open", "in_progress", "fixed", "closed"]),
                "severity": severity.get(&["low", "medium", "high", "critical"]),
                "releaseId": release_id,
            }),
            2 if !story_ids.is_empty() => {
                json!({ "type": "task", "parentId": story.get(&story_ids) })
            }
            _ => json!({
                "points": points.get(&[None, Some(0), Some(1), Some(5), Some(21)]),
                "releaseId": release_id,
            }),
        };
        let fields = json!({
            "title": seed.title,
            "description": seed.description,
            "rank": seed.rank,
            "status": status.get(&["todo", "in_progress", "done"]),
            "assigneeId": seed.is_assigned.then_some(&project.admin.user_id),
        });
        let item = project.post_item(merge(fields, typed_fields)).await.expect(201);
        if item["type"] == "story" {
            story_ids.push(item["id"].clone());
        }
    }
}

#[test]
fn export_imports_into_a_new_project_as_the_same_items_in_the_same_order() {
    let config = Config {
        cases: 16,
        rng_seed: RngSeed::Fixed(7),
        failure_persistence: None,
        ..Config::default()
    };

    let result = TestRunner::new(config).run(&vec(generate_item_seed(), 1..25), |seeds| {
        // Dropping the runtime stops this case's server and frees its database connections.
        tokio::runtime::Runtime::new().unwrap().block_on(async {
            let original = TestProject::start().await;
            let copy = original.create_sibling().await;
            create_items(&original, &seeds).await;

            let report = copy.import_csv(&original.export_csv(&original.admin).await).await;

            prop_assert_eq!(&report["rows"], &json!([]));
            prop_assert_eq!(
                copy.list_item_fields(&COMPARED_FIELDS).await,
                original.list_item_fields(&COMPARED_FIELDS).await
            );
            Ok(())
        })
    });

    result.unwrap();
}
