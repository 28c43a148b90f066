//! Each user's chat thread with staff, and the requests that the app files in it.

mod closure_requests;
mod requests;
mod thread;

pub use closure_requests::resolve_closure_requests;
pub use requests::{request_account_closure, request_broker_call, request_debtor_review};
pub use thread::{Requester, SupportMessageKind};

pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
