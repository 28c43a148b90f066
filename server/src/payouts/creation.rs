use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::charges::{Collector, collect_charges};
use super::{Deductions, InvoiceOwner, PayoutKind, complete_payout, get_payout, publish_payout_change};
use crate::audit::{Actor, record_audit};
use crate::banking_calendar::get_payment_date;
use crate::carriers::get_carrier;
use crate::error::ApiResult;

pub(super) struct NewPayout {
    pub owner: InvoiceOwner,
    pub kind: PayoutKind,
    pub deductions: Deductions,
    pub shortfall_cents: i64,
    pub credited_payment_id: Option<Uuid>,
    pub is_recovery: bool,
}

/// Inserts a pending payout and collects the charges deducted from it. A payout of zero is paid at
/// once. The caller holds the carrier's lock and posts to the ledger.
pub(super) async fn insert_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout: NewPayout,
) -> ApiResult<Uuid> {
    let NewPayout { owner, deductions, .. } = payout;
    let payout_id = Uuid::now_v7();
    let time_zone = get_carrier(connection, owner.carrier_id).await?.time_zone;
    sqlx::query!(
        "INSERT INTO payouts (id, carrier_id, invoice_id, kind, amount_cents, charges_cents, fuel_cents,
                              shortfall_cents, credited_payment_id, is_recovery, payment_date, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)",
        payout_id,
        owner.carrier_id,
        owner.invoice_id,
        payout.kind as PayoutKind,
        deductions.payout_cents,
        deductions.charges_cents,
        deductions.fuel_cents,
        payout.shortfall_cents,
        payout.credited_payment_id,
        payout.is_recovery,
        get_payment_date(now, &time_zone).to_sqlx(),
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    collect_charges(connection, now, owner.carrier_id, deductions.charges_cents, Collector::Payout(payout_id)).await?;

    let details = json!({ "invoiceId": owner.invoice_id, "amountCents": deductions.payout_cents });
    record_audit(connection, now, actor, "payout.created", payout_id, details).await?;
    publish_payout_change(connection, owner.carrier_id).await?;
    if deductions.payout_cents == 0 {
        let inserted = get_payout(connection, payout_id).await?;
        complete_payout(connection, now, actor, &inserted).await?;
    }
    Ok(payout_id)
}
