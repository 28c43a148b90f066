use milecairn::debtors::{find_matching_debtor, normalize_name};
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;
use uuid::Uuid;

use crate::setup::*;

async fn find_id(app: &TestApp, carrier: &TestCarrier, mc_number: Option<&str>, name: &str) -> Option<Uuid> {
    let debtor = find_matching_debtor(&mut *app.acquire().await, carrier.id, mc_number, Some(name)).await;
    debtor.unwrap().map(|debtor| debtor.id)
}

#[test]
fn normalization_drops_case_accents_punctuation_and_legal_suffixes() {
    assert_eq!(normalize_name("The O'Neil & Peña Co., L.L.C."), "oneil and pena");
}

#[test]
fn normalization_keeps_a_name_that_is_only_a_suffix() {
    assert_eq!(normalize_name("The Company"), "company");
}

#[tokio::test]
async fn an_mc_number_wins_over_a_name() {
    let (app, carrier) = start_with_carrier().await;
    let debtor = create_named_debtor(&app, "Copperwick Freight").await;
    create_private_debtor(&app, &carrier, json!({ "name": "Fennick" })).await;

    assert_eq!(find_id(&app, &carrier, debtor.mc_number.as_deref(), "Fennick").await, Some(debtor.id));
}

#[tokio::test]
async fn a_unique_name_matches_with_another_suffix() {
    let (app, carrier) = start_with_carrier().await;
    let debtor = create_named_debtor(&app, "Copperwick Freight").await;

    assert_eq!(find_id(&app, &carrier, None, "COPPERWICK FREIGHT, INC.").await, Some(debtor.id));
}

#[tokio::test]
async fn a_name_that_two_debtors_have_matches_neither() {
    let (app, carrier) = start_with_carrier().await;
    create_named_debtor(&app, "Copperwick Freight").await;
    create_named_debtor(&app, "Copperwick Freight LLC").await;

    assert_eq!(find_id(&app, &carrier, None, "Copperwick Freight").await, None);
}

#[tokio::test]
async fn a_name_with_another_mc_number_is_no_match() {
    let (app, carrier) = start_with_carrier().await;
    create_named_debtor(&app, "Copperwick Freight").await;

    assert_eq!(find_id(&app, &carrier, Some("77"), "Copperwick Freight").await, None);
}
