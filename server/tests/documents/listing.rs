use milecairn::documents::DocumentType;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::{TestApp, TestUser};
use serde_json::{Value, json};

use crate::helpers::{start_with_carrier, upload_tagged};

/// Each group as "load: type type".
fn summarize_groups(page: &Value) -> Vec<String> {
    let summarize = |group: &Value| {
        let types: Vec<_> =
            group["documents"].as_array().unwrap().iter().map(|document| document["type"].as_str().unwrap()).collect();
        format!("{}: {}", group["loadRef"].as_str().unwrap_or("none"), types.join(" "))
    };
    page["items"].as_array().unwrap().iter().map(summarize).collect()
}

pub async fn list_groups(app: &TestApp, user: &TestUser, query: &str) -> Vec<String> {
    summarize_groups(app.get(user, &format!("/documents?{query}")).await.assert_success())
}

#[tokio::test]
async fn list_groups_equal_load_references_with_the_latest_activity_first() {
    let (app, carrier) = start_with_carrier().await;
    for (document_type, load_ref) in
        [("rate_confirmation", "LD-48213"), ("bol", "CW-1"), ("other", ""), ("bol", "ld 48213")]
    {
        upload_tagged(&app, &carrier.owner, document_type, load_ref).await;
    }

    assert_eq!(
        list_groups(&app, &carrier.owner, "").await,
        ["LD-48213: bol rate_confirmation", "none: other", "CW-1: bol"]
    );
}

#[tokio::test]
async fn pages_list_each_load_once() {
    let (app, carrier) = start_with_carrier().await;
    for load_ref in ["A", "B", "C", "A"] {
        upload_tagged(&app, &carrier.owner, "bol", load_ref).await;
    }

    let first_page = app.get(&carrier.owner, "/documents?limit=2").await.json;
    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(summarize_groups(&first_page), ["A: bol bol", "C: bol"]);
    assert_eq!(list_groups(&app, &carrier.owner, &format!("limit=2&cursor={cursor}")).await, ["B: bol"]);
}

#[tokio::test]
async fn search_finds_a_load_by_reference_broker_or_city() {
    let (app, carrier) = start_with_carrier().await;
    let owner = carrier.to_owner().to_member();
    create_document(&app.state, app.now(), owner, DocumentType::RateConfirmation, &Shipment::default()).await.unwrap();
    upload_tagged(&app, &carrier.owner, "bol", "LH-58213").await;
    upload_tagged(&app, &carrier.owner, "bol", "CW-77120").await;

    for query in ["q=lh+582", "q=larkhollow", "q=memphis"] {
        assert_eq!(list_groups(&app, &carrier.owner, query).await, ["LH-58213: bol rate_confirmation"], "{query}");
    }
}

#[tokio::test]
async fn search_treats_wildcards_as_text() {
    let (app, carrier) = start_with_carrier().await;
    upload_tagged(&app, &carrier.owner, "rate_confirmation", "CW-77120").await;

    assert_eq!(list_groups(&app, &carrier.owner, "q=%25").await, [""; 0]);
}

#[tokio::test]
async fn type_filter_lists_only_that_type() {
    let (app, carrier) = start_with_carrier().await;
    for (document_type, load_ref) in [("receipt", "A"), ("bol", "A"), ("bol", "B")] {
        upload_tagged(&app, &carrier.owner, document_type, load_ref).await;
    }

    assert_eq!(list_groups(&app, &carrier.owner, "type=receipt").await, ["A: receipt"]);
}

#[tokio::test]
async fn load_choices_say_which_papers_are_in() {
    let (app, carrier) = start_with_carrier().await;
    let owner = carrier.to_owner().to_member();
    create_document(&app.state, app.now(), owner, DocumentType::RateConfirmation, &Shipment::default()).await.unwrap();
    upload_tagged(&app, &carrier.owner, "other", "").await;

    let response = app.get(&carrier.owner, "/documents/loads").await;

    let expected = json!([{
        "loadRef": "LH-58213", "origin": "Omaha, NE", "destination": "Memphis, TN",
        "debtorName": "Larkhollow Logistics", "hasRateConfirmation": true, "hasBol": false,
    }]);
    assert_eq!(response.json, expected);
}
