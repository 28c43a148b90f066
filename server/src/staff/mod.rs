//! Staff accounts and their sessions. Signing in takes an e-mail code and then a TOTP code.

mod accounts;
mod command;
mod sessions;
mod totp;

pub use accounts::{StaffUser, check_encryption_key, create_staff_user, deactivate_staff_user, list_staff_users};
pub use command::{CreateStaffUserArguments, run_create_staff_user_command};
pub use sessions::{delete_session, find_session, send_sign_in_code, set_session_flash, start_session};
pub use totp::complete_sign_in;
