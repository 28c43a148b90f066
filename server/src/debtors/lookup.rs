//! Exact lookups.

use sqlx::PgConnection;
use uuid::Uuid;

use super::names::normalize_name;
use super::record::{Debtor, DebtorRecord, create_not_found_error};
use crate::error::ApiResult;

/// Returns the debtor or, if it was merged, its successor, whose id the caller should store.
/// The debtor cannot be merged until the transaction ends.
pub async fn get_visible_debtor(connection: &mut PgConnection, carrier_id: Uuid, debtor_id: Uuid) -> ApiResult<Debtor> {
    Ok(get_visible_record(connection, carrier_id, debtor_id).await?.into())
}

pub(super) async fn get_visible_record(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    debtor_id: Uuid,
) -> ApiResult<DebtorRecord> {
    let mut current_id = debtor_id;
    loop {
        let record = sqlx::query_as!(
            DebtorRecord,
            "SELECT * FROM debtors
             WHERE id = $1 AND (private_carrier_id IS NULL OR private_carrier_id = $2)
             FOR KEY SHARE",
            current_id,
            carrier_id,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| create_not_found_error(debtor_id))?;
        match record.merged_into_id {
            Some(successor_id) => current_id = successor_id,
            None => return Ok(record),
        }
    }
}

/// Finds the one visible debtor with the canonical `mc_number` or else with `name`.
/// A name is no match when several debtors have it, or when its debtor has another MC number.
pub async fn find_matching_debtor(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    mc_number: Option<&str>,
    name: Option<&str>,
) -> ApiResult<Option<Debtor>> {
    let candidates = sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors
         WHERE merged_into_id IS NULL AND (private_carrier_id IS NULL OR private_carrier_id = $1)
           AND (mc_number = $2 OR (normalized_name = $3 AND ($2 IS NULL OR mc_number IS NULL)))
         ORDER BY mc_number = $2 DESC NULLS LAST, private_carrier_id NULLS FIRST
         LIMIT 2",
        carrier_id,
        mc_number,
        name.map(normalize_name),
    )
    .fetch_all(connection)
    .await?;
    let is_only_candidate = candidates.len() == 1;
    let best_candidate = candidates.into_iter().next();
    Ok(best_candidate
        .filter(|record| is_only_candidate || (mc_number.is_some() && record.mc_number.as_deref() == mc_number))
        .map(Debtor::from))
}
