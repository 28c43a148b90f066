use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use secrecy::ExposeSecret;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::schedule::get_eastern_time;
use super::{AchWindow, get_ach_window};
use crate::audit::{Actor, record_audit};
use crate::bank_accounts::{BankAccountType, BankHolderType, BankNumbers};
use crate::config::Settings;
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult};
use crate::nacha::{self, AccountKind, Credit, CreditFile, EntryClass, Originator};
use crate::payouts::{lock_carriers, publish_payout_change};

/// Settling a file holds the locks of its carriers, which delays their card authorizations.
const MAX_ENTRY_COUNT: i64 = 500;
const FILE_ID_MODIFIERS: &str = "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789";

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ExportScope {
    /// Leaves out the payouts whose promised date only a wire or instant payment can still keep.
    ExceptWirePayouts,
    AllDuePayouts,
}

struct ExportedPayout {
    payout_id: Uuid,
    carrier_id: Uuid,
    bank_account_id: Uuid,
    credit: Credit,
}

/// Writes the due payouts that are not held into a new file, and sets them `in_transit`.
pub async fn export_file(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    settings: &Settings,
    cipher: &Cipher,
    scope: ExportScope,
) -> ApiResult<Uuid> {
    // One export at a time: each takes the day's next file id modifier.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('ach export'))").execute(&mut *connection).await?;
    let window = get_ach_window(now, settings.ach.same_day_deadline);
    let payout_ids = lock_due_payouts(connection, window, scope).await?;
    let payouts = build_credits(connection, &settings.ach.bank_routing_number, cipher, &payout_ids).await?;
    if payouts.is_empty() {
        return Err(ApiError::conflict("no_payouts_due", "no payout is ready for an ACH file"));
    }

    let credits: Vec<Credit> = payouts.iter().map(|payout| payout.credit.clone()).collect();
    let file = CreditFile {
        originator: Originator {
            bank_routing_number: &settings.ach.bank_routing_number,
            bank_name: &settings.ach.bank_name,
            origin_id: &settings.ach.origin_id,
            company_name: &settings.factor.name,
            company_id: &settings.ach.company_id,
        },
        created_at: get_eastern_time(now),
        file_id_modifier: get_next_file_id_modifier(connection, window.today).await?,
        effective_date: window.effective_date,
        credits: &credits,
    };
    let file_id = insert_file(connection, now, actor, cipher, &file).await?;
    mark_in_transit(connection, file_id, &payouts).await?;
    Ok(file_id)
}

/// Locks the carriers of the due payouts. The result can be stale, so `build_credits` filters it again.
async fn lock_due_payouts(
    connection: &mut PgConnection,
    window: AchWindow,
    scope: ExportScope,
) -> ApiResult<Vec<Uuid>> {
    let (payout_ids, carrier_ids): (Vec<Uuid>, Vec<Uuid>) = sqlx::query!(
        r#"SELECT id AS "id!", carrier_id AS "carrier_id!" FROM payouts JOIN payout_destinations USING (carrier_id)
           WHERE status = 'pending' AND hold_reason IS NULL AND payment_date <= $1
               AND ($3 OR payment_date = $1 OR payment_date < $2)
           ORDER BY payment_date, id LIMIT $4"#,
        window.effective_date.to_sqlx(),
        window.today.to_sqlx(),
        scope == ExportScope::AllDuePayouts,
        MAX_ENTRY_COUNT,
    )
    .map(|row| (row.id, row.carrier_id))
    .fetch_all(&mut *connection)
    .await?
    .into_iter()
    .unzip();
    lock_carriers(connection, &carrier_ids).await?;
    Ok(payout_ids)
}

