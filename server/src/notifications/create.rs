//! The notifications that a project write causes. Nobody is notified of their own action.

use uuid::Uuid;

use super::NotificationKind;
use crate::{items::Item, project_transaction::ProjectTransaction, realtime::Event};

/// Skips the users whom this comment has notified before.
pub async fn notify_mentioned_users(
    transaction: &mut ProjectTransaction,
    item_id: Uuid,
    comment_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let kind = NotificationKind::Mention;
    insert_notifications(transaction, kind, item_id, Some(comment_id), user_ids).await
}

/// Call it after `item` is stored.
pub async fn notify_assignee(
    transaction: &mut ProjectTransaction,
    item: &Item,
) -> sqlx::Result<()> {
    let kind = NotificationKind::Assigned;
    insert_notifications(transaction, kind, item.id, None, item.assignee_id.as_slice()).await
}

async fn insert_notifications(
    transaction: &mut ProjectTransaction,
    kind: NotificationKind,
    item_id: Uuid,
    comment_id: Option<Uuid>,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let actor_id = transaction.user_id;
    let recipient_ids: Vec<Uuid> = user_ids.iter().copied().filter(|id| *id != actor_id).collect();
    if recipient_ids.is_empty() {
        return Ok(());
    }
    let notifications = sqlx::query!(
        "INSERT INTO notifications (id, user_id, actor_id, kind, project_id, item_id, item_type,
                                    item_number, item_title, comment_id, at)
         SELECT gen_random_uuid(), unnest($1::uuid[]), $2, $3, project_id, id, type, number, title, $5, $6
         FROM items WHERE id = $4
         ON CONFLICT (comment_id, user_id) DO NOTHING
         RETURNING id, user_id",
        &recipient_ids,
        actor_id,
        kind as NotificationKind,
        item_id,
        comment_id,
        transaction.now,
    )
    .fetch_all(transaction.connection())
    .await?;
    for notification in notifications {
        transaction.announce(Event::NotificationAdded(notification.id), Some(notification.user_id));
    }
    Ok(())
}
