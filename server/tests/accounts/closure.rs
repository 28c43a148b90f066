use milecairn::audit::Actor;
use milecairn::carriers::close_carrier;
use milecairn::error::ApiResult;
use milecairn::invoices::InvoiceStatus;
use milecairn::team::accept_invitation;
use milecairn_testing::fixtures::fuel_cards::{CardFixture, TestCard};
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::{Value, json};

async fn request_closure(app: &TestApp, carrier: &TestCarrier) {
    app.post(&carrier.owner, "/carrier/closure-request", json!({})).await.assert_success();
}

async fn close_as_staff(app: &TestApp, carrier: &TestCarrier) -> ApiResult<()> {
    let mut transaction = app.begin().await;
    close_carrier(&mut transaction, app.now(), Actor::System, carrier.id).await?;
    Ok(transaction.commit().await?)
}

async fn get_card_status(app: &TestApp, carrier: &TestCarrier, card: &TestCard) -> Value {
    let cards = app.get(&carrier.owner, "/fuel/cards").await.json["cards"].clone();
    cards.as_array().unwrap().iter().find(|item| item["id"] == json!(card.id)).unwrap()["status"].clone()
}

#[tokio::test]
async fn closure_request_locks_the_cards() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let card = app.create_card(&carrier).await;

    request_closure(&app, &carrier).await;

    assert_eq!(get_card_status(&app, &carrier, &card).await, "locked");
}

#[tokio::test]
async fn deleting_a_driver_locks_their_card() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let fixture = CardFixture { user_id: Some(driver.id), truck_unit: None, ..Default::default() };
    let card = app.create_card_from(&carrier, fixture).await;

    app.delete(&driver, "/me").await.assert_success();

    assert_eq!(get_card_status(&app, &carrier, &card).await, "locked");
}

#[tokio::test]
async fn closing_is_refused_while_an_invoice_is_open() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    create_invoice_in_status(&app, &carrier, InvoiceStatus::Funded).await;
    request_closure(&app, &carrier).await;

    assert_eq!(close_as_staff(&app, &carrier).await.unwrap_err().code, "carrier_has_open_items");
}

#[tokio::test]
async fn closing_is_refused_while_fuel_is_owed() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    app.spend_on_card(&app.create_card(&carrier).await, 100).await;
    request_closure(&app, &carrier).await;

    assert_eq!(close_as_staff(&app, &carrier).await.unwrap_err().code, "carrier_has_open_items");
}

#[tokio::test]
async fn closing_is_refused_after_the_owner_cancels_the_request() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    request_closure(&app, &carrier).await;

    app.delete(&carrier.owner, "/carrier/closure-request").await.assert_success();

    assert_eq!(close_as_staff(&app, &carrier).await.unwrap_err().code, "closure_not_requested");
}

#[tokio::test]
async fn closing_signs_out_the_owner_and_the_drivers() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let driver = app.create_driver(&carrier).await;
    request_closure(&app, &carrier).await;

    close_as_staff(&app, &carrier).await.unwrap();

    assert_eq!((app.get(&carrier.owner, "/me").await.status, app.get(&driver, "/me").await.status), (401, 401));
}

#[tokio::test]
async fn closing_removes_a_driver_who_accepts_at_the_same_time() {
    let app = TestApp::start().await;
    let (carrier, driver) = (app.create_carrier().await, app.create_user().await);
    app.post(&carrier.owner, "/team/invitations", json!({ "email": driver.email })).await.assert_success();
    let invitation_id = app.get(&driver, "/me/invitations").await.json[0]["id"].as_str().unwrap().parse().unwrap();
    request_closure(&app, &carrier).await;
    let mut acceptance = app.begin().await;
    accept_invitation(&mut acceptance, app.now(), driver.id, invitation_id).await.unwrap();

    let (closure, ()) = tokio::join!(close_as_staff(&app, &carrier), app.commit_when_blocking(acceptance));

    closure.unwrap();
    app.get(&driver, "/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn closing_keeps_the_ledger_and_its_invoices() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    create_invoice_in_status(&app, &carrier, InvoiceStatus::PaidByDebtor).await;
    request_closure(&app, &carrier).await;

    close_as_staff(&app, &carrier).await.unwrap();

    let has_records: bool =
        sqlx::query_scalar("SELECT EXISTS (SELECT FROM ledger_transactions JOIN invoices ON invoices.id = invoice_id)")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();
    assert!(has_records);
}
