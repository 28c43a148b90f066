//! The back office at `/staff`: server-rendered pages, one module per area.
//!
//! Middleware gives every area its session check, CSRF protection and form error handling. A
//! handler returns its `ApiError` as any other does; see `session`.

mod assets;
mod error_page;
pub mod filters;
mod flash;
mod form;
mod invoice_list;
mod list_query;
mod navigation;
mod responses;
mod security;
mod session;
mod shell;
mod sign_in;

mod audit;
mod carriers;
mod debtors;
mod documents;
mod fuel_cards;
mod imports;
mod jobs;
mod money;
mod review;
mod staff_users;
mod support;

use actix_web::middleware::from_fn;
use actix_web::{HttpResponse, web};

pub use form::Form;
pub use navigation::Section;
pub use responses::{download_file, redirect_to, redirect_with_notice, render_page};
pub use session::Staff;
pub use shell::Shell;

use crate::error::ApiError;

/// Holds a support reply of 5,000 percent-encoded characters, or a payment over many invoices.
const MAX_FORM_BYTES: usize = 256 * 1024;

fn configure_areas(config: &mut web::ServiceConfig) {
    // Operations
    config.configure(review::configure_routes);
    config.configure(documents::configure_routes);
    config.configure(support::configure_routes);
    config.configure(carriers::configure_routes);
    config.configure(debtors::configure_routes);
    config.configure(audit::configure_routes);
    config.configure(imports::configure_routes);
    config.configure(jobs::configure_routes);
    config.configure(staff_users::configure_routes);

    // Money
    config.configure(money::configure_routes);

    // Fuel cards
    config.configure(fuel_cards::configure_routes);
}

pub fn configure_routes(config: &mut web::ServiceConfig) {
    let signed_in_pages = web::scope("")
        .configure(configure_areas)
        .service(web::resource(["", "/"]).get(async || redirect_to("/staff/review")))
        .default_service(web::to(async || {
            Err::<HttpResponse, _>(ApiError::not_found("not_found", "No page has this address."))
        }))
        .wrap(from_fn(session::require_session));
    config.service(
        web::scope("/staff")
            .app_data(web::FormConfig::default().limit(MAX_FORM_BYTES))
            .service(assets::get_asset)
            .configure(sign_in::configure_routes)
            .service(signed_in_pages)
            .wrap(from_fn(security::reject_cross_origin_writes))
            .wrap(from_fn(error_page::render_errors_as_pages))
            .wrap(security::create_security_headers()),
    );
}
