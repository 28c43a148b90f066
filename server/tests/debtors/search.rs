use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor_from};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;

use crate::setup::*;

const LARKHOLLOW: &str = "Larkhollow Logistics LLC";

async fn start_with_debtors() -> (TestApp, TestCarrier) {
    let (app, carrier) = start_with_carrier().await;
    let larkhollow = DebtorFixture {
        name: LARKHOLLOW.to_owned(),
        mc_number: "1234".to_owned(),
        dot_number: "1234567".to_owned(),
        ..Default::default()
    };
    create_debtor_from(&app, larkhollow).await;
    for name in ["Copperwick Logistics", "Blue Ridge Freight", "O'Neil & Peña Co."] {
        create_named_debtor(&app, name).await;
    }
    (app, carrier)
}

async fn assert_each_finds(texts: &[&str], expected_name: &str) {
    let (app, carrier) = start_with_debtors().await;
    for text in texts {
        assert_eq!(search_names(&app, &carrier, text).await, [expected_name], "q={text}");
    }
}

#[tokio::test]
async fn finds_a_name_by_its_prefix() {
    assert_each_finds(&["l", "LARK", " larkhollow log", "Larkhollow Logistics, Inc."], LARKHOLLOW).await;
}

#[tokio::test]
async fn finds_a_name_with_a_small_typo() {
    assert_each_finds(&["larkholow", "larkhlolow", "markhollow logistics", "lark hollow"], LARKHOLLOW).await;
}

#[tokio::test]
async fn finds_a_name_by_a_later_word() {
    assert_each_finds(&["ridge"], "Blue Ridge Freight").await;
}

#[tokio::test]
async fn ignores_accents_and_punctuation() {
    assert_each_finds(&["oneil and pena", "O’Neil & Peña"], "O'Neil & Peña Co.").await;
}

#[tokio::test]
async fn finds_every_spelling_of_an_mc_or_usdot_number() {
    assert_each_finds(&["MC-001234", "mc# 1234", "1234", "US DOT 1234567", "01234567"], LARKHOLLOW).await;
}

#[tokio::test]
async fn does_not_read_a_labelled_usdot_number_as_an_mc_number() {
    let (app, carrier) = start_with_debtors().await;
    assert!(search_names(&app, &carrier, "DOT 1234").await.is_empty());
}

#[tokio::test]
async fn ranks_a_prefix_above_a_later_word() {
    let (app, carrier) = start_with_debtors().await;
    create_named_debtor(&app, "Ridgeline Cargo").await;
    assert_eq!(search_names(&app, &carrier, "ridge").await, ["Ridgeline Cargo", "Blue Ridge Freight"]);
}

#[tokio::test]
async fn finds_nothing_for_blank_text_wildcards_or_a_nul_byte() {
    let (app, carrier) = start_with_debtors().await;
    for text in ["", "  ", "%", "_", "\\", "\0", "'; --", "99999999999999999999"] {
        assert!(search_names(&app, &carrier, text).await.is_empty(), "q={text:?}");
    }
}

#[tokio::test]
async fn returns_400_for_text_over_200_characters() {
    let (app, carrier) = start_with_carrier().await;
    send_search(&app, &carrier, &"a".repeat(201)).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn returns_at_most_20_debtors() {
    let (app, carrier) = start_with_carrier().await;
    for index in 0..21 {
        create_private_debtor(&app, &carrier, json!({ "name": format!("Acme {index}") })).await;
    }
    assert_eq!(search_names(&app, &carrier, "acme").await.len(), 20);
}

#[tokio::test]
async fn returns_403_to_a_driver() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    app.get(&driver, "/debtors/search?q=a").await.assert_error(403, "owner_only");
}

#[tokio::test]
async fn recent_lists_the_debtors_that_the_carrier_invoiced_or_created() {
    let (app, carrier) = start_with_debtors().await;
    let debtor_id = Some(create_named_debtor(&app, "Invoiced Freight").await.id);
    for status in [InvoiceStatus::Draft, InvoiceStatus::Submitted] {
        create_invoice_from(&app, &carrier, InvoiceFixture { debtor_id, status, ..Default::default() }).await;
    }
    app.clock.set_time_from_text("2027-01-13T16:00:00Z");
    create_private_debtor(&app, &carrier, json!({ "name": "Created Freight" })).await;

    let response = app.get(&carrier.owner, "/debtors/recent").await;

    assert_eq!(collect_field(&response, "name"), ["Created Freight", "Invoiced Freight"]);
}
