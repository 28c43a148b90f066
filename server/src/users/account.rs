//! The signed-in user's view of their account.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Role, User, get_user};
use crate::bank_accounts::{BankAccount, find_current_bank_account};
use crate::banking_calendar::{Cutoff, get_cutoff, get_local_date};
use crate::carriers::{Carrier, CarrierStatus, get_carrier};
use crate::error::ApiResult;
use crate::money::Terms;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    user: User,
    /// Null until onboarding.
    carrier: Option<AccountCarrier>,
    cutoff: Option<Cutoff>,
    /// The date in the carrier's time zone.
    #[schema(value_type = Option<String>, format = Date)]
    today: Option<Date>,
    #[schema(value_type = String, format = DateTime)]
    server_time: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountCarrier {
    id: Uuid,
    legal_name: String,
    status: CarrierStatus,
    time_zone: String,
    owner_name: Option<String>,
    mc_number: Option<String>,
    dot_number: String,
    /// Masked but for its last four digits, as in `**-***6203`. Null for a driver.
    ein: Option<String>,
    /// The id of the bank account that receives payouts. Null without one, and for a driver.
    payout_account_ref: Option<Uuid>,
    /// `company.advanceRateBps` in percent. Null for a driver.
    advance_rate_pct: Option<f64>,
    /// `company.feeRateBps` in percent. Null for a driver.
    fee_pct: Option<f64>,
    /// Null for a driver.
    company: Option<Company>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Company {
    mc_number: Option<String>,
    dot_number: String,
    ein_last4: String,
    address_line: Option<String>,
    phone: Option<String>,
    #[serde(flatten)]
    terms: Terms,
    bank_account: Option<BankAccount>,
    #[schema(value_type = Option<String>, format = DateTime)]
    closure_requested_at: Option<Timestamp>,
}

pub async fn get_account(connection: &mut PgConnection, now: Timestamp, user_id: Uuid) -> ApiResult<Account> {
    let user = get_user(connection, user_id).await?;
    let Some(carrier_id) = user.carrier_id else {
        return Ok(Account { user, carrier: None, cutoff: None, today: None, server_time: now });
    };
    let carrier = get_carrier(connection, carrier_id).await?;
    Ok(Account {
        cutoff: Some(get_cutoff(now, &carrier.time_zone)),
        today: Some(get_local_date(now, &carrier.time_zone)),
        carrier: Some(build_account_carrier(connection, carrier, user.role).await?),
        user,
        server_time: now,
    })
}

async fn build_account_carrier(
    connection: &mut PgConnection,
    carrier: Carrier,
    role: Role,
) -> ApiResult<AccountCarrier> {
    let owner_name = sqlx::query_scalar!("SELECT name FROM users WHERE carrier_id = $1 AND role = 'owner'", carrier.id)
        .fetch_optional(&mut *connection)
        .await?
        .flatten();
    let time_zone = carrier.get_time_zone_name().to_owned();
    let company = match role {
        Role::Driver => None,
        Role::Owner => Some(Company {
            mc_number: carrier.mc_number.clone(),
            dot_number: carrier.dot_number.clone(),
            ein_last4: carrier.ein_last4,
            address_line: carrier.address_line,
            phone: carrier.phone,
            terms: carrier.terms,
            bank_account: find_current_bank_account(connection, carrier.id).await?,
            closure_requested_at: carrier.closure_requested_at,
        }),
    };
    Ok(AccountCarrier {
        id: carrier.id,
        legal_name: carrier.legal_name,
        status: carrier.status,
        time_zone,
        owner_name,
        mc_number: carrier.mc_number,
        dot_number: carrier.dot_number,
        ein: company.as_ref().map(|company| format!("**-***{}", company.ein_last4)),
        payout_account_ref: company.as_ref().and_then(|company| Some(company.bank_account.as_ref()?.id)),
        advance_rate_pct: company.as_ref().map(|company| convert_to_percent(company.terms.advance_rate_bps)),
        fee_pct: company.as_ref().map(|company| convert_to_percent(company.terms.fee_rate_bps)),
        company,
    })
}

fn convert_to_percent(rate_bps: i32) -> f64 {
    f64::from(rate_bps) / 100.0
}
