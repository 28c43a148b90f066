//! A carrier's invoices, newest invoice date first.

use jiff::Timestamp;
use jiff::civil::{Date, date};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::record::fetch_invoice_records;
use super::{InvoiceListQuery, InvoiceRecord, InvoiceStatus};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::typed_values::{escape_like_pattern, parse_line, parse_optional};

const MAX_QUERY_LENGTH: usize = 100;

type SortKey = (Date, Timestamp, Uuid);

/// Sorts after every invoice.
const FIRST_PAGE_KEY: SortKey = (date(9999, 1, 1), Timestamp::UNIX_EPOCH, Uuid::nil());

pub async fn list_invoices(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    query: &InvoiceListQuery,
    page: &PageQuery,
) -> ApiResult<Page<InvoiceRecord>> {
    let search_text = parse_optional(query.q.as_deref(), |text| parse_line(text, MAX_QUERY_LENGTH))
        .map_err(|code| ApiError::invalid_field("q", code))?;
    let (invoice_date, created_at, id): SortKey = page.decode_cursor()?.unwrap_or(FIRST_PAGE_KEY);
    let (invoice_date, created_at, row_limit) = (invoice_date.to_sqlx(), created_at.to_sqlx(), page.get_row_limit());

    // One statement per filter, so that each has a plan that uses its own index.
    let invoice_ids = match (search_text, query.status) {
        (None, None) => {
            sqlx::query_scalar!(
                "SELECT id FROM invoices
                 WHERE carrier_id = $1 AND (invoice_date, created_at, id) < ($2, $3, $4)
                 ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $5",
                carrier_id,
                invoice_date,
                created_at,
                id,
                row_limit,
            )
            .fetch_all(&mut *connection)
            .await?
        }
        (None, Some(status)) => {
            sqlx::query_scalar!(
                "SELECT id FROM invoices
                 WHERE carrier_id = $1 AND status = $6 AND (invoice_date, created_at, id) < ($2, $3, $4)
                 ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $5",
                carrier_id,
                invoice_date,
                created_at,
                id,
                row_limit,
                status as InvoiceStatus,
            )
            .fetch_all(&mut *connection)
            .await?
        }
        (Some(search_text), status) => {
            let pattern = format!("%{}%", escape_like_pattern(&search_text));
            let debtor_ids = find_billed_debtor_ids(connection, carrier_id, &pattern).await?;
            sqlx::query_scalar!(
                "SELECT id FROM invoices
                 WHERE carrier_id = $1 AND ($6::invoice_status IS NULL OR status = $6)
                   AND (invoice_date, created_at, id) < ($2, $3, $4)
                   AND (number_key LIKE (SELECT lower($7))
                        OR strpos(load_key, (SELECT normalize_load_ref($8))) > 0
                        OR debtor_id IN (SELECT unnest($9::uuid[])))
                 ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $5",
                carrier_id,
                invoice_date,
                created_at,
                id,
                row_limit,
                status as Option<InvoiceStatus>,
                pattern,
                search_text,
                &debtor_ids,
            )
            .fetch_all(&mut *connection)
            .await?
        }
    };
    let records = fetch_invoice_records(connection, &invoice_ids).await?;
    Ok(page.build_page(records, |record| (record.invoice_date, record.created_at, record.id)))
}

/// Returns the documents of the carrier's invoices whose number or debtor's name matches the LIKE `pattern`.
pub(crate) async fn find_attached_document_ids(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    pattern: &str,
) -> ApiResult<Vec<Uuid>> {
    let debtor_ids = find_billed_debtor_ids(connection, carrier_id, pattern).await?;
    Ok(sqlx::query_scalar!(
        r#"SELECT unnest(ARRAY(SELECT document_id FROM invoice_documents WHERE invoice_id = i.id)) AS "id!"
           FROM invoices i
           WHERE carrier_id = $1 AND (number_key LIKE (SELECT lower($2)) OR debtor_id IN (SELECT unnest($3::uuid[])))"#,
        carrier_id,
        pattern,
        &debtor_ids,
    )
    .fetch_all(connection)
    .await?)
}

/// Returns the debtors of the carrier's invoices whose name matches the LIKE `pattern`. Each name is
/// read once, however many invoices the debtor has.
async fn find_billed_debtor_ids(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    pattern: &str,
) -> ApiResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM debtors
         WHERE id = ANY(ARRAY(SELECT DISTINCT debtor_id FROM invoices WHERE carrier_id = $1)) AND name ILIKE $2",
        carrier_id,
        pattern,
    )
    .fetch_all(connection)
    .await?)
}
