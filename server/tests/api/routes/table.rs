//! A valid request for every route, and who may send it.

use reqwest::RequestBuilder;

use super::fixture::Fixture;
use crate::support::*;

/// The expected status for: anonymous, outsider, removed member, member, admin.
pub type Statuses = [u16; 5];

/// Stands for any status below 400. The OpenAPI document says which.
pub const OK: u16 = 0;
const ANYONE: Statuses = [OK; 5];
const SIGNED_IN: Statuses = [401, OK, OK, OK, OK];
const MEMBERS: Statuses = [401, 404, 404, OK, OK];
const ADMINS: Statuses = [401, 404, 404, 403, OK];
const AUTHOR: Statuses = [401, 404, 404, OK, 403];
const RECIPIENT: Statuses = [401, 404, 404, OK, 404];
const NON_MEMBERS: Statuses = [401, OK, OK, 409, 409];
/// None of the callers has the emailed code.
const CODE_HOLDER: Statuses = [422; 5];

pub enum Body {
    Empty,
    Json(Value),
    File(&'static [u8]),
}

impl Body {
    pub fn add_to(&self, request: RequestBuilder) -> RequestBuilder {
        match self {
            Self::Empty => request,
            Self::Json(body) => request.json(body),
            Self::File(bytes) => request.multipart(build_file_form("file", *bytes)),
        }
    }
}

#[rustfmt::skip]
pub fn build_table(fixture: &Fixture) -> Vec<(&'static str, Statuses, Body)> {
    use Body::{Empty, File, Json};
    let (ids, email) = (&fixture.ids, &fixture.team.owner_email);
    let new_email = format!("{}@example.com", Uuid::new_v4());
    vec![
        ("GET /health", ANYONE, Empty),
        ("GET /ws", SIGNED_IN, Empty),

        ("POST /auth/signup", ANYONE, Json(json!({ "email": new_email, "password": PASSWORD }))),
        ("POST /auth/login", ANYONE, Json(json!({ "email": email, "password": PASSWORD }))),
        ("POST /auth/logout", SIGNED_IN, Empty),
        ("POST /auth/refresh", SIGNED_IN, Empty),
        ("POST /auth/password-reset", ANYONE, Json(json!({ "email": email }))),
        ("POST /auth/password-reset/confirm", CODE_HOLDER, Json(json!({ "email": email, "code": "x", "password": PASSWORD }))),
        ("GET /me", SIGNED_IN, Empty),
        ("PATCH /me", SIGNED_IN, Json(json!({ "displayName": "Name" }))),
        ("DELETE /me", SIGNED_IN, Json(json!({ "password": PASSWORD }))),
        ("PUT /me/password", SIGNED_IN, Json(json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD }))),
        ("PUT /me/avatar", SIGNED_IN, File(PNG_BYTES)),
        ("GET /avatars/{id}", ANYONE, Empty),

        ("GET /workspaces", SIGNED_IN, Empty),
        ("POST /workspaces", SIGNED_IN, Json(json!({ "name": "Name" }))),
        ("PATCH /workspaces/{id}", ADMINS, Json(json!({ "name": "Name" }))),
        ("GET /workspaces/{id}/members", MEMBERS, Empty),
        ("PATCH /workspaces/{id}/members/{userId}", ADMINS, Json(json!({ "role": "member" }))),
        ("DELETE /workspaces/{id}/members/{userId}", ADMINS, Empty),
        ("GET /workspaces/{id}/invites", MEMBERS, Empty),
        ("POST /workspaces/{id}/invites", ADMINS, Json(json!({ "email": new_email }))),
        ("GET /invites", SIGNED_IN, Empty),
        ("POST /invites/accept", NON_MEMBERS, Json(json!({ "code": fixture.invite_code }))),
        ("POST /invites/{id}/resend", ADMINS, Empty),
        ("DELETE /invites/{id}", ADMINS, Empty),

        ("GET /workspaces/{id}/projects", MEMBERS, Empty),
        ("POST /projects", MEMBERS, Json(json!({ "workspaceId": ids["workspaces"], "name": "Name", "key": "NEW" }))),
        ("PATCH /projects/{id}", ADMINS, Json(json!({ "name": "Name" }))),
        ("DELETE /projects/{id}", ADMINS, Empty),
        ("GET /projects/{id}/changes", MEMBERS, Empty),
        ("GET /projects/{id}/activity", MEMBERS, Empty),
        ("POST /projects/{id}/import", ADMINS, File(b"Title,Type,Points,Sprint,Created\nA,story,3,Sprint 1,2027-03-01\n")),
        ("GET /projects/{id}/export", MEMBERS, Empty),

        ("POST /items", MEMBERS, Json(json!({ "projectId": ids["projects"], "type": "story", "title": "Title" }))),
        ("GET /items/{id}", MEMBERS, Empty),
        ("PATCH /items/{id}", MEMBERS, Json(json!({ "updatedAt": "2028-01-01T00:00:00Z", "title": "Title" }))),
        ("DELETE /items/{id}", MEMBERS, Empty),

        ("POST /sprints", MEMBERS, Json(json!({ "projectId": ids["projects"], "name": "Name", "startDate": "2027-03-08", "endDate": "2027-03-19" }))),
        ("PATCH /sprints/{id}", MEMBERS, Json(json!({ "name": "Name" }))),
        ("DELETE /sprints/{id}", ADMINS, Empty),
        ("POST /sprints/{id}/start", MEMBERS, Empty),
        ("POST /sprints/{id}/close", MEMBERS, Json(json!({ "targetSprintId": null }))),
        ("GET /sprints/{id}/result", MEMBERS, Empty),
        ("GET /analytics/sprints/{id}", MEMBERS, Empty),

        ("POST /releases", MEMBERS, Json(json!({ "projectId": ids["projects"], "name": "Name", "startDate": "2027-03-08" }))),
        ("PATCH /releases/{id}", MEMBERS, Json(json!({ "name": "Name" }))),
        ("DELETE /releases/{id}", ADMINS, Empty),
        ("POST /releases/{id}/release", MEMBERS, Json(json!({}))),
        ("GET /analytics/releases/{id}", MEMBERS, Empty),

        ("GET /items/{id}/comments", MEMBERS, Empty),
        ("POST /comments", MEMBERS, Json(json!({ "itemId": ids["items"], "body": "Body" }))),
        ("PATCH /comments/{id}", AUTHOR, Json(json!({ "body": "Body" }))),
        ("DELETE /comments/{id}", MEMBERS, Empty),
        ("POST /comments/{id}/attachments", AUTHOR, File(b"content")),
        ("GET /attachments/{id}", MEMBERS, Empty),

        ("GET /notifications", SIGNED_IN, Empty),
        ("PATCH /notifications/{id}", RECIPIENT, Json(json!({ "read": true }))),
        ("POST /notifications/read-all", SIGNED_IN, Empty),
    ]
}

pub fn find_row(fixture: &Fixture, route: &str) -> (Statuses, Body) {
    let row = build_table(fixture).into_iter().find(|row| row.0 == route);
    row.map(|(_, statuses, body)| (statuses, body))
        .unwrap_or_else(|| panic!("{route} is in openapi.json but has no row in build_table"))
}
