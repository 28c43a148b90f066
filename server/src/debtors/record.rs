//! A row of `debtors`, and the part of it that carriers see.

use jiff::Timestamp;
use serde::{Serialize, Serializer};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::identity::DebtorIdentity;
use super::names::{get_distinctive_name, normalize_name};
use super::rating::{CreditGrade, CreditReport, GradeBasis, calculate_rating};
use crate::error::{ApiError, ApiResult};

pub(super) const MAX_DAYS_TO_PAY: i32 = 999;

/// A broker or shipper.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Debtor {
    pub id: Uuid,
    pub name: String,
    pub mc_number: Option<String>,
    pub dot_number: Option<String>,
    pub city: Option<String>,
    pub state: Option<String>,
    pub credit_grade: CreditGrade,
    pub avg_days_to_pay: Option<i32>,
    pub approved: bool,
    /// Created by this carrier and not yet reviewed by staff.
    pub is_private: bool,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub checked_at: Option<Timestamp>,
}

/// Every column, for staff. The migration documents the fields.
#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct DebtorRecord {
    pub id: Uuid,
    pub name: String,
    pub normalized_name: String,
    pub distinctive_name: String,
    pub mc_number: Option<String>,
    pub dot_number: Option<String>,
    pub city: Option<String>,
    pub state: Option<String>,
    pub approved: bool,
    pub file_grade: CreditGrade,
    pub file_days_to_pay: Option<i32>,
    pub paid_invoice_count: i32,
    pub paid_days_to_pay: Option<i32>,
    pub credit_grade: CreditGrade,
    pub avg_days_to_pay: Option<i32>,
    pub grade_basis: GradeBasis,
    #[serde(serialize_with = "serialize_timestamp")]
    pub checked_at: Option<jiff_sqlx::Timestamp>,
    pub billing_email: Option<String>,
    pub billing_address: Option<String>,
    #[serde(serialize_with = "serialize_timestamp")]
    pub billing_verified_at: Option<jiff_sqlx::Timestamp>,
    pub private_carrier_id: Option<Uuid>,
    pub merged_into_id: Option<Uuid>,
    pub created_at: Timestamp,
}

impl DebtorRecord {
    /// A shared debtor with no grade and no approval.
    pub(super) fn new(id: Uuid, now: Timestamp, identity: DebtorIdentity) -> Self {
        let mut record = Self {
            id,
            name: String::new(),
            normalized_name: String::new(),
            distinctive_name: String::new(),
            mc_number: None,
            dot_number: None,
            city: None,
            state: None,
            approved: false,
            file_grade: CreditGrade::Unknown,
            file_days_to_pay: None,
            paid_invoice_count: 0,
            paid_days_to_pay: None,
            credit_grade: CreditGrade::Unknown,
            avg_days_to_pay: None,
            grade_basis: GradeBasis::None,
            checked_at: None,
            billing_email: None,
            billing_address: None,
            billing_verified_at: None,
            private_carrier_id: None,
            merged_into_id: None,
            created_at: now,
        };
        record.set_identity(identity);
        record
    }

    pub(super) fn set_identity(&mut self, identity: DebtorIdentity) {
        self.normalized_name = normalize_name(&identity.name);
        self.distinctive_name = get_distinctive_name(&self.normalized_name);
        self.name = identity.name;
        self.mc_number = identity.mc_number;
        self.dot_number = identity.dot_number;
        self.city = identity.city;
        self.state = identity.state;
    }

    /// Whether one of these numbers differs from the debtor's own. An absent number differs from none.
    pub(super) fn has_conflicting_number(&self, mc_number: &Option<String>, dot_number: &Option<String>) -> bool {
        [(&self.mc_number, mc_number), (&self.dot_number, dot_number)]
            .into_iter()
            .any(|(own, other)| own.is_some() && other.is_some() && own != other)
    }

    /// Rates the debtor anew with its last known payment history, and expires the cached result.
    pub(super) fn set_file_rating(&mut self, grade: CreditGrade, days_to_pay: Option<i32>) {
        if (self.file_grade, self.file_days_to_pay) == (grade, days_to_pay) {
            return;
        }
        self.file_grade = grade;
        self.file_days_to_pay = days_to_pay;
        self.checked_at = None;
        self.apply_report(&CreditReport {
            file_grade: grade,
            file_days_to_pay: days_to_pay,
            paid_invoice_count: self.paid_invoice_count,
            paid_days_to_pay: self.paid_days_to_pay,
        });
    }

