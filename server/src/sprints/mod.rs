//! Sprints: create, edit and delete here; start and close in `lifecycle`.

mod lifecycle;
mod model;
mod queries;
mod result;

use axum::http::StatusCode;
use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use model::{Sprint, SprintState};
pub use queries::{fetch_member_sprint, find_project_sprint, select_changed_sprints};

use crate::{
    error::ApiResult,
    extract::{Json, Path, deserialize_present},
    plans,
    project_transaction::{self, ClientHeaders, ProjectTransaction, Target, WriteResponse, Writer},
    realtime::Event,
    state::AppState,
    validation::parse_name,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_sprint))
        .routes(routes!(update_sprint, delete_sprint))
        .routes(routes!(lifecycle::start_sprint))
        .routes(routes!(lifecycle::close_sprint))
        .routes(routes!(result::get_sprint_result))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateSprintRequest {
    id: Option<Uuid>,
    project_id: Uuid,
    name: String,
    start_date: NaiveDate,
    end_date: NaiveDate,
    goal: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateSprintRequest {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    start_date: Option<NaiveDate>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    end_date: Option<NaiveDate>,
    #[serde(default, deserialize_with = "deserialize_present")]
    goal: Option<Option<String>>,
}

/// Creates a planned sprint.
#[utoipa::path(post, path = "/sprints", params(ClientHeaders), responses(
    (status = CREATED, body = Sprint),
    (status = OK, body = Sprint, description = "The id exists; nothing was stored"),
))]
async fn create_sprint(
    writer: Writer,
    Json(request): Json<CreateSprintRequest>,
) -> ApiResult<WriteResponse> {
    let target = Target::Project(request.project_id);
    project_transaction::run(writer, target, move |mut transaction| async move {
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        let mut status = StatusCode::OK;
        if !transaction.is_id_used(Target::Sprint(id)).await? {
            insert_sprint(&mut transaction, id, request).await?;
            status = StatusCode::CREATED;
        }
        let sprint = queries::fetch_project_sprint(&mut transaction, id).await?;
        transaction.commit(status, &sprint).await
    })
    .await
}

async fn insert_sprint(
    transaction: &mut ProjectTransaction,
    id: Uuid,
    request: CreateSprintRequest,
) -> ApiResult<()> {
    model::validate_dates(request.start_date, request.end_date)?;
    sqlx::query!(
        "INSERT INTO sprints (id, project_id, name, goal, start_date, end_date, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        request.project_id,
        parse_name("name", &request.name)?,
        model::parse_goal(request.goal)?,
        request.start_date,
        request.end_date,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.record_change(Event::SprintCreated);
    Ok(())
}

/// Edits a sprint; the last write of each field wins. A closed sprint keeps its dates.
#[utoipa::path(patch, path = "/sprints/{id}", params(ClientHeaders), responses((status = OK, body = Sprint)))]
async fn update_sprint(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateSprintRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Sprint(id), move |mut transaction| async move {
        let before = queries::fetch_project_sprint(&mut transaction, id).await?;
        let mut after = before.clone();
        if let Some(name) = request.name {
            after.name = parse_name("name", &name)?;
        }
        if let Some(goal) = request.goal {
            after.goal = model::parse_goal(goal)?;
        }
        after.start_date = request.start_date.unwrap_or(before.start_date);
        after.end_date = request.end_date.unwrap_or(before.end_date);
        if (after.start_date, after.end_date) != (before.start_date, before.end_date) {
            before.require_not_closed()?;
            model::validate_dates(after.start_date, after.end_date)?;
        }
        if after != before {
            queries::save_sprint(&mut transaction, &after).await?;
        }
        transaction.commit(StatusCode::OK, &after).await
    })
    .await
}

/// Deletes a sprint and unplans its items. Admins only.
#[utoipa::path(delete, path = "/sprints/{id}", params(ClientHeaders), responses((status = NO_CONTENT)))]
async fn delete_sprint(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Sprint(id), move |mut transaction| async move {
        let sprint = queries::fetch_project_sprint(&mut transaction, id).await?;
        plans::delete_plan(transaction, sprint.as_plan()).await
    })
    .await
}
