//! The imports module.
