//! Fits one row to the rules of an item, and records each change that this takes.

use serde::Serialize;
use uuid::Uuid;

use super::{
    columns::Source,
    draft::{Draft, format_import_key},
    hierarchy::Story,
    report::{Reason, ReasonCode},
    stored::StoredRecords,
    text::{join_with_spaces, truncate_text},
    values::{RowType, convert_status, is_placeholder},
};
use crate::items::{DESCRIPTION_LENGTH, ItemType, POINT_VALUES, Severity, Status, TITLE_LENGTH};

/// The serialized names are those of the columns of `items`.
#[derive(Serialize)]
pub struct NewItem {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub item_type: ItemType,
    title: String,
    description: String,
    pub status: Status,
    assignee_id: Option<Uuid>,
    pub points: Option<i32>,
    severity: Option<Severity>,
    parent_id: Option<Uuid>,
    sprint_id: Option<Uuid>,
    pub release_id: Option<Uuid>,
    import_key: String,
    import_alias: Option<String>,
}

pub struct ItemBuilder<'a> {
    pub draft: &'a Draft,
    /// The row that `draft` names as its parent.
    pub parent: Option<&'a Draft>,
    pub story: Option<Story<'a>>,
    pub changes: &'a mut Vec<Reason>,
}

impl ItemBuilder<'_> {
    pub fn build(mut self, id: Uuid, stored: &StoredRecords) -> NewItem {
        let item_type = self.resolve_type();
        let (title, full_title) = self.resolve_title();
        let footer_lines = [full_title, self.describe_parent()];
        NewItem {
            id,
            item_type,
            title,
            description: self.resolve_description(footer_lines.into_iter().flatten()),
            status: convert_status(self.draft.status, item_type),
            assignee_id: self.resolve_assignee(stored),
            points: self.resolve_points(item_type),
            severity: self.draft.severity,
            parent_id: self.story.map(|story| story.id),
            sprint_id: self.story.and_then(|story| story.sprint_id),
            release_id: None,
            import_key: self.draft.import_key.clone(),
            import_alias: self.draft.jira_id.as_ref().map(|id| format_import_key(Source::Jira, id)),
        }
    }

    fn resolve_type(&mut self) -> ItemType {
        match (self.draft.row_type, self.story) {
            (RowType::Issue, _) => ItemType::Issue,
            (_, Some(story)) => {
                if !story.is_direct_parent {
                    self.changes.push(Reason::with_value(ReasonCode::TaskMoved, story.title));
                }
                ItemType::Task
            }
            (row_type, None) => {
                if row_type == RowType::Task {
                    self.changes.push(Reason::new(ReasonCode::TaskBecameStory));
                }
                ItemType::Story
            }
        }
    }

    /// Returns the title, and the whole of one that had to be cut.
    fn resolve_title(&mut self) -> (String, Option<String>) {
        if self.draft.title.contains('\n') {
            self.changes.push(Reason::new(ReasonCode::TitleLinesJoined));
        }
        let title = join_with_spaces(self.draft.title.lines().map(str::trim));
        let Some(truncated) = truncate_text(&title, *TITLE_LENGTH.end()) else {
            return (title, None);
        };
        self.changes.push(Reason::new(ReasonCode::TitleTruncated));
        (truncated, Some(title))
    }

    /// Returns a line that names a parent, such as an epic, to which the item cannot be linked.
    fn describe_parent(&mut self) -> Option<String> {
        if self.story.is_some() {
            return None;
        }
        let Draft { parent_title, parent_reference, .. } = self.draft;
        let name = self.parent.map(|parent| &parent.title).filter(|title| !title.is_empty());
        let name = name.or(parent_title.as_ref()).or(parent_reference.as_ref())?;
        let name = truncate_text(name, *TITLE_LENGTH.end()).unwrap_or_else(|| name.clone());
        self.changes.push(Reason::with_value(ReasonCode::ParentInDescription, &name));
        let is_epic = self.parent.is_some_and(|parent| parent.row_type == RowType::Epic);
        Some(format!("{}: {name}", if is_epic { "Epic" } else { "Parent" }))
    }

    fn resolve_description(&mut self, footer_lines: impl Iterator<Item = String>) -> String {
        let body = Some(self.draft.description.clone()).filter(|body| !body.is_empty());
        let description = body.into_iter().chain(footer_lines).collect::<Vec<_>>().join("\n\n");
        let Some(truncated) = truncate_text(&description, *DESCRIPTION_LENGTH.end()) else {
            return description;
        };
        self.changes.push(Reason::new(ReasonCode::DescriptionTruncated));
        truncated
    }

    fn resolve_assignee(&mut self, stored: &StoredRecords) -> Option<Uuid> {
        let names = &self.draft.assignee_names;
        let name = names.last()?;
        let code = match names.iter().find_map(|name| stored.find_member_ids(name)) {
            Some(&[user_id]) => return Some(user_id),
            Some(_) => ReasonCode::AmbiguousAssignee,
            None if is_placeholder(name) => return None,
            None => ReasonCode::UnknownAssignee,
        };
        self.changes.push(Reason::with_value(code, name));
        None
    }

    /// Rounds the estimate up to a value of the picker, or down to its largest.
    fn resolve_points(&mut self, item_type: ItemType) -> Option<i32> {
        let (cell, estimate) = self.draft.estimate.as_ref()?;
        if item_type != ItemType::Story {
            self.changes.push(Reason::with_value(ReasonCode::PointsDropped, cell));
            return None;
        }
        let [.., max_points] = POINT_VALUES;
        let points = POINT_VALUES.into_iter().find(|&points| f64::from(points) >= *estimate);
        let points = points.unwrap_or(max_points);
        if f64::from(points) != *estimate {
            let value = estimate.to_string();
            self.changes.push(Reason::with_replacement(ReasonCode::PointsRounded, &value, points));
        }
        Some(points)
    }
}
