//! One carrier's cards, credit line, repayments and transactions.

use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use uuid::Uuid;

use super::labels;
use crate::carriers::{Carrier, CarrierStatus, get_carrier};
use crate::error::ApiResult;
use crate::fuel_cards::{
    self, CardScope, CardStatus, FuelAccount, FuelCard, FuelTransaction, IssuedCard, Repayment, TransactionFilter,
};
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(show_account)
        .service(set_credit_limit)
        .service(record_repayment)
        .service(reverse_repayment)
        .service(issue_card)
        .service(close_card);
}

#[derive(Template)]
#[template(path = "staff/fuel_cards/account.html")]
struct AccountPage {
    shell: Shell,
    carrier: Carrier,
    account: FuelAccount,
    cards: Vec<FuelCard>,
    repayments: Vec<Repayment>,
    transactions: Page<FuelTransaction>,
}

fn redirect_to_account(carrier_id: Uuid, notice: &str) -> HttpResponse {
    redirect_with_notice(format!("/staff/cards/carriers/{carrier_id}"), notice)
}

#[get("/cards/carriers/{id}")]
async fn show_account(
    state: web::Data<AppState>,
    staff: Staff,
    carrier_id: web::Path<Uuid>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let carrier = get_carrier(&mut connection, *carrier_id).await?;
    let scope = CardScope::for_carrier(carrier.id);
    let (cards, account) = fuel_cards::list_cards(&mut connection, state.clock.now(), scope).await?;
    render_page(&AccountPage {
        account,
        cards,
        repayments: fuel_cards::list_repayments(&mut connection, carrier.id).await?,
        transactions: fuel_cards::list_transactions(&mut connection, scope, &TransactionFilter::default(), &page)
            .await?,
        shell: Shell::load(&mut connection, &staff, Section::Cards).await?.with_title(&carrier.legal_name),
        carrier,
    })
}

#[post("/cards/carriers/{id}/credit-limit")]
async fn set_credit_limit(
    state: web::Data<AppState>,
    staff: Staff,
    carrier_id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let limit_cents = form.require_cents("creditLimit")?;
    let mut transaction = state.pool.begin().await?;
    fuel_cards::set_credit_limit(&mut transaction, state.clock.now(), staff.to_actor(), *carrier_id, limit_cents)
        .await?;
    transaction.commit().await?;
    Ok(redirect_to_account(*carrier_id, "The credit limit applies from the next purchase."))
}

#[post("/cards/carriers/{id}/repayments")]
async fn record_repayment(
    state: web::Data<AppState>,
    staff: Staff,
    carrier_id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (now, amount_cents) = (state.clock.now(), form.require_cents("amount")?);
    let mut transaction = state.pool.begin().await?;
    fuel_cards::record_repayment(
        &mut transaction,
        now,
        staff.to_actor(),
        *carrier_id,
        amount_cents,
        form.get("reference"),
    )
    .await?;
    transaction.commit().await?;
    Ok(redirect_to_account(*carrier_id, "The repayment is recorded."))
}

#[post("/cards/carriers/{id}/repayments/{repayment_id}/reverse")]
async fn reverse_repayment(
    state: web::Data<AppState>,
    staff: Staff,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (carrier_id, repayment_id) = *path;
    let mut transaction = state.pool.begin().await?;
    fuel_cards::reverse_repayment(&mut transaction, state.clock.now(), staff.to_actor(), carrier_id, repayment_id)
        .await?;
    transaction.commit().await?;
    Ok(redirect_to_account(carrier_id, "The repayment is reversed, and its amount is owed again."))
}

#[post("/cards/{id}/issue")]
async fn issue_card(
    state: web::Data<AppState>,
    staff: Staff,
    card_id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let issued =
        IssuedCard { processor_card_id: form.get("processorCardId").to_owned(), last4: form.get("last4").to_owned() };
    let mut transaction = state.pool.begin().await?;
    let carrier_id =
        fuel_cards::issue_card(&mut transaction, state.clock.now(), staff.to_actor(), *card_id, &issued).await?;
    transaction.commit().await?;
    Ok(redirect_to_account(carrier_id, "The card is active, and the owner has been told."))
}

#[post("/cards/{id}/close")]
async fn close_card(
    state: web::Data<AppState>,
    staff: Staff,
    card_id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let carrier_id =
        fuel_cards::close_card(&mut transaction, state.clock.now(), staff.to_actor(), *card_id, form.get("reason"))
            .await?;
    transaction.commit().await?;
    Ok(redirect_to_account(carrier_id, "The card is closed, and the owner has been told."))
}
