//! A carrier on the 540-mile lane from Omaha to Denver.

use milecairn::fuel_stations::{FuelStation, save_stations};
use milecairn::geo::{Route, find_route, resolve_city};
use milecairn_testing::fixtures::fuel_stations::{build_station, locate_beside_route};
use milecairn_testing::{TestApp, TestResponse, TestUser};

pub const OMAHA: &str = "lat=41.2563&lng=-95.9404";

pub struct Lane {
    pub app: TestApp,
    pub user: TestUser,
    route: Route,
}

impl Lane {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let user = app.create_carrier().await.owner;
        let [origin, destination] = ["Omaha", "Denver"].map(|name| resolve_city(name).unwrap());
        let route = find_route(origin.coordinate, destination.coordinate).unwrap();
        Self { app, user, route }
    }

    pub fn build_station(&self, id: &str, route_mile: f64, off_route_miles: f64) -> FuelStation {
        let coordinate = locate_beside_route(&self.route, route_mile, off_route_miles);
        build_station(id, coordinate, self.app.now())
    }

    pub async fn save_stations(&self, stations: &[FuelStation]) {
        save_stations(&mut *self.app.acquire().await, stations).await.unwrap();
    }

    /// Requests `path` from Omaha, with the further parameters in `query`.
    pub async fn get(&self, path: &str, query: &str) -> TestResponse {
        self.app.get(&self.user, &format!("{path}?{OMAHA}&{query}")).await
    }
}
