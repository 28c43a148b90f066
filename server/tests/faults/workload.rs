//! Carriers and staff taking invoices from upload to payout. Like the app, each repeats a request
//! that got no answer or a 5xx.

use std::time::Duration;

use futures_util::future::join_all;
use milecairn_testing::samples::{Shipment, write_bill_of_lading};
use milecairn_testing::{TestCarrier, TestResponse};
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::json;
use sqlx::{Connection, PgConnection};
use tokio::sync::watch;
use uuid::Uuid;

use crate::site::{Site, assert_reconciled};

const INVOICES_PER_CARRIER: usize = 4;
const ADVANCE_CENTS: i64 = 194_000;
const RETRY_DELAY: Duration = Duration::from_millis(100);
const MAX_ATTEMPT_COUNT: usize = 1_200;

#[derive(Clone, Copy, Default)]
pub struct Progress {
    pub request_count: usize,
    pub failure_count: usize,
}

pub struct Workload<'a> {
    site: &'a Site,
    /// Requests go to these servers in turn.
    base_urls: Vec<String>,
    paper: Vec<u8>,
    progress: watch::Sender<Progress>,
}

pub struct FundedInvoice<'a> {
    carrier: &'a TestCarrier,
    id: Uuid,
    document_ids: [Uuid; 2],
}

impl<'a> Workload<'a> {
    pub fn new(site: &'a Site, base_urls: &[&str]) -> Self {
        Self {
            site,
            base_urls: base_urls.iter().map(|url| url.to_string()).collect(),
            paper: write_bill_of_lading(&Shipment::default()),
            progress: watch::Sender::default(),
        }
    }

    pub async fn wait_until(&self, is_reached: impl FnMut(&Progress) -> bool) {
        self.progress.subscribe().wait_for(is_reached).await.unwrap();
    }

    pub async fn fund_invoices(&self) -> Vec<FundedInvoice<'a>> {
        let runs = self.site.carriers.iter().map(async |carrier| {
            let mut invoices = Vec::new();
            for _ in 0..INVOICES_PER_CARRIER {
                invoices.push(self.fund_invoice(carrier).await);
            }
            invoices
        });
        join_all(runs).await.into_iter().flatten().collect()
    }

    /// Every invoice is funded by one payout, has its files, and the books agree.
    pub async fn assert_funded_once(&self, invoices: &[FundedInvoice<'_>]) {
        for invoice in invoices {
            let detail = self
                .send_as_owner(invoice.carrier, Method::GET, &format!("/invoices/{}", invoice.id), |request| request)
                .await;
            assert_eq!(detail.json["status"], "funded");
            for document_id in invoice.document_ids {
                let path = format!("/documents/{document_id}/file");
                let file = self.send_as_owner(invoice.carrier, Method::GET, &path, |request| request).await;
                assert!(file.bytes == self.paper, "{path} differs from the upload");
            }
        }
        let mut connection = PgConnection::connect(&self.site.installation.database_url).await.unwrap();
        let totals: (i64, i64) = sqlx::query_as(
            "SELECT (SELECT count(*) FROM documents),
                    (SELECT -sum(amount_cents)::bigint FROM ledger_entries WHERE account = 'cash')",
        )
        .fetch_one(&mut connection)
        .await
        .unwrap();
        let invoice_count = invoices.len() as i64;
        assert_eq!(totals, (2 * invoice_count, ADVANCE_CENTS * invoice_count));
        assert_reconciled(&self.site.installation).await;
    }

    async fn fund_invoice(&self, carrier: &'a TestCarrier) -> FundedInvoice<'a> {
        let id = Uuid::new_v4();
        let document_ids =
            [self.upload_paper(carrier, "rate_confirmation").await, self.upload_paper(carrier, "bol").await];
        let reference = &id.to_string()[..8];
        let draft = json!({
            "id": id, "debtorId": self.site.debtor_id, "number": reference, "loadRef": reference,
            "amountCents": 200_000, "documentIds": document_ids,
        });
        self.send_as_owner(carrier, Method::POST, "/invoices", |request| request.json(&draft)).await;
        let version = json!({ "version": 1 });
        self.send_as_owner(carrier, Method::POST, &format!("/invoices/{id}/submit"), |request| request.json(&version))
            .await;
        self.send_as_staff(&format!("/staff/invoices/{id}/approve"), &[("version", "1")]).await;

        let payouts = self.send_as_owner(carrier, Method::GET, "/payouts", |request| request).await;
        let payout_id = payouts.json["items"][0]["id"].as_str().unwrap();
        self.send_as_staff(
            &format!("/staff/payouts/{payout_id}/transfer"),
            &[("method", "wire"), ("reference", reference)],
        )
        .await;
        FundedInvoice { carrier, id, document_ids }
    }

    async fn upload_paper(&self, carrier: &TestCarrier, document_type: &'static str) -> Uuid {
        let id = Uuid::new_v4();
        let add_form = |request: RequestBuilder| {
            let file = Part::bytes(self.paper.clone()).file_name("paper.pdf");
            request.multipart(Form::new().text("id", id.to_string()).text("type", document_type).part("file", file))
        };
        self.send_as_owner(carrier, Method::POST, "/documents", add_form).await.get_id()
    }

    async fn send_as_owner(
        &self,
        carrier: &TestCarrier,
        method: Method,
        path: &str,
        add_body: impl Fn(RequestBuilder) -> RequestBuilder,
    ) -> TestResponse {
        let build_request = |base_url: &str| {
            add_body(
                self.site
                    .app
                    .client
                    .request(method.clone(), format!("{base_url}{path}"))
                    .bearer_auth(&carrier.owner.token),
            )
        };
        let response = self.send_until_answered(build_request).await;
        response.assert_success();
        response
    }

    /// A 409 answers the repeat of a request that had succeeded.
    async fn send_as_staff(&self, path: &str, fields: &[(&str, &str)]) {
        let build_request = |base_url: &str| self.site.staff.with_base_url(base_url).build_post(path).form(fields);
        let response = self.send_until_answered(build_request).await;
        assert!([303, 409].contains(&response.status), "{path} returned {}", response.status);
    }

    async fn send_until_answered(&self, build_request: impl Fn(&str) -> RequestBuilder) -> TestResponse {
        for _ in 0..MAX_ATTEMPT_COUNT {
            self.progress.send_modify(|progress| progress.request_count += 1);
            let base_url = &self.base_urls[self.progress.borrow().request_count % self.base_urls.len()];
            match TestResponse::try_send(build_request(base_url)).await {
                Ok(response) if response.status < 500 => return response,
                _ => self.progress.send_modify(|progress| progress.failure_count += 1),
            }
            tokio::time::sleep(RETRY_DELAY).await;
        }
        panic!("no answer after {MAX_ATTEMPT_COUNT} attempts");
    }
}
