//! Marking a release released.

use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Release, ReleaseState, queries};
use crate::{
    error::{ApiError, ApiResult},
    extract::{Json, Path, deserialize_present},
    items::{self, Selection},
    project_transaction::{self, ClientHeaders, ProjectTransaction, Target, WriteResponse, Writer},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkReleasedRequest {
    /// The release that takes the unfinished items. `null` unplans them; without the key they stay.
    #[serde(default, deserialize_with = "deserialize_present")]
    target_release_id: Option<Option<Uuid>>,
}

/// Marks a release released, and moves its unfinished items if asked. It then accepts no new items.
#[utoipa::path(post, path = "/releases/{id}/release", params(ClientHeaders), responses((status = OK, body = Release)))]
pub async fn mark_released(
    writer: Writer,
    Path(id): Path<Uuid>,
    Json(request): Json<MarkReleasedRequest>,
) -> ApiResult<WriteResponse> {
    project_transaction::run(writer, Target::Release(id), move |mut transaction| async move {
        let mut release = queries::fetch_project_release(&mut transaction, id).await?;
        release.require_open()?;
        release.state = ReleaseState::Released;
        release.released_at = Some(transaction.now);
        release.released_on = Some(transaction.today());
        queries::save_release(&mut transaction, &release).await?;

        if let Some(next_id) = request.target_release_id {
            let next_release = match next_id {
                Some(next_id) => Some(fetch_next_release(&mut transaction, id, next_id).await?),
                None => None,
            };
            items::move_planned_items(
                &mut transaction,
                release.as_plan(),
                next_release.as_ref().map(Release::as_plan),
                Selection::Unfinished,
            )
            .await?;
        }
        transaction.commit(StatusCode::OK, &release).await
    })
    .await
}

async fn fetch_next_release(
    transaction: &mut ProjectTransaction,
    released_id: Uuid,
    next_id: Uuid,
) -> ApiResult<Release> {
    const FIELD: &str = "targetReleaseId";
    let release = queries::find_project_release(transaction, next_id)
        .await?
        .filter(|release| release.id != released_id)
        .ok_or_else(|| ApiError::invalid_field(FIELD, "must be another release of the project"))?;
    release.require_open().map_err(|error| error.with_field(FIELD))?;
    Ok(release)
}
