use super::{
    contract::{ResponseValidator, get_operation, list_routes, resolve_schema},
    fixture::Fixture,
    table::{Body, OK, find_row},
};
use crate::support::*;

const CALLER_NAMES: [&str; 5] = ["anonymous", "outsider", "removed member", "member", "admin"];

async fn call_route(fixture: &Fixture, route: &str, caller_index: usize) -> TestResponse {
    let (team, anonymous) = (&fixture.team, fixture.project.app.anonymous());
    let caller =
        [&anonymous, &team.outsider, &team.removed, &team.member, &team.admin][caller_index];
    if route == "GET /ws" && caller.try_open_socket().await.is_ok() {
        return TestResponse { status: 101, headers: Default::default(), body: Value::Null };
    }
    let (method, path) = fixture.resolve_route(route);
    let (_, body) = find_row(fixture, route);
    TestResponse::receive(body.add_to(caller.build_request(method, &path))).await
}

#[tokio::test]
async fn every_route_admits_exactly_the_callers_in_its_row() {
    let mut validator = ResponseValidator::default();
    let mut fixture = Fixture::start().await;
    for route in list_routes() {
        let (statuses, _) = find_row(&fixture, &route);
        fixture.prepare_sprint(&route).await;
        for (caller_index, expected) in statuses.into_iter().enumerate() {
            let response = call_route(&fixture, &route, caller_index).await;

            let context = format!("{route} as {}", CALLER_NAMES[caller_index]);
            let actual = if response.status < 400 { OK } else { response.status };
            assert_eq!(actual, expected, "{context}: {}", response.body);
            assert_eq!(validator.find_violation(&route, &response), None, "{context}");

            // A write that is open to every user changes only the caller's own account.
            let is_shared_write = !route.starts_with("GET") && statuses[1..] != [OK; 4];
            if is_shared_write && actual == OK && caller_index + 1 < statuses.len() {
                fixture = fixture.recreate(&route).await;
                fixture.prepare_sprint(&route).await;
            }
        }
        if !route.starts_with("GET") || route.ends_with("/result") {
            fixture = fixture.recreate(&route).await;
        }
    }
}

#[tokio::test]
async fn every_route_that_needs_a_session_refuses_one_that_ended() {
    let fixture = Fixture::start().await;
    fixture.team.admin.post("/auth/logout", json!({})).await.expect(204);

    for route in list_routes() {
        let ([anonymous_status, ..], _) = find_row(&fixture, &route);
        if anonymous_status == 401 {
            let response = call_route(&fixture, &route, CALLER_NAMES.len() - 1).await;

            assert_eq!(response.status, 401, "{route}: {}", response.body);
        }
    }
}

/// Returns the id, in `other`, of the record that the request field `field` refers to.
fn find_foreign_id(other: &Fixture, field: &str) -> Value {
    let resource = match field {
        "workspaceId" => "workspaces",
        "projectId" => "projects",
        "itemId" | "parentId" => "items",
        "sprintId" | "targetSprintId" => "sprints",
        "releaseId" | "targetReleaseId" => "releases",
        "assigneeId" => "members",
        _ => panic!("{field} has no resource in find_foreign_id"),
    };
    other.ids[resource].clone()
}

#[tokio::test]
async fn every_id_in_a_body_is_refused_when_it_belongs_to_another_workspace() {
    let fixture = Fixture::start().await;
    let other = fixture.recreate_with_new_team().await;
    fixture.prepare_sprint("POST /sprints/{id}/close").await;
    let task = fixture.project.create_task(&json!({ "id": fixture.ids["items"] })).await;

    for route in list_routes() {
        let (_, Body::Json(example)) = find_row(&fixture, &route) else { continue };
        let content = &get_operation(&route)["requestBody"]["content"];
        let properties = &resolve_schema(&content["application/json"]["schema"])["properties"];
        for field in properties.as_object().unwrap().keys().filter(|field| field.ends_with("Id")) {
            let mut body = merge(example.clone(), json!({ field: find_foreign_id(&other, field) }));
            let (method, mut path) = fixture.resolve_route(&route);
            if field == "parentId" {
                body["type"] = json!("task");
                path = path.replace(fixture.ids["items"].as_str().unwrap(), get_id(&task));
            }

            let request = fixture.team.admin.build_request(method, &path).json(&body);
            let TestResponse { status, body, .. } = TestResponse::receive(request).await;

            let is_refused = status == 404 || (status == 422 && body["field"] == *field);
            assert!(is_refused, "{route} with a foreign {field} answered {status}: {body}");
        }
    }
}
