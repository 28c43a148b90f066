use jiff::SignedDuration;
use milecairn::fuel_stations::FuelStation;
use serde_json::{Value, json};

use crate::lane::Lane;

/// A station on the route that posts $3.859.
fn build_priced_station(lane: &Lane, id: &str, route_mile: f64, card_mills: i32) -> FuelStation {
    FuelStation { diesel_mills: 3_859, card_diesel_mills: card_mills, ..lane.build_station(id, route_mile, 0.0) }
}

async fn save_truck(lane: &Lane, tank_gallons: i32, miles_per_gallon: f64, reserve_gallons: i32) {
    let truck = json!({
        "tankGallons": tank_gallons,
        "milesPerGallon": miles_per_gallon,
        "reserveGallons": reserve_gallons,
        "otherCostPerMileCents": 100,
    });
    lane.app.put(&lane.user, "/me/truck", truck).await.assert_success();
}

async fn get_plan(lane: &Lane, fuel_gallons: f64) -> Value {
    let query = format!("destination=Denver&fuelGallons={fuel_gallons}");
    lane.get("/fuel/plan", &query).await.assert_success().clone()
}

fn list_stop_ids(plan: &Value) -> Vec<&str> {
    let stops = plan["stops"].as_array().unwrap();
    stops.iter().map(|stop| stop["station"]["id"].as_str().unwrap()).collect()
}

#[tokio::test]
async fn plan_prices_150_gallons_at_3459_mills_as_51885_cents() {
    let lane = Lane::start().await;
    save_truck(&lane, 170, 2.0, 15).await;
    let stations = [("cheap", 20.0, 3_459), ("dear", 300.0, 3_859)];
    lane.save_stations(&stations.map(|(id, mile, mills)| build_priced_station(&lane, id, mile, mills))).await;

    let stop = &get_plan(&lane, 30.0).await["stops"][0];

    assert_eq!((&stop["gallons"], &stop["costCents"]), (&json!(150), &json!(51_885)));
    assert_eq!(stop["fillsTank"], true);
}

#[tokio::test]
async fn saving_is_measured_against_the_average_posted_price_of_the_route() {
    let lane = Lane::start().await;
    let dearer_station = FuelStation { diesel_mills: 4_059, ..build_priced_station(&lane, "dear", 90.0, 4_059) };
    lane.save_stations(&[build_priced_station(&lane, "cheap", 60.0, 3_459), dearer_station]).await;

    let plan = get_plan(&lane, 50.0).await;

    assert_eq!(plan["averagePriceMills"], 3_959);
    assert_eq!(plan["savingsCents"], plan["totalGallons"].as_i64().unwrap() * 50);
}

#[tokio::test]
async fn plan_arrives_with_the_reserve() {
    let lane = Lane::start().await;
    lane.save_stations(&[build_priced_station(&lane, "only", 60.0, 3_459)]).await;
    assert_eq!(get_plan(&lane, 50.0).await["arrivalGallons"], 25);
}

#[tokio::test]
async fn plan_leaves_out_a_stale_price() {
    let lane = Lane::start().await;
    let stale_station = FuelStation {
        updated_at: lane.app.now() - SignedDuration::from_hours(25),
        ..build_priced_station(&lane, "stale", 50.0, 2_000)
    };
    lane.save_stations(&[stale_station, build_priced_station(&lane, "fresh", 60.0, 3_459)]).await;
    assert_eq!(list_stop_ids(&get_plan(&lane, 50.0).await), ["fresh"]);
}

#[tokio::test]
async fn plan_counts_the_miles_of_a_detour() {
    let lane = Lane::start().await;
    let distant_station = FuelStation { card_diesel_mills: 3_359, ..lane.build_station("distant", 100.0, 4.5) };
    lane.save_stations(&[distant_station, build_priced_station(&lane, "near", 90.0, 3_459)]).await;
    assert_eq!(list_stop_ids(&get_plan(&lane, 50.0).await), ["near"]);
}

#[tokio::test]
async fn plan_has_no_stop_when_the_fuel_on_board_is_enough() {
    let lane = Lane::start().await;
    let plan = get_plan(&lane, 150.0).await;
    assert_eq!((&plan["stops"], &plan["gap"]), (&json!([]), &Value::Null));
}

#[tokio::test]
async fn plan_says_when_the_first_stop_needs_the_reserve() {
    let lane = Lane::start().await;
    lane.save_stations(&[build_priced_station(&lane, "only", 60.0, 3_459)]).await;
    assert_eq!(get_plan(&lane, 20.0).await["usesReserve"], true);
}

#[tokio::test]
async fn plan_reports_a_gap_that_is_longer_than_the_range() {
    let lane = Lane::start().await;
    save_truck(&lane, 50, 6.0, 10).await;
    let stations = [("before", 60.0), ("after", 400.0)];
    lane.save_stations(&stations.map(|(id, mile)| lane.build_station(id, mile, 0.0))).await;

    let expected = json!({ "fromMile": 60.0, "toMile": 400.0, "rangeMiles": 240.0, "isAtOrigin": false });
    assert_eq!(get_plan(&lane, 50.0).await["gap"], expected);
}

#[tokio::test]
async fn plan_refuses_a_fuel_level_outside_the_tank() {
    let lane = Lane::start().await;
    for fuel_gallons in ["151", "-1", "NaN"] {
        let query = format!("destination=Denver&fuelGallons={fuel_gallons}");
        let response = lane.get("/fuel/plan", &query).await;
        response.assert_field_error("fuelGallons", "fuel_gallons_out_of_range");
    }
}
