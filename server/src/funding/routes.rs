use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::driver_summary::{DriverFunding, fetch_driver_funding};
use super::owner_summary::{OwnerFunding, fetch_owner_funding};
use crate::auth::Member;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_funding);
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "role", rename_all = "snake_case")]
enum FundingResponse {
    Owner(Box<OwnerFunding>),
    Driver(DriverFunding),
}

/// Returns the owner's money and tasks, or a driver's missing paperwork without any amount.
#[utoipa::path(tag = "funding", responses((status = 200, description = "The summary", body = FundingResponse)))]
#[get("/funding")]
async fn get_funding(state: web::Data<AppState>, member: Member) -> ApiResult<web::Json<FundingResponse>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(if member.is_owner() {
        FundingResponse::Owner(fetch_owner_funding(&mut connection, now, member.carrier_id).await?.into())
    } else {
        FundingResponse::Driver(fetch_driver_funding(&mut connection, now, member.carrier_id).await?)
    }))
}
