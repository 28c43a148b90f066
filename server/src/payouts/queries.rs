use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{HoldReason, Payout};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

/// Returns the payouts in the order of `payout_ids`.
pub(crate) async fn load_payouts(connection: &mut PgConnection, payout_ids: &[Uuid]) -> ApiResult<Vec<Payout>> {
    if payout_ids.is_empty() {
        return Ok(Vec::new());
    }
    // The subquery around $1 hides the array's length, so PostgreSQL keeps one generic plan.
    Ok(sqlx::query!(
        r#"SELECT payout.id, payout.carrier_id, carrier.legal_name, payout.invoice_id,
                  invoice.number AS "invoice_number!", debtor.name AS debtor_name, payout.kind,
                  payout.credited_payment_id, payout.is_recovery, payout.status, payout.amount_cents, payout.charges_cents,
                  payout.fuel_cents, payout.payment_date, payout.method, payout.provider_ref,
                  payout.created_at, payout.paid_at, payout.failed_at, payout.return_code,
                  payout.is_awaiting_replacement, payout.replaces_payout_id,
                  (SELECT id FROM payouts WHERE replaces_payout_id = payout.id) AS replacement_payout_id,
                  CASE WHEN payout.status = 'pending' OR payout.is_awaiting_replacement
                      THEN (SELECT hold_reason FROM payout_destinations WHERE carrier_id = payout.carrier_id)
                  END AS hold_reason,
                  CASE WHEN payout.status = 'pending'
                      THEN (SELECT account_last4 FROM payout_destinations WHERE carrier_id = payout.carrier_id)
                      ELSE (SELECT last4 FROM bank_accounts WHERE id = payout.bank_account_id)
                  END AS account_last4
           FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, position)
           JOIN payouts payout ON payout.id = requested.id
           JOIN carriers carrier ON carrier.id = payout.carrier_id
           JOIN invoices invoice ON invoice.id = payout.invoice_id
           JOIN debtors debtor ON debtor.id = invoice.debtor_id
           ORDER BY requested.position"#,
        payout_ids,
    )
    .map(|row| Payout {
        id: row.id,
        carrier_id: row.carrier_id,
        carrier_name: row.legal_name,
        invoice_id: row.invoice_id,
        invoice_number: row.invoice_number,
        debtor_name: row.debtor_name,
        kind: row.kind,
        is_credit: row.credited_payment_id.is_some(),
        is_recovery: row.is_recovery,
        status: row.status,
        amount_cents: row.amount_cents,
        charges_cents: row.charges_cents,
        fuel_cents: row.fuel_cents,
        payment_date: row.payment_date.to_jiff(),
        hold_reason: row.hold_reason,
        method: row.method,
        provider_ref: row.provider_ref,
        account_last4: row.account_last4,
        created_at: row.created_at.to_jiff(),
        paid_at: row.paid_at.map(Into::into),
        failed_at: row.failed_at.map(Into::into),
        return_code: row.return_code,
        is_awaiting_replacement: row.is_awaiting_replacement,
        replaces_payout_id: row.replaces_payout_id,
        replacement_payout_id: row.replacement_payout_id,
    })
    .fetch_all(connection)
    .await?)
}

/// Why a payout to this carrier would be held now.
pub async fn find_hold_reason(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Option<HoldReason>> {
    let query = sqlx::query_scalar!("SELECT hold_reason FROM payout_destinations WHERE carrier_id = $1", carrier_id);
    Ok(query.fetch_one(connection).await?)
}

pub async fn get_payout(connection: &mut PgConnection, payout_id: Uuid) -> ApiResult<Payout> {
    load_payouts(connection, &[payout_id]).await?.pop().ok_or_else(|| build_not_found_error(payout_id))
}

pub(super) fn build_not_found_error(payout_id: Uuid) -> ApiError {
    ApiError::not_found("payout_not_found", format!("payout {payout_id} does not exist"))
}

/// Oldest first.
pub async fn list_invoice_payouts(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Vec<Payout>> {
    let payout_ids =
        sqlx::query_scalar!("SELECT id FROM payouts WHERE invoice_id = $1 ORDER BY created_at, id", invoice_id)
            .fetch_all(&mut *connection)
            .await?;
    load_payouts(connection, &payout_ids).await
}

/// Newest first.
pub async fn list_carrier_payouts(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Payout>> {
    let (created_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let payout_ids = sqlx::query_scalar!(
        "SELECT id FROM payouts WHERE carrier_id = $1 AND (created_at, id) < ($2, $3)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        carrier_id,
        created_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let payouts = load_payouts(connection, &payout_ids).await?;
    Ok(page.build_page(payouts, |payout| (payout.created_at, payout.id)))
}
