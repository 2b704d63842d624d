//! Turns snapshots into one value per day.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    releases::Release,
    snapshots::{Points, Snapshot},
    sprints::Sprint,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BurndownDay {
    date: NaiveDate,
    /// The value at the end of the day. Null after today, or after the closing day.
    #[schema(required)]
    remaining_points: Option<i32>,
    #[schema(required)]
    total_points: Option<i32>,
    /// Falls from the committed points on the start date to 0 on the end date.
    #[schema(required)]
    ideal_points: Option<f64>,
}

/// The days that the charts of a sprint or release cover.
pub struct Period {
    pub start_date: NaiveDate,
    /// Without one, there is no ideal line.
    end_date: Option<NaiveDate>,
    /// The day on which work began. Earlier days show the committed points.
    started_on: Option<NaiveDate>,
    /// The last day that has a value: today, or the closing day.
    pub current_date: NaiveDate,
}

impl Period {
    pub fn from_sprint(sprint: &Sprint, today: NaiveDate) -> Self {
        Self {
            start_date: sprint.start_date,
            end_date: Some(sprint.end_date),
            started_on: sprint.started_on,
            current_date: sprint.closed_on.unwrap_or(today),
        }
    }

    pub fn from_release(release: &Release, today: NaiveDate) -> Self {
        Self {
            start_date: release.start_date,
            end_date: release.due_date,
            started_on: None,
            current_date: release.released_on.unwrap_or(today),
        }
    }

    /// The days from the start date to the later of the end date and the current date.
    pub fn iter_dates(&self) -> impl Iterator<Item = NaiveDate> {
        let last_date = self.end_date.unwrap_or(self.start_date).max(self.current_date);
        self.start_date.iter_days().take_while(move |date| *date <= last_date)
    }

    /// `snapshots` must be oldest first.
    pub fn build_burndown(
        &self,
        snapshots: &[Snapshot],
        committed_points: i32,
    ) -> Vec<BurndownDay> {
        self.iter_dates()
            .map(|date| {
                let points = self.find_points(snapshots, committed_points, date);
                BurndownDay {
                    date,
                    remaining_points: points.map(|points| points.remaining),
                    total_points: points.map(|points| points.total),
                    ideal_points: self.calculate_ideal_points(committed_points, date),
                }
            })
            .collect()
    }

    fn find_points(
        &self,
        snapshots: &[Snapshot],
        committed_points: i32,
        date: NaiveDate,
    ) -> Option<Points> {
        if date > self.current_date {
            return None;
        }
        // After a change of time zone, the latest snapshot can be dated after the current date.
        if date == self.current_date {
            return Some(get_latest_points(snapshots));
        }
        if self.started_on.is_some_and(|started_on| date < started_on) {
            return Some(Points { remaining: committed_points, total: committed_points });
        }
        Some(get_latest_points(
            &snapshots[..snapshots.partition_point(|snapshot| snapshot.date <= date)],
        ))
    }

    fn calculate_ideal_points(&self, committed_points: i32, date: NaiveDate) -> Option<f64> {
        let end_date = self.end_date?;
        let remaining_days = (end_date - date).num_days().max(0);
        let total_days = (end_date - self.start_date).num_days().max(1);
        Some(f64::from(committed_points) * remaining_days as f64 / total_days as f64)
    }
}

pub fn get_latest_points(snapshots: &[Snapshot]) -> Points {
    snapshots.last().map(|snapshot| snapshot.points).unwrap_or_default()
}
