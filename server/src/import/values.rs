//! The words and numbers that other trackers and people write in cells.

use super::text::normalize_keyword;
use crate::items::{ItemType, Severity, Status};

/// What a row says it is. Its place in the hierarchy then decides the item's type.
#[derive(Clone, Copy, PartialEq)]
pub enum RowType {
    Epic,
    Story,
    Task,
    Issue,
    /// A task under a story, and otherwise a story.
    Unspecified,
}

pub fn parse_row_type(cell: &str) -> Option<RowType> {
    Some(match normalize_keyword(cell).as_str() {
        "epic" | "initiative" => RowType::Epic,
        "story" | "userstory" | "feature" | "newfeature" | "improvement" => RowType::Story,
        "task" | "subtask" | "technicaltask" => RowType::Task,
        "issue" | "bug" | "defect" | "incident" => RowType::Issue,
        _ => return None,
    })
}

/// Whether a status or a resolution says that the work will not be done.
pub fn is_canceled(cell: &str) -> bool {
    const KEYWORDS: [&str; 7] =
        ["canceled", "cancelled", "duplicate", "wontdo", "wontfix", "rejected", "declined"];
    KEYWORDS.contains(&normalize_keyword(cell).as_str())
}

/// Returns `Todo`, `InProgress`, `Done` or `Closed`, which `convert_status` fits to a type.
pub fn parse_status(cell: &str) -> Option<Status> {
    Some(match normalize_keyword(cell).as_str() {
        "todo"
        | "open"
        | "new"
        | "backlog"
        | "triage"
        | "reopened"
        | "ready"
        | "planned"
        | "notstarted"
        | "unstarted"
        | "selectedfordevelopment" => Status::Todo,
        "inprogress" | "started" | "doing" | "wip" | "indevelopment" | "inreview" | "review"
        | "codereview" | "testing" | "intesting" | "qa" | "inqa" => Status::InProgress,
        "done" | "complete" | "completed" | "finished" | "fixed" | "resolved" | "released"
        | "shipped" => Status::Done,
        "closed" => Status::Closed,
        _ => return None,
    })
}

pub fn convert_status(status: Status, item_type: ItemType) -> Status {
    match (item_type, status) {
        (ItemType::Issue, Status::Todo) => Status::Open,
        (ItemType::Issue, Status::Done) => Status::Fixed,
        (ItemType::Story | ItemType::Task, Status::Closed) => Status::Done,
        _ => status,
    }
}

pub fn parse_severity(cell: &str) -> Option<Severity> {
    Some(match normalize_keyword(cell).as_str() {
        "critical" | "highest" | "blocker" | "urgent" => Severity::Critical,
        "high" | "major" => Severity::High,
        "medium" | "normal" | "nopriority" => Severity::Medium,
        "low" | "lowest" | "minor" | "trivial" => Severity::Low,
        _ => return None,
    })
}

/// Whether a cell is a way of writing "no value", such as "?", "-" or "N/A".
pub fn is_placeholder(cell: &str) -> bool {
    cell.chars().all(|character| matches!(character, '?' | '-' | '–' | '—' | '.'))
        || matches!(normalize_keyword(cell).as_str(), "na" | "none" | "tbd" | "unassigned")
}

pub enum NumberError {
    Invalid,
    /// "1,000" is one or a thousand, depending on who wrote it.
    Ambiguous,
}

/// Reads a non-negative number with a decimal point or comma, and an optional "points" after it.
pub fn parse_number(cell: &str) -> Result<f64, NumberError> {
    let unit_start = cell.find(char::is_alphabetic).unwrap_or(cell.len());
    let (number, unit) = cell.split_at(unit_start);
    let number = number.trim().replace(',', ".");
    let (integer, fraction) = number.split_once('.').unwrap_or((&number, ""));
    let is_valid = [integer, fraction].concat().bytes().all(|byte| byte.is_ascii_digit())
        && matches!(
            normalize_keyword(unit).as_str(),
            "" | "pt" | "pts" | "point" | "points" | "sp"
        );
    if !is_valid {
        return Err(NumberError::Invalid);
    }
    if fraction.len() == 3 && (1..=3).contains(&integer.len()) && !integer.starts_with('0') {
        return Err(NumberError::Ambiguous);
    }
    number.parse().map_err(|_| NumberError::Invalid)
}
