use std::ops::RangeInclusive;

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::require_workspace_member,
    error::{ApiError, ApiResult},
    extract::{Json, Path, deserialize_present},
    pagination::Page,
    project_transaction::{self, Target, WriteResponse, Writer},
    realtime::{Event, RemovalReason},
    state::AppState,
    validation::parse_name,
    workspace_transaction::{self, ProjectVersion},
};

const KEY_LENGTH: RangeInclusive<usize> = 2..=6;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_projects))
        .routes(routes!(create_project))
        .routes(routes!(update_project, delete_project))
}

#[derive(Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub name: String,
    pub key: String,
    pub time_zone: String,
    pub next_number: i32,
    #[serde(skip)]
    pub version: i64,
    #[serde(skip)]
    pub members_version: i64,
    #[serde(skip)]
    pub snapshot_date: Option<NaiveDate>,
    #[serde(skip)]
    pub created_at: DateTime<Utc>,
}

impl Project {
    /// The calendar date of `instant` in the project's time zone.
    pub fn to_local_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        instant.with_timezone(&self.time_zone.parse().unwrap_or(Tz::UTC)).date_naive()
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateProjectRequest {
    id: Option<Uuid>,
    workspace_id: Uuid,
    name: String,
    /// 2 to 6 capital letters, unique in the workspace.
    key: String,
    /// An IANA time zone. Defaults to UTC.
    time_zone: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateProjectRequest {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    time_zone: Option<String>,
}

/// Lists a workspace's projects by name.
#[utoipa::path(get, path = "/workspaces/{id}/projects", responses((status = OK, body = Page<Project>)))]
async fn list_projects(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<Project>>> {
    require_workspace_member(&state.pool, id, caller.user_id).await?;
    let projects = sqlx::query_as!(
        Project,
        "SELECT * FROM projects WHERE workspace_id = $1 ORDER BY lower(name), id",
        id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page::from_all(projects)))
}

/// Creates a project.
#[utoipa::path(post, path = "/projects", responses(
    (status = CREATED, body = Project),
    (status = OK, body = Project, description = "The id exists; nothing was stored"),
))]
async fn create_project(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<CreateProjectRequest>,
) -> ApiResult<WriteResponse> {
    workspace_transaction::run(&state, request.workspace_id, move |mut transaction| async move {
        transaction.require_member(caller.user_id).await?;
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        let existing = find_project(transaction.connection(), id).await?;
        if let Some(project) =
            existing.filter(|project| project.workspace_id == request.workspace_id)
        {
            return WriteResponse::new(StatusCode::OK, &project, project.version);
        }
        let project = sqlx::query_as!(
            Project,
            "INSERT INTO projects (id, workspace_id, name, key, time_zone, created_at)
             VALUES ($1, $2, $3, $4, $5, $6) RETURNING *",
            id,
            request.workspace_id,
            parse_name("name", &request.name)?,
            parse_key(&request.key)?,
            parse_time_zone(request.time_zone.as_deref().unwrap_or("UTC"))?,
            transaction.now,
        )
        .fetch_one(transaction.connection())
        .await?;
        transaction.announce(
            ProjectVersion { id, version: project.version },
            Event::ProjectUpdated,
            None,
        );
        transaction.commit().await?;
        WriteResponse::new(StatusCode::CREATED, &project, project.version)
    })
    .await
}

/// Changes a project's name or time zone. Admins only.
#[utoipa::path(patch, path = "/projects/{id}", responses((status = OK, body = Project)))]
async fn update_project(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateProjectRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Project(id), move |mut transaction| async move {
        transaction.role.require_admin()?;
        let mut project = transaction.project.clone();
        if let Some(name) = request.name {
            project.name = parse_name("name", &name)?;
        }
        if let Some(time_zone) = request.time_zone {
            project.time_zone = parse_time_zone(&time_zone)?;
        }
        if project != transaction.project {
            sqlx::query!(
                "UPDATE projects SET name = $2, time_zone = $3 WHERE id = $1",
                id,
                project.name,
                project.time_zone,
            )
            .execute(transaction.connection())
            .await?;
            transaction.record_change(Event::ProjectUpdated);
        }
        transaction.commit(StatusCode::OK, &project).await
    })
    .await
}

/// Deletes a project and everything in it. Admins only.
#[utoipa::path(delete, path = "/projects/{id}", responses((status = NO_CONTENT)))]
async fn delete_project(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Project(id), move |mut transaction| async move {
        transaction.role.require_admin()?;
        // Items go first, because they reference the sprints and releases that the cascade deletes.
        sqlx::query!("DELETE FROM items WHERE project_id = $1", id)
            .execute(transaction.connection())
            .await?;
        sqlx::query!("DELETE FROM projects WHERE id = $1", id)
            .execute(transaction.connection())
            .await?;
        transaction.announce(Event::ProjectRemoved(RemovalReason::Deleted), None);
        transaction.commit_without_content().await
    })
    .await
}

pub async fn find_project(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Project>> {
    sqlx::query_as!(Project, "SELECT * FROM projects WHERE id = $1", id)
        .fetch_optional(executor)
        .await
}

/// Returns the project when `user_id` is a member of its workspace, and otherwise a 404 that
/// names `resource`. That 404 equals the one for a `resource` that does not exist.
pub async fn fetch_member_project(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    user_id: Uuid,
    resource: &str,
) -> ApiResult<Project> {
    sqlx::query_as!(
        Project,
        "SELECT projects.* FROM projects JOIN memberships USING (workspace_id)
         WHERE id = $1 AND user_id = $2",
        id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found(resource))
}

fn parse_key(key: &str) -> ApiResult<&str> {
    if KEY_LENGTH.contains(&key.len()) && key.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Ok(key);
    }
    let (min, max) = KEY_LENGTH.into_inner();
    Err(ApiError::invalid_field("key", format!("must be {min} to {max} capital letters, A to Z")))
}

fn parse_time_zone(name: &str) -> ApiResult<String> {
    let requirement = "must be an IANA time zone, such as Europe/Paris";
    let time_zone: Tz =
        name.parse().map_err(|_| ApiError::invalid_field("timeZone", requirement))?;
    Ok(time_zone.name().to_owned())
}
