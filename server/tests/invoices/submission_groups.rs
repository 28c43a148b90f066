//! Submissions that share a transaction.

use futures_util::future::join_all;
use milecairn::carriers::lock_carrier;
use milecairn::invoices::{
    InvoiceStatus, PendingSubmission, SubmitRequest, fetch_invoice_record, list_submissions, submit_invoices,
};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;
use tokio::join;

async fn create_submission(app: &TestApp, carrier: &TestCarrier, fixture: InvoiceFixture) -> PendingSubmission {
    let invoice_id = create_invoice_from(app, carrier, fixture).await;
    PendingSubmission { owner: carrier.to_owner(), invoice_id, request: SubmitRequest::default() }
}

async fn create_ready_submission(app: &TestApp) -> PendingSubmission {
    create_submission(app, &app.create_carrier().await, InvoiceFixture::default()).await
}

/// Submits one group, and returns the stored status of each of its invoices.
async fn submit_group(app: &TestApp, submissions: &[PendingSubmission]) -> Vec<InvoiceStatus> {
    let mut transaction = app.begin().await;
    submit_invoices(&mut transaction, app.now(), submissions).await.unwrap();
    transaction.commit().await.unwrap();
    let mut statuses = Vec::new();
    for submission in submissions {
        statuses.push(fetch_invoice_record(&mut *app.acquire().await, submission.invoice_id).await.unwrap().status);
    }
    statuses
}

#[tokio::test]
async fn group_stores_each_invoice_with_its_own_amounts_documents_and_actor() {
    let app = TestApp::start().await;
    let mut submissions = Vec::new();
    for amount_cents in [200_000, 185_050] {
        let fixture = InvoiceFixture { amount_cents, ..Default::default() };
        submissions.push(create_submission(&app, &app.create_carrier().await, fixture).await);
    }

    submit_group(&app, &submissions).await;

    let mut connection = app.acquire().await;
    for (submission, expected_advance_cents) in submissions.iter().zip([194_000_i64, 179_499]) {
        let stored = sqlx::query_as(
            "SELECT advance_cents, actor_id FROM invoices JOIN audit_log ON subject_id = invoices.id
             WHERE invoices.id = $1 AND action = 'invoice.submitted'",
        );
        let stored = stored.bind(submission.invoice_id).fetch_all(&mut *connection).await.unwrap();
        assert_eq!([(expected_advance_cents, submission.owner.user_id)], *stored);
        let record = fetch_invoice_record(&mut connection, submission.invoice_id).await.unwrap();
        let snapshots = list_submissions(&mut connection, submission.invoice_id).await.unwrap();
        assert_eq!(snapshots[0].document_ids, record.document_ids);
    }
}

#[tokio::test]
async fn group_skips_a_blocked_draft_and_writes_the_others() {
    let app = TestApp::start().await;
    let fixture = InvoiceFixture { document_types: Vec::new(), ..Default::default() };
    let blocked = create_submission(&app, &app.create_carrier().await, fixture).await;
    let ready = create_ready_submission(&app).await;

    assert_eq!(submit_group(&app, &[blocked, ready]).await, [InvoiceStatus::Draft, InvoiceStatus::Submitted]);
}

#[tokio::test]
async fn group_writes_one_invoice_per_carrier() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let first = create_submission(&app, &carrier, InvoiceFixture::default()).await;
    let second = create_submission(&app, &carrier, InvoiceFixture::default()).await;

    assert_eq!(submit_group(&app, &[first, second]).await, [InvoiceStatus::Submitted, InvoiceStatus::Draft]);
}

#[tokio::test]
async fn group_does_not_submit_the_invoice_of_another_member() {
    let app = TestApp::start().await;
    let (first, second) = (create_ready_submission(&app).await, create_ready_submission(&app).await);
    let swapped =
        [PendingSubmission { owner: second.owner, ..first }, PendingSubmission { owner: first.owner, ..second }];

    assert_eq!(submit_group(&app, &swapped).await, [InvoiceStatus::Draft, InvoiceStatus::Draft]);
}

#[tokio::test]
async fn group_skips_a_carrier_that_another_transaction_has_locked() {
    let app = TestApp::start().await;
    let (locked, ready) = (create_ready_submission(&app).await, create_ready_submission(&app).await);
    let mut transaction = app.begin().await;
    lock_carrier(&mut transaction, locked.owner.carrier_id).await.unwrap();

    assert_eq!(submit_group(&app, &[locked, ready]).await, [InvoiceStatus::Draft, InvoiceStatus::Submitted]);
}

#[tokio::test]
async fn request_waits_for_the_lock_of_its_carrier() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let path = format!("/invoices/{}/submit", create_invoice_from(&app, &carrier, InvoiceFixture::default()).await);
    let mut transaction = app.begin().await;
    lock_carrier(&mut transaction, carrier.id).await.unwrap();

    let (response, ()) = join!(app.post(&carrier.owner, &path, json!({})), app.commit_when_blocking(transaction));

    assert_eq!(response.assert_success()["status"], "submitted");
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_invoice() {
    let app = TestApp::start().await;
    let mut drafts = Vec::new();
    for _ in 0..12 {
        let carrier = app.create_carrier().await;
        drafts.push((create_invoice_from(&app, &carrier, InvoiceFixture::default()).await, carrier));
    }

    let submitted_ids = join_all(drafts.iter().map(async |(id, carrier)| {
        app.post(&carrier.owner, &format!("/invoices/{id}/submit"), json!({})).await.get_id()
    }));

    assert_eq!(submitted_ids.await, drafts.iter().map(|(id, _)| *id).collect::<Vec<_>>());
}
