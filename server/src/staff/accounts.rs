use anyhow::ensure;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use secrecy::SecretString;
use serde_json::json;
use sqlx::{PgConnection, PgPool};
use totp_rs::Secret;
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::typed_values::{parse_email, parse_line};
use crate::users::MAX_NAME_LENGTH;

pub struct StaffUser {
    pub id: Uuid,
    pub email: String,
    pub name: String,
    pub created_at: Timestamp,
    pub last_signed_in_at: Option<jiff_sqlx::Timestamp>,
    pub is_active: bool,
}

pub struct NewStaffUser {
    pub id: Uuid,
    pub email: String,
    /// The TOTP secret in base32, which is shown only now.
    pub setup_key: SecretString,
}

pub async fn create_staff_user(
    connection: &mut PgConnection,
    now: Timestamp,
    cipher: &Cipher,
    email: &str,
    name: &str,
) -> ApiResult<NewStaffUser> {
    let email = parse_email(email).map_err(|code| ApiError::invalid_field("email", code))?;
    let name = parse_line(name, MAX_NAME_LENGTH).map_err(|code| ApiError::invalid_field("name", code))?;
    let id = Uuid::now_v7();
    let setup_key = Secret::generate().to_base32();
    sqlx::query!(
        "INSERT INTO staff_users (id, email, name, totp_secret_encrypted, created_at) VALUES ($1, $2, $3, $4, $5)",
        id,
        email,
        name,
        cipher.encrypt(id, setup_key.as_bytes())?,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await
    .map_constraint("staff_users_active_email", || {
        ApiError::conflict("staff_email_taken", format!("an active staff user already has the address {email}"))
    })?;
    record_audit(connection, now, Actor::System, "staff_user.created", id, json!({ "email": email })).await?;
    Ok(NewStaffUser { id, email, setup_key: setup_key.into() })
}

/// Ends the user's sessions at once.
pub async fn deactivate_staff_user(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    staff_user_id: Uuid,
) -> ApiResult<()> {
    if actor == Actor::Staff(staff_user_id) {
        return Err(ApiError::conflict("staff_is_self", "You cannot deactivate your own account. Ask a colleague."));
    }
    let email = sqlx::query_scalar!(
        "UPDATE staff_users SET deactivated_at = $2 WHERE id = $1 AND deactivated_at IS NULL RETURNING email",
        staff_user_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("staff_not_active", "This account is not active."))?;
    record_audit(connection, now, actor, "staff_user.deactivated", staff_user_id, json!({ "email": email })).await
}

pub async fn list_staff_users(connection: &mut PgConnection) -> ApiResult<Vec<StaffUser>> {
    Ok(sqlx::query_as!(
        StaffUser,
        r#"SELECT id, email, name, created_at, last_signed_in_at, deactivated_at IS NULL AS "is_active!"
           FROM staff_users ORDER BY deactivated_at IS NOT NULL, name"#
    )
    .fetch_all(connection)
    .await?)
}

/// Fails when there are staff users and `cipher` decrypts the TOTP secret of none. A process with
/// the wrong key would store EINs and bank numbers that no other process can read.
pub async fn check_encryption_key(pool: &PgPool, cipher: &Cipher) -> anyhow::Result<()> {
    let users = sqlx::query!("SELECT id, totp_secret_encrypted FROM staff_users").fetch_all(pool).await?;
    ensure!(
        users.is_empty() || users.iter().any(|user| cipher.decrypt(user.id, &user.totp_secret_encrypted).is_ok()),
        "ENCRYPTION_KEY is not the key with which this database was encrypted"
    );
    Ok(())
}
