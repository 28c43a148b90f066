//! A PostgreSQL server of a test's own, which the test may crash.

use std::net::TcpListener;
use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::path::PathBuf;
use std::process::Command;

use tempfile::{NamedTempFile, TempDir};

/// PostgreSQL refuses to run as root.
const NOBODY_USER_ID: u32 = 65534;

pub struct PostgresCluster {
    pub url: String,
    directory: TempDir,
    port: u16,
}

#[track_caller]
fn run_command(command: &mut Command) -> String {
    let output = command.output().unwrap_or_else(|error| panic!("cannot run {command:?}: {error}"));
    assert!(output.status.success(), "{command:?}: {}", String::from_utf8_lossy(&output.stderr));
    String::from_utf8(output.stdout).unwrap()
}

fn build_tool_command(name: &str) -> Command {
    let directory = run_command(Command::new("pg_config").arg("--bindir"));
    Command::new(PathBuf::from(directory.trim()).join(name))
}

/// Returns the output of `pg_dump`.
pub fn dump_database(database_url: &str) -> String {
    run_command(build_tool_command("pg_dump").args(["--no-owner", database_url]))
}

impl PostgresCluster {
    /// Starts a new server, and restores a backup of `source_url` into it.
    pub fn restore_from(source_url: &str) -> Self {
        let directory = TempDir::new().unwrap();
        if directory.path().metadata().unwrap().uid() == 0 {
            chown(&directory, Some(NOBODY_USER_ID), None).unwrap();
        }
        let port = TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap().port();
        let cluster = Self { url: format!("postgres://postgres@127.0.0.1:{port}/postgres"), directory, port };
        let arguments = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"];
        run_command(cluster.build_server_command("initdb").args(arguments));
        cluster.start();

        let backup = NamedTempFile::new().unwrap();
        std::fs::write(&backup, dump_database(source_url)).unwrap();
        run_command(
            build_tool_command("psql").args(["--set=ON_ERROR_STOP=1", &cluster.url, "--file"]).arg(backup.path()),
        );
        cluster
    }

    pub fn start(&self) {
        let options = format!("-c port={} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''", self.port);
        run_command(self.build_server_command("pg_ctl").args(["start", "--log=server.log", "--options", &options]));
    }

    /// Stops without a checkpoint, so that the next start recovers from the write-ahead log.
    pub fn crash(&self) {
        run_command(&mut self.build_stop_command());
    }

    fn build_stop_command(&self) -> Command {
        let mut command = self.build_server_command("pg_ctl");
        command.args(["stop", "--mode=immediate"]);
        command
    }

    fn build_server_command(&self, name: &str) -> Command {
        let path = self.directory.path();
        let mut command = build_tool_command(name);
        command.uid(path.metadata().unwrap().uid()).current_dir(path).env("PGDATA", path.join("data"));
        command
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        // Fails only when the test ended with the server down.
        self.build_stop_command().output().ok();
    }
}
