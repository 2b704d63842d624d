//! Interprets one row by itself, without the other rows or the project.

use sha2::{Digest, Sha256};

use super::{
    columns::{Field, Header, Source},
    draft::{Draft, format_import_key},
    file_error::FileError,
    report::{Reason, ReasonCode},
    rows::Row,
    text::{create_excerpt, normalize_keyword},
    values::{self, NumberError, RowType},
};
use crate::{
    formula_guard::remove_guard,
    items::{Severity, Status},
};

pub struct RowReader<'a> {
    source: Source,
    row: usize,
    /// The non-blank cells of the known columns, untrimmed.
    cells: Vec<(Field, &'a str)>,
    filled_columns: Vec<u16>,
    changes: Vec<Reason>,
}

/// Whether `cell` is a spreadsheet's placeholder, such as "N/A", for a release or a parent.
fn is_unset_link(source: Source, field: Field, cell: &str) -> bool {
    source == Source::Spreadsheet
        && matches!(field, Field::Release | Field::Parent | Field::ParentTitle)
        && values::is_placeholder(cell)
}

impl<'a> RowReader<'a> {
    pub fn new(header: &Header, row: &'a Row) -> Self {
        let (mut cells, mut filled_columns) = (Vec::new(), Vec::new());
        for ((index, column), cell) in (0..).zip(&header.columns).zip(&row.cells) {
            // Our own export is exact, so that it imports as the same items.
            let cell = if header.source == Source::Furlong { cell } else { cell.trim() };
            if !cell.is_empty() {
                filled_columns.push(index);
                let field =
                    column.field.filter(|&field| !is_unset_link(header.source, field, cell));
                cells.extend(field.map(|field| (field, remove_guard(cell))));
            }
        }
        Self { source: header.source, row: row.number, cells, filled_columns, changes: Vec::new() }
    }

