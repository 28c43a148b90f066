//! The demo carriers' papers and invoices, created through the feature functions.

mod hauls;

use futures_util::{StreamExt, TryStreamExt, stream};
use hauls::{Haul, Outcome};
use jiff::{SignedDuration, Timestamp, ToSpan};
use milecairn::audit::Actor;
use milecairn::auth::{Member, Owner};
use milecairn::banking_calendar::{get_local_date, get_payment_date};
use milecairn::carriers::{self, Carrier};
use milecairn::documents::DocumentType;
use milecairn::invoices::{self, BillingAction, Charge, ChargeKind, DraftFields, SubmitRequest};
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::invoices::{advance_invoice, reject_for_signature};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Demo;

const CONCURRENT_UPLOAD_COUNT: usize = 4;
/// The minutes from the start of a draft to each later step of the same day.
const SUBMIT_MINUTES: i64 = 4;
const REVIEW_MINUTES: i64 = 26;
const DECISION_MINUTES: i64 = 71;
/// The local hour at which advances arrive and debtors' payments are recorded.
const PAYMENT_HOUR: i8 = 14;

struct History<'a> {
    demo: &'a Demo<'a>,
    carrier: Carrier,
    owner: Owner,
    /// Uploads the bills of lading and the receipts.
    driver: Member,
}

pub async fn load_invoices(demo: &Demo<'_>) -> anyhow::Result<()> {
    let (owner, suspended_owner) = (demo.carriers.owner, demo.carriers.suspended_owner);
    load_history(demo, owner, demo.carriers.driver, &hauls::list_established_hauls()).await?;

    let (carrier_id, actor) = (suspended_owner.carrier_id, Actor::System);
    let subtract_days = |day_count: i64| demo.now - SignedDuration::from_hours(24 * day_count);
    carriers::verify_carrier(&mut *demo.state.pool.acquire().await?, subtract_days(60), actor, carrier_id).await?;
    load_history(demo, suspended_owner, suspended_owner.to_member(), &hauls::list_suspended_hauls()).await?;
    let mut connection = demo.state.pool.acquire().await?;
    carriers::suspend_carrier(&mut connection, subtract_days(3), actor, carrier_id, "Insurance lapsed").await?;
    Ok(())
}

async fn load_history(demo: &Demo<'_>, owner: Owner, driver: Member, hauls: &[Haul]) -> anyhow::Result<()> {
    let carrier = carriers::get_carrier(&mut *demo.state.pool.acquire().await?, owner.carrier_id).await?;
    let history = History { demo, carrier, owner, driver };
    let uploads = stream::iter(hauls).map(|haul| history.upload_papers(haul));
    let document_ids: Vec<_> = uploads.buffered(CONCURRENT_UPLOAD_COUNT).try_collect().await?;

    let mut transaction = demo.state.pool.begin().await?;
    for (haul, document_ids) in hauls.iter().zip(document_ids) {
        if !matches!(haul.outcome, Outcome::AwaitingBol | Outcome::ReadyToInvoice) {
            let invoice_id = history.create_draft(&mut transaction, haul, document_ids).await?;
            history.apply_outcome(&mut transaction, haul, invoice_id).await?;
        }
    }
    Ok(transaction.commit().await?)
}

