//! A verified carrier and an approved debtor, with the steps that the tests share.

use milecairn::audit::Actor;
use milecairn::auth::Member;
use milecairn::documents::DocumentType;
use milecairn::error::ApiResult;
use milecairn::invoices::{InvoiceStatus, ReviewFlagKind, list_review_flags};
use milecairn::money::Terms;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, advance_invoice, create_invoice_from};
use milecairn_testing::{TestApp, TestCarrier, TestResponse};
use serde_json::{Value, json};
use uuid::Uuid;

pub const LOAD_REF: &str = "LD-48213";

pub struct Scenario {
    pub app: TestApp,
    pub carrier: TestCarrier,
    pub debtor_id: Uuid,
}

impl Scenario {
    pub async fn start() -> Self {
        Self::start_with_carrier(CarrierFixture::default()).await
    }

    pub async fn start_with_carrier(fixture: CarrierFixture) -> Self {
        let app = TestApp::start().await;
        let carrier = app.create_carrier_from(fixture).await;
        let debtor_id = create_approved_debtor(&app).await.id;
        Self { app, carrier, debtor_id }
    }

    pub async fn get(&self, path: &str) -> Value {
        self.app.get(&self.carrier.owner, path).await.assert_success().clone()
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.app.post(&self.carrier.owner, path, body).await
    }

    pub async fn get_invoice(&self, id: Uuid) -> Value {
        self.get(&format!("/invoices/{id}")).await
    }

    pub async fn post_action(&self, id: Uuid, action: &str) -> TestResponse {
        self.post(&format!("/invoices/{id}/{action}"), json!({})).await
    }

    pub async fn post_billing(&self, id: Uuid, action: &str) -> TestResponse {
        self.post(&format!("/invoices/{id}/billing"), json!({ "action": action })).await
    }

    /// Sends the stored draft back with `changes` applied, as the app does.
    pub async fn edit_draft(&self, id: Uuid, changes: Value) -> TestResponse {
        self.put_draft(id, merge_json(self.get_invoice(id).await, changes)).await
    }

    pub async fn put_draft(&self, id: Uuid, body: Value) -> TestResponse {
        self.app.put(&self.carrier.owner, &format!("/invoices/{id}"), body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.app.delete(&self.carrier.owner, path).await
    }

    pub async fn upload(&self, document_type: DocumentType) -> Uuid {
        self.upload_as(self.carrier.to_owner().to_member(), document_type, LOAD_REF).await
    }

    pub async fn upload_as(&self, uploader: Member, document_type: DocumentType, load_ref: &str) -> Uuid {
        let shipment = Shipment { load_ref: load_ref.to_owned(), ..Default::default() };
        create_document(&self.app.state, self.app.now(), uploader, document_type, &shipment).await.unwrap().id
    }

    /// A $2,000.00 draft for [`LOAD_REF`] that nothing blocks, with `changes` applied.
    pub async fn create_draft(&self, changes: Value) -> Uuid {
        let mut fields = merge_json(
            json!({ "debtorId": self.debtor_id, "number": "INV-1", "loadRef": LOAD_REF, "amountCents": 200_000 }),
            changes,
        );
        if fields["documentIds"].is_null() {
            fields["documentIds"] =
                json!([self.upload(DocumentType::RateConfirmation).await, self.upload(DocumentType::Bol).await]);
        }
        self.post("/invoices", fields).await.get_id()
    }

    /// A $2,000.00 invoice for a load of its own.
    pub async fn create_invoice(&self, status: InvoiceStatus) -> Uuid {
        self.create_invoice_from(InvoiceFixture { status, ..Default::default() }).await
    }

    /// A $2,000.00 invoice for [`LOAD_REF`].
    pub async fn create_load_invoice(&self, status: InvoiceStatus) -> Uuid {
        self.create_invoice_from(InvoiceFixture { status, load_ref: LOAD_REF.to_owned(), ..Default::default() }).await
    }

    pub async fn create_invoice_from(&self, fixture: InvoiceFixture) -> Uuid {
        let fixture = InvoiceFixture { debtor_id: fixture.debtor_id.or(Some(self.debtor_id)), ..fixture };
        create_invoice_from(&self.app, &self.carrier, fixture).await
    }

    pub async fn advance_invoice(&self, id: Uuid) -> ApiResult<InvoiceStatus> {
        let mut transaction = self.app.begin().await;
        let status = advance_invoice(&mut transaction, self.app.now(), id).await?;
        transaction.commit().await?;
        Ok(status)
    }

    pub async fn approve_invoice(&self, id: Uuid) -> ApiResult<()> {
        let mut transaction = self.app.begin().await;
        milecairn::invoices::approve_invoice(&mut transaction, self.app.now(), Actor::System, id).await?;
        Ok(transaction.commit().await?)
    }

    pub async fn set_terms(&self, advance_rate_bps: i32, fee_rate_bps: i32) {
        let terms = Terms { advance_rate_bps, fee_rate_bps };
        let mut connection = self.app.acquire().await;
        milecairn::carriers::set_terms(&mut connection, self.app.now(), Actor::System, self.carrier.id, terms)
            .await
            .unwrap();
    }

    pub async fn list_flags(&self, id: Uuid) -> Vec<ReviewFlagKind> {
        let flags = list_review_flags(&mut *self.app.acquire().await, &[id]).await.unwrap();
        flags.into_iter().map(|flag| flag.kind).collect()
    }

    pub async fn get_document_id(&self, id: Uuid, document_type: &str) -> String {
        let invoice = self.get_invoice(id).await;
        let document = invoice["documents"].as_array().unwrap().iter().find(|item| item["type"] == document_type);
        document.unwrap()["id"].as_str().unwrap().to_owned()
    }
}

pub fn merge_json(mut base: Value, changes: Value) -> Value {
    base.as_object_mut().unwrap().extend(changes.as_object().unwrap().clone());
    base
}

/// The string in `field` of each element of `array`.
pub fn list_field<'a>(array: &'a Value, field: &str) -> Vec<&'a str> {
    array.as_array().unwrap().iter().map(|item| item[field].as_str().unwrap()).collect()
}
