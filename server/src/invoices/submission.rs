//! The owner's status changes: submit, withdraw and reopen.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::blockers::{BlockerCode, list_blockers, refuse_blockers};
use super::drafts::require_version;
use super::locking::{create_status_conflict, lock_invoice};
use super::record::fetch_carrier_invoice;
use super::replacement::attach_replacement;
use super::timeline::record_change;
use super::{InvoiceEventKind, InvoiceRecord, InvoiceStatus, SubmitRequest};
use crate::auth::Owner;
use crate::error::ApiResult;
use crate::money::{Terms, calculate_fees};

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

    let mut blockers = list_blockers(&record, record.get_today(now));
    if have_terms_changed(request, record.terms) {
        blockers.push(BlockerCode::TermsChanged.into());
    }
    refuse_blockers(&record, &blockers)?;

    write_submission(connection, now, &record, request.pays_fuel_balance).await?;
    record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Submitted).await?;
    Ok(InvoiceRecord {
        status: InvoiceStatus::Submitted,
        submitted_at: Some(now),
        pays_fuel_balance: request.pays_fuel_balance,
        rejected_at: None,
        reject_reason: None,
        reject_note: None,
        reject_document_id: None,
        ..record
    })
}

fn have_terms_changed(request: SubmitRequest, terms: Terms) -> bool {
    request.advance_rate_bps.is_some_and(|rate_bps| rate_bps != terms.advance_rate_bps)
        || request.fee_rate_bps.is_some_and(|rate_bps| rate_bps != terms.fee_rate_bps)
}

async fn write_submission(
    connection: &mut PgConnection,
    now: Timestamp,
    draft: &InvoiceRecord,
    pays_fuel_balance: bool,
) -> ApiResult<()> {
    let fees = calculate_fees(draft.amount_cents.unwrap_or_default(), draft.terms);
    sqlx::query!(
        "WITH invoice AS (
             UPDATE invoices
             SET status = 'submitted', submitted_at = $2, is_number_reserved = true, pays_fuel_balance = $3,
                 advance_rate_bps = $4, fee_rate_bps = $5, advance_cents = $6, fee_cents = $7, reserve_cents = $8,
                 rejected_at = NULL, reject_reason = NULL, reject_note = NULL, reject_document_id = NULL
             WHERE id = $1 AND status = 'draft'
             RETURNING *
         ), submission AS (
             INSERT INTO invoice_submissions (id, invoice_id, carrier_id, debtor_name, number, load_ref, invoice_date,
                                              amount_cents, charges, advance_rate_bps, fee_rate_bps, submitted_at)
             SELECT $9, id, carrier_id, $10, number, load_ref, invoice_date,
                    amount_cents, charges, advance_rate_bps, fee_rate_bps, submitted_at
             FROM invoice
             RETURNING id
         )
         INSERT INTO submission_documents (submission_id, document_id)
         SELECT id, unnest($11::uuid[]) FROM submission",
        draft.id,
        now.to_sqlx(),
        pays_fuel_balance,
        draft.terms.advance_rate_bps,
        draft.terms.fee_rate_bps,
        fees.advance_cents,
        fees.fee_cents,
        fees.reserve_cents,
        Uuid::now_v7(),
        draft.debtor.as_ref().map(|debtor| debtor.name.as_str()),
        &draft.document_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Possible until staff start the review. Withdrawing twice succeeds.
pub async fn withdraw_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE invoices SET status = 'withdrawn' WHERE id = $1 AND carrier_id = $2 AND status = 'submitted'",
        invoice_id,
        owner.carrier_id,
    )
    .execute(&mut *connection)
    .await?;
    if update.rows_affected() == 1 {
        return record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Withdrawn).await;
    }
    let record = fetch_carrier_invoice(connection, owner.carrier_id, invoice_id).await?;
    match record.status {
        InvoiceStatus::Withdrawn => Ok(()),
        _ => Err(create_status_conflict("invoice_not_withdrawable", &record, "submitted")),
    }
}

/// Turns a rejected or withdrawn invoice back into a draft. Reopening a draft succeeds.
pub async fn reopen_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let record = lock_invoice(connection, owner.carrier_id, invoice_id).await?;
    match record.status {
        InvoiceStatus::Draft => return Ok(()),
        InvoiceStatus::Rejected | InvoiceStatus::Withdrawn => {}
        _ => {
            return Err(create_status_conflict("invoice_not_reopenable", &record, "rejected or withdrawn"));
        }
    }
    sqlx::query!(
        "UPDATE invoices
         SET status = 'draft', version = version + 1, submitted_at = NULL, pays_fuel_balance = false,
             advance_rate_bps = NULL, fee_rate_bps = NULL, advance_cents = NULL, fee_cents = NULL,
             reserve_cents = NULL, remit_to_confirmed_at = NULL
         WHERE id = $1 AND status IN ('rejected', 'withdrawn')",
        invoice_id,
    )
    .execute(&mut *connection)
    .await?;
    attach_replacement(connection, &record).await?;
    record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Reopened).await
}
