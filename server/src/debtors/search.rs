//! Search by name, MC or USDOT number, and the lists of debtors.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::names::{get_distinctive_name, normalize_name};
use super::record::{Debtor, DebtorRecord};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::typed_values::{parse_dot_number, parse_mc_number};

const MAX_QUERY_LENGTH: usize = 200;
const MIN_TRIGRAM_QUERY_LENGTH: usize = 3;

/// Returns up to 20 of the debtors that the carrier sees, best match first.
pub(super) async fn search_visible_debtors(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    text: &str,
) -> ApiResult<Vec<Debtor>> {
    let records = search_records(connection, Some(carrier_id), text).await?;
    Ok(records.into_iter().map(Debtor::from).collect())
}

/// The same search for staff, every carrier's private debtors included.
pub async fn search_debtor_records(connection: &mut PgConnection, text: &str) -> ApiResult<Vec<DebtorRecord>> {
    search_records(connection, None, text).await
}

async fn search_records(
    connection: &mut PgConnection,
    carrier_id: Option<Uuid>,
    text: &str,
) -> ApiResult<Vec<DebtorRecord>> {
    if text.chars().count() > MAX_QUERY_LENGTH {
        let message = format!("q is limited to {MAX_QUERY_LENGTH} characters");
        return Err(ApiError::bad_request("malformed_request", message));
    }
    let normalized_name = normalize_name(text);
    if normalized_name.is_empty() {
        return Ok(Vec::new());
    }
    let mc_number = parse_mc_number(text).ok();
    let dot_number = parse_dot_number(text).ok();
    let is_number = mc_number.is_some() || dot_number.is_some();
    let distinctive_name = Some(get_distinctive_name(&normalized_name))
        .filter(|name| !is_number && name.len() >= MIN_TRIGRAM_QUERY_LENGTH);

    let records = sqlx::query_file_as!(
        DebtorRecord,
        "src/debtors/search.sql",
        carrier_id,
        mc_number,
        dot_number,
        normalized_name,
        distinctive_name,
    )
    .fetch_all(connection)
    .await?;
    Ok(records)
}

/// Lists the debtors of the carrier's latest invoices and those that it created, most recently used first.
pub(super) async fn list_recent_debtors(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<Debtor>> {
    let records = sqlx::query_as!(
        DebtorRecord,
        "SELECT debtors.* FROM debtors JOIN (
             SELECT id, max(created_at) AS used_at
             FROM (
                 (SELECT debtor_id AS id, created_at FROM invoices WHERE carrier_id = $1
                  ORDER BY invoice_date DESC, created_at DESC LIMIT 200)
                 UNION ALL
                 (SELECT id, created_at FROM debtors WHERE private_carrier_id = $1 AND merged_into_id IS NULL
                  ORDER BY created_at DESC LIMIT 30)
             ) AS uses
             GROUP BY id
         ) AS recent USING (id)
         ORDER BY used_at DESC, id
         LIMIT 30",
        carrier_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(records.into_iter().map(Debtor::from).collect())
}

/// Lists the debtors that carriers created, oldest first.
pub async fn list_debtors_awaiting_review(
    connection: &mut PgConnection,
    page: &PageQuery,
) -> ApiResult<Page<DebtorRecord>> {
    let (after_time, after_id) = page.decode_cursor()?.unwrap_or((Timestamp::UNIX_EPOCH, Uuid::nil()));
    let records = sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors
         WHERE private_carrier_id IS NOT NULL AND merged_into_id IS NULL AND (created_at, id) > ($1, $2)
         ORDER BY created_at, id
         LIMIT $3",
        after_time.to_sqlx(),
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(records, |record| (record.created_at, record.id)))
}
