//! The staff's approval of a debtor, the credit source's switch, and fresh debtors for e2e tests.

use actix_web::{HttpResponse, get, post, put, web};
use milecairn::audit::Actor;
use milecairn::debtors::{self, BillingAddress, CreditGrade, Debtor};
use milecairn::error::ApiResult;
use milecairn::state::AppState;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor};
use milecairn_testing::stand_ins::CreditSourceMode;
use serde::Deserialize;
use serde_json::Value;
use uuid::Uuid;

use crate::StandIns;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(list_unapproved_debtors)
        .service(approve_debtor)
        .service(set_credit_source_mode)
        .service(create_debtor_fixture);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CreditSourceRequest {
    mode: CreditSourceMode,
    debtor_id: Option<Uuid>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DebtorFixtureRequest {
    name: Option<String>,
    grade: Option<CreditGrade>,
    days_to_pay: Option<i32>,
    approved: Option<bool>,
}

#[get("/debtors/unapproved")]
async fn list_unapproved_debtors(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let debtors: Vec<Value> = sqlx::query_scalar(
        "SELECT json_build_object('id', id, 'name', name, 'creditGrade', credit_grade) FROM debtors
         WHERE NOT approved AND merged_into_id IS NULL ORDER BY created_at DESC LIMIT 20",
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(HttpResponse::Ok().json(debtors))
}

/// Does all that staff do before a debtor's invoices can be funded.
#[post("/debtors/{id}/approve")]
async fn approve_debtor(state: web::Data<AppState>, debtor_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let (now, actor, id) = (state.clock.now(), Actor::System, *debtor_id);
    let defaults = DebtorFixture::default();
    let mut transaction = state.pool.begin().await?;
    let debtor = debtors::get_debtor_record(&mut transaction, id).await?;
    let address = BillingAddress {
        email: debtor.billing_email.unwrap_or(defaults.billing_email),
        postal_address: debtor.billing_address,
    };
    debtors::review_debtor(&mut transaction, now, actor, id).await?;
    if debtor.file_grade == CreditGrade::Unknown {
        debtors::set_debtor_grade(&mut transaction, now, actor, id, defaults.grade, defaults.days_to_pay).await?;
    }
    debtors::set_billing_address(&mut transaction, now, actor, id, &address).await?;
    debtors::verify_billing_address(&mut transaction, now, actor, id, &address.email).await?;
    debtors::set_debtor_approval(&mut transaction, now, actor, id, true).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[put("/credit-source")]
async fn set_credit_source_mode(stand_ins: web::Data<StandIns>, body: web::Json<CreditSourceRequest>) -> HttpResponse {
    stand_ins.credit_source.set_mode(body.debtor_id, body.mode);
    HttpResponse::NoContent().finish()
}

#[post("/fixtures/debtor")]
async fn create_debtor_fixture(
    state: web::Data<AppState>,
    body: web::Json<DebtorFixtureRequest>,
) -> ApiResult<web::Json<Debtor>> {
    let defaults = DebtorFixture::default();
    let grade = body.grade.unwrap_or(defaults.grade);
    let fixture = DebtorFixture {
        name: body.name.clone().unwrap_or(defaults.name),
        grade,
        days_to_pay: body.days_to_pay.or(defaults.days_to_pay).filter(|_| grade != CreditGrade::Unknown),
        is_approved: body.approved.unwrap_or(defaults.is_approved),
        ..defaults
    };
    Ok(web::Json(create_debtor(&state, state.clock.now(), &fixture).await?))
}
