//! Account deletion.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{Caller, confirm_password},
    client_address::ClientAddress,
    error::ApiResult,
    extract::Json,
    members,
    realtime::Signal,
    state::AppState,
    workspace_transaction::{self, WorkspaceTransaction},
    workspaces::fetch_workspace,
};

#[derive(Deserialize, ToSchema)]
pub struct DeleteAccountRequest {
    password: String,
}

/// Deletes the caller's account, and the workspaces that have no other member. Comments and
/// activity keep the display name.
///
/// The only admin of a workspace with other members gets 409 `last_admin`, with `workspaceName`.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    caller: Caller,
    address: ClientAddress,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, caller, address, "password", request.password).await?;
    let user_id = caller.user_id;
    workspace_transaction::run_for_user(&state, user_id, move |mut transaction, ids| async move {
        for workspace_id in ids {
            transaction.workspace_id = workspace_id;
            leave_workspace(&mut transaction, user_id).await?;
        }
        // The new email is not a valid address, so nobody can sign in or sign up with it.
        sqlx::query!(
            "WITH session AS (DELETE FROM sessions WHERE user_id = $1),
                  password_reset AS (DELETE FROM password_resets WHERE user_id = $1),
                  notification AS (DELETE FROM notifications WHERE user_id = $1),
                  client_write AS (DELETE FROM client_writes WHERE user_id = $1)
             UPDATE users
             SET email = 'deleted ' || id, password_hash = '', avatar_file_id = NULL, deleted_at = $2
             WHERE id = $1",
            user_id,
            transaction.now,
        )
        .execute(transaction.connection())
        .await?;
        transaction.commit().await
    })
    .await?;
    state.publisher.publish([Signal::SessionRevoked { user_id }]);
    Ok(StatusCode::NO_CONTENT)
}

async fn leave_workspace(transaction: &mut WorkspaceTransaction, user_id: Uuid) -> ApiResult<()> {
    let workspace_id = transaction.workspace_id;
    let workspace = fetch_workspace(transaction.connection(), workspace_id, user_id).await?;
    members::delete_membership(transaction, user_id, user_id).await?;
    if workspace.member_count > 1 {
        let result = members::require_remaining_admin(transaction).await;
        return result
            .map_err(|error| error.with_details(json!({ "workspaceName": workspace.name })));
    }
    // Items go first, because they reference the sprints and releases that the cascade deletes.
    sqlx::query!(
        "DELETE FROM items WHERE project_id IN (SELECT id FROM projects WHERE workspace_id = $1)",
        workspace_id,
    )
    .execute(transaction.connection())
    .await?;
    sqlx::query!("DELETE FROM workspaces WHERE id = $1", workspace_id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
