use milecairn_testing::fixtures::debtors::{DebtorFixture, create_approved_debtor, create_debtor_from};
use milecairn_testing::samples::{Shipment, write_bill_of_lading, write_layout, write_rate_confirmation};
use milecairn_testing::{TestApp, TestUser};
use serde_json::{Value, json};

use crate::helpers::{start_with_carrier, upload};
use crate::sample_files::create_jpeg;

async fn fetch_suggestions(app: &TestApp, user: &TestUser, document_type: &str, file: Vec<u8>) -> Value {
    let id = upload(app, user, &[("type", document_type)], vec![file]).await.get_id();
    app.get(user, &format!("/documents/{id}/suggestions")).await.assert_success().clone()
}

fn is_all_null(suggestions: &Value) -> bool {
    suggestions.as_object().unwrap().values().all(Value::is_null)
}

#[tokio::test]
async fn suggestions_hold_the_matched_debtor_load_amount_charges_and_lane() {
    let (app, carrier) = start_with_carrier().await;
    let debtor = create_approved_debtor(&app).await;
    let shipment = Shipment {
        broker_name: debtor.name.clone(),
        broker_mc_number: debtor.mc_number.unwrap(),
        amount_cents: 235_000,
        lumper_cents: 25_000,
        ..Shipment::default()
    };

    let suggestions =
        fetch_suggestions(&app, &carrier.owner, "rate_confirmation", write_rate_confirmation(&shipment)).await;

    let expected = json!({
        "debtorId": debtor.id, "debtorName": debtor.name, "loadRef": "LH-58213", "amountCents": 235_000,
        "origin": "Omaha, NE", "destination": "Memphis, TN",
        "charges": [
            { "kind": "linehaul", "amountCents": 210_000, "description": null },
            { "kind": "lumper", "amountCents": 25_000, "description": null },
        ],
    });
    assert_eq!(suggestions, expected);
}

#[tokio::test]
async fn unknown_broker_is_suggested_by_name_only() {
    let (app, carrier) = start_with_carrier().await;

    let suggestions =
        fetch_suggestions(&app, &carrier.owner, "rate_confirmation", write_rate_confirmation(&Shipment::default()))
            .await;

    assert_eq!((&suggestions["debtorName"], &suggestions["debtorId"]), (&json!("Larkhollow Logistics"), &Value::Null));
}

#[tokio::test]
async fn letterhead_with_no_business_word_is_matched_to_a_debtor_by_name() {
    let (app, carrier) = start_with_carrier().await;
    let debtor = create_debtor_from(&app, DebtorFixture { name: "Blue Heron".into(), ..Default::default() }).await;

    let suggestions =
        fetch_suggestions(&app, &carrier.owner, "rate_confirmation", write_layout("Blue Heron\nLoad # 55120")).await;

    assert_eq!(suggestions["debtorId"], json!(debtor.id));
}

#[tokio::test]
async fn narrow_table_columns_of_a_browser_printout_are_read() {
    let (app, carrier) = start_with_carrier().await;
    let file = include_bytes!("files/browser-printout.pdf").to_vec();

    let suggestions = fetch_suggestions(&app, &carrier.owner, "rate_confirmation", file).await;

    assert_eq!(
        ["debtorName", "loadRef", "amountCents", "destination"].map(|field| suggestions[field].clone()),
        [json!("Halvern Transport Group"), json!("20417"), json!(192_500), json!("St. Louis, MO")],
    );
}

#[tokio::test]
async fn pdf_with_only_an_owner_password_is_read() {
    let (app, carrier) = start_with_carrier().await;

    let suggestions = fetch_suggestions(
        &app,
        &carrier.owner,
        "rate_confirmation",
        include_bytes!("files/owner-password.pdf").to_vec(),
    )
    .await;

    assert_eq!((&suggestions["loadRef"], &suggestions["amountCents"]), (&json!("77120"), &json!(125_000)));
}

#[tokio::test]
async fn photo_has_no_suggestions() {
    let (app, carrier) = start_with_carrier().await;

    assert!(is_all_null(&fetch_suggestions(&app, &carrier.owner, "rate_confirmation", create_jpeg(16, 16)).await));
}

#[tokio::test]
async fn bill_of_lading_has_no_suggestions() {
    let (app, carrier) = start_with_carrier().await;

    assert!(is_all_null(
        &fetch_suggestions(&app, &carrier.owner, "bol", write_bill_of_lading(&Shipment::default())).await
    ));
}

#[tokio::test]
async fn read_load_reference_tags_the_document_unless_one_was_typed() {
    let (app, carrier) = start_with_carrier().await;

    for (typed, expected) in [("", "LH-58213"), ("MINE-1", "MINE-1")] {
        let fields = [("type", "rate_confirmation"), ("loadRef", typed)];
        let response = upload(&app, &carrier.owner, &fields, vec![write_rate_confirmation(&Shipment::default())]).await;

        assert_eq!(response.json["loadRef"], expected);
    }
}
