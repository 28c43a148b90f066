use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Account;
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "ledger_transaction_kind", rename_all = "snake_case")]
pub enum TransactionKind {
    Advance,
    PayoutTransfer,
    PayoutReturn,
    PaymentReceipt,
    PaymentApplication,
    PaymentRefund,
    PaymentCredit,
    PaymentReversal,
    Shortfall,
    ShortfallRecovery,
    InvoiceClosure,
    ChargeRepayment,
    FuelPurchase,
    FuelRefund,
    FuelRepayment,
}

#[derive(Clone, Copy, Debug)]
pub struct Entry {
    account: Account,
    amount_cents: i64,
}

impl Entry {
    pub fn debit(account: Account, amount_cents: i64) -> Self {
        Self { account, amount_cents }
    }

    pub fn credit(account: Account, amount_cents: i64) -> Self {
        Self::debit(account, -amount_cents)
    }
}

pub struct Posting<'a> {
    pub kind: TransactionKind,
    /// The row that caused the posting.
    pub reference_id: Uuid,
    pub carrier_id: Option<Uuid>,
    pub invoice_id: Option<Uuid>,
    /// At most one entry per account.
    pub entries: &'a [Entry],
}

/// Appends `posting` without its zero entries. A posting with only zero entries appends nothing.
pub async fn post_transaction(connection: &mut PgConnection, now: Timestamp, posting: Posting<'_>) -> ApiResult<()> {
    let (accounts, amounts_cents): (Vec<Account>, Vec<i64>) = posting
        .entries
        .iter()
        .filter(|entry| entry.amount_cents != 0)
        .map(|entry| (entry.account, entry.amount_cents))
        .unzip();
    if accounts.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH posted AS (
             INSERT INTO ledger_transactions (kind, reference_id, carrier_id, invoice_id, posted_at)
             VALUES ($1, $2, $3, $4, $5)
             RETURNING id
         )
         INSERT INTO ledger_entries (transaction_id, account, amount_cents)
         SELECT posted.id, entry.account, entry.amount_cents
         FROM posted, unnest($6::ledger_account[], $7::bigint[]) AS entry (account, amount_cents)",
        posting.kind as TransactionKind,
        posting.reference_id,
        posting.carrier_id,
        posting.invoice_id,
        now.to_sqlx(),
        &accounts as &[Account],
        &amounts_cents,
    )
    .execute(connection)
    .await?;
    Ok(())
}
