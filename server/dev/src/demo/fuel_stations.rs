//! Stations along the interstates, and one lane off them for trying the route filter.

use anyhow::Context;
use jiff::{SignedDuration, Timestamp};
use milecairn::fuel_stations::{FuelStation, list_stations, save_stations};
use milecairn::geo::{find_route, resolve_city};
use milecairn::state::AppState;
use milecairn_testing::fixtures::fuel_stations::{build_station, generate_interstate_stations, locate_beside_route};

const INTERSTATE_ID_PREFIX: &str = "demo";
const LANE_ID_PREFIX: &str = "demo-lane";
const INTERSTATE_STATION_COUNT: usize = 2_500;
/// One interstate station in this many has a price that is days old.
const STALE_PRICE_INTERVAL: i64 = 14;

/// Creates the stations in a new database, and dates their prices relative to `now`.
pub async fn refresh_stations(state: &AppState, now: Timestamp) -> anyhow::Result<()> {
    let mut connection = state.pool.acquire().await?;
    let mut stations = list_stations(&mut connection).await?;
    stations.retain(|station| station.id.starts_with(INTERSTATE_ID_PREFIX));
    if stations.is_empty() {
        stations = generate_interstate_stations(INTERSTATE_ID_PREFIX, INTERSTATE_STATION_COUNT, now);
        stations.extend(build_lane_stations(now)?);
    }
    for (number, station) in (1..).zip(&mut stations) {
        let is_stale = number % STALE_PRICE_INTERVAL == 0 && !station.id.starts_with(LANE_ID_PREFIX);
        let age_hours = if is_stale { 30 + number % 70 } else { 0 };
        station.updated_at = now - SignedDuration::from_mins(age_hours * 60 + 5 + number * 37 % 180);
    }
    Ok(save_stations(&mut connection, &stations).await?)
}

/// The only two stations between Dodge City and Garden City, Kansas. The cheaper one is too far from
/// the route to be listed.
fn build_lane_stations(now: Timestamp) -> anyhow::Result<[FuelStation; 2]> {
    let route = find_route(resolve_city("Dodge City, KS")?.coordinate, resolve_city("Garden City, KS")?.coordinate)
        .context("the demo lane has no route")?;
    let build_lane_station = |route_mile: f64, off_route_miles: f64| {
        let coordinate = locate_beside_route(&route, route_mile, off_route_miles);
        build_station(&format!("{LANE_ID_PREFIX}-{off_route_miles}"), coordinate, now)
    };
    Ok([
        FuelStation { name: "Two Mile Fuel".to_owned(), ..build_lane_station(20.0, 2.0) },
        FuelStation { name: "Twelve Mile Fuel".to_owned(), card_diesel_mills: 3_149, ..build_lane_station(30.0, 12.0) },
    ])
}
