use std::collections::HashMap;

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{AllocationKind, PaymentMethod};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

#[derive(Debug)]
pub struct Payment {
    pub id: Uuid,
    pub debtor_id: Uuid,
    pub debtor_name: String,
    pub method: PaymentMethod,
    pub reference: String,
    pub received_on: Date,
    pub amount_cents: i64,
    pub unapplied_cents: i64,
    pub created_at: Timestamp,
    /// Set when the payment bounced.
    pub reversal_reason: Option<String>,
}

#[derive(Debug)]
pub struct AllocationRecord {
    pub kind: AllocationKind,
    pub invoice_id: Option<Uuid>,
    pub invoice_number: Option<String>,
    pub carrier_name: Option<String>,
    pub refund_reference: Option<String>,
    pub amount_cents: i64,
    /// The part of a recovery that reversed a write-off.
    pub write_off_cents: i64,
    pub created_at: Timestamp,
}

/// Newest first.
async fn load_payments(connection: &mut PgConnection, payment_ids: &[Uuid]) -> ApiResult<Vec<Payment>> {
    Ok(sqlx::query_as!(
        Payment,
        "SELECT payment.id, payment.debtor_id, debtor.name AS debtor_name, payment.method, payment.reference,
                payment.received_on, payment.amount_cents, payment.unapplied_cents, payment.created_at,
                payment.reversal_reason
         FROM debtor_payments payment JOIN debtors debtor ON debtor.id = payment.debtor_id
         WHERE payment.id = ANY($1)
         ORDER BY payment.created_at DESC, payment.id DESC",
        payment_ids,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn get_payment(connection: &mut PgConnection, payment_id: Uuid) -> ApiResult<Payment> {
    load_payments(connection, &[payment_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("payment_not_found", format!("payment {payment_id} does not exist")))
}

pub async fn list_payments(
    connection: &mut PgConnection,
    is_unapplied_only: bool,
    page: &PageQuery,
) -> ApiResult<Page<Payment>> {
    let (created_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    // Two branches, so that a generic plan still has the partial index for the first.
    let payment_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               (SELECT id FROM debtor_payments WHERE $1 AND unapplied_cents > 0 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
               UNION ALL
               (SELECT id FROM debtor_payments WHERE NOT $1 AND (created_at, id) < ($2, $3)
                ORDER BY created_at DESC, id DESC LIMIT $4)
           ) page"#,
        is_unapplied_only,
        created_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let payments = load_payments(connection, &payment_ids).await?;
    Ok(page.build_page(payments, |payment| (payment.created_at, payment.id)))
}

pub async fn get_unapplied_cents(connection: &mut PgConnection) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT coalesce(sum(unapplied_cents), 0)::bigint AS "sum!" FROM debtor_payments WHERE unapplied_cents > 0"#,
    )
    .fetch_one(connection)
    .await?)
}

pub async fn list_allocations(connection: &mut PgConnection, payment_id: Uuid) -> ApiResult<Vec<AllocationRecord>> {
    Ok(sqlx::query_as!(
        AllocationRecord,
        "SELECT kind, invoice_id, refund_reference, amount_cents, write_off_cents, created_at,
                (SELECT number FROM invoices WHERE id = invoice_id) AS invoice_number,
                (SELECT legal_name FROM invoices JOIN carriers ON carriers.id = carrier_id
                 WHERE invoices.id = invoice_id) AS carrier_name
         FROM payment_allocations WHERE payment_id = $1 ORDER BY id",
        payment_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Maps each of `invoice_ids` to the plain credits that its carrier got for it, if any, from payments that did not bounce.
pub async fn sum_credited_cents(connection: &mut PgConnection, invoice_ids: &[Uuid]) -> ApiResult<HashMap<Uuid, i64>> {
    let query = sqlx::query!(
        r#"SELECT allocation.invoice_id AS "invoice_id!", sum(allocation.amount_cents)::bigint AS "cents!"
           FROM payment_allocations allocation JOIN debtor_payments payment ON payment.id = allocation.payment_id
           WHERE allocation.invoice_id = ANY($1) AND allocation.kind = 'credit' AND payment.reversed_at IS NULL
           GROUP BY 1"#,
        invoice_ids,
    );
    Ok(query.fetch_all(connection).await?.into_iter().map(|row| (row.invoice_id, row.cents)).collect())
}
