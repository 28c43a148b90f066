//! What a request asks for, and what is known of the user who asks.

use std::sync::Arc;

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::index::{IndexedLoad, Pickup};
use super::posting::Equipment;
use super::profit::CostModel;
use crate::auth::Member;
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult};
use crate::fuel_stations::StationIndex;
use crate::geo::{Coordinate, RoadDistances, check_query_length, parse_state, resolve_city};
use crate::state::AppState;
use crate::trucks::get_truck;

const DESTINATION_RADIUS_MILES: f64 = 100.0;

/// Where the truck is. Without it, empty miles are not counted.
#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TruckLocationQuery {
    pub lat: Option<f64>,
    pub lng: Option<f64>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LoadFilters {
    #[param(inline)]
    pub equipment: Option<Equipment>,
    pub min_rate_per_mile_cents: Option<u32>,
    /// The most empty miles to the pickup. Ignored without `lat` and `lng`.
    pub radius_miles: Option<u16>,
    /// A state, or a city and the 100 miles around it.
    pub destination: Option<String>,
    /// Only brokers that are approved for factoring.
    #[serde(default)]
    #[param(required = false)]
    pub factorable_only: bool,
    #[serde(default)]
    #[param(required = false)]
    pub saved_only: bool,
}

pub enum DestinationArea {
    Anywhere,
    State(&'static str),
    Around(Coordinate),
}

impl DestinationArea {
    pub fn parse(text: Option<&str>) -> ApiResult<Self> {
        let Some(text) = text.filter(|text| !text.trim().is_empty()) else {
            return Ok(Self::Anywhere);
        };
        check_query_length("destination", text)?;
        match parse_state(text) {
            Some(state) => Ok(Self::State(state)),
            None => Ok(Self::Around(
                resolve_city(text).map_err(|_| ApiError::invalid_field("destination", "city_not_found"))?.coordinate,
            )),
        }
    }

    pub fn contains(&self, load: &IndexedLoad) -> bool {
        match self {
            Self::Anywhere => true,
            Self::State(state) => load.destination_state.as_deref() == Some(state),
            Self::Around(center) => center.calculate_distance_miles(load.destination) <= DESTINATION_RADIUS_MILES,
        }
    }
}

pub struct TruckLocation {
    coordinate: Coordinate,
    road_distances: Option<RoadDistances>,
}

impl TruckLocation {
    /// By road, or in a straight line where the highway graph does not reach.
    fn calculate_empty_miles(&self, pickup: &Pickup) -> i32 {
        let miles = match (&self.road_distances, &pickup.road_destination) {
            (Some(distances), Some(destination)) => distances.get_miles_to(destination),
            _ => self.coordinate.calculate_distance_miles(pickup.coordinate),
        };
        miles.round() as i32
    }
}

impl TruckLocationQuery {
    pub async fn resolve(&self) -> ApiResult<Option<TruckLocation>> {
        if self.lat.is_none() && self.lng.is_none() {
            return Ok(None);
        }
        let coordinate =
            self.lat.zip(self.lng).and_then(|(lat, lng)| Coordinate::new(lat, lng)).ok_or_else(|| {
                ApiError::bad_request("malformed_request", "lat and lng must both be given, in degrees")
            })?;
        let road_distances = tokio::task::spawn_blocking(move || RoadDistances::calculate_from(coordinate))
            .await
            .map_err(ApiError::internal)?;
        Ok(Some(TruckLocation { coordinate, road_distances }))
    }
}

/// The user for whom loads are priced.
pub struct Viewer {
    pub user_id: Uuid,
    /// In the carrier's time zone. Earlier pickups are hidden.
    pub today: Date,
    pub costs: CostModel,
    pub location: Option<TruckLocation>,
    pub stations: Arc<StationIndex>,
}

impl Viewer {
    pub async fn load(
        connection: &mut PgConnection,
        state: &AppState,
        now: Timestamp,
        member: Member,
        location: Option<TruckLocation>,
    ) -> ApiResult<Self> {
        let carrier = get_carrier(connection, member.carrier_id).await?;
        let stations = state.station_cache.get_index(connection).await?;
        let costs = CostModel {
            truck: get_truck(connection, member.user_id).await?,
            diesel_mills: stations.calculate_average_mills(now),
            fee_rate_bps: member.is_owner().then_some(carrier.terms.fee_rate_bps),
        };
        Ok(Self {
            user_id: member.user_id,
            today: carrier.time_zone.to_datetime(now).date(),
            costs,
            location,
            stations,
        })
    }

    pub fn calculate_empty_miles(&self, pickup: &Pickup) -> Option<i32> {
        self.location.as_ref().map(|location| location.calculate_empty_miles(pickup))
    }
}
