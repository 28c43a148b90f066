use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use jiff::civil::Time;
use secrecy::ExposeSecret;
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::labels::describe_ach_code;
use crate::ach::{self, AchWindow, get_ach_window};
use crate::bank_accounts::{BankNumbers, reveal_bank_numbers};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::payouts::{
    self, Payout, PayoutFilter, PayoutStatement, PayoutTotals, RETURN_REASONS, StartedTransfer, TransferDestination,
    TransferMethod,
};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(show_payouts)
        .service(show_payout)
        .service(reveal_numbers)
        .service(start_transfer)
        .service(record_transfer_reference)
        .service(release_transfer)
        .service(record_transfer)
        .service(record_return)
        .service(resend_payout)
        .service(close_duplicate_return);
}

#[derive(Deserialize)]
struct FilterQuery {
    #[serde(default)]
    filter: PayoutFilter,
}

#[derive(Template)]
#[template(path = "staff/money/payouts.html")]
struct PayoutsPage {
    shell: Shell,
    filter: PayoutFilter,
    window: AchWindow,
    same_day_deadline: Time,
    totals: PayoutTotals,
    started_transfers: Vec<StartedTransfer>,
    payouts: Page<Payout>,
}

#[derive(Template)]
#[template(path = "staff/money/payout.html")]
struct PayoutPage {
    shell: Shell,
    window: AchWindow,
    statement: PayoutStatement,
    ach_file_id: Option<Uuid>,
    started_transfer: Option<StartedTransfer>,
    transfer_destination: Option<TransferDestination>,
    revealed_bank_numbers: Option<BankNumbers>,
    return_options: Vec<(&'static str, String)>,
}

#[get("/payouts")]
async fn show_payouts(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<FilterQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let same_day_deadline = state.settings.ach.same_day_deadline;
    let window = get_ach_window(state.clock.now(), same_day_deadline);
    let mut connection = state.pool.acquire().await?;
    render_page(&PayoutsPage {
        filter: query.filter,
        window,
        same_day_deadline,
        totals: payouts::get_payout_totals(&mut connection, window).await?,
        started_transfers: payouts::list_started_transfers(&mut connection, state.clock.now()).await?,
        payouts: payouts::list_staff_payouts(&mut connection, query.filter, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Payouts).await?,
    })
}

#[get("/payouts/{id}")]
async fn show_payout(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    render_page(&load_payout_page(&mut *state.pool.acquire().await?, &state, &staff, *id).await?)
}

/// Shows the page with the numbers of a started transfer's account. It answers the POST itself,
/// because a redirect would have to store them.
#[post("/payouts/{id}")]
async fn reveal_numbers(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let (now, actor) = (state.clock.now(), staff.to_actor());
    let mut transaction = state.pool.begin().await?;
    let mut page = load_payout_page(&mut transaction, &state, &staff, *id).await?;
    if let Some(destination) = &page.transfer_destination {
        let numbers =
            reveal_bank_numbers(&mut transaction, now, actor, &state.cipher, destination.bank_account_id).await?;
        page.revealed_bank_numbers = Some(numbers);
    }
    transaction.commit().await?;
    render_page(&page)
}

async fn load_payout_page(
    connection: &mut PgConnection,
    state: &AppState,
    staff: &Staff,
    payout_id: Uuid,
) -> ApiResult<PayoutPage> {
    let payout = payouts::get_payout(connection, payout_id).await?;
    let title = format!("{} for {}", payout.get_kind_label(), payout.invoice_number);
    let started_transfers = payouts::list_started_transfers(connection, state.clock.now()).await?;
    Ok(PayoutPage {
        window: get_ach_window(state.clock.now(), state.settings.ach.same_day_deadline),
        statement: payouts::get_statement(connection, payout).await?,
        ach_file_id: ach::find_payout_file_id(connection, payout_id).await?,
        started_transfer: started_transfers.into_iter().find(|transfer| transfer.payout.id == payout_id),
        transfer_destination: payouts::find_transfer_destination(connection, payout_id).await?,
        revealed_bank_numbers: None,
        return_options: RETURN_REASONS.iter().map(|(code, _)| (*code, describe_ach_code(code))).collect(),
        shell: Shell::load(connection, staff, Section::Payouts).await?.with_title(title),
    })
}

fn parse_transfer_method(form: &Form) -> ApiResult<TransferMethod> {
    form.require_with("method", |text| match text {
        "wire" => Ok(TransferMethod::Wire),
        "instant" => Ok(TransferMethod::Instant),
        _ => Err("invalid"),
    })
}

#[post("/payouts/{id}/start")]
async fn start_transfer(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let method = parse_transfer_method(&form)?;
    let mut transaction = state.pool.begin().await?;
    payouts::start_transfer(&mut transaction, state.clock.now(), staff.to_actor(), *id, method).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The payout is reserved. Send it now."))
}

#[post("/payouts/{id}/reference")]
async fn record_transfer_reference(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    payouts::record_transfer_reference(
        &mut transaction,
        state.clock.now(),
        staff.to_actor(),
        *id,
        form.get("reference"),
    )
    .await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The payout is paid."))
}

#[post("/payouts/{id}/release")]
async fn release_transfer(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    payouts::release_transfer(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("reason")).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The payout is pending again."))
}

#[post("/payouts/{id}/transfer")]
async fn record_transfer(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let method = parse_transfer_method(&form)?;
    let mut transaction = state.pool.begin().await?;
    payouts::record_transfer(&mut transaction, state.clock.now(), staff.to_actor(), *id, method, form.get("reference"))
        .await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The payout is paid."))
}

#[post("/payouts/{id}/return")]
async fn record_return(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (code, _) =
        form.require_with("code", |text| RETURN_REASONS.iter().find(|(code, _)| *code == text).ok_or("invalid"))?;
    let mut transaction = state.pool.begin().await?;
    payouts::return_payout(&mut transaction, state.clock.now(), staff.to_actor(), *id, code).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The return is recorded."))
}

#[post("/payouts/{id}/resend")]
async fn resend_payout(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let replacement_id = payouts::resend_payout(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{replacement_id}"), "This replacement is ready to send."))
}

#[post("/payouts/{id}/close-duplicate")]
async fn close_duplicate_return(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (now, actor) = (state.clock.now(), staff.to_actor());
    let mut transaction = state.pool.begin().await?;
    payouts::close_duplicate_return(&mut transaction, now, actor, *id, form.get("evidence")).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/payouts/{id}"), "The return is closed, and the payout counts as paid."))
}
