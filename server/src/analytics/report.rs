//! How a sprint's scope moved from its commitment to its result.
//!
//! committed + added - removed + reestimated = done + carried over.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{items::Status, sprints::Sprint};

/// A story that the sprint held at its start, holds now (or held at its close), or both.
pub struct SprintStory {
    id: Uuid,
    number: i32,
    title: String,
    is_committed: bool,
    committed_points: Option<i32>,
    /// `None` when the story has left the sprint.
    pub status: Option<Status>,
    pub points: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprintReport {
    /// The stories at the start, with their points at the start.
    committed: ReportFigure,
    added: ReportFigure,
    /// With their points at the start.
    removed: ReportFigure,
    /// The committed stories whose estimate changed. `points` is the net change.
    reestimated: ReportFigure,
    done: ReportFigure,
    /// The unfinished stories.
    carried_over: ReportFigure,
}

#[derive(Serialize, ToSchema)]
struct ReportFigure {
    points: i32,
    /// In number order.
    stories: Vec<ReportStory>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportStory {
    id: Uuid,
    number: i32,
    title: String,
    #[schema(required)]
    points: Option<i32>,
    /// The estimate at the start. Null except in `reestimated`.
    #[schema(required)]
    previous_points: Option<i32>,
}

impl SprintStory {
    fn to_report_story(&self, points: Option<i32>) -> ReportStory {
        let title = self.title.clone();
        ReportStory { id: self.id, number: self.number, title, points, previous_points: None }
    }
}

impl FromIterator<ReportStory> for ReportFigure {
    fn from_iter<I: IntoIterator<Item = ReportStory>>(stories: I) -> Self {
        let stories: Vec<_> = stories.into_iter().collect();
        let points = stories
            .iter()
            .map(|story| story.points.unwrap_or(0) - story.previous_points.unwrap_or(0))
            .sum();
        Self { points, stories }
    }
}

impl SprintReport {
    pub fn from_stories(stories: &[SprintStory]) -> Self {
        let committed = stories.iter().filter(|story| story.is_committed);
        let current = stories.iter().filter(|story| story.status.is_some());
        let is_done = |story: &&SprintStory| story.status.is_some_and(Status::is_finished);
        let as_committed = |story: &SprintStory| story.to_report_story(story.committed_points);
        let as_current = |story: &SprintStory| story.to_report_story(story.points);
        Self {
            committed: committed.clone().map(as_committed).collect(),
            added: current.clone().filter(|story| !story.is_committed).map(as_current).collect(),
            removed: committed.filter(|story| story.status.is_none()).map(as_committed).collect(),
            reestimated: current
                .clone()
                .filter(|story| story.is_committed && story.points != story.committed_points)
                .map(|story| ReportStory {
                    previous_points: story.committed_points,
                    ..as_current(story)
                })
                .collect(),
            done: current.clone().filter(is_done).map(as_current).collect(),
            carried_over: current.filter(|story| !is_done(story)).map(as_current).collect(),
        }
    }
}

/// Returns the sprint's stories in number order. Those of a closed sprint come from its result.
pub async fn select_sprint_stories(
    executor: impl PgExecutor<'_>,
    sprint: &Sprint,
) -> sqlx::Result<Vec<SprintStory>> {
    sqlx::query_as!(
        SprintStory,
        r#"SELECT item_id AS "id!", number AS "number!", coalesce(held.title, committed.title) AS "title!",
                  committed.sprint_id IS NOT NULL AS "is_committed!", committed.points AS "committed_points?",
                  held.status AS "status?: Status", held.points AS "points?"
           FROM (SELECT * FROM sprint_commitments WHERE sprint_id = $1) AS committed
           FULL JOIN (SELECT id AS item_id, number, title, status, points FROM items
                      WHERE sprint_id = $1 AND type = 'story' AND NOT $2
                      UNION ALL
                      SELECT item_id, number, title, status, points FROM sprint_result_items
                      WHERE sprint_id = $1 AND type = 'story') AS held USING (item_id, number)
           ORDER BY number"#,
        sprint.id,
        sprint.is_closed(),
    )
    .fetch_all(executor)
    .await
}
