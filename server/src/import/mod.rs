//! CSV import: `table` reads the file, `draft` interprets its rows, `plan` compares them with the
//! project, and `queries` stores the result.

mod columns;
mod draft;
mod file_error;
mod hierarchy;
mod new_item;
mod plan;
mod queries;
mod report;
mod row_reader;
mod table;
mod text;
mod values;

use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use file_error::ImportErrorDetails;

use self::{draft::ParsedFile, file_error::FileError, report::ImportReport};
use crate::{
    authorization::require_workspace_member,
    database::begin_snapshot_read,
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    project_transaction::{self, Target, WriteResponse, Writer},
    projects::fetch_member_project,
    state::AppState,
    storage::Upload,
};

const MAX_FILE_BYTES: usize = 20 * 1024 * 1024;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(import_items))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[into_params(parameter_in = Query)]
struct ImportQuery {
    /// Returns the report and stores nothing.
    #[serde(default)]
    dry_run: bool,
}

#[derive(ToSchema)]
struct ImportRequest {
    /// A UTF-8 CSV file of at most 20 MiB and 20,000 rows.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

/// Imports a CSV file in one transaction, with no activity and no notifications. Admins only.
/// An error about the file's content adds the properties of `ImportErrorDetails`.
#[utoipa::path(
    post,
    path = "/projects/{id}/import",
    params(ImportQuery),
    request_body(content = ImportRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportReport)),
)]
async fn import_items(
    writer: Writer,
    Path(id): Path<Uuid>,
    Query(query): Query<ImportQuery>,
    upload: Upload,
) -> ApiResult<WriteResponse> {
    let state = writer.state.clone();
    // Checked before the upload is read, and again under the project lock.
    let project = fetch_member_project(&state.pool, id, writer.user_id, "project").await?;
    require_workspace_member(&state.pool, project.workspace_id, writer.user_id)
        .await?
        .require_admin()?;
    let request = ImportRequest { file: upload.read_file(MAX_FILE_BYTES).await? };
    let file = parse_upload(&state, request.file).await?;

    if query.dry_run {
        let mut snapshot = begin_snapshot_read(&state.pool).await?;
        let stored = queries::select_stored_records(&mut snapshot, &project).await?;
        snapshot.commit().await?;
        let report = plan::plan_import(&file, &stored)?.report;
        return WriteResponse::new(StatusCode::OK, &report, project.version);
    }
    project_transaction::run(writer, Target::project(id), |mut transaction| async move {
        transaction.role.require_admin()?;
        let stored = queries::select_stored_records(transaction.connection(), &project).await?;
        let plan = plan::plan_import(&file, &stored)?;
        queries::insert_records(&mut transaction, &plan).await?;
        transaction.commit(StatusCode::OK, &plan.report).await
    })
    .await
}

/// Parsing is CPU-bound, so it shares the limit of the full loads.
async fn parse_upload(state: &AppState, bytes: Vec<u8>) -> ApiResult<ParsedFile> {
    let _permit = state.full_load_permits.acquire().await.map_err(ApiError::internal)?;
    let parse = move || draft::parse_rows(table::read_table(&bytes)?);
    let result: Result<_, FileError> =
        tokio::task::spawn_blocking(parse).await.map_err(ApiError::internal)?;
    Ok(result?)
}
