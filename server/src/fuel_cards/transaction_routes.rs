use actix_web::{HttpResponse, get, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::ifta::{self, IftaReport, Quarter};
use super::savings::{self, FuelSavings};
use super::transactions::{self, FuelTransaction, TransactionFilter};
use crate::auth::{Member, Owner};
use crate::csv_writer::create_csv_response;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_fuel_transactions)
        .service(get_fuel_transaction)
        .service(set_fuel_receipt)
        .service(get_fuel_savings)
        .service(get_ifta_report)
        .service(download_ifta_report);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FuelReceiptRequest {
    /// Null removes the link, and keeps the document.
    document_id: Option<Uuid>,
}

/// Card transactions, newest first. A driver gets only those of their own card.
#[utoipa::path(tag = "fuel cards", params(TransactionFilter, PageQuery), responses((status = 200, body = Page<FuelTransaction>)))]
#[get("/fuel/transactions")]
async fn list_fuel_transactions(
    state: web::Data<AppState>,
    member: Member,
    filter: web::Query<TransactionFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<FuelTransaction>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(transactions::list_transactions(&mut connection, member.into(), &filter, &page).await?))
}

/// One card transaction.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelTransaction)))]
#[get("/fuel/transactions/{id}")]
async fn get_fuel_transaction(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<FuelTransaction>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(transactions::get_transaction(&mut connection, member.into(), *id).await?))
}

/// Links a document to the transaction as its receipt.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelTransaction)))]
#[put("/fuel/transactions/{id}/receipt")]
async fn set_fuel_receipt(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
    body: web::Json<FuelReceiptRequest>,
) -> ApiResult<web::Json<FuelTransaction>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(transactions::set_receipt(&mut connection, member.into(), *id, body.document_id).await?))
}

/// Savings by month. A driver gets those of their own card.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelSavings)))]
#[get("/fuel/savings")]
async fn get_fuel_savings(state: web::Data<AppState>, member: Member) -> ApiResult<web::Json<FuelSavings>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(savings::get_savings(&mut connection, state.clock.now(), member.into()).await?))
}

/// A quarter's diesel by state.
#[utoipa::path(tag = "fuel cards", params(Quarter), responses((status = 200, body = IftaReport)))]
#[get("/fuel/ifta")]
async fn get_ifta_report(
    state: web::Data<AppState>,
    owner: Owner,
    quarter: web::Query<Quarter>,
) -> ApiResult<web::Json<IftaReport>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(ifta::get_ifta_report(&mut connection, owner.carrier_id, *quarter).await?))
}

/// A quarter's diesel by state, as CSV.
#[utoipa::path(tag = "fuel cards", params(Quarter), responses((status = 200, content_type = "text/csv", body = String)))]
#[get("/fuel/ifta/csv")]
async fn download_ifta_report(
    state: web::Data<AppState>,
    owner: Owner,
    quarter: web::Query<Quarter>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let report = ifta::get_ifta_report(&mut connection, owner.carrier_id, *quarter).await?;
    Ok(create_csv_response(&format!("ifta-{}-q{}.csv", quarter.year, quarter.quarter), report.write_csv()))
}
