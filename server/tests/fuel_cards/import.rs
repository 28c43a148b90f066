use milecairn::audit::Actor;
use milecairn::fuel_cards::{Authorization, Purchase, VendorInvoice, close_card};
use milecairn::imports::{ImportKind, ImportReport};
use milecairn::ledger::get_carrier_balances;
use milecairn_testing::fixtures::fuel_cards::CardFixture;
use serde_json::json;

use crate::support::CardTest;

pub const STATEMENT: &str = include_str!("fixtures/statement.csv");
pub const STATEMENT_TOTAL_CENTS: i64 = 66_613;
/// Of the first invoice: $342.54 of diesel and $31.97 of DEF.
const FIRST_INVOICE_CENTS: i64 = 37_451;

pub fn build_statement_card() -> CardFixture {
    CardFixture { last4: "0541".to_owned(), ..Default::default() }
}

async fn start_test() -> CardTest {
    CardTest::start_with(build_statement_card()).await
}

pub async fn import_statement(test: &CardTest, content: &str) -> ImportReport {
    test.app.import_file(ImportKind::CardTransactions, content).await
}

fn build_first_invoice() -> VendorInvoice {
    VendorInvoice { number: "48213".to_owned(), date: jiff::civil::date(2027, 1, 5) }
}

async fn settle_first_invoice(test: &CardTest, total_cents: i64) {
    test.app
        .settle_purchase(&test.card, Purchase { invoice: build_first_invoice(), ..test.build_total(total_cents) })
        .await;
}

fn get_counts(report: &ImportReport) -> (usize, usize, usize) {
    (report.added_count, report.unchanged_count, report.skipped_count)
}

