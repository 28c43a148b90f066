use actix_web::{HttpResponse, get, post, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::messages::{SupportMessage, count_unread_messages, list_messages, mark_messages_read};
use super::sending::{NewSupportMessage, send_message};
use crate::auth::Member;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_support_messages)
        .service(send_support_message)
        .service(mark_support_message_read)
        .service(show_support_summary);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SupportSummary {
    /// Staff replies that the user has not seen.
    unread_count: i64,
    /// The telephone number of the support line.
    phone: String,
}

/// The user's own thread, newest first.
#[utoipa::path(tag = "support", params(PageQuery), responses((status = 200, body = Page<SupportMessage>)))]
#[get("/support/messages")]
async fn list_support_messages(
    state: web::Data<AppState>,
    member: Member,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<SupportMessage>>> {
    Ok(web::Json(list_messages(&mut *state.pool.acquire().await?, member, &page).await?))
}

#[utoipa::path(tag = "support", responses((status = 201, body = SupportMessage)))]
#[post("/support/messages")]
async fn send_support_message(
    state: web::Data<AppState>,
    member: Member,
    body: web::Json<NewSupportMessage>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let message = send_message(&mut transaction, state.clock.now(), member, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(message))
}

/// Marks this message and every earlier one as read.
#[utoipa::path(tag = "support", responses((status = 204)))]
#[post("/support/messages/{id}/read")]
async fn mark_support_message_read(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    mark_messages_read(&mut *state.pool.acquire().await?, member, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "support", responses((status = 200, body = SupportSummary)))]
#[get("/support")]
async fn show_support_summary(state: web::Data<AppState>, member: Member) -> ApiResult<web::Json<SupportSummary>> {
    Ok(web::Json(SupportSummary {
        unread_count: count_unread_messages(&mut *state.pool.acquire().await?, member).await?,
        phone: state.settings.factor.support_phone.clone(),
    }))
}
