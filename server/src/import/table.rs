//! Reads a file's bytes as a header and rows, whatever its separator and its lines above the header.

use std::{cmp::Reverse, collections::HashSet, iter};

use csv::{ReaderBuilder, StringRecord};

use super::{
    columns::{Field, Header},
    file_error::FileError,
    text::create_excerpt,
};

pub const MAX_ROWS: usize = 20_000;
pub const MAX_COLUMNS: usize = 10_000;
pub const MAX_FILLED_CELLS: usize = 2_000_000;
const MAX_HEADER_ROW: usize = 100;
const MAX_HEADER_OFFSET: usize = 1024 * 1024;
const MAX_REPORTED_COLUMNS: usize = 30;
/// A one-column file matches them all. It gets the first, so that its commas stay text.
const SEPARATORS: [u8; 4] = [b'\t', b',', b';', b'|'];

pub struct Table {
    pub header: Header,
    pub rows: Vec<Row>,
}

pub struct Row {
    /// As a spreadsheet numbers it: blank lines count, and line breaks inside a cell do not.
    pub number: usize,
    pub cells: StringRecord,
    has_unclosed_quote: bool,
}

pub fn read_table(bytes: &[u8]) -> Result<Table, FileError> {
    let text = std::str::from_utf8(bytes)
        .map_err(|error| FileError::NotUtf8 { row: find_row_at(bytes, error.valid_up_to()) })?;
    if let Some(offset) = text.find('\0') {
        return Err(FileError::NulCharacter { row: find_row_at(bytes, offset) });
    }
    let text = text.trim_start_matches('\u{feff}').replace("\r\n", "\n").replace('\r', "\n") + "\n";

    let (separator, header_row, header) =
        find_header(&text[..text.floor_char_boundary(MAX_HEADER_OFFSET)])?;
    if let Some(duplicate) = header.list_columns(Field::Title).nth(1) {
        let value = duplicate.name.clone();
        return Err(FileError::DuplicateTitleColumn { row: header_row.number, value });
    }
    let column_names: HashSet<_> = list_filled_cells(&header_row).collect();
    let mut rows = Vec::new();
    let mut filled_cell_count = 0;
    for row in read_rows(&text, separator) {
        // The header repeats where several exports were joined.
        let is_header = row.cells.as_byte_record() == header_row.cells.as_byte_record();
        if !is_header && is_other_header(&row, &column_names) {
            return Err(FileError::SecondHeader { row: row.number.max(header_row.number) });
        }
        if row.number < header_row.number {
            continue;
        }
        validate_row(&row, header.columns.len())?;
        filled_cell_count += list_filled_cells(&row).count();
        if filled_cell_count > MAX_FILLED_CELLS {
            return Err(FileError::TooManyCells);
        }
        if is_header {
            continue;
        }
        if rows.len() == MAX_ROWS {
            return Err(FileError::TooManyRows);
        }
        rows.push(row);
    }
    if rows.is_empty() { Err(FileError::NoRows) } else { Ok(Table { header, rows }) }
}

fn find_row_at(bytes: &[u8], offset: usize) -> usize {
    let unquoted_parts = bytes[..offset].split(|&byte| byte == b'"').step_by(2);
    1 + unquoted_parts.flatten().filter(|&&byte| byte == b'\n').count()
}

/// Returns the rows that are not blank.
fn read_rows(text: &str, separator: u8) -> impl Iterator<Item = Row> {
    let mut reader = ReaderBuilder::new()
        .delimiter(separator)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut number = 0;
    let mut cells = StringRecord::new();
    iter::from_fn(move || {
        loop {
            let start = reader.position().byte() as usize;
            // A flexible reader of valid text in memory cannot fail.
            reader.read_record(&mut cells).ok()?.then_some(())?;
            let source = &text[start..reader.position().byte() as usize];
            number += 1 + source.bytes().take_while(|&byte| byte == b'\n').count();
            if is_blank(&cells) {
                continue;
            }
            // `clone` would copy the whole buffer, which is as large as the longest row so far.
            let cells = cells.iter().take(MAX_COLUMNS + 1).collect();
            let has_unclosed_quote = !are_line_breaks_quoted(&cells, source);
            return Some(Row { number, cells, has_unclosed_quote });
        }
    })
}

/// The reader accepts an unclosed quote, and reads the following lines into the cell, up to the
/// next stray quote. Such a cell does not appear in `source` in its correctly quoted form.
fn are_line_breaks_quoted(cells: &StringRecord, source: &str) -> bool {
    let mut multiline_cells = cells.iter().filter(|cell| cell.contains('\n'));
    let skip_cell = |rest, cell: &str| {
        let quoted_cell = format!("\"{}\"", cell.replace('"', "\"\""));
        str::split_once(rest, &quoted_cell).map(|(_, after)| after)
    };
    multiline_cells.try_fold(source, skip_cell).is_some()
}

/// Whether the row names a title column and mostly `column_names`, as another table's header does.
fn is_other_header(row: &Row, column_names: &HashSet<&str>) -> bool {
    let match_count = list_filled_cells(row).filter(|cell| column_names.contains(cell)).count();
    match_count >= 2
        && match_count * 2 > list_filled_cells(row).count()
        && has_title(&Header::parse(&row.cells))
}

/// The header is the first row that has a title column and the most known columns.
fn find_header(text: &str) -> Result<(u8, Row, Header), FileError> {
    let mut candidates = Vec::new();
    for separator in SEPARATORS {
        for row in read_rows(text, separator).take(MAX_HEADER_ROW) {
            let header = Header::parse(&row.cells);
            candidates.push((separator, row, header));
        }
    }
    let (separator, row, header) = candidates
        .into_iter()
        .min_by_key(|(_, row, header)| {
            let width = if has_title(header) { 0 } else { list_filled_cells(row).count() };
            let score = (has_title(header), header.count_known_columns(), width);
            // Names ignore punctuation, so "#,Title" also matches as one cell. The split form wins.
            (Reverse(score), row.number, Reverse(row.cells.len()))
        })
        .ok_or(FileError::NoRows)?;
    if !has_title(&header) {
        let names = list_filled_cells(&row).take(MAX_REPORTED_COLUMNS);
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

fn list_filled_cells(row: &Row) -> impl Iterator<Item = &str> {
    row.cells.iter().map(str::trim).filter(|cell| !cell.is_empty())
}

/// A rule of dashes or a Markdown fence counts as blank.
fn is_blank(cells: &StringRecord) -> bool {
    cells
        .as_slice()
        .chars()
        .all(|character| matches!(character, '-' | '`') || character.is_whitespace())
}
