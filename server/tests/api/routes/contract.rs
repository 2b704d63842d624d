//! Checks responses against `openapi.json`.

use std::{collections::HashMap, sync::LazyLock};

use jsonschema::Validator;

use crate::support::*;

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../openapi.json")).unwrap());

/// Returns each operation's route, such as `GET /items/{id}`.
pub fn list_routes() -> Vec<String> {
    let mut routes = Vec::new();
    for (path, operations) in DOCUMENT["paths"].as_object().unwrap() {
        let methods = operations.as_object().unwrap().keys();
        routes.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }
    routes
}

pub fn get_operation(route: &str) -> &'static Value {
    let (method, path) = route.split_once(' ').unwrap();
    &DOCUMENT["paths"][path][method.to_lowercase()]
}

pub fn resolve_schema(schema: &'static Value) -> &'static Value {
    schema["$ref"].as_str().map_or(schema, |reference| DOCUMENT.pointer(&reference[1..]).unwrap())
}

#[derive(Default)]
pub struct ResponseValidator(HashMap<&'static Value, Validator>);

impl ResponseValidator {
    /// Returns how `response` differs from what the document promises for `route`.
    pub fn find_violation(&mut self, route: &str, response: &TestResponse) -> Option<String> {
        let TestResponse { status, body, .. } = response;
        let key = if (400..500).contains(status) { "default".into() } else { status.to_string() };
        let Some(documented) = get_operation(route)["responses"].get(key) else {
            return Some(format!("unexpected status {status}: {body}"));
        };
        let schema = documented["content"]["application/json"].get("schema")?;
        let validator = self.0.entry(schema).or_insert_with(|| {
            let root = merge(schema.clone(), json!({ "components": DOCUMENT["components"] }));
            jsonschema::draft202012::options().should_validate_formats(true).build(&root).unwrap()
        });
        let error = validator.validate(body).err()?;
        Some(format!("{status} has {error} at {}", error.instance_path()))
    }
}
