//! Keyset pagination.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u16 = 30;
const MAX_PAGE_SIZE: u16 = 100;

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    /// Items per page: 30 by default, 100 at most.
    pub limit: Option<u16>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl PageQuery {
    fn get_page_size(&self) -> u16 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE)
    }

    /// The SQL `LIMIT`: one row more than the page, which shows whether another page follows.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    /// Returns the sort key of the previous page's last item.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .map(Some)
            .ok_or_else(|| ApiError::bad_request("malformed_request", "cursor is not a nextCursor of this list"))
    }

    /// Builds the page from up to [`Self::get_row_limit`] items in sort order.
    pub fn build_page<T, Key: Serialize>(&self, mut items: Vec<T>, get_sort_key: impl FnOnce(&T) -> Key) -> Page<T> {
        let page_size = usize::from(self.get_page_size());
        let has_next_page = items.len() > page_size;
        items.truncate(page_size);
        let next_cursor = items
            .last()
            .filter(|_| has_next_page)
            .map(|item| BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(get_sort_key(item)).to_string()));
        Page { items, next_cursor }
    }
}

impl<T> Page<T> {
    pub fn map<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page { items: self.items.into_iter().map(convert_item).collect(), next_cursor: self.next_cursor }
    }
}
