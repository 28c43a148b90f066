//! Mail to the owner when an invoice is funded or rejected.

use sqlx::PgConnection;
use uuid::Uuid;

use super::record::fetch_invoice_record;
use super::{InvoiceRecord, RejectReason};
use crate::error::ApiResult;
use crate::money::format_cents;
use crate::notifications::{MailText, NotificationKind, notify_owner};
use crate::payouts::{PayoutKind, PayoutStatus, list_invoice_payouts};
use crate::users::Language;

pub(super) async fn notify_funded(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<()> {
    let record = fetch_invoice_record(connection, invoice_id).await?;
    let paid_cents: i64 = list_invoice_payouts(connection, invoice_id)
        .await?
        .iter()
        .filter(|payout| payout.kind == PayoutKind::Advance && payout.status != PayoutStatus::Failed)
        .map(|payout| payout.amount_cents)
        .sum();
    let (number, debtor_name, amount) = (record.get_number(), record.get_debtor_name(), format_cents(paid_cents));
    notify_owner(connection, record.carrier.id, NotificationKind::InvoiceFunded, |language| match language {
        Language::En => MailText::new(
            format!("Invoice {number} is funded: {amount}"),
            format!(
                "We paid you {amount} for invoice {number} to {debtor_name}.\n\n\
                 We collect from the broker from here. The statement in the app itemizes the payout."
            ),
        ),
        Language::Es => MailText::new(
            format!("Factura {number} pagada: {amount}"),
            format!(
                "Te pagamos {amount} por la factura {number} a {debtor_name}.\n\n\
                 Nosotros le cobramos al bróker. El comprobante en la app detalla el pago."
            ),
        ),
    })
    .await
}

pub(super) async fn notify_rejected(
    connection: &mut PgConnection,
    record: &InvoiceRecord,
    reason: RejectReason,
    note: Option<&str>,
) -> ApiResult<()> {
    let (number, debtor_name) = (record.get_number(), record.get_debtor_name());
    let note = note.map(|note| format!("\n{note}")).unwrap_or_default();
    notify_owner(connection, record.carrier.id, NotificationKind::InvoiceRejected, |language| match language {
        Language::En => MailText::new(
            format!("Invoice {number} needs a fix"),
            format!(
                "We couldn't approve invoice {number} to {debtor_name}. No fee was charged.\n\n{}.{note}\n\n\
                 Open the invoice in the app and tap Fix and resubmit.",
                reason.get_label()
            ),
        ),
        Language::Es => MailText::new(
            format!("La factura {number} necesita una corrección"),
            format!(
                "No pudimos aprobar la factura {number} a {debtor_name}. No se cobró comisión.\n\n{}.{note}\n\n\
                 Abre la factura en la app y toca Corregir y reenviar.",
                get_spanish_label(reason)
            ),
        ),
    })
    .await
}

fn get_spanish_label(reason: RejectReason) -> &'static str {
    match reason {
        RejectReason::DocumentUnreadable => "Un documento no se lee bien",
        RejectReason::SignatureMissing => "La firma falta o está cortada",
        RejectReason::DocumentMissing => "Falta un documento o una página",
        RejectReason::AmountMismatch => "El monto no coincide con el rate con",
        RejectReason::LoadMismatch => "Los documentos son de otra carga",
        RejectReason::DuplicateInvoice => "Esta carga ya se facturó",
        RejectReason::DeliveryUnconfirmed => "El bróker no ha confirmado la entrega",
        RejectReason::DebtorDeclined => "Por ahora no podemos factorizar a este bróker",
        RejectReason::Other => "Hay que corregir algo más",
    }
}
