use anyhow::ensure;
use jiff::Timestamp;

use super::{Discrepancy, run_reconciliation};
use crate::config::DatabaseConfig;
use crate::database;

/// Prints each discrepancy, and fails if there is one.
pub async fn run_reconcile_command(config: &DatabaseConfig) -> anyhow::Result<()> {
    let pool = database::connect_pool(config).await?;
    database::check_migrations(&pool).await?;
    let discrepancies = run_reconciliation(&pool, Timestamp::now()).await?;
    for Discrepancy { check, subject_id, expected_cents, actual_cents } in &discrepancies {
        println!("{check} {subject_id}: expected {expected_cents}, actual {actual_cents}");
    }
    ensure!(discrepancies.is_empty(), "reconciliation failed: discrepancy count is {}", discrepancies.len());
    println!("The ledger, invoices, payouts and cards agree.");
    Ok(())
}
