//! Finds the project that a write belongs to.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiError;

/// The record whose project a write locks.
#[derive(Clone, Copy)]
pub enum Target {
    Project(Uuid),
    Item(Uuid),
    Sprint(Uuid),
    Release(Uuid),
    Comment(Uuid),
}

impl Target {
    /// Finds the project of a deleted record too, because a repeated write must still reach its
    /// stored response.
    pub(super) async fn find_project_id(
        self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<Option<Uuid>> {
        let query = match self {
            Self::Project(id) => return Ok(Some(id)),
            Self::Item(id) => sqlx::query_scalar!(
                "SELECT coalesce((SELECT project_id FROM items WHERE id = $1),
                                 (SELECT project_id FROM tombstones WHERE id = $1 AND type = 'item' LIMIT 1))",
                id,
            ),
            Self::Sprint(id) => sqlx::query_scalar!(
                "SELECT coalesce((SELECT project_id FROM sprints WHERE id = $1),
                                 (SELECT project_id FROM tombstones WHERE id = $1 AND type = 'sprint' LIMIT 1))",
                id,
            ),
            Self::Release(id) => sqlx::query_scalar!(
                "SELECT coalesce((SELECT project_id FROM releases WHERE id = $1),
                                 (SELECT project_id FROM tombstones WHERE id = $1 AND type = 'release' LIMIT 1))",
                id,
            ),
            Self::Comment(id) => sqlx::query_scalar!(
                "SELECT coalesce((SELECT project_id FROM comments WHERE id = $1),
                                 (SELECT project_id FROM comment_tombstones WHERE id = $1))",
                id,
            ),
        };
        query.fetch_one(connection).await
    }

    /// The same 404 for a missing record and for one in another workspace.
    pub(super) fn build_not_found_error(self) -> ApiError {
        ApiError::not_found(match self {
            Self::Project(_) => "project",
            Self::Item(_) => "item",
            Self::Sprint(_) => "sprint",
            Self::Release(_) => "release",
            Self::Comment(_) => "comment",
        })
    }
}
