//! Running a credit check, and a carrier's history of them.

use std::time::Duration;

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credit_source::CreditSource;
use super::lookup::get_visible_record;
use super::rating::{CreditGrade, CreditReport, GradeBasis, is_payment_history_sufficient};
use super::record::{DebtorRecord, lock_debtor, save_debtor};
use crate::auth::Owner;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;
use crate::support::{Requester, request_debtor_review};

const CACHE_LIFETIME: SignedDuration = SignedDuration::from_hours(24);
const SOURCE_TIMEOUT: Duration = Duration::from_secs(3);

/// A result as the carrier saw it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditCheck {
    pub id: Uuid,
    pub carrier_id: Uuid,
    pub debtor_id: Uuid,
    pub debtor_name: String,
    pub mc_number: Option<String>,
    pub dot_number: Option<String>,
    pub city: Option<String>,
    pub state: Option<String>,
    pub grade: CreditGrade,
    pub avg_days_to_pay: Option<i32>,
    pub grade_basis: GradeBasis,
    /// The number of paid invoices behind `avgDaysToPay`, or 0 when that comes from the credit file.
    pub paid_invoice_count: i32,
    pub approved: bool,
    /// When the credit source was read: up to 24 hours before `createdAt`.
    #[schema(value_type = String, format = DateTime)]
    pub checked_at: Timestamp,
    #[schema(value_type = String, format = DateTime)]
    pub created_at: Timestamp,
}

/// Takes `state` because no connection may be held while the credit source is read.
pub async fn run_credit_check(
    state: &AppState,
    now: Timestamp,
    owner: Owner,
    debtor_id: Uuid,
) -> ApiResult<CreditCheck> {
    let debtor = get_visible_record(&mut *state.pool.acquire().await?, owner.carrier_id, debtor_id).await?;
    let is_cached = debtor.checked_at.is_some_and(|checked_at| now < checked_at.to_jiff() + CACHE_LIFETIME);
    let report = if is_cached { None } else { Some(fetch_report(&*state.credit_source, now, debtor.id).await?) };

    let mut transaction = state.pool.begin().await?;
    let debtor = match report {
        Some(report) => cache_report(&mut transaction, now, &debtor, &report).await?,
        None => debtor,
    };
    let check = insert_check(&mut transaction, now, owner.carrier_id, debtor).await?;
    if check.grade == CreditGrade::Unknown {
        request_review_once(&mut transaction, now, owner, &check).await?;
    }
    publish_event(&mut transaction, Audience::CarrierOwner(owner.carrier_id), Topic::Debtors).await?;
    transaction.commit().await?;
    Ok(check)
}

/// Newest first.
pub(super) async fn list_credit_checks(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<CreditCheck>> {
    let (before_time, before_id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let checks = sqlx::query_as!(
        CreditCheck,
        "SELECT c.id, c.carrier_id, c.debtor_id, d.name AS debtor_name, d.mc_number, d.dot_number, d.city, d.state,
                c.grade, c.avg_days_to_pay, c.grade_basis, c.paid_invoice_count, c.approved, c.checked_at, c.created_at
         FROM credit_checks c JOIN debtors d ON d.id = c.debtor_id
         WHERE c.carrier_id = $1 AND (c.created_at, c.id) < ($2, $3)
         ORDER BY c.created_at DESC, c.id DESC
         LIMIT $4",
        carrier_id,
        before_time.to_sqlx(),
        before_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(checks, |check| (check.created_at, check.id)))
}

async fn fetch_report(source: &dyn CreditSource, now: Timestamp, debtor_id: Uuid) -> ApiResult<CreditReport> {
    tokio::time::timeout(SOURCE_TIMEOUT, source.fetch_report(now, debtor_id))
        .await
        .unwrap_or_else(|timeout| Err(timeout.into()))
        .map_err(|cause| {
            ApiError::service_unavailable("credit_source_unavailable", "the credit source failed or timed out")
                .with_cause(cause)
        })
}

/// A grade that staff changed since `previous` was read is newer than `report`, and is kept.
async fn cache_report(
    connection: &mut PgConnection,
    now: Timestamp,
    previous: &DebtorRecord,
    report: &CreditReport,
) -> ApiResult<DebtorRecord> {
    let mut debtor = lock_debtor(connection, previous.id).await?;
    if (debtor.file_grade, debtor.file_days_to_pay) == (previous.file_grade, previous.file_days_to_pay) {
        debtor.apply_report(report);
        debtor.checked_at = Some(now.to_sqlx());
        save_debtor(connection, &debtor).await?;
    }
    Ok(debtor)
}

async fn request_review_once(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    check: &CreditCheck,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO credit_review_requests (debtor_id, carrier_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        check.debtor_id,
        owner.carrier_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }
    let requester = Requester { carrier_id: owner.carrier_id, user_id: owner.user_id };
    request_debtor_review(connection, now, requester, check.debtor_id, &check.debtor_name).await
}

async fn insert_check(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
    debtor: DebtorRecord,
) -> ApiResult<CreditCheck> {
    let uses_history = is_payment_history_sufficient(debtor.paid_invoice_count);
    let check = CreditCheck {
        id: Uuid::now_v7(),
        carrier_id,
        debtor_id: debtor.id,
        debtor_name: debtor.name,
        mc_number: debtor.mc_number,
        dot_number: debtor.dot_number,
        city: debtor.city,
        state: debtor.state,
        grade: debtor.credit_grade,
        avg_days_to_pay: debtor.avg_days_to_pay,
        grade_basis: debtor.grade_basis,
        paid_invoice_count: if uses_history { debtor.paid_invoice_count } else { 0 },
        approved: debtor.approved,
        checked_at: debtor.checked_at.map_or(now, Into::into),
        created_at: now,
    };
    sqlx::query!(
        "INSERT INTO credit_checks (id, carrier_id, debtor_id, grade, avg_days_to_pay, grade_basis,
                                    paid_invoice_count, approved, checked_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        check.id,
        check.carrier_id,
        check.debtor_id,
        check.grade as CreditGrade,
        check.avg_days_to_pay,
        check.grade_basis as GradeBasis,
        check.paid_invoice_count,
        check.approved,
        check.checked_at.to_sqlx(),
        check.created_at.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(check)
}
