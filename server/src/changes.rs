//! The pull: what changed in a project after a version.

use std::sync::mpsc;

use axum::{
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize, Serializer};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::Caller,
    database::begin_snapshot_read,
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    items::{self, Item},
    members::{self, Member},
    projects::{Project, fetch_member_project},
    releases::{self, Release},
    snapshots,
    sprints::{self, Sprint},
    state::AppState,
    tombstones::{self, Tombstone},
};

/// Full loads are CPU-bound. More at once would only delay every other request.
pub const MAX_CONCURRENT_FULL_LOADS: usize = 2;
const ITEMS_PER_BATCH: usize = 100;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_changes))
}

/// The versions `after < version <= through` of a project. The upper bound excludes no row; it
/// makes the planner estimate a narrow range and so use the version index.
#[derive(Clone, Copy)]
pub struct VersionRange {
    pub project_id: Uuid,
    pub after: i64,
    pub through: i64,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ChangesQuery {
    /// The version that the client has. 0, the default, loads the whole project.
    #[serde(default)]
    since_version: u64,
}

#[derive(Serialize, ToSchema)]
struct Changes {
    version: i64,
    project: Project,
    /// Every member when any of them changed, and otherwise empty.
    members: Vec<Member>,
    #[schema(value_type = Vec<Item>)]
    items: ItemBatches,
    sprints: Vec<Sprint>,
    releases: Vec<Release>,
    deleted: Vec<Tombstone>,
}

/// Serializes as one list. It blocks its thread until the sender is dropped.
struct ItemBatches(mpsc::Receiver<Vec<Item>>);

impl Serialize for ItemBatches {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_seq(self.0.iter().flatten())
    }
}

/// Returns the records that changed after `sinceVersion`, read from one snapshot.
#[utoipa::path(get, path = "/projects/{id}/changes", params(ChangesQuery), responses((status = OK, body = Changes)))]
async fn get_changes(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
    Query(query): Query<ChangesQuery>,
) -> ApiResult<Response> {
    let since_version = i64::try_from(query.since_version).unwrap_or(i64::MAX);
    let _full_load_permit = match since_version {
        0 => Some(state.full_load_permits.acquire().await.map_err(ApiError::internal)?),
        _ => None,
    };
    let mut transaction = begin_snapshot_read(&state.pool).await?;
    let project = fetch_member_project(&mut *transaction, id, caller.user_id, "project").await?;
    let body = serialize_changes(&mut transaction, project.clone(), since_version).await?;
    transaction.commit().await?;
    snapshots::write_daily_snapshots(&state, &project).await?;
    Ok(([(header::CONTENT_TYPE, "application/json")], body).into_response())
}

/// Decoding the items and serializing them take about as long, so they run on two threads.
async fn serialize_changes(
    connection: &mut PgConnection,
    project: Project,
    since_version: i64,
) -> ApiResult<Vec<u8>> {
    let range =
        VersionRange { project_id: project.id, after: since_version, through: project.version };
    let members = if project.members_version > since_version {
        members::select_members(&mut *connection, project.workspace_id).await?
    } else {
        Vec::new()
    };
    let deleted = match since_version {
        0 => Vec::new(),
        _ => tombstones::select_tombstones(&mut *connection, range).await?,
    };
    let (sender, receiver) = mpsc::channel();
    let changes = Changes {
        version: project.version,
        project,
        members,
        items: ItemBatches(receiver),
        sprints: sprints::select_changed_sprints(&mut *connection, range).await?,
        releases: releases::select_changed_releases(&mut *connection, range).await?,
        deleted,
    };
    let serialization = tokio::task::spawn_blocking(move || serde_json::to_vec(&changes));
    let mut batches = items::stream_changed_items(connection, range).try_chunks(ITEMS_PER_BATCH);
    while let Some(batch) = batches.try_next().await.map_err(|error| error.1)? {
        sender.send(batch).map_err(ApiError::internal)?;
    }
    drop(sender);
    Ok(serialization.await.map_err(ApiError::internal)??)
}
