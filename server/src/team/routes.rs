use actix_web::{HttpResponse, delete, get, post, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::invitations::{self, InvitationRequest, ReceivedInvitation, SentInvitation};
use super::members::{self, TeamMember};
use crate::auth::{Owner, SignedIn};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_team)
        .service(send_invitation)
        .service(cancel_invitation)
        .service(remove_driver)
        .service(list_received_invitations)
        .service(accept_invitation)
        .service(decline_invitation)
        .service(delete_own_account);
}

#[derive(Serialize, ToSchema)]
struct Team {
    members: Vec<TeamMember>,
    invitations: Vec<SentInvitation>,
}

/// The carrier's users and unanswered invitations.
#[utoipa::path(tag = "team", responses((status = 200, body = Team)))]
#[get("/team")]
async fn get_team(state: web::Data<AppState>, owner: Owner) -> ApiResult<web::Json<Team>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(Team {
        members: members::list_members(&mut connection, owner.carrier_id).await?,
        invitations: invitations::list_sent_invitations(&mut connection, state.clock.now(), owner.carrier_id).await?,
    }))
}

/// Invites a driver for 14 days. Repeating it for an address sends the invitation again.
#[utoipa::path(tag = "team", responses((status = 204, description = "Sent")))]
#[post("/team/invitations")]
async fn send_invitation(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<InvitationRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    invitations::send_invitation(&mut transaction, state.clock.now(), owner, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Cancels an invitation.
#[utoipa::path(tag = "team", responses((status = 204, description = "Cancelled")))]
#[delete("/team/invitations/{id}")]
async fn cancel_invitation(state: web::Data<AppState>, owner: Owner, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    invitations::cancel_invitation(&mut transaction, state.clock.now(), owner, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes a driver, ends their sessions and locks their card.
#[utoipa::path(tag = "team", responses((status = 204, description = "Removed")))]
#[delete("/team/members/{id}")]
async fn remove_driver(state: web::Data<AppState>, owner: Owner, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    members::remove_driver(&mut transaction, state.clock.now(), owner, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// The open invitations to the user's address.
#[utoipa::path(tag = "team", responses((status = 200, body = Vec<ReceivedInvitation>)))]
#[get("/me/invitations")]
async fn list_received_invitations(
    state: web::Data<AppState>,
    user: SignedIn,
) -> ApiResult<web::Json<Vec<ReceivedInvitation>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(invitations::list_received_invitations(&mut connection, state.clock.now(), user.user_id).await?))
}

/// Joins the carrier as a driver. A member of another carrier gets 409.
#[utoipa::path(tag = "team", responses((status = 204, description = "Joined")))]
#[post("/me/invitations/{id}/accept")]
async fn accept_invitation(state: web::Data<AppState>, user: SignedIn, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    invitations::accept_invitation(&mut transaction, state.clock.now(), user.user_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Declines an invitation.
#[utoipa::path(tag = "team", responses((status = 204, description = "Declined")))]
#[post("/me/invitations/{id}/decline")]
async fn decline_invitation(
    state: web::Data<AppState>,
    user: SignedIn,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    invitations::decline_invitation(&mut transaction, state.clock.now(), user.user_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes the account of a driver, or of a user with no carrier.
#[utoipa::path(tag = "account", responses((status = 204, description = "Deleted")))]
#[delete("/me")]
async fn delete_own_account(state: web::Data<AppState>, user: SignedIn) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    members::delete_own_account(&mut transaction, state.clock.now(), user).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
