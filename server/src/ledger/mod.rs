//! The append-only double-entry ledger. No other module writes its tables.
//!
//! PostgreSQL rejects an unbalanced transaction and any change to a posted one. Lock the carrier
//! row before posting for a carrier.

mod account;
mod balances;
mod fuel;
mod posting;

pub use account::Account;
pub use balances::{AccountBalance, CarrierBalances, get_carrier_balances, list_account_balances};
pub use fuel::{FuelMovement, post_fuel_movement};
pub use posting::{Entry, Posting, TransactionKind, post_transaction};
