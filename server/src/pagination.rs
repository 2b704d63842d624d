//! The `{data, nextCursor}` shape of every list.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
    /// The page size: 50 by default, and clamped to 1 through 200.
    limit: Option<u32>,
}

impl PageQuery {
    /// The exclusive upper bound of the rows' positions. Pages run newest first.
    pub fn before_position(&self) -> i64 {
        self.cursor.unwrap_or(i64::MAX)
    }

    /// One more than the page size. The extra row shows that another page exists.
    pub fn row_limit(&self) -> i64 {
        i64::from(self.page_size()) + 1
    }

    fn page_size(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    data: Vec<T>,
    #[schema(required)]
    next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A list that is never split into pages.
    pub fn from_all(data: Vec<T>) -> Self {
        Self { data, next_cursor: None }
    }

    /// Builds a page from at most `query.row_limit()` rows.
    pub fn from_rows(mut rows: Vec<T>, query: &PageQuery, get_position: fn(&T) -> i64) -> Self {
        let page_size = query.page_size() as usize;
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let next_cursor =
            rows.last().filter(|_| has_next_page).map(|row| get_position(row).to_string());
        Self { data: rows, next_cursor }
    }
}
