//! A project's items as a CSV file that spreadsheets open and `import` reads back.

use axum::{extract::State, http::header, response::IntoResponse};
use csv::{QuoteStyle, Terminator, WriterBuilder};
use futures_util::{TryStreamExt, stream::BoxStream};
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    extract::Path,
    formula_guard::add_guard,
    projects::{Project, fetch_member_project},
    state::AppState,
};

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

/// In the order of the cells that `stream_rows` returns.
const HEADER: [&str; 15] = [
    "Key",
    "Type",
    "Title",
    "Description",
    "Status",
    "Points",
    "Severity",
    "Assignee",
    "Assignee email",
    "Parent",
    "Sprint",
    "Release",
    "Created",
    "Finished",
    "Furlong ID",
];

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(export_project))
}

/// Returns the project's stories, tasks and issues as CSV, in rank order.
#[utoipa::path(get, path = "/projects/{id}/export", responses(
    (status = OK, body = String, content_type = "text/csv"),
))]
async fn export_project(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let project = fetch_member_project(&state.pool, id, caller.user_id, "project").await?;
    let _permit = state.full_load_permits.acquire().await.map_err(ApiError::internal)?;
    let file = write_csv(stream_rows(&state.pool, &project)).await?;

    let file_name = format!("{}-{}.csv", project.key, project.to_local_date(state.clock.now()));
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
        (header::CONTENT_DISPOSITION, format!("attachment; filename=\"{file_name}\"")),
    ];
    Ok((headers, file))
}

fn stream_rows<'a>(
    pool: &'a PgPool,
    project: &'a Project,
) -> BoxStream<'a, sqlx::Result<[String; HEADER.len()]>> {
    let format_key = |number| format!("{}-{number}", project.key);
    let format_date = |instant| project.to_local_date(instant).to_string();
    // The join with memberships keeps a former member's address out of the file.
    sqlx::query!(
        r#"SELECT items.id, items.number, items.title, items.description, items.points,
                  items.created_at, items.done_at,
                  items.type::text AS "item_type!", items.status::text AS "status!",
                  items.severity::text, parents.number AS "parent_number?",
                  users.display_name AS "assignee_name?",
                  CASE WHEN memberships.user_id IS NOT NULL THEN users.email END AS assignee_email,
                  sprints.name AS "sprint_name?", releases.name AS "release_name?"
           FROM items
           LEFT JOIN items AS parents ON parents.id = items.parent_id
           LEFT JOIN users ON users.id = items.assignee_id
           LEFT JOIN memberships ON memberships.user_id = users.id AND workspace_id = $2
           LEFT JOIN sprints ON sprints.id = items.sprint_id
           LEFT JOIN releases ON releases.id = items.release_id
           WHERE items.project_id = $1
           ORDER BY items.rank, items.id"#,
        project.id,
        project.workspace_id,
    )
    .map(move |row| {
        [
            format_key(row.number),
            format_label(&row.item_type),
            row.title,
            row.description,
            format_label(&row.status),
            row.points.map(|points| points.to_string()).unwrap_or_default(),
            row.severity.as_deref().map(format_label).unwrap_or_default(),
            row.assignee_name.unwrap_or_default(),
            row.assignee_email.unwrap_or_default(),
            row.parent_number.map(format_key).unwrap_or_default(),
            row.sprint_name.unwrap_or_default(),
            row.release_name.unwrap_or_default(),
            format_date(row.created_at),
            row.done_at.map(format_date).unwrap_or_default(),
            row.id.to_string(),
        ]
    })
    .fetch(pool)
}

/// Turns an enum value into the app's wording: `in_progress` becomes "In progress".
fn format_label(value: &str) -> String {
    let mut label = value.replace("todo", "to do").replace('_', " ");
    label[..1].make_ascii_uppercase();
    label
}

async fn write_csv(
    mut rows: BoxStream<'_, sqlx::Result<[String; HEADER.len()]>>,
) -> ApiResult<Vec<u8>> {
    let mut writer = WriterBuilder::new()
        .quote_style(QuoteStyle::Always)
        .terminator(Terminator::CRLF)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(HEADER).map_err(ApiError::internal)?;
    while let Some(row) = rows.try_next().await? {
        let cells = row.each_ref().map(|cell| add_guard(cell));
        writer
            .write_record(cells.iter().map(|cell| cell.as_bytes()))
            .map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}
