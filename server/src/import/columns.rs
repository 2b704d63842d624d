//! Recognizes a header's columns by name, and the tool that wrote them.

use csv::StringRecord;
use serde::Serialize;
use utoipa::ToSchema;

use super::text::{create_excerpt, normalize_keyword};

#[derive(Clone, Copy, PartialEq)]
pub enum Field {
    Title,
    Description,
    Type,
    Labels,
    Status,
    StatusCategory,
    Resolution,
    StartedAt,
    CompletedAt,
    CanceledAt,
    Points,
    Severity,
    Priority,
    Assignee,
    AssigneeEmail,
    Release,
    Rank,
    Key,
    JiraId,
    FurlongId,
    Parent,
    ParentTitle,
    EpicKey,
    Sprint,
    Comment,
}

/// The normalized column names of each field, best first.
const FIELD_NAMES: &[(Field, &[&str])] = &[
    (Field::Title, &["title", "summary", "storytitle", "tasktitle", "issuetitle", "itemtitle"]),
    (Field::Description, &["description", "details", "notes"]),
    (Field::Type, &["issuetype", "worktype", "workitemtype", "itemtype", "type"]),
    (Field::Labels, &["labels"]),
    (Field::Status, &["status", "state"]),
    (Field::StatusCategory, &["statuscategory"]),
    (Field::Resolution, &["resolution"]),
    (Field::StartedAt, &["started"]),
    (Field::CompletedAt, &["completed"]),
    (Field::CanceledAt, &["canceled"]),
    (Field::Points, &["storypoints", "points", "sp", "pts", "estimate"]),
    (Field::Severity, &["severity"]),
    (Field::Priority, &["priority"]),
    (Field::Assignee, &["assignee", "assignedto", "owner"]),
    (Field::AssigneeEmail, &["assigneeemail"]),
    (Field::Release, &["release", "fixversions", "fixversion", "projectmilestone", "milestone"]),
    (Field::Rank, &["rank"]),
    (Field::Key, &["issuekey", "workitemkey", "key", "id"]),
    (Field::JiraId, &["issueid", "workitemid"]),
    (Field::FurlongId, &["furlongid"]),
    (Field::Parent, &["parentkey", "parentissue", "parent", "parentid"]),
    (Field::ParentTitle, &["parentsummary", "epiclinksummary", "epic"]),
    (Field::EpicKey, &["epiclink"]),
    (Field::Sprint, &["sprint", "cyclename", "cyclenumber", "cyclestart", "cycleend"]),
    (Field::Comment, &["comment", "comments"]),
];

/// These fields take every column that has one of their names. The others take the best name.
const MULTI_NAME_FIELDS: [Field; 3] = [Field::Parent, Field::Sprint, Field::Comment];

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportSource)]
pub enum Source {
    Jira,
    Linear,
    Furlong,
    Spreadsheet,
}

pub struct Column {
    pub name: String,
    pub field: Option<Field>,
}

pub struct Header {
    pub columns: Vec<Column>,
    pub source: Source,
}

impl Header {
    pub fn parse(record: &StringRecord) -> Self {
        let keywords: Vec<_> = record.iter().map(normalize_column_name).collect();
        let has_column = |name: &str| keywords.iter().any(|keyword| keyword == name);
        let mut columns: Vec<_> = record
            .iter()
            .map(|name| Column { name: create_excerpt(name.trim()), field: None })
            .collect();
        for &(field, names) in FIELD_NAMES {
            let name_count = if MULTI_NAME_FIELDS.contains(&field) { names.len() } else { 1 };
            for name in names.iter().filter(|name| has_column(name)).take(name_count) {
                for (column, keyword) in columns.iter_mut().zip(&keywords) {
                    if keyword == name {
                        column.field = Some(field);
                    }
                }
            }
        }
        let source = if has_column("furlongid") {
            Source::Furlong
        } else if ["issuekey", "issueid", "workitemkey"].into_iter().any(has_column) {
            Source::Jira
        } else if has_column("id") && ["cyclenumber", "parentissue"].into_iter().any(has_column) {
            Source::Linear
        } else {
            Source::Spreadsheet
        };
        Self { columns, source }
    }

    pub fn list_columns(&self, field: Field) -> impl Iterator<Item = &Column> {
        self.columns.iter().filter(move |column| column.field == Some(field))
    }

    pub fn count_known_columns(&self) -> usize {
        self.columns.iter().filter(|column| column.field.is_some()).count()
    }
}

/// Jira wraps some names, as in "Custom field (Story Points)", and has two names for points.
fn normalize_column_name(name: &str) -> String {
    let keyword = normalize_keyword(name).replace("storypointestimate", "storypoints");
    match keyword.strip_prefix("customfield") {
        Some(inner @ ("storypoints" | "rank" | "severity" | "epiclink")) => inner.to_owned(),
        _ => keyword,
    }
}
