use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::find_role,
    client_address::ClientAddress,
    codes::hash_code,
    error::{ApiError, ApiResult},
    extract::Json,
    members,
    state::AppState,
    throttle::limit_failures,
    workspace_transaction,
    workspaces::{Workspace, fetch_workspace},
};

#[derive(Deserialize, ToSchema)]
pub struct AcceptInviteRequest {
    code: String,
}

/// Joins the workspace of an invite, and uses up its code.
#[utoipa::path(post, path = "/invites/accept", responses((status = OK, body = Workspace)))]
pub async fn accept_invite(
    State(state): State<AppState>,
    caller: Caller,
    address: ClientAddress,
    Json(request): Json<AcceptInviteRequest>,
) -> ApiResult<Json<Workspace>> {
    let code_hash = hash_code(&request.code);
    let guess = find_workspace_id(&state.pool, &code_hash, state.clock.now());
    let workspace_id = limit_failures(&state, "invite_code", caller.user_id, address, guess)
        .await?
        .ok_or_else(ApiError::invalid_code)?;
    workspace_transaction::run(&state, workspace_id, move |mut transaction| async move {
        // Another request may have used the code before this one got the lock.
        let now = transaction.now;
        find_workspace_id(transaction.connection(), &code_hash, now)
            .await?
            .ok_or_else(ApiError::invalid_code)?;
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

/// Finds the workspace of the unexpired invite that has `code_hash`.
async fn find_workspace_id(
    executor: impl PgExecutor<'_>,
    code_hash: &[u8],
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT workspace_id FROM invites WHERE code_hash = $1 AND expires_at > $2",
        code_hash,
        now,
    );
    Ok(query.fetch_optional(executor).await?)
}
