use milecairn::invoices::{self, InvoiceRecord, InvoiceStatus, RejectReason, SubmitRequest};
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_approved_debtor, create_debtor_from};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from, create_invoice_in_status};
use milecairn_testing::{ConsoleResponse, TestApp, TestCarrier, TestConsole};
use uuid::Uuid;

use crate::assert_contains;

async fn submit_in_zone(app: &TestApp, time_zone: &str) -> Uuid {
    let fixture = CarrierFixture { time_zone: time_zone.to_owned(), ..Default::default() };
    create_invoice_in_status(app, &app.create_carrier_from(fixture).await, InvoiceStatus::Submitted).await
}

async fn submit_to_debtor(app: &TestApp, carrier: &TestCarrier, debtor_id: Uuid) -> Uuid {
    let fixture = InvoiceFixture {
        status: InvoiceStatus::Submitted,
        debtor_id: Some(debtor_id),
        load_ref: "LD-1".to_owned(),
        ..Default::default()
    };
    create_invoice_from(app, carrier, fixture).await
}

async fn fetch_invoice(app: &TestApp, invoice_id: Uuid) -> InvoiceRecord {
    invoices::fetch_invoice_record(&mut *app.acquire().await, invoice_id).await.unwrap()
}

async fn approve(staff: &TestConsole, invoice_id: Uuid) -> ConsoleResponse {
    staff.post_form(&format!("/staff/invoices/{invoice_id}/approve"), &[("version", "1")]).await
}

#[tokio::test]
async fn queue_is_ordered_by_time_left_to_the_cutoff() {
    let app = TestApp::start().await;
    app.clock.set_time_from_text("2027-01-12T13:30:00-06:00");
    let past_cutoff = submit_in_zone(&app, "America/New_York").await;
    let pacific = submit_in_zone(&app, "America/Los_Angeles").await;
    let central = submit_in_zone(&app, "America/Chicago").await;

    let page = app.sign_in_staff().await.get_page("/staff/review").await;

    let offsets = [central, pacific, past_cutoff].map(|id| page.rfind(&id.to_string()).unwrap());
    assert!(offsets.is_sorted(), "{offsets:?}");
}

#[tokio::test]
async fn zones_with_the_same_cutoff_are_ordered_together_by_submission() {
    let app = TestApp::start().await;
    let mut invoice_ids = Vec::new();
    for time_zone in ["America/New_York", "America/Detroit", "America/New_York"] {
        invoice_ids.push(submit_in_zone(&app, time_zone).await);
    }

    let page = app.sign_in_staff().await.get_page("/staff/review").await;

    assert!(invoice_ids.iter().map(|id| page.rfind(&id.to_string()).unwrap()).is_sorted());
}

#[tokio::test]
async fn next_page_link_continues_the_queue() {
    let app = TestApp::start().await;
    // Submitted earlier, with a later cut-off.
    let second = submit_in_zone(&app, "America/Denver").await;
    let first = submit_in_zone(&app, "America/Chicago").await;
    let staff = app.sign_in_staff().await;
    let first_page = staff.get_page("/staff/review?limit=1").await;
    let cursor = first_page.split("cursor=").nth(1).unwrap().split('"').next().unwrap();

    let second_page = staff.get_page(&format!("/staff/review?limit=1&cursor={cursor}")).await;

    assert_contains(&second_page, &second.to_string());
    assert!(!second_page.contains(&first.to_string()));
}

#[tokio::test]
async fn opening_an_invoice_changes_nothing() {
    let app = TestApp::start().await;
    let invoice_id = submit_in_zone(&app, "America/Chicago").await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/invoices/{invoice_id}")).await;

    assert_contains(&page, "$1,940.00");
    assert_eq!(fetch_invoice(&app, invoice_id).await.status, InvoiceStatus::Submitted);
}

#[tokio::test]
async fn invoice_page_shows_what_the_debtor_already_owes() {
    let app = TestApp::start().await;
    let (carrier, debtor) = (app.create_carrier().await, create_approved_debtor(&app).await);
    let funded = InvoiceFixture {
        status: InvoiceStatus::Funded,
        debtor_id: Some(debtor.id),
        amount_cents: 123_400,
        ..Default::default()
    };
    create_invoice_from(&app, &carrier, funded).await;
    let invoice_id = submit_to_debtor(&app, &carrier, debtor.id).await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/invoices/{invoice_id}")).await;

    assert_contains(&page, "Owes $1,234.00 on 1 open invoice");
}

#[tokio::test]
async fn invoice_page_flags_the_same_load_from_another_carrier() {
    let app = TestApp::start().await;
    let debtor = create_approved_debtor(&app).await;
    submit_to_debtor(&app, &app.create_carrier().await, debtor.id).await;
    let invoice_id = submit_to_debtor(&app, &app.create_carrier().await, debtor.id).await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/invoices/{invoice_id}")).await;

    assert_contains(&page, "Another carrier invoiced the same load");
}

