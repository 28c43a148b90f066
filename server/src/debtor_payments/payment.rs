use jiff::civil::Date;
use jiff::{Timestamp, ToSpan};
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Payment, get_payment};
use crate::ach::get_eastern_date;
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::ledger::{self, Account, Entry, Posting, TransactionKind};
use crate::typed_values::parse_bank_reference;

const MAX_PAYMENT_CENTS: i64 = 1_000_000_000;
const MAX_PAYMENT_AGE_DAYS: i64 = 366;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "debtor_payment_method", rename_all = "snake_case")]
pub enum PaymentMethod {
    Check,
    Ach,
    Wire,
}

pub struct NewPayment<'a> {
    pub debtor_id: Uuid,
    pub method: PaymentMethod,
    /// The check number, or the bank's reference.
    pub reference: &'a str,
    pub received_on: Date,
    pub amount_cents: i64,
}

/// Records a payment as unapplied. A second one with the same debtor, reference and amount is
/// refused, unless the first bounced.
pub async fn record_payment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment: &NewPayment<'_>,
) -> ApiResult<Uuid> {
    let reference = validate_payment(now, payment)?;
    lock_payment_recording(connection, payment.debtor_id).await?;
    sqlx::query!("SELECT id FROM debtors WHERE id = $1 AND merged_into_id IS NULL FOR KEY SHARE", payment.debtor_id)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(|| {
            ApiError::not_found("debtor_not_found", format!("debtor {} does not exist", payment.debtor_id))
        })?;

    let payment_id = sqlx::query_scalar!(
        "INSERT INTO debtor_payments
             (id, debtor_id, method, reference, received_on, amount_cents, unapplied_cents, created_at)
         SELECT $1, $2, $3, $4, $5, $6, $6, $7
         WHERE NOT EXISTS (
             SELECT FROM debtor_payments
             WHERE debtor_id = $2 AND lower(reference) = lower($4) AND amount_cents = $6 AND reversed_at IS NULL
         )
         RETURNING id",
        Uuid::now_v7(),
        payment.debtor_id,
        payment.method as PaymentMethod,
        reference,
        payment.received_on.to_sqlx(),
        payment.amount_cents,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        let message = format!("payment {reference} of this amount is already recorded for this debtor");
        ApiError::conflict("payment_duplicate", message)
    })?;

    let entries = [
        Entry::debit(Account::Cash, payment.amount_cents),
        Entry::credit(Account::UnappliedPayments, payment.amount_cents),
    ];
    post_for_payment(connection, now, TransactionKind::PaymentReceipt, payment_id, &entries).await?;
    let details = json!({ "amountCents": payment.amount_cents, "reference": reference });
    record_audit(connection, now, actor, "debtor_payment.recorded", payment_id, details).await?;
    Ok(payment_id)
}

/// Returns the normalized reference.
fn validate_payment(now: Timestamp, payment: &NewPayment) -> ApiResult<String> {
    let mut errors = FieldErrors::default();
    let reference = errors.check("reference", parse_bank_reference(payment.reference));
    if !(1..=MAX_PAYMENT_CENTS).contains(&payment.amount_cents) {
        errors.add("amount", "payment_amount_out_of_range");
    }
    let today = get_eastern_date(now);
    if !(today.saturating_sub(MAX_PAYMENT_AGE_DAYS.days())..=today).contains(&payment.received_on) {
        errors.add("receivedOn", "payment_date_out_of_range");
    }
    errors.into_result()?;
    Ok(reference.unwrap_or_default())
}

/// Serializes the duplicate checks of one debtor's new payments, and excludes its merge.
async fn lock_payment_recording(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('debtor payment ' || $1::uuid))", debtor_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Locks the debtor's payments and excludes new ones. Call it before locking any carrier.
pub(crate) async fn lock_debtor_payments(connection: &mut PgConnection, debtor_id: Uuid) -> ApiResult<()> {
    lock_payment_recording(connection, debtor_id).await?;
    sqlx::query!("SELECT FROM debtor_payments WHERE debtor_id = $1 ORDER BY id FOR NO KEY UPDATE", debtor_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Locks a payment that has not bounced, and returns it.
pub(super) async fn lock_payment(connection: &mut PgConnection, payment_id: Uuid) -> ApiResult<Payment> {
    sqlx::query!("SELECT FROM debtor_payments WHERE id = $1 FOR NO KEY UPDATE", payment_id)
        .execute(&mut *connection)
        .await?;
    let payment = get_payment(connection, payment_id).await?;
    if payment.reversal_reason.is_some() {
        return Err(ApiError::conflict("payment_reversed", "the payment has been reversed"));
    }
    Ok(payment)
}

/// Posts entries that concern the payment and no invoice.
pub(super) async fn post_for_payment(
    connection: &mut PgConnection,
    now: Timestamp,
    kind: TransactionKind,
    payment_id: Uuid,
    entries: &[Entry],
) -> ApiResult<()> {
    let posting = Posting { kind, reference_id: payment_id, carrier_id: None, invoice_id: None, entries };
    ledger::post_transaction(connection, now, posting).await
}

/// Moves the payments and receivables of a debtor that is merged into another. The caller holds
/// the locks of `lock_debtor_payments` and of the carriers.
pub async fn reassign_debtor(connection: &mut PgConnection, source_id: Uuid, target_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH moved AS (UPDATE debtor_payments SET debtor_id = $2 WHERE debtor_id = $1)
         UPDATE receivables SET debtor_id = $2 WHERE debtor_id = $1",
        source_id,
        target_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
