use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::forecast::SprintPace;

const SPRINT_COUNT: i64 = 6;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SprintVelocity {
    sprint_id: Uuid,
    name: String,
    committed_points: i32,
    done_points: i32,
    #[serde(skip)]
    start_date: NaiveDate,
    #[serde(skip)]
    end_date: NaiveDate,
}

impl SprintVelocity {
    pub fn to_pace(&self) -> SprintPace {
        SprintPace {
            start_date: self.start_date,
            end_date: self.end_date,
            done_points: self.done_points,
        }
    }
}

/// Returns the project's last six closed sprints, oldest first.
pub async fn select_velocity(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
) -> sqlx::Result<Vec<SprintVelocity>> {
    let mut sprints = sqlx::query_as!(
        SprintVelocity,
        r#"SELECT id AS sprint_id, name, committed_points AS "committed_points!", done_points AS "done_points!",
                  start_date, end_date
           FROM sprints WHERE project_id = $1 AND state = 'closed'
           ORDER BY closed_at DESC, start_date DESC LIMIT $2"#,
        project_id,
        SPRINT_COUNT,
    )
    .fetch_all(executor)
    .await?;
    sprints.reverse();
    Ok(sprints)
}
