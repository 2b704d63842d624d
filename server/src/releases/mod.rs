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
pub use queries::{
    fetch_member_release, find_project_release, insert_release, select_changed_releases,
};

use crate::{
    error::ApiResult,
    extract::{Json, Path, deserialize_present},
    items::{self, Selection},
    project_transaction::{self, ClientHeaders, Target, WriteResponse, Writer},
    realtime::Event,
    snapshots,
    state::AppState,
    tombstones::{self, RecordType},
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
    let target = Target::project(request.project_id);
    project_transaction::run(writer, target, move |mut transaction| async move {
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        if let Some(release) = find_project_release(&mut transaction, id).await? {
            return transaction.commit(StatusCode::OK, &release).await;
        }
        tombstones::require_not_deleted(transaction.connection(), RecordType::Release, id).await?;
        let name = parse_name("name", &request.name)?;
        let release = Release {
            due_date: request.due_date,
            ..Release::new(id, request.project_id, name, request.start_date)
        };
        release.validate_dates()?;
        insert_release(&mut transaction, &release).await?;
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
    let target = Target::find(&writer, RecordType::Release, id).await?;
    project_transaction::run(writer, target, move |mut transaction| async move {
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
    let target = Target::find(&writer, RecordType::Release, id).await?;
    project_transaction::run(writer, target, move |mut transaction| async move {
        let release = queries::fetch_project_release(&mut transaction, id).await?;
        transaction.role.require_admin()?;
        items::move_planned_items(&mut transaction, release.as_plan(), None, Selection::All)
            .await?;
        snapshots::delete_snapshots(&mut transaction, id).await?;
        sqlx::query!("DELETE FROM releases WHERE id = $1", id)
            .execute(transaction.connection())
            .await?;
        tombstones::insert_tombstones(&mut transaction, RecordType::Release, &[id]).await?;
        transaction.record_change(Event::ReleaseDeleted(id));
        transaction.commit_without_content().await
    })
    .await
}
