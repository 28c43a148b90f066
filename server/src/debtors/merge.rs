//! Merging a duplicate debtor into the one that stays.

use jiff::Timestamp;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::record::{lock_debtor, save_debtor};
use super::staff_actions::save_change;
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::{debtor_payments, invoices, payouts};

/// Moves everything of `source_id` to `target_id`, which keeps its grade, approval and billing address.
pub async fn merge_debtors(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    source_id: Uuid,
    target_id: Uuid,
) -> ApiResult<()> {
    if source_id == target_id {
        return Err(ApiError::unprocessable("merge_into_self", "a debtor cannot be merged into itself"));
    }
    debtor_payments::lock_debtor_payments(connection, source_id).await?;
    // Every change to an invoice or its money locks its carrier first; so does the merge, to avoid a deadlock.
    let carrier_ids = list_carrier_ids(connection, source_id).await?;
    payouts::lock_carriers(connection, &carrier_ids).await?;
    // FOR UPDATE waits for the transactions that are adding a reference to either debtor.
    sqlx::query!("SELECT id FROM debtors WHERE id IN ($1, $2) ORDER BY id FOR UPDATE", source_id, target_id)
        .fetch_all(&mut *connection)
        .await?;
    let mut source = lock_debtor(connection, source_id).await?;
    let mut target = lock_debtor(connection, target_id).await?;
    if target.private_carrier_id.is_some() && target.private_carrier_id != source.private_carrier_id {
        return Err(ApiError::conflict("debtor_not_reviewed", "review the target debtor before merging into it"));
    }

    // Loads and credit files name a shared debtor by its numbers, so the target must be able to inherit them.
    if source.private_carrier_id.is_none() && target.has_conflicting_number(&source.mc_number, &source.dot_number) {
        return Err(ApiError::conflict(
            "debtor_numbers_differ",
            "the debtors have different MC or USDOT numbers; correct one first",
        ));
    }
    if list_carrier_ids(connection, source_id).await? != carrier_ids {
        return Err(ApiError::conflict(
            "merge_interrupted",
            "the debtor's invoices changed during the merge; try again",
        ));
    }

    source.merged_into_id = Some(target_id);
    source.approved = false;
    save_debtor(connection, &source).await?;
    move_references(connection, source_id, target_id).await?;
    for carrier_id in carrier_ids {
        publish_event(connection, Audience::Carrier(carrier_id), Topic::Invoices).await?;
    }

    // A private debtor's numbers are only what a carrier typed.
    if source.private_carrier_id.is_none() {
        target.mc_number = target.mc_number.or(source.mc_number);
        target.dot_number = target.dot_number.or(source.dot_number);
    }
    target.checked_at = None;
    let details = json!({ "sourceId": source_id, "sourceName": source.name });
    save_change(connection, now, actor, "debtor.merged", &target, details).await
}

async fn list_carrier_ids(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<Vec<Uuid>> {
    let query =
        sqlx::query_scalar!("SELECT DISTINCT carrier_id FROM invoices WHERE debtor_id = $1 ORDER BY 1", debtor_id);
    Ok(query.fetch_all(connection).await?)
}

async fn move_references(connection: &mut PgConnection, source_id: Uuid, target_id: Uuid) -> ApiResult<()> {
    invoices::reassign_debtor(connection, source_id, target_id).await?;
    debtor_payments::reassign_debtor(connection, source_id, target_id).await?;
    sqlx::query!(
        "WITH moved_documents AS (UPDATE documents SET suggested_debtor_id = $2 WHERE suggested_debtor_id = $1),
              moved_checks AS (UPDATE credit_checks SET debtor_id = $2 WHERE debtor_id = $1),
              deleted_requests AS (DELETE FROM credit_review_requests WHERE debtor_id = $1 RETURNING *)
         INSERT INTO credit_review_requests (debtor_id, carrier_id, created_at)
         SELECT $2, carrier_id, created_at FROM deleted_requests
         ON CONFLICT DO NOTHING",
        source_id,
        target_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
