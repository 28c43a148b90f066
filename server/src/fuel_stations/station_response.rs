//! A station as the API returns it.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::index::{NearbyStation, RouteStation};
use super::station::FuelStation;
use crate::geo::round_miles;
use crate::money::multiply_and_round;

const MILLS_PER_CENT: i64 = 10;
/// An estimate, used only to reserve capacity.
const POSITION_JSON_BYTES: usize = 48;

#[derive(Serialize, ToSchema)]
#[schema(as = FuelStation)]
pub struct StationResponse<'a> {
    #[serde(flatten)]
    details: StationDetails<'a>,
    #[serde(flatten)]
    position: StationPosition,
}

/// The fields that are the same in every response.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StationDetails<'a> {
    id: &'a str,
    name: &'a str,
    address: Option<&'a str>,
    city: &'a str,
    state: &'a str,
    lat: f64,
    lng: f64,
    /// True when `lat` and `lng` are those of the city.
    is_location_approximate: bool,
    /// The posted price of a gallon: 3459 is $3.459.
    diesel_mills: i32,
    card_diesel_mills: i32,
    diesel_cents: i64,
    card_diesel_cents: i64,
    #[schema(value_type = String, format = DateTime)]
    updated_at: Timestamp,
    /// Any of `showers`, `scale`, `parking`, `food`, `def` and `repair`.
    #[schema(value_type = Vec<String>)]
    amenities: &'a [String],
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StationPosition {
    /// From the origin: along the route to the station's exit, or else in a straight line.
    distance_miles: f64,
    /// In a straight line from the route. Null for a station that is listed as nearby.
    off_route_miles: Option<f64>,
}

/// The price of `gallons`, rounded half-up to the cent.
pub(super) fn calculate_cost_cents(price_mills: i64, gallons: i64) -> i64 {
    multiply_and_round(price_mills, gallons, MILLS_PER_CENT)
}

impl<'a> From<&'a FuelStation> for StationDetails<'a> {
    fn from(station: &'a FuelStation) -> Self {
        Self {
            id: &station.id,
            name: &station.name,
            address: station.address.as_deref(),
            city: &station.city,
            state: &station.state,
            lat: station.lat,
            lng: station.lng,
            is_location_approximate: station.is_location_approximate,
            diesel_mills: station.diesel_mills,
            card_diesel_mills: station.card_diesel_mills,
            diesel_cents: calculate_cost_cents(station.diesel_mills.into(), 1),
            card_diesel_cents: calculate_cost_cents(station.card_diesel_mills.into(), 1),
            updated_at: station.updated_at,
            amenities: &station.amenities,
        }
    }
}

impl From<&RouteStation<'_>> for StationPosition {
    fn from(found: &RouteStation) -> Self {
        Self {
            distance_miles: round_miles(found.route_mile),
            off_route_miles: Some(round_miles(found.off_route_miles)),
        }
    }
}

impl From<&NearbyStation<'_>> for StationPosition {
    fn from(found: &NearbyStation) -> Self {
        Self { distance_miles: round_miles(found.distance_miles), off_route_miles: None }
    }
}

impl<'a> From<&RouteStation<'a>> for StationResponse<'a> {
    fn from(found: &RouteStation<'a>) -> Self {
        Self { details: found.station.into(), position: found.into() }
    }
}

/// The index keeps this JSON object for each station: serializing the stations of a long route
/// would take longer than finding the route.
pub(super) fn encode_details(station: &FuelStation) -> Box<str> {
    serde_json::to_string(&StationDetails::from(station)).expect("StationDetails has only string keys").into()
}

pub(super) fn encode_route_stations(stations: &[RouteStation]) -> Vec<u8> {
    encode_list(stations.iter().map(|found| (found.details_json, found.into())).collect())
}

pub(super) fn encode_nearby_stations(stations: &[NearbyStation]) -> Vec<u8> {
    encode_list(stations.iter().map(|found| (found.details_json, found.into())).collect())
}

/// Returns a JSON array of [`StationResponse`], joining each encoded object with its position.
fn encode_list(stations: Vec<(&str, StationPosition)>) -> Vec<u8> {
    let byte_count: usize = stations.iter().map(|(details_json, _)| details_json.len() + POSITION_JSON_BYTES).sum();
    let mut json = Vec::with_capacity(byte_count);
    json.push(b'[');
    for (index, (details_json, position)) in stations.iter().enumerate() {
        if index > 0 {
            json.push(b',');
        }
        serde_json::to_writer(&mut json, position).expect("StationPosition has only string keys");
        // `{a}` and `{b}` become `{a,b}`.
        json.pop();
        json.push(b',');
        json.extend_from_slice(&details_json.as_bytes()[1..]);
    }
    json.push(b']');
    json
}
