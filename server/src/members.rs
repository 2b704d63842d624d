use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    authorization::{Role, require_workspace_member},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    items,
    pagination::Page,
    realtime::{Event, RemovalReason},
    state::AppState,
    tombstones,
    workspace_transaction::{self, WorkspaceTransaction},
};

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_members)).routes(routes!(update_member, remove_member))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Uuid,
    workspace_id: Uuid,
    email: String,
    pub display_name: String,
    #[schema(required)]
    avatar_url: Option<String>,
    role: Role,
    /// Always `active`. A person who has not joined yet is an invite.
    status: String,
}

#[derive(Deserialize, ToSchema)]
struct UpdateMemberRequest {
    role: Role,
}

/// Lists a workspace's members by name.
#[utoipa::path(get, path = "/workspaces/{id}/members", responses((status = OK, body = Page<Member>)))]
async fn list_members(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Page<Member>>> {
    require_workspace_member(&state.pool, id, caller.user_id).await?;
    Ok(Json(Page::from_all(select_members(&state.pool, id).await?)))
}

/// Changes a member's role. Admins only.
#[utoipa::path(
    patch,
    path = "/workspaces/{id}/members/{userId}",
    params(("id" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = OK, body = Member)),
)]
async fn update_member(
    State(state): State<AppState>,
    caller: Caller,
    Path((id, user_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateMemberRequest>,
) -> ApiResult<Json<Member>> {
    workspace_transaction::run(&state, id, move |mut transaction| async move {
        transaction.require_member(caller.user_id).await?.require_admin()?;
        sqlx::query!(
            "UPDATE memberships SET role = $3 WHERE workspace_id = $1 AND user_id = $2",
            id,
            user_id,
            request.role as Role,
        )
        .execute(transaction.connection())
        .await?;
        let members = select_members(transaction.connection(), id).await?;
        let member = members.into_iter().find(|member| member.user_id == user_id);
        let member = member.ok_or_else(|| ApiError::not_found("member"))?;
        require_remaining_admin(&mut transaction).await?;
        transaction.record_member_change().await?;
        transaction.commit().await?;
        Ok(Json(member))
    })
    .await
}

/// Removes a member and unassigns their unfinished items. Admins remove anyone; anyone can leave.
#[utoipa::path(
    delete,
    path = "/workspaces/{id}/members/{userId}",
    params(("id" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
async fn remove_member(
    State(state): State<AppState>,
    caller: Caller,
    Path((id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    workspace_transaction::run(&state, id, move |mut transaction| async move {
        let role = transaction.require_member(caller.user_id).await?;
        if user_id != caller.user_id {
            role.require_admin()?;
        }
        delete_membership(&mut transaction, user_id, caller.user_id).await?;
        require_remaining_admin(&mut transaction).await?;
        transaction.commit().await?;
        Ok(StatusCode::NO_CONTENT)
    })
    .await
}

pub async fn insert_membership(
    transaction: &mut WorkspaceTransaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.workspace_id;
    // FOR SHARE waits for a concurrent profile change or account deletion.
    sqlx::query!(
        "INSERT INTO memberships (workspace_id, user_id, role)
         SELECT $1, id, 'member' FROM users WHERE id = $2 AND deleted_at IS NULL FOR SHARE
         RETURNING user_id",
        workspace_id,
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    transaction.record_member_change().await?;
    Ok(tombstones::delete_member_tombstones(transaction.connection(), workspace_id, user_id)
        .await?)
}

pub async fn delete_membership(
    transaction: &mut WorkspaceTransaction,
    user_id: Uuid,
    actor_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.workspace_id;
    // A removed admin knows the codes that they issued, and could rejoin with one.
    sqlx::query!(
        "WITH invite AS (DELETE FROM invites WHERE workspace_id = $1 AND invited_by = $2)
         DELETE FROM memberships WHERE workspace_id = $1 AND user_id = $2 RETURNING user_id",
        workspace_id,
        user_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::not_found("member"))?;
    for project in transaction.record_member_change().await? {
        transaction.announce(
            project,
            Event::ProjectRemoved(RemovalReason::MembershipEnded),
            Some(user_id),
        );
    }
    tombstones::insert_member_tombstones(transaction.connection(), workspace_id, user_id).await?;
    Ok(items::unassign_unfinished_items(transaction, user_id, actor_id).await?)
}

pub async fn require_remaining_admin(transaction: &mut WorkspaceTransaction) -> ApiResult<()> {
    let workspace_id = transaction.workspace_id;
    sqlx::query!(
        "SELECT user_id FROM memberships WHERE workspace_id = $1 AND role = 'admin' LIMIT 1",
        workspace_id,
    )
    .fetch_optional(transaction.connection())
    .await?
    .ok_or_else(|| ApiError::conflict("last_admin", "a workspace must keep at least one admin"))?;
    Ok(())
}

pub async fn select_members(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"SELECT user_id, workspace_id, email, display_name, avatar_url, role AS "role: Role",
                  'active' AS "status!"
           FROM memberships JOIN users ON users.id = user_id
           WHERE workspace_id = $1
           ORDER BY lower(display_name), user_id"#,
        workspace_id,
    )
    .fetch_all(executor)
    .await
}
