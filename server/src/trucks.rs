//! The figures of a user's truck, from which the fuel plan and a load's profit are calculated.

use actix_web::{get, put, web};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::auth::Member;
use crate::error::{ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Truck {
    /// From 20 to 400.
    pub tank_gallons: i32,
    /// From 2 to 30.
    pub miles_per_gallon: f64,
    /// The safety margin that a fuel plan leaves in the tank: at most half of it.
    pub reserve_gallons: i32,
    /// Everything except fuel and the factoring fee: at most 1000.
    pub other_cost_per_mile_cents: i64,
}

impl Default for Truck {
    fn default() -> Self {
        Self { tank_gallons: 150, miles_per_gallon: 6.5, reserve_gallons: 25, other_cost_per_mile_cents: 100 }
    }
}

impl Truck {
    pub fn validate(&self) -> ApiResult<()> {
        let mut errors = FieldErrors::default();
        if !(20..=400).contains(&self.tank_gallons) {
            errors.add("tankGallons", "tank_gallons_out_of_range");
        }
        if !(2.0..=30.0).contains(&self.miles_per_gallon) {
            errors.add("milesPerGallon", "miles_per_gallon_out_of_range");
        }
        if !(0..=self.tank_gallons / 2).contains(&self.reserve_gallons) {
            errors.add("reserveGallons", "reserve_gallons_out_of_range");
        }
        if !(0..=1000).contains(&self.other_cost_per_mile_cents) {
            errors.add("otherCostPerMileCents", "cost_per_mile_out_of_range");
        }
        errors.into_result()
    }
}

/// Returns the default figures until the user saves their own.
pub async fn get_truck(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Truck> {
    let truck = sqlx::query_as!(
        Truck,
        "SELECT tank_gallons, miles_per_gallon, reserve_gallons, other_cost_per_mile_cents
         FROM trucks WHERE user_id = $1",
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(truck.unwrap_or_default())
}

pub async fn save_truck(connection: &mut PgConnection, user_id: Uuid, truck: Truck) -> ApiResult<()> {
    truck.validate()?;
    sqlx::query!(
        "INSERT INTO trucks (user_id, tank_gallons, miles_per_gallon, reserve_gallons, other_cost_per_mile_cents)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id) DO UPDATE
         SET tank_gallons = $2, miles_per_gallon = $3, reserve_gallons = $4, other_cost_per_mile_cents = $5",
        user_id,
        truck.tank_gallons,
        truck.miles_per_gallon,
        truck.reserve_gallons,
        truck.other_cost_per_mile_cents,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::User(user_id), Topic::Account).await?;
    publish_event(connection, Audience::User(user_id), Topic::Loads).await
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_own_truck).service(save_own_truck);
}

/// The user's truck figures.
#[utoipa::path(tag = "account", responses((status = 200, body = Truck)))]
#[get("/me/truck")]
async fn get_own_truck(state: web::Data<AppState>, member: Member) -> ApiResult<web::Json<Truck>> {
    Ok(web::Json(get_truck(&mut *state.pool.acquire().await?, member.user_id).await?))
}

/// Saves the user's truck figures.
#[utoipa::path(tag = "account", responses((status = 200, body = Truck)))]
#[put("/me/truck")]
async fn save_own_truck(
    state: web::Data<AppState>,
    member: Member,
    body: web::Json<Truck>,
) -> ApiResult<web::Json<Truck>> {
    let mut transaction = state.pool.begin().await?;
    save_truck(&mut transaction, member.user_id, *body).await?;
    transaction.commit().await?;
    Ok(body)
}