#[tokio::test]
async fn approval_goes_to_the_next_invoice_and_then_to_the_queue() {
    let app = TestApp::start().await;
    let first = submit_in_zone(&app, "America/Chicago").await;
    let second = submit_in_zone(&app, "America/Denver").await;
    let staff = app.sign_in_staff().await;

    assert_eq!(approve(&staff, first).await.location, format!("/staff/invoices/{second}"));
    assert_eq!(approve(&staff, second).await.location, "/staff/review");
    assert_eq!(fetch_invoice(&app, first).await.status, InvoiceStatus::Approved);
}

#[tokio::test]
async fn skip_goes_to_the_next_invoice() {
    let app = TestApp::start().await;
    let first = submit_in_zone(&app, "America/Chicago").await;
    let second = submit_in_zone(&app, "America/Denver").await;

    let response = app.sign_in_staff().await.get(&format!("/staff/invoices/{first}/next")).await;

    assert_eq!(response.location, format!("/staff/invoices/{second}"));
}

#[tokio::test]
async fn one_of_two_simultaneous_approvals_wins() {
    let app = TestApp::start().await;
    let invoice_id = submit_in_zone(&app, "America/Chicago").await;
    let (staff, colleague) = (app.sign_in_staff().await, app.sign_in_staff().await);

    let (first, second) = tokio::join!(approve(&staff, invoice_id), approve(&colleague, invoice_id));

    assert_eq!((first.status.min(second.status), first.status.max(second.status)), (303, 409));
}

#[tokio::test]
async fn approval_of_a_version_that_was_since_resubmitted_is_refused() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let invoice_id = create_invoice_in_status(&app, &carrier, InvoiceStatus::Withdrawn).await;
    let (mut connection, owner) = (app.acquire().await, carrier.to_owner());
    invoices::reopen_invoice(&mut connection, app.now(), owner, invoice_id).await.unwrap();
    invoices::submit_invoice(&mut connection, app.now(), owner, invoice_id, SubmitRequest::default()).await.unwrap();

    let response = approve(&app.sign_in_staff().await, invoice_id).await;

    assert_eq!(response.status, 409);
}

#[tokio::test]
async fn blocked_approval_names_the_cause_and_leaves_the_invoice_submitted() {
    let app = TestApp::start().await;
    let debtor = create_debtor_from(&app, DebtorFixture { is_billing_verified: false, ..Default::default() }).await;
    let invoice_id = submit_to_debtor(&app, &app.create_carrier().await, debtor.id).await;

    let response = approve(&app.sign_in_staff().await, invoice_id).await;

    assert_contains(&response.body, "billing address is not verified");
    assert_eq!(fetch_invoice(&app, invoice_id).await.status, InvoiceStatus::Submitted);
}

#[tokio::test]
async fn rejection_stores_its_reason_and_document() {
    let app = TestApp::start().await;
    let invoice_id = submit_in_zone(&app, "America/Chicago").await;
    let document_id = fetch_invoice(&app, invoice_id).await.document_ids[0];
    let fields = [("version", "1"), ("reason", "signature_missing"), ("documentId", &document_id.to_string())];

    app.sign_in_staff().await.post_form(&format!("/staff/invoices/{invoice_id}/reject"), &fields).await;

    let invoice = fetch_invoice(&app, invoice_id).await;
    assert_eq!(invoice.reject_reason, Some(RejectReason::SignatureMissing));
    assert_eq!(invoice.reject_document_id, Some(document_id));
}

#[tokio::test]
async fn refused_rejection_keeps_the_typed_note() {
    let app = TestApp::start().await;
    let page_path = format!("/staff/invoices/{}", submit_in_zone(&app, "America/Chicago").await);
    let fields = [("version", "1"), ("reason", ""), ("note", "Page two is blank")];

    let page = app.sign_in_staff().await.submit_form(&page_path, &format!("{page_path}/reject"), &fields).await;

    assert_contains(&page, "Page two is blank</textarea>");
    assert_contains(&page, "Fill this in.");
}

#[tokio::test]
async fn invoice_page_warns_that_the_advance_to_an_unverified_account_will_be_held() {
    let app = TestApp::start().await;
    let invoice_id = submit_in_zone(&app, "America/Chicago").await;
    sqlx::query("UPDATE bank_accounts SET status = 'unverified'").execute(&app.state.pool).await.unwrap();

    let page = app.sign_in_staff().await.get_page(&format!("/staff/invoices/{invoice_id}")).await;

    assert_contains(&page, "The bank account is not verified, so the advance will be held.");
}
