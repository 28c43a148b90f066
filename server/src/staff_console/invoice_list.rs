//! A carrier's or a debtor's invoices as their pages list them, and the money at risk on them.

use jiff::civil::Date;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::invoices::InvoiceStatus;
use crate::pagination::{Page, PageQuery};

pub struct InvoiceLine {
    pub id: Uuid,
    pub number: String,
    pub load_ref: String,
    /// The debtor in a carrier's list, and the carrier in a debtor's.
    pub party_name: String,
    pub invoice_date: Date,
    pub amount_cents: i64,
    pub status: InvoiceStatus,
}

/// What debtors still owe on approved invoices.
pub struct Exposure {
    pub invoice_count: i64,
    pub outstanding_cents: i64,
}

/// Lists submitted invoices, newest first. With `number`, only those that have it.
pub async fn list_carrier_invoices(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    number: &str,
    page: &PageQuery,
) -> ApiResult<Page<InvoiceLine>> {
    let last_id: Option<Uuid> = page.decode_cursor()?;
    // The filter on number is a CASE, which the planner takes to pass many rows. It then reads the index in order.
    let invoices = sqlx::query_as!(
        InvoiceLine,
        r#"SELECT id, number AS "number!", load_ref AS "load_ref!",
                  (SELECT name FROM debtors WHERE id = i.debtor_id) AS "party_name!",
                  invoice_date, amount_cents AS "amount_cents!", status
           FROM invoices i
           WHERE carrier_id = $1 AND status <> 'draft'
             AND CASE WHEN $2 = '' THEN true ELSE number_key = lower($2) END
             AND (created_at, id) < (coalesce((SELECT created_at FROM invoices WHERE id = $3), 'infinity'), $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        carrier_id,
        number.trim(),
        last_id.unwrap_or_default(),
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(invoices, |invoice| invoice.id))
}

/// Lists the invoices that the debtor still owes, oldest first, with the unpaid amount of each.
pub async fn list_open_debtor_invoices(
    connection: &mut PgConnection,
    debtor_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<InvoiceLine>> {
    let (last_date, last_id) = page.decode_cursor()?.unwrap_or((Date::constant(1970, 1, 1), Uuid::nil()));
    let invoices = sqlx::query_as!(
        InvoiceLine,
        r#"SELECT i.id, i.number AS "number!", i.load_ref AS "load_ref!", c.legal_name AS party_name,
                  r.invoice_date, r.outstanding_cents AS amount_cents, i.status
           FROM receivables r JOIN invoices i ON i.id = r.invoice_id JOIN carriers c ON c.id = r.carrier_id
           WHERE r.debtor_id = $1 AND r.outstanding_cents > 0 AND (r.invoice_date, r.invoice_id) > ($2, $3)
           ORDER BY r.invoice_date, r.invoice_id LIMIT $4"#,
        debtor_id,
        jiff_sqlx::Date::from(last_date),
        last_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(invoices, |invoice| (invoice.invoice_date, invoice.id)))
}

pub async fn get_debtor_exposure(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<Exposure> {
    Ok(sqlx::query_as!(
        Exposure,
        r#"SELECT count(*) AS "invoice_count!", coalesce(sum(outstanding_cents), 0)::bigint AS "outstanding_cents!"
           FROM receivables WHERE debtor_id = $1 AND outstanding_cents > 0"#,
        debtor_id,
    )
    .fetch_one(connection)
    .await?)
}

pub async fn get_carrier_exposure(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Exposure> {
    Ok(sqlx::query_as!(
        Exposure,
        r#"SELECT count(*) AS "invoice_count!", coalesce(sum(outstanding_cents), 0)::bigint AS "outstanding_cents!"
           FROM receivables WHERE carrier_id = $1 AND outstanding_cents > 0"#,
        carrier_id,
    )
    .fetch_one(connection)
    .await?)
}
