//! The real server on a loopback port, with its own database and stand-ins.

use std::net::TcpListener;
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use actix_web::http::KeepAlive;
use actix_web::{HttpServer, web};
use jiff::Timestamp;
use milecairn::auth::{Member, Owner, create_session};
use milecairn::carriers::CarrierStatus;
use milecairn::clock::Clock;
use milecairn::config::{DatabaseConfig, Settings};
use milecairn::events::{Audience, Topic};
use milecairn::state::{AppState, Dependencies};
use milecairn::users::{Language, Role, get_or_create_user};
use milecairn::{database, events, http, jobs};
use object_store::local::LocalFileSystem;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use sqlx::pool::PoolConnection;
use sqlx::{Postgres, Transaction};
use tempfile::TempDir;
use uuid::Uuid;

use crate::fixtures::carriers::{self, CarrierFixture, generate_email};
use crate::stand_ins::{FakeClock, FakeCreditSource, InMemoryMailer, create_settings};
use crate::{TestDatabase, TestResponse, TestSocket};

/// A Tuesday, 10 am in Chicago.
const START_TIME: &str = "2027-01-12T16:00:00Z";
const POOL_SIZE: u32 = 10;

#[derive(Clone, Debug)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

#[derive(Clone, Debug)]
pub struct TestCarrier {
    pub id: Uuid,
    pub owner: TestUser,
}

impl TestCarrier {
    pub fn to_owner(&self) -> Owner {
        Owner { user_id: self.owner.id, carrier_id: self.id }
    }

    pub fn to_driver(&self, driver: &TestUser) -> Member {
        Member { user_id: driver.id, carrier_id: self.id, role: Role::Driver }
    }
}

