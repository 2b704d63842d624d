//! Shared set-up. Test files import all of it with `use crate::support::*`.

mod accounts;
mod app;
mod client;
mod clock;
mod comments;
mod database;
mod import;
mod project;
mod smtp;
mod socket;

use std::time::Duration;

pub use app::{PASSWORD, TestApp};
pub use client::{TestClient, TestResponse};
pub use comments::{PNG_BYTES, build_file_form, get_comment_path};
pub use import::{JIRA_CSV, LINEAR_CSV, list_reasons};
pub use project::TestProject;
pub use serde_json::{Value, json};
pub use smtp::TestMailServer;
pub use uuid::Uuid;

const WAIT_TIMEOUT: Duration = Duration::from_secs(20);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll).await.expect("the condition did not become true");
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().expect("record has no id")
}

pub fn get_uuid(record: &Value) -> Uuid {
    get_id(record).parse().unwrap()
}

/// Returns `field` of each element of the array `records`.
pub fn pluck(records: &Value, field: &str) -> Value {
    records
        .as_array()
        .expect("records is not an array")
        .iter()
        .map(|record| record[field].clone())
        .collect()
}

/// Returns the object `base` with the properties of `overrides`.
pub fn merge(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

/// Asserts that `actual` has each property of `expected`.
#[track_caller]
pub fn assert_includes(actual: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(actual.get(field), Some(value), "{field} of {actual}");
    }
}
