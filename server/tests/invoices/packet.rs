use jiff::SignedDuration;
use milecairn::audit::Actor;
use milecairn::documents::DocumentType;
use milecairn::invoices::{InvoiceStatus, mark_funded, revert_funding};
use milecairn::pdf::PdfReader;
use milecairn_testing::TestResponse;
use milecairn_testing::fixtures::debtors::DebtorFixture;
use milecairn_testing::fixtures::invoices::InvoiceFixture;
use milecairn_testing::stand_ins::SentMail;
use serde_json::json;
use uuid::Uuid;

use crate::scenario::Scenario;

fn read_first_page(pdf: Vec<u8>) -> String {
    let lines = PdfReader::open(pdf).unwrap().read_lines(0).unwrap();
    lines.into_iter().flat_map(|line| line.cells).map(|cell| cell.text).collect::<Vec<_>>().join(" ")
}

async fn get_packet(scenario: &Scenario, id: Uuid) -> TestResponse {
    scenario.app.get(&scenario.carrier.owner, &format!("/invoices/{id}/packet")).await
}

async fn list_debtor_mail(scenario: &Scenario) -> Vec<SentMail> {
    scenario.app.run_jobs().await;
    scenario.app.mailer.list_messages(&DebtorFixture::default().billing_email)
}

#[tokio::test]
async fn own_packet_has_the_carrier_address_and_no_notice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let text = read_first_page(get_packet(&scenario, id).await.bytes);
    assert!(text.contains("2210 Quarry Road") && text.contains("$2,000.00"), "{text}");
    assert!(!text.contains("assigned") && !text.contains("PO Box 4410"), "{text}");
}

#[tokio::test]
async fn packet_leaves_out_documents_that_are_not_for_the_debtor() {
    let scenario = Scenario::start().await;
    let document_types = vec![DocumentType::Other, DocumentType::Receipt];
    let id = scenario.create_invoice_from(InvoiceFixture { document_types, ..Default::default() }).await;
    assert_eq!(PdfReader::open(get_packet(&scenario, id).await.bytes).unwrap().count_pages(), 2);
}

#[tokio::test]
async fn packet_of_an_incomplete_draft_returns_422() {
    let scenario = Scenario::start().await;
    let id = scenario.post("/invoices", json!({})).await.get_id();
    get_packet(&scenario, id).await.assert_error(422, "debtor_required");
}

#[tokio::test]
async fn packet_is_unavailable_during_review() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    get_packet(&scenario, id).await.assert_error(409, "packet_unavailable");
}

#[tokio::test]
async fn packet_is_not_mailed_before_funding() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Approved).await;
    assert!(list_debtor_mail(&scenario).await.is_empty());
}

#[tokio::test]
async fn funding_mails_the_packet_with_the_notice_of_assignment() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded).await;
    let mail = list_debtor_mail(&scenario).await.remove(0);
    assert!(mail.body.contains("This notice covers this invoice only"), "{}", mail.body);
    let text = read_first_page(mail.attachment.unwrap().content);
    assert!(text.contains("sold and assigned invoice INV-1001") && text.contains("PO Box 4410"), "{text}");
}

#[tokio::test]
async fn second_funding_does_not_mail_the_packet_again() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Funded).await;
    let (mut connection, now) = (scenario.app.acquire().await, scenario.app.now());
    revert_funding(&mut connection, now, Actor::System, id).await.unwrap();
    mark_funded(&mut connection, now, Actor::System, id).await.unwrap();
    assert_eq!(list_debtor_mail(&scenario).await.len(), 1);
}

#[tokio::test]
async fn packet_mail_is_retried_after_a_failure() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded).await;
    scenario.app.mailer.set_failing(true);
    assert!(list_debtor_mail(&scenario).await.is_empty());
    scenario.app.mailer.set_failing(false);
    scenario.app.clock.advance_time(SignedDuration::from_mins(1));
    assert_eq!(list_debtor_mail(&scenario).await.len(), 1);
}

#[tokio::test]
async fn mail_sent_again_after_a_lost_commit_has_the_same_id() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded).await;
    scenario.app.run_jobs().await;
    let undo_commits =
        "UPDATE invoices SET packet_mailed_at = NULL; UPDATE jobs SET status = 'pending', run_after = DEFAULT";
    sqlx::raw_sql(undo_commits).execute(&scenario.app.state.pool).await.unwrap();

    let packets = list_debtor_mail(&scenario).await;

    let notices = scenario.app.mailer.list_messages(&scenario.carrier.owner.email);
    assert_eq!((packets.len(), notices.len()), (2, 2));
    assert_eq!((packets[0].id, notices[0].id), (packets[1].id, notices[1].id));
    assert_ne!(packets[0].id, notices[0].id);
}
