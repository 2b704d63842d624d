//! Changes to many items, each made in one statement.

use uuid::Uuid;

use super::{Item, ItemType, Status};
use crate::{
    activity::{ActivityKind, NewActivity},
    plans::{Plan, PlanTarget},
    project_transaction::ProjectTransaction,
    realtime::Event,
    snapshots::Points,
    workspace_transaction::WorkspaceTransaction,
};

#[derive(PartialEq)]
pub enum Selection {
    All,
    /// Unfinished stories with all their tasks, and unresolved issues.
    Unfinished,
}

/// Moves items from one sprint or release to another of the same kind, or unplans them.
pub async fn move_planned_items(
    transaction: &mut ProjectTransaction,
    from: Plan<'_>,
    to: Option<Plan<'_>>,
    selection: Selection,
) -> sqlx::Result<()> {
    let field = match from.target {
        PlanTarget::Sprint => "sprintId",
        PlanTarget::Release => "releaseId",
    };
    let moved_items = sqlx::query!(
        r#"UPDATE items
           SET sprint_id = CASE WHEN $3 = 'sprintId' THEN $2 ELSE sprint_id END,
               release_id = CASE WHEN $3 = 'releaseId' THEN $2 ELSE release_id END,
               updated_at = next_updated_at(updated_at, $5),
               field_changes = field_changes || build_field_change($3, next_updated_at(updated_at, $5), $6, $7),
               version = $8
           WHERE (($3 = 'sprintId' AND sprint_id = $1) OR ($3 = 'releaseId' AND release_id = $1))
             AND ($4 OR NOT is_finished(coalesce(
                 (SELECT story.status FROM items AS story WHERE story.id = items.parent_id), status)))
           RETURNING id, type AS "item_type: ItemType", status AS "status: Status", points,
                     sprint_id, release_id"#,
        from.id,
        to.map(|plan| plan.id),
        field,
        selection == Selection::All,
        transaction.now,
        transaction.user_id,
        transaction.client.id,
        transaction.next_version(),
    )
    .fetch_all(transaction.connection())
    .await?;

    for item in moved_items {
        transaction.record_change(Event::ItemUpdated);
        let points = Points::from_estimate(item.points, item.status);
        transaction.snapshot_deltas.add_points(from.id, -points);
        if let Some(to) = to {
            transaction.snapshot_deltas.add_points(to.id, points);
        }
        if item.item_type != ItemType::Task {
            let scope_ids = [Some(from.id), item.sprint_id, item.release_id].into_iter().flatten();
            let activity = NewActivity::new(ActivityKind::Planned, item.id, scope_ids)
                .with_plan_target(from.target)
                .with_values(Some(from.name), to.map(|plan| plan.name));
            transaction.record_activity(activity);
        }
    }
    Ok(())
}

/// Gives the tasks of `story` its sprint.
pub async fn move_tasks_with_story(
    transaction: &mut ProjectTransaction,
    story: &Item,
) -> sqlx::Result<()> {
    let moved = sqlx::query!(
        "UPDATE items
         SET sprint_id = $2, updated_at = next_updated_at(updated_at, $3),
             field_changes = field_changes || build_field_change('sprintId', next_updated_at(updated_at, $3), $4, $5),
             version = $6
         WHERE parent_id = $1",
        story.id,
        story.sprint_id,
        transaction.now,
        transaction.user_id,
        transaction.client.id,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    if moved.rows_affected() > 0 {
        transaction.record_change(Event::ProjectChanged);
    }
    Ok(())
}

/// Unassigns the unfinished items of `assignee_id` in the whole workspace. Call it after
/// `record_member_change`, whose versions it stamps.
pub async fn unassign_unfinished_items(
    transaction: &mut WorkspaceTransaction,
    assignee_id: Uuid,
    actor_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE items
         SET assignee_id = NULL, updated_at = next_updated_at(updated_at, $3),
             field_changes = field_changes || build_field_change('assigneeId', next_updated_at(updated_at, $3), $4, NULL),
             version = projects.version
         FROM projects
         WHERE projects.id = project_id AND workspace_id = $1
           AND assignee_id = $2 AND NOT is_finished(status)",
        transaction.workspace_id,
        assignee_id,
        transaction.now,
        actor_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
