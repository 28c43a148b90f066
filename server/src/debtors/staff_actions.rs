//! The changes that staff make to one debtor.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::identity::DebtorIdentity;
use super::rating::CreditGrade;
use super::record::{DebtorRecord, MAX_DAYS_TO_PAY, lock_debtor, save_debtor};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::typed_values::{parse_email, parse_line, parse_optional};

const MAX_ADDRESS_LENGTH: usize = 200;

/// Where invoices go: packets are mailed to `email`, and `postal_address` is printed on them.
#[derive(Debug)]
pub struct BillingAddress {
    pub email: String,
    pub postal_address: Option<String>,
}

/// Makes a carrier's private debtor visible to all. Fails with 409 `debtor_number_taken` for a duplicate.
pub async fn review_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
) -> ApiResult<()> {
    let mut debtor = lock_debtor(connection, debtor_id).await?;
    let Some(carrier_id) = debtor.private_carrier_id.take() else {
        return Ok(());
    };
    save_change(connection, now, actor, "debtor.reviewed", &debtor, json!({ "carrierId": carrier_id })).await
}

pub async fn update_debtor_identity(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    identity: &DebtorIdentity,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let identity = identity.parse(&mut errors);
    errors.into_result()?;

    let mut debtor = lock_debtor(connection, debtor_id).await?;
    debtor.set_identity(identity);
    let details = json!({ "name": debtor.name, "mcNumber": debtor.mc_number, "dotNumber": debtor.dot_number });
    save_change(connection, now, actor, "debtor.updated", &debtor, details).await
}

/// Replaces the credit file's values. A worse payment history still lowers the grade.
pub async fn set_debtor_grade(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    grade: CreditGrade,
    days_to_pay: Option<i32>,
) -> ApiResult<()> {
    if days_to_pay.is_some_and(|days| !(0..=MAX_DAYS_TO_PAY).contains(&days)) {
        return Err(ApiError::invalid_field("daysToPay", "out_of_range"));
    }
    let mut debtor = lock_debtor(connection, debtor_id).await?;
    debtor.set_file_rating(grade, days_to_pay);
    let details = json!({ "grade": grade, "daysToPay": days_to_pay });
    save_change(connection, now, actor, "debtor.graded", &debtor, details).await
}

pub async fn set_debtor_approval(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    is_approved: bool,
) -> ApiResult<()> {
    let mut debtor = lock_debtor(connection, debtor_id).await?;
    if is_approved && debtor.private_carrier_id.is_some() {
        return Err(ApiError::conflict("debtor_not_reviewed", "review or merge the debtor before approving it"));
    }
    debtor.approved = is_approved;
    let action = if is_approved { "debtor.approved" } else { "debtor.unapproved" };
    save_change(connection, now, actor, action, &debtor, json!({})).await
}

/// A changed address is unverified.
pub async fn set_billing_address(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    address: &BillingAddress,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let email = errors.check("billingEmail", parse_email(&address.email));
    let postal_address = parse_optional(address.postal_address.as_deref(), |text| parse_line(text, MAX_ADDRESS_LENGTH));
    let postal_address = errors.check("billingAddress", postal_address).flatten();
    errors.into_result()?;

    let mut debtor = lock_debtor(connection, debtor_id).await?;
    if debtor.billing_email == email && debtor.billing_address == postal_address {
        return Ok(());
    }
    let details = json!({ "previousEmail": debtor.billing_email, "email": email, "postalAddress": postal_address });
    debtor.billing_email = email;
    debtor.billing_address = postal_address;
    debtor.billing_verified_at = None;
    save_change(connection, now, actor, "debtor.billing_address_changed", &debtor, details).await
}

/// `expected_email` is the address that staff saw, so that a concurrent change is not verified unseen.
pub async fn verify_billing_address(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    debtor_id: Uuid,
    expected_email: &str,
) -> ApiResult<()> {
    let mut debtor = lock_debtor(connection, debtor_id).await?;
    if debtor.billing_email.as_deref() != Some(expected_email) {
        return Err(ApiError::conflict(
            "billing_address_changed",
            "the debtor's billing e-mail is not the one to verify",
        ));
    }
    debtor.billing_verified_at = Some(now.to_sqlx());
    let details = json!({ "email": expected_email });
    save_change(connection, now, actor, "debtor.billing_address_verified", &debtor, details).await
}

pub(super) async fn save_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    debtor: &DebtorRecord,
    details: Value,
) -> ApiResult<()> {
    save_debtor(connection, debtor).await?;
    record_audit(connection, now, actor, action, debtor.id, details).await?;
    let audience = debtor.private_carrier_id.map_or(Audience::Everyone, Audience::CarrierOwner);
    publish_event(connection, audience, Topic::Debtors).await
}
