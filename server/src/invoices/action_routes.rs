//! The owner's actions on an invoice.

use actix_web::{post, web};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::requests::{BillingRequest, SubmitBatchRequest};
use super::responses::InvoiceDetail;
use super::routes::commit_with_detail;
use super::submission_queue::submit_in_group;
use super::{Invoice, PendingSubmission, SubmitRequest, self_billing, submission, withdrawal};
use crate::auth::Owner;
use crate::error::{ApiError, ApiResult};
use crate::http::read_json_bytes;
use crate::state::AppState;

const MAX_BATCH_SIZE: usize = 50;

pub(super) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(submit_invoice_batch)
        .service(submit_invoice)
        .service(withdraw_invoice)
        .service(reopen_invoice)
        .service(record_invoice_billing);
}

#[derive(Serialize, ToSchema)]
struct SubmitBatchResponse {
    /// In the order of the request's items.
    results: Vec<SubmitResult>,
}

/// Exactly one of `invoice` and `error` is set.
#[derive(Serialize, ToSchema)]
struct SubmitResult {
    id: Uuid,
    invoice: Option<Invoice>,
    error: Option<SubmitError>,
}

#[derive(Serialize, ToSchema)]
struct SubmitError {
    code: &'static str,
    message: String,
    #[schema(value_type = Option<Object>)]
    details: Value,
}

/// Submits a draft for factoring. A refusal is a 422 whose code is the first blocker's, with every
/// blocker in `details.blockers` and the current preview in `details.fees`.
#[utoipa::path(
    tag = "invoices",
    request_body = Option<SubmitRequest>,
    responses((status = 200, description = "The submitted invoice", body = Invoice))
)]
#[post("/invoices/{id}/submit")]
async fn submit_invoice(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
    payload: web::Payload,
) -> ApiResult<web::Json<Invoice>> {
    let body = read_json_bytes(payload).await?;
    // `Option<web::Json<_>>` would treat a malformed body as an absent one, and skip its checks.
    let request = if body.is_empty() {
        SubmitRequest::default()
    } else {
        serde_json::from_slice(&body).map_err(|error| ApiError::bad_request("malformed_request", error.to_string()))?
    };
    Ok(web::Json(commit_submission(&state, owner, *id, request).await?))
}

/// Submits several drafts. Each succeeds or fails on its own.
#[utoipa::path(
    tag = "invoices",
    responses((status = 200, description = "A result for each item", body = SubmitBatchResponse))
)]
#[post("/invoices/submit-batch")]
async fn submit_invoice_batch(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<SubmitBatchRequest>,
) -> ApiResult<web::Json<SubmitBatchResponse>> {
    if body.items.len() > MAX_BATCH_SIZE {
        let message = format!("items has {} entries, more than {MAX_BATCH_SIZE}", body.items.len());
        return Err(ApiError::unprocessable("too_many_invoices", message));
    }
    let mut results = Vec::new();
    for item in &body.items {
        let request = SubmitRequest {
            version: item.version,
            advance_rate_bps: body.advance_rate_bps,
            fee_rate_bps: body.fee_rate_bps,
            pays_fuel_balance: item.pays_fuel_balance,
        };
        let (invoice, error) = match commit_submission(&state, owner, item.id, request).await {
            Ok(invoice) => (Some(invoice), None),
            Err(error) if error.status.is_server_error() => return Err(error),
            Err(ApiError { code, message, details, .. }) => (None, Some(SubmitError { code, message, details })),
        };
        results.push(SubmitResult { id: item.id, invoice, error });
    }
    Ok(web::Json(SubmitBatchResponse { results }))
}

async fn commit_submission(
    state: &AppState,
    owner: Owner,
    invoice_id: Uuid,
    request: SubmitRequest,
) -> ApiResult<Invoice> {
    let now = state.clock.now();
    if let Some(record) = submit_in_group(state, PendingSubmission { owner, invoice_id, request }).await {
        return Ok(Invoice::from_record(&record, now));
    }
    let mut transaction = state.pool.begin().await?;
    let record = submission::submit_invoice(&mut transaction, now, owner, invoice_id, request).await?;
    transaction.commit().await?;
    Ok(Invoice::from_record(&record, now))
}

/// Withdraws a `submitted` invoice. Gives 409 once staff have started the review.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The invoice", body = InvoiceDetail)))]
#[post("/invoices/{id}/withdraw")]
async fn withdraw_invoice(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<InvoiceDetail>> {
    let mut transaction = state.pool.begin().await?;
    withdrawal::withdraw_invoice(&mut transaction, state.clock.now(), owner, *id).await?;
    commit_with_detail(&state, transaction, *id).await
}

/// Reopens a rejected or withdrawn invoice as a draft, with its number and history.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The draft", body = InvoiceDetail)))]
#[post("/invoices/{id}/reopen")]
async fn reopen_invoice(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<InvoiceDetail>> {
    let mut transaction = state.pool.begin().await?;
    withdrawal::reopen_invoice(&mut transaction, state.clock.now(), owner, *id).await?;
    commit_with_detail(&state, transaction, *id).await
}

/// Records a step of billing a draft without factoring it.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The draft", body = InvoiceDetail)))]
#[post("/invoices/{id}/billing")]
async fn record_invoice_billing(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
    body: web::Json<BillingRequest>,
) -> ApiResult<web::Json<InvoiceDetail>> {
    let mut transaction = state.pool.begin().await?;
    self_billing::apply_billing_action(&mut transaction, state.clock.now(), owner, *id, body.action).await?;
    commit_with_detail(&state, transaction, *id).await
}
