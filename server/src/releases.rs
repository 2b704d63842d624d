use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::changes::VersionRange;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "release_state", rename_all = "snake_case")]
pub enum ReleaseState {
    Open,
    Released,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Release {
    pub id: Uuid,
    pub project_id: Uuid,
    pub name: String,
    pub start_date: NaiveDate,
    #[schema(required)]
    pub due_date: Option<NaiveDate>,
    pub state: ReleaseState,
    #[schema(required)]
    pub released_at: Option<DateTime<Utc>>,
}

pub async fn find_release(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Release>> {
    sqlx::query_as!(
        Release,
        r#"SELECT id, project_id, name, start_date, due_date, state AS "state: ReleaseState", released_at
           FROM releases WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
    .map(|release| release.filter(|release| release.project_id == project_id))
}

pub async fn select_changed_releases(
    executor: impl PgExecutor<'_>,
    range: VersionRange,
) -> sqlx::Result<Vec<Release>> {
    sqlx::query_as!(
        Release,
        r#"SELECT id, project_id, name, start_date, due_date, state AS "state: ReleaseState", released_at
           FROM releases WHERE project_id = $1 AND version > $2 AND version <= $3"#,
        range.project_id,
        range.after,
        range.through,
    )
    .fetch_all(executor)
    .await
}
