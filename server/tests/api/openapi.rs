use crate::support::*;

#[test]
fn committed_document_matches_the_handlers() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let generated = serde_json::to_value(furlong_server::openapi::build_document()).unwrap();

    assert!(committed == generated, "openapi.json is stale: see server/README.md");
}
