//! The production binary under load while its dependencies fail.
#![cfg(unix)]

mod outages;
mod postgres_cluster;
mod production_binary;
mod site;
mod workload;
