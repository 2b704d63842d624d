//! The points of each sprint and release, day by day.
//!
//! A scope (a sprint or a release) starts at zero, and every write adds its difference, so the
//! latest snapshot always equals the sum over the scope's stories. Closing a sprint
//! freezes its snapshots.

use std::{
    collections::HashMap,
    ops::{AddAssign, Neg},
};

use chrono::NaiveDate;
use serde::{Serialize, Serializer};
use serde_json::json;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    items::{Item, Status},
    project_transaction::ProjectTransaction,
    projects::Project,
    state::AppState,
};

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Points {
    pub remaining: i32,
    pub total: i32,
}

impl Points {
    /// What one item contributes. Only stories have an `estimate`, and "?" counts as 0.
    pub fn from_estimate(estimate: Option<i32>, status: Status) -> Self {
        let total = estimate.unwrap_or(0);
        Self { remaining: if status.is_finished() { 0 } else { total }, total }
    }

    pub fn done(self) -> i32 {
        self.total - self.remaining
    }
}

impl AddAssign for Points {
    fn add_assign(&mut self, other: Self) {
        self.remaining += other.remaining;
        self.total += other.total;
    }
}

impl Neg for Points {
    type Output = Self;

    fn neg(self) -> Self {
        Self { remaining: -self.remaining, total: -self.total }
    }
}

/// The differences that a transaction makes, by scope id. Its commit stores them.
#[derive(Default)]
pub(crate) struct SnapshotDeltas(HashMap<Uuid, Points>);

impl SnapshotDeltas {
    pub fn add_points(&mut self, scope_id: Uuid, points: Points) {
        *self.0.entry(scope_id).or_default() += points;
    }

    pub fn add_item(&mut self, item: &Item) {
        for scope_id in item.scope_ids() {
            self.add_points(scope_id, Points::from_estimate(item.points, item.status));
        }
    }

    pub fn subtract_item(&mut self, item: &Item) {
        for scope_id in item.scope_ids() {
            self.add_points(scope_id, -Points::from_estimate(item.points, item.status));
        }
    }
}

/// The non-zero differences, as the rows that `jsonb_to_recordset` reads.
impl Serialize for SnapshotDeltas {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let deltas = self.0.iter().filter(|(_, points)| **points != Points::default());
        serializer.collect_seq(deltas.map(|(scope_id, points)| {
            json!({ "scope_id": scope_id, "remaining": points.remaining, "total": points.total })
        }))
    }
}

pub(crate) struct Snapshot {
    pub date: NaiveDate,
    pub points: Points,
}

/// Returns the snapshots of a sprint or release, oldest first.
pub(crate) async fn select_snapshots(
    executor: impl PgExecutor<'_>,
    scope_id: Uuid,
) -> sqlx::Result<Vec<Snapshot>> {
    sqlx::query!(
        "SELECT date, remaining_points, total_points FROM points_snapshots
         WHERE scope_id = $1 ORDER BY date",
        scope_id,
    )
    .map(|row| Snapshot {
        date: row.date,
        points: Points { remaining: row.remaining_points, total: row.total_points },
    })
    .fetch_all(executor)
    .await
}

/// Deletes the snapshots of a sprint or release, and the differences recorded for it so far.
pub(crate) async fn delete_snapshots(
    transaction: &mut ProjectTransaction,
    scope_id: Uuid,
) -> sqlx::Result<()> {
    transaction.snapshot_deltas.0.remove(&scope_id);
    sqlx::query!("DELETE FROM points_snapshots WHERE scope_id = $1", scope_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

/// On the day's first pull, writes the day's snapshot of the active sprint and the open releases.
pub(crate) async fn write_daily_snapshots(state: &AppState, project: &Project) -> sqlx::Result<()> {
    let today = project.to_local_date(state.clock.now());
    if project.snapshot_date >= Some(today) {
        return Ok(());
    }
    let mut transaction = state.pool.begin().await?;
    // The lock keeps a write from changing the copied row. A pull never waits for it: when the
    // project is locked, a later pull writes the snapshots.
    let claimed = sqlx::query!(
        "UPDATE projects SET snapshot_date = $2
         WHERE id = (SELECT id FROM projects WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)",
        project.id,
        today,
    )
    .execute(&mut *transaction)
    .await?;
    if claimed.rows_affected() > 0 {
        sqlx::query!(
            "INSERT INTO points_snapshots (scope_id, date, project_id, remaining_points, total_points)
             SELECT scope.id, $2, $1, latest.remaining_points, latest.total_points
             FROM (SELECT id FROM sprints WHERE project_id = $1 AND state = 'active'
                   UNION ALL
                   SELECT id FROM releases WHERE project_id = $1 AND state = 'open') AS scope,
                  LATERAL (SELECT * FROM points_snapshots WHERE scope_id = scope.id
                           ORDER BY date DESC LIMIT 1) AS latest
             WHERE latest.date < $2",
            project.id,
            today,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await
}
