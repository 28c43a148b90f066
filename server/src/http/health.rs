//! Probes for a load balancer or process supervisor.

use actix_web::{HttpResponse, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(check_liveness).service(check_readiness);
}

/// The process is running.
#[utoipa::path(tag = "health", security(()), responses((status = 204, description = "Running")))]
#[get("/health")]
async fn check_liveness() -> HttpResponse {
    HttpResponse::NoContent().finish()
}

/// The process can reach the database.
#[utoipa::path(tag = "health", security(()), responses((status = 204, description = "Ready")))]
#[get("/health/ready")]
async fn check_readiness(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query("SELECT 1").execute(&state.pool).await.map_err(|error| {
        ApiError::service_unavailable("service_unavailable", "the database is unavailable").with_cause(error)
    })?;
    Ok(HttpResponse::NoContent().finish())
}
