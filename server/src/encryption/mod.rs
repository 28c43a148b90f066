//! Encryption at rest, and the rotation of its key.

mod cipher;
mod command;
mod rotation;

pub use cipher::Cipher;
pub use command::{RotateKeyArguments, run_rotate_key_command};
pub use rotation::{ENCRYPTED_COLUMNS, RotationReport, reencrypt_stored_values};
