mod charges;

pub use charges::{Charge, ChargeKind, sum_charges};

pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
