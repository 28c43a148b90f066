//! Cities, highway routes and distances, from the data bundled in `server/data`. No database access.

mod city_name;
mod city_search;
mod city_table;
mod coordinate;
mod highway_graph;
mod path_search;
mod point_index;
mod road_distances;
mod route;
mod routes;
mod routing;
mod states;
mod trip;

pub use city_name::{build_name_key, split_words};
pub use city_search::{CityError, resolve_city, search_cities};
pub use city_table::{City, find_city, list_cities};
pub use coordinate::Coordinate;
pub use highway_graph::list_highway_lines;
pub use point_index::PointIndex;
pub use road_distances::{RoadDestination, RoadDistances};
pub use route::{Route, encode_polyline};
pub use routes::configure_routes;
pub use routing::{calculate_road_miles, find_route, find_routes, preload_data};
pub use states::parse_state;
pub use trip::{RouteChoice, TripQuery, check_query_length};

/// Rounds a distance for a response, to a tenth of a mile.
pub fn round_miles(miles: f64) -> f64 {
    (miles * 10.0).round() / 10.0
}
