//! Each race runs several times, so that both orders are likely to occur.

use milecairn::documents::DocumentType;
use milecairn::invoices::{InvoiceStatus, list_submissions};
use serde_json::json;
use tokio::join;
use uuid::Uuid;

use crate::scenario::Scenario;

const ROUND_COUNT: usize = 4;

fn sort_statuses(mut statuses: [u16; 2]) -> [u16; 2] {
    statuses.sort_unstable();
    statuses
}

#[tokio::test]
async fn withdraw_and_review_have_one_winner() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
        let (withdrawal, review) = join!(scenario.post_action(id, "withdraw"), scenario.advance_invoice(id));
        let expected = if review.is_ok() { (409, "in_review") } else { (200, "withdrawn") };
        assert_eq!((withdrawal.status, scenario.get_invoice(id).await["status"].as_str().unwrap()), expected);
    }
}

#[tokio::test]
async fn two_approvals_create_one_advance() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let id = scenario.create_invoice(InvoiceStatus::InReview).await;
        let (first, second) = join!(scenario.approve_invoice(id), scenario.approve_invoice(id));
        assert_ne!(first.is_ok(), second.is_ok());
        assert_eq!(scenario.get_invoice(id).await["payouts"].as_array().unwrap().len(), 1);
    }
}

#[tokio::test]
async fn two_submits_of_one_draft_make_one_submission() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let id = scenario.create_invoice(InvoiceStatus::Draft).await;
        let (first, second) = join!(scenario.post_action(id, "submit"), scenario.post_action(id, "submit"));
        assert_eq!([first.status, second.status], [200, 200]);
        assert_eq!(list_submissions(&mut *scenario.app.acquire().await, id).await.unwrap().len(), 1);
    }
}

#[tokio::test]
async fn two_drafts_of_one_load_have_one_winner() {
    let scenario = Scenario::start().await;
    for round in 0..ROUND_COUNT {
        let create_draft = |prefix| {
            scenario.create_draft(json!({ "number": format!("{prefix}{round}"), "loadRef": format!("L{round}") }))
        };
        let (first_id, second_id) = (create_draft("A").await, create_draft("B").await);
        let (first, second) =
            join!(scenario.post_action(first_id, "submit"), scenario.post_action(second_id, "submit"));
        assert_eq!(sort_statuses([first.status, second.status]), [200, 422]);
    }
}

#[tokio::test]
async fn two_creates_with_one_id_make_one_draft() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let body = json!({ "id": Uuid::now_v7() });
        let (first, second) = join!(scenario.post("/invoices", body.clone()), scenario.post("/invoices", body));
        assert_eq!(sort_statuses([first.status, second.status]), [200, 201]);
    }
}

#[tokio::test]
async fn two_creates_with_one_number_are_both_saved() {
    let scenario = Scenario::start().await;
    for round in 0..ROUND_COUNT {
        let body = json!({ "debtorId": scenario.debtor_id, "number": round.to_string() });
        let (first, second) = join!(scenario.post("/invoices", body.clone()), scenario.post("/invoices", body));
        assert_eq!([first.status, second.status], [201, 201]);
        assert_ne!(first.get_text().contains("number_taken"), second.get_text().contains("number_taken"));
    }
}

#[tokio::test]
async fn two_edits_of_one_version_have_one_winner() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let id = scenario.post("/invoices", json!({})).await.get_id();
        let edit = |amount_cents| scenario.put_draft(id, json!({ "version": 1, "amountCents": amount_cents }));
        let (first, second) = join!(edit(100), edit(200));
        assert_eq!(sort_statuses([first.status, second.status]), [200, 409]);
    }
}

#[tokio::test]
async fn attach_and_delete_have_one_winner() {
    let scenario = Scenario::start().await;
    for _ in 0..ROUND_COUNT {
        let document_id = scenario.upload(DocumentType::Bol).await;
        let path = format!("/documents/{document_id}");
        let (attachment, deletion) =
            join!(scenario.post("/invoices", json!({ "documentIds": [document_id] })), scenario.delete(&path));
        let statuses = (attachment.status, deletion.status);
        assert!([(201, 409), (422, 204)].contains(&statuses), "{statuses:?}");
    }
}
