//! Records, allocates and reverses debtor payments.

use std::collections::BTreeMap;

use actix_web::{HttpResponse, post, web};
use uuid::Uuid;

use crate::debtor_payments::{self, Allocation, NewPayment, PaymentMethod};
use crate::error::{ApiError, ApiResult};
use crate::staff_console::{Form, Staff, redirect_with_notice};
use crate::state::AppState;
use crate::typed_values::parse_amount_cents;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(record_payment)
        .service(apply_payment)
        .service(refund_payment)
        .service(credit_payment)
        .service(recover_shortfall)
        .service(reverse_payment);
}

#[post("/payments")]
async fn record_payment(state: web::Data<AppState>, staff: Staff, form: Form) -> ApiResult<HttpResponse> {
    let payment = NewPayment {
        debtor_id: form.require("debtorId")?,
        method: form.require_with("method", |text| match text {
            "check" => Ok(PaymentMethod::Check),
            "ach" => Ok(PaymentMethod::Ach),
            "wire" => Ok(PaymentMethod::Wire),
            _ => Err("invalid"),
        })?,
        reference: form.get("reference"),
        received_on: form.require("receivedOn")?,
        amount_cents: form.require_cents("amount")?,
    };
    let mut transaction = state.pool.begin().await?;
    let payment_id =
        debtor_payments::record_payment(&mut transaction, state.clock.now(), staff.to_actor(), &payment).await?;
    transaction.commit().await?;
    Ok(redirect_to_payment(payment_id, "The payment is recorded. Now apply it to its invoices."))
}

#[post("/payments/{id}/apply")]
async fn apply_payment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut amounts_cents = parse_invoice_amounts(&form, "full.")?;
    amounts_cents.extend(parse_invoice_amounts(&form, "part.")?);
    let allocations: Vec<Allocation> = amounts_cents
        .into_iter()
        .map(|(invoice_id, amount_cents)| Allocation::Invoice { invoice_id, amount_cents })
        .collect();
    commit_allocations(&state, &staff, *id, &form, &allocations).await?;
    Ok(redirect_to_payment(*id, "The payment is applied."))
}

#[post("/payments/{id}/refund")]
async fn refund_payment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let refund = Allocation::Refund { reference: form.get("reference"), amount_cents: form.require_cents("amount")? };
    commit_allocations(&state, &staff, *id, &form, &[refund]).await?;
    Ok(redirect_to_payment(*id, "The refund is recorded."))
}

#[post("/payments/{id}/credit")]
async fn credit_payment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let credit =
        Allocation::Credit { invoice_id: form.require("invoiceId")?, amount_cents: form.require_cents("amount")? };
    commit_allocations(&state, &staff, *id, &form, &[credit]).await?;
    Ok(redirect_to_payment(*id, "The carrier is credited."))
}

#[post("/payments/{id}/recover/{invoice_id}")]
async fn recover_shortfall(
    state: web::Data<AppState>,
    staff: Staff,
    ids: web::Path<(Uuid, Uuid)>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (payment_id, invoice_id) = *ids;
    let recovery = Allocation::Recovery { invoice_id, amount_cents: form.require_cents("amount")? };
    commit_allocations(&state, &staff, payment_id, &form, &[recovery]).await?;
    Ok(redirect_to_payment(payment_id, "The recovery is recorded."))
}

#[post("/payments/{id}/reverse")]
async fn reverse_payment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    debtor_payments::reverse_payment(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("reason"))
        .await?;
    transaction.commit().await?;
    Ok(redirect_to_payment(*id, "The payment is reversed and its invoices are open again."))
}

/// Reads the non-empty fields named `<prefix><invoice id>`.
fn parse_invoice_amounts(form: &Form, prefix: &str) -> ApiResult<BTreeMap<Uuid, i64>> {
    form.iter()
        .filter(|(_, value)| !value.is_empty())
        .filter_map(|(name, value)| Some((name.strip_prefix(prefix)?.parse().ok()?, value)))
        .map(|(invoice_id, value)| match parse_amount_cents(value) {
            Ok(amount_cents) => Ok((invoice_id, amount_cents)),
            Err(code) => Err(ApiError::unprocessable(
                code,
                format!("{value:?} is not an amount; enter dollars and cents, such as 1,250.00"),
            )),
        })
        .collect()
}

async fn commit_allocations(
    state: &AppState,
    staff: &Staff,
    payment_id: Uuid,
    form: &Form,
    allocations: &[Allocation<'_>],
) -> ApiResult<()> {
    let expected_unapplied_cents = form.require("unappliedCents")?;
    let mut transaction = state.pool.begin().await?;
    debtor_payments::allocate_payment(
        &mut transaction,
        state.clock.now(),
        staff.to_actor(),
        payment_id,
        expected_unapplied_cents,
        allocations,
    )
    .await?;
    Ok(transaction.commit().await?)
}

fn redirect_to_payment(payment_id: Uuid, notice: &str) -> HttpResponse {
    redirect_with_notice(format!("/staff/payments/{payment_id}"), notice)
}
