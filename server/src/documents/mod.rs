pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
