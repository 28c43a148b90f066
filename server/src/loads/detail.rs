use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::response::Load;
use crate::fuel_stations::{RouteStation, StationIndex};
use crate::geo::{Route, find_route};

const CHEAPEST_STOP_COUNT: usize = 3;

#[derive(Debug, Serialize, ToSchema)]
pub struct LoadDetail {
    #[serde(flatten)]
    load: Load,
    /// Null where the highway graph does not reach.
    #[schema(required)]
    route: Option<LoadRoute>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoadRoute {
    highway_names: Vec<&'static str>,
    /// The stations within 5 miles of the route that have the lowest fresh card prices, cheapest first.
    cheapest_stops: Vec<LoadFuelStop>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoadFuelStop {
    id: String,
    name: String,
    city: String,
    state: String,
    card_diesel_mills: i32,
    /// From the pickup.
    route_mile: i32,
}

pub fn build_detail(load: Load, stations: &StationIndex, now: Timestamp) -> LoadDetail {
    let (pickup, delivery) = load.endpoints;
    let route = find_route(pickup, delivery).map(|route| LoadRoute {
        highway_names: route.list_highway_names(),
        cheapest_stops: find_cheapest_stops(&route, stations, now),
    });
    LoadDetail { load, route }
}

fn find_cheapest_stops(route: &Route, stations: &StationIndex, now: Timestamp) -> Vec<LoadFuelStop> {
    let mut stops = stations.find_along_route(route);
    stops.retain(|stop| stop.station.has_fresh_price(now));
    stops.sort_by_key(|stop| stop.station.card_diesel_mills);
    let convert_stop = |RouteStation { station, route_mile, .. }: RouteStation| LoadFuelStop {
        id: station.id.clone(),
        name: station.name.clone(),
        city: station.city.clone(),
        state: station.state.clone(),
        card_diesel_mills: station.card_diesel_mills,
        route_mile: route_mile.round() as i32,
    };
    stops.into_iter().take(CHEAPEST_STOP_COUNT).map(convert_stop).collect()
}
