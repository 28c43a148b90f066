use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Account;
use crate::error::ApiResult;

/// What a carrier owes the factor.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CarrierBalances {
    /// Negative when a refund arrived after the purchase was repaid.
    pub fuel_cents: i64,
    pub charges_cents: i64,
}

#[derive(Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AccountBalance {
    pub account: Account,
    /// A debit balance is positive.
    pub balance_cents: i64,
}

pub async fn get_carrier_balances(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<CarrierBalances> {
    let balances = sqlx::query_as!(
        CarrierBalances,
        "SELECT fuel_cents, charges_cents FROM carrier_balances WHERE carrier_id = $1",
        carrier_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(balances.unwrap_or_default())
}

/// Returns the trial balance. It reads every entry, so it is not for request handlers.
pub async fn list_account_balances(connection: &mut PgConnection) -> ApiResult<Vec<AccountBalance>> {
    Ok(sqlx::query_as!(
        AccountBalance,
        r#"SELECT account, sum(amount_cents)::bigint AS "balance_cents!"
           FROM ledger_entries GROUP BY account ORDER BY account"#,
    )
    .fetch_all(connection)
    .await?)
}
