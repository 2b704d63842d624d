//! Issues opened against fixed, as running totals per day.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::burndown::Period;
use crate::{project_transaction::ProjectTransaction, projects::Project, sprints::Sprint};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IssueCountDay {
    date: NaiveDate,
    /// The running total. Null on the days on which the burndown is.
    #[schema(required)]
    opened_count: Option<i32>,
    #[schema(required)]
    fixed_count: Option<i32>,
}

struct IssueHistory {
    created_at: DateTime<Utc>,
    done_at: Option<DateTime<Utc>>,
    imported_at: Option<DateTime<Utc>>,
}

/// Counts the project's issues that were opened or fixed during the sprint.
pub async fn select_sprint_issue_counts(
    connection: &mut PgConnection,
    project: &Project,
    sprint: &Sprint,
    period: &Period,
) -> sqlx::Result<Vec<IssueCountDay>> {
    if sprint.is_closed() {
        return select_stored_counts(connection, sprint.id, period).await;
    }
    // One day earlier than midnight in UTC precedes the start date in every time zone.
    let earliest_instant = (period.start_date - Days::new(1)).and_time(NaiveTime::MIN).and_utc();
    let issues = sqlx::query_as!(
        IssueHistory,
        "SELECT created_at, done_at, imported_at FROM items
         WHERE project_id = $1 AND type = 'issue' AND (created_at >= $2 OR done_at >= $2)",
        project.id,
        earliest_instant,
    )
    .fetch_all(connection)
    .await?;
    Ok(count_issues(&issues, project, period, |date| date >= period.start_date))
}

/// Counts the release's issues. What precedes the start date counts on that date.
pub async fn select_release_issue_counts(
    connection: &mut PgConnection,
    project: &Project,
    release_id: Uuid,
    period: &Period,
) -> sqlx::Result<Vec<IssueCountDay>> {
    // An issue that was imported finished has no done_at.
    let issues = sqlx::query_as!(
        IssueHistory,
        "SELECT created_at, imported_at,
                CASE WHEN is_finished(status) THEN coalesce(done_at, imported_at) END AS done_at
         FROM items WHERE release_id = $1 AND type = 'issue'",
        release_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(count_issues(&issues, project, period, |_| true))
}

/// Copies the counts of an active sprint that is about to close, so that no later edit changes them.
pub async fn store_sprint_issue_counts(
    transaction: &mut ProjectTransaction,
    sprint: &Sprint,
) -> sqlx::Result<()> {
    let period = Period::from_sprint(sprint, transaction.today());
    let project = transaction.project.clone();
    let days =
        select_sprint_issue_counts(transaction.connection(), &project, sprint, &period).await?;
    sqlx::query!(
        r#"INSERT INTO sprint_issue_counts (sprint_id, date, opened_count, fixed_count)
           SELECT $1, date, "openedCount", "fixedCount"
           FROM jsonb_to_recordset($2) AS day (date date, "openedCount" integer, "fixedCount" integer)
           WHERE "openedCount" IS NOT NULL"#,
        sprint.id,
        serde_json::json!(days),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn select_stored_counts(
    connection: &mut PgConnection,
    sprint_id: Uuid,
    period: &Period,
) -> sqlx::Result<Vec<IssueCountDay>> {
    sqlx::query_as!(
        IssueCountDay,
        r#"SELECT day.date AS "date!", opened_count AS "opened_count?", fixed_count AS "fixed_count?"
           FROM unnest($2::date[]) AS day (date)
           LEFT JOIN sprint_issue_counts AS stored ON sprint_id = $1 AND stored.date = day.date
           ORDER BY day.date"#,
        sprint_id,
        &period.iter_dates().collect::<Vec<_>>(),
    )
    .fetch_all(connection)
    .await
}

/// What happened up to an issue's import is dated before every period.
fn count_issues(
    issues: &[IssueHistory],
    project: &Project,
    period: &Period,
    is_counted: impl Fn(NaiveDate) -> bool,
) -> Vec<IssueCountDay> {
    let list_dates = |get_instant: fn(&IssueHistory) -> Option<DateTime<Utc>>| {
        let mut dates: Vec<_> = issues
            .iter()
            .filter_map(|issue| {
                let instant = get_instant(issue)?;
                let is_imported = issue.imported_at.is_some_and(|at| instant <= at);
                Some(if is_imported { NaiveDate::MIN } else { project.to_local_date(instant) })
            })
            .filter(|date| is_counted(*date))
            .collect();
        dates.sort_unstable();
        dates
    };
    let opened_dates = list_dates(|issue| Some(issue.created_at));
    let fixed_dates = list_dates(|issue| issue.done_at);
    period
        .iter_dates()
        .map(|date| {
            let count_through_date = |dates: &[NaiveDate]| {
                (date <= period.current_date)
                    .then(|| dates.partition_point(|other| *other <= date) as i32)
            };
            IssueCountDay {
                date,
                opened_count: count_through_date(&opened_dates),
                fixed_count: count_through_date(&fixed_dates),
            }
        })
        .collect()
}
