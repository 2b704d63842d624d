//! Releases: create, edit and delete here; mark released in `lifecycle`.

mod lifecycle;
mod model;
mod queries;

use axum::http::StatusCode;
use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use model::{Release, ReleaseState};
pub use queries::{fetch_member_release, find_project_release, select_changed_releases};

use crate::{
    error::ApiResult,
    extract::{Json, Path, deserialize_present},
    plans,
    project_transaction::{self, ClientHeaders, Target, WriteResponse, Writer},
    state::AppState,
    validation::parse_name,
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_release))
        .routes(routes!(update_release, delete_release))
        .routes(routes!(lifecycle::mark_released))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateReleaseRequest {
    id: Option<Uuid>,
    project_id: Uuid,
    name: String,
    start_date: NaiveDate,
    due_date: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateReleaseRequest {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    start_date: Option<NaiveDate>,
    #[serde(default, deserialize_with = "deserialize_present")]
    due_date: Option<Option<NaiveDate>>,
}

/// Creates an open release.
#[utoipa::path(post, path = "/releases", params(ClientHeaders), responses(
    (status = CREATED, body = Release),
    (status = OK, body = Release, description = "The id exists; nothing was stored"),
))]
async fn create_release(
    writer: Writer,
    Json(request): Json<CreateReleaseRequest>,
) -> ApiResult<WriteResponse> {
    let target = Target::Project(request.project_id);
    project_transaction::run(writer, target, move |mut transaction| async move {
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        if transaction.is_id_used(Target::Release(id)).await? {
            let release = queries::fetch_project_release(&mut transaction, id).await?;
            return transaction.commit(StatusCode::OK, &release).await;
        }
        let release = Release {
            id,
            project_id: request.project_id,
            name: parse_name("name", &request.name)?,
            start_date: request.start_date,
            due_date: request.due_date,
            state: ReleaseState::Open,
            released_at: None,
            released_on: None,
        };
        release.validate_dates()?;
        queries::insert_release(&mut transaction, &release).await?;
        transaction.commit(StatusCode::CREATED, &release).await
    })
    .await
}

/// Edits a release; the last write of each field wins.
#[utoipa::path(patch, path = "/releases/{id}", params(ClientHeaders), responses((status = OK, body = Release)))]
async fn update_release(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateReleaseRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Release(id), move |mut transaction| async move {
        let before = queries::fetch_project_release(&mut transaction, id).await?;
        let mut after = before.clone();
        if let Some(name) = request.name {
            after.name = parse_name("name", &name)?;
        }
        after.start_date = request.start_date.unwrap_or(before.start_date);
        after.due_date = request.due_date.unwrap_or(before.due_date);
        after.validate_dates()?;
        if after != before {
            queries::save_release(&mut transaction, &after).await?;
        }
        transaction.commit(StatusCode::OK, &after).await
    })
    .await
}

/// Deletes a release and unplans its items. Admins only.
#[utoipa::path(delete, path = "/releases/{id}", params(ClientHeaders), responses((status = NO_CONTENT)))]
async fn delete_release(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Release(id), move |mut transaction| async move {
        let release = queries::fetch_project_release(&mut transaction, id).await?;
        plans::delete_plan(transaction, release.as_plan()).await
    })
    .await
}
