use milecairn_testing::fixtures::debtors::create_approved_debtor;
use serde_json::json;

use crate::setup::*;

#[tokio::test]
async fn a_new_debtor_is_unknown_and_not_approved_whatever_the_request_says() {
    let (app, carrier) = start_with_carrier().await;
    let body = json!({ "name": " Fennick  Shipping ", "mcNumber": "MC-001234", "approved": true, "creditGrade": "A" });

    let response = app.post(&carrier.owner, "/debtors", body).await;

    assert_eq!(response.status, 201);
    assert_eq!(response.json["name"], "Fennick Shipping");
    assert_eq!(response.json["mcNumber"], "1234");
    assert_eq!(response.json["creditGrade"], "unknown");
    assert_eq!(response.json["approved"], false);
}

#[tokio::test]
async fn another_carrier_cannot_find_read_or_check_a_private_debtor() {
    let (app, carrier) = start_with_carrier().await;
    let other_carrier = app.create_carrier().await;
    let debtor_id = create_private_debtor(&app, &carrier, json!({ "name": "Fennick", "mcNumber": "1234" })).await;

    for text in ["fennick", "fenick", "1234"] {
        assert!(search_names(&app, &other_carrier, text).await.is_empty(), "q={text}");
    }
    app.get(&other_carrier.owner, &format!("/debtors/{debtor_id}")).await.assert_error(404, "debtor_not_found");
    check_credit(&app, &other_carrier, debtor_id).await.assert_error(404, "debtor_not_found");
}

#[tokio::test]
async fn two_carriers_can_each_create_the_same_mc_number() {
    let (app, carrier) = start_with_carrier().await;
    let other_carrier = app.create_carrier().await;
    let body = json!({ "name": "Fennick", "mcNumber": "1234" });

    let first_id = create_private_debtor(&app, &carrier, body.clone()).await;

    assert_ne!(create_private_debtor(&app, &other_carrier, body).await, first_id);
}

#[tokio::test]
async fn concurrent_equal_requests_create_one_debtor() {
    let (app, carrier) = start_with_carrier().await;
    let create_debtor = || create_private_debtor(&app, &carrier, json!({ "name": "Fennick" }));

    let (first_id, second_id) = tokio::join!(create_debtor(), create_debtor());

    assert_eq!(first_id, second_id);
}

#[tokio::test]
async fn returns_409_with_the_shared_debtor_that_has_the_mc_number() {
    let (app, carrier) = start_with_carrier().await;
    let shared = create_approved_debtor(&app).await;

    let response =
        app.post(&carrier.owner, "/debtors", json!({ "name": "Fennick", "mcNumber": shared.mc_number })).await;

    response.assert_error(409, "debtor_exists");
    assert_eq!(response.json["details"]["debtor"]["id"], json!(shared.id));
}

#[tokio::test]
async fn reports_every_invalid_field() {
    let (app, carrier) = start_with_carrier().await;
    let body = json!({ "name": "a\0b", "mcNumber": "123456789", "dotNumber": "x", "billingEmail": "ap@" });

    let response = app.post(&carrier.owner, "/debtors", body).await;

    response.assert_field_error("name", "text_invalid");
    response.assert_field_error("mcNumber", "mc_number_invalid");
    response.assert_field_error("dotNumber", "dot_number_invalid");
    response.assert_field_error("billingEmail", "email_invalid");
}

#[tokio::test]
async fn refuses_a_name_that_no_search_could_find() {
    let (app, carrier) = start_with_carrier().await;
    app.post(&carrier.owner, "/debtors", json!({ "name": "--" })).await.assert_field_error("name", "text_invalid");
}

#[tokio::test]
async fn a_carrier_is_limited_to_50_new_debtors_a_day() {
    let (app, carrier) = start_with_carrier().await;
    for number in 0..50 {
        create_private_debtor(&app, &carrier, json!({ "name": format!("Broker {number}") })).await;
    }

    let response = app.post(&carrier.owner, "/debtors", json!({ "name": "One more" })).await;

    response.assert_error(429, "too_many_debtors");
}
