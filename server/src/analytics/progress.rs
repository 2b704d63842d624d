//! The sums over the stories and issues of a sprint or release.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::items::{ItemType, Status};

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PointsByStatus {
    todo: i32,
    in_progress: i32,
    done: i32,
}

impl PointsByStatus {
    /// Sums `(status, points)` pairs. Only stories have points, and "?" counts as 0.
    pub fn from_estimates(estimates: impl Iterator<Item = (Status, Option<i32>)>) -> Self {
        let mut sums = Self::default();
        for (status, points) in estimates {
            *match status {
                Status::Todo | Status::Open => &mut sums.todo,
                Status::InProgress => &mut sums.in_progress,
                Status::Done | Status::Fixed | Status::Closed => &mut sums.done,
            } += points.unwrap_or(0);
        }
        sums
    }
}

#[derive(Deserialize)]
pub struct ReleaseItem {
    #[serde(rename = "type")]
    pub item_type: ItemType,
    pub status: Status,
    pub points: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReleaseProgress {
    /// Done stories, and fixed or closed issues.
    done_count: usize,
    /// Stories and issues. Tasks never count.
    total_count: usize,
    /// From 0 to 1. It is 0 for an empty release.
    progress_ratio: f64,
}

impl ReleaseProgress {
    pub fn from_items(items: &[ReleaseItem]) -> Self {
        let counted_items = items.iter().filter(|item| item.item_type != ItemType::Task);
        let total_count = counted_items.clone().count();
        let done_count = counted_items.filter(|item| item.status.is_finished()).count();
        let progress_ratio = done_count as f64 / total_count.max(1) as f64;
        Self { done_count, total_count, progress_ratio }
    }
}
