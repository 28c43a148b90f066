use actix_web::{HttpResponse, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::csv_files::{write_report_csv, write_year_statement_csv};
use super::summary::{BusinessReport, ReportQuery, build_report};
use super::year_statement::{YearStatement, build_year_statement};
use crate::auth::Owner;
use crate::csv_writer::create_csv_response;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_report).service(download_report).service(get_year_statement).service(download_year_statement);
}

/// Revenue, fees, fuel and days to pay over a date range, and what debtors still owe.
#[utoipa::path(tag = "reports", params(ReportQuery), responses((status = 200, body = BusinessReport)))]
#[get("/reports")]
async fn get_report(
    state: web::Data<AppState>,
    owner: Owner,
    query: web::Query<ReportQuery>,
) -> ApiResult<web::Json<BusinessReport>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(build_report(&mut connection, state.clock.now(), owner.carrier_id, &query).await?))
}

/// The report for a date range, as CSV.
#[utoipa::path(tag = "reports", params(ReportQuery), responses((status = 200, content_type = "text/csv", body = String)))]
#[get("/reports/csv")]
async fn download_report(
    state: web::Data<AppState>,
    owner: Owner,
    query: web::Query<ReportQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let report = build_report(&mut connection, state.clock.now(), owner.carrier_id, &query).await?;
    let range = report.totals.range;
    Ok(create_csv_response(&format!("report-{}-to-{}.csv", range.from, range.to), write_report_csv(&report)))
}

/// Gross, fees and deposits of a calendar year, by month.
#[utoipa::path(tag = "reports", responses((status = 200, body = YearStatement)))]
#[get("/reports/years/{year}")]
async fn get_year_statement(
    state: web::Data<AppState>,
    owner: Owner,
    year: web::Path<i16>,
) -> ApiResult<web::Json<YearStatement>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(build_year_statement(&mut connection, owner.carrier_id, *year).await?))
}

/// The year statement as CSV.
#[utoipa::path(tag = "reports", responses((status = 200, content_type = "text/csv", body = String)))]
#[get("/reports/years/{year}/csv")]
async fn download_year_statement(
    state: web::Data<AppState>,
    owner: Owner,
    year: web::Path<i16>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let statement = build_year_statement(&mut connection, owner.carrier_id, *year).await?;
    Ok(create_csv_response(&format!("statement-{year}.csv"), write_year_statement_csv(&statement)))
}
