use serde::Deserialize;

/// The search text and the tab of a list page.
#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct ListQuery {
    #[serde(rename = "q")]
    pub search_text: String,
    pub tab: String,
}

impl ListQuery {
    pub fn is_search(&self) -> bool {
        !self.search_text.trim().is_empty()
    }

    /// Whether the page shows its first tab, which holds the work waiting for staff.
    pub fn is_default_tab(&self) -> bool {
        self.tab.is_empty() && !self.is_search()
    }
}