pub struct TestApp {
    pub state: web::Data<AppState>,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<InMemoryMailer>,
    pub credit_source: Arc<FakeCreditSource>,
    pub base_url: String,
    pub client: reqwest::Client,
    pub file_directory: Arc<TempDir>,
    pub database: Arc<TestDatabase>,
    server_handle: ServerHandle,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_settings(|_| {}).await
    }

    pub async fn start_with_settings(change_settings: impl FnOnce(&mut Settings)) -> Self {
        Self::start_on_database(Arc::new(TestDatabase::create().await), change_settings).await
    }

    pub async fn start_on_database(database: Arc<TestDatabase>, change_settings: impl FnOnce(&mut Settings)) -> Self {
        let clock = Arc::new(FakeClock::default());
        clock.set_time_from_text(START_TIME);
        Self::start_server(database, Arc::new(TempDir::new().unwrap()), clock, Arc::default(), change_settings).await
    }

    /// Starts another server on the same database, file store, clock and mailbox.
    pub async fn start_second_server(&self) -> Self {
        Self::start_server(
            self.database.clone(),
            self.file_directory.clone(),
            self.clock.clone(),
            self.mailer.clone(),
            |_| {},
        )
        .await
    }

    async fn start_server(
        database: Arc<TestDatabase>,
        file_directory: Arc<TempDir>,
        clock: Arc<FakeClock>,
        mailer: Arc<InMemoryMailer>,
        change_settings: impl FnOnce(&mut Settings),
    ) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut settings = create_settings(&base_url);
        change_settings(&mut settings);
        let database_config =
            DatabaseConfig { database_url: database.url.clone().into(), database_pool_size: POOL_SIZE };
        let pool = database::connect_pool(&database_config).await.unwrap();
        let credit_source = Arc::new(FakeCreditSource::new(pool.clone()));
        let dependencies = Dependencies {
            credit_source: credit_source.clone(),
            clock: clock.clone(),
            mailer: mailer.clone(),
            file_store: Arc::new(LocalFileSystem::new_with_prefix(file_directory.path()).unwrap()),
            decoder_program: std::env::var_os("CARGO_BIN_EXE_milecairn").expect("cargo test sets this variable").into(),
        };
        let state = web::Data::new(AppState::new(pool, settings, dependencies).unwrap());

        events::start_listener(state.clone()).await.unwrap();
        let server_state = state.clone();
        let server = HttpServer::new(move || http::create_app(server_state.clone()))
            .workers(1)
            // Closing an idle connection can race with the client's next request on it.
            .keep_alive(KeepAlive::Os)
            .disable_signals()
            .listen(listener)
            .unwrap()
            .run();
        let server_handle = server.handle();
        tokio::spawn(server);
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        Self { state, clock, mailer, credit_source, base_url, client, file_directory, database, server_handle }
    }

    pub fn now(&self) -> Timestamp {
        self.clock.now()
    }

    pub async fn acquire(&self) -> PoolConnection<Postgres> {
        self.state.pool.acquire().await.unwrap()
    }

    pub async fn begin(&self) -> Transaction<'static, Postgres> {
        self.state.pool.begin().await.unwrap()
    }

    /// Commits `transaction` once another connection waits for a lock, which forces one order of a race.
    pub async fn commit_when_blocking(&self, transaction: Transaction<'static, Postgres>) {
        let query = "SELECT EXISTS (SELECT FROM pg_stat_activity
                                    WHERE datname = current_database() AND wait_event_type = 'Lock')";
        while !sqlx::query_scalar::<_, bool>(query).fetch_one(&self.state.pool).await.unwrap() {}
        transaction.commit().await.unwrap();
    }

    /// Jobs, mail included, run only when a test calls this.
    pub async fn run_jobs(&self) {
        jobs::run_due_jobs(&self.state).await.unwrap();
    }

    /// A verified carrier in Chicago with a verified bank account and the default terms.
    pub async fn create_carrier(&self) -> TestCarrier {
        self.create_carrier_with_status(CarrierStatus::Verified).await
    }

    pub async fn create_carrier_with_status(&self, status: CarrierStatus) -> TestCarrier {
        self.create_carrier_from(CarrierFixture { status, ..Default::default() }).await
    }

    pub async fn create_carrier_from(&self, fixture: CarrierFixture) -> TestCarrier {
        let owner = carriers::create_carrier(&self.state, self.now(), &fixture).await.unwrap();
        TestCarrier { id: owner.carrier_id, owner: self.sign_in(&fixture.owner_email).await }
    }

    pub async fn create_driver(&self, carrier: &TestCarrier) -> TestUser {
        let email = generate_email("driver");
        carriers::create_driver(&self.state, self.now(), carrier.id, &email, "Sam Ortega").await.unwrap();
        self.sign_in(&email).await
    }

    /// A signed-in user with no carrier.
    pub async fn create_user(&self) -> TestUser {
        self.sign_in(&generate_email("user")).await
    }

    /// Creates a session directly. It stays valid however far a test advances the clock.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        let mut connection = self.acquire().await;
        let user = get_or_create_user(&mut connection, self.now(), email, Language::En).await.unwrap();
        let expires_at = "2100-01-01T00:00:00Z".parse().unwrap();
        let token = create_session(&mut connection, &self.state.token_keys, user.id, expires_at).await.unwrap();
        TestUser { id: user.id, email: user.email, token }
    }

    /// Returns when the events published so far have been dispatched.
    async fn flush_events(&self) {
        let audience = Audience::User(Uuid::new_v4());
        let mut receiver = self.state.event_hub.subscribe(audience);
        events::publish_event(&mut *self.acquire().await, audience, Topic::Heartbeat).await.unwrap();
        receiver.recv().await.unwrap();
    }

    /// Returns a socket that has received `ready`, and that gets no event of the test's set-up.
    pub async fn connect_socket(&self, user: &TestUser) -> TestSocket {
        self.flush_events().await;
        let mut socket = TestSocket::connect(&self.base_url, &user.token).await;
        socket.wait_for_topic("ready").await;
        socket
    }

    pub fn build_anonymous_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url))
    }

    pub fn build_request(&self, user: &TestUser, method: Method, path: &str) -> RequestBuilder {
        self.build_anonymous_request(method, path).bearer_auth(&user.token)
    }

    pub async fn get(&self, user: &TestUser, path: &str) -> TestResponse {
        TestResponse::send(self.build_request(user, Method::GET, path)).await
    }

    pub async fn post(&self, user: &TestUser, path: &str, body: Value) -> TestResponse {
        TestResponse::send(self.build_request(user, Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, user: &TestUser, path: &str, body: Value) -> TestResponse {
        TestResponse::send(self.build_request(user, Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, user: &TestUser, path: &str, body: Value) -> TestResponse {
        TestResponse::send(self.build_request(user, Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, user: &TestUser, path: &str) -> TestResponse {
        TestResponse::send(self.build_request(user, Method::DELETE, path)).await
    }

    pub async fn post_anonymously(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::send(self.build_anonymous_request(Method::POST, path).json(&body)).await
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        // The stop command is sent when `stop` is called; the future only awaits its completion.
        drop(self.server_handle.stop(false));
    }
}
