//! What a carrier owes for short pays and bounced payments.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::mail::notify_charge;
use super::{InvoiceOwner, lock_carriers, publish_payout_change};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::ledger::{self, Account, Entry, Posting, TransactionKind};
use crate::money::format_cents;
use crate::typed_values::parse_bank_reference;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "charge_reason", rename_all = "snake_case")]
pub enum ChargeReason {
    ShortPay,
    UnpaidInvoice,
    BouncedPayment,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenCharge {
    pub id: Uuid,
    pub invoice_id: Uuid,
    pub invoice_number: String,
    pub reason: ChargeReason,
    pub outstanding_cents: i64,
}

pub(crate) struct NewCharge {
    pub owner: InvoiceOwner,
    pub reason: ChargeReason,
    pub amount_cents: i64,
}

#[derive(Clone, Copy)]
pub(super) enum Collector<'a> {
    Payout(Uuid),
    Repayment { reference: &'a str },
}

/// Records the charge, unless it is zero, and tells the owner. The caller posts it to the ledger.
pub(crate) async fn insert_charge(connection: &mut PgConnection, now: Timestamp, charge: NewCharge) -> ApiResult<()> {
    if charge.amount_cents == 0 {
        return Ok(());
    }
    let invoice_number = sqlx::query_scalar!(
        r#"INSERT INTO charges (id, carrier_id, invoice_id, reason, amount_cents, outstanding_cents, created_at)
           VALUES ($1, $2, $3, $4, $5, $5, $6)
           RETURNING (SELECT number FROM invoices WHERE id = $3) AS "invoice_number!""#,
        Uuid::now_v7(),
        charge.owner.carrier_id,
        charge.owner.invoice_id,
        charge.reason as ChargeReason,
        charge.amount_cents,
        now.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;
    notify_charge(connection, &charge, &invoice_number).await
}

/// Oldest first, which is the order of collection.
pub async fn list_open_charges(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<OpenCharge>> {
    Ok(sqlx::query_as!(
        OpenCharge,
        r#"SELECT charge.id, charge.invoice_id, invoice.number AS "invoice_number!", charge.reason,
                  charge.outstanding_cents
           FROM charges charge JOIN invoices invoice ON invoice.id = charge.invoice_id
           WHERE charge.carrier_id = $1 AND charge.outstanding_cents > 0
           ORDER BY charge.created_at, charge.id"#,
        carrier_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Spreads `amount_cents`, which must not exceed the carrier's open charges, over the oldest ones.
pub(super) async fn collect_charges(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
    amount_cents: i64,
    collector: Collector<'_>,
) -> ApiResult<()> {
    if amount_cents == 0 {
        return Ok(());
    }
    let (payout_id, repayment_reference) = match collector {
        Collector::Payout(payout_id) => (Some(payout_id), None),
        Collector::Repayment { reference } => (None, Some(reference)),
    };
    let mut remaining_cents = amount_cents;
    for charge in list_open_charges(connection, carrier_id).await? {
        let collected_cents = remaining_cents.min(charge.outstanding_cents);
        if collected_cents == 0 {
            break;
        }
        remaining_cents -= collected_cents;
        sqlx::query!(
            "WITH reduced AS (UPDATE charges SET outstanding_cents = outstanding_cents - $3 WHERE id = $2)
             INSERT INTO charge_collections (id, charge_id, amount_cents, payout_id, repayment_reference, created_at)
             VALUES ($1, $2, $3, $4, $5, $6)",
            Uuid::now_v7(),
            charge.id,
            collected_cents,
            payout_id,
            repayment_reference,
            now.to_sqlx(),
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Records money that a carrier sent to settle charges. A `reference` counts once per carrier.
pub async fn record_charge_repayment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    amount_cents: i64,
    reference: &str,
) -> ApiResult<()> {
    let reference = parse_bank_reference(reference).map_err(|code| ApiError::invalid_field("reference", code))?;
    lock_carriers(connection, &[carrier_id]).await?;
    let is_recorded = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM charge_collections JOIN charges ON charges.id = charge_id
               WHERE carrier_id = $1 AND lower(repayment_reference) = lower($2)
           ) AS "is_recorded!""#,
        carrier_id,
        reference,
    )
    .fetch_one(&mut *connection)
    .await?;
    if is_recorded {
        let message = format!("repayment {reference} is already recorded for this carrier");
        return Err(ApiError::conflict("repayment_duplicate", message));
    }
    let open_cents = ledger::get_carrier_balances(connection, carrier_id).await?.charges_cents;
    if !(1..=open_cents).contains(&amount_cents) {
        let message = format!("the amount must be from $0.01 to the open charges, {}", format_cents(open_cents));
        return Err(ApiError::unprocessable("repayment_out_of_range", message));
    }

    let collector = Collector::Repayment { reference: &reference };
    collect_charges(connection, now, carrier_id, amount_cents, collector).await?;
    let posting = Posting {
        kind: TransactionKind::ChargeRepayment,
        reference_id: carrier_id,
        carrier_id: Some(carrier_id),
        invoice_id: None,
        entries: &[Entry::debit(Account::Cash, amount_cents), Entry::credit(Account::CarrierCharges, amount_cents)],
    };
    ledger::post_transaction(connection, now, posting).await?;
    let details = json!({ "amountCents": amount_cents, "reference": reference });
    record_audit(connection, now, actor, "carrier.charges_repaid", carrier_id, details).await?;
    publish_payout_change(connection, carrier_id).await
}
