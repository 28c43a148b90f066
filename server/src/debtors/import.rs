//! Imports a credit file into the shared debtors. A carrier's private debtors are never touched.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::credit_file::{COLUMNS, CreditFileRow, DebtorKey, list_keys};
use super::identity::DebtorIdentity;
use super::names::normalize_name;
use super::record::{DebtorRecord, save_debtors};
use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_event};
use crate::imports::ImportRun;

const BATCH_SIZE: usize = 2000;

/// What one import has seen so far.
#[derive(Default)]
struct ImportProgress {
    row_numbers_by_debtor_id: HashMap<Uuid, usize>,
    kept_email_count: usize,
}

pub async fn import_debtors(connection: &mut PgConnection, run: &mut ImportRun<'_>) -> ApiResult<()> {
    let table = run.read_table(&COLUMNS).await?;
    let mut table_rows: Vec<_> = table.rows().collect();
    // Of several rows for one debtor the last counts, so the file is read backwards.
    table_rows.reverse();

    let mut progress = ImportProgress::default();
    for batch in table_rows.chunks(BATCH_SIZE) {
        let rows = batch
            .iter()
            .filter_map(|&row| CreditFileRow::parse(row).map_err(|error| run.skip_row(row.number(), error)).ok())
            .collect();
        import_batch(connection, run, &mut progress, rows).await?;
    }

    if progress.kept_email_count > 0 {
        run.add_note(format!(
            "Verified billing e-mails that differ from the file and were kept: {}. Change them on the debtor's page.",
            progress.kept_email_count,
        ));
    }
    publish_event(connection, Audience::Everyone, Topic::Debtors).await
}

async fn import_batch(
    connection: &mut PgConnection,
    run: &mut ImportRun<'_>,
    progress: &mut ImportProgress,
    rows: Vec<CreditFileRow>,
) -> ApiResult<()> {
    let mut debtors_by_key = HashMap::new();
    for debtor in lock_matching_debtors(connection, &rows).await? {
        index_debtor(&mut debtors_by_key, &debtor);
    }

    let mut changed_debtors = Vec::new();
    for row in rows {
        let stored = match find_stored_debtor(&debtors_by_key, progress, &row) {
            Ok(stored) => stored.cloned(),
            Err(cause) => {
                run.skip_row(row.number, cause);
                continue;
            }
        };
        let create_debtor = || DebtorRecord::new(Uuid::now_v7(), run.now, row.identity.clone());
        let mut debtor = stored.clone().unwrap_or_else(create_debtor);
        progress.row_numbers_by_debtor_id.insert(debtor.id, row.number);
        apply_row(&mut debtor, row, progress);

        match stored {
            Some(stored) if stored == debtor => {
                run.record_unchanged(1);
                continue;
            }
            Some(_) => run.record_changed(1),
            None => run.record_added(1),
        }
        index_debtor(&mut debtors_by_key, &debtor);
        changed_debtors.push(debtor);
    }
    save_debtors(connection, &changed_debtors).await
}

async fn lock_matching_debtors(connection: &mut PgConnection, rows: &[CreditFileRow]) -> ApiResult<Vec<DebtorRecord>> {
    let identities = || rows.iter().map(|row| &row.identity);
    let mc_numbers: Vec<_> = identities().filter_map(|identity| identity.mc_number.clone()).collect();
    let dot_numbers: Vec<_> = identities().filter_map(|identity| identity.dot_number.clone()).collect();
    let names: Vec<_> = identities()
        .filter(|identity| identity.mc_number.is_none() && identity.dot_number.is_none())
        .map(|identity| normalize_name(&identity.name))
        .collect();
    let debtors = sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors
         WHERE private_carrier_id IS NULL AND merged_into_id IS NULL
           AND id IN (
               SELECT id FROM debtors WHERE mc_number = ANY($1)
               UNION SELECT id FROM debtors WHERE dot_number = ANY($2)
               UNION SELECT id FROM debtors WHERE normalized_name = ANY($3)
           )
         ORDER BY id
         FOR NO KEY UPDATE",
        &mc_numbers,
        &dot_numbers,
        &names,
    )
    .fetch_all(connection)
    .await?;
    Ok(debtors)
}

fn index_debtor(debtors_by_key: &mut HashMap<DebtorKey, DebtorRecord>, debtor: &DebtorRecord) {
    for key in list_keys(&debtor.name, &debtor.mc_number, &debtor.dot_number) {
        debtors_by_key.insert(key, debtor.clone());
    }
}

/// Returns the debtor that `row` describes, `None` for a new one, or the cause for skipping the row.
fn find_stored_debtor<'a>(
    debtors_by_key: &'a HashMap<DebtorKey, DebtorRecord>,
    progress: &ImportProgress,
    row: &CreditFileRow,
) -> Result<Option<&'a DebtorRecord>, String> {
    let matches: Vec<_> = row.list_keys().iter().filter_map(|key| debtors_by_key.get(key)).collect();
    let Some(&debtor) = matches.first() else {
        return Ok(None);
    };
    if let Some(other) = matches.iter().find(|other| other.id != debtor.id) {
        return Err(format!("The MC number belongs to {} and the USDOT number to {}", debtor.name, other.name));
    }
    if debtor.has_conflicting_number(&row.identity.mc_number, &row.identity.dot_number) {
        return Err(format!("{} has one of these numbers, but its other number differs", debtor.name));
    }
    match progress.row_numbers_by_debtor_id.get(&debtor.id) {
        Some(row_number) => Err(format!("Row {row_number} is the same debtor, and the later row counts")),
        None => Ok(Some(debtor)),
    }
}

fn apply_row(debtor: &mut DebtorRecord, row: CreditFileRow, progress: &mut ImportProgress) {
    let identity = DebtorIdentity {
        name: row.identity.name,
        mc_number: row.identity.mc_number.or(debtor.mc_number.take()),
        dot_number: row.identity.dot_number.or(debtor.dot_number.take()),
        city: row.identity.city.or(debtor.city.take()),
        state: row.identity.state.or(debtor.state.take()),
    };
    debtor.set_identity(identity);
    debtor.set_file_rating(row.grade.unwrap_or(debtor.file_grade), row.days_to_pay.or(debtor.file_days_to_pay));
    debtor.approved = row.is_approved.unwrap_or(debtor.approved);

    if row.billing_email.is_some() && row.billing_email != debtor.billing_email {
        // Packets go to a verified address, so a file may not redirect them.
        if debtor.billing_verified_at.is_some() {
            progress.kept_email_count += 1;
        } else {
            debtor.billing_email = row.billing_email;
        }
    }
}
