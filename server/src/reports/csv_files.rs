//! The reports as CSV.

use super::aging::OwedReport;
use super::days_to_pay::DaysToPayReport;
use super::summary::BusinessReport;
use super::totals::PeriodTotals;
use super::year_statement::YearStatement;
use crate::csv_writer::{CsvCell, CsvWriter};

const PERIOD_HEADERS: [&str; 14] = [
    "From",
    "To",
    "Invoices",
    "Revenue",
    "Factored",
    "Not factored",
    "Factoring fees",
    "Fuel spend",
    "Fuel savings",
    "Left after fees and fuel",
    "Deposits",
    "Fuel paid from advances",
    "Charges paid from payouts",
    "Diesel gallons",
];

/// Three tables, one under the other.
pub fn write_report_csv(report: &BusinessReport) -> Vec<u8> {
    let mut writer = write_periods(&report.periods, &report.totals);
    write_days_to_pay(&mut writer, &report.days_to_pay);
    write_owed(&mut writer, &report.owed);
    writer.into_bytes()
}

pub fn write_year_statement_csv(statement: &YearStatement) -> Vec<u8> {
    write_periods(&statement.months, &statement.totals).into_bytes()
}

fn write_periods(periods: &[PeriodTotals], totals: &PeriodTotals) -> CsvWriter {
    let mut writer = CsvWriter::new(&PERIOD_HEADERS);
    for period in periods {
        write_period(&mut writer, [CsvCell::text(period.range.from), CsvCell::text(period.range.to)], period);
    }
    write_period(&mut writer, [CsvCell::text("Total"), CsvCell::text("")], totals);
    writer
}

fn write_period(writer: &mut CsvWriter, labels: [CsvCell; 2], period: &PeriodTotals) {
    let amounts_cents = [
        period.revenue_cents,
        period.factored_cents,
        period.not_factored_cents,
        period.fee_cents,
        period.fuel_cents,
        period.fuel_savings_cents,
        period.net_cents,
        period.deposit_cents,
        period.fuel_repaid_cents,
        period.charges_repaid_cents,
    ];
    let mut cells = labels.to_vec();
    cells.push(CsvCell::decimal(period.invoice_count, 0));
    cells.extend(amounts_cents.map(CsvCell::cents));
    cells.push(CsvCell::decimal(period.diesel_milligallons, 3));
    writer.write_row(&cells);
}

fn start_table(writer: &mut CsvWriter, headers: &[&str]) {
    writer.write_row(&[CsvCell::text(""), CsvCell::text("")]);
    writer.write_row(&headers.iter().map(CsvCell::text).collect::<Vec<_>>());
}

fn write_days_to_pay(writer: &mut CsvWriter, report: &DaysToPayReport) {
    start_table(writer, &["Broker", "Invoices paid", "Average days to pay"]);
    for debtor in &report.debtors {
        writer.write_row(&[
            CsvCell::text(&debtor.debtor_name),
            CsvCell::decimal(debtor.invoice_count, 0),
            CsvCell::decimal(debtor.average_days, 0),
        ]);
    }
}

fn write_owed(writer: &mut CsvWriter, report: &OwedReport) {
    let total_header = format!("Owed on {}", report.as_of);
    start_table(writer, &["Broker", &total_header, "0 to 30 days", "31 to 60 days", "61 to 90 days", "Over 90 days"]);
    for debtor in &report.debtors {
        let mut cells = vec![
            CsvCell::text(debtor.debtor_name.as_deref().unwrap_or("No broker")),
            CsvCell::cents(debtor.total_cents),
        ];
        cells.extend(debtor.cents_by_age.iter().copied().map(CsvCell::cents));
        writer.write_row(&cells);
    }
}
