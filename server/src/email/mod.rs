//! The email outbox. A write queues its email in its own transaction, and a background task sends
//! it, so a mail outage neither fails the write nor loses the email.

mod delivery;

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

pub use delivery::start_delivery;

pub struct Email<'a> {
    pub recipient: &'a str,
    pub subject: String,
    pub body: String,
    /// The email replaces an unsent one for the same invite, and is deleted with the invite.
    pub invite_id: Option<Uuid>,
    /// When the email's code expires. It is not sent after that.
    pub expires_at: DateTime<Utc>,
}

pub async fn queue_email(
    executor: impl PgExecutor<'_>,
    email: Email<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // The replacement gets a new id, so that a delivery in progress does not delete it.
    sqlx::query!(
        "INSERT INTO email_outbox (id, invite_id, recipient, subject, body, next_attempt_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (invite_id) DO UPDATE
         SET id = $1, subject = $4, body = $5, attempt_count = 0, next_attempt_at = $6, expires_at = $7",
        Uuid::new_v4(),
        email.invite_id,
        email.recipient,
        email.subject,
        email.body,
        now,
        email.expires_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
