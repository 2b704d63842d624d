use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use furlong_server::clock::Clock;

/// Stands still until a test moves it. It starts at noon UTC on Monday 8 March 2027.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new() -> Self {
        Self(Mutex::new("2027-03-08T12:00:00Z".parse().unwrap()))
    }

    pub fn set(&self, instant: &str) {
        *self.0.lock().unwrap() = instant.parse().unwrap();
    }

    pub fn advance_days(&self, day_count: i64) {
        *self.0.lock().unwrap() += TimeDelta::days(day_count);
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
