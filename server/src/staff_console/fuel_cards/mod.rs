//! Fuel cards: requests, carriers' credit lines, and statement purchases that fit no single card.

mod account;
mod labels;
mod lists;
mod unmatched;

use actix_web::web;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .configure(lists::configure_routes)
        .configure(unmatched::configure_routes)
        .configure(account::configure_routes);
}
