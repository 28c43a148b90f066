//! What staff do to a carrier.

use jiff::Timestamp;
use secrecy::SecretString;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Carrier, CarrierStatus, Registration, get_carrier, lock_carrier};
use crate::audit::{Actor, record_audit};
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::money::Terms;
use crate::notifications::{MailText, NotificationKind, notify_owner};
use crate::typed_values::{parse_line, parse_time_zone};
use crate::users::Language;

const MAX_REASON_LENGTH: usize = 500;

/// Verifies a pending carrier, or reinstates a suspended one.
pub async fn verify_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
) -> ApiResult<()> {
    change_status(connection, carrier_id, CarrierStatus::Verified).await?;
    record_change(connection, now, actor, "carrier.verified", carrier_id, json!({})).await?;
    notify_owner(connection, carrier_id, NotificationKind::Account, |language| match language {
        Language::En => MailText::new(
            "Your Milecairn account is verified",
            "Factoring is open. Submit an invoice in the app, and get paid the same day when it's approved before 2 pm.",
        ),
        Language::Es => MailText::new(
            "Tu cuenta de Milecairn está verificada",
            "Ya puedes usar el factoraje. Envía una factura en la app y cobra el mismo día si se aprueba antes de las 2 pm.",
        ),
    })
    .await
}

/// `reason` goes to the audit log, not to the carrier.
pub async fn suspend_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let reason = parse_line(reason, MAX_REASON_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    change_status(connection, carrier_id, CarrierStatus::Suspended).await?;
    record_change(connection, now, actor, "carrier.suspended", carrier_id, json!({ "reason": reason })).await?;
    notify_owner(connection, carrier_id, NotificationKind::Account, |language| match language {
        Language::En => MailText::new(
            "Your Milecairn account is on hold",
            "New invoices, payouts and fuel cards are paused. Message support in the app to sort it out.",
        ),
        Language::Es => MailText::new(
            "Tu cuenta de Milecairn está en pausa",
            "Las facturas nuevas, los pagos y las tarjetas están en pausa. Escribe a soporte en la app para resolverlo.",
        ),
    })
    .await
}

/// Invoices already submitted keep the terms that they were submitted with.
pub async fn set_terms(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    terms: Terms,
) -> ApiResult<()> {
    if !terms.is_valid() {
        return Err(ApiError::unprocessable(
            "terms_invalid",
            "the advance rate must be above 0%, and the advance and fee rates together at most 100%",
        ));
    }
    let previous_terms = lock_carrier(connection, carrier_id).await?.terms;
    sqlx::query!(
        "UPDATE carriers SET advance_rate_bps = $2, fee_rate_bps = $3 WHERE id = $1",
        carrier_id,
        terms.advance_rate_bps,
        terms.fee_rate_bps,
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "from": previous_terms, "to": terms });
    record_change(connection, now, actor, "carrier.terms_changed", carrier_id, details).await
}

/// For a carrier that is renamed or gains an MC number. The EIN stays: another EIN is another company.
pub async fn set_registration(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    registration: &Registration,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let registration = registration.parse(&mut errors);
    errors.into_result()?;

    let Carrier { legal_name, mc_number, dot_number, .. } = lock_carrier(connection, carrier_id).await?;
    sqlx::query!(
        "UPDATE carriers SET legal_name = $2, mc_number = $3, dot_number = $4 WHERE id = $1",
        carrier_id,
        registration.legal_name,
        registration.mc_number,
        registration.dot_number,
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "from": Registration { legal_name, mc_number, dot_number }, "to": registration });
    record_change(connection, now, actor, "carrier.corrected", carrier_id, details).await
}

pub async fn set_time_zone(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    time_zone_name: &str,
) -> ApiResult<()> {
    let time_zone = parse_time_zone(time_zone_name).map_err(|code| ApiError::invalid_field("timeZone", code))?;
    let carrier = lock_carrier(connection, carrier_id).await?;
    sqlx::query!("UPDATE carriers SET time_zone = $2 WHERE id = $1", carrier_id, time_zone)
        .execute(&mut *connection)
        .await?;
    let details = json!({ "from": carrier.get_time_zone_name(), "to": time_zone });
    record_change(connection, now, actor, "carrier.time_zone_changed", carrier_id, details).await
}

/// Decrypts the EIN, and records who saw it.
pub async fn reveal_ein(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    cipher: &Cipher,
    carrier_id: Uuid,
) -> ApiResult<SecretString> {
    get_carrier(connection, carrier_id).await?;
    let ein_encrypted = sqlx::query_scalar!("SELECT ein_encrypted FROM carriers WHERE id = $1", carrier_id)
        .fetch_one(&mut *connection)
        .await?;
    record_audit(connection, now, actor, "carrier.ein_revealed", carrier_id, json!({})).await?;
    Ok(cipher.decrypt_text(carrier_id, &ein_encrypted)?)
}

/// Returns the id and legal name of every other carrier with this USDOT number, closed ones included.
pub async fn list_carriers_sharing_dot_number(
    connection: &mut PgConnection,
    carrier: &Carrier,
) -> ApiResult<Vec<(Uuid, String)>> {
    let rows = sqlx::query!(
        "SELECT id, legal_name FROM carriers WHERE dot_number = $1 AND id <> $2 ORDER BY created_at LIMIT 20",
        carrier.dot_number,
        carrier.id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.legal_name)).collect())
}

async fn change_status(connection: &mut PgConnection, carrier_id: Uuid, status: CarrierStatus) -> ApiResult<()> {
    let carrier = lock_carrier(connection, carrier_id).await?;
    if carrier.closed_at.is_some() {
        return Err(ApiError::conflict("carrier_closed", format!("carrier {carrier_id} is closed")));
    }
    if carrier.status == status {
        return Err(ApiError::conflict(
            "carrier_status_unchanged",
            format!("carrier {carrier_id} is already {status:?}"),
        ));
    }
    sqlx::query!("UPDATE carriers SET status = $2 WHERE id = $1", carrier_id, status).execute(&mut *connection).await?;
    // Whether a payout is held follows from the status.
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Payouts).await
}

async fn record_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    carrier_id: Uuid,
    details: Value,
) -> ApiResult<()> {
    record_audit(connection, now, actor, action, carrier_id, details).await?;
    publish_event(connection, Audience::Carrier(carrier_id), Topic::Account).await
}
