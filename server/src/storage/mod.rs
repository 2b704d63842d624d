//! Uploaded files, kept in `STORAGE_DIRECTORY` under generated names.

mod upload;

use std::{io, path::PathBuf};

use axum::{
    Extension,
    body::Body,
    http::header,
    response::{IntoResponse, Response},
};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use tokio::fs::{self, File};
use tokio_util::io::ReaderStream;
use utoipa::ToSchema;
use uuid::Uuid;

pub use upload::Upload;

use crate::error::{ApiError, ApiResult};

/// The minimum age of a file that the cleanup job removes. It is longer than any upload.
pub const RETENTION: TimeDelta = TimeDelta::hours(1);
const READ_BUFFER_BYTES: usize = 64 * 1024;

/// The content of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "describes binary bodies in the OpenAPI document")]
pub struct FileContent(Vec<u8>);

/// Marks the response of a download, which is not compressed and so keeps its `Content-Length`.
#[derive(Clone, Copy)]
pub struct Download;

pub struct Storage {
    directory: PathBuf,
}

impl Storage {
    /// Creates `directory` if needed, and checks that it is writable.
    pub async fn open(directory: PathBuf) -> io::Result<Self> {
        fs::create_dir_all(&directory).await?;
        let storage = Self { directory };
        let probe_path = storage.build_path(Uuid::new_v4());
        File::create_new(&probe_path).await?;
        fs::remove_file(probe_path).await?;
        Ok(storage)
    }

    fn build_path(&self, file_id: Uuid) -> PathBuf {
        self.directory.join(file_id.to_string())
    }

    /// Makes the directory entry of a new file durable.
    async fn sync_directory(&self) -> io::Result<()> {
        if cfg!(unix) {
            File::open(&self.directory).await?.sync_all().await?;
        }
        Ok(())
    }

    /// Streams a file, with headers that keep a browser from running its content.
    pub async fn serve_file(&self, file_id: Uuid, mime_type: &str) -> ApiResult<Response> {
        let file = match File::open(self.build_path(file_id)).await {
            Err(error) if error.kind() == io::ErrorKind::NotFound => {
                tracing::error!(%file_id, "the file is missing from STORAGE_DIRECTORY");
                return Err(ApiError::not_found("file"));
            }
            result => result?,
        };
        let size_bytes = file.metadata().await?.len().to_string();
        let headers = [
            (header::CONTENT_TYPE, mime_type),
            (header::CONTENT_LENGTH, &size_bytes),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
            (header::CONTENT_SECURITY_POLICY, "sandbox"),
        ];
        let body = Body::from_stream(ReaderStream::with_capacity(file, READ_BUFFER_BYTES));
        Ok((headers, Extension(Download), body).into_response())
    }

    /// Removes the files of deleted comments, replaced photos and abandoned uploads. It never
    /// lists the directory, so a wrong `DATABASE_URL` cannot make it remove a file that is in use.
    pub async fn remove_unreferenced_files(
        &self,
        transaction: &mut PgConnection,
        created_before: DateTime<Utc>,
    ) -> ApiResult<()> {
        let file_ids = sqlx::query_scalar!(
            "DELETE FROM stored_files
             WHERE created_at < $1
               AND NOT EXISTS (SELECT FROM attachments WHERE file_id = stored_files.id)
               AND NOT EXISTS (SELECT FROM users WHERE avatar_file_id = stored_files.id)
             RETURNING id",
            created_before,
        )
        .fetch_all(transaction)
        .await?;
        for file_id in file_ids {
            match fs::remove_file(self.build_path(file_id)).await {
                Err(error) if error.kind() == io::ErrorKind::NotFound => {}
                result => result?,
            }
        }
        Ok(())
    }
}
