//! Records in the states in which the console offers each of its forms.

use milecairn::ach::{ExportScope, export_file};
use milecairn::audit::Actor;
use milecairn::carriers::CarrierStatus;
use milecairn::imports::ImportKind;
use milecairn::invoices::InvoiceStatus;
use milecairn::payouts::{TransferMethod, start_transfer};
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_approved_debtor, create_debtor_from};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from, create_invoice_in_status};
use milecairn_testing::fixtures::payouts::{ReturnEntry, pay_invoice, write_return_file};
use milecairn_testing::{TestApp, TestCarrier, TestConsole};
use serde_json::json;

use crate::scenario::Scenario;

pub async fn start_console() -> (TestApp, TestConsole) {
    let Scenario { app, carrier, .. } = Scenario::create().await;
    add_carriers_and_debtors(&app).await;
    add_payouts(&app, &carrier).await;
    add_payments(&app, &carrier).await;
    add_requests(&app, &carrier).await;
    add_unmatched_imports(&app).await;
    app.create_staff().await;
    let staff = app.sign_in_staff().await;
    (app, staff)
}

async fn add_carriers_and_debtors(app: &TestApp) {
    app.create_carrier_with_status(CarrierStatus::Pending).await;
    let fixture = DebtorFixture { is_approved: false, is_billing_verified: false, ..Default::default() };
    create_debtor_from(app, fixture).await;
}

/// One in an ACH file, one in a started wire, and one due.
async fn add_payouts(app: &TestApp, carrier: &TestCarrier) {
    create_invoice_in_status(app, carrier, InvoiceStatus::InReview).await;
    create_invoice_in_status(app, carrier, InvoiceStatus::Approved).await;
    let (settings, cipher) = (&app.state.settings, &app.state.cipher);
    let mut transaction = app.begin().await;
    export_file(&mut transaction, app.now(), Actor::System, settings, cipher, ExportScope::AllDuePayouts)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    let invoice_id = create_invoice_in_status(app, carrier, InvoiceStatus::Approved).await;
    let mut transaction = app.begin().await;
    let payout_query = sqlx::query_scalar("SELECT id FROM payouts WHERE invoice_id = $1").bind(invoice_id);
    let payout_id = payout_query.fetch_one(&mut *transaction).await.unwrap();
    start_transfer(&mut transaction, app.now(), Actor::System, payout_id, TransferMethod::Wire).await.unwrap();
    transaction.commit().await.unwrap();

    create_invoice_in_status(app, carrier, InvoiceStatus::Approved).await;
}

/// From one debtor: one short of its invoice, and one over it.
async fn add_payments(app: &TestApp, carrier: &TestCarrier) {
    let debtor_id = Some(create_approved_debtor(app).await.id);
    for amount_cents in [150_000, 400_000] {
        let fixture = InvoiceFixture { status: InvoiceStatus::Funded, debtor_id, ..Default::default() };
        let invoice_id = create_invoice_from(app, carrier, fixture).await;
        let mut transaction = app.begin().await;
        pay_invoice(&mut transaction, app.now(), invoice_id, amount_cents).await.unwrap();
        transaction.commit().await.unwrap();
    }
}

async fn add_requests(app: &TestApp, carrier: &TestCarrier) {
    let card = json!({ "assignment": { "truckUnit": "7" }, "dailyLimitCents": 50_000, "allowedProducts": ["diesel"] });
    app.post(&carrier.owner, "/fuel/cards", card).await.assert_success();
    let closing_carrier = app.create_carrier().await;
    app.post(&closing_carrier.owner, "/carrier/closure-request", json!({})).await.assert_success();
}

async fn add_unmatched_imports(app: &TestApp) {
    let entry = ReturnEntry {
        code: "R03",
        original_trace_number: "123456789999999",
        amount_cents: 100,
        receiver_name: "UNKNOWN",
        corrected_data: "",
    };
    app.import_file(ImportKind::AchReturns, write_return_file(&[entry])).await;
    app.import_file(ImportKind::CardTransactions, include_str!("../fuel_cards/fixtures/statement.csv")).await;
}
