//! CSV import: `table` reads the file, `draft` interprets its rows, `plan` compares them with the
//! project, and `insert` stores the result.

mod columns;
mod draft;
mod file_error;
mod hierarchy;
mod insert;
mod new_item;
mod permit;
mod plan;
mod report;
mod row_reader;
mod rows;
mod stored;
mod table;
mod text;
mod values;

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use file_error::ImportErrorDetails;
pub use permit::ImportPermits;

use self::report::ImportReport;
use crate::{
    auth::Caller,
    authorization::require_workspace_member,
    database::begin_snapshot_read,
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    project_transaction::{self, Target, WriteResponse, Writer},
    projects::fetch_member_project,
    state::AppState,
    storage::{FileContent, Upload},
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
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct ImportRequest {
    /// A UTF-8 CSV file of at most 20 MiB and 20,000 rows.
    file: FileContent,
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
    State(state): State<AppState>,
    caller: Caller,
    writer: Writer,
    Path(id): Path<Uuid>,
    Query(query): Query<ImportQuery>,
    upload: Upload,
) -> ApiResult<WriteResponse> {
    // Checked before the upload is read, and again under the project lock.
    let project = fetch_member_project(&state.pool, id, caller.user_id, "project").await?;
    require_workspace_member(&state.pool, project.workspace_id, caller.user_id)
        .await?
        .require_admin()?;
    // The upload waits on disk, so that memory holds only the file that has the permit.
    let (upload, _) = upload.receive_file(&state, MAX_FILE_BYTES).await?;
    let permit = state.import_permits.acquire().await;
    let bytes = upload.into_bytes().await?;
    // A task keeps running when the client disconnects, so each one owns the permit.
    let parsing = tokio::task::spawn_blocking(move || (draft::parse_file(bytes), permit));
    let (file, permit) = parsing.await.map_err(ApiError::internal)?;
    let file = file?;

    if query.dry_run {
        let mut snapshot = begin_snapshot_read(&state.pool).await?;
        let stored = stored::select_stored_records(&mut snapshot, &project).await?;
        snapshot.commit().await?;
        let report = plan::plan_import(file, stored)?.report;
        return WriteResponse::new(StatusCode::OK, &report, project.version);
    }
    // A repeat skips the rows that are stored, so the report, which can be megabytes, is not kept.
    let writer = writer.without_replay();
    project_transaction::run(writer, Target::Project(id), |mut transaction| async move {
        let _permit = permit;
        transaction.role.require_admin()?;
        let stored = stored::select_stored_records(transaction.connection(), &project).await?;
        let plan = plan::plan_import(file, stored)?;
        insert::insert_records(&mut transaction, &plan).await?;
        transaction.commit(StatusCode::OK, &plan.report).await
    })
    .await
}
