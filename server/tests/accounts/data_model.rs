//! The field names that API clients are promised for each entity.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use milecairn::audit::Actor;
use milecairn::carriers::set_terms;
use milecairn::http::build_openapi;
use milecairn::money::Terms;
use milecairn_testing::TestApp;
use serde_json::{Value, json};

const FIELDS_BY_SCHEMA: [(&str, &str); 12] = [
    ("User", "id authSubject email role carrierId createdAt"),
    ("AccountCarrier", "id legalName mcNumber dotNumber ein status payoutAccountRef advanceRatePct feePct"),
    ("Debtor", "id name mcNumber creditGrade avgDaysToPay approved checkedAt"),
    ("CreditCheck", "id carrierId debtorId grade approved createdAt"),
    (
        "Invoice",
        "id carrierId debtorId number loadRef amountCents invoiceDate status advanceCents feeCents reserveCents \
         rejectReason submittedAt fundedAt",
    ),
    ("Document", "id carrierId invoiceId type loadRef storageKey pages uploadState createdAt"),
    ("Payout", "id invoiceId amountCents status providerRef createdAt"),
    ("StationDetails", "id name lat lng dieselCents cardDieselCents updatedAt amenities"),
    ("FuelCard", "id carrierId last4 status monthSavingsCents"),
    ("FuelTransaction", "id cardId stationId gallons totalCents savingsCents at"),
    ("Load", "id origin destination miles rateCents equipment brokerDebtorId pickupDate saved"),
    ("SupportMessage", "id carrierId fromStaff body attachmentKey at"),
];

fn select_owner_only_fields(carrier: &Value) -> Value {
    json!([carrier["ein"], carrier["payoutAccountRef"], carrier["advanceRatePct"], carrier["feePct"]])
}

#[test]
fn each_entity_has_its_fields() {
    let schemas = &json!(build_openapi())["components"]["schemas"];

    for (schema, fields) in FIELDS_BY_SCHEMA {
        for field in fields.split_whitespace() {
            assert!(schemas[schema]["properties"].get(field).is_some(), "{schema} has no {field}");
        }
    }
}

#[tokio::test]
async fn auth_subject_is_the_subject_of_the_token() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let payload = BASE64_URL_SAFE_NO_PAD.decode(user.token.split('.').nth(1).unwrap()).unwrap();
    let claims: Value = serde_json::from_slice(&payload).unwrap();

    assert_eq!(app.get(&user, "/me").await.assert_success()["user"]["authSubject"], claims["sub"]);
}

#[tokio::test]
async fn owner_gets_the_masked_ein_the_account_id_and_the_rates_in_percent() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let terms = Terms { advance_rate_bps: 9_035, fee_rate_bps: 250 };
    set_terms(&mut *app.acquire().await, app.now(), Actor::System, carrier.id, terms).await.unwrap();

    let actual = &app.get(&carrier.owner, "/me").await.json["carrier"];

    let account_id = actual["company"]["bankAccount"]["id"].as_str().unwrap();
    assert_eq!(select_owner_only_fields(actual), json!(["**-***6203", account_id, 90.35, 2.5]));
}

#[tokio::test]
async fn driver_gets_no_ein_account_or_rate() {
    let app = TestApp::start().await;
    let driver = app.create_driver(&app.create_carrier().await).await;

    let actual = &app.get(&driver, "/me").await.json["carrier"];

    assert_eq!(actual["legalName"], "Calloway Transport LLC");
    assert_eq!(select_owner_only_fields(actual), json!([null, null, null, null]));
}
