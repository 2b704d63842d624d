//! The end of a project write.

use axum::http::StatusCode;
use serde::Serialize;
use sqlx::types::Json;

use super::{ProjectTransaction, WriteResponse};
use crate::{
    error::ApiResult,
    realtime::{Event, ProjectSignal, Signal},
};

impl ProjectTransaction {
    pub async fn commit(
        self,
        status: StatusCode,
        body: &impl Serialize,
    ) -> ApiResult<WriteResponse> {
        let response = WriteResponse::new(status, body, self.final_version())?;
        self.commit_response(response).await
    }

    pub async fn commit_without_content(self) -> ApiResult<WriteResponse> {
        let project_version = self.final_version();
        self.commit_response(WriteResponse {
            status: StatusCode::NO_CONTENT,
            body: None,
            project_version,
        })
        .await
    }

    /// A write that changes no synced record keeps the version.
    fn final_version(&self) -> i64 {
        if self.changes.is_empty() { self.project.version } else { self.next_version() }
    }

    async fn commit_response(mut self, response: WriteResponse) -> ApiResult<WriteResponse> {
        self.store_side_effects(&response).await?;
        self.transaction.commit().await?;

        // Each version has exactly one event that advances the cursor.
        let cursor_event = match self.changes.as_slice() {
            [] => None,
            [event] => Some(*event),
            _ => Some(Event::ProjectChanged),
        };
        let events = cursor_event.map(|event| (event, None)).into_iter().chain(self.announcements);
        self.state.publisher.publish(events.map(|(event, recipient_id)| {
            Signal::Project(ProjectSignal {
                workspace_id: self.project.workspace_id,
                project_id: self.project.id,
                version: response.project_version,
                event,
                recipient_id,
            })
        }));
        Ok(response)
    }

    /// Stores the version, activities, snapshots and the client's response. They share one
    /// statement, because every round trip here extends the project lock.
    async fn store_side_effects(&mut self, response: &WriteResponse) -> ApiResult<()> {
        sqlx::query!(
            "WITH project AS (
                 UPDATE projects SET version = $2, next_number = $3 WHERE id = $1 AND version < $2
             ), activity AS (
                 INSERT INTO activities (id, project_id, item_id, actor_id, kind, from_value,
                                         to_value, plan_target, scope_ids, at)
                 SELECT id, $1, item_id, $4, kind, from_value, to_value, plan_target, scope_ids, $5
                 FROM jsonb_populate_recordset(NULL::activities, $6)
             ), snapshot AS (
                 -- greatest(): a change of time zone can move today back, past the latest row.
                 INSERT INTO points_snapshots (scope_id, date, project_id, remaining_points, total_points)
                 SELECT delta.scope_id, greatest($7, latest.date), $1,
                        coalesce(latest.remaining_points, 0) + delta.remaining,
                        coalesce(latest.total_points, 0) + delta.total
                 FROM jsonb_to_recordset($8) AS delta (scope_id uuid, remaining integer, total integer)
                 LEFT JOIN LATERAL (
                     SELECT * FROM points_snapshots WHERE scope_id = delta.scope_id
                     ORDER BY date DESC LIMIT 1
                 ) AS latest ON true
                 WHERE (SELECT state FROM sprints WHERE id = delta.scope_id) IS DISTINCT FROM 'closed'
                 ON CONFLICT (scope_id, date) DO UPDATE
                 SET remaining_points = excluded.remaining_points, total_points = excluded.total_points
             )
             INSERT INTO client_writes (user_id, client_id, sequence, project_id, project_version, status, body)
             SELECT $4, $9, $10, $1, $2, $11, $12 WHERE $10::bigint IS NOT NULL
             ON CONFLICT (user_id, client_id) DO UPDATE
             SET sequence = $10, project_id = $1, project_version = $2, status = $11, body = $12
             WHERE client_writes.sequence < $10",
            self.project.id,
            response.project_version,
            self.project.next_number,
            self.user_id,
            self.now,
            Json(&self.activities) as _,
            self.today(),
            Json(&self.snapshot_deltas) as _,
            self.client.id,
            self.client.sequence,
            i32::from(response.status.as_u16()),
            self.client.sequence.and(response.body.as_deref()),
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }
}
