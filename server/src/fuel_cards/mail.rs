//! The text of the mail about cards.

use super::{Authorization, DeclineReason};
use crate::money::format_cents;
use crate::notifications::MailText;
use crate::users::Language;

pub fn write_decline_text(language: Language, last4: &str, request: &Authorization, reason: DeclineReason) -> MailText {
    let merchant = &request.merchant;
    let location_parts = [Some(&merchant.name), merchant.city.as_ref(), merchant.state.as_ref()];
    let location = location_parts.into_iter().flatten().map(String::as_str).collect::<Vec<_>>().join(", ");
    let amount = request.amount_cents.map(|cents| format!(" ({})", format_cents(cents))).unwrap_or_default();
    let explanation = explain_decline(language, reason);
    match language {
        Language::En => MailText::new(
            format!("Fuel card ending in {last4} was declined"),
            format!("A charge{amount} at {location} was declined. Nothing was billed.\n\n{explanation}"),
        ),
        Language::Es => MailText::new(
            format!("Se rechazó la tarjeta de combustible terminada en {last4}"),
            format!("Se rechazó un cargo{amount} en {location}. No se cobró nada.\n\n{explanation}"),
        ),
    }
}

fn explain_decline(language: Language, reason: DeclineReason) -> &'static str {
    let (english, spanish) = match reason {
        DeclineReason::CardLocked => (
            "The card is locked. You can unlock it in the app.",
            "La tarjeta está bloqueada. Puedes desbloquearla en la app.",
        ),
        DeclineReason::CardClosed => {
            ("The card is closed and can't be used again.", "La tarjeta está cerrada y ya no se puede usar.")
        }
        DeclineReason::CarrierNotVerified => (
            "Your account isn't active, so its cards can't be used. Support can help.",
            "Tu cuenta no está activa y sus tarjetas no se pueden usar. Soporte puede ayudarte.",
        ),
        DeclineReason::ProductNotAllowed => (
            "That product is turned off for this card. You can allow it in the app.",
            "Ese producto está desactivado en esta tarjeta. Puedes permitirlo en la app.",
        ),
        DeclineReason::DailyLimit => (
            "It was over the card's daily limit. You can raise the limit in the app.",
            "Superaba el límite diario de la tarjeta. Puedes subir el límite en la app.",
        ),
        DeclineReason::CreditLimit => (
            "It was over your credit limit. Pay the balance from your next advance, or ask support for a higher limit.",
            "Superaba tu límite de crédito. Paga el saldo con tu próximo anticipo o pide a soporte un límite más alto.",
        ),
    };
    match language {
        Language::En => english,
        Language::Es => spanish,
    }
}

pub fn write_issued_text(language: Language, last4: &str) -> MailText {
    match language {
        Language::En => MailText::new(
            format!("Your fuel card ending in {last4} is active"),
            "You can lock it, set its daily limit and see every charge in the app, under Fuel card.",
        ),
        Language::Es => MailText::new(
            format!("Tu tarjeta de combustible terminada en {last4} está activa"),
            "En la app, en Tarjeta de combustible, puedes bloquearla, fijar su límite diario y ver cada cargo.",
        ),
    }
}

/// `last4` is `None` for a request that was turned down.
pub fn write_closed_text(language: Language, last4: Option<&str>, reason: &str) -> MailText {
    let subject = match (language, last4) {
        (Language::En, Some(last4)) => format!("Your fuel card ending in {last4} was closed"),
        (Language::En, None) => "We couldn't issue the fuel card you asked for".to_owned(),
        (Language::Es, Some(last4)) => {
            format!("Se cerró tu tarjeta de combustible terminada en {last4}")
        }
        (Language::Es, None) => "No pudimos emitir la tarjeta de combustible que pediste".to_owned(),
    };
    let body = match language {
        Language::En => {
            format!("Reason: {reason}\n\nIf you have questions, write to support in the app.")
        }
        Language::Es => {
            format!("Motivo: {reason}\n\nSi tienes preguntas, escribe a soporte en la app.")
        }
    };
    MailText::new(subject, body)
}
