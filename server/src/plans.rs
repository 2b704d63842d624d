//! What sprints and releases have in common: items are planned into them.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    items::{self, Selection},
    project_transaction::{ProjectTransaction, WriteResponse},
    realtime::Event,
    snapshots,
    tombstones::{self, RecordType},
};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan_target", rename_all = "snake_case")]
pub enum PlanTarget {
    Sprint,
    Release,
}

/// A sprint or a release.
#[derive(Clone, Copy)]
pub struct Plan<'a> {
    pub target: PlanTarget,
    pub id: Uuid,
    pub name: &'a str,
}

/// Unplans the items of `plan`, deletes it and commits. Admins only.
pub async fn delete_plan(
    mut transaction: ProjectTransaction,
    plan: Plan<'_>,
) -> ApiResult<WriteResponse> {
    transaction.role.require_admin()?;
    items::move_planned_items(&mut transaction, plan, None, Selection::All).await?;
    snapshots::delete_snapshots(&mut transaction, plan.id).await?;
    let (statement, record_type, event) = match plan.target {
        PlanTarget::Sprint => (
            sqlx::query!("DELETE FROM sprints WHERE id = $1", plan.id),
            RecordType::Sprint,
            Event::SprintDeleted(plan.id),
        ),
        PlanTarget::Release => (
            sqlx::query!("DELETE FROM releases WHERE id = $1", plan.id),
            RecordType::Release,
            Event::ReleaseDeleted(plan.id),
        ),
    };
    statement.execute(transaction.connection()).await?;
    tombstones::insert_tombstones(&mut transaction, record_type, &[plan.id]).await?;
    transaction.record_change(event);
    transaction.commit_without_content().await
}
