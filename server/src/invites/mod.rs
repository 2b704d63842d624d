//! Invites. An email address is not proof of identity, so joining takes the invite's code.

mod accept;
mod issue;

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::{find_role, require_workspace_member},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    pagination::Page,
    state::AppState,
    users::fetch_user,
    workspace_transaction::{self, WorkspaceTransaction},
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_workspace_invites, issue::create_invite))
        .routes(routes!(list_received_invites))
        .routes(routes!(accept::accept_invite))
        .routes(routes!(issue::resend_invite))
        .routes(routes!(delete_invite))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Invite {
    id: Uuid,
    workspace_id: Uuid,
    email: String,
    invited_by_name: String,
    created_at: DateTime<Utc>,
    expires_at: DateTime<Utc>,
    is_expired: bool,
}

/// Names neither the workspace nor the inviter, because anyone can sign up with any address.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReceivedInvite {
    id: Uuid,
    email: String,
    created_at: DateTime<Utc>,
    expires_at: DateTime<Utc>,
}

/// Lists a workspace's pending and expired invites, newest first.
#[utoipa::path(get, path = "/workspaces/{id}/invites", responses((status = OK, body = Page<Invite>)))]
async fn list_workspace_invites(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<Invite>>> {
    require_workspace_member(&state.pool, id, caller.user_id).await?;
    let invites = sqlx::query_as!(
        Invite,
        r#"SELECT invites.id, workspace_id, invites.email, display_name AS invited_by_name,
                  invites.created_at, expires_at, expires_at <= $2 AS "is_expired!"
           FROM invites JOIN users ON users.id = invited_by
           WHERE workspace_id = $1 ORDER BY invites.created_at DESC, invites.email"#,
        id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page::from_all(invites)))
}

/// Lists the unexpired invites to the caller's address, newest first.
#[utoipa::path(get, path = "/invites", responses((status = OK, body = Page<ReceivedInvite>)))]
async fn list_received_invites(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<Page<ReceivedInvite>>> {
    let invites = sqlx::query_as!(
        ReceivedInvite,
        "SELECT id, email, created_at, expires_at FROM invites
         WHERE email = (SELECT email FROM users WHERE id = $1) AND expires_at > $2
         ORDER BY created_at DESC, id",
        caller.user_id,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(Page::from_all(invites)))
}

/// Revokes an invite as an admin, or declines it as the account that has its address.
#[utoipa::path(delete, path = "/invites/{id}", responses((status = NO_CONTENT)))]
async fn delete_invite(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let recipient = fetch_recipient(&state.pool, id).await?;
    workspace_transaction::run(&state, recipient.workspace_id, move |mut transaction| async move {
        if fetch_user(transaction.connection(), caller.user_id).await?.email != recipient.email {
            require_invite_admin(&mut transaction, caller.user_id).await?;
        }
        sqlx::query!("DELETE FROM invites WHERE id = $1", id)
            .execute(transaction.connection())
            .await?;
        transaction.announce_workspace_change();
        transaction.commit().await?;
        Ok(StatusCode::NO_CONTENT)
    })
    .await
}

struct Recipient {
    workspace_id: Uuid,
    email: String,
}

async fn fetch_recipient(executor: impl PgExecutor<'_>, invite_id: Uuid) -> ApiResult<Recipient> {
    sqlx::query_as!(Recipient, "SELECT workspace_id, email FROM invites WHERE id = $1", invite_id)
        .fetch_optional(executor)
        .await?
        .ok_or_else(|| ApiError::not_found("invite"))
}

/// An outsider gets the same 404 as for an invite that does not exist.
async fn require_invite_admin(
    transaction: &mut WorkspaceTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.workspace_id;
    let role = find_role(transaction.connection(), workspace_id, user_id).await?;
    role.ok_or_else(|| ApiError::not_found("invite"))?.require_admin()
}
