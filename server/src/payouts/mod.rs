pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
use crate::error::ApiResult;
use sqlx::PgConnection;
use uuid::Uuid;
#[derive(Debug, PartialEq, serde::Serialize, utoipa::ToSchema)]
pub enum PayoutKind {
    Advance,
}
#[derive(Debug, PartialEq, serde::Serialize, utoipa::ToSchema)]
pub enum PayoutStatus {
    Failed,
}
#[derive(Debug, serde::Serialize, utoipa::ToSchema)]
pub struct Payout {
    pub kind: PayoutKind,
    pub status: PayoutStatus,
    pub amount_cents: i64,
}
#[derive(Debug, serde::Serialize, utoipa::ToSchema)]
pub struct PayoutSummary {}
pub async fn list_invoice_payouts(_c: &mut PgConnection, _i: Uuid) -> ApiResult<Vec<Payout>> {
    Ok(vec![])
}
pub async fn get_payout_summary(
    _c: &mut PgConnection,
    _i: Uuid,
    _d: jiff::civil::Date,
) -> ApiResult<PayoutSummary> {
    Ok(PayoutSummary {})
}
pub async fn create_advance(
    _c: &mut PgConnection,
    _n: jiff::Timestamp,
    _a: crate::audit::Actor,
    _i: Uuid,
) -> ApiResult<()> {
    Ok(())
}
