//! `PROPERTY_SEED` and `PROPERTY_CASES` select other and more cases than the default run.

use reqwest::RequestBuilder;

use super::{
    contract::{ResponseValidator, get_operation, list_routes},
    fixture::Fixture,
    generator::Generator,
    table::{Body, OK, find_row},
};
use crate::support::*;

const DEFAULT_CASES_PER_ROUTE: u64 = 30;

fn read_setting(variable: &str, default: u64) -> u64 {
    std::env::var(variable).map_or(default, |value| value.parse().expect(variable))
}

/// Starts from the route's valid example, so that most cases reach the handler's rules.
fn generate_request(generator: &mut Generator, fixture: &Fixture, route: &str) -> RequestBuilder {
    let operation = get_operation(route);
    let (statuses, body) = find_row(fixture, route);
    let (method, mut path) = fixture.resolve_route(route);
    let (mut query, mut headers) = (Vec::new(), Vec::new());
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        let value = generator.generate_parameter(&parameter["schema"]);
        match parameter["in"].as_str().unwrap() {
            "query" if generator.decide(0.4) => query.push((name, value)),
            "header" if generator.decide(0.1) => headers.push((name, value)),
            "path" if generator.decide(0.1) => {
                let template = route.split_once(' ').unwrap().1;
                path = template.replace(&format!("{{{name}}}"), &value);
            }
            _ => {}
        }
    }
    let client = if statuses[3] == OK { &fixture.team.member } else { &fixture.team.admin };
    let request = client.build_request(method, &path).query(&query);
    let request =
        headers.into_iter().fold(request, |request, (name, value)| request.header(name, value));
    let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
    match body {
        Body::Empty => request,
        Body::Json(example) if generator.decide(0.85) => {
            request.json(&generator.mutate_object(example, schema))
        }
        Body::Json(example) => {
            request.body(generator.corrupt_bytes(example.to_string().as_bytes()))
        }
        Body::File(content) => {
            let head = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a%20.csv\"\r\nContent-Type: text/csv\r\n\r\n";
            let form = [head.as_bytes(), content, b"\r\n--b--\r\n"].concat();
            request
                .header("Content-Type", "multipart/form-data; boundary=b")
                .body(generator.corrupt_bytes(&form))
        }
    }
}

async fn expect_documented_response(
    validator: &mut ResponseValidator,
    route: &str,
    request: RequestBuilder,
) -> u16 {
    let copy = request.try_clone().unwrap().build().unwrap();
    let response = TestResponse::receive(request).await;
    if let Some(violation) = validator.find_violation(route, &response) {
        let body = String::from_utf8_lossy(
            copy.body().and_then(|body| body.as_bytes()).unwrap_or_default(),
        );
        panic!(
            "{route}: {violation:.500}\nrequest: {} {:?} {body:.500}",
            copy.url(),
            copy.headers()
        );
    }
    response.status
}

#[tokio::test]
async fn every_route_answers_generated_input_as_documented_and_never_with_5xx() {
    let mut generator = Generator::new(read_setting("PROPERTY_SEED", 1));
    let mut validator = ResponseValidator::default();
    let mut fixture = Fixture::start().await;
    let routes = list_routes();
    for route in &routes {
        generator.known_ids = fixture.ids.values().cloned().collect();
        fixture.prepare_sprint(route).await;
        for _ in 0..read_setting("PROPERTY_CASES", DEFAULT_CASES_PER_ROUTE) {
            let request = generate_request(&mut generator, &fixture, route);
            let status = expect_documented_response(&mut validator, route, request).await;
            if status >= 400 || route.starts_with("GET") {
                continue;
            }
            // What a write accepted must also be readable.
            let resource = route.split('/').nth(1).unwrap();
            let is_affected = |read: &&String| {
                read.starts_with("GET") && read.split('/').any(|segment| segment == resource)
            };
            for read in routes.iter().filter(is_affected) {
                let (method, path) = fixture.resolve_route(read);
                let request = fixture.team.member.build_request(method, &path);
                expect_documented_response(&mut validator, read, request).await;
            }
        }
        if !route.starts_with("GET") || route.ends_with("/result") {
            fixture = fixture.recreate(route).await;
        }
    }
}
