//! The fixture in `release_0_1/`: one carrier with seven invoices in different states, a short pay, a write-off,
//! a bounced payment, an R24 return, a started wire, a fuel card, documents and a queued mail.

use std::sync::Arc;

use milecairn::audit::Actor;
use milecairn::database::MIGRATOR;
use milecairn::{ach, bank_accounts, carriers, reconcile};
use milecairn_testing::fixtures::staff::generate_totp_code;
use milecairn_testing::{TestApp, TestDatabase};
use secrecy::ExposeSecret;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

pub const OWNER_EMAIL: &str = "owner-69b682d54592@carrier.example";
const STAFF_EMAIL: &str = "staff-db43d896dafc@carrier.example";
const DUMP_TIME: &str = "2027-01-12T16:07:00Z";
const LAST_RELEASED_MIGRATION: i64 = 13;

pub async fn create_upgraded_database() -> Arc<TestDatabase> {
    create_upgraded_database_after("").await
}

/// Runs `sql` on the release's rows before migrating them.
pub async fn create_upgraded_database_after(sql: &'static str) -> Arc<TestDatabase> {
    let database = TestDatabase::create_empty().await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    MIGRATOR.run_direct(Some(LAST_RELEASED_MIGRATION), &mut connection, false).await.unwrap();
    sqlx::raw_sql(include_str!("release_0_1/data.sql")).execute(&mut connection).await.unwrap();
    sqlx::raw_sql(sql).execute(&mut connection).await.unwrap();
    MIGRATOR.run_direct(None, &mut connection, false).await.unwrap();
    Arc::new(database)
}

/// The fixture is encrypted with the default key of the test settings.
pub async fn start_upgraded_app() -> TestApp {
    let app = TestApp::start_on_database(create_upgraded_database().await, |_| {}).await;
    app.clock.set_time_from_text(DUMP_TIME);
    app
}

pub async fn select_id(app: &TestApp, query: &'static str) -> Uuid {
    sqlx::query_scalar(query).fetch_one(&app.state.pool).await.unwrap()
}

pub async fn assert_reconciled(app: &TestApp) {
    assert_eq!(reconcile::find_discrepancies(&mut *app.acquire().await).await.unwrap(), []);
}

/// Reads each encrypted column through the function that the product uses for it.
pub async fn assert_secrets_readable(app: &TestApp) {
    let (now, actor, cipher) = (app.now(), Actor::System, &app.state.cipher);
    let carrier_id = select_id(app, "SELECT id FROM carriers").await;
    let account_id = select_id(app, "SELECT id FROM bank_accounts").await;
    let file_id = select_id(app, "SELECT id FROM ach_files").await;
    let connection = &mut *app.acquire().await;

    let ein = carriers::reveal_ein(connection, now, actor, cipher, carrier_id).await.unwrap();
    let numbers = bank_accounts::reveal_bank_numbers(connection, now, actor, cipher, account_id).await.unwrap();
    let file = ach::get_file(connection, file_id).await.unwrap();
    let file_content = ach::download_file(connection, now, actor, cipher, &file).await.unwrap();
    let totp_code = generate_totp_code(&app.state, DUMP_TIME.parse().unwrap(), STAFF_EMAIL).await.unwrap();

    assert_eq!(ein.expose_secret(), "841726203");
    assert_eq!(numbers.routing_number.expose_secret(), "123456780");
    assert_eq!(numbers.account_number.expose_secret(), "550019284417");
    assert_eq!(file_content, include_bytes!("release_0_1/payouts.ach"));
    assert_eq!(totp_code, "730419");
}
