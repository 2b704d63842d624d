//! Fits the file's parent links into Furlong's two levels: tasks under stories.

use std::collections::HashMap;

use uuid::Uuid;

use super::{
    draft::{Draft, ParsedFile, format_import_key},
    file_error::FileError,
    stored::{StoredItem, StoredRecords},
    text::create_excerpt,
    values::RowType,
};

/// Ends the search in a cycle of parents. The rows in it become stories.
const MAX_DEPTH: usize = 32;

#[derive(Clone, Copy)]
pub struct Story<'a> {
    pub id: Uuid,
    pub title: &'a str,
    pub sprint_id: Option<Uuid>,
    /// False when the row's parent is itself a task of this story.
    pub is_direct_parent: bool,
}

/// Indexes are those of `ParsedFile::drafts`.
pub struct Hierarchy<'a> {
    file: &'a ParsedFile,
    stored: &'a StoredRecords,
    /// The id that each row's item gets, or `None` for a skipped row.
    item_ids: &'a [Option<Uuid>],
    parent_indexes: Vec<Option<usize>>,
}

impl<'a> Hierarchy<'a> {
    pub fn build(
        file: &'a ParsedFile,
        stored: &'a StoredRecords,
        item_ids: &'a [Option<Uuid>],
    ) -> Result<Self, FileError> {
        Ok(Self { file, stored, item_ids, parent_indexes: find_parent_indexes(&file.drafts)? })
    }

    pub fn find_parent(&self, index: usize) -> Option<&'a Draft> {
        self.parent_indexes[index].map(|parent_index| &self.file.drafts[parent_index])
    }

    /// Returns the story whose task the row becomes: its topmost ancestor that can be a story.
    pub fn find_story(&self, index: usize) -> Option<Story<'a>> {
        let mut current = index;
        for depth in 0..MAX_DEPTH {
            let draft = &self.file.drafts[current];
            if matches!(draft.row_type, RowType::Task | RowType::Unspecified) {
                if let Some(parent) = self.find_stored_parent(current)
                    && let Some(story) = self.stored.find_story(parent)
                {
                    let is_direct_parent = depth == 0 && story.id == parent.id;
                    let StoredItem { id, title, sprint_id, .. } = story;
                    return Some(Story { id: *id, title, sprint_id: *sprint_id, is_direct_parent });
                }
                if let Some(parent_index) = self.parent_indexes[current]
                    && self.item_ids[parent_index].is_some()
                    && self.file.drafts[parent_index].row_type != RowType::Issue
                {
                    current = parent_index;
                    continue;
                }
            }
            let id = self.item_ids[current].filter(|_| depth > 0)?;
            let title = &draft.title;
            return Some(Story { id, title, sprint_id: None, is_direct_parent: depth == 1 });
        }
        None
    }

    /// Finds the parent among the items of earlier imports, whether or not this file has its row.
    fn find_stored_parent(&self, index: usize) -> Option<&'a StoredItem> {
        if let Some(parent) = self.find_parent(index) {
            return self.stored.find_imported(&parent.import_key);
        }
        let reference = self.file.drafts[index].parent_reference.as_deref()?;
        self.stored.find_imported(&format_import_key(self.file.header.source, reference))
    }
}

/// A row names its parent by key or by Jira's numeric id. A row that has neither is named by title.
fn find_parent_indexes(drafts: &[Draft]) -> Result<Vec<Option<usize>>, FileError> {
    let mut indexes_by_name: HashMap<String, Vec<usize>> = HashMap::new();
    for (index, draft) in drafts.iter().enumerate() {
        let title = draft.key.is_none().then(|| create_excerpt(&draft.title));
        for name in [&draft.key, &draft.jira_id, &title].into_iter().flatten() {
            let indexes = indexes_by_name.entry(name.to_lowercase()).or_default();
            let is_same_item = |&other: &usize| {
                other == index
                    || draft.has_tracker_id && drafts[other].import_key == draft.import_key
            };
            if !indexes.first().is_some_and(is_same_item) {
                indexes.push(index);
            }
        }
    }
    let find_parent_index = |draft: &Draft| {
        let Some(reference) = &draft.parent_reference else { return Ok(None) };
        match indexes_by_name.get(&reference.to_lowercase()).map(Vec::as_slice) {
            Some(&[parent_index]) => Ok(Some(parent_index)),
            Some(_) => Err(FileError::AmbiguousParent { row: draft.row, value: reference.clone() }),
            None => Ok(None),
        }
    };
    drafts.iter().map(find_parent_index).collect()
}
