pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
#[derive(Clone, Copy, Debug, PartialEq, Eq, serde::Serialize, utoipa::ToSchema, sqlx::Type)]
#[sqlx(type_name = "credit_grade")]
pub enum CreditGrade {
    A,
    B,
    C,
    D,
    #[sqlx(rename = "unknown")]
    Unknown,
}
pub struct Debtor {
    pub id: uuid::Uuid,
}
pub async fn get_visible_debtor(
    _c: &mut sqlx::PgConnection,
    _a: uuid::Uuid,
    id: uuid::Uuid,
) -> crate::error::ApiResult<Debtor> {
    Ok(Debtor { id })
}
