//! The rules that the app implements too, tested against the vectors that both share.

use chrono::DateTime;
use furlong_server::{
    analytics::{Forecast, ReleaseProgress},
    items::{ItemType, Status},
    rank::{generate_key_between, is_valid_key},
    snapshots::Points,
};
use proptest::{prelude::*, test_runner::RngSeed};
use serde::de::DeserializeOwned;

use crate::support::*;

fn parse<T: DeserializeOwned>(value: &Value) -> T {
    serde_json::from_value(value.clone()).unwrap()
}

fn read_vectors<T: DeserializeOwned>(rule: &str) -> T {
    let vectors: Value =
        serde_json::from_str(include_str!("../../../test/vectors/rules.json")).unwrap();
    parse(&vectors[rule])
}

#[test]
fn rank_matches_the_vectors() {
    for vector in read_vectors::<Vec<Value>>("rank") {
        let key = generate_key_between(vector["before"].as_str(), vector["after"].as_str());
        assert_eq!(key.as_deref(), vector["expected"].as_str(), "{vector}");
    }
}

#[test]
fn allowed_statuses_match_the_vectors() {
    let vectors: Value = read_vectors("allowedStatuses");

    for (name, statuses) in vectors.as_object().unwrap() {
        assert_eq!(json!(parse::<ItemType>(&json!(name)).allowed_statuses()), *statuses);
    }
}

#[test]
fn done_at_matches_the_vectors() {
    let (earlier, now) = (DateTime::UNIX_EPOCH, DateTime::from_timestamp(60, 0).unwrap());

    for vector in read_vectors::<Vec<Value>>("doneAt") {
        let previous = parse::<Status>(&vector["from"]).resolve_done_at(None, earlier);
        let expected = match vector["expected"].as_str().unwrap() {
            "set" => Some(now),
            "keep" => previous,
            _ => None,
        };
        assert_eq!(
            parse::<Status>(&vector["to"]).resolve_done_at(previous, now),
            expected,
            "{vector}"
        );
    }
}

#[test]
fn sprint_progress_matches_the_vectors() {
    for vector in read_vectors::<Vec<Value>>("sprintProgress") {
        let mut points = Points::default();
        for item in vector["items"].as_array().unwrap() {
            points += Points::from_estimate(parse(&item["points"]), parse(&item["status"]));
        }
        assert_includes(
            &vector,
            json!({ "donePoints": points.done(), "totalPoints": points.total }),
        );
    }
}

#[test]
fn release_progress_matches_the_vectors() {
    for vector in read_vectors::<Vec<Value>>("releaseProgress") {
        let progress = ReleaseProgress::from_items(&parse::<Vec<_>>(&vector["items"]));
        assert_includes(
            &json!(progress),
            json!({ "doneCount": vector["doneCount"], "totalCount": vector["totalCount"] }),
        );
    }
}

#[test]
fn forecast_matches_the_vectors() {
    let vectors: Vec<Value> =
        serde_json::from_str(include_str!("../../../test/vectors/forecast.json")).unwrap();

    for vector in vectors {
        let forecast = Forecast::calculate(
            parse(&vector["remainingPoints"]),
            &parse::<Vec<_>>(&vector["sprints"]),
            parse(&vector["today"]),
        );
        assert_eq!(json!(forecast), vector["expected"], "{}", vector["name"]);
    }
}

#[test]
fn rank_refuses_invalid_or_unordered_bounds() {
    for (before, after) in
        [("a1", "a0"), ("a0", "a0"), ("", "a0"), ("a0", "b1"), ("a0", "a10"), ("a0", "aé")]
    {
        assert_eq!(generate_key_between(Some(before), Some(after)), None, "{before} {after}");
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Default::default() })]

    #[test]
    fn key_between_two_valid_keys_is_valid_and_ordered(first in "[YZab][01yz]{1,4}", second in "[YZab][01yz]{1,4}") {
        let mut bounds = [first.as_str(), second.as_str()].map(|key| is_valid_key(key).then_some(key));
        if bounds[1].is_some() {
            bounds.sort_unstable();
        }
        let [before, after] = bounds;
        prop_assume!(before != after);

        let key = generate_key_between(before, after).unwrap();

        prop_assert!(is_valid_key(&key));
        prop_assert!(before.is_none_or(|before| *before < *key) && after.is_none_or(|after| *key < *after));
    }
}
