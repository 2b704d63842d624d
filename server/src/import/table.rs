//! Reads a file's bytes as a header and rows, whatever its separator and its lines above the header.

use std::{cmp::Reverse, collections::HashSet};

use super::{
    columns::{Field, Header},
    file_error::FileError,
    rows::{MAX_COLUMNS, Row, Rows},
    text::create_excerpt,
};

pub const MAX_ROWS: usize = 20_000;
pub const MAX_FILLED_CELLS: usize = 2_000_000;
const MAX_HEADER_ROW: usize = 100;
const MAX_HEADER_OFFSET: usize = 1024 * 1024;
const MAX_REPORTED_COLUMNS: usize = 30;
/// A one-column file matches them all. It gets the first, so that its commas stay text.
const SEPARATORS: [u8; 4] = [b'\t', b',', b';', b'|'];

/// Returns the header, and what `parse_row` makes of each row. Rows are parsed as they are read,
/// because the cells of a wide file take eight times its size.
pub fn read_table<T>(
    bytes: Vec<u8>,
    parse_row: impl Fn(&Header, &Row) -> Result<T, FileError>,
) -> Result<(Header, Vec<T>), FileError> {
    let text = decode_text(bytes)?;
    let text = text.trim_start_matches('\u{feff}');
    let (separator, header_row, header) =
        find_header(&text[..text.floor_char_boundary(MAX_HEADER_OFFSET)])?;
    if let Some(duplicate) = header.list_columns(Field::Title).nth(1) {
        let value = duplicate.name.clone();
        return Err(FileError::DuplicateTitleColumn { row: header_row.number, value });
    }
    let column_names: HashSet<_> = header_row.list_filled_cells().collect();
    let mut rows = Vec::new();
    let mut filled_cell_count = 0;
    for row in Rows::new(text, separator) {
        // The header repeats where several exports were joined.
        let is_header = row.cells.as_byte_record() == header_row.cells.as_byte_record();
        if !is_header && is_other_header(&row, &column_names) {
            return Err(FileError::SecondHeader { row: row.number.max(header_row.number) });
        }
        if row.number < header_row.number {
            continue;
        }
        validate_row(&row, header.columns.len())?;
        filled_cell_count += row.list_filled_cells().count();
        if filled_cell_count > MAX_FILLED_CELLS {
            return Err(FileError::TooManyCells);
        }
        if is_header {
            continue;
        }
        if rows.len() == MAX_ROWS {
            return Err(FileError::TooManyRows);
        }
        rows.push(parse_row(&header, &row)?);
    }
    if rows.is_empty() { Err(FileError::NoRows) } else { Ok((header, rows)) }
}

/// Returns the text with every line, the last included, ended by a line feed. It makes no copy.
fn decode_text(mut bytes: Vec<u8>) -> Result<String, FileError> {
    let mut is_after_carriage_return = false;
    bytes.retain_mut(|byte| {
        let is_end_of_crlf = is_after_carriage_return && *byte == b'\n';
        is_after_carriage_return = *byte == b'\r';
        if is_after_carriage_return {
            *byte = b'\n';
        }
        !is_end_of_crlf
    });
    bytes.push(b'\n');
    let text = String::from_utf8(bytes).map_err(|error| FileError::NotUtf8 {
        row: find_row_at(error.as_bytes(), error.utf8_error().valid_up_to()),
    })?;
    match text.find('\0') {
        Some(offset) => Err(FileError::NulCharacter { row: find_row_at(text.as_bytes(), offset) }),
        None => Ok(text),
    }
}

fn find_row_at(bytes: &[u8], offset: usize) -> usize {
    let unquoted_parts = bytes[..offset].split(|&byte| byte == b'"').step_by(2);
    1 + unquoted_parts.flatten().filter(|&&byte| byte == b'\n').count()
}

/// Whether the row names a title column and mostly `column_names`, as another table's header does.
fn is_other_header(row: &Row, column_names: &HashSet<&str>) -> bool {
    let match_count = row.list_filled_cells().filter(|cell| column_names.contains(cell)).count();
    match_count >= 2
        && match_count * 2 > row.list_filled_cells().count()
        && has_title(&Header::parse(&row.cells))
}

/// The header is the first row that has a title column and the most known columns.
fn find_header(text: &str) -> Result<(u8, Row, Header), FileError> {
    let candidates = SEPARATORS.into_iter().flat_map(|separator| {
        Rows::new(text, separator).take(MAX_HEADER_ROW).map(move |row| {
            let header = Header::parse(&row.cells);
            (separator, row, header)
        })
    });
    let (separator, row, header) = candidates
        .min_by_key(|(_, row, header)| {
            let width = if has_title(header) { 0 } else { row.list_filled_cells().count() };
            let score = (has_title(header), header.count_known_columns(), width);
            // Names ignore punctuation, so "#,Title" also matches as one cell. The split form wins.
            (Reverse(score), row.number, Reverse(row.cells.len()))
        })
        .ok_or(FileError::NoRows)?;
    if !has_title(&header) {
        let names = row.list_filled_cells().take(MAX_REPORTED_COLUMNS);
        return Err(FileError::MissingTitleColumn { columns: names.map(create_excerpt).collect() });
    }
    Ok((separator, row, header))
}

fn has_title(header: &Header) -> bool {
    header.list_columns(Field::Title).next().is_some()
}

fn validate_row(row: &Row, column_count: usize) -> Result<(), FileError> {
    if row.cells.len() > MAX_COLUMNS {
        return Err(FileError::TooManyColumns);
    }
    if row.has_unclosed_quote {
        return Err(FileError::UnclosedQuote { row: row.number });
    }
    match row.cells.iter().skip(column_count).map(str::trim).find(|cell| !cell.is_empty()) {
        Some(cell) => Err(FileError::ExtraCell { row: row.number, value: create_excerpt(cell) }),
        None => Ok(()),
    }
}
