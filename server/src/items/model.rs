//! The item record, and the rules that need no database.

use std::{fmt, ops::RangeInclusive};

use chrono::{DateTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ranking::validate_rank;
use crate::{
    error::{ApiError, ApiResult},
    validation::validate_text,
};

pub const TITLE_LENGTH: RangeInclusive<usize> = 1..=200;
pub const DESCRIPTION_LENGTH: RangeInclusive<usize> = 0..=20_000;
pub const POINT_VALUES: [i32; 8] = [0, 1, 2, 3, 5, 8, 13, 21];

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_type", rename_all = "snake_case")]
pub enum ItemType {
    Story,
    Task,
    Issue,
}

impl ItemType {
    /// The first is the status of a new item.
    pub fn allowed_statuses(self) -> &'static [Status] {
        match self {
            Self::Story | Self::Task => &[Status::Todo, Status::InProgress, Status::Done],
            Self::Issue => &[Status::Open, Status::InProgress, Status::Fixed, Status::Closed],
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_status", rename_all = "snake_case")]
#[schema(as = ItemStatus)]
pub enum Status {
    Todo,
    InProgress,
    Done,
    Open,
    Fixed,
    Closed,
}

impl Status {
    pub fn is_finished(self) -> bool {
        matches!(self, Self::Done | Self::Fixed | Self::Closed)
    }

    /// The `doneAt` of an item that takes this status at `now`, given its `previous` one.
    pub fn resolve_done_at(
        self,
        previous: Option<DateTime<Utc>>,
        now: DateTime<Utc>,
    ) -> Option<DateTime<Utc>> {
        self.is_finished().then(|| previous.unwrap_or(now))
    }
}

impl fmt::Display for Status {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_severity", rename_all = "snake_case")]
pub enum Severity {
    Low,
    Medium,
    High,
    Critical,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Item {
    pub id: Uuid,
    pub project_id: Uuid,
    #[serde(rename = "type")]
    pub item_type: ItemType,
    pub number: i32,
    pub title: String,
    pub description: String,
    pub status: Status,
    /// A fractional-index key. Items sort by `(rank, id)`, compared by byte.
    pub rank: String,
    #[schema(required)]
    pub assignee_id: Option<Uuid>,
    #[schema(required)]
    pub points: Option<i32>,
    #[schema(required)]
    pub severity: Option<Severity>,
    #[schema(required)]
    pub parent_id: Option<Uuid>,
    /// A task has the sprint of its story.
    #[schema(required)]
    pub sprint_id: Option<Uuid>,
    #[schema(required)]
    pub release_id: Option<Uuid>,
    pub created_by: Uuid,
    pub created_at: DateTime<Utc>,
    /// Strictly increasing. Send it back unchanged in a PATCH.
    #[serde(serialize_with = "serialize_microseconds")]
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub done_at: Option<DateTime<Utc>>,
    pub comment_count: i32,
    /// Present only on an item that came from a file.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub imported_at: Option<DateTime<Utc>>,
    /// The project's version when the item was read.
    #[serde(skip)]
    pub read_version: i64,
}

/// A fixed number of digits makes the strings sort like the instants.
fn serialize_microseconds<S: Serializer>(
    instant: &DateTime<Utc>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    serializer.serialize_str(&instant.to_rfc3339_opts(SecondsFormat::Micros, true))
}

impl Item {
    /// The ids of the item's sprint and release.
    pub(crate) fn scope_ids(&self) -> impl Iterator<Item = Uuid> + use<> {
        self.sprint_id.into_iter().chain(self.release_id)
    }

    /// Checks the limits, and that each field suits the item's type.
    pub(crate) fn validate(&self) -> ApiResult<()> {
        validate_text("title", &self.title, TITLE_LENGTH)?;
        validate_text("description", &self.description, DESCRIPTION_LENGTH)?;
        validate_rank(&self.rank)?;
        let allowed_statuses = self.item_type.allowed_statuses();
        if !allowed_statuses.contains(&self.status) {
            let names: Vec<_> = allowed_statuses.iter().map(Status::to_string).collect();
            let requirement = format!("must be one of {}, got {}", names.join(", "), self.status);
            return Err(ApiError::invalid_field("status", requirement));
        }
        if let Some(points) = self.points.filter(|points| !POINT_VALUES.contains(points)) {
            let requirement = format!("must be null or one of {POINT_VALUES:?}, got {points}");
            return Err(ApiError::invalid_field("points", requirement));
        }
        let (field, requirement) = match self.item_type {
            ItemType::Task | ItemType::Issue if self.points.is_some() => {
                ("points", "is only for stories")
            }
            ItemType::Story | ItemType::Task if self.severity.is_some() => {
                ("severity", "is only for issues")
            }
            ItemType::Story | ItemType::Issue if self.parent_id.is_some() => {
                ("parentId", "is only for tasks")
            }
            ItemType::Issue if self.severity.is_none() => ("severity", "is required for an issue"),
            ItemType::Task if self.parent_id.is_none() => ("parentId", "is required for a task"),
            ItemType::Task if self.release_id.is_some() => ("releaseId", "is not for tasks"),
            _ => return Ok(()),
        };
        Err(ApiError::invalid_field(field, requirement))
    }
}
