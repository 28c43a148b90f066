//! A station as the API returns it.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::index::{NearbyStation, RouteStation};
use super::station::FuelStation;
use crate::geo::round_miles;
use crate::money::multiply_and_round;

const MILLS_PER_CENT: i64 = 10;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = FuelStation)]
pub struct StationResponse<'a> {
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
    /// From the origin: along the route to the station's exit, or else in a straight line.
    distance_miles: f64,
    /// In a straight line from the route. Null for a station that is listed as nearby.
    off_route_miles: Option<f64>,
}

/// The price of `gallons`, rounded half-up to the cent.
pub(super) fn calculate_cost_cents(price_mills: i64, gallons: i64) -> i64 {
    multiply_and_round(price_mills, gallons, MILLS_PER_CENT)
}

impl<'a> StationResponse<'a> {
    fn new(station: &'a FuelStation, distance_miles: f64, off_route_miles: Option<f64>) -> Self {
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
            distance_miles: round_miles(distance_miles),
            off_route_miles: off_route_miles.map(round_miles),
        }
    }
}

impl<'a> From<&NearbyStation<'a>> for StationResponse<'a> {
    fn from(found: &NearbyStation<'a>) -> Self {
        Self::new(found.station, found.distance_miles, None)
    }
}

impl<'a> From<&RouteStation<'a>> for StationResponse<'a> {
    fn from(found: &RouteStation<'a>) -> Self {
        Self::new(found.station, found.route_mile, Some(found.off_route_miles))
    }
}
