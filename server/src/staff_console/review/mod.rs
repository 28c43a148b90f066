//! The review queue, and the page of one invoice.

mod decisions;
mod invoice_page;
mod queue;

use actix_web::web;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(queue::show_queue)
        .service(queue::skip_invoice)
        .service(invoice_page::show_invoice)
        .service(decisions::start_review)
        .service(decisions::confirm_remit_to)
        .service(decisions::approve_invoice)
        .service(decisions::reject_invoice);
}