/// Orders the credits as the file does, business accounts first, so that trace numbers ascend.
async fn build_credits(
    connection: &mut PgConnection,
    bank_routing_number: &str,
    cipher: &Cipher,
    payout_ids: &[Uuid],
) -> ApiResult<Vec<ExportedPayout>> {
    let rows = sqlx::query!(
        r#"SELECT payout.id, payout.carrier_id, payout.amount_cents, invoice.number AS "invoice_number!",
                  account.id AS bank_account_id, account.holder_name, account.holder_type, account.account_type,
                  account.routing_number_encrypted, account.account_number_encrypted
           FROM payouts payout
           JOIN invoices invoice ON invoice.id = payout.invoice_id
           JOIN bank_accounts account ON account.id = (
               SELECT bank_account_id FROM payout_destinations
               WHERE carrier_id = payout.carrier_id AND hold_reason IS NULL
           )
           WHERE payout.id = ANY($1) AND payout.status = 'pending'
           ORDER BY account.holder_type, payout.id"#,
        payout_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let sequence_numbers = sqlx::query_scalar!(
        r#"SELECT nextval('ach_trace_sequence') AS "number!" FROM generate_series(1, $1::bigint) ORDER BY 1"#,
        rows.len() as i64,
    )
    .fetch_all(connection)
    .await?;

    let mut payouts = Vec::with_capacity(rows.len());
    for (row, sequence_number) in rows.into_iter().zip(sequence_numbers) {
        let numbers = BankNumbers::decrypt(
            cipher,
            row.bank_account_id,
            &row.routing_number_encrypted,
            &row.account_number_encrypted,
        )?;
        let credit = Credit {
            entry_class: match row.holder_type {
                BankHolderType::Business => EntryClass::Ccd,
                BankHolderType::Personal => EntryClass::Ppd,
            },
            account_kind: match row.account_type {
                BankAccountType::Checking => AccountKind::Checking,
                BankAccountType::Savings => AccountKind::Savings,
            },
            routing_number: numbers.routing_number.expose_secret().to_owned(),
            account_number: numbers.account_number.expose_secret().to_owned(),
            amount_cents: row.amount_cents,
            reference: row.invoice_number,
            receiver_name: row.holder_name,
            trace_number: nacha::format_trace_number(bank_routing_number, sequence_number),
        };
        payouts.push(ExportedPayout {
            payout_id: row.id,
            carrier_id: row.carrier_id,
            bank_account_id: row.bank_account_id,
            credit,
        });
    }
    Ok(payouts)
}

async fn get_next_file_id_modifier(connection: &mut PgConnection, today: Date) -> ApiResult<char> {
    let file_count =
        sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM ach_files WHERE created_on = $1"#, today.to_sqlx())
            .fetch_one(connection)
            .await?;
    FILE_ID_MODIFIERS.chars().nth(file_count as usize).ok_or_else(|| {
        let message = format!("a bank takes at most {} ACH files a day", FILE_ID_MODIFIERS.len());
        ApiError::conflict("too_many_ach_files", message)
    })
}

async fn insert_file(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    cipher: &Cipher,
    file: &CreditFile<'_>,
) -> ApiResult<Uuid> {
    let file_id = Uuid::now_v7();
    let content = nacha::write_credit_file(file).map_err(ApiError::internal)?;
    let total_cents: i64 = file.credits.iter().map(|credit| credit.amount_cents).sum();
    sqlx::query!(
        "INSERT INTO ach_files (id, created_on, file_id_modifier, effective_date, entry_count, total_cents,
                                encrypted_content, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        file_id,
        file.created_at.date().to_sqlx(),
        file.file_id_modifier.to_string(),
        file.effective_date.to_sqlx(),
        file.credits.len() as i32,
        total_cents,
        cipher.encrypt(file_id, content.as_bytes())?,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "entryCount": file.credits.len(), "amountCents": total_cents });
    record_audit(connection, now, actor, "ach_file.exported", file_id, details).await?;
    Ok(file_id)
}

async fn mark_in_transit(connection: &mut PgConnection, file_id: Uuid, payouts: &[ExportedPayout]) -> ApiResult<()> {
    for payout in payouts {
        sqlx::query!(
            "WITH entered AS (INSERT INTO ach_entries (file_id, payout_id, trace_number) VALUES ($1, $2, $3))
             UPDATE payouts SET status = 'in_transit', method = 'ach', provider_ref = $3, bank_account_id = $4
             WHERE id = $2 AND status = 'pending' RETURNING id",
            file_id,
            payout.payout_id,
            payout.credit.trace_number,
            payout.bank_account_id,
        )
        .fetch_one(&mut *connection)
        .await?;
        publish_payout_change(connection, payout.carrier_id).await?;
    }
    Ok(())
}
