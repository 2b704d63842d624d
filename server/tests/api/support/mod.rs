//! Shared set-up. Test files import all of it with `use crate::support::*`.

mod app;
mod client;
mod clock;
mod database;
mod import;
mod project;
mod socket;

pub use app::{PASSWORD, TestApp};
pub use client::{TestClient, TestResponse};
pub use import::{JIRA_CSV, LINEAR_CSV, list_reasons};
pub use project::TestProject;
pub use serde_json::{Value, json};
pub use uuid::Uuid;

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
