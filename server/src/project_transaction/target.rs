//! Finds the project that a write belongs to.

use uuid::Uuid;

use super::Writer;
use crate::{
    error::{ApiError, ApiResult},
    tombstones::RecordType,
};

/// The project that a write locks.
#[derive(Clone, Copy)]
pub struct Target {
    pub project_id: Uuid,
    /// What the 404 names, so that it does not reveal a record in another workspace.
    pub resource: &'static str,
}

impl Target {
    pub fn project(project_id: Uuid) -> Self {
        Self { project_id, resource: "project" }
    }

    /// Finds the project of an item, sprint or release. It finds that of a deleted one too,
    /// because a repeated write must still reach its stored response.
    pub async fn find(writer: &Writer, record_type: RecordType, id: Uuid) -> ApiResult<Self> {
        let resource = record_type.name();
        let project_id = sqlx::query_scalar!(
            r#"SELECT project_id AS "project_id!" FROM items WHERE id = $1 AND $2::record_type = 'item'
               UNION ALL SELECT project_id FROM sprints WHERE id = $1 AND $2 = 'sprint'
               UNION ALL SELECT project_id FROM releases WHERE id = $1 AND $2 = 'release'
               UNION ALL SELECT project_id FROM tombstones WHERE id = $1 AND type = $2
               LIMIT 1"#,
            id,
            record_type as RecordType,
        )
        .fetch_optional(&writer.state.pool)
        .await?
        .ok_or_else(|| ApiError::not_found(resource))?;
        Ok(Self { project_id, resource })
    }
}
