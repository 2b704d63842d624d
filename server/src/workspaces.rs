use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::Role,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    pagination::Page,
    state::AppState,
    validation::parse_name,
    workspace_transaction,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_workspaces, create_workspace))
        .routes(routes!(update_workspace))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workspace {
    id: Uuid,
    pub name: String,
    created_by: Uuid,
    created_at: DateTime<Utc>,
    role: Role,
    pub member_count: i64,
    project_count: i64,
}

#[derive(Deserialize, ToSchema)]
struct CreateWorkspaceRequest {
    id: Option<Uuid>,
    name: String,
}

#[derive(Deserialize, ToSchema)]
struct UpdateWorkspaceRequest {
    name: String,
}

/// Lists the caller's workspaces by name.
#[utoipa::path(get, path = "/workspaces", responses((status = OK, body = Page<Workspace>)))]
async fn list_workspaces(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<Page<Workspace>>> {
    Ok(Json(Page::from_all(select_workspaces(&state.pool, caller.user_id, None).await?)))
}

/// Creates a workspace whose admin is the caller.
#[utoipa::path(post, path = "/workspaces", responses(
    (status = CREATED, body = Workspace),
    (status = OK, body = Workspace, description = "The id exists; nothing was stored"),
))]
async fn create_workspace(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<CreateWorkspaceRequest>,
) -> ApiResult<(StatusCode, Json<Workspace>)> {
    let id = request.id.unwrap_or_else(Uuid::new_v4);
    let inserted = sqlx::query!(
        "WITH workspace AS (
             INSERT INTO workspaces (id, name, created_by, created_at) VALUES ($1, $2, $3, $4)
             ON CONFLICT (id) DO NOTHING RETURNING id
         )
         INSERT INTO memberships (workspace_id, user_id, role) SELECT id, $3, 'admin' FROM workspace",
        id,
        parse_name("name", &request.name)?,
        caller.user_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    let status = if inserted.rows_affected() == 0 { StatusCode::OK } else { StatusCode::CREATED };
    let workspace = select_workspaces(&state.pool, caller.user_id, Some(id)).await?.pop();
    Ok((status, Json(workspace.ok_or_else(ApiError::duplicate_id)?)))
}

/// Renames a workspace. Admins only.
#[utoipa::path(patch, path = "/workspaces/{id}", responses((status = OK, body = Workspace)))]
async fn update_workspace(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateWorkspaceRequest>,
) -> ApiResult<Json<Workspace>> {
    workspace_transaction::run(&state, id, move |mut transaction| async move {
        transaction.require_member(caller.user_id).await?.require_admin()?;
        let name = parse_name("name", &request.name)?;
        sqlx::query!("UPDATE workspaces SET name = $2 WHERE id = $1", id, name)
            .execute(transaction.connection())
            .await?;
        let workspace = fetch_workspace(transaction.connection(), id, caller.user_id).await?;
        transaction.announce_workspace_change();
        transaction.commit().await?;
        Ok(Json(workspace))
    })
    .await
}

pub async fn fetch_workspace(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    user_id: Uuid,
) -> ApiResult<Workspace> {
    let workspace = select_workspaces(executor, user_id, Some(id)).await?.pop();
    workspace.ok_or_else(|| ApiError::not_found("workspace"))
}

/// Selects the workspaces of `user_id`: all of them, or only `workspace_id`.
async fn select_workspaces(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    workspace_id: Option<Uuid>,
) -> sqlx::Result<Vec<Workspace>> {
    sqlx::query_as!(
        Workspace,
        r#"SELECT id, name, created_by, created_at, role AS "role: Role",
                  (SELECT count(*) FROM memberships WHERE workspace_id = workspaces.id) AS "member_count!",
                  (SELECT count(*) FROM projects WHERE workspace_id = workspaces.id) AS "project_count!"
           FROM memberships JOIN workspaces ON id = workspace_id
           WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY lower(name), id"#,
        user_id,
        workspace_id,
    )
    .fetch_all(executor)
    .await
}
