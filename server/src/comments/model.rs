use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    attachments::Attachment,
    error::{ApiError, ApiResult},
    validation::parse_text,
};

const MAX_BODY_LENGTH: usize = 5000;
const MAX_EXCERPT_LENGTH: usize = 140;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub id: Uuid,
    pub project_id: Uuid,
    pub item_id: Uuid,
    pub author_id: Uuid,
    pub author_name: String,
    #[schema(required)]
    pub author_avatar_url: Option<String>,
    pub body: String,
    /// User ids.
    pub mentions: Vec<Uuid>,
    #[schema(value_type = Vec<Attachment>)]
    pub attachments: Json<Vec<Attachment>>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub edited_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub activity_id: Uuid,
    #[serde(skip)]
    pub position: i64,
}

impl Comment {
    pub fn require_author(&self, user_id: Uuid) -> ApiResult<()> {
        if self.author_id == user_id {
            return Ok(());
        }
        Err(ApiError::forbidden("only the author can change a comment"))
    }
}

/// Only a comment with attachments may have an empty body.
pub fn parse_body(body: &str, has_attachments: bool) -> ApiResult<String> {
    parse_text("body", body, usize::from(!has_attachments)..=MAX_BODY_LENGTH)
}

/// Returns the start of `body` on one line.
pub fn build_excerpt(body: &str) -> String {
    let line = body.split_whitespace().collect::<Vec<_>>().join(" ");
    if line.chars().count() <= MAX_EXCERPT_LENGTH {
        return line;
    }
    line.chars().take(MAX_EXCERPT_LENGTH - 1).chain(['…']).collect()
}
