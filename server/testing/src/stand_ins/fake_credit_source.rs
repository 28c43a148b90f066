use std::collections::HashMap;
use std::sync::Mutex;

use async_trait::async_trait;
use jiff::Timestamp;
use milecairn::debtors::{CreditReport, CreditSource, DatabaseCreditSource};
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CreditSourceMode {
    Available,
    /// Never answers.
    Slow,
    Down,
}

/// The production source, with a switch that makes it slow or down.
pub struct FakeCreditSource {
    source: DatabaseCreditSource,
    modes_by_debtor_id: Mutex<HashMap<Option<Uuid>, CreditSourceMode>>,
}

impl FakeCreditSource {
    pub fn new(pool: PgPool) -> Self {
        Self { source: DatabaseCreditSource::new(pool), modes_by_debtor_id: Mutex::default() }
    }

    /// Sets the mode for one debtor or, given `None`, for every debtor without a mode of its own.
    pub fn set_mode(&self, debtor_id: Option<Uuid>, mode: CreditSourceMode) {
        self.modes_by_debtor_id.lock().unwrap().insert(debtor_id, mode);
    }

    fn get_mode(&self, debtor_id: Uuid) -> CreditSourceMode {
        let modes = self.modes_by_debtor_id.lock().unwrap();
        modes.get(&Some(debtor_id)).or(modes.get(&None)).copied().unwrap_or(CreditSourceMode::Available)
    }
}

#[async_trait]
impl CreditSource for FakeCreditSource {
    async fn fetch_report(&self, now: Timestamp, debtor_id: Uuid) -> anyhow::Result<CreditReport> {
        match self.get_mode(debtor_id) {
            CreditSourceMode::Available => self.source.fetch_report(now, debtor_id).await,
            CreditSourceMode::Slow => std::future::pending().await,
            CreditSourceMode::Down => anyhow::bail!("the credit source is set to down"),
        }
    }
}
