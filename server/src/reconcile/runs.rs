use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Discrepancy, find_discrepancies};
use crate::error::ApiResult;
use crate::ledger::{AccountBalance, list_account_balances};

const MAX_STORED_DISCREPANCY_COUNT: usize = 200;

pub struct Run {
    pub created_at: Timestamp,
    pub discrepancy_count: i32,
    /// The first `MAX_STORED_DISCREPANCY_COUNT`.
    pub discrepancies: Json<Vec<Discrepancy>>,
    pub account_balances: Json<Vec<AccountBalance>>,
}

impl Run {
    pub fn sum_debit_cents(&self) -> i64 {
        self.account_balances.iter().map(|balance| balance.balance_cents.max(0)).sum()
    }

    pub fn sum_credit_cents(&self) -> i64 {
        self.account_balances.iter().map(|balance| -balance.balance_cents.min(0)).sum()
    }
}

/// Checks one snapshot of the database, stores the result and returns the discrepancies.
pub async fn run_reconciliation(pool: &PgPool, now: Timestamp) -> ApiResult<Vec<Discrepancy>> {
    let mut transaction = pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ").await?;
    let discrepancies = find_discrepancies(&mut transaction).await?;
    let account_balances = list_account_balances(&mut transaction).await?;
    sqlx::query!(
        "INSERT INTO reconciliation_runs (id, created_at, discrepancy_count, discrepancies, account_balances)
         VALUES ($1, $2, $3, $4, $5)",
        Uuid::now_v7(),
        now.to_sqlx(),
        discrepancies.len() as i32,
        json!(discrepancies[..discrepancies.len().min(MAX_STORED_DISCREPANCY_COUNT)]),
        json!(account_balances),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    if !discrepancies.is_empty() {
        tracing::error!(discrepancy_count = discrepancies.len(), "reconciliation failed");
    }
    Ok(discrepancies)
}

/// Newest first.
pub async fn list_runs(connection: &mut PgConnection, run_count: i64) -> ApiResult<Vec<Run>> {
    Ok(sqlx::query_as!(
        Run,
        r#"SELECT created_at, discrepancy_count, discrepancies AS "discrepancies: _",
                  account_balances AS "account_balances: _"
           FROM reconciliation_runs ORDER BY created_at DESC, id DESC LIMIT $1"#,
        run_count,
    )
    .fetch_all(connection)
    .await?)
}