    pub(super) fn apply_report(&mut self, report: &CreditReport) {
        let rating = calculate_rating(report);
        self.paid_invoice_count = report.paid_invoice_count;
        self.paid_days_to_pay = report.paid_days_to_pay;
        self.credit_grade = rating.grade;
        self.avg_days_to_pay = rating.avg_days_to_pay;
        self.grade_basis = rating.basis;
    }
}

impl From<DebtorRecord> for Debtor {
    fn from(record: DebtorRecord) -> Self {
        Self {
            id: record.id,
            name: record.name,
            mc_number: record.mc_number,
            dot_number: record.dot_number,
            city: record.city,
            state: record.state,
            credit_grade: record.credit_grade,
            avg_days_to_pay: record.avg_days_to_pay,
            approved: record.approved,
            is_private: record.private_carrier_id.is_some(),
            checked_at: record.checked_at.map(Into::into),
        }
    }
}

pub async fn get_debtor_record(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<DebtorRecord> {
    sqlx::query_as!(DebtorRecord, "SELECT * FROM debtors WHERE id = $1", debtor_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| create_not_found_error(debtor_id))
}

/// Locks a debtor for a change. Fails with 409 `debtor_merged` if it was merged into another.
pub(super) async fn lock_debtor(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<DebtorRecord> {
    let record = sqlx::query_as!(DebtorRecord, "SELECT * FROM debtors WHERE id = $1 FOR NO KEY UPDATE", debtor_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| create_not_found_error(debtor_id))?;
    match record.merged_into_id {
        None => Ok(record),
        Some(target_id) => {
            Err(ApiError::conflict("debtor_merged", format!("debtor {debtor_id} was merged into debtor {target_id}")))
        }
    }
}

/// Inserts or overwrites `records`. The caller holds the lock of each one that exists.
pub(super) async fn save_debtors(connection: &mut PgConnection, records: &[DebtorRecord]) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO debtors SELECT * FROM json_populate_recordset(NULL::debtors, $1::text::json)
         ON CONFLICT (id) DO UPDATE SET
             name = excluded.name, normalized_name = excluded.normalized_name,
             distinctive_name = excluded.distinctive_name, mc_number = excluded.mc_number,
             dot_number = excluded.dot_number, city = excluded.city, state = excluded.state,
             approved = excluded.approved, file_grade = excluded.file_grade,
             file_days_to_pay = excluded.file_days_to_pay, paid_invoice_count = excluded.paid_invoice_count,
             paid_days_to_pay = excluded.paid_days_to_pay, credit_grade = excluded.credit_grade,
             avg_days_to_pay = excluded.avg_days_to_pay, grade_basis = excluded.grade_basis,
             checked_at = excluded.checked_at, billing_email = excluded.billing_email,
             billing_address = excluded.billing_address, billing_verified_at = excluded.billing_verified_at,
             private_carrier_id = excluded.private_carrier_id, merged_into_id = excluded.merged_into_id",
        serde_json::to_string(records).map_err(ApiError::internal)?,
    )
    .execute(connection)
    .await
    .map_err(convert_save_error)?;
    Ok(())
}

pub(super) async fn save_debtor(connection: &mut PgConnection, record: &DebtorRecord) -> ApiResult<()> {
    save_debtors(connection, std::slice::from_ref(record)).await
}

pub(super) fn create_not_found_error(debtor_id: Uuid) -> ApiError {
    ApiError::not_found("debtor_not_found", format!("debtor {debtor_id} does not exist"))
}

fn convert_save_error(error: sqlx::Error) -> ApiError {
    let number_name = match error.as_database_error().and_then(|error| error.constraint()) {
        Some("debtors_shared_mc_number_key") => "MC",
        Some("debtors_shared_dot_number_key") => "USDOT",
        _ => return error.into(),
    };
    ApiError::conflict("debtor_number_taken", format!("another debtor has this {number_name} number; merge the two"))
}

fn serialize_timestamp<S: Serializer>(
    timestamp: &Option<jiff_sqlx::Timestamp>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    timestamp.map(jiff_sqlx::Timestamp::to_jiff).serialize(serializer)
}
