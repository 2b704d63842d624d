//! Membership checks. Anything outside the caller's workspaces answers 404.

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum Role {
    Admin,
    Member,
}

impl Role {
    pub fn require_admin(self) -> ApiResult<()> {
        match self {
            Self::Admin => Ok(()),
            Self::Member => Err(ApiError::forbidden("this action requires the admin role")),
        }
    }
}

pub async fn find_role(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<Role>> {
    sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM memberships WHERE workspace_id = $1 AND user_id = $2"#,
        workspace_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn require_workspace_member(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Role> {
    find_role(executor, workspace_id, user_id)
        .await?
        .ok_or_else(|| ApiError::not_found("workspace"))
}
