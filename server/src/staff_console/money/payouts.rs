use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use jiff::civil::Time;
use serde::Deserialize;
use uuid::Uuid;

use super::labels::describe_ach_code;
use crate::ach::{self, AchWindow, get_ach_window};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::payouts::{self, Payout, PayoutFilter, PayoutStatement, PayoutTotals, RETURN_REASONS, TransferMethod};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(show_payouts)
        .service(show_payout)
        .service(record_transfer)
        .service(record_return)
        .service(resend_payout);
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
    payouts: Page<Payout>,
}

#[derive(Template)]
#[template(path = "staff/money/payout.html")]
struct PayoutPage {
    shell: Shell,
    window: AchWindow,
    statement: PayoutStatement,
    ach_file_id: Option<Uuid>,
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
        payouts: payouts::list_staff_payouts(&mut connection, query.filter, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Payouts).await?,
    })
}

#[get("/payouts/{id}")]
async fn show_payout(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let payout = payouts::get_payout(&mut connection, *id).await?;
    let title = format!("{} for {}", payout.get_kind_label(), payout.invoice_number);
    render_page(&PayoutPage {
        window: get_ach_window(state.clock.now(), state.settings.ach.same_day_deadline),
        statement: payouts::get_statement(&mut connection, payout).await?,
        ach_file_id: ach::find_payout_file_id(&mut connection, *id).await?,
        return_options: RETURN_REASONS.iter().map(|(code, _)| (*code, describe_ach_code(code))).collect(),
        shell: Shell::load(&mut connection, &staff, Section::Payouts).await?.with_title(title),
    })
}

#[post("/payouts/{id}/transfer")]
async fn record_transfer(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let method = form.require_with("method", |text| match text {
        "wire" => Ok(TransferMethod::Wire),
        "instant" => Ok(TransferMethod::Instant),
        _ => Err("invalid"),
    })?;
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
