//! The stations in memory, searchable by place and by route.

use std::sync::Arc;

use jiff::Timestamp;
use sqlx::PgConnection;

use super::station::{FuelStation, list_stations};
use super::station_response::encode_details;
use crate::{
    error::ApiResult,
    geo::{Coordinate, PointIndex, Route},
    money::multiply_and_round,
    revision_cache::RevisionCache,
};

const CORRIDOR_RADIUS_MILES: f64 = 5.0;
/// The second radius is used only where the first finds nothing.
const NEARBY_RADII_MILES: [f64; 2] = [50.0, 150.0];
const MAX_NEARBY_COUNT: usize = 200;

pub struct StationIndex {
    stations: Vec<FuelStation>,
    /// In the order of `stations`.
    details_json: Vec<Box<str>>,
    points: PointIndex,
}

pub struct NearbyStation<'a> {
    pub station: &'a FuelStation,
    pub(super) details_json: &'a str,
    /// In a straight line.
    pub distance_miles: f64,
}

pub struct RouteStation<'a> {
    pub station: &'a FuelStation,
    pub(super) details_json: &'a str,
    pub route_mile: f64,
    pub off_route_miles: f64,
}

impl StationIndex {
    pub fn new(stations: Vec<FuelStation>) -> Self {
        Self {
            points: PointIndex::new(stations.iter().map(FuelStation::coordinate)),
            details_json: stations.iter().map(encode_details).collect(),
            stations,
        }
    }

    /// Nearest first.
    pub fn find_nearby(&self, center: Coordinate) -> Vec<NearbyStation<'_>> {
        let points = NEARBY_RADII_MILES
            .iter()
            .map(|&radius_miles| self.points.find_within(center, radius_miles))
            .find(|points| !points.is_empty())
            .unwrap_or_default();
        points
            .iter()
            .take(MAX_NEARBY_COUNT)
            .map(|point| NearbyStation {
                station: &self.stations[point.index],
                details_json: &self.details_json[point.index],
                distance_miles: point.distance_miles,
            })
            .collect()
    }

    /// The stations within 5 miles of `route`, in driving order.
    pub fn find_along_route(&self, route: &Route) -> Vec<RouteStation<'_>> {
        self.points
            .find_along(route, CORRIDOR_RADIUS_MILES)
            .iter()
            .map(|point| RouteStation {
                station: &self.stations[point.index],
                details_json: &self.details_json[point.index],
                route_mile: point.route_mile,
                off_route_miles: point.off_route_miles,
            })
            .collect()
    }

    /// The mean of the country's fresh card prices, or `None` when every price is stale.
    pub fn calculate_average_mills(&self, now: Timestamp) -> Option<i64> {
        let fresh_stations = self.stations.iter().filter(|station| station.has_fresh_price(now));
        calculate_mean_mills(fresh_stations.map(|station| station.card_diesel_mills))
    }
}

/// Rounds half up.
pub(super) fn calculate_mean_mills(prices_mills: impl Iterator<Item = i32>) -> Option<i64> {
    let (sum, count) = prices_mills.fold((0, 0), |(sum, count), mills| (sum + i64::from(mills), count + 1));
    (count > 0).then(|| multiply_and_round(sum, 1, count))
}

/// Holds the index of one server.
#[derive(Default)]
pub struct StationCache(RevisionCache<StationIndex>);

impl StationCache {
    /// Returns the current stations. Each call compares revisions with the database, so a change
    /// made by any server or import shows at once, whether or not its notification arrives.
    pub async fn get_index(&self, connection: &mut PgConnection) -> ApiResult<Arc<StationIndex>> {
        let revision =
            sqlx::query_scalar!("SELECT revision FROM fuel_station_revision").fetch_one(&mut *connection).await?;
        let reload = async { Ok(StationIndex::new(list_stations(connection).await?)) };
        self.0.get_or_reload(revision, reload).await
    }
}
