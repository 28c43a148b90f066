//! Failures that no action in the product can cause, for looking at the pages that report them.

use actix_web::{HttpResponse, post, web};
use milecairn::error::ApiResult;
use milecairn::jobs::Job;
use milecairn::ledger::{FuelMovement, post_fuel_movement};
use milecairn::mail::Mail;
use milecairn::reconcile::run_reconciliation;
use milecairn::state::AppState;
use serde_json::json;
use uuid::Uuid;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(create_discrepancy).service(create_failed_job).service(corrupt_ein);
}

/// Posts a fuel purchase that no card made, and reconciles. The ledger entry cannot be removed.
#[post("/carriers/{id}/discrepancy")]
async fn create_discrepancy(state: web::Data<AppState>, carrier_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    post_fuel_movement(
        &mut *state.pool.acquire().await?,
        now,
        FuelMovement::Purchase,
        *carrier_id,
        Uuid::now_v7(),
        34_254,
    )
    .await?;
    run_reconciliation(&state.pool, now).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/fixtures/failed-job")]
async fn create_failed_job(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let job = Job::SendMail(Mail::new(
        "dispatch@ironleaf.example",
        "Your Milecairn account is verified",
        "Factoring is open.",
    ));
    sqlx::query("INSERT INTO jobs (payload, status, attempt_count, last_error) VALUES ($1, 'failed', 12, $2)")
        .bind(json!(job))
        .bind("permanent error (550): 5.1.1 the mailbox does not exist")
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Makes the carrier's EIN undecryptable, so that revealing it answers 500.
#[post("/carriers/{id}/corrupt-ein")]
async fn corrupt_ein(state: web::Data<AppState>, carrier_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    sqlx::query("UPDATE carriers SET ein_encrypted = '' WHERE id = $1").bind(*carrier_id).execute(&state.pool).await?;
    Ok(HttpResponse::NoContent().finish())
}
