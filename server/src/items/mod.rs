//! Stories, tasks and issues.

mod bulk;
mod conflict;
mod create;
mod model;
mod queries;
mod ranking;
mod references;
mod update;

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub(crate) use bulk::{Selection, move_planned_items, unassign_unfinished_items};
pub(crate) use conflict::ItemConflict;
pub(crate) use model::{DESCRIPTION_LENGTH, POINT_VALUES, TITLE_LENGTH};
pub use model::{Item, ItemType, Severity, Status};
pub(crate) use queries::{fetch_project_item, find_item, stream_changed_items};
pub(crate) use ranking::generate_last_ranks;

use crate::{
    auth::Caller,
    error::{ApiError, ApiResult},
    extract::{Json, Path},
    project_transaction::{self, ClientHeaders, Target, WriteResponse, Writer},
    projects::fetch_member_project,
    realtime::Event,
    state::AppState,
    tombstones::{self, RecordType},
};

pub(crate) fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create::create_item)).routes(routes!(
        get_item,
        update::update_item,
        delete_item
    ))
}

/// Returns an item.
#[utoipa::path(get, path = "/items/{id}", responses((status = OK, body = Item)))]
async fn get_item(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Item>> {
    let item = find_item(&state.pool, id).await?.ok_or_else(|| ApiError::not_found("item"))?;
    fetch_member_project(&state.pool, item.project_id, caller.user_id, "item").await?;
    Ok(Json(item))
}

/// Deletes an item, and the tasks of a story. Members delete their own items; admins delete any.
#[utoipa::path(delete, path = "/items/{id}", params(ClientHeaders), responses((status = NO_CONTENT)))]
async fn delete_item(writer: Writer, Path(id): Path<Uuid>) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Item(id), move |mut transaction| async move {
        let item = fetch_project_item(&mut transaction, id).await?;
        if item.created_by != transaction.user_id {
            transaction.role.require_admin()?;
        }
        let deleted_ids = sqlx::query_scalar!(
            "DELETE FROM items WHERE id = $1 OR parent_id = $1 RETURNING id",
            id
        )
        .fetch_all(transaction.connection())
        .await?;
        tombstones::insert_tombstones(&mut transaction, RecordType::Item, &deleted_ids).await?;
        for deleted_id in deleted_ids {
            transaction.record_change(Event::ItemDeleted(deleted_id));
        }
        transaction.snapshot_deltas.subtract_item(&item);
        transaction.commit_without_content().await
    })
    .await
}
