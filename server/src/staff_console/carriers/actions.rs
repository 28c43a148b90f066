//! The forms of the carrier page.

use actix_web::{HttpResponse, post, web};
use uuid::Uuid;

use super::version::get_carrier_version;
use crate::carriers::Registration;
use crate::error::{ApiError, ApiResult};
use crate::money::Terms;
use crate::payouts::find_hold_reason;
use crate::staff_console::{Form, Staff, redirect_with_notice};
use crate::state::AppState;
use crate::typed_values::{ParseResult, parse_amount_cents};
use crate::{bank_accounts, carriers};

#[post("/carriers/{id}/verify")]
pub async fn verify_carrier(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::lock_carrier(&mut transaction, *id).await?;
    if get_carrier_version(&mut transaction, *id).await? != form.require::<i64>("version")? {
        return Err(ApiError::conflict(
            "carrier_changed",
            "This carrier's details or status changed after you opened it, so nothing was done. Check it again.",
        ));
    }
    carriers::verify_carrier(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    let notice = match find_hold_reason(&mut transaction, *id).await? {
        None => "The carrier is verified and can submit invoices.",
        Some(_) => {
            "The carrier is verified and can submit invoices. Payouts are held until its bank account is verified."
        }
    };
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, notice))
}

#[post("/carriers/{id}/suspend")]
pub async fn suspend_carrier(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::suspend_carrier(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("reason")).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, "The carrier is suspended. Its payouts are held and its cards decline."))
}

#[post("/carriers/{id}/close")]
pub async fn close_carrier(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::close_carrier(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, "The account is closed. Its financial records are kept."))
}

#[post("/carriers/{id}/registration")]
pub async fn set_registration(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let registration = Registration {
        legal_name: form.get("legalName").to_owned(),
        mc_number: form.get_optional("mcNumber").map(str::to_owned),
        dot_number: form.get("dotNumber").to_owned(),
    };
    let mut transaction = state.pool.begin().await?;
    carriers::set_registration(&mut transaction, state.clock.now(), staff.to_actor(), *id, &registration).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, "The name and numbers are saved."))
}

#[post("/carriers/{id}/terms")]
pub async fn set_terms(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let terms = Terms {
        advance_rate_bps: form.require_with("advanceRate", parse_rate_bps)?,
        fee_rate_bps: form.require_with("feeRate", parse_rate_bps)?,
    };
    let mut transaction = state.pool.begin().await?;
    carriers::set_terms(&mut transaction, state.clock.now(), staff.to_actor(), *id, terms).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, "The new terms apply to invoices submitted from now on."))
}

#[post("/carriers/{id}/time-zone")]
pub async fn set_time_zone(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::set_time_zone(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("timeZone")).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(*id, "The time zone is saved."))
}

#[post("/bank-accounts/{id}/verify")]
pub async fn verify_bank_account(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let account = bank_accounts::get_bank_account(&mut transaction, *id).await?;
    bank_accounts::verify_bank_account(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_to_carrier(account.carrier_id, "The bank account is verified and can receive payouts."))
}

fn redirect_to_carrier(carrier_id: Uuid, notice: &str) -> HttpResponse {
    redirect_with_notice(format!("/staff/carriers/{carrier_id}"), notice)
}

/// A percentage has two decimals, as dollars do, so `2.5%` parses as $2.50 does: to 250.
fn parse_rate_bps(text: &str) -> ParseResult<i32> {
    let hundredths = parse_amount_cents(text.trim_end_matches('%')).ok().filter(|_| !text.contains('$'));
    hundredths.and_then(|value| value.try_into().ok()).ok_or("rate_invalid")
}
