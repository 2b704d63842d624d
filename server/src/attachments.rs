//! Files attached to comments.

use axum::{
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};
use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, percent_decode_str, utf8_percent_encode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    comments::{self, Comment},
    error::{ApiError, ApiResult},
    extract::Path,
    project_transaction::{self, Target, WriteResponse, Writer},
    projects::fetch_member_project,
    realtime::Event,
    state::AppState,
    storage::{FileContent, Upload},
    validation::parse_text,
};

const MAX_ATTACHMENT_BYTES: usize = 25 * 1024 * 1024;
const MAX_ATTACHMENTS_PER_COMMENT: usize = 5;
const MAX_FILE_NAME_LENGTH: usize = 255;
const FILE_NAME_ESCAPES: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-').remove(b'_');

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_attachment)).routes(routes!(download_attachment))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    id: Uuid,
    file_name: String,
    mime_type: String,
    size_bytes: i64,
    /// Relative to the server's `STORAGE_DIRECTORY`.
    storage_path: String,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct CreateAttachmentRequest {
    id: Option<Uuid>,
    /// At most 25 MiB. Its name may be percent-encoded.
    file: FileContent,
}

/// Attaches a file to a comment, which holds at most 5. Only the comment's author can.
#[utoipa::path(
    post,
    path = "/comments/{id}/attachments",
    request_body(content = CreateAttachmentRequest, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, body = Comment),
        (status = OK, body = Comment, description = "The id exists; nothing was stored"),
    ),
)]
async fn create_attachment(
    State(state): State<AppState>,
    caller: Caller,
    writer: Writer,
    Path(comment_id): Path<Uuid>,
    upload: Upload,
) -> ApiResult<WriteResponse> {
    // Checked before anything reaches the disk, and again under the lock.
    let pool = &state.pool;
    let comment = comments::fetch_comment(pool, comment_id).await?;
    fetch_member_project(pool, comment.project_id, caller.user_id, "comment").await?;
    comment.require_author(caller.user_id)?;

    let (file, id) = upload.receive_file(&state, MAX_ATTACHMENT_BYTES).await?;
    let id = id.unwrap_or_else(Uuid::new_v4);
    let file_name = parse_file_name(&file.file_name)?;
    let target = Target::Comment(comment_id);
    project_transaction::run(writer, target, move |mut transaction| async move {
        let comment = comments::fetch_project_comment(&mut transaction, comment_id).await?;
        comment.require_author(transaction.user_id)?;
        if comment.attachments.iter().any(|attachment| attachment.id == id) {
            return transaction.commit(StatusCode::OK, &comment).await;
        }
        if comment.attachments.len() >= MAX_ATTACHMENTS_PER_COMMENT {
            let message = format!("a comment holds at most {MAX_ATTACHMENTS_PER_COMMENT} files");
            return Err(ApiError::unprocessable("too_many_attachments", message).with_field("file"));
        }
        sqlx::query!(
            "INSERT INTO attachments (id, comment_id, file_id, file_name, size_bytes)
             VALUES ($1, $2, $3, $4, $5)",
            id,
            comment_id,
            file.id,
            file_name,
            file.size_bytes as i64,
        )
        .execute(transaction.connection())
        .await?;
        let comment = comments::fetch_project_comment(&mut transaction, comment_id).await?;
        transaction.announce(Event::CommentUpdated(comment_id), None);
        file.keep();
        transaction.commit(StatusCode::CREATED, &comment).await
    })
    .await
}

/// Downloads an attachment.
#[utoipa::path(
    get,
    path = "/attachments/{id}",
    responses((status = OK, body = FileContent, content_type = "*/*")),
)]
async fn download_attachment(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let attachment = sqlx::query!(
        "SELECT project_id, file_id, file_name, mime_type
         FROM attachments
         JOIN comments ON comments.id = comment_id JOIN stored_files ON stored_files.id = file_id
         WHERE attachments.id = $1",
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("attachment"))?;
    fetch_member_project(&state.pool, attachment.project_id, caller.user_id, "attachment").await?;

    let encoded_name = utf8_percent_encode(&attachment.file_name, FILE_NAME_ESCAPES);
    let headers = [
        (header::CONTENT_DISPOSITION, format!("attachment; filename*=UTF-8''{encoded_name}")),
        (header::CACHE_CONTROL, "private, no-cache".to_owned()),
    ];
    Ok((headers, state.storage.serve_file(attachment.file_id, &attachment.mime_type).await?))
}

/// React Native percent-encodes the name, and browsers send it as UTF-8. Directories and control
/// characters are removed, because clients save the download under this name.
fn parse_file_name(sent_name: &str) -> ApiResult<String> {
    let path = percent_decode_str(sent_name).decode_utf8().unwrap_or(sent_name.into());
    let base_name = path.rsplit(['/', '\\']).next().unwrap_or_default();
    let name = base_name.replace(char::is_control, "");
    parse_text("fileName", name.trim().trim_end_matches('.'), 1..=MAX_FILE_NAME_LENGTH)
}
