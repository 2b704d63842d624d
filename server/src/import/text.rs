//! Comparing and shortening the text of cells. Lengths count Unicode code points.

const MAX_EXCERPT_LENGTH: usize = 100;

/// Reduces a column name or a keyword to lowercase letters and digits, so that "Sub-task",
/// "SUBTASK" and "sub task" are equal.
pub fn normalize_keyword(text: &str) -> String {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// Returns the form in which people's and releases' names are compared.
pub fn normalize_name(name: &str) -> String {
    join_with_spaces(name.split_whitespace()).to_lowercase()
}

/// Unlike `join`, it needs no list of the parts, of which one cell can have millions.
pub fn join_with_spaces<'a>(mut parts: impl Iterator<Item = &'a str>) -> String {
    let first = parts.next().unwrap_or_default().to_owned();
    parts.fold(first, |text, part| text + " " + part)
}

/// Returns `text` cut to `max_length` with an ellipsis, or `None` when it already fits.
pub fn truncate_text(text: &str, max_length: usize) -> Option<String> {
    text.chars().nth(max_length)?;
    Some(text.chars().take(max_length - 1).chain(['…']).collect())
}

/// Returns `text` at a length that a report or an error can quote.
pub fn create_excerpt(text: &str) -> String {
    truncate_text(text, MAX_EXCERPT_LENGTH).unwrap_or_else(|| text.to_owned())
}
