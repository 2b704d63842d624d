//! Invites. An email address is not proof of identity, so joining takes the invite's code.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::find_role,
    codes::{generate_code, hash_code},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    members,
    state::AppState,
    validation::parse_email,
    workspace_transaction,
    workspaces::{Workspace, fetch_workspace},
};

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_invite)).routes(routes!(accept_invite))
}

#[derive(Deserialize, ToSchema)]
struct CreateInviteRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreatedInvite {
    id: Uuid,
    email: String,
    /// Returned only here. The server keeps its hash.
    code: String,
    expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
struct AcceptInviteRequest {
    code: String,
}

/// Invites an email address, replacing the code of its pending invite. Admins only.
#[utoipa::path(post, path = "/workspaces/{id}/invites", responses((status = CREATED, body = CreatedInvite)))]
async fn create_invite(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<(StatusCode, Json<CreatedInvite>)> {
    workspace_transaction::run(&state, id, move |mut transaction| async move {
        transaction.require_member(caller.user_id).await?.require_admin()?;
        let email = parse_email(&request.email)?;
        if is_member_email(transaction.connection(), id, &email).await? {
            let message = "email belongs to a member of this workspace";
            return Err(ApiError::conflict("already_member", message).with_field("email"));
        }
        let code = generate_code();
        let expires_at = transaction.now + INVITE_LIFETIME;
        let invite_id = sqlx::query_scalar!(
            "INSERT INTO invites (id, workspace_id, email, code_hash, invited_by, created_at, expires_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (workspace_id, email) DO UPDATE
             SET code_hash = $4, invited_by = $5, created_at = $6, expires_at = $7
             RETURNING id",
            Uuid::new_v4(),
            id,
            email,
            hash_code(&code),
            caller.user_id,
            transaction.now,
            expires_at,
        )
        .fetch_one(transaction.connection())
        .await?;
        transaction.commit().await?;
        Ok((StatusCode::CREATED, Json(CreatedInvite { id: invite_id, email, code, expires_at })))
    })
    .await
}

/// Joins the workspace of an invite, and uses up its code.
#[utoipa::path(post, path = "/invites/accept", responses((status = OK, body = Workspace)))]
async fn accept_invite(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<AcceptInviteRequest>,
) -> ApiResult<Json<Workspace>> {
    let code_hash = hash_code(&request.code);
    let workspace_id = resolve_code(&state.pool, &code_hash, state.clock.now()).await?;
    workspace_transaction::run(&state, workspace_id, move |mut transaction| async move {
        // Another request may have used the code before this one got the lock.
        let now = transaction.now;
        resolve_code(transaction.connection(), &code_hash, now).await?;
        if find_role(transaction.connection(), workspace_id, caller.user_id).await?.is_some() {
            return Err(ApiError::conflict(
                "already_member",
                "the caller is a member of this workspace",
            ));
        }
        sqlx::query!(
            "DELETE FROM invites
             WHERE workspace_id = $1
               AND (code_hash = $2 OR email = (SELECT email FROM users WHERE id = $3))",
            workspace_id,
            code_hash,
            caller.user_id,
        )
        .execute(transaction.connection())
        .await?;
        members::insert_membership(&mut transaction, caller.user_id).await?;
        let workspace =
            fetch_workspace(transaction.connection(), workspace_id, caller.user_id).await?;
        transaction.commit().await?;
        Ok(Json(workspace))
    })
    .await
}

/// Returns the workspace id of the unexpired invite that has `code_hash`.
async fn resolve_code(
    executor: impl PgExecutor<'_>,
    code_hash: &[u8],
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT workspace_id FROM invites WHERE code_hash = $1 AND expires_at > $2",
        code_hash,
        now,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| {
        ApiError::unprocessable("invalid_code", "code is unknown, used or expired")
            .with_field("code")
    })
}

async fn is_member_email(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
    email: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM memberships JOIN users ON users.id = user_id
               WHERE workspace_id = $1 AND email = $2
           ) AS "exists!""#,
        workspace_id,
        email,
    )
    .fetch_one(executor)
    .await
}
