//! Sign-in by one-time code, sessions, and the extractors that enforce roles.

mod client_rate_limiter;
mod code_hasher;
mod code_mail;
mod codes;
mod extractors;
mod routes;
mod sessions;

pub use client_rate_limiter::ClientRateLimiter;
pub use code_hasher::CodeHasher;
pub use code_mail::send_code;
pub use codes::{CodePurpose, create_code, verify_code};
pub use extractors::{Member, Owner, SignedIn};
pub use routes::{SignInResponse, configure_routes};
pub use sessions::{SESSION_LIFETIME, TokenKeys, authenticate_token, create_session, delete_user_sessions};
