//! Submitting a draft for factoring.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::blockers::{Blocker, BlockerCode, list_blockers, refuse_blockers};
use super::drafts::require_version;
use super::locking::{create_status_conflict, lock_invoice};
use super::timeline::record_changes;
use super::{InvoiceEventKind, InvoiceRecord, InvoiceStatus, SubmitRequest};
use crate::auth::Owner;
use crate::error::ApiResult;
use crate::money::{Terms, calculate_fees};

/// The arguments of [`submit_invoice`].
#[derive(Clone, Copy)]
pub struct PendingSubmission {
    pub owner: Owner,
    pub invoice_id: Uuid,
    pub request: SubmitRequest,
}

/// Freezes the terms, keeps a snapshot for staff and returns the submitted invoice.
/// A repeat for the version that is already submitted returns the invoice unchanged.
pub async fn submit_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
    request: SubmitRequest,
) -> ApiResult<InvoiceRecord> {
    let record = lock_invoice(connection, owner.carrier_id, invoice_id).await?;
    let version = request.version.unwrap_or(record.version);
    match record.status {
        InvoiceStatus::Draft => require_version(connection, now, &record, version).await?,
        InvoiceStatus::Rejected | InvoiceStatus::Withdrawn => {
            return Err(create_status_conflict("invoice_not_draft", &record, "draft"));
        }
        _ if version == record.version => return Ok(record),
        _ => {
            return Err(create_status_conflict("invoice_not_draft", &record, "draft"));
        }
    }
    refuse_blockers(&record, &list_submission_blockers(&record, now, request))?;

    let accepted = (owner, build_submitted_record(&record, now, request));
    write_submissions(connection, now, &[&accepted]).await?;
    Ok(accepted.1)
}

/// Whether [`submit_invoice`] would write `submission`, given its invoice as read under the carrier's lock.
pub(super) fn is_acceptable(submission: PendingSubmission, record: &InvoiceRecord, now: Timestamp) -> bool {
    record.carrier.id == submission.owner.carrier_id
        && record.status == InvoiceStatus::Draft
        && submission.request.version.is_none_or(|version| version == record.version)
        && list_submission_blockers(record, now, submission.request).is_empty()
}

fn list_submission_blockers(draft: &InvoiceRecord, now: Timestamp, request: SubmitRequest) -> Vec<Blocker> {
    let mut blockers = list_blockers(draft, draft.get_today(now));
    if have_terms_changed(request, draft.terms) {
        blockers.push(BlockerCode::TermsChanged.into());
    }
    blockers
}

fn have_terms_changed(request: SubmitRequest, terms: Terms) -> bool {
    request.advance_rate_bps.is_some_and(|rate_bps| rate_bps != terms.advance_rate_bps)
        || request.fee_rate_bps.is_some_and(|rate_bps| rate_bps != terms.fee_rate_bps)
}

pub(super) fn build_submitted_record(draft: &InvoiceRecord, now: Timestamp, request: SubmitRequest) -> InvoiceRecord {
    InvoiceRecord {
        status: InvoiceStatus::Submitted,
        submitted_at: Some(now),
        pays_fuel_balance: request.pays_fuel_balance,
        rejected_at: None,
        reject_reason: None,
        reject_note: None,
        reject_document_id: None,
        ..draft.clone()
    }
}

/// Stores results of [`build_submitted_record`]. The caller holds the locks of their carriers.
pub(super) async fn write_submissions(
    connection: &mut PgConnection,
    now: Timestamp,
    submissions: &[&(Owner, InvoiceRecord)],
) -> ApiResult<()> {
    if submissions.is_empty() {
        return Ok(());
    }
    let rows = submissions.iter().map(|(_, record)| {
        let fees = calculate_fees(record.amount_cents.unwrap_or_default(), record.terms);
        json!({
            "invoice_id": record.id,
            "submission_id": Uuid::now_v7(),
            "debtor_name": record.get_debtor_name(),
            "document_ids": record.document_ids,
            "pays_fuel_balance": record.pays_fuel_balance,
            "advance_rate_bps": record.terms.advance_rate_bps,
            "fee_rate_bps": record.terms.fee_rate_bps,
            "advance_cents": fees.advance_cents,
            "fee_cents": fees.fee_cents,
            "reserve_cents": fees.reserve_cents,
        })
    });
    sqlx::query!(
        "WITH invoice AS (
             UPDATE invoices
             SET status = 'submitted', submitted_at = $2, is_number_reserved = true,
                 pays_fuel_balance = input.pays_fuel_balance, advance_rate_bps = input.advance_rate_bps,
                 fee_rate_bps = input.fee_rate_bps, advance_cents = input.advance_cents, fee_cents = input.fee_cents,
                 reserve_cents = input.reserve_cents,
                 rejected_at = NULL, reject_reason = NULL, reject_note = NULL, reject_document_id = NULL
             FROM jsonb_to_recordset($1) AS input (
                 invoice_id uuid, submission_id uuid, debtor_name text, document_ids uuid[], pays_fuel_balance boolean,
                 advance_rate_bps integer, fee_rate_bps integer,
                 advance_cents bigint, fee_cents bigint, reserve_cents bigint
             )
             WHERE id = input.invoice_id AND status = 'draft'
             RETURNING invoices.*, submission_id, debtor_name, document_ids
         ), submission AS (
             INSERT INTO invoice_submissions (id, invoice_id, carrier_id, debtor_name, number, load_ref, invoice_date,
                                              amount_cents, charges, advance_rate_bps, fee_rate_bps, submitted_at)
             SELECT submission_id, id, carrier_id, debtor_name, number, load_ref, invoice_date,
                    amount_cents, charges, advance_rate_bps, fee_rate_bps, submitted_at
             FROM invoice
         )
         INSERT INTO submission_documents (submission_id, document_id)
         SELECT submission_id, unnest(document_ids) FROM invoice",
        rows.collect::<serde_json::Value>(),
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    let changes: Vec<_> = submissions.iter().map(|(owner, record)| (owner.to_actor(), record.id)).collect();
    record_changes(connection, now, &changes, InvoiceEventKind::Submitted).await
}
