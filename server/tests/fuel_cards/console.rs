use milecairn_testing::TestConsole;
use serde_json::json;
use uuid::Uuid;

use crate::import::{STATEMENT, build_statement_card, import_statement};
use crate::support::CardTest;

const QUEUE_PATH: &str = "/staff/cards/unmatched";

async fn start_with_staff() -> (CardTest, TestConsole) {
    let test = CardTest::start().await;
    let staff = test.app.sign_in_staff().await;
    (test, staff)
}

fn get_account_path(test: &CardTest) -> String {
    format!("/staff/cards/carriers/{}", test.carrier.id)
}

async fn request_card(test: &CardTest) -> Uuid {
    let body =
        json!({ "assignment": { "truckUnit": "<b>9" }, "dailyLimitCents": 50_000, "allowedProducts": ["diesel"] });
    test.app.post(&test.carrier.owner, "/fuel/cards", body).await.get_id()
}

async fn record_repayment(test: &CardTest, staff: &TestConsole, amount: &str) -> String {
    let path = get_account_path(test);
    staff.submit_form(&path, &format!("{path}/repayments"), &[("amount", amount), ("reference", "CHK 1042")]).await
}

/// Imports the statement while no card has its digits, and returns the queued entry of $212.64.
async fn queue_statement(test: &CardTest) -> Uuid {
    import_statement(test, STATEMENT).await;
    let query = sqlx::query_scalar("SELECT id FROM card_statement_entries WHERE invoice_number = '77120'");
    query.fetch_one(&test.app.state.pool).await.unwrap()
}

#[tokio::test]
async fn request_queue_shows_the_owners_text_as_text() {
    let (test, staff) = start_with_staff().await;
    request_card(&test).await;
    assert!(staff.get_page("/staff/cards").await.contains("Truck &#60;b&#62;9"));
}

#[tokio::test]
async fn issued_card_is_approved_at_the_pump_under_its_processor_id() {
    let (test, staff) = start_with_staff().await;
    let card_id = request_card(&test).await;

    let response = staff
        .post_form(&format!("/staff/cards/{card_id}/issue"), &[("processorCardId", "card_9"), ("last4", "0009")])
        .await;

    assert_eq!(response.location, get_account_path(&test));
    let mut request = test.card.build_authorization(None);
    request.card_id = "card_9".to_owned();
    assert_eq!(test.send_authorization("evt_1", request).await["approvedCents"], 50_000);
}

#[tokio::test]
async fn issuing_refuses_a_whole_card_number_and_a_processor_id_in_use() {
    let (test, staff) = start_with_staff().await;
    let path = format!("/staff/cards/{}/issue", request_card(&test).await);

    for (processor_id, last4) in [("card_9", "7083050000000541"), (&test.card.processor_card_id, "0009")] {
        assert_eq!(staff.post_form(&path, &[("processorCardId", processor_id), ("last4", last4)]).await.status, 422);
    }
}

#[tokio::test]
async fn closing_a_card_stops_it_and_tells_the_owner_why() {
    let (test, staff) = start_with_staff().await;

    staff.post_form(&format!("/staff/cards/{}/close", test.card.id), &[("reason", "Suspected skimming")]).await;

    assert_eq!(test.authorize_amount(None).await["declineReason"], "card_closed");
    test.app.run_jobs().await;
    assert!(
        test.app
            .mailer
            .list_messages(&test.carrier.owner.email)
            .iter()
            .any(|mail| mail.body.contains("Suspected skimming"))
    );
}

#[tokio::test]
async fn credit_limit_applies_to_the_next_authorization() {
    let (test, staff) = start_with_staff().await;
    staff.post_form(&format!("{}/credit-limit", get_account_path(&test)), &[("creditLimit", "$250")]).await;
    assert_eq!(test.authorize_amount(None).await["approvedCents"], 25_000);
}

#[tokio::test]
async fn repayment_sent_twice_lowers_the_balance_once() {
    let (test, staff) = start_with_staff().await;
    test.app.spend_on_card(&test.card, 70_000).await;

    record_repayment(&test, &staff, "200").await;
    let page = record_repayment(&test, &staff, "200").await;

    assert!(page.contains("A repayment with this reference is already recorded."));
    assert_eq!(test.get_account().await["balanceCents"], 50_000);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn repayment_above_the_balance_is_refused() {
    let (test, staff) = start_with_staff().await;
    test.app.spend_on_card(&test.card, 70_000).await;
    assert!(record_repayment(&test, &staff, "700.01").await.contains("Enter an amount from $0.01 up to the balance."));
}

#[tokio::test]
async fn reversed_repayment_is_owed_again_once() {
    let (test, staff) = start_with_staff().await;
    test.app.spend_on_card(&test.card, 70_000).await;
    record_repayment(&test, &staff, "700").await;
    let id: Uuid = sqlx::query_scalar("SELECT id FROM fuel_repayments").fetch_one(&test.app.state.pool).await.unwrap();
    let path = format!("{}/repayments/{id}/reverse", get_account_path(&test));

    let statuses = [staff.post_form(&path, &[]).await.status, staff.post_form(&path, &[]).await.status];

    assert_eq!(statuses, [303, 409]);
    assert_eq!(test.get_account().await["balanceCents"], 70_000);
    test.assert_reconciled().await;
}

#[tokio::test]
async fn issued_cards_are_found_by_their_last_four_digits() {
    let (_test, staff) = start_with_staff().await;
    assert!(staff.get_page("/staff/cards/issued?q=7302").await.contains("Calloway Transport LLC"));
    assert!(staff.get_page("/staff/cards/issued?q=0000").await.contains("No cards found"));
}

#[tokio::test]
async fn queued_purchase_is_billed_once_to_the_card_that_staff_choose() {
    let (test, staff) = start_with_staff().await;
    let entry_id = queue_statement(&test).await;
    assert!(staff.get_page(QUEUE_PATH).await.contains("No card ends in 0541"));
    let card = test.app.create_card_from(&test.carrier, build_statement_card()).await;
    let path = format!("{QUEUE_PATH}/{entry_id}/assign/{}", card.id);
    assert!(staff.get_page(QUEUE_PATH).await.contains(&path));

    let statuses = [staff.post_form(&path, &[]).await.status, staff.post_form(&path, &[]).await.status];

    assert_eq!(statuses, [303, 409]);
    assert_eq!(test.get_account().await["balanceCents"], 21_264);
}

#[tokio::test]
async fn queued_purchase_cannot_go_to_a_card_with_other_digits() {
    let (test, staff) = start_with_staff().await;
    let path = format!("{QUEUE_PATH}/{}/assign/{}", queue_statement(&test).await, test.card.id);

    assert_eq!(staff.post_form(&path, &[]).await.status, 422);
    assert!(staff.get_page(QUEUE_PATH).await.contains("$212.64"));
}

#[tokio::test]
async fn dismissed_purchase_does_not_return_with_the_next_import() {
    let (test, staff) = start_with_staff().await;
    let entry_id = queue_statement(&test).await;

    staff.post_form(&format!("{QUEUE_PATH}/{entry_id}/dismiss"), &[("reason", "Another program's card")]).await;
    import_statement(&test, STATEMENT).await;

    assert!(!staff.get_page(QUEUE_PATH).await.contains("$212.64"));
}
