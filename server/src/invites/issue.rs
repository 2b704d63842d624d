//! Generates an invite's code and queues its email.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Invite, fetch_recipient, require_invite_admin};
use crate::{
    auth::Caller,
    codes::{generate_code, hash_code},
    email::{Email, queue_email},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    state::AppState,
    throttle::limit_emails,
    users::fetch_user,
    validation::parse_email,
    workspace_transaction::{self, WorkspaceTransaction},
    workspaces::fetch_workspace,
};

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

#[derive(Deserialize, ToSchema)]
pub struct CreateInviteRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IssuedInvite {
    #[serde(flatten)]
    invite: Invite,
    /// Returned only here. The server keeps its hash.
    code: String,
    /// False when the server has no `SMTP_URL`, so the admin must share the code.
    is_email_queued: bool,
}

/// Invites an email address, replacing the code of its pending invite. Admins only.
#[utoipa::path(post, path = "/workspaces/{id}/invites", responses((status = CREATED, body = IssuedInvite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateInviteRequest>,
) -> ApiResult<(StatusCode, Json<IssuedInvite>)> {
    let is_email_enabled = state.is_email_enabled;
    workspace_transaction::run(&state, id, move |mut transaction| async move {
        transaction.require_member(caller.user_id).await?.require_admin()?;
        let email = parse_email(&request.email)?;
        if is_member_email(transaction.connection(), id, &email).await? {
            let message = "email belongs to a member of this workspace";
            return Err(ApiError::conflict("already_member", message).with_field("email"));
        }
        let invite = issue_invite(transaction, caller.user_id, email, is_email_enabled).await?;
        Ok((StatusCode::CREATED, Json(invite)))
    })
    .await
}

/// Replaces an invite's code, restarts its 7 days, and emails it again. Admins only.
#[utoipa::path(post, path = "/invites/{id}/resend", responses((status = OK, body = IssuedInvite)))]
pub async fn resend_invite(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<IssuedInvite>> {
    let is_email_enabled = state.is_email_enabled;
    let workspace_id = fetch_recipient(&state.pool, id).await?.workspace_id;
    workspace_transaction::run(&state, workspace_id, move |mut transaction| async move {
        require_invite_admin(&mut transaction, caller.user_id).await?;
        // The invite may have been used or revoked before this request got the lock.
        let email = fetch_recipient(transaction.connection(), id).await?.email;
        Ok(Json(issue_invite(transaction, caller.user_id, email, is_email_enabled).await?))
    })
    .await
}

/// Stores a new code for `email`, and commits.
async fn issue_invite(
    mut transaction: WorkspaceTransaction,
    inviter_id: Uuid,
    email: String,
    is_email_queued: bool,
) -> ApiResult<IssuedInvite> {
    let (workspace_id, now) = (transaction.workspace_id, transaction.now);
    let connection = transaction.connection();
    let code = generate_code();
    let expires_at = now + INVITE_LIFETIME;
    let id = sqlx::query_scalar!(
        "INSERT INTO invites (id, workspace_id, email, code_hash, invited_by, created_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (workspace_id, email) DO UPDATE
         SET code_hash = $4, invited_by = $5, created_at = $6, expires_at = $7
         RETURNING id",
        Uuid::new_v4(),
        workspace_id,
        email,
        hash_code(&code),
        inviter_id,
        now,
        expires_at,
    )
    .fetch_one(&mut *connection)
    .await?;
    let invite = Invite {
        id,
        workspace_id,
        email,
        invited_by_name: fetch_user(&mut *connection, inviter_id).await?.display_name,
        created_at: now,
        expires_at,
        is_expired: false,
    };
    if is_email_queued {
        limit_emails(&mut *connection, inviter_id, &invite.email, now).await?;
        let workspace = fetch_workspace(&mut *connection, workspace_id, inviter_id).await?;
        queue_email(connection, build_email(&invite, &workspace.name, &code), now).await?;
    }
    transaction.announce_workspace_change();
    transaction.commit().await?;
    Ok(IssuedInvite { invite, code, is_email_queued })
}

fn build_email<'a>(invite: &'a Invite, workspace_name: &str, code: &str) -> Email<'a> {
    let inviter_name = invite.invited_by_name.replace(char::is_control, " ");
    let workspace_name = workspace_name.replace(char::is_control, " ");
    let day_count = INVITE_LIFETIME.num_days();
    Email {
        recipient: &invite.email,
        subject: format!("{inviter_name} invited you to Furlong"),
        body: format!(
            "{inviter_name} invited you to join {workspace_name} on Furlong.\n\n\
             Open Furlong, sign in or create an account, and enter this invite code:\n\n\
             {code}\n\n\
             The code works once, for the next {day_count} days.\n"
        ),
        invite_id: Some(invite.id),
        expires_at: invite.expires_at,
    }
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
