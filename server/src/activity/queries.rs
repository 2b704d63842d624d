use sqlx::PgExecutor;
use uuid::Uuid;

use super::{Activity, ActivityFilter, ActivityKind};
use crate::{items::ItemType, pagination::PageQuery, plans::PlanTarget};

pub async fn find_activity(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Activity>> {
    Ok(select_activities(executor, &[id]).await?.pop())
}

/// Returns the activities that have one of `ids`, newest first.
pub async fn select_activities(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Activity>> {
    sqlx::query_as!(
        Activity,
        r#"SELECT activities.id, activities.project_id, item_id, type AS "item_type: ItemType",
                  number AS item_number, title AS item_title, actor_id, display_name AS actor_name,
                  kind AS "kind: ActivityKind", from_value AS "from", to_value AS "to",
                  plan_target AS "plan_target: PlanTarget", at, position
           FROM activities JOIN items ON items.id = item_id JOIN users ON users.id = actor_id
           WHERE activities.id = ANY ($1)
           ORDER BY position DESC"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn select_page_ids(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
    filter: &ActivityFilter,
    page: &PageQuery,
) -> sqlx::Result<Vec<Uuid>> {
    let scope_ids: Vec<Uuid> = filter.sprint_id.into_iter().chain(filter.release_id).collect();
    let item_type = filter.board.map(|board| board.to_item_type());
    let query = if scope_ids.is_empty() {
        sqlx::query_scalar!(
            "SELECT activities.id FROM activities JOIN items ON items.id = item_id
             WHERE activities.project_id = $1 AND position < $2
               AND ($3::item_type IS NULL OR type = $3) AND ($4::uuid IS NULL OR item_id = $4)
             ORDER BY position DESC LIMIT $5",
            project_id,
            page.before_position(),
            item_type as Option<ItemType>,
            filter.item_id,
            page.row_limit(),
        )
    } else {
        // The planner assumes that a scope's activity is spread over the project's history, and
        // would walk through all of it to reach an old sprint. MATERIALIZED forces the GIN index.
        sqlx::query_scalar!(
            "WITH scoped AS MATERIALIZED (
                 SELECT id, project_id, item_id, position FROM activities WHERE scope_ids @> $1
             )
             SELECT id FROM scoped
             WHERE project_id = $2 AND position < $3 AND ($4::uuid IS NULL OR item_id = $4)
               AND ($5::item_type IS NULL OR (SELECT type FROM items WHERE id = item_id) = $5)
             ORDER BY position DESC LIMIT $6",
            &scope_ids,
            project_id,
            page.before_position(),
            filter.item_id,
            item_type as Option<ItemType>,
            page.row_limit(),
        )
    };
    query.fetch_all(executor).await
}
