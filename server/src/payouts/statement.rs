use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ChargeReason, Payout, PayoutKind};
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatementLineKind {
    InvoiceAmount,
    ReserveHeld,
    ReserveReleased,
    Overpayment,
    LatePayment,
    Fee,
    Shortfall,
    Charge,
    FuelBalance,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementLine {
    pub kind: StatementLineKind,
    /// Negative for a deduction.
    pub amount_cents: i64,
    /// Set on a `charge` line.
    pub charge: Option<StatementCharge>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementCharge {
    pub reason: ChargeReason,
    pub invoice_id: Uuid,
    pub invoice_number: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutStatement {
    #[serde(flatten)]
    pub payout: Payout,
    pub load_ref: String,
    pub reserve_rate_bps: i32,
    pub fee_rate_bps: i32,
    /// They sum to `amountCents`.
    pub lines: Vec<StatementLine>,
}

pub async fn get_statement(connection: &mut PgConnection, payout: Payout) -> ApiResult<PayoutStatement> {
    let source = sqlx::query!(
        r#"SELECT invoice.load_ref AS "load_ref!", invoice.amount_cents AS "invoice_cents!",
                  invoice.reserve_cents AS "reserve_cents!", invoice.fee_cents AS "fee_cents!",
                  10000 - invoice.advance_rate_bps AS "reserve_rate_bps!", invoice.fee_rate_bps AS "fee_rate_bps!",
                  payout.shortfall_cents, coalesce(payout.original_payout_id, payout.id) AS "original_payout_id!"
           FROM payouts payout JOIN invoices invoice ON invoice.id = payout.invoice_id
           WHERE payout.id = $1"#,
        payout.id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let mut lines = match payout.kind {
        PayoutKind::Advance => vec![
            build_line(StatementLineKind::InvoiceAmount, source.invoice_cents),
            build_line(StatementLineKind::ReserveHeld, -source.reserve_cents),
        ],
        PayoutKind::ReserveRelease if payout.is_credit => {
            let kind = if payout.is_recovery { StatementLineKind::LatePayment } else { StatementLineKind::Overpayment };
            vec![build_line(kind, payout.amount_cents + payout.charges_cents)]
        }
        PayoutKind::ReserveRelease => vec![
            build_line(StatementLineKind::ReserveReleased, source.reserve_cents),
            build_line(StatementLineKind::Fee, -source.fee_cents),
            build_line(StatementLineKind::Shortfall, -source.shortfall_cents),
        ],
    };
    lines.extend(list_charge_lines(connection, source.original_payout_id).await?);
    lines.push(build_line(StatementLineKind::FuelBalance, -payout.fuel_cents));
    lines.retain(|line| line.amount_cents != 0);

    Ok(PayoutStatement {
        payout,
        load_ref: source.load_ref,
        reserve_rate_bps: source.reserve_rate_bps,
        fee_rate_bps: source.fee_rate_bps,
        lines,
    })
}

fn build_line(kind: StatementLineKind, amount_cents: i64) -> StatementLine {
    StatementLine { kind, amount_cents, charge: None }
}

async fn list_charge_lines(connection: &mut PgConnection, payout_id: Uuid) -> ApiResult<Vec<StatementLine>> {
    Ok(sqlx::query!(
        r#"SELECT collection.amount_cents, charge.reason, charge.invoice_id, invoice.number AS "invoice_number!"
           FROM charge_collections collection
           JOIN charges charge ON charge.id = collection.charge_id
           JOIN invoices invoice ON invoice.id = charge.invoice_id
           WHERE collection.payout_id = $1
           ORDER BY collection.id"#,
        payout_id,
    )
    .map(|row| StatementLine {
        kind: StatementLineKind::Charge,
        amount_cents: -row.amount_cents,
        charge: Some(StatementCharge {
            reason: row.reason,
            invoice_id: row.invoice_id,
            invoice_number: row.invoice_number,
        }),
    })
    .fetch_all(connection)
    .await?)
}
