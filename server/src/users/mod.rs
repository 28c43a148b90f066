//! Users and their preferences.

mod account;
mod routes;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use routes::configure_routes;

use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};

pub const MAX_NAME_LENGTH: usize = 80;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Driver,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_language", rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Es,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// The `sub` claim of the user's session tokens.
    pub auth_subject: String,
    pub email: String,
    pub name: Option<String>,
    pub role: Role,
    pub carrier_id: Option<Uuid>,
    pub language: Language,
    /// The kinds of notification that the user has turned off.
    #[schema(value_type = Vec<crate::notifications::NotificationKind>)]
    pub muted_notifications: Vec<String>,
    #[schema(value_type = String, format = DateTime)]
    pub created_at: Timestamp,
}

pub async fn get_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, id::text AS "auth_subject!", email, name, role, carrier_id, language, muted_notifications,
                  created_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user_not_found", format!("user {user_id} does not exist")))
}

/// `email` must be in canonical form. `language` applies only to a new user.
pub async fn get_or_create_user(
    connection: &mut PgConnection,
    now: Timestamp,
    email: &str,
    language: Language,
) -> ApiResult<User> {
    // The update changes nothing; it makes RETURNING give an existing row.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, email, language, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) WHERE deleted_at IS NULL DO UPDATE SET email = excluded.email
         RETURNING id",
        Uuid::now_v7(),
        email,
        language,
        now.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;
    get_user(connection, user_id).await
}

/// Makes the user a member of the carrier. Fails with 409 when they already belong to one.
pub async fn join_carrier(
    connection: &mut PgConnection,
    user_id: Uuid,
    carrier_id: Uuid,
    role: Role,
    name: Option<&str>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET carrier_id = $2, role = $3, name = coalesce($4, name)
         WHERE id = $1 AND carrier_id IS NULL AND deleted_at IS NULL RETURNING id",
        user_id,
        carrier_id,
        role,
        name,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("already_member", format!("user {user_id} already belongs to a carrier")))?;
    publish_event(connection, Audience::User(user_id), Topic::Account).await
}
