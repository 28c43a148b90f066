//! Stand-ins, fixtures and the test server. The tests, the dev entry and the benchmark use this
//! crate; the production binary does not.

pub mod fixtures;
pub mod samples;
pub mod stand_ins;

mod server_process;
mod test_app;
mod test_console;
mod test_database;
mod test_response;
mod test_socket;

pub use server_process::{Installation, ServerProcess};
pub use test_app::{TestApp, TestCarrier, TestUser};
pub use test_console::{ConsoleResponse, TestConsole};
pub use test_database::{TestDatabase, connect_database, get_database_url};
pub use test_response::TestResponse;
pub use test_socket::TestSocket;

/// A property test configuration with a fixed seed, so that every run tries the same cases.
pub fn create_proptest_config(case_count: u32) -> proptest::test_runner::Config {
    proptest::test_runner::Config {
        cases: case_count,
        rng_seed: proptest::test_runner::RngSeed::Fixed(2027),
        failure_persistence: None,
        ..Default::default()
    }
}
