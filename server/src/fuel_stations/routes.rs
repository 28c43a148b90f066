use actix_web::http::header::ContentType;
use actix_web::{HttpResponse, get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::plan::{FuelPlan, create_fuel_plan};
use super::station_response::{StationResponse, encode_nearby_stations, encode_route_stations};
use crate::auth::Member;
use crate::error::{ApiError, ApiResult};
use crate::geo::{RouteChoice, TripQuery};
use crate::state::AppState;
use crate::trucks::get_truck;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_fuel_stations).service(get_fuel_plan);
}

/// The stations within 5 miles of the route, in driving order. Without a `destination`, or when the
/// trip has no route, those near the origin, nearest first.
#[utoipa::path(
    tag = "fuel",
    params(TripQuery, RouteChoice),
    responses((status = 200, body = Vec<StationResponse>))
)]
#[get("/fuel/stations")]
async fn list_fuel_stations(
    state: web::Data<AppState>,
    _member: Member,
    trip: web::Query<TripQuery>,
    choice: web::Query<RouteChoice>,
) -> ApiResult<HttpResponse> {
    let origin = trip.parse_origin()?;
    let route = if trip.has_destination() { trip.find_chosen_route(&choice)? } else { None };
    let index = state.station_cache.get_index(&mut *state.pool.acquire().await?).await?;
    let json = match route {
        Some(route) => encode_route_stations(&index.find_along_route(&route)),
        None => encode_nearby_stations(&index.find_nearby(origin)),
    };
    Ok(HttpResponse::Ok().content_type(ContentType::json()).body(json))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct FuelLevelQuery {
    /// The diesel on board, from 0 to the size of the tank.
    fuel_gallons: f64,
}

/// The stops and gallons that cost least for the truck of `GET /me/truck`.
#[utoipa::path(
    tag = "fuel",
    params(TripQuery, RouteChoice, FuelLevelQuery),
    responses((status = 200, body = FuelPlan))
)]
#[get("/fuel/plan")]
async fn get_fuel_plan(
    state: web::Data<AppState>,
    member: Member,
    trip: web::Query<TripQuery>,
    choice: web::Query<RouteChoice>,
    level: web::Query<FuelLevelQuery>,
) -> ApiResult<HttpResponse> {
    let route = trip
        .find_chosen_route(&choice)?
        .ok_or_else(|| ApiError::unprocessable("route_not_found", "a place is over 50 miles from every highway"))?;
    let mut connection = state.pool.acquire().await?;
    let truck = get_truck(&mut connection, member.user_id).await?;
    if !(0.0..=f64::from(truck.tank_gallons)).contains(&level.fuel_gallons) {
        return Err(ApiError::invalid_field("fuelGallons", "fuel_gallons_out_of_range"));
    }
    let index = state.station_cache.get_index(&mut connection).await?;
    drop(connection);
    let plan = create_fuel_plan(&index, &route, truck, level.fuel_gallons, state.clock.now());
    Ok(HttpResponse::Ok().json(plan))
}
