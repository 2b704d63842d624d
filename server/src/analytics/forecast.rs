//! When a release's remaining points will be done, at the pace of the last closed sprints.
//!
//! A pace is done points per weekday (Monday to Friday), so that the weekend between two sprints
//! does not make the team look faster than it is.

use chrono::{Datelike, NaiveDate, Weekday};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MIN_SPRINT_COUNT: usize = 3;
/// Ten years. A slower pace gives no date.
const MAX_WEEKDAY_COUNT: u64 = 2610;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SprintPace {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub done_points: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ForecastStatus {
    Available,
    Released,
    NoRemainingPoints,
    TooFewSprints,
    NoPace,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Forecast {
    /// Anything but `available` says why the dates are null.
    status: ForecastStatus,
    /// At the average pace.
    #[schema(required)]
    likely_date: Option<NaiveDate>,
    /// At the pace of the fastest sprint.
    #[schema(required)]
    earliest_date: Option<NaiveDate>,
    /// At the pace of the slowest sprint. Null when that sprint finished nothing.
    #[schema(required)]
    latest_date: Option<NaiveDate>,
}

impl Forecast {
    pub fn released() -> Self {
        Self::unavailable(ForecastStatus::Released)
    }

    fn unavailable(status: ForecastStatus) -> Self {
        Self { status, likely_date: None, earliest_date: None, latest_date: None }
    }

    /// The work takes the weekdays after `today`.
    pub fn calculate(remaining_points: i32, sprints: &[SprintPace], today: NaiveDate) -> Self {
        if remaining_points == 0 {
            return Self::unavailable(ForecastStatus::NoRemainingPoints);
        }
        if sprints.len() < MIN_SPRINT_COUNT {
            return Self::unavailable(ForecastStatus::TooFewSprints);
        }
        let calculate_finish_date = |sprints: &[SprintPace]| {
            let done_points: u64 = sprints.iter().map(|sprint| sprint.done_points as u64).sum();
            if done_points == 0 {
                return None;
            }
            let elapsed_count: u64 = sprints.iter().map(count_weekdays).sum();
            let needed_count = (remaining_points as u64 * elapsed_count).div_ceil(done_points);
            if needed_count > MAX_WEEKDAY_COUNT {
                return None;
            }
            today.iter_days().skip(1).filter(is_weekday).nth(needed_count as usize - 1)
        };
        let likely_date = calculate_finish_date(sprints);
        if likely_date.is_none() {
            return Self::unavailable(ForecastStatus::NoPace);
        }
        let dates: Vec<_> = sprints.chunks(1).map(calculate_finish_date).collect();
        Self {
            status: ForecastStatus::Available,
            likely_date,
            earliest_date: dates.iter().flatten().min().copied(),
            latest_date: if dates.contains(&None) {
                None
            } else {
                dates.into_iter().flatten().max()
            },
        }
    }
}

fn is_weekday(date: &NaiveDate) -> bool {
    !matches!(date.weekday(), Weekday::Sat | Weekday::Sun)
}

/// A sprint that has only weekend days counts as one weekday.
fn count_weekdays(sprint: &SprintPace) -> u64 {
    let dates = sprint.start_date.iter_days().take_while(|date| *date <= sprint.end_date);
    dates.filter(is_weekday).count().max(1) as u64
}
