//! What `layout.html` draws around every signed-in page.

use std::fmt::Display;

use jiff::{SignedDuration, Timestamp};
use sqlx::PgConnection;

use super::filters::FilterInput;
use super::flash::{Flash, FormState};
use super::navigation::{MAX_COUNT, NAVIGATION, NavigationEntry, Section, count_open_work};
use super::session::Staff;
use crate::error::ApiResult;
use crate::payouts::count_stale_transfers;
use crate::staff::set_session_flash;

const CURSOR_PREFIX: &str = "cursor=";

pub struct Shell {
    pub title: String,
    pub section: Section,
    pub staff: Staff,
    pub now: Timestamp,
    pub flash: Flash,
    pub navigation: &'static [NavigationEntry],
    pub stale_transfer_count: i64,
    counts: Vec<(Section, i64)>,
}

impl Shell {
    /// Also removes the flash from the session, so that it is shown once.
    pub async fn load(connection: &mut PgConnection, staff: &Staff, section: Section) -> ApiResult<Self> {
        if staff.flash.is_some() {
            set_session_flash(connection, staff.session_id, None).await?;
        }
        let entry = NAVIGATION.iter().find(|entry| entry.section == section);
        Ok(Self {
            title: entry.map_or("", |entry| entry.label).to_owned(),
            section,
            staff: staff.clone(),
            now: staff.requested_at,
            flash: staff.flash.clone().unwrap_or_default(),
            navigation: NAVIGATION,
            stale_transfer_count: count_stale_transfers(connection, staff.requested_at).await?,
            counts: count_open_work(connection).await?,
        })
    }

    /// Replaces the section's name as the page title.
    pub fn with_title(self, title: impl Into<String>) -> Self {
        Self { title: title.into(), ..self }
    }

    pub fn get_time_until(&self, time: impl FilterInput<Timestamp>) -> SignedDuration {
        self.now.duration_until(time.to_value())
    }

    pub fn get_time_since(&self, time: impl FilterInput<Timestamp>) -> SignedDuration {
        self.now.duration_since(time.to_value())
    }

    pub fn format_count(&self, entry: &NavigationEntry) -> Option<String> {
        let (_, count) = self.counts.iter().find(|(section, count)| *section == entry.section && *count > 0)?;
        Some(if *count > MAX_COUNT { format!("{MAX_COUNT}+") } else { count.to_string() })
    }

    pub fn has_failed_reconciliation(&self) -> bool {
        self.counts.iter().any(|(section, count)| *section == Section::Reconciliation && *count > 0)
    }

    /// Returns the state of the form that posts to `action`.
    pub fn get_form(&self, action: impl Display) -> FormState {
        self.flash.rejected_form.clone().filter(|form| form.action == action.to_string()).unwrap_or_default()
    }

    pub fn has_cursor(&self) -> bool {
        self.list_query_parameters().any(|parameter| parameter.starts_with(CURSOR_PREFIX))
    }

    /// Returns this page's URL with another cursor, or with none if `cursor` is empty.
    pub fn build_page_url(&self, cursor: &str) -> String {
        let cursor_parameter = (!cursor.is_empty()).then(|| format!("{CURSOR_PREFIX}{cursor}"));
        let parameters: Vec<&str> = self
            .list_query_parameters()
            .filter(|parameter| !parameter.starts_with(CURSOR_PREFIX))
            .chain(cursor_parameter.as_deref())
            .collect();
        format!("{}?{}", self.staff.uri.path(), parameters.join("&"))
    }

    fn list_query_parameters(&self) -> impl Iterator<Item = &str> {
        self.staff.uri.query().into_iter().flat_map(|query| query.split('&'))
    }
}
