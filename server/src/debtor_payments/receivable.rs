use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::ledger::{self, Entry, Posting, TransactionKind};
use crate::pagination::{Page, PageQuery};
use crate::payouts::{InvoiceOwner, lock_carriers};

const MAX_SEARCH_RESULT_COUNT: i64 = 30;

/// What a debtor owes, or owed, on one approved invoice.
#[derive(Debug)]
pub struct Receivable {
    pub invoice_id: Uuid,
    pub invoice_number: String,
    pub load_ref: String,
    pub invoice_date: Date,
    pub carrier_id: Uuid,
    pub carrier_name: String,
    pub debtor_id: Uuid,
    pub amount_cents: i64,
    pub paid_cents: i64,
    pub shortfall_cents: i64,
    /// The part of `shortfall_cents` that the debtor has since paid.
    pub recovered_cents: i64,
    pub outstanding_cents: i64,
    /// The fee, limited to the reserve.
    pub fee_cents: i64,
    /// The reserve less the fee and any shortfall already taken from it.
    pub release_cents: i64,
    pub withheld_cents: i64,
}

impl Receivable {
    pub(super) fn get_owner(&self) -> InvoiceOwner {
        InvoiceOwner { carrier_id: self.carrier_id, invoice_id: self.invoice_id }
    }

    /// The part of the outstanding amount that the release covers if the invoice is closed now.
    pub fn get_covered_cents(&self) -> i64 {
        self.outstanding_cents.min(self.release_cents)
    }

    /// The rest, which staff write off or charge to the carrier.
    pub fn get_uncovered_cents(&self) -> i64 {
        self.outstanding_cents - self.get_covered_cents()
    }

    pub fn get_unrecovered_cents(&self) -> i64 {
        self.shortfall_cents - self.recovered_cents
    }

    pub fn is_recoverable(&self) -> bool {
        self.outstanding_cents == 0 && self.get_unrecovered_cents() > 0
    }

    pub(super) fn check_closed(&self) -> ApiResult<()> {
        if self.outstanding_cents > 0 {
            let message = format!("invoice {} is still open; apply the money to it first", self.invoice_number);
            return Err(ApiError::conflict("invoice_open", message));
        }
        Ok(())
    }

    pub(super) fn check_open(&self) -> ApiResult<()> {
        if self.outstanding_cents == 0 {
            let message = format!("invoice {} is already closed", self.invoice_number);
            return Err(ApiError::conflict("invoice_closed", message));
        }
        Ok(())
    }

    /// Updates the row, not `self`. `amount_cents` is negative for a bounced payment.
    pub(super) async fn add_paid_cents(&self, connection: &mut PgConnection, amount_cents: i64) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE receivables SET paid_cents = paid_cents + $2 WHERE invoice_id = $1",
            self.invoice_id,
            amount_cents,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    pub(super) async fn post_entries(
        &self,
        connection: &mut PgConnection,
        now: Timestamp,
        kind: TransactionKind,
        reference_id: Uuid,
        entries: &[Entry],
    ) -> ApiResult<()> {
        let posting = Posting {
            kind,
            reference_id,
            carrier_id: Some(self.carrier_id),
            invoice_id: Some(self.invoice_id),
            entries,
        };
        ledger::post_transaction(connection, now, posting).await
    }
}

/// Oldest invoice first.
pub(crate) async fn load_receivables(
    connection: &mut PgConnection,
    invoice_ids: &[Uuid],
) -> ApiResult<Vec<Receivable>> {
    Ok(sqlx::query_as!(
        Receivable,
        r#"SELECT receivable.invoice_id, invoice.number AS "invoice_number!", invoice.load_ref AS "load_ref!",
                  receivable.invoice_date, receivable.carrier_id, carrier.legal_name AS carrier_name,
                  receivable.debtor_id, receivable.amount_cents, receivable.paid_cents, receivable.shortfall_cents,
                  receivable.recovered_cents, receivable.outstanding_cents, receivable.withheld_cents,
                  least(invoice.fee_cents, invoice.reserve_cents) AS "fee_cents!",
                  greatest(invoice.reserve_cents - invoice.fee_cents, 0) - receivable.withheld_cents AS "release_cents!"
           FROM receivables receivable
           JOIN invoices invoice ON invoice.id = receivable.invoice_id
           JOIN carriers carrier ON carrier.id = receivable.carrier_id
           WHERE receivable.invoice_id = ANY($1)
           ORDER BY receivable.invoice_date, receivable.invoice_id"#,
        invoice_ids,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn get_receivable(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Receivable> {
    load_receivables(connection, &[invoice_id]).await?.pop().ok_or_else(|| {
        ApiError::not_found("receivable_not_found", format!("invoice {invoice_id} has not been approved"))
    })
}

/// Locks the carriers of these invoices, in id order.
pub(super) async fn lock_receivables(connection: &mut PgConnection, invoice_ids: &[Uuid]) -> ApiResult<()> {
    let carrier_ids = sqlx::query_scalar!("SELECT carrier_id FROM receivables WHERE invoice_id = ANY($1)", invoice_ids)
        .fetch_all(&mut *connection)
        .await?;
    lock_carriers(connection, &carrier_ids).await
}

/// Oldest invoice first.
pub async fn list_open_receivables(
    connection: &mut PgConnection,
    debtor_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Receivable>> {
    let (invoice_date, invoice_id) = page.decode_cursor()?.unwrap_or((Date::ZERO, Uuid::nil()));
    let invoice_ids = sqlx::query_scalar!(
        "SELECT invoice_id FROM receivables
         WHERE debtor_id = $1 AND outstanding_cents > 0 AND (invoice_date, invoice_id) > ($2, $3)
         ORDER BY invoice_date, invoice_id LIMIT $4",
        debtor_id,
        invoice_date.to_sqlx(),
        invoice_id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let receivables = load_receivables(connection, &invoice_ids).await?;
    Ok(page.build_page(receivables, |receivable| (receivable.invoice_date, receivable.invoice_id)))
}

/// The debtor's latest invoices that are closed short. `search_receivables` finds an older one.
pub async fn list_recoverable_receivables(
    connection: &mut PgConnection,
    debtor_id: Uuid,
) -> ApiResult<Vec<Receivable>> {
    let invoice_ids = sqlx::query_scalar!(
        "SELECT invoice_id FROM receivables
         WHERE debtor_id = $1 AND shortfall_cents > recovered_cents AND outstanding_cents = 0
         ORDER BY invoice_date DESC, invoice_id DESC LIMIT $2",
        debtor_id,
        MAX_SEARCH_RESULT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_receivables(connection, &invoice_ids).await
}

/// Finds the debtor's open and closed invoices whose number or load reference equals `query`, as a
/// remittance advice gives it.
pub async fn search_receivables(
    connection: &mut PgConnection,
    debtor_id: Uuid,
    query: &str,
) -> ApiResult<Vec<Receivable>> {
    let invoice_ids = sqlx::query_scalar!(
        "SELECT id FROM invoices
         WHERE debtor_id = $1 AND status IN ('approved', 'funded', 'paid_by_debtor')
             AND (number_key = lower($2) OR load_key = normalize_load_ref($2))
         ORDER BY invoice_date DESC LIMIT $3",
        debtor_id,
        query.trim(),
        MAX_SEARCH_RESULT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_receivables(connection, &invoice_ids).await
}
