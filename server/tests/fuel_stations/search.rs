use milecairn::fuel_stations::{FuelStation, StationIndex};
use milecairn::geo::resolve_city;
use milecairn_testing::TestResponse;
use milecairn_testing::fixtures::fuel_stations::build_station;
use serde_json::json;

use crate::lane::{Lane, OMAHA};

fn list_ids(response: &TestResponse) -> Vec<&str> {
    let stations = response.assert_success().as_array().unwrap();
    stations.iter().map(|station| station["id"].as_str().unwrap()).collect()
}

#[tokio::test]
async fn route_lists_the_station_at_2_miles_and_not_the_one_at_12() {
    let lane = Lane::start().await;
    let stations = [lane.build_station("two", 100.0, 2.0), lane.build_station("twelve", 120.0, 12.0)];
    lane.save_stations(&stations).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "destination=Denver").await), ["two"]);
}

#[tokio::test]
async fn corridor_ends_at_5_miles() {
    let lane = Lane::start().await;
    let stations = [lane.build_station("in", 100.0, 4.98), lane.build_station("out", 100.0, 5.02)];
    lane.save_stations(&stations).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "destination=Denver").await), ["in"]);
}

#[tokio::test]
async fn route_stations_are_in_driving_order() {
    let lane = Lane::start().await;
    lane.save_stations(&[lane.build_station("a", 300.0, 0.0), lane.build_station("b", 40.0, 1.0)]).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "destination=Denver").await), ["b", "a"]);
}

#[tokio::test]
async fn station_has_prices_in_mills_and_cents_and_its_position_on_the_route() {
    let lane = Lane::start().await;
    let station = lane.build_station("s42", 100.0, 2.0);
    lane.save_stations(std::slice::from_ref(&station)).await;

    let response = lane.get("/fuel/stations", "destination=Denver").await;

    let expected = json!([{
        "id": "s42", "name": "Prairie Lantern", "address": null, "city": station.city, "state": "NE",
        "lat": station.lat, "lng": station.lng, "isLocationApproximate": false,
        "dieselMills": 3729, "cardDieselMills": 3289, "dieselCents": 373, "cardDieselCents": 329,
        "updatedAt": "2027-01-12T16:00:00Z", "amenities": ["showers", "parking"],
        "distanceMiles": 100.0, "offRouteMiles": 2.0,
    }]);
    assert_eq!(response.assert_success(), &expected);
}

#[tokio::test]
async fn route_index_selects_the_corridor_of_an_alternative() {
    let lane = Lane::start().await;
    lane.save_stations(&[lane.build_station("on-best-route", 250.0, 0.0)]).await;
    assert!(list_ids(&lane.get("/fuel/stations", "destination=Denver&routeIndex=1").await).is_empty());
}

#[tokio::test]
async fn route_index_past_the_alternatives_returns_422() {
    let lane = Lane::start().await;
    let query = format!("destination=Denver&routeIndex={}", usize::MAX);
    lane.get("/fuel/stations", &query).await.assert_error(422, "route_not_found");
}

#[tokio::test]
async fn nearby_stations_are_within_50_miles_nearest_first() {
    let lane = Lane::start().await;
    let stations = [("a", 40.0), ("b", 10.0), ("c", 90.0)];
    lane.save_stations(&stations.map(|(id, mile)| lane.build_station(id, mile, 0.0))).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "destination=").await), ["b", "a"]);
}

#[tokio::test]
async fn nearby_search_widens_where_nothing_is_within_50_miles() {
    let lane = Lane::start().await;
    let stations = [("a", 90.0), ("b", 300.0)];
    lane.save_stations(&stations.map(|(id, mile)| lane.build_station(id, mile, 0.0))).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "").await), ["a"]);
}

#[tokio::test]
async fn trip_without_a_route_lists_the_stations_nearby() {
    let lane = Lane::start().await;
    lane.save_stations(&[lane.build_station("near", 10.0, 8.0)]).await;
    assert_eq!(list_ids(&lane.get("/fuel/stations", "destination=Anchorage").await), ["near"]);
}

#[tokio::test]
async fn new_price_reaches_another_server_and_its_sockets() {
    let lane = Lane::start().await;
    let station = lane.build_station("a", 10.0, 0.0);
    lane.save_stations(std::slice::from_ref(&station)).await;
    let other_server = lane.app.start_second_server().await;
    let path = format!("/fuel/stations?{OMAHA}");
    other_server.get(&lane.user, &path).await.assert_success();
    let mut socket = other_server.connect_socket(&lane.user).await;

    lane.save_stations(&[FuelStation { card_diesel_mills: 2_999, ..station }]).await;

    socket.wait_for_topic("fuelStations").await;
    assert_eq!(other_server.get(&lane.user, &path).await.json[0]["cardDieselMills"], 2_999);
}

#[tokio::test]
async fn change_without_an_event_still_refreshes_the_index() {
    let lane = Lane::start().await;
    lane.save_stations(&[lane.build_station("a", 10.0, 0.0)]).await;
    lane.get("/fuel/stations", "").await.assert_success();

    sqlx::query("DELETE FROM fuel_stations").execute(&lane.app.state.pool).await.unwrap();

    assert!(list_ids(&lane.get("/fuel/stations", "").await).is_empty());
}

#[test]
fn stale_price_is_not_in_the_average() {
    let [omaha, denver] = ["Omaha", "Denver"].map(|name| resolve_city(name).unwrap().coordinate);
    let now = "2027-01-12T16:00:00Z".parse().unwrap();
    let index = StationIndex::new(vec![
        build_station("fresh", omaha, "2027-01-11T16:00:00Z".parse().unwrap()),
        FuelStation {
            card_diesel_mills: 2_000,
            ..build_station("stale", denver, "2027-01-11T15:59:59Z".parse().unwrap())
        },
    ]);

    assert_eq!(index.calculate_average_mills(now), Some(3_289));
}
