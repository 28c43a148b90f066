//! New diesel prices on demand, and what the preview's map draws in place of Google's tiles.

use actix_web::{HttpResponse, get, post, web};
use milecairn::error::ApiResult;
use milecairn::fuel_stations::{list_stations, save_stations};
use milecairn::geo::{Coordinate, encode_polyline, list_cities, list_highway_lines};
use milecairn::state::AppState;
use milecairn_testing::fixtures::fuel_stations::randomize_prices;
use serde_json::json;

const MIN_CITY_POPULATION: u32 = 15_000;
/// The map draws every this many points of a highway.
const POINT_STRIDE: usize = 3;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(change_prices).service(get_base_map);
}

/// Gives every station a new price, as an import does.
#[post("/fuel/prices")]
async fn change_prices(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let mut stations = list_stations(&mut connection).await?;
    for station in &mut stations {
        randomize_prices(station, &mut rand::rng());
        station.updated_at = state.clock.now();
    }
    save_stations(&mut connection, &stations).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[get("/fuel/base-map")]
async fn get_base_map() -> HttpResponse {
    let encode_lines = |name_prefix: &str| -> Vec<String> {
        list_highway_lines()
            .filter(|(name, _)| name.starts_with(name_prefix))
            .map(|(_, line)| encode_polyline(&reduce_points(line)))
            .collect()
    };
    let mut cities: Vec<_> = list_cities().iter().filter(|city| city.population >= MIN_CITY_POPULATION).collect();
    cities.sort_by_key(|city| std::cmp::Reverse(city.population));
    let cities: Vec<_> = cities
        .iter()
        .map(|city| json!({ "name": city.name, "lat": city.coordinate.lat, "lng": city.coordinate.lng }))
        .collect();
    HttpResponse::Ok().json(json!({
        "interstates": encode_lines("I-"),
        "usHighways": encode_lines("US-"),
        "cities": cities,
    }))
}

fn reduce_points(line: &[Coordinate]) -> Vec<Coordinate> {
    let (last_point, other_points) = line.split_last().expect("a highway has two points or more");
    other_points.iter().step_by(POINT_STRIDE).chain([last_point]).copied().collect()
}
