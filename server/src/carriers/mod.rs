//! Carriers: onboarding, status and terms.

mod closure;
mod onboarding;
mod registration;
mod routes;
mod staff_actions;

use std::collections::HashSet;

use jiff::Timestamp;
use jiff::tz::TimeZone;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use closure::close_carrier;
pub use onboarding::{CompanyDetails, ContactDetails, create_carrier, set_contact_details};
pub use registration::Registration;
pub use routes::configure_routes;
pub use staff_actions::{
    list_carriers_sharing_dot_number, reveal_ein, set_registration, set_terms, set_time_zone, suspend_carrier,
    verify_carrier,
};

use crate::error::{ApiError, ApiResult};
use crate::money::Terms;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "carrier_status", rename_all = "snake_case")]
pub enum CarrierStatus {
    Pending,
    Verified,
    Suspended,
}

#[derive(Clone, Debug)]
pub struct Carrier {
    pub id: Uuid,
    pub legal_name: String,
    pub mc_number: Option<String>,
    pub dot_number: String,
    pub ein_last4: String,
    pub address_line: Option<String>,
    pub phone: Option<String>,
    pub time_zone: TimeZone,
    pub status: CarrierStatus,
    pub terms: Terms,
    pub created_at: Timestamp,
    pub closure_requested_at: Option<Timestamp>,
    /// A closed carrier stays `Suspended`.
    pub closed_at: Option<Timestamp>,
}

impl Carrier {
    pub fn get_time_zone_name(&self) -> &str {
        self.time_zone.iana_name().unwrap_or("UTC")
    }
}

struct CarrierRow {
    id: Uuid,
    legal_name: String,
    mc_number: Option<String>,
    dot_number: String,
    ein_last4: String,
    address_line: Option<String>,
    phone: Option<String>,
    time_zone: String,
    status: CarrierStatus,
    advance_rate_bps: i32,
    fee_rate_bps: i32,
    created_at: Timestamp,
    closure_requested_at: Option<jiff_sqlx::Timestamp>,
    closed_at: Option<jiff_sqlx::Timestamp>,
}

pub async fn get_carrier(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Carrier> {
    let row = sqlx::query_as!(
        CarrierRow,
        "SELECT id, legal_name, mc_number, dot_number, ein_last4, address_line, phone, time_zone, status,
                advance_rate_bps, fee_rate_bps, created_at, closure_requested_at, closed_at
         FROM carriers WHERE id = $1",
        carrier_id,
    )
    .fetch_optional(connection)
    .await?;
    convert_row(carrier_id, row)
}

/// Reads the carrier and locks it until the transaction ends. A transaction that changes a
/// carrier's money takes this lock before any other.
pub async fn lock_carrier(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Carrier> {
    let row = sqlx::query_as!(
        CarrierRow,
        "SELECT id, legal_name, mc_number, dot_number, ein_last4, address_line, phone, time_zone, status,
                advance_rate_bps, fee_rate_bps, created_at, closure_requested_at, closed_at
         FROM carriers WHERE id = $1 FOR NO KEY UPDATE",
        carrier_id,
    )
    .fetch_optional(connection)
    .await?;
    convert_row(carrier_id, row)
}

/// Takes the lock of [`lock_carrier`] on those of `carrier_ids` that no other transaction holds, and returns them.
pub async fn lock_unlocked_carriers(connection: &mut PgConnection, carrier_ids: &[Uuid]) -> ApiResult<HashSet<Uuid>> {
    let query =
        sqlx::query_scalar!("SELECT id FROM carriers WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED", carrier_ids);
    Ok(query.fetch_all(connection).await?.into_iter().collect())
}

/// Looks up a value of `carriers.time_zone`.
pub fn load_time_zone(name: &str) -> ApiResult<TimeZone> {
    TimeZone::get(name).map_err(ApiError::internal)
}

fn convert_row(carrier_id: Uuid, row: Option<CarrierRow>) -> ApiResult<Carrier> {
    let row =
        row.ok_or_else(|| ApiError::not_found("carrier_not_found", format!("carrier {carrier_id} does not exist")))?;
    Ok(Carrier {
        id: row.id,
        legal_name: row.legal_name,
        mc_number: row.mc_number,
        dot_number: row.dot_number,
        ein_last4: row.ein_last4,
        address_line: row.address_line,
        phone: row.phone,
        time_zone: load_time_zone(&row.time_zone)?,
        status: row.status,
        terms: Terms { advance_rate_bps: row.advance_rate_bps, fee_rate_bps: row.fee_rate_bps },
        created_at: row.created_at,
        closure_requested_at: row.closure_requested_at.map(Into::into),
        closed_at: row.closed_at.map(Into::into),
    })
}
