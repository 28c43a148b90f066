use actix_web::{HttpResponse, post, web};
use milecairn::error::ApiResult;
use milecairn::state::AppState;
use milecairn_testing::fixtures::support::reply_to_user;
use serde::Deserialize;
use uuid::Uuid;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(send_reply);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ReplyRequest {
    user_id: Uuid,
    body: String,
    invoice_id: Option<Uuid>,
}

/// Replies as staff. The user must have written first.
#[post("/support/reply")]
async fn send_reply(state: web::Data<AppState>, reply: web::Json<ReplyRequest>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    reply_to_user(&mut transaction, state.clock.now(), reply.user_id, &reply.body, reply.invoice_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
