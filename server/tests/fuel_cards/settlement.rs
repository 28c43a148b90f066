use milecairn::fuel_cards::{CardEvent, Purchase};
use milecairn::invoices::InvoiceStatus;
use milecairn::reconcile::find_discrepancies;
use milecairn_testing::TestApp;
use milecairn_testing::fixtures::fuel_cards::CardFixture;
use milecairn_testing::fixtures::fuel_stations::build_station;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use serde_json::json;

use crate::support::{CardTest, build_diesel_purchase};

fn list_permutations(items: &[usize]) -> Vec<Vec<usize>> {
    if items.is_empty() {
        return vec![Vec::new()];
    }
    let start_with = |&first: &usize| {
        let rest: Vec<usize> = items.iter().copied().filter(|item| *item != first).collect();
        list_permutations(&rest).into_iter().map(move |tail| [vec![first], tail].concat())
    };
    items.iter().flat_map(start_with).collect()
}

/// Settles 100 gallons with no posted price at a station whose $3.599 is `price_age_hours` old.
async fn settle_at_listed_station(price_age_hours: i64) -> serde_json::Value {
    let test = CardTest::start().await;
    let priced_at = test.app.now() - jiff::SignedDuration::from_hours(price_age_hours);
    let mut station = build_station("s42", milecairn::geo::Coordinate { lat: 41.2, lng: -96.1 }, priced_at);
    (station.diesel_mills, station.card_diesel_mills) = (3_599, 3_299);
    milecairn::fuel_stations::save_stations(&mut *test.app.acquire().await, &[station]).await.unwrap();
    let mut purchase = build_diesel_purchase(test.app.now(), 100);
    purchase.merchant.station_id = Some("s42".to_owned());
    purchase.lines[0].posted_price_mills = None;
    test.app.settle_purchase(&test.card, purchase).await;
    test.list_transactions().await.remove(0)
}

#[tokio::test]
async fn settlement_replaces_the_hold_with_the_real_amount() {
    let test = CardTest::start().await;
    test.authorize_as("evt_auth", None).await;

    test.send_event("evt_1", &test.card.build_settlement(Some("evt_auth"), build_diesel_purchase(test.app.now(), 120)))
        .await;

    let transactions = test.list_transactions().await;
    assert_eq!(transactions.len(), 1);
    let figures = ["status", "gallons", "totalCents", "savingsCents"].map(|name| transactions[0][name].clone());
    assert_eq!(figures, [json!("settled"), json!(120.0), json!(39_588), json!(5_280)]);
    let expected_account =
        json!({ "creditLimitCents": 500_000, "balanceCents": 39_588, "heldCents": 0, "availableCents": 460_412 });
    assert_eq!(test.get_account().await, expected_account);
}

#[tokio::test]
async fn settlement_above_its_hold_and_both_limits_is_recorded() {
    let test = CardTest::start().await;
    test.authorize_as("evt_auth", Some(100)).await;

    test.send_event("evt_1", &test.card.build_settlement(Some("evt_auth"), test.build_total(600_000))).await;

    let account = test.get_account().await;
    assert_eq!((&account["balanceCents"], &account["availableCents"]), (&json!(600_000), &json!(0)));
}

#[tokio::test]
async fn settlement_of_a_declined_authorization_on_a_closed_card_is_recorded() {
    let test = CardTest::start().await;
    test.post_card_action("report-lost").await.assert_success();
    test.authorize_as("evt_auth", None).await;

    test.send_event("evt_1", &test.card.build_settlement(Some("evt_auth"), test.build_total(5_000))).await;

    assert_eq!(test.list_statuses().await, ["settled", "declined"]);
    assert_eq!(test.get_account().await["balanceCents"], 5_000);
}

