//! The scheduled job that removes unreferenced files and expired rows.

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::{error::ApiResult, state::AppState, storage};

/// Six fields, in UTC: every hour, on the hour.
const SCHEDULE: &str = "0 0 * * * *";
const ADVISORY_LOCK_KEY: i64 = 0x636c_6561_6e75;

/// Runs the job now, and then on its schedule until shutdown.
pub async fn start_scheduler(state: &AppState) -> Result<(), JobSchedulerError> {
    let mut scheduler = JobScheduler::new().await?;
    let job_state = state.clone();
    scheduler.add(Job::new(SCHEDULE, move |_, _| spawn_cleanup(&job_state))?).await?;
    scheduler.start().await?;
    spawn_cleanup(state);

    let shutdown = state.shutdown.clone();
    state.tasks.spawn(async move {
        shutdown.cancelled().await;
        if let Err(error) = scheduler.shutdown().await {
            tracing::warn!(%error, "cannot stop the scheduler");
        }
    });
    Ok(())
}

fn spawn_cleanup(state: &AppState) {
    let task_state = state.clone();
    state.tasks.spawn(async move {
        if run_cleanup(&task_state).await.is_err() {
            tracing::warn!("cleanup failed; its next run repeats the work");
        }
    });
}

async fn run_cleanup(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // Instances run one after another, and the later ones find nothing to do.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock($1)", ADVISORY_LOCK_KEY)
        .execute(&mut *transaction)
        .await?;
    state.storage.remove_unreferenced_files(&mut transaction, now - storage::RETENTION).await?;
    sqlx::query!(
        "WITH session AS (DELETE FROM sessions WHERE expires_at <= $1),
              password_reset AS (DELETE FROM password_resets WHERE expires_at <= $1),
              email AS (DELETE FROM email_outbox WHERE expires_at <= $1)
         DELETE FROM throttle_counters WHERE expires_at <= $1",
        now,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