impl History<'_> {
    /// When the owner started the invoice. Today's are as recent as their last step allows.
    fn get_start_time(&self, haul: &Haul) -> anyhow::Result<Timestamp> {
        let minutes_ago = match haul.outcome {
            _ if haul.age_days > 0 => None,
            Outcome::Approved => Some(DECISION_MINUTES + 20),
            Outcome::InReview => Some(REVIEW_MINUTES + 20),
            _ => Some(SUBMIT_MINUTES + 10),
        };
        if let Some(minutes_ago) = minutes_ago {
            return Ok(self.demo.now - SignedDuration::from_mins(minutes_ago));
        }
        let hour = if matches!(haul.outcome, Outcome::FundedToday | Outcome::Rejected) { 14 } else { 8 };
        let minutes = SignedDuration::from_mins(haul.amount_cents / 100 % 97);
        Ok(self.get_time_on_day(haul.age_days, hour)? + minutes)
    }

    fn get_time_on_day(&self, age_days: i64, hour: i8) -> anyhow::Result<Timestamp> {
        let date = get_local_date(self.demo.now, &self.carrier.time_zone) - age_days.days();
        Ok(self.carrier.time_zone.to_timestamp(date.at(hour, 0, 0, 0))?)
    }

    async fn upload_papers(&self, haul: &Haul) -> anyhow::Result<Vec<Uuid>> {
        let start_time = self.get_start_time(haul)?;
        let booked_at = start_time - SignedDuration::from_hours(52);
        let delivered_at = start_time - SignedDuration::from_mins(35);
        let shipment = Shipment {
            broker_name: haul.debtor.name.to_owned(),
            broker_mc_number: haul.debtor.mc_number.to_string(),
            carrier_name: self.carrier.legal_name.clone(),
            carrier_mc_number: self.carrier.mc_number.clone().unwrap_or_default(),
            load_ref: haul.load_ref.clone(),
            origin: haul.lane.0.to_owned(),
            destination: haul.lane.1.to_owned(),
            pickup_date: get_local_date(booked_at, &self.carrier.time_zone),
            amount_cents: haul.amount_cents,
            lumper_cents: haul.lumper_cents,
            ..Default::default()
        };
        let uploads = [
            Some((booked_at, self.owner.to_member(), DocumentType::RateConfirmation)),
            (haul.outcome != Outcome::AwaitingBol).then_some((delivered_at, self.driver, DocumentType::Bol)),
            (haul.lumper_cents > 0).then_some((delivered_at, self.driver, DocumentType::Receipt)),
        ];
        let mut document_ids = Vec::new();
        for (uploaded_at, uploader, document_type) in uploads.into_iter().flatten() {
            document_ids
                .push(create_document(self.demo.state, uploaded_at, uploader, document_type, &shipment).await?.id);
        }
        Ok(document_ids)
    }

    async fn create_draft(
        &self,
        connection: &mut PgConnection,
        haul: &Haul,
        document_ids: Vec<Uuid>,
    ) -> anyhow::Result<Uuid> {
        let charges =
            [(ChargeKind::Linehaul, haul.amount_cents - haul.lumper_cents), (ChargeKind::Lumper, haul.lumper_cents)]
                .map(|(kind, amount_cents)| Charge { kind, amount_cents, description: None });
        let fields = DraftFields {
            debtor_id: Some(haul.debtor.id),
            number: Some(invoices::suggest_number(connection, self.owner.carrier_id).await?),
            load_ref: Some(haul.load_ref.clone()),
            amount_cents: Some(haul.amount_cents),
            invoice_date: None,
            charges: if haul.lumper_cents > 0 { charges.into() } else { Vec::new() },
            document_ids,
        };
        let invoice_id = Uuid::now_v7();
        invoices::create_draft(connection, self.get_start_time(haul)?, self.owner, invoice_id, &fields).await?;
        Ok(invoice_id)
    }

    async fn apply_outcome(&self, connection: &mut PgConnection, haul: &Haul, invoice_id: Uuid) -> anyhow::Result<()> {
        let start_time = self.get_start_time(haul)?;
        let [submitted_at, reviewed_at, decided_at] = [SUBMIT_MINUTES, REVIEW_MINUTES, DECISION_MINUTES]
            .map(|minutes| start_time + SignedDuration::from_mins(minutes));
        let debtor_paid_at = Some(self.get_time_on_day(haul.age_days - haul.days_to_pay, PAYMENT_HOUR)?)
            .filter(|paid_at| *paid_at < self.demo.now);
        match haul.outcome {
            Outcome::Draft => return Ok(()),
            Outcome::BilledByCarrier => {
                let steps = [
                    Some((submitted_at, BillingAction::MarkShared)),
                    Some((reviewed_at, BillingAction::MarkSent)),
                    debtor_paid_at.map(|paid_at| (paid_at, BillingAction::MarkPaid)),
                ];
                for (time, action) in steps.into_iter().flatten() {
                    invoices::apply_billing_action(connection, time, self.owner, invoice_id, action).await?;
                }
                return Ok(());
            }
            _ => {
                invoices::submit_invoice(connection, submitted_at, self.owner, invoice_id, SubmitRequest::default())
                    .await?
            }
        };

        let step_times = match haul.outcome {
            Outcome::InReview | Outcome::Rejected => vec![reviewed_at],
            Outcome::Approved | Outcome::Funded | Outcome::FundedToday => {
                vec![reviewed_at, decided_at]
            }
            _ => Vec::new(),
        };
        for time in step_times {
            advance_invoice(connection, time, invoice_id).await?;
        }
        let funded_at = match haul.outcome {
            Outcome::Withdrawn => {
                return Ok(invoices::withdraw_invoice(connection, reviewed_at, self.owner, invoice_id).await?);
            }
            Outcome::Rejected => {
                return Ok(reject_for_signature(connection, decided_at, invoice_id).await?);
            }
            Outcome::FundedToday => self.get_time_on_day(0, 7)?.min(self.demo.now),
            Outcome::Funded => {
                let payment_date = get_payment_date(decided_at, &self.carrier.time_zone);
                let payment_time = payment_date.at(PAYMENT_HOUR, start_time.as_second().rem_euclid(59) as i8, 0, 0);
                self.carrier.time_zone.to_timestamp(payment_time)?
            }
            _ => return Ok(()),
        };
        advance_invoice(connection, funded_at, invoice_id).await?;
        invoices::record_packet_mailed(connection, funded_at, invoice_id).await?;
        if let Some(paid_at) = debtor_paid_at {
            advance_invoice(connection, paid_at, invoice_id).await?;
        }
        Ok(())
    }
}
