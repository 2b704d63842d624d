//! Streams the `file` part of a multipart request to disk.

use std::{path::PathBuf, time::Duration};

use axum::{
    extract::{
        DefaultBodyLimit, FromRequest, Multipart, Request,
        multipart::{Field, MultipartError},
    },
    http::{HeaderValue, StatusCode},
};
use tokio::{
    fs::File,
    io::{AsyncReadExt, AsyncWriteExt},
    time::timeout,
};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// Above the limit of any file, so that the rest of an oversized one can be discarded.
const MAX_REQUEST_BYTES: usize = 64 * 1024 * 1024;
/// Shorter than `RETENTION`.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);
const DISCARD_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_ID_BYTES: usize = 36;
const MAX_MIME_TYPE_BYTES: usize = 255;
const SIGNATURE_BYTES: u64 = 256;

/// A multipart body that has not been read yet.
pub struct Upload(Option<Multipart>);

impl<S: Send + Sync> FromRequest<S> for Upload {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &S) -> ApiResult<Self> {
        DefaultBodyLimit::max(MAX_REQUEST_BYTES).apply(&mut request);
        let multipart = Multipart::from_request(request, state).await;
        let requirement = "must be sent as multipart/form-data";
        Ok(Self(Some(multipart.map_err(|_| ApiError::invalid_field("file", requirement))?)))
    }
}

impl Drop for Upload {
    /// Discards the rest of a refused body. Closing the connection while the client is still
    /// sending would give it a network error instead of the response.
    fn drop(&mut self) {
        if let Some(mut multipart) = self.0.take() {
            tokio::spawn(timeout(DISCARD_TIMEOUT, async move {
                while let Ok(Some(_)) = multipart.next_field().await {}
            }));
        }
    }
}

impl Upload {
    /// Returns the synced `file` part, and the optional `id` part.
    pub async fn receive_file(
        mut self,
        state: &AppState,
        max_bytes: usize,
    ) -> ApiResult<(UploadedFile, Option<Uuid>)> {
        let read_parts = async {
            let (mut file, mut id) = (None, None);
            while let Some(multipart) = &mut self.0
                && let Some(field) = multipart.next_field().await?
            {
                match field.name() {
                    Some("file") if file.is_some() => {
                        return Err(ApiError::invalid_field("file", "must be sent once"));
                    }
                    Some("file") => file = Some(write_file(state, field, max_bytes).await?),
                    Some("id") => id = Some(read_id(field).await?),
                    _ => {}
                }
            }
            Ok((file.ok_or_else(|| ApiError::invalid_field("file", "is required"))?, id))
        };
        timeout(UPLOAD_TIMEOUT, read_parts).await.map_err(|_| {
            let message = format!("the upload must finish within {UPLOAD_TIMEOUT:?}");
            ApiError::new(StatusCode::REQUEST_TIMEOUT, "upload_timeout", message)
        })?
    }
}

/// A file on disk. Dropping it without calling `keep` removes it.
pub struct UploadedFile {
    pub id: Uuid,
    /// As the client sent it.
    pub file_name: String,
    pub size_bytes: usize,
    path: PathBuf,
    is_kept: bool,
}

impl UploadedFile {
    /// Call it before the commit, because a commit that reports an error may have succeeded.
    pub fn keep(mut self) {
        self.is_kept = true;
    }

    /// Returns the content, and removes the file.
    pub async fn into_bytes(self) -> std::io::Result<Vec<u8>> {
        tokio::fs::read(&self.path).await
    }

    /// Identifies the file's format from its first bytes.
    pub async fn detect_mime_type(&self) -> ApiResult<Option<&'static str>> {
        let mut signature = Vec::new();
        File::open(&self.path).await?.take(SIGNATURE_BYTES).read_to_end(&mut signature).await?;
        Ok(infer::get(&signature).map(|format| format.mime_type()))
    }
}

impl Drop for UploadedFile {
    fn drop(&mut self) {
        if !self.is_kept {
            // The cleanup job removes a file that this cannot.
            let _ = std::fs::remove_file(&self.path);
        }
    }
}

async fn write_file(
    state: &AppState,
    mut field: Field<'_>,
    max_bytes: usize,
) -> ApiResult<UploadedFile> {
    let id = Uuid::new_v4();
    let mime_type = (field.content_type().and_then(|value| value.split(';').next()))
        .filter(|value| value.len() <= MAX_MIME_TYPE_BYTES && HeaderValue::from_str(value).is_ok())
        .unwrap_or("application/octet-stream");
    sqlx::query!(
        "INSERT INTO stored_files (id, mime_type, created_at) VALUES ($1, $2, $3)",
        id,
        mime_type,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    let mut uploaded = UploadedFile {
        id,
        file_name: field.file_name().unwrap_or_default().to_owned(),
        size_bytes: 0,
        path: state.storage.build_path(id),
        is_kept: false,
    };
    let mut file = File::create_new(&uploaded.path).await?;
    while let Some(chunk) = field.chunk().await? {
        uploaded.size_bytes += chunk.len();
        if uploaded.size_bytes > max_bytes {
            return Err(ApiError::payload_too_large("file", max_bytes).with_field("file"));
        }
        file.write_all(&chunk).await?;
    }
    // `sync_all` does not report the error of a buffered write, and `flush` does.
    file.flush().await?;
    file.sync_all().await?;
    state.storage.sync_directory().await?;
    Ok(uploaded)
}

async fn read_id(mut field: Field<'_>) -> ApiResult<Uuid> {
    let mut bytes = Vec::new();
    while bytes.len() <= MAX_ID_BYTES
        && let Some(chunk) = field.chunk().await?
    {
        bytes.extend(chunk);
    }
    Uuid::try_parse_ascii(&bytes).map_err(|_| ApiError::invalid_field("id", "must be a UUID"))
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return Self::payload_too_large("body", MAX_REQUEST_BYTES);
        }
        Self::invalid_field("file", format!("is not valid multipart data: {}", error.body_text()))
    }
}
