use actix_web::{get, patch, web};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::account::{Account, get_account};
use super::{Language, MAX_NAME_LENGTH};
use crate::auth::SignedIn;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::notifications::NotificationKind;
use crate::state::AppState;
use crate::typed_values::parse_line;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_own_account).service(update_own_profile);
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileChanges {
    name: Option<String>,
    language: Option<Language>,
    muted_notifications: Option<Vec<NotificationKind>>,
}

/// The user, their carrier and the next same-day cut-off.
#[utoipa::path(tag = "account", responses((status = 200, body = Account)))]
#[get("/me")]
async fn get_own_account(state: web::Data<AppState>, user: SignedIn) -> ApiResult<web::Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(get_account(&mut connection, state.clock.now(), user.user_id).await?))
}

/// Changes the user's name, language or notification settings.
#[utoipa::path(tag = "account", responses((status = 200, body = Account)))]
#[patch("/me")]
async fn update_own_profile(
    state: web::Data<AppState>,
    user: SignedIn,
    body: web::Json<ProfileChanges>,
) -> ApiResult<web::Json<Account>> {
    let mut transaction = state.pool.begin().await?;
    update_profile(&mut transaction, user.user_id, &body).await?;
    let account = get_account(&mut transaction, state.clock.now(), user.user_id).await?;
    transaction.commit().await?;
    Ok(web::Json(account))
}

async fn update_profile(connection: &mut PgConnection, user_id: Uuid, changes: &ProfileChanges) -> ApiResult<()> {
    let name = changes.name.as_deref().map(|name| parse_line(name, MAX_NAME_LENGTH)).transpose();
    let name = name.map_err(|code| ApiError::invalid_field("name", code))?;
    let muted_notifications: Option<Vec<String>> = changes.muted_notifications.as_ref().map(|muted_kinds| {
        let mutable_kinds = NotificationKind::MUTABLE.iter();
        mutable_kinds.filter(|kind| muted_kinds.contains(kind)).map(|kind| kind.as_str().to_owned()).collect()
    });
    sqlx::query!(
        "UPDATE users SET name = coalesce($2, name), language = coalesce($3, language),
                          muted_notifications = coalesce($4, muted_notifications)
         WHERE id = $1",
        user_id,
        name,
        changes.language,
        muted_notifications.as_deref(),
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::User(user_id), Topic::Account).await
}
