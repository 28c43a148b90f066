//! Fuel cards: their controls, the processor's events, statements, repayments and tax records.
//!
//! Every change takes the carrier's row lock first, so the changes of one carrier are serial and
//! those of different carriers never wait for each other.

mod authorization;
mod card;
mod card_event;
mod card_routes;
mod credit;
mod decision;
mod discrepancies;
mod ifta;
mod issuing;
mod mail;
mod overview;
mod owner_actions;
mod purchase;
mod savings;
mod settlement;
mod signature;
mod statement;
mod statement_import;
mod statement_row;
mod transaction_routes;
mod transactions;
mod webhook;

use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub use authorization::{AuthorizationResponse, Refusal, authorize_purchase, expire_holds};
pub use card::{CardStatus, lock_carrier_cards, release_user_card};
pub use card_event::{Authorization, CardEvent, Completion};
pub use credit::{
    FuelAccount, Repayment, get_fuel_account, list_repayments, record_repayment, reverse_repayment, set_credit_limit,
};
pub use decision::{DeclineReason, SpendingControls};
pub use discrepancies::find_discrepancies;
pub use issuing::{IssuedCard, close_card, issue_card};
pub use overview::{FuelCard, list_cards};
pub use owner_actions::{Assignment, CardRequest, request_card, set_card_locked};
pub use purchase::{Merchant, Product, ProductLine, Purchase, VendorInvoice, calculate_fuel_cents};
pub use settlement::apply_completion;
pub use signature::{WebhookMessage, WebhookSecret};
pub use statement::{StatementEntry, assign_statement_entry, dismiss_statement_entry};
pub use statement_import::import_card_transactions;
pub use transactions::{FuelTransaction, TransactionFilter, TransactionStatus, list_transactions};

use crate::auth::Member;
use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_event};

/// The cards that a caller may see: all of a carrier's, or only those assigned to one driver.
#[derive(Clone, Copy, Debug)]
pub struct CardScope {
    carrier_id: Uuid,
    driver_id: Option<Uuid>,
}

impl CardScope {
    pub fn for_carrier(carrier_id: Uuid) -> Self {
        Self { carrier_id, driver_id: None }
    }
}

impl From<Member> for CardScope {
    fn from(member: Member) -> Self {
        Self { carrier_id: member.carrier_id, driver_id: (!member.is_owner()).then_some(member.user_id) }
    }
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(webhook::receive_card_event)
        .configure(card_routes::configure_routes)
        .configure(transaction_routes::configure_routes);
}

async fn publish_change(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<()> {
    publish_event(connection, Audience::Carrier(carrier_id), Topic::FuelCards).await
}
