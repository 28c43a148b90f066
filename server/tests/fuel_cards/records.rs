//! The transaction list, receipts, savings by month and the IFTA report.

use jiff::SignedDuration;
use milecairn::fuel_cards::Product;
use milecairn_testing::fixtures::fuel_cards::build_fuel_line;
use serde_json::json;
use uuid::Uuid;

use crate::support::{CardTest, build_diesel_purchase, parse_time};

/// In the fourth quarter of 2026: 140 gallons in Nebraska net of a refund, and 50 in Iowa.
async fn start_with_ifta_history() -> CardTest {
    let test = CardTest::start().await;
    let purchases = [
        ("2026-09-30T23:59:00-05:00", "NE", 11),
        ("2026-10-01T00:00:00-05:00", "NE", 100),
        ("2026-11-15T12:00:00-06:00", "Iowa", 50),
        ("2026-12-31T23:59:00-06:00", "ne", 60),
        ("2027-01-01T00:00:00-06:00", "NE", 13),
    ];
    for (time, state, gallons) in purchases {
        let mut purchase = build_diesel_purchase(parse_time(time), gallons);
        purchase.merchant.state = Some(state.to_owned());
        purchase
            .lines
            .extend([Product::Def, Product::Reefer].map(|product| build_fuel_line(product, 9_000, 3_500, 3_500)));
        test.app.settle_purchase(&test.card, purchase).await;
    }
    test.send_event(
        "evt_refund",
        &test.card.build_refund(build_diesel_purchase(parse_time("2026-10-02T12:00:00Z"), 20)),
    )
    .await;
    test
}

#[tokio::test]
async fn pages_cover_the_transactions_of_all_cards_once_newest_first() {
    let test = CardTest::start().await;
    let cards = [test.card.clone(), test.app.create_card(&test.carrier).await];
    for total_cents in 1..=5 {
        test.app.clock.advance_time(SignedDuration::from_mins(total_cents % 2));
        test.app.spend_on_card(&cards[total_cents as usize / 3], total_cents).await;
    }

    let mut totals = Vec::new();
    let mut page = test.get_json("/fuel/transactions?limit=2").await;
    loop {
        totals.extend(page["items"].as_array().unwrap().iter().map(|item| item["totalCents"].clone()));
        let Some(cursor) = page["nextCursor"].as_str() else {
            break;
        };
        page = test.get_json(&format!("/fuel/transactions?limit=2&cursor={cursor}")).await;
    }

    assert_eq!(totals, [5, 4, 3, 2, 1]);
}

#[tokio::test]
async fn status_filter_lists_only_that_status() {
    let test = CardTest::start().await;
    test.authorize_amount(Some(100)).await;
    test.authorize_amount(Some(900_000)).await;

    let items = test.get_json("/fuel/transactions?status=declined").await["items"].clone();

    assert_eq!((items.as_array().unwrap().len(), &items[0]["authorizedCents"]), (1, &json!(900_000)));
}

#[tokio::test]
async fn receipt_linked_to_a_hold_stays_when_it_settles() {
    let (test, document_id) = (CardTest::start().await, Uuid::now_v7());
    test.authorize_as("evt_auth", None).await;
    let path = format!("/fuel/transactions/{}", test.list_transactions().await[0]["id"].as_str().unwrap());
    test.app
        .put(&test.carrier.owner, &format!("{path}/receipt"), json!({ "documentId": document_id }))
        .await
        .assert_success();

    test.send_event("evt_1", &test.card.build_settlement(Some("evt_auth"), test.build_total(5_000))).await;

    let transaction = test.get_json(&path).await;
    assert_eq!((&transaction["status"], &transaction["receiptDocumentId"]), (&json!("settled"), &json!(document_id)));
}

#[tokio::test]
async fn savings_months_begin_at_midnight_in_the_carriers_time_zone() {
    let test = CardTest::start().await;
    test.app.settle_purchase(&test.card, build_diesel_purchase(parse_time("2026-12-31T23:59:59-06:00"), 10)).await;
    test.app.settle_purchase(&test.card, build_diesel_purchase(parse_time("2027-01-01T00:00:00-06:00"), 100)).await;

    let savings = test.get_json("/fuel/savings").await;

    let expected_months = json!([
        { "month": "2027-01-01", "savingsCents": 4_400, "spentCents": 32_990, "dieselMilligallons": 100_000 },
        { "month": "2026-12-01", "savingsCents": 440, "spentCents": 3_299, "dieselMilligallons": 10_000 },
        { "month": "2026-11-01", "savingsCents": 0, "spentCents": 0, "dieselMilligallons": 0 },
    ]);
    assert_eq!(json!(savings["months"].as_array().unwrap()[..3]), expected_months);
    assert_eq!(test.get_card().await["monthSavingsCents"], 4_400);
}

#[tokio::test]
async fn this_months_savings_last_until_midnight_in_the_carriers_time_zone() {
    let test = CardTest::start().await;
    test.app.settle_purchase(&test.card, build_diesel_purchase(test.app.now(), 100)).await;

    test.app.clock.set_time_from_text("2027-01-31T23:59:59-06:00");
    assert_eq!(test.get_json("/fuel/cards").await["monthSavingsCents"], 4_400);
    test.app.clock.set_time_from_text("2027-02-01T00:00:00-06:00");
    assert_eq!(test.get_json("/fuel/cards").await["monthSavingsCents"], 0);
}

#[tokio::test]
async fn ifta_report_has_the_quarters_diesel_by_state_without_def_and_reefer_fuel() {
    let test = start_with_ifta_history().await;

    let expected = json!({
        "from": "2026-10-01",
        "to": "2026-12-31",
        "jurisdictions": [
            { "state": "IA", "purchaseCount": 1, "milligallons": 50_000, "costCents": 16_495 },
            { "state": "NE", "purchaseCount": 2, "milligallons": 140_000, "costCents": 46_186 },
        ],
        "milligallons": 190_000,
        "costCents": 62_681,
    });
    assert_eq!(test.get_json("/fuel/ifta?year=2026&quarter=4").await, expected);
}

#[tokio::test]
async fn ifta_csv_has_a_row_per_state_and_a_total() {
    let test = start_with_ifta_history().await;

    let text = test.app.get(&test.carrier.owner, "/fuel/ifta/csv?year=2026&quarter=4").await.get_text();

    let expected_lines = [
        "\u{feff}From,To,State,Purchases,Diesel gallons,Diesel cost",
        "2026-10-01,2026-12-31,IA,1,50.000,164.95",
        "2026-10-01,2026-12-31,NE,2,140.000,461.86",
        "2026-10-01,2026-12-31,Total,3,190.000,626.81",
    ];
    assert_eq!(text.lines().collect::<Vec<_>>(), expected_lines);
}

#[tokio::test]
async fn ifta_quarter_that_does_not_exist_returns_400() {
    let test = CardTest::start().await;
    for query in ["year=2026&quarter=5", "year=2026&quarter=0", "year=32000&quarter=1"] {
        test.app.get(&test.carrier.owner, &format!("/fuel/ifta?{query}")).await.assert_error(400, "malformed_request");
    }
}
