//! The debtor list, and each debtor's page.

mod actions;
mod pages;

use actix_web::web;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(pages::show_debtors)
        .service(pages::show_debtor)
        .service(pages::show_merge_targets)
        .service(actions::create_debtor)
        .service(actions::review_debtor)
        .service(actions::update_identity)
        .service(actions::set_grade)
        .service(actions::set_approval)
        .service(actions::set_billing_address)
        .service(actions::verify_billing_address)
        .service(actions::merge_debtor);
}
