//! The query parameters that describe a trip, shared by the route and fuel endpoints.

use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};

use super::city_search::{CityError, resolve_city};
use super::city_table::City;
use super::coordinate::Coordinate;
use super::route::Route;
use super::routing::{MAX_ROUTE_COUNT, find_routes};
use crate::error::{ApiError, ApiResult};

const MAX_CITY_QUERY_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TripQuery {
    /// The latitude of the origin.
    lat: f64,
    /// The longitude of the origin.
    lng: f64,
    /// A city, with or without its state, or a ZIP code.
    destination: Option<String>,
    /// A city that the route must pass through.
    via_city: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RouteChoice {
    /// The position of the route in the response of `GET /geo/routes`. The default is 0.
    route_index: Option<usize>,
}

#[derive(Serialize, ToSchema)]
pub struct CityResponse {
    name: &'static str,
    state: &'static str,
    lat: f64,
    lng: f64,
}

impl From<&City> for CityResponse {
    fn from(city: &City) -> Self {
        let Coordinate { lat, lng } = city.coordinate;
        Self { name: city.name, state: city.state, lat, lng }
    }
}

impl TripQuery {
    pub fn parse_origin(&self) -> ApiResult<Coordinate> {
        Coordinate::new(self.lat, self.lng).ok_or_else(|| {
            ApiError::unprocessable("position_invalid", "lat must be from -90 to 90, and lng from -180 to 180")
        })
    }

    pub fn has_destination(&self) -> bool {
        get_text(&self.destination).is_some()
    }

    /// Empty when a place is more than 50 miles from every highway.
    pub(super) fn find_routes(&self, max_count: usize) -> ApiResult<Vec<Route>> {
        let destination =
            get_text(&self.destination).ok_or_else(|| ApiError::invalid_field("destination", "required"))?;
        let mut waypoints = vec![self.parse_origin()?];
        if let Some(via_city) = get_text(&self.via_city) {
            waypoints.push(locate_city("viaCity", via_city)?);
        }
        waypoints.push(locate_city("destination", destination)?);
        Ok(find_routes(&waypoints, max_count))
    }

    /// Returns `None` when the trip has no route at all.
    pub fn find_chosen_route(&self, choice: &RouteChoice) -> ApiResult<Option<Route>> {
        let index = choice.route_index.unwrap_or(0);
        let routes = self.find_routes(index.saturating_add(1).min(MAX_ROUTE_COUNT))?;
        let route_count = routes.len();
        match routes.into_iter().nth(index) {
            None if route_count > 0 => Err(ApiError::unprocessable(
                "route_not_found",
                format!("routeIndex must be less than {route_count} for this trip"),
            )),
            route => Ok(route),
        }
    }
}

fn get_text(parameter: &Option<String>) -> Option<&str> {
    parameter.as_deref().filter(|text| !text.trim().is_empty())
}

pub fn check_query_length(parameter_name: &'static str, query: &str) -> ApiResult<()> {
    if query.chars().count() > MAX_CITY_QUERY_LENGTH {
        return Err(ApiError::invalid_field(parameter_name, "too_long"));
    }
    Ok(())
}

fn locate_city(parameter_name: &'static str, query: &str) -> ApiResult<Coordinate> {
    check_query_length(parameter_name, query)?;
    resolve_city(query).map(|city| city.coordinate).map_err(|error| {
        let message = format!("{parameter_name}: {error}");
        let (code, cities) = match error {
            CityError::NotFound { suggestions } => ("city_not_found", suggestions),
            CityError::Ambiguous { suggestions } => ("city_ambiguous", suggestions),
        };
        let suggestions: Vec<CityResponse> = cities.into_iter().map(Into::into).collect();
        ApiError::unprocessable(code, message)
            .with_details(json!({ "parameter": parameter_name, "suggestions": suggestions }))
    })
}
