//! Each user's chat thread with staff, and the requests that the app files in it.

mod closure_requests;
mod messages;
mod replies;
mod requests;
mod routes;
mod sending;
mod thread;

pub use closure_requests::resolve_closure_requests;
pub use messages::{SupportMessage, list_thread_messages};
pub use replies::{Reply, mark_thread_answered, resolve_request, send_reply};
pub use requests::{
    OpenDebtorReview, list_open_debtor_reviews, request_account_closure, request_broker_call, request_debtor_review,
};
pub use routes::configure_routes;
pub use sending::{NewSupportMessage, send_message};
pub use thread::{Requester, SupportMessageKind};