#[tokio::test]
async fn rows_of_one_invoice_become_one_purchase_with_the_billed_amounts_and_fees() {
    let test = start_test().await;

    assert_eq!(get_counts(&import_statement(&test, STATEMENT).await), (4, 0, 0));

    let transactions = test.list_transactions().await;
    let figures: Vec<_> =
        transactions.iter().map(|item| json!([item["at"], item["gallons"], item["totalCents"]])).collect();
    let expected = [
        json!(["2027-01-07T18:00:00Z", 60.0, 21_264]),
        json!(["2027-01-05T18:00:00Z", 97.9, FIRST_INVOICE_CENTS]),
        json!(["2026-12-29T18:00:00Z", 0.0, 7_898]),
    ];
    assert_eq!(figures, expected);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn repeated_import_changes_nothing_even_once_another_card_has_the_same_digits() {
    let test = start_test().await;
    import_statement(&test, STATEMENT).await;
    test.app.create_card_from(&test.app.create_carrier().await, build_statement_card()).await;

    assert_eq!(get_counts(&import_statement(&test, STATEMENT).await), (0, 4, 0));
    assert_eq!(test.get_account().await["balanceCents"], STATEMENT_TOTAL_CENTS);
}

#[tokio::test]
async fn concurrent_imports_of_one_statement_bill_it_once() {
    let test = start_test().await;
    tokio::join!(import_statement(&test, STATEMENT), import_statement(&test, STATEMENT));
    assert_eq!(test.get_account().await["balanceCents"], STATEMENT_TOTAL_CENTS);
}

#[tokio::test]
async fn purchase_that_arrived_as_an_event_is_not_imported_again() {
    let test = start_test().await;
    settle_first_invoice(&test, FIRST_INVOICE_CENTS).await;

    assert_eq!(get_counts(&import_statement(&test, STATEMENT).await), (2, 2, 0));
    assert_eq!(test.get_account().await["balanceCents"], STATEMENT_TOTAL_CENTS);
}

#[tokio::test]
async fn events_total_wins_over_the_statements_in_either_order() {
    let (event_first, statement_first) = (start_test().await, start_test().await);

    settle_first_invoice(&event_first, FIRST_INVOICE_CENTS - 100).await;
    let report = import_statement(&event_first, STATEMENT).await;
    import_statement(&statement_first, STATEMENT).await;
    settle_first_invoice(&statement_first, FIRST_INVOICE_CENTS - 100).await;

    assert_eq!(report.skipped_rows[0].cause, "This invoice is already recorded as $373.51, not $374.51");
    for test in [event_first, statement_first] {
        assert_eq!(test.get_account().await["balanceCents"], STATEMENT_TOTAL_CENTS - 100);
        assert_eq!(test.list_transactions().await.len(), 3);
        test.assert_reconciled().await;
    }
}

#[tokio::test]
async fn imported_purchase_settles_the_hold_that_carries_its_invoice() {
    let test = start_test().await;
    test.send_authorization(
        "evt_auth",
        Authorization { invoice: Some(build_first_invoice()), ..test.card.build_authorization(None) },
    )
    .await;

    import_statement(&test, STATEMENT).await;

    assert_eq!(test.list_statuses().await, ["settled"; 3]);
}

#[tokio::test]
async fn digits_that_two_carriers_share_bill_neither() {
    let test = start_test().await;
    let other_carrier = test.app.create_carrier().await;
    test.app.create_card_from(&other_carrier, build_statement_card()).await;

    let report = import_statement(&test, STATEMENT).await;

    assert_eq!(get_counts(&report), (0, 0, 4));
    assert!(report.skipped_rows[0].cause.starts_with("2 cards end in 0541"), "{report:?}");
    for owner in [&test.carrier.owner, &other_carrier.owner] {
        assert_eq!(test.app.get(owner, "/fuel/cards").await.json["account"]["balanceCents"], 0);
    }
}

#[tokio::test]
async fn faulty_row_skips_its_whole_invoice_so_that_the_corrected_file_adds_it() {
    let test = start_test().await;

    let report = import_statement(&test, &STATEMENT.replace("31.97", "call us")).await;

    assert_eq!(get_counts(&report), (2, 0, 2));
    assert_eq!(report.skipped_rows[0].cause, "Row 3 of the same invoice has an error");
    assert_eq!(get_counts(&import_statement(&test, STATEMENT).await), (2, 2, 0));
    assert_eq!(test.get_account().await["balanceCents"], STATEMENT_TOTAL_CENTS);
}

#[tokio::test]
async fn negative_amount_is_a_refund_of_its_gallons() {
    let test = start_test().await;

    import_statement(&test, &STATEMENT.replace("1.50,ULSD,3.519,60.0,211.14", "0.00,ULSD,3.519,60.0,-211.14")).await;

    let refund = &test.list_transactions().await[0];
    assert_eq!(json!([refund["status"], refund["gallons"], refund["totalCents"]]), json!(["refund", -60.0, -21_114]));
    test.assert_reconciled().await;
}

#[tokio::test]
async fn every_usual_spelling_of_the_card_finds_it() {
    let test = start_test().await;
    import_statement(&test, STATEMENT).await;
    for spelling in ["0541", "541", "541.0", "XXXX-XXXX-0541", "708305******0541", "7083 0500 0000 0541"] {
        assert_eq!(
            get_counts(&import_statement(&test, &STATEMENT.replace("*0541", spelling)).await),
            (0, 4, 0),
            "{spelling}"
        );
    }
}

#[tokio::test]
async fn card_number_without_its_last_four_digits_is_skipped_and_not_quoted() {
    let test = start_test().await;
    for spelling in ["7.08305E+15", "*541", "708305******41", "0541****"] {
        let report = import_statement(&test, &STATEMENT.replace("*0541", spelling)).await;
        assert_eq!(report.skipped_rows[3].cause, "Card # does not end in the card's last four digits", "{spelling}");
    }
}

#[tokio::test]
async fn row_dated_in_the_future_is_skipped() {
    let test = start_test().await;
    assert_eq!(get_counts(&import_statement(&test, &STATEMENT.replace("2027-01-07", "2027-07-01")).await), (3, 0, 1));
}

#[tokio::test]
async fn same_digits_date_and_invoice_number_at_two_stations_are_queued_apart() {
    let test = CardTest::start().await;

    import_statement(&test, &STATEMENT.replace("2027-01-07,77120", "2027-01-05,48213")).await;

    let queue = test.app.sign_in_staff().await.get_page("/staff/cards/unmatched").await;
    assert!(queue.contains("$374.51 at Prairie Lantern"));
    assert!(queue.contains("$212.64 at Wagonmark Plaza"));
}

#[tokio::test]
async fn long_statement_bills_each_carrier_its_own_rows_and_queues_the_rest() {
    let test = start_test().await;
    let other_carrier = test.app.create_carrier().await;
    test.app.create_card_from(&other_carrier, CardFixture { last4: "0777".to_owned(), ..Default::default() }).await;
    let mut content = "Card #,Tran Date,Invoice,Location Name,State,Item,Qty,Amt\n".to_owned();
    for invoice_number in 1..=20 {
        for (last4, amount) in [("0541", "1.00"), ("0600", "2.00"), ("0777", "3.00")] {
            content += &format!("*{last4},2027-01-05,{invoice_number},Prairie Lantern,NE,ULSD,1,{amount}\n");
        }
    }

    assert_eq!(get_counts(&import_statement(&test, &content).await), (40, 0, 20));

    assert_eq!(test.get_account().await["balanceCents"], 2_000);
    let other_balances = get_carrier_balances(&mut *test.app.acquire().await, other_carrier.id).await.unwrap();
    assert_eq!(other_balances.fuel_cents, 6_000);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn purchase_dated_after_its_only_card_was_closed_waits_for_staff() {
    let test = start_test().await;
    test.app.clock.set_time_from_text("2027-01-05T20:00:00Z");
    close_card(&mut *test.app.acquire().await, test.app.now(), Actor::System, test.card.id, "Lost").await.unwrap();
    test.app.clock.set_time_from_text("2027-01-12T16:00:00Z");

    let report = import_statement(&test, STATEMENT).await;

    assert_eq!(get_counts(&report), (3, 0, 1));
    assert!(report.skipped_rows[0].cause.starts_with("Only a closed card ends in 0541"), "{report:?}");
}
