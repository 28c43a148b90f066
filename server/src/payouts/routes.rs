use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::queries::{build_not_found_error, list_carrier_payouts};
use super::{OpenCharge, Payout, PayoutStatement, get_payout, get_statement, list_open_charges};
use crate::auth::Owner;
use crate::error::ApiResult;
use crate::ledger::{CarrierBalances, get_carrier_balances};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_payouts).service(get_open_balances).service(get_payout_statement);
}

#[derive(Serialize, ToSchema)]
struct OpenBalances {
    #[serde(flatten)]
    balances: CarrierBalances,
    /// They sum to `chargesCents`.
    charges: Vec<OpenCharge>,
}

/// Lists the carrier's payouts, newest first.
#[utoipa::path(tag = "payouts", params(PageQuery), responses((status = 200, body = Page<Payout>)))]
#[get("/payouts")]
async fn list_payouts(
    state: web::Data<AppState>,
    owner: Owner,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<Payout>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(list_carrier_payouts(&mut connection, owner.carrier_id, &page).await?))
}

/// Returns what the next advance can be reduced by: open charges and the fuel balance.
#[utoipa::path(tag = "payouts", responses((status = 200, body = OpenBalances)))]
#[get("/payouts/deductions")]
async fn get_open_balances(state: web::Data<AppState>, owner: Owner) -> ApiResult<web::Json<OpenBalances>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(OpenBalances {
        balances: get_carrier_balances(&mut connection, owner.carrier_id).await?,
        charges: list_open_charges(&mut connection, owner.carrier_id).await?,
    }))
}

/// Returns a payout with the lines that itemize it.
#[utoipa::path(tag = "payouts", responses((status = 200, body = PayoutStatement)))]
#[get("/payouts/{id}")]
async fn get_payout_statement(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<PayoutStatement>> {
    let mut connection = state.pool.acquire().await?;
    let payout = get_payout(&mut connection, *id).await?;
    if payout.carrier_id != owner.carrier_id {
        return Err(build_not_found_error(*id));
    }
    Ok(web::Json(get_statement(&mut connection, payout).await?))
}
