use jiff::civil::date;
use milecairn::geo::{City, resolve_city};
use milecairn::loads::{Posting, save_postings};
use milecairn_testing::fixtures::loads::build_posting;
use milecairn_testing::{TestApp, TestCarrier, TestUser};

pub fn get_city(name: &str) -> &'static City {
    resolve_city(name).unwrap()
}

pub fn format_location(city_name: &str) -> String {
    let coordinate = get_city(city_name).coordinate;
    format!("lat={}&lng={}", coordinate.lat, coordinate.lng)
}

/// Picks up on the test clock's first day.
pub fn create_lane(id: &str, origin: &str, destination: &str) -> Posting {
    build_posting(id, get_city(origin), get_city(destination), date(2027, 1, 12))
}

/// $1,400 for 520 miles from Omaha to Denver.
pub fn create_posting(id: &str) -> Posting {
    Posting { miles: 520, rate_cents: 140_000, ..create_lane(id, "Omaha, NE", "Denver, CO") }
}

pub async fn start_with_postings(postings: &[Posting]) -> (TestApp, TestCarrier) {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    save_postings(&mut *app.acquire().await, postings).await.unwrap();
    (app, carrier)
}

pub async fn list_ids(app: &TestApp, user: &TestUser, query: &str) -> Vec<String> {
    let response = app.get(user, &format!("/loads?{query}")).await;
    let loads = response.assert_success()["items"].as_array().unwrap();
    loads.iter().map(|load| load["id"].as_str().unwrap().to_owned()).collect()
}
