//! The faults for which a whole file is refused. A `row` is numbered as in a spreadsheet.

use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;

use super::{
    rows::MAX_COLUMNS,
    table::{MAX_FILLED_CELLS, MAX_ROWS},
};
use crate::error::ApiError;

#[derive(Debug, thiserror::Error)]
pub enum FileError {
    #[error("file must be UTF-8 text, but row {row} is not; save it as CSV UTF-8")]
    NotUtf8 { row: usize },
    #[error("file must not contain the NUL character, but row {row} does")]
    NulCharacter { row: usize },
    #[error("file must have a Title or Summary column, got the columns {columns:?}")]
    MissingTitleColumn { columns: Vec<String> },
    #[error("row {row} must name one title column, got {value:?} more than once")]
    DuplicateTitleColumn { row: usize, value: String },
    #[error("file must have one table, but row {row} is a header with different columns")]
    SecondHeader { row: usize },
    #[error("row {row} opens a quotation mark that is not closed")]
    UnclosedQuote { row: usize },
    #[error(
        "row {row} has {value:?} after the last column; quote cells that contain the separator"
    )]
    ExtraCell { row: usize, value: String },
    #[error("row {row} has the number {value:?}, whose separator can mark decimals or thousands")]
    AmbiguousNumber { row: usize, value: String },
    #[error("row {row} has the parent {value:?}, which matches more than one row")]
    AmbiguousParent { row: usize, value: String },
    #[error("file must have at least one row of items")]
    NoRows,
    #[error("file must have at most {MAX_ROWS} rows")]
    TooManyRows,
    #[error("file must have at most {MAX_COLUMNS} columns")]
    TooManyColumns,
    #[error("file must have at most {MAX_FILLED_CELLS} non-empty cells")]
    TooManyCells,
}

/// What an error about the file's content adds to the error body.
#[derive(Default, Serialize, ToSchema)]
pub struct ImportErrorDetails {
    /// Numbered as in a spreadsheet, from 1.
    #[schema(required)]
    row: Option<usize>,
    /// The cell that caused the error.
    #[schema(required)]
    value: Option<String>,
    /// With `missing_title_column`, the columns that the file has.
    columns: Vec<String>,
}

impl From<FileError> for ApiError {
    fn from(error: FileError) -> Self {
        use FileError::*;
        let message = error.to_string();
        let locate = |row, value| ImportErrorDetails { row: Some(row), value, columns: Vec::new() };
        let (code, details) = match error {
            NotUtf8 { row } => ("not_utf8", locate(row, None)),
            NulCharacter { row } => ("nul_character", locate(row, None)),
            MissingTitleColumn { columns } => {
                ("missing_title_column", ImportErrorDetails { columns, ..Default::default() })
            }
            DuplicateTitleColumn { row, value } => {
                ("duplicate_title_column", locate(row, Some(value)))
            }
            SecondHeader { row } => ("second_header", locate(row, None)),
            UnclosedQuote { row } => ("unclosed_quote", locate(row, None)),
            ExtraCell { row, value } => ("extra_cell", locate(row, Some(value))),
            AmbiguousNumber { row, value } => ("ambiguous_number", locate(row, Some(value))),
            AmbiguousParent { row, value } => ("ambiguous_parent", locate(row, Some(value))),
            NoRows => ("no_rows", ImportErrorDetails::default()),
            TooManyRows => ("too_many_rows", ImportErrorDetails::default()),
            TooManyCells => ("too_many_cells", ImportErrorDetails::default()),
            TooManyColumns => ("too_many_columns", ImportErrorDetails::default()),
        };
        Self::unprocessable(code, message).with_field("file").with_details(json!(details))
    }
}
