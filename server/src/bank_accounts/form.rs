pub fn configure_form_routes(_config: &mut actix_web::web::ServiceConfig) {
    let _ = super::links::delete_link;
}
