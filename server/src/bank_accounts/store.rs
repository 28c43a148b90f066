//! Reading and changing bank accounts.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use secrecy::{ExposeSecret, SecretString};
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{BankAccount, BankAccountType, BankHolderType};
use crate::audit::{Actor, record_audit};
use crate::carriers::lock_carrier;
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::notifications::{MailText, NotificationKind, notify_owner};
use crate::payouts::replace_returned_payouts;
use crate::users::Language;

/// Validated digits.
pub struct BankNumbers {
    pub routing_number: SecretString,
    pub account_number: SecretString,
}

impl BankNumbers {
    /// Decrypts the two encrypted columns of a `bank_accounts` row. The caller audits the access.
    pub fn decrypt(
        cipher: &Cipher,
        bank_account_id: Uuid,
        routing_number_encrypted: &[u8],
        account_number_encrypted: &[u8],
    ) -> ApiResult<Self> {
        Ok(Self {
            routing_number: cipher.decrypt_text(bank_account_id, routing_number_encrypted)?,
            account_number: cipher.decrypt_text(bank_account_id, account_number_encrypted)?,
        })
    }
}

pub struct NewBankAccount {
    pub holder_name: String,
    pub holder_type: BankHolderType,
    pub account_type: BankAccountType,
    pub numbers: BankNumbers,
}

pub async fn get_bank_account(connection: &mut PgConnection, bank_account_id: Uuid) -> ApiResult<BankAccount> {
    sqlx::query_as!(
        BankAccount,
        "SELECT id, carrier_id, holder_name, holder_type, account_type, last4, status FROM bank_accounts WHERE id = $1",
        bank_account_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::not_found("bank_account_not_found", format!("bank account {bank_account_id} does not exist"))
    })
}

pub async fn find_current_bank_account(
    connection: &mut PgConnection,
    carrier_id: Uuid,
) -> ApiResult<Option<BankAccount>> {
    Ok(sqlx::query_as!(
        BankAccount,
        "SELECT id, carrier_id, holder_name, holder_type, account_type, last4, status FROM bank_accounts
         WHERE carrier_id = $1 AND replaced_at IS NULL",
        carrier_id,
    )
    .fetch_optional(connection)
    .await?)
}

/// Makes `account` the carrier's current, unverified account, and returns its id.
pub async fn replace_bank_account(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    cipher: &Cipher,
    carrier_id: Uuid,
    account: &NewBankAccount,
) -> ApiResult<Uuid> {
    lock_carrier(connection, carrier_id).await?;
    let replaced_count = sqlx::query!(
        "UPDATE bank_accounts SET replaced_at = $2 WHERE carrier_id = $1 AND replaced_at IS NULL",
        carrier_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?
    .rows_affected();

    let bank_account_id = Uuid::now_v7();
    let account_number = account.numbers.account_number.expose_secret();
    let last4 = &account_number[account_number.len().saturating_sub(4)..];
    sqlx::query!(
        "INSERT INTO bank_accounts (id, carrier_id, holder_name, holder_type, account_type,
                                    routing_number_encrypted, account_number_encrypted, last4, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        bank_account_id,
        carrier_id,
        account.holder_name,
        account.holder_type,
        account.account_type,
        cipher.encrypt(bank_account_id, account.numbers.routing_number.expose_secret().as_bytes())?,
        cipher.encrypt(bank_account_id, account_number.as_bytes())?,
        last4,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;

    if replaced_count > 0 {
        notify_owner(connection, carrier_id, NotificationKind::Account, |language| write_change_text(last4, language))
            .await?;
    }
    let account = get_bank_account(connection, bank_account_id).await?;
    record_change(connection, now, actor, "bank_account.added", &account).await?;
    Ok(bank_account_id)
}

/// Verifies the account that staff looked at. Fails with 409 if the owner has since replaced it.
pub async fn verify_bank_account(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    bank_account_id: Uuid,
) -> ApiResult<()> {
    let account = get_bank_account(connection, bank_account_id).await?;
    lock_carrier(connection, account.carrier_id).await?;
    sqlx::query!(
        "UPDATE bank_accounts SET status = 'verified'
         WHERE id = $1 AND status = 'unverified' AND replaced_at IS NULL RETURNING id",
        bank_account_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "bank_account_changed",
            format!("bank account {bank_account_id} is not current and unverified"),
        )
    })?;
    replace_returned_payouts(connection, now, actor, account.carrier_id).await?;
    record_change(connection, now, actor, "bank_account.verified", &account).await
}

/// Stops payouts to the account until the owner enters another.
pub async fn disable_bank_account(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    bank_account_id: Uuid,
) -> ApiResult<()> {
    let account = get_bank_account(connection, bank_account_id).await?;
    lock_carrier(connection, account.carrier_id).await?;
    sqlx::query!("UPDATE bank_accounts SET status = 'disabled' WHERE id = $1", bank_account_id)
        .execute(&mut *connection)
        .await?;
    record_change(connection, now, actor, "bank_account.disabled", &account).await
}

/// Decrypts the numbers, and records who saw them.
pub async fn reveal_bank_numbers(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    cipher: &Cipher,
    bank_account_id: Uuid,
) -> ApiResult<BankNumbers> {
    let account = get_bank_account(connection, bank_account_id).await?;
    let row = sqlx::query!(
        "SELECT routing_number_encrypted, account_number_encrypted FROM bank_accounts WHERE id = $1",
        bank_account_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    record_account_audit(connection, now, actor, "bank_account.revealed", &account).await?;
    BankNumbers::decrypt(cipher, bank_account_id, &row.routing_number_encrypted, &row.account_number_encrypted)
}

async fn record_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    account: &BankAccount,
) -> ApiResult<()> {
    record_account_audit(connection, now, actor, action, account).await?;
    publish_event(connection, Audience::CarrierOwner(account.carrier_id), Topic::Account).await?;
    publish_event(connection, Audience::CarrierOwner(account.carrier_id), Topic::Payouts).await
}

async fn record_account_audit(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    account: &BankAccount,
) -> ApiResult<()> {
    let details = json!({ "bankAccountId": account.id, "last4": account.last4 });
    record_audit(connection, now, actor, action, account.carrier_id, details).await
}

fn write_change_text(last4: &str, language: Language) -> MailText {
    match language {
        Language::En => MailText::new(
            "Your payout bank account was changed",
            format!(
                "Your payouts will go to the account ending in {last4}. They are on hold until we verify it.\n\n\
                 If you didn't make this change, contact support right away."
            ),
        ),
        Language::Es => MailText::new(
            "Cambió la cuenta bancaria de tus pagos",
            format!(
                "Tus pagos irán a la cuenta que termina en {last4}. Quedan en espera hasta que la verifiquemos.\n\n\
                 Si no hiciste este cambio, comunícate con soporte de inmediato."
            ),
        ),
    }
}
