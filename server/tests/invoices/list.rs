use milecairn::documents::DocumentType;
use milecairn::invoices::InvoiceStatus;
use serde_json::json;

use crate::scenario::{LOAD_REF, Scenario, list_field};

async fn create_dated_drafts(scenario: &Scenario, drafts: &[(&str, &str)]) {
    for (number, date) in drafts {
        scenario.post("/invoices", json!({ "number": number, "invoiceDate": date })).await.assert_success();
    }
}

#[tokio::test]
async fn pages_cover_every_invoice_once_newest_date_first() {
    let scenario = Scenario::start().await;
    create_dated_drafts(
        &scenario,
        &[("A", "2027-01-05"), ("B", "2027-01-11"), ("C", "2027-01-05"), ("D", "2026-12-30")],
    )
    .await;
    let first = scenario.get("/invoices?limit=2").await;
    let second = scenario.get(&format!("/invoices?limit=2&cursor={}", first["nextCursor"].as_str().unwrap())).await;
    assert_eq!(
        [list_field(&first["items"], "number"), list_field(&second["items"], "number")],
        [["B", "C"], ["A", "D"]]
    );
    assert!(second["nextCursor"].is_null());
}

#[tokio::test]
async fn status_filters_the_list() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.create_invoice(InvoiceStatus::InReview).await;
    assert_eq!(list_field(&scenario.get("/invoices?status=in_review").await["items"], "number"), ["INV-1002"]);
    assert_eq!(list_field(&scenario.get("/invoices?status=submitted&q=inv").await["items"], "number"), ["INV-1001"]);
}

#[tokio::test]
async fn search_matches_number_load_and_debtor() {
    let scenario = Scenario::start().await;
    scenario.create_draft(json!({ "number": "BR-77", "documentIds": [] })).await;
    create_dated_drafts(&scenario, &[("X", "2027-01-05")]).await;
    for query in ["br-7", "ld%20482", "ALDERBROOK"] {
        assert_eq!(list_field(&scenario.get(&format!("/invoices?q={query}")).await["items"], "number"), ["BR-77"]);
    }
}

#[tokio::test]
async fn document_search_matches_the_number_and_debtor_of_the_attached_invoice() {
    let scenario = Scenario::start().await;
    scenario.create_draft(json!({ "number": "BR-77" })).await;
    scenario.upload_as(scenario.carrier.to_owner().to_member(), DocumentType::Bol, "CW-1").await;
    for query in ["br-7", "ALDERBROOK"] {
        assert_eq!(list_field(&scenario.get(&format!("/documents?q={query}")).await["items"], "loadRef"), [LOAD_REF]);
    }
}

#[tokio::test]
async fn search_treats_wildcards_as_text() {
    let scenario = Scenario::start().await;
    scenario.create_draft(json!({ "documentIds": [] })).await;
    assert_eq!(scenario.get("/invoices?q=%25").await["items"], json!([]));
}

#[tokio::test]
async fn malformed_queries_return_a_client_error() {
    let scenario = Scenario::start().await;
    for query in ["status=lost", "cursor=abc", "q=%00", "limit=-1"] {
        let status = scenario.app.get(&scenario.carrier.owner, &format!("/invoices?{query}")).await.status;
        assert!((400..500).contains(&status), "{query}: {status}");
    }
}

#[tokio::test]
async fn another_carrier_can_neither_see_nor_change_an_invoice() {
    let scenario = Scenario::start().await;
    let path = format!("/invoices/{}", scenario.create_invoice(InvoiceStatus::Submitted).await);
    let (app, other) = (&scenario.app, scenario.app.create_carrier().await.owner);
    assert_eq!(app.get(&other, "/invoices").await.json["items"], json!([]));
    let mut responses = vec![
        app.get(&other, &path).await,
        app.get(&other, &format!("{path}/packet")).await,
        app.put(&other, &path, json!({ "version": 1 })).await,
        app.delete(&other, &path).await,
    ];
    for action in ["submit", "withdraw", "reopen", "billing"] {
        responses.push(app.post(&other, &format!("{path}/{action}"), json!({ "action": "mark_sent" })).await);
    }
    for response in responses {
        response.assert_error(404, "invoice_not_found");
    }
}
