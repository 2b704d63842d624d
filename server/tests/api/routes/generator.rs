//! Generates valid, extreme and malformed input from a schema.

use rand::{Rng, SeedableRng, rngs::StdRng, seq::IndexedRandom};

use super::contract::resolve_schema;
use crate::support::*;

const TEXTS: [&str; 14] = [
    "",
    " ",
    "a",
    "a0",
    "Zz",
    "WEB",
    "\0",
    "a\r\nb: c",
    "'; --%_\\",
    "İß😀\u{202e}",
    "@a @",
    "\"a b\"@example.com",
    "a@example.com",
    "Pacific/Kiritimati",
];
const TEXT_LENGTHS: [usize; 7] = [100, 101, 200, 1024, 5000, 20_001, 300_000];
const DATES: [&str; 9] = [
    "0000-01-01",
    "1970-01-01",
    "2018-01-01",
    "2027-02-30",
    "2027-03-09",
    "2036-12-31",
    "9999-12-31",
    "+262142-12-31",
    "-262143-01-01",
];
const INTEGERS: [i64; 9] = [i64::MIN, -1, 0, 1, 5, 21, i32::MAX as i64, 1 << 32, i64::MAX];

pub struct Generator {
    random: StdRng,
    /// The ids of existing records, of any kind.
    pub known_ids: Vec<Value>,
}

impl Generator {
    pub fn new(seed: u64) -> Self {
        Self { random: StdRng::seed_from_u64(seed), known_ids: Vec::new() }
    }

    pub fn decide(&mut self, probability: f64) -> bool {
        self.random.random_bool(probability)
    }

    fn choose<T: Clone>(&mut self, options: &[T]) -> T {
        options.choose(&mut self.random).unwrap().clone()
    }

    /// Replaces or removes one or two of the properties that `schema` declares.
    pub fn mutate_object(&mut self, mut object: Value, schema: &'static Value) -> Value {
        let properties: Vec<_> =
            resolve_schema(schema)["properties"].as_object().unwrap().iter().collect();
        for _ in 0..self.random.random_range(1..=2) {
            let (name, property) = self.choose(&properties);
            object[name] = self.generate_value(property);
            if self.decide(0.1) {
                object.as_object_mut().unwrap().remove(name);
            }
        }
        object
    }

    /// Truncates `bytes`, or overwrites one of them.
    pub fn corrupt_bytes(&mut self, bytes: &[u8]) -> Vec<u8> {
        let mut bytes = bytes.to_vec();
        let index = self.random.random_range(0..bytes.len());
        if self.decide(0.3) {
            bytes.truncate(index);
        } else {
            bytes[index] = self.choose(b"\0\xff\"\n,-9{[");
        }
        bytes
    }

    /// Returns a value as the text of a path segment, query parameter or header.
    pub fn generate_parameter(&mut self, schema: &'static Value) -> String {
        let value = self.generate_value(schema);
        let text = value.as_str().map_or_else(|| value.to_string(), str::to_owned);
        let text: String = text.chars().take(300).collect();
        percent_encoding::utf8_percent_encode(&text, percent_encoding::CONTROLS).to_string()
    }

    fn generate_value(&mut self, schema: &'static Value) -> Value {
        let schema = resolve_schema(schema);
        if self.decide(0.15) {
            return self.choose(&[
                json!(null),
                json!(true),
                json!(1e300),
                json!("x"),
                json!([[]]),
                json!({}),
            ]);
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variant = variants.choose(&mut self.random).unwrap();
            return self.generate_value(variant);
        }
        if let Some(values) = schema["enum"].as_array() {
            return self.choose(values);
        }
        let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
        match (type_name, schema["format"].as_str()) {
            (_, Some("uuid")) if self.decide(0.8) => {
                self.known_ids.choose(&mut self.random).unwrap().clone()
            }
            (_, Some("uuid")) => json!(Uuid::from_u128(self.random.random())),
            (_, Some("date")) => json!(self.choose(&DATES)),
            (_, Some("date-time")) => json!(format!("{}T23:59:60-23:59", self.choose(&DATES))),
            (Some("integer"), _) => json!(self.choose(&INTEGERS)),
            (Some("boolean"), _) => json!(self.decide(0.5)),
            (Some("array"), _) => (0..self.choose(&[0, 1, 3]))
                .map(|_| self.generate_value(&schema["items"]))
                .collect(),
            (Some("string"), _) if self.decide(0.75) => json!(self.choose(&TEXTS)),
            (Some("string"), _) => {
                json!(self.choose(&["z", "ß", "😀"]).repeat(self.choose(&TEXT_LENGTHS)))
            }
            _ => Value::Null,
        }
    }
}
