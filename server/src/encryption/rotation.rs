//! Moves every stored ciphertext to the primary key, while the servers run.

use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::Cipher;

/// Each table and column that holds ciphertext. The table's `id` is the authenticated row id.
pub const ENCRYPTED_COLUMNS: [(&str, &str); 5] = [
    ("ach_files", "encrypted_content"),
    ("bank_accounts", "account_number_encrypted"),
    ("bank_accounts", "routing_number_encrypted"),
    ("carriers", "ein_encrypted"),
    ("staff_users", "totp_secret_encrypted"),
];

const BATCH_ROW_COUNT: i64 = 100;

#[derive(Debug, Default, PartialEq, Eq)]
pub struct RotationReport {
    /// Values that already had the primary key.
    pub unchanged_count: u64,
    /// Values that had a fallback key.
    pub reencrypted_count: u64,
    /// The table, column and row id of each value that no key decrypts. These are left as they are.
    pub unreadable_values: Vec<String>,
}

/// Commits each value by itself, so it holds no lock for long and an interrupted run can be repeated.
pub async fn reencrypt_stored_values(pool: &PgPool, cipher: &Cipher) -> anyhow::Result<RotationReport> {
    let mut report = RotationReport::default();
    for (table, column) in ENCRYPTED_COLUMNS {
        reencrypt_column(pool, cipher, table, column, &mut report).await?;
    }
    Ok(report)
}

async fn reencrypt_column(
    pool: &PgPool,
    cipher: &Cipher,
    table: &'static str,
    column: &'static str,
    report: &mut RotationReport,
) -> anyhow::Result<()> {
    let select = format!("SELECT id, {column} FROM {table} WHERE id > $1 ORDER BY id LIMIT {BATCH_ROW_COUNT}");
    // Comparing the old value keeps one that a server has written since the read.
    let update = format!("UPDATE {table} SET {column} = $3 WHERE id = $1 AND {column} = $2");
    let mut last_id = Uuid::nil();
    loop {
        let rows: Vec<(Uuid, Vec<u8>)> =
            sqlx::query_as(AssertSqlSafe(select.as_str())).bind(last_id).fetch_all(pool).await?;
        if rows.is_empty() {
            return Ok(());
        }
        for (row_id, encrypted) in rows {
            last_id = row_id;
            if cipher.is_encrypted_with_primary_key(row_id, &encrypted) {
                report.unchanged_count += 1;
            } else if let Ok(plaintext) = cipher.decrypt(row_id, &encrypted) {
                let reencrypted = cipher.encrypt(row_id, &plaintext)?;
                let query = sqlx::query(AssertSqlSafe(update.as_str()));
                query.bind(row_id).bind(encrypted).bind(reencrypted).execute(pool).await?;
                report.reencrypted_count += 1;
            } else {
                report.unreadable_values.push(format!("{table}.{column} {row_id}"));
            }
        }
    }
}
