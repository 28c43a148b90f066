//! The HTTP server: routes, middleware and the OpenAPI description.

mod extractor_errors;
mod health;
mod openapi;
mod request_log;

use std::net::TcpListener;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

pub use extractor_errors::read_json_bytes;
pub use openapi::build_openapi;

use crate::jobs::JobRunner;
use crate::state::AppState;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;

fn configure_api_routes(config: &mut ServiceConfig) {
    // Routes are matched one after another, so the busiest come first.
    config
        .configure(crate::fuel_cards::configure_routes)
        .configure(crate::invoices::configure_routes)
        .configure(health::configure_routes)
        .configure(crate::auth::configure_routes)
        .configure(crate::bank_accounts::configure_routes)
        .configure(crate::carriers::configure_routes)
        .configure(crate::debtors::configure_routes)
        .configure(crate::documents::configure_routes)
        .configure(crate::events::configure_routes)
        .configure(crate::fuel_stations::configure_routes)
        .configure(crate::funding::configure_routes)
        .configure(crate::geo::configure_routes)
        .configure(crate::loads::configure_routes)
        .configure(crate::payouts::configure_routes)
        .configure(crate::reports::configure_routes)
        .configure(crate::support::configure_routes)
        .configure(crate::team::configure_routes)
        .configure(crate::trucks::configure_routes)
        .configure(crate::users::configure_routes);
}

pub fn create_app(
    state: web::Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    let default_headers =
        DefaultHeaders::new().add((header::CACHE_CONTROL, "no-store")).add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"));
    App::new()
        .app_data(state)
        .configure(extractor_errors::configure_extractors)
        .into_utoipa_app()
        .configure(configure_api_routes)
        .into_app()
        .configure(crate::bank_accounts::configure_form_routes)
        .configure(crate::staff_console::configure_routes)
        .default_service(web::to(extractor_errors::reject_unknown_route))
        .wrap(default_headers)
        .wrap(from_fn(request_log::log_request))
}

pub fn create_server(state: web::Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    Ok(HttpServer::new(move || create_app(state.clone()))
        .disable_signals()
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

/// Runs `server`, the event listener and the jobs. On SIGINT or SIGTERM it closes the WebSockets,
/// and lets requests and the running job finish.
pub async fn run_until_shutdown(state: web::Data<AppState>, server: Server) -> anyhow::Result<()> {
    // In the background, so that the first route request does not pay for it.
    std::thread::spawn(crate::geo::preload_data);
    let event_listener = crate::events::start_listener(state.clone()).await?;
    let job_runner = JobRunner::start(state.clone()).await?;
    let server_handle = server.handle();
    let server_task = tokio::spawn(server);

    wait_for_shutdown_signal().await?;
    tracing::info!("shutting down");
    let server_stopped = server_handle.stop(true);
    state.event_hub.disconnect_all();
    server_stopped.await;
    event_listener.abort();
    job_runner.stop().await?;
    Ok(server_task.await??)
}

#[cfg(unix)]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate_signal = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate_signal.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}
