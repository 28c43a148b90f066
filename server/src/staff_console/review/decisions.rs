//! The forms of the invoice page.

use actix_web::{HttpResponse, post, web};
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::invoice_page::describe_blocker;
use super::queue::find_next_url;
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult};
use crate::invoices::{self, InvoiceRecord, InvoiceStatus, RejectReason, Rejection};
use crate::staff_console::{Form, Staff, redirect_with_notice};
use crate::state::AppState;

#[post("/invoices/{id}/start-review")]
pub async fn start_review(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    take_for_review(&mut transaction, state.clock.now(), &staff, *id, &form).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/invoices/{id}"), "Review started. The carrier can no longer withdraw it."))
}

#[post("/invoices/{id}/confirm-remit-to")]
pub async fn confirm_remit_to(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    take_for_review(&mut transaction, now, &staff, *id, &form).await?;
    invoices::confirm_remit_to(&mut transaction, now, staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/invoices/{id}"), "The debtor's confirmation is recorded."))
}

#[post("/invoices/{id}/approve")]
pub async fn approve_invoice(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let invoice = take_for_review(&mut transaction, now, &staff, *id, &form).await?;
    if let Some(code) = invoices::list_approval_blockers(&invoice).first() {
        return Err(ApiError::unprocessable(code, describe_blocker(code)));
    }
    invoices::approve_invoice(&mut transaction, now, staff.to_actor(), *id).await?;
    transaction.commit().await?;
    redirect_to_next(&state, &invoice, "approved").await
}

#[post("/invoices/{id}/reject")]
pub async fn reject_invoice(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let rejection = Rejection {
        reason: form.require_with("reason", |text| {
            RejectReason::ALL.into_iter().find(|reason| reason.as_str() == text).ok_or("invalid")
        })?,
        note: form.get_optional("note").map(str::to_owned),
        document_id: form.parse_optional("documentId")?,
    };
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let invoice = take_for_review(&mut transaction, now, &staff, *id, &form).await?;
    invoices::reject_invoice(&mut transaction, now, staff.to_actor(), *id, &rejection).await?;
    transaction.commit().await?;
    redirect_to_next(&state, &invoice, "rejected").await
}

/// Moves a submitted invoice to `in_review`, if it is still the version that the page showed:
/// the carrier may have withdrawn, edited and resubmitted it since.
async fn take_for_review(
    connection: &mut PgConnection,
    now: Timestamp,
    staff: &Staff,
    invoice_id: Uuid,
    form: &Form,
) -> ApiResult<InvoiceRecord> {
    let carrier_id = invoices::fetch_invoice_record(connection, invoice_id).await?.carrier.id;
    lock_carrier(connection, carrier_id).await?;
    let invoice = invoices::fetch_invoice_record(connection, invoice_id).await?;
    let is_same_version = invoice.version == form.require::<i32>("version")?;
    match invoice.status {
        InvoiceStatus::Submitted if is_same_version => {
            invoices::start_review(connection, now, staff.to_actor(), invoice_id).await?;
            Ok(invoice)
        }
        InvoiceStatus::InReview if is_same_version => Ok(invoice),
        _ => Err(ApiError::conflict(
            "invoice_status_changed",
            "This invoice changed after you opened it, so nothing was done. Here it is as it stands now.",
        )),
    }
}

async fn redirect_to_next(state: &AppState, invoice: &InvoiceRecord, outcome: &str) -> ApiResult<HttpResponse> {
    let url = find_next_url(&mut *state.pool.acquire().await?, state.clock.now(), invoice).await?;
    Ok(redirect_with_notice(
        url,
        format!("Invoice {} to {} is {outcome}.", invoice.get_number(), invoice.get_debtor_name()),
    ))
}
