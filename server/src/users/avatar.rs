//! Profile photos.

use axum::{extract::State, http::header, response::IntoResponse};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{User, commit_profile_change};
use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    state::AppState,
    storage::{FileContent, Upload},
    workspace_transaction,
};

const MAX_AVATAR_BYTES: usize = 5 * 1024 * 1024;
const IMAGE_TYPES: [&str; 5] = ["image/jpeg", "image/png", "image/webp", "image/gif", "image/heif"];

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct UpdateAvatarRequest {
    /// A JPEG, PNG, WebP, GIF or HEIC image of at most 5 MiB.
    file: FileContent,
}

/// Replaces the caller's photo.
#[utoipa::path(
    put,
    path = "/me/avatar",
    request_body(content = UpdateAvatarRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = User)),
)]
pub async fn update_avatar(
    State(state): State<AppState>,
    caller: Caller,
    upload: Upload,
) -> ApiResult<Json<User>> {
    let (file, _) = upload.receive_file(&state, MAX_AVATAR_BYTES).await?;
    let mime_type = file.detect_mime_type().await?.filter(|name| IMAGE_TYPES.contains(name));
    let mime_type = mime_type.ok_or_else(|| {
        let message = format!("file must be one of {}", IMAGE_TYPES.join(", "));
        ApiError::unprocessable("unsupported_image", message).with_field("file")
    })?;
    let user_id = caller.user_id;
    workspace_transaction::run_for_user(&state, user_id, move |mut transaction, ids| async move {
        sqlx::query!(
            "WITH file AS (UPDATE stored_files SET mime_type = $3 WHERE id = $2)
             UPDATE users SET avatar_file_id = $2 WHERE id = $1",
            user_id,
            file.id,
            mime_type,
        )
        .execute(transaction.connection())
        .await?;
        file.keep();
        commit_profile_change(transaction, ids, user_id).await
    })
    .await
}

/// Downloads the photo at an `avatarUrl`. It takes no token: the id is random, and changes with
/// each upload.
#[utoipa::path(
    get,
    path = "/avatars/{id}",
    security(()),
    responses((status = OK, body = FileContent, content_type = "image/*")),
)]
pub async fn download_avatar(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let mime_type = sqlx::query_scalar!(
        "SELECT mime_type FROM stored_files JOIN users ON avatar_file_id = stored_files.id
         WHERE stored_files.id = $1",
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("avatar"))?;
    let headers = [(header::CACHE_CONTROL, "private, max-age=31536000, immutable")];
    Ok((headers, state.storage.serve_file(id, &mime_type).await?))
}
