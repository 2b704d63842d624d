use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use super::Comment;
use crate::{
    attachments::Attachment,
    error::{ApiError, ApiResult},
    pagination::PageQuery,
    project_transaction::ProjectTransaction,
    realtime::Event,
};

pub async fn find_comment(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Comment>> {
    Ok(select_comments(executor, &[id]).await?.pop())
}

pub async fn fetch_comment(executor: impl PgExecutor<'_>, id: Uuid) -> ApiResult<Comment> {
    find_comment(executor, id).await?.ok_or_else(|| ApiError::not_found("comment"))
}

pub async fn fetch_project_comment(
    transaction: &mut ProjectTransaction,
    id: Uuid,
) -> ApiResult<Comment> {
    let comment = find_comment(transaction.connection(), id).await?;
    (comment.filter(|comment| comment.project_id == transaction.project.id))
        .ok_or_else(|| ApiError::not_found("comment"))
}

/// Returns the comments that have one of `ids`, newest first.
pub async fn select_comments(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Comment>> {
    sqlx::query_as!(
        Comment,
        r#"SELECT comments.id, project_id, item_id, author_id, display_name AS author_name,
                  avatar_url AS author_avatar_url, body, mentions, comments.created_at, edited_at,
                  activity_id, position,
                  (SELECT coalesce(jsonb_agg(jsonb_build_object(
                              'id', attachments.id, 'fileName', file_name, 'mimeType', mime_type,
                              'sizeBytes', size_bytes, 'storagePath', file_id
                          ) ORDER BY attachments.position), '[]')
                   FROM attachments JOIN stored_files ON stored_files.id = file_id
                   WHERE comment_id = comments.id) AS "attachments!: Json<Vec<Attachment>>"
           FROM comments JOIN users ON users.id = author_id
           WHERE comments.id = ANY ($1)
           ORDER BY position DESC"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn select_page_ids(
    executor: impl PgExecutor<'_>,
    item_id: Uuid,
    page: &PageQuery,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM comments WHERE item_id = $1 AND position < $2 ORDER BY position DESC LIMIT $3",
        item_id,
        page.before_position(),
        page.row_limit(),
    )
    .fetch_all(executor)
    .await
}

/// Keeps the item's `updated_at`, so that a comment never conflicts with an edit.
pub async fn add_to_comment_count(
    transaction: &mut ProjectTransaction,
    item_id: Uuid,
    delta: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE items SET comment_count = comment_count + $2, version = $3 WHERE id = $1",
        item_id,
        delta,
        transaction.next_version(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.record_change(Event::ItemUpdated);
    Ok(())
}
