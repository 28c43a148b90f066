//! The mailbox and the clock.

use actix_web::{HttpResponse, get, put, web};
use jiff::Timestamp;
use serde::Deserialize;
use serde_json::json;

use crate::StandIns;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(list_mail).service(set_clock);
}

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

#[derive(Deserialize)]
struct ClockRequest {
    /// Null returns to the system time.
    now: Option<Timestamp>,
}

#[get("/mail")]
async fn list_mail(stand_ins: web::Data<StandIns>, query: web::Query<MailQuery>) -> HttpResponse {
    let messages = stand_ins.mailer.list_messages(&query.to);
    let bodies: Vec<_> = messages.iter().map(|mail| json!({ "subject": mail.subject, "body": mail.body })).collect();
    HttpResponse::Ok().json(bodies)
}

#[put("/clock")]
async fn set_clock(stand_ins: web::Data<StandIns>, body: web::Json<ClockRequest>) -> HttpResponse {
    match body.now {
        Some(time) => stand_ins.clock.set_time(time),
        None => stand_ins.clock.follow_system_time(),
    }
    HttpResponse::NoContent().finish()
}
