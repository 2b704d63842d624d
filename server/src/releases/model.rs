//! The release record, and the rules that need no database.

use chrono::{DateTime, Months, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    plans::{Plan, PlanTarget},
    validation::validate_date,
};

const MAX_RELEASE_YEARS: u32 = 10;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "release_state", rename_all = "snake_case")]
pub enum ReleaseState {
    Open,
    Released,
}

#[derive(Clone, PartialEq, Serialize, ToSchema)]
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
    #[serde(skip)]
    pub released_on: Option<NaiveDate>,
}

impl Release {
    pub fn is_released(&self) -> bool {
        self.state == ReleaseState::Released
    }

    pub fn require_open(&self) -> ApiResult<()> {
        if self.is_released() {
            return Err(ApiError::unprocessable(
                "release_released",
                format!("release {:?} is released", self.name),
            ));
        }
        Ok(())
    }

    pub fn as_plan(&self) -> Plan<'_> {
        Plan { target: PlanTarget::Release, id: self.id, name: &self.name }
    }

    pub fn validate_dates(&self) -> ApiResult<()> {
        validate_date("startDate", self.start_date)?;
        let Some(due_date) = self.due_date else { return Ok(()) };
        validate_date("dueDate", due_date)?;
        let latest_date = self.start_date + Months::new(12 * MAX_RELEASE_YEARS);
        if (self.start_date..=latest_date).contains(&due_date) {
            return Ok(());
        }
        let message =
            format!("dueDate must be from {} to {latest_date}, got {due_date}", self.start_date);
        Err(ApiError::unprocessable("invalid_dates", message).with_field("dueDate"))
    }
}
