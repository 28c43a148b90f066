//! Holds that carry no invoice number, when their purchase arrives on a statement.

use milecairn::fuel_cards::{Purchase, VendorInvoice};

use crate::import::{build_statement_card, import_statement};
use crate::support::CardTest;

/// $342.54 on the day of the test's clock, at the merchant of `build_authorization`.
const STATEMENT: &str = "Card #,Tran Date,Invoice,Location Name,City,State/ Prov,Item,Qty,Amt
*0541,2027-01-12,48213,Prairie Lantern,Grand Island,NE,ULSD,97.9,342.54";

async fn start_with_hold() -> CardTest {
    let test = CardTest::start_with(build_statement_card()).await;
    test.authorize_as("evt_auth", Some(50_000)).await;
    test
}

#[tokio::test]
async fn imported_purchase_settles_the_hold_and_counts_once() {
    let test = start_with_hold().await;

    import_statement(&test, STATEMENT).await;

    assert_eq!(test.list_statuses().await, ["settled"]);
    assert_eq!(test.get_account().await["availableCents"], 500_000 - 34_254);
    assert_eq!(test.get_card().await["spentTodayCents"], 34_254);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn hold_is_settled_when_the_statement_spells_the_station_differently() {
    let test = start_with_hold().await;

    import_statement(&test, &STATEMENT.replace("Prairie Lantern", "PRAIRIE LNTRN #212")).await;

    assert_eq!(test.get_account().await["heldCents"], 0);
}

#[tokio::test]
async fn hold_outlasts_a_purchase_in_another_city_state_or_day_and_a_refund() {
    let test = start_with_hold().await;
    let changes = [
        ("Prairie Lantern,Grand Island", "Tin Rooster,Kearney"),
        (",NE,", ",NY,"),
        ("2027-01-12", "2027-01-11"),
        ("342.54", "-342.54"),
    ];

    for (index, (original, replacement)) in changes.into_iter().enumerate() {
        let statement = STATEMENT.replace(original, replacement).replace("48213", &format!("9000{index}"));
        assert_eq!(import_statement(&test, &statement).await.added_count, 1, "{replacement}");
        assert_eq!(test.get_account().await["heldCents"], 50_000, "{replacement}");
    }
}

#[tokio::test]
async fn purchase_settles_only_the_smallest_hold_that_covers_it() {
    let test = start_with_hold().await;
    test.authorize_amount(Some(10_000)).await;
    test.authorize_amount(Some(40_000)).await;

    import_statement(&test, STATEMENT).await;

    assert_eq!(test.get_account().await["heldCents"], 60_000);
}

#[tokio::test]
async fn later_settlement_of_the_same_purchase_bills_it_once() {
    let test = start_with_hold().await;
    import_statement(&test, STATEMENT).await;
    let invoice = VendorInvoice { number: "48213".to_owned(), date: jiff::civil::date(2027, 1, 12) };

    let purchase = Purchase { invoice, ..test.build_total(34_254) };
    test.send_event("evt_settle", &test.card.build_settlement(Some("evt_auth"), purchase)).await;

    assert_eq!(test.get_account().await["balanceCents"], 34_254);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn later_settlement_is_billed_when_the_hold_was_for_another_purchase() {
    let test = start_with_hold().await;
    import_statement(&test, STATEMENT).await;

    test.send_event("evt_settle", &test.card.build_settlement(Some("evt_auth"), test.build_total(20_000))).await;

    assert_eq!(test.get_account().await["balanceCents"], 54_254);
    test.assert_reconciled().await;
}
