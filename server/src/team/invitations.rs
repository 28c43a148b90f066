//! Invitations to drive for a carrier. The recipient answers after signing in with the address.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::auth::Owner;
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::events::{Audience, Topic, publish_event};
use crate::mail::enqueue_mail;
use crate::notifications::MailText;
use crate::typed_values::{parse_email, parse_line, parse_optional};
use crate::users::{Language, MAX_NAME_LENGTH, Role, get_user, join_carrier};

const LIFETIME_DAYS: i64 = 14;
const MAX_INVITATIONS_PER_DAY: i64 = 25;
const MAX_LISTED_INVITATION_COUNT: i64 = 400;

#[derive(Deserialize, ToSchema)]
pub struct InvitationRequest {
    pub email: String,
    pub name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum InvitationStatus {
    Pending,
    Declined,
    Expired,
}

/// An invitation as the owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentInvitation {
    id: Uuid,
    email: String,
    name: Option<String>,
    status: InvitationStatus,
    #[schema(value_type = String, format = DateTime)]
    expires_at: Timestamp,
}

/// An invitation as its recipient sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvitation {
    id: Uuid,
    carrier_name: String,
    owner_name: Option<String>,
}

/// Sends an invitation, or renews the one that the carrier already sent to this address.
/// The reply does not reveal whether the address belongs to another carrier.
pub async fn send_invitation(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    request: &InvitationRequest,
) -> ApiResult<()> {
    let mut errors = FieldErrors::default();
    let email = errors.check("email", parse_email(&request.email)).unwrap_or_default();
    let name = parse_optional(request.name.as_deref(), |name| parse_line(name, MAX_NAME_LENGTH));
    let name = errors.check("name", name).flatten();
    errors.into_result()?;

    let carrier = lock_carrier(connection, owner.carrier_id).await?;
    check_daily_limit(connection, now, carrier.id).await?;
    let recipient =
        sqlx::query!("SELECT id, carrier_id, language FROM users WHERE email = $1 AND deleted_at IS NULL", email)
            .fetch_optional(&mut *connection)
            .await?;
    if recipient.as_ref().is_some_and(|user| user.carrier_id == Some(carrier.id)) {
        return Err(ApiError::invalid_field("email", "already_on_team"));
    }
    sqlx::query!(
        "INSERT INTO invitations (id, carrier_id, email, name, expires_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (carrier_id, email) DO UPDATE
         SET name = coalesce($4, invitations.name), expires_at = $5, is_declined = false",
        Uuid::now_v7(),
        carrier.id,
        email,
        name,
        (now + SignedDuration::from_hours(24 * LIFETIME_DAYS)).to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;

    let language = match recipient {
        Some(user) => {
            publish_event(connection, Audience::User(user.id), Topic::Team).await?;
            user.language
        }
        None => get_user(connection, owner.user_id).await?.language,
    };
    enqueue_mail(connection, write_invitation_text(&carrier.legal_name, language).into_mail(&email)).await?;
    record_change(connection, now, owner.to_actor(), "invitation.sent", carrier.id).await
}

pub async fn cancel_invitation(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invitation_id: Uuid,
) -> ApiResult<()> {
    let recipient_id = sqlx::query_scalar!(
        "DELETE FROM invitations WHERE id = $1 AND carrier_id = $2
         RETURNING (SELECT id FROM users WHERE users.email = invitations.email AND deleted_at IS NULL)",
        invitation_id,
        owner.carrier_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_not_found_error(invitation_id))?;
    if let Some(recipient_id) = recipient_id {
        publish_event(connection, Audience::User(recipient_id), Topic::Team).await?;
    }
    record_change(connection, now, owner.to_actor(), "invitation.cancelled", owner.carrier_id).await
}

pub async fn accept_invitation(
    connection: &mut PgConnection,
    now: Timestamp,
    user_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<()> {
    let invitation = sqlx::query!(
        "DELETE FROM invitations
         WHERE id = $1 AND email = (SELECT email FROM users WHERE id = $2) AND expires_at > $3 AND NOT is_declined
         RETURNING carrier_id, name",
        invitation_id,
        user_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_not_found_error(invitation_id))?;
    join_carrier(connection, user_id, invitation.carrier_id, Role::Driver, invitation.name.as_deref()).await?;
    record_change(connection, now, Actor::User(user_id), "invitation.accepted", invitation.carrier_id).await
}

pub async fn decline_invitation(
    connection: &mut PgConnection,
    now: Timestamp,
    user_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<()> {
    let carrier_id = sqlx::query_scalar!(
        "UPDATE invitations SET is_declined = true
         WHERE id = $1 AND email = (SELECT email FROM users WHERE id = $2) RETURNING carrier_id",
        invitation_id,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_not_found_error(invitation_id))?;
    record_change(connection, now, Actor::User(user_id), "invitation.declined", carrier_id).await
}

/// Most recently sent first. The daily limit keeps the unexpired ones within the list.
pub async fn list_sent_invitations(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
) -> ApiResult<Vec<SentInvitation>> {
    let rows = sqlx::query!(
        "SELECT id, email, name, expires_at, is_declined FROM invitations WHERE carrier_id = $1
         ORDER BY expires_at DESC, id DESC LIMIT $2",
        carrier_id,
        MAX_LISTED_INVITATION_COUNT,
    )
    .fetch_all(connection)
    .await?;
    let invitations = rows.into_iter().map(|row| {
        let expires_at = row.expires_at.to_jiff();
        let status = if row.is_declined {
            InvitationStatus::Declined
        } else if expires_at <= now {
            InvitationStatus::Expired
        } else {
            InvitationStatus::Pending
        };
        SentInvitation { id: row.id, email: row.email, name: row.name, status, expires_at }
    });
    Ok(invitations.collect())
}

pub async fn list_received_invitations(
    connection: &mut PgConnection,
    now: Timestamp,
    user_id: Uuid,
) -> ApiResult<Vec<ReceivedInvitation>> {
    Ok(sqlx::query_as!(
        ReceivedInvitation,
        "SELECT invitations.id, carriers.legal_name AS carrier_name, owner.name AS owner_name
         FROM invitations
         JOIN carriers ON carriers.id = invitations.carrier_id
         JOIN users owner ON owner.carrier_id = carriers.id AND owner.role = 'owner'
         WHERE invitations.email = (SELECT email FROM users WHERE id = $1) AND expires_at > $2 AND NOT is_declined
         ORDER BY invitations.id DESC LIMIT 20",
        user_id,
        now.to_sqlx(),
    )
    .fetch_all(connection)
    .await?)
}

/// Counts audit rows, because cancelling an invitation must not free up the limit.
async fn check_daily_limit(connection: &mut PgConnection, now: Timestamp, carrier_id: Uuid) -> ApiResult<()> {
    let sent_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM audit_log
           WHERE subject_id = $1 AND action = 'invitation.sent' AND created_at > $2"#,
        carrier_id,
        (now - SignedDuration::from_hours(24)).to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    if sent_count >= MAX_INVITATIONS_PER_DAY {
        let message = format!("a carrier can send {MAX_INVITATIONS_PER_DAY} invitations a day");
        return Err(ApiError::too_many_requests("too_many_invitations", message));
    }
    Ok(())
}

async fn record_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    carrier_id: Uuid,
) -> ApiResult<()> {
    record_audit(connection, now, actor, action, carrier_id, json!({})).await?;
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Team).await
}

fn create_not_found_error(invitation_id: Uuid) -> ApiError {
    ApiError::not_found("invitation_not_found", format!("invitation {invitation_id} is unknown, cancelled or expired"))
}

fn write_invitation_text(carrier_name: &str, language: Language) -> MailText {
    match language {
        Language::En => MailText::new(
            format!("Drive with {carrier_name} on Milecairn"),
            format!(
                "{carrier_name} invited you to scan paperwork and find cheap diesel with Milecairn.\n\n\
                 Install the Milecairn app and sign in with this e-mail address to accept or decline. \
                 The invitation lasts {LIFETIME_DAYS} days."
            ),
        ),
        Language::Es => MailText::new(
            format!("Maneja con {carrier_name} en Milecairn"),
            format!(
                "{carrier_name} te invitó a escanear papeles y encontrar diésel barato con Milecairn.\n\n\
                 Instala la app Milecairn e inicia sesión con este correo para aceptar o rechazar. \
                 La invitación dura {LIFETIME_DAYS} días."
            ),
        ),
    }
}
