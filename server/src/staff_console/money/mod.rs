//! The pages that move money: payouts, ACH files, returns, debtor payments, aging and reconciliation.

mod ach_files;
mod aging;
mod charges;
mod labels;
mod payment_actions;
mod payments;
mod payouts;
mod reconciliation;
mod returns;

pub fn configure_routes(config: &mut actix_web::web::ServiceConfig) {
    config
        .configure(ach_files::configure_routes)
        .configure(aging::configure_routes)
        .configure(charges::configure_routes)
        .configure(payment_actions::configure_routes)
        .configure(payments::configure_routes)
        .configure(payouts::configure_routes)
        .configure(reconciliation::configure_routes)
        .configure(returns::configure_routes);
}
