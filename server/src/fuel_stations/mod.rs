//! Diesel prices near a place or along a route, and the plan of where to buy.

mod import;
mod index;
pub mod optimizer;
mod plan;
mod price_row;
mod routes;
mod station;
mod station_response;

pub use import::import_stations;
pub use index::{NearbyStation, RouteStation, StationCache, StationIndex};
pub use routes::configure_routes;
pub use station::{FuelStation, list_stations, save_stations};
