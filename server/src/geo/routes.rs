use actix_web::{get, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::city_search::{resolve_city, search_cities};
use super::round_miles;
use super::route::encode_polyline;
use super::routing::MAX_ROUTE_COUNT;
use super::trip::{CityResponse, TripQuery, check_query_length};
use crate::auth::SignedIn;
use crate::error::ApiResult;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_matching_cities).service(list_highway_routes);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CityQuery {
    /// All or the start of a name, with or without a state, or a ZIP code.
    q: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CityMatch {
    #[serde(flatten)]
    city: CityResponse,
    /// True for the one city that `q` means as a `destination`, if there is one.
    is_exact: bool,
}

/// Up to eight cities, best first.
#[utoipa::path(tag = "geo", params(CityQuery), responses((status = 200, body = Vec<CityMatch>)))]
#[get("/geo/city")]
async fn list_matching_cities(_user: SignedIn, query: web::Query<CityQuery>) -> ApiResult<web::Json<Vec<CityMatch>>> {
    check_query_length("q", &query.q)?;
    let exact_city = resolve_city(&query.q).ok();
    let matches = search_cities(&query.q)
        .into_iter()
        .map(|city| CityMatch { city: city.into(), is_exact: exact_city == Some(city) });
    Ok(web::Json(matches.collect()))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HighwayRoute {
    distance_miles: f64,
    /// The highway with the most miles first.
    highway_names: Vec<&'static str>,
    /// In Google's encoded polyline format.
    polyline: String,
}

/// Up to three distinct routes to `destination`, best first; none when a place is more than 50 miles
/// from every highway. 422 `city_not_found` and `city_ambiguous` have `details.suggestions`.
#[utoipa::path(tag = "geo", params(TripQuery), responses((status = 200, body = Vec<HighwayRoute>)))]
#[get("/geo/routes")]
async fn list_highway_routes(_user: SignedIn, trip: web::Query<TripQuery>) -> ApiResult<web::Json<Vec<HighwayRoute>>> {
    let routes = trip.find_routes(MAX_ROUTE_COUNT)?.into_iter().map(|route| HighwayRoute {
        distance_miles: round_miles(route.distance_miles()),
        highway_names: route.list_highway_names(),
        polyline: encode_polyline(route.points()),
    });
    Ok(web::Json(routes.collect()))
}
