//! A draft that the carrier bills to the debtor itself. It stays a draft and costs nothing.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::blockers::{list_blockers, refuse_blockers};
use super::locking::{lock_invoice, require_draft};
use super::timeline::record_change;
use super::{BillingAction, InvoiceEventKind, InvoiceRecord};
use crate::auth::Owner;
use crate::error::ApiResult;

/// A bill needs a debtor, a free number and an amount, but none of the factoring rules.
pub(super) fn require_billable(draft: &InvoiceRecord, now: Timestamp) -> ApiResult<()> {
    let mut blockers = list_blockers(draft, draft.get_today(now));
    blockers.retain(|blocker| blocker.code.blocks_billing());
    refuse_blockers(draft, &blockers)
}

/// Repeating an action changes nothing.
pub async fn apply_billing_action(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
    action: BillingAction,
) -> ApiResult<()> {
    let draft = lock_invoice(connection, owner.carrier_id, invoice_id).await?;
    require_draft(&draft)?;
    if action != BillingAction::MarkUnpaid {
        require_billable(&draft, now)?;
    }
    let now_value = now.to_sqlx();
    let (query, kind) = match action {
        BillingAction::MarkShared => (
            sqlx::query!(
                "UPDATE invoices SET packet_shared_at = $2, is_number_reserved = true
                 WHERE id = $1 AND packet_shared_at IS NULL",
                invoice_id,
                now_value,
            ),
            InvoiceEventKind::PacketShared,
        ),
        BillingAction::MarkSent => (
            sqlx::query!(
                "UPDATE invoices SET marked_sent_at = $2, is_number_reserved = true
                 WHERE id = $1 AND marked_sent_at IS NULL",
                invoice_id,
                now_value,
            ),
            InvoiceEventKind::MarkedSent,
        ),
        // A paid invoice counts as sent, so undoing the mark still requires the remit-to confirmation.
        BillingAction::MarkPaid => (
            sqlx::query!(
                "UPDATE invoices
                 SET marked_paid_at = $2, marked_sent_at = coalesce(marked_sent_at, $2), is_number_reserved = true
                 WHERE id = $1 AND marked_paid_at IS NULL",
                invoice_id,
                now_value,
            ),
            InvoiceEventKind::MarkedPaid,
        ),
        BillingAction::MarkUnpaid => (
            sqlx::query!(
                "UPDATE invoices SET marked_paid_at = NULL WHERE id = $1 AND marked_paid_at IS NOT NULL",
                invoice_id,
            ),
            InvoiceEventKind::MarkedUnpaid,
        ),
    };
    if query.execute(&mut *connection).await?.rows_affected() == 0 {
        return Ok(());
    }
    record_change(connection, now, owner.to_actor(), invoice_id, kind).await
}
