//! Sends the outbox over SMTP, and retries each email until its code expires.

use std::{error::Error, time::Duration};

use chrono::TimeDelta;
use lettre::{
    AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, SinglePart},
};
use uuid::Uuid;

use crate::{config::MailConfig, state::AppState};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Longer than `SEND_TIMEOUT`. After it, another instance takes over from one that stopped.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(60);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(5);
/// The delay doubles up to 320 seconds.
const MAX_BACKOFF_EXPONENT: i32 = 6;

struct QueuedEmail {
    id: Uuid,
    recipient: String,
    subject: String,
    body: String,
    attempt_count: i32,
}

/// Delivers in a background task until shutdown, which waits for the email in progress.
pub fn start_delivery(state: &AppState, mail: MailConfig) {
    let task_state = state.clone();
    state.tasks.spawn(async move {
        let state = task_state;
        while !state.shutdown.is_cancelled() {
            let has_attempted = deliver_next_email(&state, &mail).await.unwrap_or_else(|error| {
                tracing::warn!(%error, "cannot update the email outbox");
                false
            });
            if !has_attempted {
                state.shutdown.run_until_cancelled(tokio::time::sleep(POLL_INTERVAL)).await;
            }
        }
    });
}

/// Returns whether an email was due.
async fn deliver_next_email(state: &AppState, mail: &MailConfig) -> sqlx::Result<bool> {
    let now = state.clock.now();
    let email = sqlx::query_as!(
        QueuedEmail,
        "UPDATE email_outbox SET next_attempt_at = $2
         WHERE id = (SELECT id FROM email_outbox WHERE next_attempt_at <= $1 AND expires_at > $1
                     ORDER BY attempt_count, next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, recipient, subject, body, attempt_count",
        now,
        now + LEASE_DURATION,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(email) = email else { return Ok(false) };

    // A permanent SMTP error is retried too, because a wrong SMTP password is one.
    let statement = match send_email(mail, &email).await {
        Ok(()) => sqlx::query!("DELETE FROM email_outbox WHERE id = $1", email.id),
        Err(error) => {
            tracing::warn!(%error, id = %email.id, email.attempt_count, "cannot send an email");
            sqlx::query!(
                "UPDATE email_outbox SET attempt_count = attempt_count + 1, next_attempt_at = $2
                 WHERE id = $1",
                email.id,
                now + FIRST_RETRY_DELAY * (1 << email.attempt_count.min(MAX_BACKOFF_EXPONENT)),
            )
        }
    };
    statement.execute(&state.pool).await?;
    Ok(true)
}

async fn send_email(
    mail: &MailConfig,
    email: &QueuedEmail,
) -> Result<(), Box<dyn Error + Send + Sync>> {
    let message = Message::builder()
        .message_id(Some(format!("<{}@{}>", email.id, mail.from.email.domain())))
        .from(mail.from.clone())
        .to(Mailbox::new(None, email.recipient.parse()?))
        .subject(&email.subject)
        .singlepart(SinglePart::plain(email.body.clone()))?;
    // A connection for each email, so that one that timed out is never reused.
    let transport = mail.transport.clone().build::<Tokio1Executor>();
    tokio::time::timeout(SEND_TIMEOUT, transport.send(message)).await??;
    Ok(())
}
