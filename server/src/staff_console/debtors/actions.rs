//! The forms of the debtor pages.

use actix_web::{HttpResponse, post, web};
use uuid::Uuid;

use crate::debtors::{self, BillingAddress, CreditGrade, DebtorIdentity};
use crate::error::ApiResult;
use crate::staff_console::{Form, Staff, redirect_with_notice};
use crate::state::AppState;

#[post("/debtors")]
pub async fn create_debtor(state: web::Data<AppState>, staff: Staff, form: Form) -> ApiResult<HttpResponse> {
    let id = Uuid::now_v7();
    let mut transaction = state.pool.begin().await?;
    debtors::create_shared_debtor(&mut transaction, state.clock.now(), staff.to_actor(), id, &read_identity(&form))
        .await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(id, "The debtor is added. It needs a grade, a billing address and approval."))
}

#[post("/debtors/{id}/review")]
pub async fn review_debtor(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    debtors::review_debtor(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(*id, "The debtor is reviewed, and every carrier can now find it."))
}

#[post("/debtors/{id}/identity")]
pub async fn update_identity(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let identity = read_identity(&form);
    let mut transaction = state.pool.begin().await?;
    debtors::update_debtor_identity(&mut transaction, state.clock.now(), staff.to_actor(), *id, &identity).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(*id, "The details are saved."))
}

#[post("/debtors/{id}/grade")]
pub async fn set_grade(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let grade = form.require_with("grade", |text| CreditGrade::parse(text).ok_or("invalid"))?;
    let days_to_pay = form.parse_optional("daysToPay")?;
    let mut transaction = state.pool.begin().await?;
    debtors::set_debtor_grade(&mut transaction, state.clock.now(), staff.to_actor(), *id, grade, days_to_pay).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(*id, "The grade is saved."))
}

#[post("/debtors/{id}/approval")]
pub async fn set_approval(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let is_approved = form.require("approved")?;
    let mut transaction = state.pool.begin().await?;
    debtors::set_debtor_approval(&mut transaction, state.clock.now(), staff.to_actor(), *id, is_approved).await?;
    transaction.commit().await?;
    let notice =
        if is_approved { "The debtor is approved for factoring." } else { "The debtor is no longer approved." };
    Ok(redirect_to_debtor(*id, notice))
}

#[post("/debtors/{id}/billing")]
pub async fn set_billing_address(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let address = BillingAddress {
        email: form.get("billingEmail").to_owned(),
        postal_address: form.get_optional("billingAddress").map(str::to_owned),
    };
    let mut transaction = state.pool.begin().await?;
    debtors::set_billing_address(&mut transaction, state.clock.now(), staff.to_actor(), *id, &address).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(*id, "The billing address is saved."))
}

#[post("/debtors/{id}/verify-billing")]
pub async fn verify_billing_address(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let expected_email = form.get("billingEmail");
    let mut transaction = state.pool.begin().await?;
    debtors::verify_billing_address(&mut transaction, state.clock.now(), staff.to_actor(), *id, expected_email).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(*id, "The billing address is verified."))
}

#[post("/debtors/{id}/merge/{target_id}")]
pub async fn merge_debtor(
    state: web::Data<AppState>,
    staff: Staff,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (id, target_id) = *path;
    let mut transaction = state.pool.begin().await?;
    debtors::merge_debtors(&mut transaction, state.clock.now(), staff.to_actor(), id, target_id).await?;
    transaction.commit().await?;
    Ok(redirect_to_debtor(target_id, "The duplicate is merged into this debtor."))
}

fn read_identity(form: &Form) -> DebtorIdentity {
    let read_optional = |name| form.get_optional(name).map(str::to_owned);
    DebtorIdentity {
        name: form.get("name").to_owned(),
        mc_number: read_optional("mcNumber"),
        dot_number: read_optional("dotNumber"),
        city: read_optional("city"),
        state: read_optional("state"),
    }
}

fn redirect_to_debtor(debtor_id: Uuid, notice: &str) -> HttpResponse {
    redirect_with_notice(format!("/staff/debtors/{debtor_id}"), notice)
}
