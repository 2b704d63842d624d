//! What an import adds, skips, changes and leaves out. A dry run returns the same report.

use std::{collections::BTreeMap, fmt::Display};

use serde::Serialize;
use utoipa::ToSchema;

use super::{
    columns::{Column, Field, Source},
    text::create_excerpt,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    pub source: Source,
    pub counts: ImportCounts,
    /// The skipped and the changed rows, in file order.
    pub rows: Vec<RowReport>,
    /// The columns whose values the imported items do not keep.
    pub left_out: Vec<LeftOutColumn>,
}

/// The records that the import adds.
#[derive(Serialize, ToSchema)]
pub struct ImportCounts {
    pub stories: usize,
    pub tasks: usize,
    pub issues: usize,
    pub releases: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportRow)]
pub struct RowReport {
    /// Numbered as in a spreadsheet, from 1.
    pub row: usize,
    pub title: String,
    pub is_skipped: bool,
    pub reasons: Vec<Reason>,
}

#[derive(Clone, Serialize, ToSchema)]
#[schema(as = ImportReason)]
pub struct Reason {
    code: ReasonCode,
    /// The cell that the reason is about.
    #[schema(required)]
    value: Option<String>,
    /// What the item has instead.
    #[schema(required)]
    replacement: Option<String>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportReasonCode)]
pub enum ReasonCode {
    // The row is skipped.
    AlreadyImported,
    Canceled,
    DuplicateId,
    Epic,
    MissingTitle,
    TotalRow,
    // The row is imported with a change.
    AmbiguousAssignee,
    DescriptionTruncated,
    ExtraValue,
    InvalidPoints,
    ParentInDescription,
    PointsDropped,
    PointsRounded,
    ReleaseReleased,
    ReleaseTruncated,
    TaskBecameStory,
    TaskMoved,
    TitleLinesJoined,
    TitleTruncated,
    UnknownAssignee,
    UnknownSeverity,
    UnknownStatus,
    UnknownType,
}

impl Reason {
    pub fn new(code: ReasonCode) -> Self {
        Self { code, value: None, replacement: None }
    }

    pub fn with_value(code: ReasonCode, value: &str) -> Self {
        Self { code, value: Some(create_excerpt(value)), replacement: None }
    }

    pub fn with_replacement(code: ReasonCode, value: &str, replacement: impl Display) -> Self {
        let replacement = Some(create_excerpt(&replacement.to_string()));
        Self { replacement, ..Self::with_value(code, value) }
    }
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportLeftOutKind)]
enum LeftOutKind {
    Sprints,
    Comments,
    Column,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportLeftOut)]
pub struct LeftOutColumn {
    kind: LeftOutKind,
    /// The header, for the kind `column`. Empty for the other kinds and for an unnamed column.
    name: String,
    /// The imported rows that have a value there.
    row_count: usize,
}

/// Counts the rows that lose a value, by column name. Each element of `rows` is one row's columns.
pub fn count_left_out<'a>(
    rows: impl Iterator<Item = impl Iterator<Item = &'a Column>>,
) -> Vec<LeftOutColumn> {
    let mut row_counts = BTreeMap::new();
    for columns in rows {
        let mut groups: Vec<_> = columns
            .map(|column| match column.field {
                Some(Field::Sprint) => (LeftOutKind::Sprints, ""),
                Some(Field::Comment) => (LeftOutKind::Comments, ""),
                _ => (LeftOutKind::Column, column.name.as_str()),
            })
            .collect();
        groups.sort_unstable();
        groups.dedup();
        for group in groups {
            *row_counts.entry(group).or_default() += 1;
        }
    }
    row_counts
        .into_iter()
        .map(|((kind, name), row_count)| LeftOutColumn { kind, name: name.to_owned(), row_count })
        .collect()
}
