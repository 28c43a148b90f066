//! Staff's decisions.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::postgres::PgQueryResult;
use uuid::Uuid;

use super::blockers::{BlockerCode, check_carrier, check_debtor};
use super::locking::{create_status_conflict, lock_invoice};
use super::owner_mail::notify_rejected;
use super::record::fetch_invoice_record;
use super::timeline::record_change;
use super::{InvoiceEventKind, InvoiceRecord, InvoiceStatus, RejectReason};
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::payouts::create_advance;
use crate::typed_values::{parse_line, parse_optional};

const MAX_NOTE_LENGTH: usize = 1_000;

#[derive(Clone, Debug)]
pub struct Rejection {
    pub reason: RejectReason,
    /// Shown to the owner only. Required with [`RejectReason::Other`].
    pub note: Option<String>,
    /// One of the invoice's documents.
    pub document_id: Option<Uuid>,
}

/// From here on the carrier cannot withdraw the invoice.
pub async fn start_review(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let update =
        sqlx::query!("UPDATE invoices SET status = 'in_review' WHERE id = $1 AND status = 'submitted'", invoice_id)
            .execute(&mut *connection)
            .await?;
    require_update(connection, update, invoice_id, "submitted").await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::ReviewStarted).await
}

/// Records that the debtor will pay the factor for an invoice that the carrier had billed itself.
pub async fn confirm_remit_to(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE invoices SET remit_to_confirmed_at = $2
         WHERE id = $1 AND status IN ('submitted', 'in_review') AND remit_to_confirmed_at IS NULL",
        invoice_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    require_update(connection, update, invoice_id, "submitted or in_review, without a confirmation").await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::RemitToConfirmed).await
}

/// The error code of each reason that the invoice cannot be approved.
pub fn list_approval_blockers(record: &InvoiceRecord) -> Vec<&'static str> {
    let has_billing_address = record.debtor.as_ref().is_some_and(|debtor| debtor.has_verified_billing_address);
    [
        check_carrier(record.carrier.status).map(BlockerCode::as_str),
        check_debtor(record).map(BlockerCode::as_str),
        (!has_billing_address).then_some("billing_address_unverified"),
        record.needs_remit_to_confirmation().then_some("remit_to_unconfirmed"),
    ]
    .into_iter()
    .flatten()
    .collect()
}

/// Approves the invoice and creates its advance.
pub async fn approve_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let carrier_id = fetch_invoice_record(connection, invoice_id).await?.carrier.id;
    let record = lock_invoice(connection, carrier_id, invoice_id).await?;
    let blockers = list_approval_blockers(&record);
    if let (InvoiceStatus::InReview, Some(code)) = (record.status, blockers.first()) {
        let message = format!("invoice {invoice_id} cannot be approved: {}", blockers.join(", "));
        return Err(ApiError::unprocessable(code, message));
    }
    let update = sqlx::query!(
        "UPDATE invoices SET status = 'approved', approved_at = $2 WHERE id = $1 AND status = 'in_review'",
        invoice_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    require_update(connection, update, invoice_id, "in_review").await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::Approved).await?;
    create_advance(connection, now, actor, invoice_id).await?;
    Ok(())
}

pub async fn reject_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    rejection: &Rejection,
) -> ApiResult<()> {
    let record = fetch_invoice_record(connection, invoice_id).await?;
    let note = parse_rejection_note(rejection, &record)?;
    let update = sqlx::query!(
        "UPDATE invoices
         SET status = 'rejected', rejected_at = $2, reject_reason = $3, reject_note = $4, reject_document_id = $5
         WHERE id = $1 AND status = 'in_review'",
        invoice_id,
        now.to_sqlx(),
        rejection.reason as RejectReason,
        note,
        rejection.document_id,
    )
    .execute(&mut *connection)
    .await?;
    require_update(connection, update, invoice_id, "in_review").await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::Rejected).await?;
    notify_rejected(connection, &record, rejection.reason, note.as_deref()).await
}

fn parse_rejection_note(rejection: &Rejection, record: &InvoiceRecord) -> ApiResult<Option<String>> {
    let mut errors = FieldErrors::default();
    let note = parse_optional(rejection.note.as_deref(), |text| parse_line(text, MAX_NOTE_LENGTH));
    let note = errors.check("note", note).flatten();
    if rejection.reason == RejectReason::Other && note.is_none() {
        errors.add("note", "required");
    }
    if rejection.document_id.is_some_and(|id| !record.document_ids.contains(&id)) {
        errors.add("documentId", "document_not_found");
    }
    errors.into_result().map(|()| note)
}

/// Turns a conditional update that matched no row into a 404 or a 409.
pub(super) async fn require_update(
    connection: &mut PgConnection,
    update: PgQueryResult,
    invoice_id: Uuid,
    expected_status: &str,
) -> ApiResult<()> {
    if update.rows_affected() == 1 {
        return Ok(());
    }
    let record = fetch_invoice_record(connection, invoice_id).await?;
    Err(create_status_conflict("invoice_status_changed", &record, expected_status))
}
