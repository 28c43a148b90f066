use milecairn::loads::{Equipment, Posting, save_postings};
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use serde_json::json;

use crate::helpers::{create_lane, create_posting, format_location, list_ids, start_with_postings};

#[tokio::test]
async fn load_shows_its_rate_per_mile_and_its_brokers_credit() {
    let (app, carrier) = start_with_postings(&[]).await;
    let broker = create_approved_debtor(&app).await;
    let posting = Posting { broker_mc_number: broker.mc_number.unwrap(), ..create_posting("a") };
    save_postings(&mut *app.acquire().await, &[posting]).await.unwrap();

    let load = &app.get(&carrier.owner, "/loads").await.json["items"][0];

    assert_eq!(
        ["origin", "ratePerMileCents", "brokerDebtorId", "brokerGrade", "isFactorable"]
            .map(|field| load[field].clone()),
        [json!("Omaha, NE"), json!(269), json!(broker.id), json!("B"), json!(true)],
    );
}

#[tokio::test]
async fn load_with_0_miles_is_hidden() {
    let (app, carrier) =
        start_with_postings(&[Posting { miles: 0, ..create_posting("zero") }, create_posting("a")]).await;

    assert_eq!(list_ids(&app, &carrier.owner, "").await, ["a"]);
    app.get(&carrier.owner, "/loads/zero").await.assert_error(404, "load_not_found");
}

#[tokio::test]
async fn load_is_hidden_after_its_pickup_date_in_the_carriers_time_zone() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;

    app.clock.set_time_from_text("2027-01-13T05:59:00Z");
    assert_eq!(list_ids(&app, &carrier.owner, "").await, ["a"]);
    app.clock.set_time_from_text("2027-01-13T06:00:00Z");
    assert_eq!(list_ids(&app, &carrier.owner, "").await, [""; 0]);
}

#[tokio::test]
async fn equipment_filter_lists_only_that_trailer() {
    let reefer = Posting { equipment: Equipment::Reefer, ..create_posting("reefer") };
    let (app, carrier) = start_with_postings(&[reefer, create_posting("van")]).await;

    assert_eq!(list_ids(&app, &carrier.owner, "equipment=reefer").await, ["reefer"]);
}

#[tokio::test]
async fn minimum_rate_compares_the_rate_per_mile_as_shown() {
    let create_priced = |id, rate_cents| Posting { miles: 400, rate_cents, ..create_posting(id) };
    let (app, carrier) = start_with_postings(&[create_priced("2.495", 99_800), create_priced("2.494", 99_760)]).await;

    assert_eq!(list_ids(&app, &carrier.owner, "minRatePerMileCents=250").await, ["2.495"]);
}

#[tokio::test]
async fn radius_limits_the_empty_miles() {
    let postings =
        [create_lane("near", "Lincoln, NE", "Dallas, TX"), create_lane("far", "Des Moines, IA", "Dallas, TX")];
    let (app, carrier) = start_with_postings(&postings).await;

    assert_eq!(
        list_ids(&app, &carrier.owner, &format!("radiusMiles=100&{}", format_location("Omaha, NE"))).await,
        ["near"]
    );
}

#[tokio::test]
async fn destination_is_a_state_or_the_area_of_a_city() {
    let postings = [("fort-worth", "Fort Worth, TX"), ("houston", "Houston, TX"), ("tulsa", "Tulsa, OK")]
        .map(|(id, destination)| create_lane(id, "Omaha, NE", destination));
    let (app, carrier) = start_with_postings(&postings).await;

    assert_eq!(list_ids(&app, &carrier.owner, "destination=texas").await, ["houston", "fort-worth"]);
    assert_eq!(list_ids(&app, &carrier.owner, "destination=Dallas,+TX").await, ["fort-worth"]);
}

#[tokio::test]
async fn factorable_filter_reaches_past_a_page_of_other_brokers() {
    let others: Vec<_> = (0..20).map(|number| create_posting(&format!("other-{number}"))).collect();
    let (app, carrier) = start_with_postings(&others).await;
    let broker_mc_number = create_approved_debtor(&app).await.mc_number.unwrap();
    let posting = Posting { broker_mc_number, rate_cents: 90_000, ..create_posting("approved") };
    save_postings(&mut *app.acquire().await, &[posting]).await.unwrap();

    assert_eq!(list_ids(&app, &carrier.owner, "factorableOnly=true&limit=2").await, ["approved"]);
}

#[tokio::test]
async fn pages_list_loads_of_equal_profit_once() {
    let (app, carrier) = start_with_postings(&["a", "b", "c"].map(create_posting)).await;

    let first_page = app.get(&carrier.owner, "/loads?limit=2").await.json;

    let query = format!("limit=2&cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!([&first_page["items"][0]["id"], &first_page["items"][1]["id"]], ["c", "b"]);
    assert_eq!(list_ids(&app, &carrier.owner, &query).await, ["a"]);
}

#[tokio::test]
async fn load_saved_by_another_server_is_listed_at_once() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    list_ids(&app, &carrier.owner, "").await;

    save_postings(&mut *app.start_second_server().await.acquire().await, &[create_posting("b")]).await.unwrap();

    assert_eq!(list_ids(&app, &carrier.owner, "").await, ["b", "a"]);
}

#[tokio::test]
async fn malformed_query_returns_400() {
    let (app, carrier) = start_with_postings(&[]).await;

    for query in ["lat=41", "lat=NaN&lng=0", "lat=91&lng=0", "equipment=boat", "radiusMiles=-1", "cursor=x"] {
        app.get(&carrier.owner, &format!("/loads?{query}")).await.assert_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn unknown_destination_returns_422() {
    let (app, carrier) = start_with_postings(&[]).await;

    app.get(&carrier.owner, "/loads?destination=Zzyzzxq").await.assert_field_error("destination", "city_not_found");
}
