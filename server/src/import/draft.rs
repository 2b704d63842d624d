//! The file's rows as typed values, in rank order.

use super::{
    columns::{Header, Source},
    file_error::FileError,
    report::{Reason, ReasonCode},
    row_reader::RowReader,
    table::read_table,
    text::normalize_keyword,
    values::{self, RowType},
};
use crate::items::{Severity, Status};

pub struct ParsedFile {
    pub header: Header,
    /// In rank order.
    pub drafts: Vec<Draft>,
}

pub struct Draft {
    pub row: usize,
    pub row_type: RowType,
    pub title: String,
    pub description: String,
    pub status: Status,
    /// The cell, and the number that it holds.
    pub estimate: Option<(String, f64)>,
    /// Only an issue has one.
    pub severity: Option<Severity>,
    /// The email address, then the name, as far as the row has them.
    pub assignee_names: Vec<String>,
    pub release_name: Option<String>,
    /// The ids by which other rows refer to this one.
    pub key: Option<String>,
    pub jira_id: Option<String>,
    pub parent_reference: Option<String>,
    pub parent_title: Option<String>,
    /// Equal for the same row in two imports.
    pub import_key: String,
    pub has_tracker_id: bool,
    /// The indexes of the columns in which the row has a value.
    pub filled_columns: Vec<u16>,
    pub skip_reason: Option<Reason>,
    pub changes: Vec<Reason>,
    pub rank: Option<String>,
}

pub fn parse_file(bytes: Vec<u8>) -> Result<ParsedFile, FileError> {
    let (header, mut drafts) =
        read_table(bytes, |header, row| RowReader::new(header, row).read_draft())?;
    if let [_, .., last] = drafts.as_mut_slice()
        && !last.has_tracker_id
        && matches!(normalize_keyword(&last.title).as_str(), "total" | "grandtotal" | "sum")
    {
        last.skip_reason = Some(Reason::new(ReasonCode::TotalRow));
    }
    // Numbers sort by value, Jira's keys by byte, and rows without a rank last.
    drafts.sort_by_cached_key(|draft| {
        let number = draft.rank.as_deref().and_then(|rank| values::parse_number(rank).ok());
        // The bits of a non-negative float sort like its value.
        (draft.rank.is_none(), number.map_or(u64::MAX, f64::to_bits), draft.rank.clone())
    });
    Ok(ParsedFile { header, drafts })
}

/// The `import_key` or `import_alias` of the item that has the id `id` in `source`.
pub fn format_import_key(source: Source, id: &str) -> String {
    let prefix = match source {
        Source::Jira => "jira",
        Source::Linear => "linear",
        Source::Furlong => "furlong",
        Source::Spreadsheet => "spreadsheet",
    };
    format!("{prefix}:{}", id.to_lowercase())
}
