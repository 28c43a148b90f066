//! Proves that the ledger, invoices, payouts, debtor payments and fuel cards agree.

mod command;
mod runs;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub use command::run_reconcile_command;
pub use runs::{Run, list_runs, run_reconciliation};

use crate::error::ApiResult;

/// A figure that two records should agree on. A check of a count or a condition gives it in place
/// of cents, with 1 for true.
#[derive(Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Discrepancy {
    pub check: String,
    /// Nil for a company-wide check.
    pub subject_id: Uuid,
    pub expected_cents: i64,
    pub actual_cents: i64,
}

/// Runs every check. Each group returns at most 1,000 rows, so that a fault in every record cannot
/// exhaust memory. Call it in a repeatable-read transaction if writers can be active.
pub async fn find_discrepancies(connection: &mut PgConnection) -> ApiResult<Vec<Discrepancy>> {
    let groups = [
        sqlx::query_file_as!(Discrepancy, "src/reconcile/checks/ledger.sql").fetch_all(&mut *connection).await?,
        sqlx::query_file_as!(Discrepancy, "src/reconcile/checks/invoices.sql").fetch_all(&mut *connection).await?,
        sqlx::query_file_as!(Discrepancy, "src/reconcile/checks/carriers.sql").fetch_all(&mut *connection).await?,
        sqlx::query_file_as!(Discrepancy, "src/reconcile/checks/payments.sql").fetch_all(&mut *connection).await?,
        sqlx::query_file_as!(Discrepancy, "src/reconcile/checks/ach.sql").fetch_all(&mut *connection).await?,
        crate::fuel_cards::find_discrepancies(connection).await?,
    ];
    Ok(groups.into_iter().flatten().collect())
}
