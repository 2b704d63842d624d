//! The sprint record, and the rules that need no database.

use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    plans::{Plan, PlanTarget},
    validation::{parse_text, validate_date},
};

const GOAL_LENGTH: RangeInclusive<usize> = 0..=200;
/// Counts the start date and the end date, as the app does.
const MAX_SPRINT_DAYS: i64 = 366;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "sprint_state", rename_all = "snake_case")]
pub enum SprintState {
    Planned,
    Active,
    Closed,
}

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Sprint {
    pub id: Uuid,
    pub project_id: Uuid,
    pub name: String,
    pub goal: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub state: SprintState,
    #[schema(required)]
    pub started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
    /// Null until the sprint starts.
    #[schema(required)]
    pub committed_points: Option<i32>,
    /// Null until the sprint closes.
    #[schema(required)]
    pub total_points: Option<i32>,
    /// Null until the sprint closes.
    #[schema(required)]
    pub done_points: Option<i32>,
    #[serde(skip)]
    pub started_on: Option<NaiveDate>,
    #[serde(skip)]
    pub closed_on: Option<NaiveDate>,
}

impl Sprint {
    pub fn is_closed(&self) -> bool {
        self.state == SprintState::Closed
    }

    pub fn require_not_closed(&self) -> ApiResult<()> {
        if self.is_closed() {
            return Err(ApiError::unprocessable(
                "sprint_closed",
                format!("sprint {:?} is closed", self.name),
            ));
        }
        Ok(())
    }

    pub fn as_plan(&self) -> Plan<'_> {
        Plan { target: PlanTarget::Sprint, id: self.id, name: &self.name }
    }
}

pub fn parse_goal(goal: Option<String>) -> ApiResult<String> {
    parse_text("goal", &goal.unwrap_or_default(), GOAL_LENGTH)
}

pub fn validate_dates(start_date: NaiveDate, end_date: NaiveDate) -> ApiResult<()> {
    validate_date("startDate", start_date)?;
    validate_date("endDate", end_date)?;
    let day_count = (end_date - start_date).num_days() + 1;
    if (2..=MAX_SPRINT_DAYS).contains(&day_count) {
        return Ok(());
    }
    let message =
        format!("startDate to endDate must span 2 to {MAX_SPRINT_DAYS} days, got {day_count}");
    Err(ApiError::unprocessable("invalid_dates", message).with_field("endDate"))
}
