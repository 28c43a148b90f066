//! The carrier list, and each carrier's page.

mod actions;
mod detail;
mod list;
mod version;

use actix_web::web;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(list::show_carriers)
        .service(detail::show_carrier)
        .service(detail::reveal_numbers)
        .service(actions::verify_carrier)
        .service(actions::suspend_carrier)
        .service(actions::close_carrier)
        .service(actions::set_registration)
        .service(actions::set_terms)
        .service(actions::set_time_zone)
        .service(actions::verify_bank_account);
}
