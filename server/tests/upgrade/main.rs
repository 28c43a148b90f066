//! A database written by version 0.1.0, migrated to the current schema.

mod key_rotation;
mod open_work;
mod release;
mod stored_data;
