//! Decides, for a parsed file and the project's records, what the import stores and reports.

use std::collections::{HashMap, HashSet};

use serde::Serialize;
use uuid::Uuid;

use super::{
    columns::{Column, Field},
    draft::{Draft, ParsedFile},
    file_error::FileError,
    hierarchy::Hierarchy,
    new_item::{ItemBuilder, NewItem},
    report::{ImportCounts, ImportReport, Reason, ReasonCode, RowReport, count_left_out},
    stored::StoredRecords,
    text::{create_excerpt, normalize_name, truncate_text},
};
use crate::{items::ItemType, validation::NAME_LENGTH};

pub struct ImportPlan {
    /// In rank order.
    pub items: Vec<NewItem>,
    pub releases: Vec<NewRelease>,
    pub report: ImportReport,
}

#[derive(Serialize)]
pub struct NewRelease {
    id: Uuid,
    name: String,
}

/// It takes `file` and `stored` by value, so that their memory is free before the plan is stored.
pub fn plan_import(file: ParsedFile, stored: StoredRecords) -> Result<ImportPlan, FileError> {
    let skip_reasons = find_skip_reasons(&file.drafts, &stored);
    let item_ids: Vec<_> =
        skip_reasons.iter().map(|reason| reason.is_none().then(Uuid::new_v4)).collect();
    let hierarchy = Hierarchy::build(&file, &stored, &item_ids)?;
    let mut releases = ReleaseResolver { ids: stored.release_ids.clone(), created: Vec::new() };
    let (mut items, mut rows, mut left_out) = (Vec::new(), Vec::new(), Vec::new());

    for (index, (draft, skip_reason)) in file.drafts.iter().zip(skip_reasons).enumerate() {
        let mut reasons = skip_reason.map_or_else(|| draft.changes.clone(), |reason| vec![reason]);
        if let Some(id) = item_ids[index] {
            let (parent, story) = (hierarchy.find_parent(index), hierarchy.find_story(index));
            let mut item =
                ItemBuilder { draft, parent, story, changes: &mut reasons }.build(id, &stored);
            if let Some(name) = draft.release_name.as_ref().filter(|_| story.is_none()) {
                item.release_id = releases.resolve_id(name, &mut reasons);
            }
            left_out.push(list_left_out_columns(&file, draft, item.item_type));
            items.push(item);
        }
        if !reasons.is_empty() {
            let (title, is_skipped) = (create_excerpt(&draft.title), item_ids[index].is_none());
            rows.push(RowReport { row: draft.row, title, is_skipped, reasons });
        }
    }
    rows.sort_by_key(|row| row.row);

    let count_items = |item_type| items.iter().filter(|item| item.item_type == item_type).count();
    let counts = ImportCounts {
        stories: count_items(ItemType::Story),
        tasks: count_items(ItemType::Task),
        issues: count_items(ItemType::Issue),
        releases: releases.created.len(),
    };
    let left_out = count_left_out(left_out.into_iter());
    let report = ImportReport { source: file.header.source, counts, rows, left_out };
    Ok(ImportPlan { items, releases: releases.created, report })
}

/// Equal rows without an id are separate items in one file, and repeats in a later one.
fn find_skip_reasons(drafts: &[Draft], stored: &StoredRecords) -> Vec<Option<Reason>> {
    let mut seen_keys = HashSet::new();
    drafts
        .iter()
        .map(|draft| {
            if stored.find_imported(&draft.import_key).is_some() {
                Some(Reason::new(ReasonCode::AlreadyImported))
            } else if draft.has_tracker_id && !seen_keys.insert(&draft.import_key) {
                Some(Reason::new(ReasonCode::DuplicateId))
            } else {
                draft.skip_reason.clone()
            }
        })
        .collect()
}

fn list_left_out_columns<'a>(
    file: &'a ParsedFile,
    draft: &'a Draft,
    item_type: ItemType,
) -> impl Iterator<Item = &'a Column> {
    let columns =
        draft.filled_columns.iter().map(|&index| &file.header.columns[usize::from(index)]);
    columns.filter(move |column| match column.field {
        None | Some(Field::Sprint | Field::Comment | Field::Labels | Field::Resolution) => true,
        Some(Field::Key | Field::StartedAt | Field::CompletedAt | Field::CanceledAt) => true,
        Some(Field::Severity | Field::Priority) => item_type != ItemType::Issue,
        Some(Field::Release) => item_type == ItemType::Task,
        Some(_) => false,
    })
}

struct ReleaseResolver {
    /// As `StoredRecords::release_ids`.
    ids: HashMap<String, Option<Uuid>>,
    created: Vec<NewRelease>,
}

impl ReleaseResolver {
    /// Returns the id of the release named `name`, which is created when the project has none.
    fn resolve_id(&mut self, name: &str, changes: &mut Vec<Reason>) -> Option<Uuid> {
        let truncated = truncate_text(name, *NAME_LENGTH.end());
        if truncated.is_some() {
            changes.push(Reason::new(ReasonCode::ReleaseTruncated));
        }
        let name = truncated.unwrap_or_else(|| name.to_owned());
        let id = *self.ids.entry(normalize_name(&name)).or_insert_with(|| {
            let id = Uuid::new_v4();
            self.created.push(NewRelease { id, name: name.clone() });
            Some(id)
        });
        if id.is_none() {
            changes.push(Reason::with_value(ReasonCode::ReleaseReleased, &name));
        }
        id
    }
}