    fn list_values(&self, field: Field) -> impl Iterator<Item = &'a str> {
        let cells = self.cells.iter().filter(move |cell| cell.0 == field);
        cells.map(|cell| cell.1.trim()).filter(|value| !value.is_empty())
    }

    fn find_value(&self, field: Field) -> Option<&'a str> {
        self.list_values(field).next()
    }

    /// Returns the first value of a field that can have several columns, and reports the others.
    fn take_value(&mut self, field: Field) -> Option<&'a str> {
        let first = self.find_value(field)?;
        let others: Vec<_> = self.list_values(field).filter(|value| *value != first).collect();
        if !others.is_empty() {
            let reason =
                Reason::with_replacement(ReasonCode::ExtraValue, &others.join(", "), first);
            self.changes.push(reason);
        }
        Some(first)
    }

    /// Parses a keyword, and reports one that `parse` does not know with `code`.
    fn take_keyword<T>(
        &mut self,
        field: Field,
        parse: fn(&str) -> Option<T>,
        code: ReasonCode,
    ) -> Option<T> {
        let value = self.take_value(field).filter(|value| !values::is_placeholder(value))?;
        let parsed = parse(value);
        if parsed.is_none() {
            self.changes.push(Reason::with_value(code, value));
        }
        parsed
    }

    pub fn read_draft(mut self) -> Result<Draft, FileError> {
        let row_type = self.read_row_type();
        let title = self.find_value(Field::Title).unwrap_or_default().to_owned();
        let descriptions = self.cells.iter().filter(|cell| cell.0 == Field::Description);
        let description = descriptions.map(|cell| cell.1).collect::<Vec<_>>().join("\n\n");
        let parent_reference = self.find_value(Field::Parent).or(self.find_value(Field::EpicKey));
        let tracker_id = self.find_tracker_id();
        let content_hash = || self.hash_content(row_type, &title, &description);
        let import_key =
            format_import_key(self.source, &tracker_id.map_or_else(content_hash, create_excerpt));
        Ok(Draft {
            row: self.row,
            row_type,
            skip_reason: self.find_skip_reason(row_type, &title),
            title,
            description,
            status: self.read_status(),
            estimate: self.read_estimate()?,
            severity: (row_type == RowType::Issue).then(|| self.read_severity()),
            assignee_names: [Field::AssigneeEmail, Field::Assignee]
                .into_iter()
                .filter_map(|field| self.take_value(field))
                .map(str::to_owned)
                .collect(),
            release_name: self.take_value(Field::Release).map(str::to_owned),
            key: self.find_value(Field::Key).map(create_excerpt),
            jira_id: self.find_value(Field::JiraId).map(|id| self.normalize_id(id)),
            parent_reference: parent_reference.map(|id| self.normalize_id(id)),
            parent_title: self.find_value(Field::ParentTitle).map(create_excerpt),
            rank: self.read_rank()?,
            import_key,
            has_tracker_id: tracker_id.is_some(),
            filled_columns: self.filled_columns,
            changes: self.changes,
        })
    }

    /// A spreadsheet's own ids do not count: two unrelated sheets can both start at 1.
    fn find_tracker_id(&self) -> Option<&'a str> {
        match self.source {
            Source::Jira | Source::Linear => {
                self.find_value(Field::Key).or(self.find_value(Field::JiraId))
            }
            Source::Furlong => self.find_value(Field::FurlongId),
            Source::Spreadsheet => None,
        }
    }

    /// A spreadsheet can format Jira's numeric id 10002 as "10,002" or "10002.0".
    fn normalize_id(&self, id: &str) -> String {
        if self.source != Source::Jira || id.contains(char::is_alphabetic) {
            return create_excerpt(id);
        }
        let integer = [".0", ",0", ".00", ",00"].iter().find_map(|zeros| id.strip_suffix(zeros));
        create_excerpt(&normalize_keyword(integer.unwrap_or(id)))
    }

    fn hash_content(&self, row_type: RowType, title: &str, description: &str) -> String {
        let type_name = match row_type {
            RowType::Issue => "issue",
            RowType::Task => "task",
            RowType::Unspecified if self.find_value(Field::Parent).is_some() => "task",
            _ => "story",
        };
        let key = self.find_value(Field::Key).unwrap_or_default();
        let mut hasher = Sha256::new();
        for part in [key, "\0", type_name, "\0", title, "\0", description] {
            hasher.update(part);
        }
        format!("{:x}", hasher.finalize())
    }

    fn find_skip_reason(&self, row_type: RowType, title: &str) -> Option<Reason> {
        let mut outcomes =
            self.list_values(Field::Status).chain(self.list_values(Field::Resolution));
        if title.is_empty() {
            Some(Reason::new(ReasonCode::MissingTitle))
        } else if row_type == RowType::Epic {
            Some(Reason::new(ReasonCode::Epic))
        } else if self.has_linear_date(Field::CanceledAt) {
            let status = self.find_value(Field::Status).unwrap_or("Canceled");
            Some(Reason::with_value(ReasonCode::Canceled, status))
        } else {
            let outcome = outcomes.find(|outcome| values::is_canceled(outcome))?;
            Some(Reason::with_value(ReasonCode::Canceled, outcome))
        }
    }

    /// Linear's dates give the category of a status whose name the team chose.
    fn has_linear_date(&self, field: Field) -> bool {
        self.source == Source::Linear
            && self.find_value(field).is_some()
            && self.find_value(Field::Status).and_then(values::parse_status).is_none()
    }

    /// Linear has no types, and marks a bug with a label.
    fn read_row_type(&mut self) -> RowType {
        let has_bug_label = self
            .list_values(Field::Labels)
            .flat_map(|labels| labels.split(','))
            .any(|label| normalize_keyword(label) == "bug");
        let is_bug = self.source == Source::Linear && has_bug_label;
        self.take_keyword(Field::Type, values::parse_row_type, ReasonCode::UnknownType)
            .unwrap_or(if is_bug { RowType::Issue } else { RowType::Unspecified })
    }

    /// Jira's category decides, because a team can give its statuses any name.
    fn read_status(&mut self) -> Status {
        let named_status = self.find_value(Field::Status).and_then(values::parse_status);
        match self.find_value(Field::StatusCategory).and_then(values::parse_status) {
            Some(Status::Done) if named_status == Some(Status::Closed) => Status::Closed,
            Some(category) => category,
            None if self.has_linear_date(Field::CompletedAt) => Status::Done,
            None if self.has_linear_date(Field::StartedAt) => Status::InProgress,
            None => self
                .take_keyword(Field::Status, values::parse_status, ReasonCode::UnknownStatus)
                .unwrap_or(Status::Todo),
        }
    }

    fn read_severity(&mut self) -> Severity {
        let has_severity = self.find_value(Field::Severity).is_some();
        let field = if has_severity { Field::Severity } else { Field::Priority };
        self.take_keyword(field, values::parse_severity, ReasonCode::UnknownSeverity)
            .unwrap_or(Severity::Medium)
    }

    fn read_rank(&self) -> Result<Option<String>, FileError> {
        let Some(cell) = self.find_value(Field::Rank) else { return Ok(None) };
        let rank = cell.trim_start_matches('#');
        if matches!(values::parse_number(rank), Err(NumberError::Ambiguous)) {
            return Err(FileError::AmbiguousNumber { row: self.row, value: create_excerpt(cell) });
        }
        Ok(Some(rank.to_owned()))
    }

    fn read_estimate(&mut self) -> Result<Option<(String, f64)>, FileError> {
        let cell = self.take_value(Field::Points).filter(|cell| !values::is_placeholder(cell));
        let Some(cell) = cell else { return Ok(None) };
        match values::parse_number(cell) {
            Ok(number) => Ok(Some((create_excerpt(cell), number))),
            Err(NumberError::Invalid) => {
                self.changes.push(Reason::with_value(ReasonCode::InvalidPoints, cell));
                Ok(None)
            }
            Err(NumberError::Ambiguous) => {
                Err(FileError::AmbiguousNumber { row: self.row, value: create_excerpt(cell) })
            }
        }
    }
}
