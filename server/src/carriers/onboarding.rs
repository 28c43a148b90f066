//! The company details that an owner enters.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CarrierStatus, Registration, lock_carrier};
use crate::audit::{Actor, record_audit};
use crate::auth::Owner;
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::typed_values::{parse_ein, parse_line, parse_optional, parse_phone, parse_time_zone};
use crate::users::{MAX_NAME_LENGTH, Role, join_carrier};

const MAX_ADDRESS_LENGTH: usize = 200;

/// Values as the owner typed them.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompanyDetails {
    pub owner_name: Option<String>,
    pub legal_name: String,
    /// Null for an intrastate carrier.
    pub mc_number: Option<String>,
    pub dot_number: String,
    #[schema(value_type = String)]
    pub ein: SecretString,
    /// An IANA name, taken from the phone.
    pub time_zone: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactDetails {
    /// The remit-to address on invoices that the carrier bills itself.
    pub address_line: Option<String>,
    pub phone: Option<String>,
}

struct ValidCompanyDetails {
    owner_name: Option<String>,
    registration: Registration,
    ein: String,
    time_zone: String,
}

impl CompanyDetails {
    fn validate(&self) -> ApiResult<ValidCompanyDetails> {
        let mut errors = FieldErrors::default();
        let owner_name = parse_optional(self.owner_name.as_deref(), |name| parse_line(name, MAX_NAME_LENGTH));
        let registration = Registration {
            legal_name: self.legal_name.clone(),
            mc_number: self.mc_number.clone(),
            dot_number: self.dot_number.clone(),
        };
        let details = ValidCompanyDetails {
            owner_name: errors.check("ownerName", owner_name).flatten(),
            registration: registration.parse(&mut errors),
            ein: errors.check("ein", parse_ein(self.ein.expose_secret())).unwrap_or_default(),
            time_zone: errors.check("timeZone", parse_time_zone(&self.time_zone)).unwrap_or_default(),
        };
        errors.into_result().map(|()| details)
    }
}

impl ValidCompanyDetails {
    fn get_ein_last4(&self) -> &str {
        &self.ein[self.ein.len() - 4..]
    }
}

/// Creates a pending carrier owned by the user, and returns its id.
pub async fn create_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    cipher: &Cipher,
    user_id: Uuid,
    details: &CompanyDetails,
) -> ApiResult<Uuid> {
    let details = details.validate()?;
    let carrier_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO carriers (id, legal_name, mc_number, dot_number, ein_encrypted, ein_last4, time_zone, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        carrier_id,
        details.registration.legal_name,
        details.registration.mc_number,
        details.registration.dot_number,
        cipher.encrypt(carrier_id, details.ein.as_bytes())?,
        details.get_ein_last4(),
        details.time_zone,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    join_carrier(connection, user_id, carrier_id, Role::Owner, details.owner_name.as_deref()).await?;
    record_audit(connection, now, Actor::User(user_id), "carrier.created", carrier_id, json!({})).await?;
    Ok(carrier_id)
}

/// Replaces the details of a pending carrier. After verification only staff change them.
pub async fn correct_company_details(
    connection: &mut PgConnection,
    now: Timestamp,
    cipher: &Cipher,
    owner: Owner,
    details: &CompanyDetails,
) -> ApiResult<()> {
    let details = details.validate()?;
    if lock_carrier(connection, owner.carrier_id).await?.status != CarrierStatus::Pending {
        return Err(ApiError::conflict("carrier_not_pending", "company details can be changed only in status pending"));
    }
    sqlx::query!(
        "WITH renamed_owner AS (UPDATE users SET name = coalesce($9, name) WHERE id = $8)
         UPDATE carriers
         SET legal_name = $2, mc_number = $3, dot_number = $4, ein_encrypted = $5, ein_last4 = $6, time_zone = $7
         WHERE id = $1",
        owner.carrier_id,
        details.registration.legal_name,
        details.registration.mc_number,
        details.registration.dot_number,
        cipher.encrypt(owner.carrier_id, details.ein.as_bytes())?,
        details.get_ein_last4(),
        details.time_zone,
        owner.user_id,
        details.owner_name,
    )
    .execute(&mut *connection)
    .await?;
    record_audit(connection, now, owner.to_actor(), "carrier.corrected", owner.carrier_id, json!({})).await?;
    publish_event(connection, Audience::Carrier(owner.carrier_id), Topic::Account).await
}

pub async fn set_contact_details(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    details: &ContactDetails,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let address_line = parse_optional(details.address_line.as_deref(), |line| parse_line(line, MAX_ADDRESS_LENGTH));
    let address_line = errors.check("addressLine", address_line).flatten();
    let phone = errors.check("phone", parse_optional(details.phone.as_deref(), parse_phone)).flatten();
    errors.into_result()?;
    sqlx::query!("UPDATE carriers SET address_line = $2, phone = $3 WHERE id = $1", carrier_id, address_line, phone)
        .execute(&mut *connection)
        .await?;
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Account).await
}
