//! The routes under `/dev`, which the preview's dev panel and the e2e tests call.

mod carriers;
mod debtors;
mod documents;
mod failures;
mod fuel_cards;
mod fuel_stations;
mod invoices;
mod payouts;
mod staff;
mod stand_ins;
mod support;

use actix_web::web;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .configure(carriers::configure_routes)
        .configure(debtors::configure_routes)
        .configure(documents::configure_routes)
        .configure(failures::configure_routes)
        .configure(fuel_cards::configure_routes)
        .configure(fuel_stations::configure_routes)
        .configure(invoices::configure_routes)
        .configure(payouts::configure_routes)
        .configure(staff::configure_routes)
        .configure(stand_ins::configure_routes)
        .configure(support::configure_routes);
}
