//! Errors, jobs, mail and live updates.

mod errors;
mod events;
mod jobs;
mod notifications;
mod smtp;
mod startup;
