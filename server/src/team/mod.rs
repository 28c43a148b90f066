//! A carrier's drivers, and how users join and leave.

mod invitations;
mod members;
mod routes;

pub use invitations::accept_invitation;
pub use members::{delete_user, detach_user};
pub use routes::configure_routes;
