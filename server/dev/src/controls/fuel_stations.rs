pub fn configure_routes(_config: &mut actix_web::web::ServiceConfig) {}
