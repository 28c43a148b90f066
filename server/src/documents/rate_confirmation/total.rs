//! Chooses the carrier's pay among the labelled amounts, and the charge lines that add up to it.

use std::ops::RangeInclusive;

use super::amounts::Amount;
use super::find_unanimous;
use super::labels::Label;
use crate::invoices::{Charge, ChargeKind};

/// Larger amounts on a rate confirmation are cargo values or insurance limits.
const PLAUSIBLE_CENTS: RangeInclusive<i64> = 5_000..=4_999_999;
const MAX_CHARGE_COUNT: usize = 12;
/// How many lines apart two rows of one table can be.
const MAX_ROW_DISTANCE: usize = 2;

type Total = (i64, Vec<Charge>);

pub fn find_total(amounts: &[Amount]) -> Option<Total> {
    let rows: Vec<&Amount> =
        amounts.iter().filter(|amount| matches!(amount.label, Label::Charge(_) | Label::Unknown)).collect();
    let totals: Vec<i64> =
        amounts.iter().filter(|amount| is_stated_total(amount, &rows)).map(|amount| amount.cents).collect();
    let total = if totals.is_empty() { sum_rows(&rows) } else { verify_total(&totals, &rows) };
    total.filter(|(cents, _)| PLAUSIBLE_CENTS.contains(cents))
}

fn is_stated_total(amount: &Amount, rows: &[&Amount]) -> bool {
    let Label::Total { names_money } = amount.label else {
        return false;
    };
    names_money || amount.has_currency || find_charges(rows, amount.cents).is_some()
}

/// Totals must agree, unless they differ by exactly the advance: then the lower one is owed.
fn verify_total(totals: &[i64], rows: &[&Amount]) -> Option<Total> {
    let lowest = *totals.iter().min()?;
    let charges = find_charges(rows, lowest);
    let mut advances = rows.iter().filter(|row| get_kind(row) == ChargeKind::BrokerAdvance).peekable();
    if advances.peek().is_some() {
        let charges = charges?;
        let advance_cents: i64 = charges
            .iter()
            .filter(|charge| charge.kind == ChargeKind::BrokerAdvance)
            .map(|charge| charge.amount_cents)
            .sum();
        let is_consistent = totals.iter().all(|&total| total == lowest || total == lowest + advance_cents);
        return (advance_cents > 0 && is_consistent).then_some((lowest, charges));
    }
    let total = find_unanimous(totals.iter().copied())?;
    let is_below_linehaul = rows.iter().any(|row| get_kind(row) == ChargeKind::Linehaul && row.cents > total);
    (!is_below_linehaul).then(|| (total, charges.unwrap_or_default()))
}

/// With no stated total, the pay is one rate and at most a fuel surcharge, with no other row nearby.
fn sum_rows(rows: &[&Amount]) -> Option<Total> {
    let filter_rows = |kind| rows.iter().filter(move |row| get_kind(row) == kind);
    let linehaul_cents = find_unanimous(filter_rows(ChargeKind::Linehaul).map(|row| row.cents))?;
    let has_other_charge = rows.iter().any(|row| match row.label {
        Label::Charge(kind) => !matches!(kind, ChargeKind::Linehaul | ChargeKind::FuelSurcharge),
        _ => filter_rows(ChargeKind::Linehaul)
            .chain(filter_rows(ChargeKind::FuelSurcharge))
            .any(|charge| charge.line_index.abs_diff(row.line_index) <= MAX_ROW_DISTANCE),
    });
    if has_other_charge {
        return None;
    }
    let fuel_cents: i64 = filter_rows(ChargeKind::FuelSurcharge).map(|row| row.cents).sum();
    let total = linehaul_cents + fuel_cents;
    Some((total, find_charges(rows, total)?))
}

/// Finds consecutive rows that include a linehaul and add up to `total_cents`.
fn find_charges(rows: &[&Amount], total_cents: i64) -> Option<Vec<Charge>> {
    let window = (1..=MAX_CHARGE_COUNT).rev().flat_map(|length| rows.windows(length)).find(|window| {
        window.iter().any(|row| get_kind(row) == ChargeKind::Linehaul)
            && window.iter().map(|row| get_signed_cents(row)).sum::<i64>() == total_cents
    })?;
    Some(window.iter().map(|row| Charge { kind: get_kind(row), amount_cents: row.cents, description: None }).collect())
}

fn get_kind(row: &Amount) -> ChargeKind {
    match row.label {
        Label::Charge(kind) => kind,
        _ => ChargeKind::Other,
    }
}

fn get_signed_cents(row: &Amount) -> i64 {
    if get_kind(row) == ChargeKind::BrokerAdvance { -row.cents } else { row.cents }
}
