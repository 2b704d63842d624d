//! Splits a file's text into rows of cells.

use csv::StringRecord;
use csv_core::{ReadFieldResult, Reader, ReaderBuilder};

pub const MAX_COLUMNS: usize = 10_000;

pub struct Row {
    /// As a spreadsheet numbers it: blank lines count, and line breaks inside a cell do not.
    pub number: usize,
    /// At most `MAX_COLUMNS + 1`.
    pub cells: StringRecord,
    pub has_unclosed_quote: bool,
}

impl Row {
    pub fn list_filled_cells(&self) -> impl Iterator<Item = &str> {
        self.cells.iter().map(str::trim).filter(|cell| !cell.is_empty())
    }
}

/// The rows that are not blank. It reads cell by cell, because `csv::Reader` would take 8 bytes
/// for each cell of a row that is nothing but millions of separators.
pub struct Rows<'a> {
    reader: Reader,
    remaining_text: &'a str,
    row_number: usize,
    /// As long as the text, so that any cell fits.
    cell_buffer: Vec<u8>,
}

impl<'a> Rows<'a> {
    pub fn new(text: &'a str, separator: u8) -> Self {
        Self {
            reader: ReaderBuilder::new().delimiter(separator).build(),
            remaining_text: text,
            row_number: 0,
            cell_buffer: vec![0; text.len() + 1],
        }
    }

    fn read_cells(&mut self) -> Option<StringRecord> {
        let mut cells = StringRecord::new();
        let mut cell_length = 0;
        loop {
            let (result, read_count, written_count) = (self.reader)
                .read_field(self.remaining_text.as_bytes(), &mut self.cell_buffer[cell_length..]);
            self.remaining_text = &self.remaining_text[read_count..];
            cell_length += written_count;
            match result {
                // The next call has no input, which ends the cell.
                ReadFieldResult::InputEmpty => {}
                ReadFieldResult::OutputFull | ReadFieldResult::End => return None,
                ReadFieldResult::Field { record_end } => {
                    if cells.len() <= MAX_COLUMNS {
                        cells
                            .push_field(&String::from_utf8_lossy(&self.cell_buffer[..cell_length]));
                    }
                    if record_end {
                        return Some(cells);
                    }
                    cell_length = 0;
                }
            }
        }
    }
}

impl Iterator for Rows<'_> {
    type Item = Row;

    fn next(&mut self) -> Option<Row> {
        loop {
            let text = self.remaining_text;
            let cells = self.read_cells()?;
            let source = &text[..text.len() - self.remaining_text.len()];
            self.row_number += 1 + source.bytes().take_while(|&byte| byte == b'\n').count();
            if !is_blank(&cells) {
                let has_unclosed_quote = !are_line_breaks_quoted(&cells, source);
                return Some(Row { number: self.row_number, cells, has_unclosed_quote });
            }
        }
    }
}

/// The reader accepts an unclosed quote, and reads the following lines into the cell, up to the
/// next stray quote. Such a cell does not appear in `source` in its correctly quoted form.
fn are_line_breaks_quoted(cells: &StringRecord, source: &str) -> bool {
    let mut multiline_cells = cells.iter().filter(|cell| cell.contains('\n'));
    let skip_cell = |rest, cell: &str| {
        let mut quoted_cell = cell.replace('"', "\"\"");
        quoted_cell.insert(0, '"');
        quoted_cell.push('"');
        str::split_once(rest, &quoted_cell).map(|(_, after)| after)
    };
    multiline_cells.try_fold(source, skip_cell).is_some()
}

/// A rule of dashes or a Markdown fence counts as blank. A row whose last cells were not kept
/// does not.
fn is_blank(cells: &StringRecord) -> bool {
    let is_filler = |character: char| matches!(character, '-' | '`') || character.is_whitespace();
    cells.len() <= MAX_COLUMNS && cells.as_slice().chars().all(is_filler)
}
