use milecairn::audit::Actor;
use milecairn::debtors::{self, BillingAddress, CreditGrade, DebtorIdentity};
use milecairn::pagination::PageQuery;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use serde_json::json;

use crate::setup::*;

const ACTOR: Actor = Actor::System;

#[tokio::test]
async fn review_shows_a_private_debtor_to_every_carrier() {
    let (app, carrier) = start_with_carrier().await;
    let debtor_id = create_private_debtor(&app, &carrier, json!({ "name": "Fennick" })).await;

    debtors::review_debtor(&mut *app.acquire().await, app.now(), ACTOR, debtor_id).await.unwrap();

    assert_eq!(search_names(&app, &app.create_carrier().await, "fennick").await, ["Fennick"]);
}

#[tokio::test]
async fn review_refuses_a_second_shared_debtor_with_one_mc_number() {
    let (app, carrier) = start_with_carrier().await;
    let body = json!({ "name": "Fennick", "mcNumber": "1234" });
    let first_id = create_private_debtor(&app, &carrier, body.clone()).await;
    let second_id = create_private_debtor(&app, &app.create_carrier().await, body).await;
    let mut connection = app.acquire().await;
    debtors::review_debtor(&mut connection, app.now(), ACTOR, first_id).await.unwrap();

    let error = debtors::review_debtor(&mut connection, app.now(), ACTOR, second_id).await.unwrap_err();

    assert_eq!(error.code, "debtor_number_taken");
}

#[tokio::test]
async fn the_review_list_holds_only_private_debtors() {
    let (app, carrier) = start_with_carrier().await;
    create_approved_debtor(&app).await;
    let debtor_id = create_private_debtor(&app, &carrier, json!({ "name": "Fennick" })).await;

    let page = debtors::list_debtors_awaiting_review(&mut *app.acquire().await, &PageQuery::default()).await.unwrap();

    assert_eq!(page.map(|debtor| debtor.id).items, [debtor_id]);
}

#[tokio::test]
async fn a_private_debtor_cannot_be_approved() {
    let (app, carrier) = start_with_carrier().await;
    let debtor_id = create_private_debtor(&app, &carrier, json!({ "name": "Fennick" })).await;

    let result = debtors::set_debtor_approval(&mut *app.acquire().await, app.now(), ACTOR, debtor_id, true).await;

    assert_eq!(result.unwrap_err().code, "debtor_not_reviewed");
}

#[tokio::test]
async fn a_renamed_debtor_is_found_by_its_new_name() {
    let (app, carrier) = start_with_carrier().await;
    let debtor_id = create_approved_debtor(&app).await.id;
    let identity = DebtorIdentity { name: "Wrenfall Express".to_owned(), ..Default::default() };

    debtors::update_debtor_identity(&mut *app.acquire().await, app.now(), ACTOR, debtor_id, &identity).await.unwrap();

    assert_eq!(search_names(&app, &carrier, "wrenfal express").await, ["Wrenfall Express"]);
}

#[tokio::test]
async fn grading_refuses_negative_days_to_pay() {
    let (app, _) = start_with_carrier().await;
    let debtor_id = create_approved_debtor(&app).await.id;

    let result =
        debtors::set_debtor_grade(&mut *app.acquire().await, app.now(), ACTOR, debtor_id, CreditGrade::A, Some(-1))
            .await;

    assert_eq!(result.unwrap_err().details["fields"]["daysToPay"], "out_of_range");
}

#[tokio::test]
async fn a_changed_billing_address_is_unverified() {
    let (app, _) = start_with_carrier().await;
    let debtor_id = create_approved_debtor(&app).await.id;
    let address = BillingAddress { email: "ap@elsewhere.example".to_owned(), postal_address: None };

    debtors::set_billing_address(&mut *app.acquire().await, app.now(), ACTOR, debtor_id, &address).await.unwrap();

    assert_eq!(read_record(&app, debtor_id).await.billing_verified_at, None);
}

#[tokio::test]
async fn verification_refuses_an_address_other_than_the_one_that_staff_saw() {
    let (app, _) = start_with_carrier().await;
    let debtor_id = create_approved_debtor(&app).await.id;

    let result =
        debtors::verify_billing_address(&mut *app.acquire().await, app.now(), ACTOR, debtor_id, "old@broker.example")
            .await;

    assert_eq!(result.unwrap_err().code, "billing_address_changed");
}
