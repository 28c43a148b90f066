use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::index::Pickup;
use super::posting::Equipment;
use super::profit::{ProfitEstimate, calculate_rate_per_mile_cents};
use super::query::Viewer;
use crate::debtors::CreditGrade;
use crate::error::{ApiError, ApiResult};
use crate::geo::Coordinate;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Load {
    pub id: String,
    /// The broker's own number for the load.
    #[schema(required)]
    pub reference: Option<String>,
    /// "City, ST".
    pub origin: String,
    pub destination: String,
    pub miles: i32,
    pub rate_cents: i64,
    pub rate_per_mile_cents: i64,
    pub equipment: Equipment,
    #[schema(value_type = String, format = Date)]
    pub pickup_date: Date,
    #[schema(required)]
    pub weight_pounds: Option<i32>,
    /// Null when no debtor has the broker's MC number.
    #[schema(required)]
    pub broker_debtor_id: Option<Uuid>,
    pub broker_name: String,
    pub broker_mc_number: String,
    pub broker_grade: CreditGrade,
    #[schema(required)]
    pub broker_days_to_pay: Option<i32>,
    /// The broker is approved for factoring.
    pub is_factorable: bool,
    pub saved: bool,
    pub estimate: ProfitEstimate,
    #[serde(skip)]
    pub endpoints: (Coordinate, Coordinate),
}

/// Returns up to `max_count` of `load_ids` that are on offer, in the same order.
pub async fn find_loads(
    connection: &mut PgConnection,
    viewer: &Viewer,
    load_ids: &[&str],
    factorable_only: bool,
    max_count: usize,
) -> ApiResult<Vec<Load>> {
    let rows = sqlx::query!(
        r#"SELECT l.id, l.reference, l.origin, l.origin_lat, l.origin_lng, l.destination, l.destination_lat,
                  l.destination_lng, l.miles, l.rate_cents, l.equipment, l.pickup_date, l.weight_pounds,
                  l.broker_mc_number, broker.id AS "broker_debtor_id?", broker.avg_days_to_pay AS "broker_days_to_pay?",
                  coalesce(broker.name, l.broker_name, 'MC ' || l.broker_mc_number) AS "broker_name!",
                  coalesce(broker.credit_grade, 'unknown') AS "broker_grade!",
                  coalesce(broker.approved, false) AS "is_factorable!",
                  EXISTS (SELECT FROM saved_loads WHERE user_id = $2 AND load_id = l.id) AS "saved!"
           FROM loads l
           LEFT JOIN debtors broker ON broker.mc_number = l.broker_mc_number
               AND broker.private_carrier_id IS NULL AND broker.merged_into_id IS NULL
           WHERE l.id = ANY($1) AND l.miles > 0 AND l.pickup_date >= $3 AND (broker.approved OR NOT $4)
           ORDER BY array_position($1, l.id) LIMIT $5"#,
        load_ids as &[&str],
        viewer.user_id,
        viewer.today.to_sqlx(),
        factorable_only,
        max_count as i64,
    )
    .fetch_all(connection)
    .await?;
    let loads = rows.into_iter().map(|row| {
        let pickup = Coordinate { lat: row.origin_lat, lng: row.origin_lng };
        let empty_miles = viewer.calculate_empty_miles(&Pickup::new(pickup));
        Load {
            id: row.id,
            reference: row.reference,
            origin: row.origin,
            destination: row.destination,
            miles: row.miles,
            rate_cents: row.rate_cents,
            rate_per_mile_cents: calculate_rate_per_mile_cents(row.rate_cents, row.miles),
            equipment: row.equipment,
            pickup_date: row.pickup_date.into(),
            weight_pounds: row.weight_pounds,
            broker_debtor_id: row.broker_debtor_id,
            broker_name: row.broker_name,
            broker_mc_number: row.broker_mc_number,
            broker_grade: row.broker_grade,
            broker_days_to_pay: row.broker_days_to_pay,
            is_factorable: row.is_factorable,
            saved: row.saved,
            estimate: viewer.costs.estimate_profit(row.rate_cents, row.miles, empty_miles),
            endpoints: (pickup, Coordinate { lat: row.destination_lat, lng: row.destination_lng }),
        }
    });
    Ok(loads.collect())
}

pub async fn get_load(connection: &mut PgConnection, viewer: &Viewer, load_id: &str) -> ApiResult<Load> {
    find_loads(connection, viewer, &[load_id], false, 1).await?.pop().ok_or_else(create_not_found_error)
}

pub fn create_not_found_error() -> ApiError {
    ApiError::not_found("load_not_found", "the load does not exist or is no longer on offer")
}
