use jiff::SignedDuration;
use milecairn::fuel_stations::{FuelStation, save_stations};
use milecairn::loads::{CostModel, Posting};
use milecairn::trucks::Truck;
use milecairn_testing::fixtures::fuel_stations::build_station;
use milecairn_testing::{TestApp, create_proptest_config};
use proptest::prelude::*;
use serde_json::{Value, json};

use crate::helpers::{create_lane, create_posting, format_location, get_city, list_ids, start_with_postings};

fn create_costs() -> CostModel {
    let truck = Truck { miles_per_gallon: 6.5, other_cost_per_mile_cents: 100, ..Truck::default() };
    CostModel { truck, diesel_mills: Some(3_459), fee_rate_bps: Some(300) }
}

async fn add_station(app: &TestApp, city_name: &str, card_diesel_mills: i32, age_hours: i64) {
    let updated_at = app.now() - SignedDuration::from_hours(age_hours);
    let station =
        FuelStation { card_diesel_mills, ..build_station(city_name, get_city(city_name).coordinate, updated_at) };
    save_stations(&mut *app.acquire().await, &[station]).await.unwrap();
}

#[test]
fn load_of_1400_dollars_with_20_empty_miles_earns_530_64() {
    assert_eq!(create_costs().estimate_profit(140_000, 520, Some(20)).profit_cents, 53_064);
}

#[test]
fn load_of_1500_dollars_with_200_empty_miles_earns_382_49() {
    assert_eq!(create_costs().estimate_profit(150_000, 500, Some(200)).profit_cents, 38_249);
}

proptest! {
    #![proptest_config(create_proptest_config(256))]

    #[test]
    fn more_empty_miles_never_raise_the_profit(rate_cents in 1..10_000_000_i64, miles in 1..10_000, empty_miles in 0..10_000) {
        let calculate_profit = |empty_miles| create_costs().estimate_profit(rate_cents, miles, Some(empty_miles)).profit_cents;

        prop_assert!(calculate_profit(empty_miles + 1) < calculate_profit(empty_miles));
    }
}

#[tokio::test]
async fn nearby_load_ranks_above_a_higher_rate_far_away() {
    let far = Posting { miles: 500, rate_cents: 150_000, ..create_lane("far", "Kansas City, MO", "Dallas, TX") };
    let (app, carrier) = start_with_postings(&[far, create_posting("near")]).await;

    assert_eq!(list_ids(&app, &carrier.owner, &format_location("Gretna, NE")).await, ["near", "far"]);
    assert_eq!(list_ids(&app, &carrier.owner, "").await, ["far", "near"]);
}

#[tokio::test]
async fn estimate_uses_the_card_price_the_truck_and_the_carriers_fee() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    add_station(&app, "Kearney, NE", 3_459, 0).await;
    let truck = json!({ "tankGallons": 150, "milesPerGallon": 8.0, "reserveGallons": 25, "otherCostPerMileCents": 90 });
    app.put(&carrier.owner, "/me/truck", truck).await.assert_success();

    let load = app.get(&carrier.owner, &format!("/loads/a?{}", format_location("Omaha, NE"))).await.json;

    let expected = json!({
        "emptyMiles": 0, "totalMiles": 520, "milesPerGallon": 8.0, "dieselMills": 3_459, "isDieselPriceAssumed": false,
        "fuelCents": 22_484, "feeRateBps": 300, "feeCents": 4_200, "otherCostPerMileCents": 90, "otherCostCents": 46_800,
        "profitCents": 66_516,
    });
    assert_eq!(load["estimate"], expected);
}

#[tokio::test]
async fn estimate_says_when_no_fresh_price_exists() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    add_station(&app, "Kearney, NE", 3_459, 25).await;

    assert_eq!(app.get(&carrier.owner, "/loads/a").await.json["estimate"]["isDieselPriceAssumed"], true);
}

#[tokio::test]
async fn driver_cannot_derive_the_factoring_fee() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    let driver = app.create_driver(&carrier).await;

    let estimate = &app.get(&driver, "/loads").await.json["items"][0]["estimate"];

    let get_cents = |field: &str| estimate[field].as_i64().unwrap();
    assert_eq!([&estimate["feeCents"], &estimate["feeRateBps"]], [&Value::Null; 2]);
    assert_eq!(get_cents("profitCents") + get_cents("fuelCents") + get_cents("otherCostCents"), 140_000);
}

#[tokio::test]
async fn detail_lists_fresh_prices_on_the_route_cheapest_first() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    for (city_name, mills, age_hours) in
        [("Kearney, NE", 3_459, 0), ("Ogallala, NE", 3_359, 0), ("York, NE", 2_999, 30), ("Wichita, KS", 2_999, 0)]
    {
        add_station(&app, city_name, mills, age_hours).await;
    }

    let stops = &app.get(&carrier.owner, "/loads/a").await.json["route"]["cheapestStops"];

    let ids: Vec<_> = stops.as_array().unwrap().iter().map(|stop| &stop["id"]).collect();
    assert_eq!(ids, ["Ogallala, NE", "Kearney, NE"]);
}
