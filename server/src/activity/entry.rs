//! The activity entries that a write records.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::plans::PlanTarget;

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "activity_kind", rename_all = "snake_case")]
pub enum ActivityKind {
    Created,
    StatusChanged,
    Commented,
    Planned,
    PointsChanged,
}

/// Serializes to the columns of `activities`.
#[derive(Serialize)]
pub struct NewActivity {
    pub id: Uuid,
    item_id: Uuid,
    kind: ActivityKind,
    from_value: Option<String>,
    to_value: Option<String>,
    plan_target: Option<PlanTarget>,
    scope_ids: Vec<Uuid>,
}

impl NewActivity {
    /// `scope_ids` are the sprints and releases whose feeds show the entry.
    pub fn new(
        kind: ActivityKind,
        item_id: Uuid,
        scope_ids: impl IntoIterator<Item = Uuid>,
    ) -> Self {
        let mut scope_ids: Vec<_> = scope_ids.into_iter().collect();
        scope_ids.sort_unstable();
        scope_ids.dedup();
        Self {
            id: Uuid::new_v4(),
            item_id,
            kind,
            from_value: None,
            to_value: None,
            plan_target: None,
            scope_ids,
        }
    }

    pub fn with_values<T: ToString>(self, from: Option<T>, to: Option<T>) -> Self {
        Self {
            from_value: from.map(|value| value.to_string()),
            to_value: to.map(|value| value.to_string()),
            ..self
        }
    }

    pub fn with_plan_target(self, plan_target: PlanTarget) -> Self {
        Self { plan_target: Some(plan_target), ..self }
    }
}
