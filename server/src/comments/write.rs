use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Comment, build_excerpt, mentions::resolve_mentions, model::parse_body, queries};
use crate::{
    activity::{ActivityKind, NewActivity},
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    items::fetch_project_item,
    members::select_members,
    notifications::notify_mentioned_users,
    project_transaction::{self, ClientHeaders, Target, WriteResponse, Writer},
    realtime::Event,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateCommentRequest {
    id: Option<Uuid>,
    item_id: Uuid,
    body: String,
    /// The ids of picked members. Others are ignored: a member may leave while a comment is queued.
    mentions: Option<Vec<Uuid>>,
    /// Tells that files follow, which allows an empty `body`.
    has_attachments: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateCommentRequest {
    body: String,
    /// The ids of picked members. Without it, a mention stays while its `@name` is in `body`.
    mentions: Option<Vec<Uuid>>,
}

/// Comments on an item, and notifies the members whom `mentions` or a typed `@name` identifies.
#[utoipa::path(post, path = "/comments", params(ClientHeaders), responses(
    (status = CREATED, body = Comment),
    (status = OK, body = Comment, description = "The id exists; nothing was stored"),
))]
pub async fn create_comment(
    writer: Writer,
    Json(request): Json<CreateCommentRequest>,
) -> ApiResult<WriteResponse> {
    let target = Target::Item(request.item_id);
    project_transaction::run(writer, target, move |mut transaction| async move {
        let item = fetch_project_item(&mut transaction, request.item_id).await?;
        let id = request.id.unwrap_or_else(Uuid::new_v4);
        if transaction.is_id_used(Target::Comment(id)).await? {
            let comment = queries::fetch_project_comment(&mut transaction, id).await?;
            if comment.item_id != item.id {
                return Err(ApiError::duplicate_id());
            }
            return transaction.commit(StatusCode::OK, &comment).await;
        }

        let body = parse_body(&request.body, request.has_attachments.unwrap_or_default())?;
        let workspace_id = transaction.project.workspace_id;
        let members = select_members(transaction.connection(), workspace_id).await?;
        let mentions =
            resolve_mentions(&body, &request.mentions.unwrap_or_default(), &[], &members);
        let activity = NewActivity::new(ActivityKind::Commented, item.id, item.scope_ids())
            .with_values(None, Some(build_excerpt(&body)));
        sqlx::query!(
            "INSERT INTO comments (id, project_id, item_id, author_id, activity_id, body, mentions, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
            id,
            item.project_id,
            item.id,
            transaction.user_id,
            activity.id,
            body,
            &mentions,
            transaction.now,
        )
        .execute(transaction.connection())
        .await?;
        queries::add_to_comment_count(&mut transaction, item.id, 1).await?;
        transaction.announce(Event::CommentAdded(id), None);
        transaction.record_activity(activity);
        notify_mentioned_users(&mut transaction, item.id, id, &mentions).await?;
        let comment = queries::fetch_project_comment(&mut transaction, id).await?;
        transaction.commit(StatusCode::CREATED, &comment).await
    })
    .await
}

/// Edits a comment, and notifies the members that it newly mentions. Only its author can.
#[utoipa::path(patch, path = "/comments/{id}", params(ClientHeaders), responses((status = OK, body = Comment)))]
pub async fn update_comment(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateCommentRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Comment(id), move |mut transaction| async move {
        let comment = queries::fetch_project_comment(&mut transaction, id).await?;
        comment.require_author(transaction.user_id)?;
        let body = parse_body(&request.body, !comment.attachments.is_empty())?;
        let workspace_id = transaction.project.workspace_id;
        let members = select_members(transaction.connection(), workspace_id).await?;
        let mentions = match request.mentions {
            Some(picked_ids) => resolve_mentions(&body, &picked_ids, &[], &members),
            None => resolve_mentions(&body, &[], &comment.mentions, &members),
        };
        if body == comment.body && mentions.iter().all(|id| comment.mentions.contains(id)) {
            return transaction.commit(StatusCode::OK, &comment).await;
        }

        sqlx::query!(
            "WITH activity AS (UPDATE activities SET to_value = $6 WHERE id = $5)
             UPDATE comments SET body = $2, mentions = $3, edited_at = $4 WHERE id = $1",
            id,
            body,
            &mentions,
            transaction.now,
            comment.activity_id,
            build_excerpt(&body),
        )
        .execute(transaction.connection())
        .await?;
        transaction.announce(Event::CommentUpdated(id), None);
        notify_mentioned_users(&mut transaction, comment.item_id, id, &mentions).await?;
        let comment = Comment { body, mentions, edited_at: Some(transaction.now), ..comment };
        transaction.commit(StatusCode::OK, &comment).await
    })
    .await
}

/// Deletes a comment with its files, activity and notifications. Its author or an admin can.
#[utoipa::path(delete, path = "/comments/{id}", params(ClientHeaders), responses((status = NO_CONTENT)))]
pub async fn delete_comment(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Comment(id), move |mut transaction| async move {
        let comment = queries::fetch_project_comment(&mut transaction, id).await?;
        if comment.author_id != transaction.user_id {
            transaction.role.require_admin()?;
        }
        sqlx::query!(
            "WITH comment AS (DELETE FROM comments WHERE id = $1),
                  activity AS (DELETE FROM activities WHERE id = $3),
                  notification AS (DELETE FROM notifications WHERE comment_id = $1 AND project_id = $2)
             INSERT INTO comment_tombstones (id, project_id) VALUES ($1, $2)",
            id,
            comment.project_id,
            comment.activity_id,
        )
        .execute(transaction.connection())
        .await?;
        queries::add_to_comment_count(&mut transaction, comment.item_id, -1).await?;
        transaction.announce(Event::CommentDeleted { id, item_id: comment.item_id }, None);
        transaction.commit_without_content().await
    })
    .await
}
