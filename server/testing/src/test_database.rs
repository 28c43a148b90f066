//! A database per test, copied from a migrated template and dropped afterwards.

use std::hash::{DefaultHasher, Hash, Hasher};

use milecairn::database::MIGRATOR;
use reqwest::Url;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/milecairn_dev";
const TEMPLATE_LOCK_ID: i64 = 7_201_027;

/// Returns `DATABASE_URL`, or the default of the dev database.
pub fn get_database_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned())
}

/// A new database on the server that `DATABASE_URL` names. The database in that URL is not touched.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let template_name = prepare_template(&mut connect_database("postgres").await).await;
        Self::copy_template(&template_name).await
    }

    /// A database with no migration applied.
    pub async fn create_empty() -> Self {
        Self::copy_template("template0").await
    }

    pub async fn copy_template(template_name: &str) -> Self {
        let mut connection = connect_database("postgres").await;
        let name = format!("milecairn_test_{}", Uuid::new_v4().simple());
        execute_statement(&mut connection, format!(r#"CREATE DATABASE {name} TEMPLATE "{template_name}""#)).await;
        Self { url: build_database_url(&name), name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's runtime cannot be blocked on from inside, so this uses one of its own.
        let cleanup = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
            runtime.block_on(async { execute_statement(&mut connect_database("postgres").await, statement).await });
        });
        if cleanup.join().is_err() {
            eprintln!("cannot drop test database {}", self.name);
        }
    }
}

/// Rebuilds the template if its comment is not the hash of the current migrations.
async fn prepare_template(connection: &mut PgConnection) -> String {
    let name = format!("{}_test_template", parse_database_url().path().trim_start_matches('/'));
    let mut hasher = DefaultHasher::new();
    MIGRATOR.iter().for_each(|migration| migration.checksum.hash(&mut hasher));
    let migrations_hash = hasher.finish().to_string();

    execute_statement(connection, format!("SELECT pg_advisory_lock({TEMPLATE_LOCK_ID})")).await;
    let comment: Option<Option<String>> =
        sqlx::query_scalar("SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1")
            .bind(&name)
            .fetch_optional(&mut *connection)
            .await
            .unwrap();
    if comment.flatten().as_ref() != Some(&migrations_hash) {
        execute_statement(connection, format!(r#"DROP DATABASE IF EXISTS "{name}" WITH (FORCE)"#)).await;
        execute_statement(connection, format!(r#"CREATE DATABASE "{name}""#)).await;
        let mut template_connection = connect_database(&name).await;
        MIGRATOR.run_direct(None, &mut template_connection, false).await.unwrap();
        template_connection.close().await.unwrap();
        execute_statement(connection, format!(r#"COMMENT ON DATABASE "{name}" IS '{migrations_hash}'"#)).await;
    }
    execute_statement(connection, format!("SELECT pg_advisory_unlock({TEMPLATE_LOCK_ID})")).await;
    name
}

fn parse_database_url() -> Url {
    get_database_url().parse().expect("DATABASE_URL is a URL")
}

fn build_database_url(database_name: &str) -> String {
    let mut url = parse_database_url();
    url.set_path(database_name);
    url.into()
}

/// Connects to another database on the server that `DATABASE_URL` names.
pub async fn connect_database(database_name: &str) -> PgConnection {
    PgConnection::connect(&build_database_url(database_name))
        .await
        .expect("cannot reach PostgreSQL; set DATABASE_URL to a server on which you can create databases")
}

async fn execute_statement(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await.unwrap();
}
