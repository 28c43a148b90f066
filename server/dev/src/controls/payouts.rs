//! The bank's and the debtor's part: paying or returning a payout, and paying an invoice.

use actix_web::{HttpResponse, get, post, web};
use milecairn::audit::Actor;
use milecairn::debtor_payments::{self, ShortfallDisposition};
use milecairn::error::{ApiError, ApiResult};
use milecairn::pagination::PageQuery;
use milecairn::payouts::{self, PayoutMethod};
use milecairn::state::AppState;
use milecairn_testing::fixtures::payouts::{ReturnEntry, pay_invoice, pay_payout, write_return_file};
use serde::Deserialize;
use uuid::Uuid;

const LATEST_PAYOUT_COUNT: u16 = 4;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(list_latest_payouts)
        .service(mark_payout_paid)
        .service(return_payout)
        .service(get_return_file)
        .service(record_debtor_payment);
}

#[derive(Deserialize)]
struct ReturnRequest {
    code: Option<String>,
}

impl ReturnRequest {
    fn get_code(&self) -> &str {
        self.code.as_deref().unwrap_or("R02")
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DebtorPaymentRequest {
    /// What the debtor leaves unpaid. The part that the reserve does not cover becomes a charge.
    #[serde(default)]
    shortfall_cents: u32,
}

#[get("/carriers/{id}/payouts")]
async fn list_latest_payouts(state: web::Data<AppState>, carrier_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let query = PageQuery { cursor: None, limit: Some(LATEST_PAYOUT_COUNT) };
    let page = payouts::list_carrier_payouts(&mut *state.pool.acquire().await?, *carrier_id, &query).await?;
    Ok(HttpResponse::Ok().json(page.items))
}

#[post("/payouts/{id}/pay")]
async fn mark_payout_paid(state: web::Data<AppState>, payout_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    pay_payout(&mut transaction, state.clock.now(), *payout_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/payouts/{id}/return")]
async fn return_payout(
    state: web::Data<AppState>,
    payout_id: web::Path<Uuid>,
    body: web::Json<ReturnRequest>,
) -> ApiResult<HttpResponse> {
    let code = body.get_code();
    let mut transaction = state.pool.begin().await?;
    payouts::return_payout(&mut transaction, state.clock.now(), Actor::System, *payout_id, code).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// The file with which a bank returns, or asks to correct, a payout that left by ACH.
#[get("/payouts/{id}/return-file")]
async fn get_return_file(
    state: web::Data<AppState>,
    payout_id: web::Path<Uuid>,
    query: web::Query<ReturnRequest>,
) -> ApiResult<String> {
    let payout = payouts::get_payout(&mut *state.pool.acquire().await?, *payout_id).await?;
    let (Some(PayoutMethod::Ach), Some(trace_number)) = (payout.method, &payout.provider_ref) else {
        return Err(ApiError::conflict("payout_not_sent", format!("payout {payout_id} is in no ACH file")));
    };
    let is_change = query.get_code().starts_with('C');
    Ok(write_return_file(&[ReturnEntry {
        code: query.get_code(),
        original_trace_number: trace_number,
        amount_cents: if is_change { 0 } else { payout.amount_cents },
        receiver_name: &payout.carrier_name,
        corrected_data: if is_change { "550019280093" } else { "" },
    }]))
}

#[post("/invoices/{id}/debtor-payment")]
async fn record_debtor_payment(
    state: web::Data<AppState>,
    invoice_id: web::Path<Uuid>,
    body: web::Json<DebtorPaymentRequest>,
) -> ApiResult<HttpResponse> {
    let (now, shortfall_cents) = (state.clock.now(), i64::from(body.shortfall_cents));
    let mut transaction = state.pool.begin().await?;
    let receivable = debtor_payments::get_receivable(&mut transaction, *invoice_id).await?;
    pay_invoice(&mut transaction, now, *invoice_id, receivable.outstanding_cents - shortfall_cents).await?;
    if shortfall_cents > 0 {
        let disposition = ShortfallDisposition::ChargeCarrier;
        debtor_payments::close_invoice_short(
            &mut transaction,
            now,
            Actor::System,
            *invoice_id,
            shortfall_cents,
            disposition,
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
