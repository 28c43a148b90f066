use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use uuid::Uuid;

use crate::carriers::{Carrier, get_carrier};
use crate::error::ApiResult;
use crate::payouts::{self, OpenCharge};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_charges).service(record_repayment);
}

#[derive(Template)]
#[template(path = "staff/money/charges.html")]
struct ChargesPage {
    shell: Shell,
    carrier: Carrier,
    total_cents: i64,
    charges: Vec<OpenCharge>,
}

#[get("/carriers/{id}/charges")]
async fn show_charges(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let charges = payouts::list_open_charges(&mut connection, *id).await?;
    render_page(&ChargesPage {
        carrier: get_carrier(&mut connection, *id).await?,
        total_cents: charges.iter().map(|charge| charge.outstanding_cents).sum(),
        charges,
        shell: Shell::load(&mut connection, &staff, Section::Carriers).await?.with_title("Open charges"),
    })
}

#[post("/carriers/{id}/charges/repayments")]
async fn record_repayment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (now, amount_cents) = (state.clock.now(), form.require_cents("amount")?);
    let mut transaction = state.pool.begin().await?;
    payouts::record_charge_repayment(&mut transaction, now, staff.to_actor(), *id, amount_cents, form.get("reference"))
        .await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/carriers/{id}/charges"), "The repayment is recorded."))
}
