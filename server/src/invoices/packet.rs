//! The packet: one PDF of the invoice page and its papers.

use anyhow::Context;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locking::create_status_conflict;
use super::record::fetch_invoice_record;
use super::self_billing::require_billable;
use super::timeline::record_change;
use super::{InvoiceEventKind, InvoiceRecord, InvoiceStatus};
use crate::audit::Actor;
use crate::config::FactorSettings;
use crate::documents::{Document, DocumentType, build_packet, find_documents};
use crate::error::ApiResult;
use crate::mail::{Mail, PdfAttachment};
use crate::money::format_cents;
use crate::pdf::{InvoiceLine, InvoicePage, Party};
use crate::state::AppState;

/// The papers that go to the debtor, in packet order.
const PACKET_DOCUMENT_TYPES: [DocumentType; 3] =
    [DocumentType::RateConfirmation, DocumentType::Bol, DocumentType::Receipt];

/// What a packet is rendered from. Rendering needs no database connection.
pub struct PacketContent {
    pub page: InvoicePage,
    pub documents: Vec<Document>,
    /// The debtor's billing address, if staff have verified it.
    billing_email: Option<String>,
}

impl PacketContent {
    pub async fn render(self, state: &AppState) -> ApiResult<PdfAttachment> {
        let safe_number = self.page.number.replace(|character: char| !character.is_ascii_alphanumeric(), "-");
        Ok(PdfAttachment {
            file_name: format!("invoice-{safe_number}.pdf"),
            content: build_packet(state, self.page, &self.documents).await?,
        })
    }
}

/// A billable draft has the carrier's own packet, and an approved invoice has the assigned one.
pub(super) fn require_packet(record: &InvoiceRecord, now: Timestamp) -> ApiResult<()> {
    match record.status {
        InvoiceStatus::Draft => require_billable(record, now),
        status if status.is_purchased() => Ok(()),
        _ => Err(create_status_conflict("packet_unavailable", record, "draft, approved, funded or paid_by_debtor")),
    }
}

pub async fn fetch_packet_content(
    connection: &mut PgConnection,
    now: Timestamp,
    factor: &FactorSettings,
    record: &InvoiceRecord,
) -> ApiResult<PacketContent> {
    require_packet(record, now)?;
    let parties = sqlx::query!(
        r#"SELECT c.legal_name, c.mc_number, c.dot_number, c.address_line, c.phone, owner.email AS "owner_email?",
                  d.mc_number AS debtor_mc_number, d.billing_address,
                  CASE WHEN d.billing_verified_at IS NOT NULL THEN d.billing_email END AS billing_email,
                  (SELECT suggested_origin || ' to ' || suggested_destination FROM documents
                   WHERE id = ANY($2) AND type = 'rate_confirmation' ORDER BY created_at DESC LIMIT 1) AS lane
           FROM invoices i
           JOIN carriers c ON c.id = i.carrier_id
           JOIN debtors d ON d.id = i.debtor_id
           LEFT JOIN users owner ON owner.carrier_id = c.id AND owner.role = 'owner'
           WHERE i.id = $1"#,
        record.id,
        &record.document_ids,
    )
    .fetch_one(&mut *connection)
    .await?;

    let is_assigned = record.status.is_purchased();
    let format_mc_number = |mc_number: Option<String>| mc_number.map(|digits| format!("MC {digits}"));
    let remit_to = if is_assigned {
        create_party(&factor.name, [Some(factor.remit_address.clone()), Some(factor.billing_email.clone())])
    } else {
        create_party(&parties.legal_name, [parties.address_line.clone(), parties.phone.clone(), parties.owner_email])
    };
    let dot_number = Some(format!("USDOT {}", parties.dot_number));
    let page = InvoicePage {
        number: record.get_number().to_owned(),
        invoice_date: record.invoice_date,
        load_ref: record.load_ref.clone(),
        lane: parties.lane,
        carrier: create_party(
            &parties.legal_name,
            [parties.address_line, parties.phone, format_mc_number(parties.mc_number), dot_number],
        ),
        debtor: create_party(
            record.get_debtor_name(),
            [parties.billing_address, format_mc_number(parties.debtor_mc_number)],
        ),
        lines: list_lines(record),
        total_cents: record.amount_cents.unwrap_or_default(),
        remit_to,
        notice_of_assignment: is_assigned.then(|| write_notice(factor, &parties.legal_name, record.get_number())),
    };

    let mut documents = find_documents(connection, &record.document_ids).await?;
    let get_position = |document: &Document| PACKET_DOCUMENT_TYPES.iter().position(|t| *t == document.document_type);
    documents.retain(|document| get_position(document).is_some());
    documents.sort_by_key(|document| (get_position(document), document.created_at));
    Ok(PacketContent { page, documents, billing_email: parties.billing_email })
}

