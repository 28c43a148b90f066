//! `milecairn import card-transactions`.

use std::collections::{BTreeMap, HashMap};

use jiff::tz::TimeZone;
use sqlx::{Connection, PgConnection};

use super::StatementEntry;
use super::purchase::MAX_LINE_COUNT;
use super::statement::{EntryOutcome, record_entries};
use super::statement_row::{COLUMNS, read_entry, read_purchase_key};
use crate::banking_calendar::get_local_date;
use crate::error::ApiResult;
use crate::imports::ImportRun;
use crate::money::format_cents;
use crate::table_reader::Table;

/// Purchases per transaction. Their carriers' authorizations wait until it commits.
const BATCH_SIZE: usize = 25;

struct GroupedRows {
    entry: StatementEntry,
    row_numbers: Vec<usize>,
}

/// Commits a few purchases at a time, so that authorizations never wait for the whole file.
/// After an interruption, importing the file again records the rest.
pub async fn import_card_transactions(connection: &mut PgConnection, run: &mut ImportRun<'_>) -> ApiResult<()> {
    let table = run.read_table(&COLUMNS).await?;
    for batch in group_rows(run, &table).chunks(BATCH_SIZE) {
        let entries: Vec<_> = batch.iter().map(|group| &group.entry).collect();
        let mut transaction = connection.begin().await?;
        let outcomes = record_entries(&mut transaction, run.now, run.file_name, &entries).await?;
        transaction.commit().await?;
        for (group, outcome) in batch.iter().zip(outcomes) {
            report_outcome(run, group, outcome);
        }
    }
    Ok(())
}

fn report_outcome(run: &mut ImportRun<'_>, GroupedRows { entry, row_numbers }: &GroupedRows, outcome: EntryOutcome) {
    match outcome {
        EntryOutcome::Added => run.record_added(row_numbers.len()),
        EntryOutcome::Known { total_cents } if total_cents == entry.total_cents => {
            run.record_unchanged(row_numbers.len())
        }
        EntryOutcome::Known { total_cents } => {
            let (recorded, stated) = (format_cents(total_cents), format_cents(entry.total_cents));
            skip_rows(run, row_numbers, &format!("This invoice is already recorded as {recorded}, not {stated}"));
        }
        EntryOutcome::Queued { card_count } => {
            let cards = match card_count {
                0 => "No card ends".to_owned(),
                1 => "Only a closed card ends".to_owned(),
                _ => format!("{card_count} cards end"),
            };
            let cause = format!("{cards} in {}; it waits under Fuel cards, Unmatched purchases", entry.last4);
            skip_rows(run, row_numbers, &cause);
        }
    }
}

/// Joins the rows of each purchase. One faulty row skips its whole purchase: recording the rest
/// would make the corrected file look like a repeat.
fn group_rows(run: &mut ImportRun<'_>, table: &Table) -> Vec<GroupedRows> {
    let latest_date = get_local_date(run.now, &TimeZone::UTC);
    let mut groups: BTreeMap<_, GroupedRows> = BTreeMap::new();
    let mut faulty_row_numbers = HashMap::new();
    for row in table.rows() {
        match read_entry(&row, latest_date) {
            Ok(entry) => {
                let key = (
                    entry.last4.clone(),
                    entry.invoice.date,
                    entry.invoice.number.clone(),
                    entry.merchant.name.to_lowercase(),
                );
                if let Some(group) = groups.get_mut(&key) {
                    group.entry.total_cents += entry.total_cents;
                    group.entry.lines.extend(entry.lines);
                    group.row_numbers.push(row.number());
                } else {
                    groups.insert(key, GroupedRows { entry, row_numbers: vec![row.number()] });
                }
            }
            Err(error) => {
                run.skip_row(row.number(), error);
                faulty_row_numbers.extend(read_purchase_key(&row).map(|key| (key, row.number())));
            }
        }
    }

    let mut complete_groups = Vec::new();
    for ((last4, _, invoice_number, _), group) in groups {
        if let Some(faulty_row_number) = faulty_row_numbers.get(&(last4, invoice_number)) {
            skip_rows(run, &group.row_numbers, &format!("Row {faulty_row_number} of the same invoice has an error"));
        } else if group.row_numbers.len() > MAX_LINE_COUNT {
            skip_rows(run, &group.row_numbers, &format!("The invoice has more than {MAX_LINE_COUNT} rows"));
        } else {
            complete_groups.push(group);
        }
    }
    complete_groups
}

fn skip_rows(run: &mut ImportRun<'_>, row_numbers: &[usize], cause: &str) {
    for &row_number in row_numbers {
        run.skip_row(row_number, cause);
    }
}
