//! The support inbox, and each conversation.

mod conversation;
mod inbox;

use actix_web::web;

use crate::support::SupportMessageKind;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(inbox::show_inbox)
        .service(conversation::show_conversation)
        .service(conversation::send_reply)
        .service(conversation::mark_answered)
        .service(conversation::resolve_request);
}

/// Returns the icon and the title of a request.
fn describe_request(kind: &SupportMessageKind) -> (&'static str, &'static str) {
    match kind {
        SupportMessageKind::Text => ("chatbubbles", "Message"),
        SupportMessageKind::DebtorReview => ("shield-checkmark", "Credit review"),
        SupportMessageKind::BrokerCall => ("call", "Call relay"),
        SupportMessageKind::AccountClosure => ("lock-closed", "Close account"),
    }
}
