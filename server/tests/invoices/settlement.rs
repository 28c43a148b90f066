use milecairn::audit::Actor;
use milecairn::debtor_payments::{ShortfallDisposition, close_invoice_short};
use milecairn::invoices::{InvoiceStatus, mark_funded, reverse_debtor_payment, revert_funding};
use milecairn_testing::fixtures::payouts::pay_invoice;
use serde_json::json;

use crate::scenario::{Scenario, list_field};

#[tokio::test]
async fn every_change_is_on_the_timeline_and_in_the_audit_log() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::PaidByDebtor).await;
    let expected = ["created", "submitted", "review_started", "approved", "funded", "paid_by_debtor"];
    assert_eq!(list_field(&scenario.get_invoice(id).await["timeline"], "kind"), expected);
    let actions: Vec<String> = sqlx::query_scalar(
        "SELECT action FROM audit_log WHERE subject_id = $1 AND action LIKE 'invoice.%' ORDER BY id",
    )
    .bind(id)
    .fetch_all(&scenario.app.state.pool)
    .await
    .unwrap();
    assert_eq!(actions, expected.map(|kind| format!("invoice.{kind}")));
}

#[tokio::test]
async fn paid_advance_funds_the_invoice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Approved).await;
    scenario.app.clock.set_time_from_text("2027-01-12T19:42:00Z");
    scenario.advance_invoice(id).await.unwrap();
    let invoice = scenario.get_invoice(id).await;
    assert_eq!([&invoice["status"], &invoice["fundedAt"]], ["funded", "2027-01-12T19:42:00Z"]);
}

#[tokio::test]
async fn funding_is_mailed_to_the_owner() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded).await;
    scenario.app.run_jobs().await;
    let mail = &scenario.app.mailer.list_messages(&scenario.carrier.owner.email)[0];
    assert_eq!(mail.subject, "Invoice INV-1001 is funded: $1,940.00");
}

#[tokio::test]
async fn returned_advance_moves_funded_back_to_approved() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Funded).await;
    revert_funding(&mut *scenario.app.acquire().await, scenario.app.now(), Actor::System, id).await.unwrap();
    let invoice = scenario.get_invoice(id).await;
    assert_eq!([&invoice["status"], &invoice["fundedAt"]], [&json!("approved"), &json!(null)]);
}

#[tokio::test]
async fn no_payout_changes_paid_by_debtor() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::PaidByDebtor).await;
    let (mut connection, now) = (scenario.app.acquire().await, scenario.app.now());
    revert_funding(&mut connection, now, Actor::System, id).await.unwrap();
    assert_eq!(scenario.get_invoice(id).await["status"], "paid_by_debtor");
    mark_funded(&mut connection, now, Actor::System, id).await.unwrap();
    assert_eq!(scenario.get_invoice(id).await["status"], "paid_by_debtor");
}

#[tokio::test]
async fn reversed_payment_reopens_the_invoice_as_funded() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::PaidByDebtor).await;
    reverse_debtor_payment(&mut *scenario.app.acquire().await, scenario.app.now(), Actor::System, id).await.unwrap();
    assert_eq!(scenario.get_invoice(id).await["status"], "funded");
}

#[tokio::test]
async fn reversed_payment_reopens_as_approved_while_the_advance_is_unpaid() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Approved).await;
    let (mut connection, now) = (scenario.app.acquire().await, scenario.app.now());
    pay_invoice(&mut connection, now, id, 200_000).await.unwrap();
    reverse_debtor_payment(&mut connection, now, Actor::System, id).await.unwrap();
    assert_eq!(scenario.get_invoice(id).await["status"], "approved");
}

#[tokio::test]
async fn timeline_says_when_an_invoice_was_never_paid() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Funded).await;
    let (mut connection, now) = (scenario.app.acquire().await, scenario.app.now());
    close_invoice_short(&mut connection, now, Actor::System, id, 200_000, ShortfallDisposition::WriteOff)
        .await
        .unwrap();
    let invoice = scenario.get_invoice(id).await;
    assert_eq!(list_field(&invoice["timeline"], "kind").last(), Some(&"closed_unpaid"));
    assert_eq!(invoice["shortfallCents"], 200_000);
}