fn create_party(name: &str, details: impl IntoIterator<Item = Option<String>>) -> Party {
    Party { name: name.to_owned(), details: details.into_iter().flatten().collect() }
}

fn list_lines(record: &InvoiceRecord) -> Vec<InvoiceLine> {
    if record.charges.is_empty() {
        let amount_cents = record.amount_cents.unwrap_or_default();
        return vec![InvoiceLine { description: "Freight charges".to_owned(), amount_cents }];
    }
    let lines = record.charges.iter();
    lines
        .map(|charge| InvoiceLine { description: charge.get_label(), amount_cents: charge.get_signed_cents() })
        .collect()
}

fn write_notice(factor: &FactorSettings, carrier_name: &str, number: &str) -> String {
    let FactorSettings { name, remit_address, billing_email, .. } = factor;
    format!(
        "{carrier_name} has sold and assigned invoice {number} to {name}. Pay it only to {name}, {remit_address}. \
         Payment to anyone else does not settle it. This notice covers this invoice only. \
         Send any claim or dispute to {billing_email}."
    )
}

/// The job that mails a funded invoice's packet to the debtor.
pub async fn mail_packet(state: &AppState, invoice_id: Uuid) -> anyhow::Result<()> {
    let mut connection = state.pool.acquire().await?;
    let mailed_at = sqlx::query_scalar!("SELECT packet_mailed_at FROM invoices WHERE id = $1", invoice_id)
        .fetch_one(&mut *connection)
        .await?;
    if mailed_at.is_some() {
        return Ok(());
    }
    let record = fetch_invoice_record(&mut connection, invoice_id).await?;
    let content = fetch_packet_content(&mut connection, state.clock.now(), &state.settings.factor, &record).await?;
    drop(connection);

    let to = content.billing_email.clone();
    let to = to.with_context(|| format!("the debtor of invoice {invoice_id} has no verified billing address"))?;
    let mail = write_packet_mail(invoice_id, to, &content.page);
    state.mailer.send_mail(&mail, Some(content.render(state).await?)).await?;

    let mut transaction = state.pool.begin().await?;
    record_packet_mailed(&mut transaction, state.clock.now(), invoice_id).await?;
    Ok(transaction.commit().await?)
}

/// An invoice has one packet mail, so the invoice's id is also the mail's.
fn write_packet_mail(invoice_id: Uuid, to: String, page: &InvoicePage) -> Mail {
    let InvoicePage { number, carrier, remit_to, .. } = page;
    let load_ref = page.load_ref.as_deref().unwrap_or_default();
    Mail {
        id: invoice_id,
        to,
        subject: format!("Invoice {number} for load {load_ref} from {}", carrier.name),
        body: format!(
            "Attached is invoice {number} from {} for load {load_ref}, with its papers.\n\n\
             Amount due: {}\n\nNOTICE OF ASSIGNMENT\n{}\n\nRemit to:\n{}\n{}\n",
            carrier.name,
            format_cents(page.total_cents),
            page.notice_of_assignment.as_deref().unwrap_or_default(),
            remit_to.name,
            remit_to.details.join("\n"),
        ),
    }
}

pub async fn record_packet_mailed(connection: &mut PgConnection, now: Timestamp, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE invoices SET packet_mailed_at = $2 WHERE id = $1", invoice_id, now.to_sqlx())
        .execute(&mut *connection)
        .await?;
    record_change(connection, now, Actor::System, invoice_id, InvoiceEventKind::PacketMailed).await
}
