//! What the owner is told about payouts and charges.

use sqlx::PgConnection;

use super::{ChargeReason, HoldReason, NewCharge, Payout};
use crate::error::ApiResult;
use crate::money::format_cents;
use crate::notifications::{MailText, NotificationKind, notify_owner};
use crate::users::Language;

pub(super) async fn notify_release_paid(connection: &mut PgConnection, payout: &Payout) -> ApiResult<()> {
    let Payout { invoice_number, debtor_name, .. } = payout;
    let amount = format_cents(payout.amount_cents);
    notify_owner(connection, payout.carrier_id, NotificationKind::InvoiceFunded, |language| match language {
        Language::En => MailText::new(
            format!("We sent you {amount} for invoice {invoice_number}"),
            format!(
                "{debtor_name} paid invoice {invoice_number}, so we sent {amount} to your bank. \
                 The statement is in the app, under Payouts."
            ),
        ),
        Language::Es => MailText::new(
            format!("Te enviamos {amount} por la factura {invoice_number}"),
            format!(
                "{debtor_name} pagó la factura {invoice_number}, así que enviamos {amount} a tu banco. \
                 El desglose está en la app, en Pagos."
            ),
        ),
    })
    .await
}

pub(super) async fn notify_return(connection: &mut PgConnection, payout: &Payout) -> ApiResult<()> {
    let invoice_number = &payout.invoice_number;
    let amount = format_cents(payout.amount_cents);
    let (next_step_en, next_step_es) = match payout.hold_reason {
        _ if payout.replacement_payout_id.is_some() => (
            "We are sending it again to your new account. You don't need to do anything.",
            "Lo enviaremos de nuevo a tu cuenta nueva. No tienes que hacer nada.",
        ),
        _ if payout.is_returned_as_duplicate() => (
            "It was marked as a duplicate. If you didn't get this money, message us in the app.",
            "Lo marcó como duplicado. Si no recibiste este dinero, escríbenos en la app.",
        ),
        Some(HoldReason::AccountDisabled | HoldReason::AccountMissing) => (
            "Add a working bank account in the app. We'll send the full amount again as soon as we verify it.",
            "Agrega una cuenta bancaria válida en la app. Enviaremos el monto completo en cuanto la verifiquemos.",
        ),
        Some(HoldReason::AccountUnverified) => (
            "We'll send the full amount again as soon as we verify your new account.",
            "Enviaremos el monto completo en cuanto verifiquemos tu cuenta nueva.",
        ),
        _ => (
            "Ask your bank why, then message us in the app or add another account. We'll send the full amount again.",
            "Pregunta el motivo a tu banco y escríbenos en la app, o agrega otra cuenta. Enviaremos el monto completo.",
        ),
    };
    notify_owner(connection, payout.carrier_id, NotificationKind::PayoutReturned, |language| match language {
        Language::En => MailText::new(
            format!("Your bank returned a payout of {amount}"),
            format!("Your bank sent back {amount} for invoice {invoice_number}. {next_step_en}"),
        ),
        Language::Es => MailText::new(
            format!("Tu banco devolvió un pago de {amount}"),
            format!("Tu banco devolvió {amount} de la factura {invoice_number}. {next_step_es}"),
        ),
    })
    .await
}

pub(super) async fn notify_duplicate_closed(connection: &mut PgConnection, payout: &Payout) -> ApiResult<()> {
    let invoice_number = &payout.invoice_number;
    let amount = format_cents(payout.amount_cents);
    notify_owner(connection, payout.carrier_id, NotificationKind::Account, |language| match language {
        Language::En => MailText::new(
            format!("Your payout of {amount} did arrive"),
            format!(
                "The payout for invoice {invoice_number} went out twice, and your bank sent back only the extra copy. \
                 You kept {amount}, so we won't send it again. If you don't see it, message us in the app."
            ),
        ),
        Language::Es => MailText::new(
            format!("Tu pago de {amount} sí llegó"),
            format!(
                "El pago de la factura {invoice_number} salió dos veces y tu banco devolvió solo la copia de más. \
                 Te quedaste con {amount}, así que no lo enviaremos de nuevo. Si no lo ves, escríbenos en la app."
            ),
        ),
    })
    .await
}

/// For a recovery that settled charges. The part that is paid out has its own mail once it is sent.
pub(super) async fn notify_charges_recovered(connection: &mut PgConnection, payout: &Payout) -> ApiResult<()> {
    let Payout { invoice_number, debtor_name, .. } = payout;
    let amount = format_cents(payout.charges_cents);
    notify_owner(connection, payout.carrier_id, NotificationKind::Account, |language| match language {
        Language::En => MailText::new(
            format!("We took {amount} off your charges"),
            format!(
                "{debtor_name} made a late payment on invoice {invoice_number}, so {amount} will no longer come \
                 off your next advance. The statement is in the app, under Payouts."
            ),
        ),
        Language::Es => MailText::new(
            format!("Quitamos {amount} de tus cargos"),
            format!(
                "{debtor_name} hizo un pago atrasado de la factura {invoice_number}, así que ya no descontaremos \
                 {amount} de tu próximo anticipo. El desglose está en la app, en Pagos."
            ),
        ),
    })
    .await
}

pub(super) async fn notify_charge(
    connection: &mut PgConnection,
    charge: &NewCharge,
    invoice_number: &str,
) -> ApiResult<()> {
    let amount = format_cents(charge.amount_cents);
    let (cause_en, cause_es) = match charge.reason {
        ChargeReason::ShortPay => ("The broker paid less than the amount of", "El bróker pagó menos del monto de"),
        ChargeReason::UnpaidInvoice => ("The broker never paid", "El bróker nunca pagó"),
        ChargeReason::BouncedPayment => ("The broker's payment bounced for", "Rebotó el pago del bróker por"),
    };
    notify_owner(connection, charge.owner.carrier_id, NotificationKind::Account, |language| match language {
        Language::En => MailText::new(
            format!("A charge of {amount} for invoice {invoice_number}"),
            format!(
                "{cause_en} invoice {invoice_number}. {amount} will come off your next advance. \
                 If this looks wrong, message us in the app."
            ),
        ),
        Language::Es => MailText::new(
            format!("Un cargo de {amount} por la factura {invoice_number}"),
            format!(
                "{cause_es} la factura {invoice_number}. Descontaremos {amount} de tu próximo anticipo. \
                 Si crees que es un error, escríbenos en la app."
            ),
        ),
    })
    .await
}
