//! Resolves the ids in an item request. Each must belong to the item's project.

use uuid::Uuid;

use super::{Item, ItemType, queries::find_project_item};
use crate::{
    authorization::find_role,
    error::{ApiError, ApiResult},
    project_transaction::ProjectTransaction,
    releases::{Release, find_project_release},
    sprints::{Sprint, find_project_sprint},
};

pub async fn validate_assignee(
    transaction: &mut ProjectTransaction,
    assignee_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(user_id) = assignee_id else { return Ok(()) };
    let workspace_id = transaction.project.workspace_id;
    match find_role(transaction.connection(), workspace_id, user_id).await? {
        Some(_) => Ok(()),
        None => Err(ApiError::invalid_field("assigneeId", "must be a member of the workspace")),
    }
}

/// Gives a task the sprint of its story. `is_sprint_requested` tells that the request set
/// `task.sprint_id`, which is refused unless it is that sprint.
pub async fn inherit_sprint(
    transaction: &mut ProjectTransaction,
    task: &mut Item,
    is_sprint_requested: bool,
) -> ApiResult<()> {
    let Some(parent_id) = task.parent_id else { return Ok(()) };
    let story = find_project_item(transaction, parent_id)
        .await?
        .filter(|parent| parent.item_type == ItemType::Story)
        .ok_or_else(|| ApiError::invalid_field("parentId", "must be a story of the project"))?;
    if is_sprint_requested && task.sprint_id != story.sprint_id {
        return Err(ApiError::invalid_field("sprintId", "of a task is that of its story"));
    }
    task.sprint_id = story.sprint_id;
    Ok(())
}

pub async fn resolve_sprint(
    transaction: &mut ProjectTransaction,
    sprint_id: Option<Uuid>,
) -> ApiResult<Option<Sprint>> {
    let Some(id) = sprint_id else { return Ok(None) };
    let sprint = find_project_sprint(transaction, id).await?;
    sprint
        .map(Some)
        .ok_or_else(|| ApiError::invalid_field("sprintId", "must be a sprint of the project"))
}

pub async fn resolve_release(
    transaction: &mut ProjectTransaction,
    release_id: Option<Uuid>,
) -> ApiResult<Option<Release>> {
    let Some(id) = release_id else { return Ok(None) };
    let release = find_project_release(transaction, id).await?;
    release
        .map(Some)
        .ok_or_else(|| ApiError::invalid_field("releaseId", "must be a release of the project"))
}

pub async fn is_sprint_closed(
    transaction: &mut ProjectTransaction,
    sprint_id: Option<Uuid>,
) -> ApiResult<bool> {
    Ok(resolve_sprint(transaction, sprint_id).await?.is_some_and(|sprint| sprint.is_closed()))
}
