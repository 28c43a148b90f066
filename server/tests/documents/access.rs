use milecairn::documents::DocumentType;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use serde_json::{Value, json};

use crate::helpers::{start_with_carrier, upload_tagged};
use crate::listing::list_groups;

#[tokio::test]
async fn another_carrier_gets_404_on_every_route() {
    let (app, carrier) = start_with_carrier().await;
    let path = format!("/documents/{}", upload_tagged(&app, &carrier.owner, "bol", "A").await);
    let stranger = app.create_carrier().await.owner;

    for suffix in ["", "/file", "/pages/1", "/suggestions"] {
        app.get(&stranger, &format!("{path}{suffix}")).await.assert_error(404, "document_not_found");
    }
    app.patch(&stranger, &path, json!({ "type": "other" })).await.assert_error(404, "document_not_found");
    app.delete(&stranger, &path).await.assert_error(404, "document_not_found");
}

#[tokio::test]
async fn driver_lists_own_uploads_and_bills_of_lading() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    upload_tagged(&app, &driver, "receipt", "A").await;
    for (document_type, load_ref) in [("bol", "A"), ("rate_confirmation", "A"), ("invoice", "B")] {
        upload_tagged(&app, &carrier.owner, document_type, load_ref).await;
    }

    assert_eq!(list_groups(&app, &driver, "").await, ["A: bol receipt"]);
}

#[tokio::test]
async fn driver_cannot_open_the_owners_rate_confirmation() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let id = upload_tagged(&app, &carrier.owner, "rate_confirmation", "A").await;

    for suffix in ["", "/file", "/pages/1"] {
        app.get(&driver, &format!("/documents/{id}{suffix}")).await.assert_error(404, "document_not_found");
    }
}

#[tokio::test]
async fn driver_gets_no_value_read_from_a_rate_confirmation() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let uploader = carrier.to_driver(&driver);
    let document =
        create_document(&app.state, app.now(), uploader, DocumentType::RateConfirmation, &Shipment::default())
            .await
            .unwrap();

    let group = &app.get(&driver, "/documents").await.json["items"][0];

    assert_eq!([&group["origin"], &group["destination"], &group["debtorName"]], [&Value::Null; 3]);
    assert_eq!(list_groups(&app, &driver, "q=larkhollow").await, [""; 0]);
    app.get(&driver, &format!("/documents/{}/suggestions", document.id)).await.assert_error(403, "owner_only");
}

#[tokio::test]
async fn driver_cannot_change_the_owners_bill_of_lading() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let path = format!("/documents/{}", upload_tagged(&app, &carrier.owner, "bol", "A").await);

    app.patch(&driver, &path, json!({ "type": "other" })).await.assert_error(403, "owner_only");
    app.delete(&driver, &path).await.assert_error(403, "owner_only");
}