#[tokio::test]
async fn two_settlements_of_one_authorization_are_both_recorded() {
    let test = CardTest::start().await;
    test.authorize_as("evt_auth", None).await;

    test.send_event("evt_1", &test.card.build_settlement(Some("evt_auth"), test.build_total(30_000))).await;
    test.send_event("evt_2", &test.card.build_settlement(Some("evt_auth"), test.build_total(2_500))).await;

    assert_eq!(test.get_account().await["balanceCents"], 32_500);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn processors_total_is_trusted_over_gallons_times_price() {
    let test = CardTest::start().await;
    test.app
        .settle_purchase(&test.card, Purchase { total_cents: 32_989, ..build_diesel_purchase(test.app.now(), 100) })
        .await;
    assert_eq!(test.get_account().await["balanceCents"], 32_989);
}

#[tokio::test]
async fn void_releases_the_hold() {
    let test = CardTest::start().await;
    test.authorize_as("evt_auth", None).await;

    test.send_event("evt_1", &test.card.build_void("evt_auth")).await;

    assert_eq!(test.list_statuses().await, ["voided"]);
    assert_eq!(test.get_card().await["availableCents"], 100_000);
}

#[tokio::test]
async fn authorization_that_arrives_after_its_void_holds_nothing() {
    let test = CardTest::start().await;
    test.send_event("evt_1", &test.card.build_void("evt_auth")).await;

    assert_eq!(test.authorize_as("evt_auth", None).await["declineReason"], "already_completed");
    assert_eq!(test.get_account().await["heldCents"], 0);
}

#[tokio::test]
async fn refund_does_not_restore_the_daily_limit() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 70_000).await;

    test.send_event("evt_1", &test.card.build_refund(test.build_total(70_000))).await;

    assert_eq!(test.get_card().await["availableCents"], 30_000);
}

#[tokio::test]
async fn events_in_every_order_and_each_sent_twice_give_the_same_balances() {
    let app = TestApp::start().await;
    for order in list_permutations(&[0, 1, 2, 3]) {
        let carrier = app.create_carrier().await;
        let card = app.create_card_from(&carrier, CardFixture::default()).await;
        let get_event_id = |index: usize| format!("{}_{index}", card.id);
        let events = [
            CardEvent::Authorization(card.build_authorization(Some(50_000))),
            card.build_settlement(Some(&get_event_id(0)), build_diesel_purchase(app.now(), 120)),
            card.build_void(&get_event_id(0)),
            card.build_refund(build_diesel_purchase(app.now(), 20)),
        ];

        for &index in order.iter().chain(order.iter().rev()) {
            app.send_card_event(&get_event_id(index), &events[index]).await.assert_success();
        }

        let overview = app.get(&carrier.owner, "/fuel/cards").await.json;
        let figures = ["/account/balanceCents", "/account/heldCents", "/monthSavingsCents", "/cards/0/spentTodayCents"]
            .map(|pointer| overview.pointer(pointer).unwrap().clone());
        assert_eq!(figures, [32_990, 0, 4_400, 39_588], "order {order:?}");
    }
    assert_eq!(find_discrepancies(&mut *app.acquire().await).await.unwrap(), []);
}

#[tokio::test]
async fn concurrent_repeats_of_a_settlement_post_once() {
    let test = CardTest::start().await;
    let settlement = test.card.build_settlement(None, test.build_total(5_000));

    futures_util::future::join_all((0..8).map(|_| test.send_event("evt_1", &settlement))).await;

    assert_eq!(test.get_account().await["balanceCents"], 5_000);
}

#[tokio::test]
async fn missing_posted_price_comes_from_the_stations_current_price() {
    assert_eq!(settle_at_listed_station(2).await["savingsCents"], 3_000);
}

#[tokio::test]
async fn stale_station_price_claims_no_savings() {
    assert_eq!(settle_at_listed_station(25).await["savingsCents"], 0);
}

#[tokio::test]
async fn advance_that_repays_the_balance_frees_the_credit_line() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 70_000).await;

    let fixture = InvoiceFixture { status: InvoiceStatus::Funded, pays_fuel_balance: true, ..Default::default() };
    create_invoice_from(&test.app, &test.carrier, fixture).await;

    assert_eq!(test.get_account().await["availableCents"], 500_000);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn reconcile_reports_a_purchase_that_differs_from_the_ledger() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 70_000).await;
    sqlx::query("UPDATE fuel_transactions SET total_cents = 70001").execute(&test.app.state.pool).await.unwrap();

    let discrepancies = find_discrepancies(&mut *test.app.acquire().await).await.unwrap();

    let found: Vec<_> =
        discrepancies.iter().map(|item| (item.check.as_str(), item.expected_cents, item.actual_cents)).collect();
    assert_eq!(found, [("fuel_posting", 70_001, 70_000), ("fuel_balance", 70_001, 70_000)]);
}
