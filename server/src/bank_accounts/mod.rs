//! The bank account that receives a carrier's payouts. It is entered only in the hosted form.

mod form;
mod form_text;
mod links;
mod routes;
mod store;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use form::configure_form_routes;
pub use routes::configure_routes;
pub use store::{
    BankNumbers, NewBankAccount, disable_bank_account, find_current_bank_account, get_bank_account,
    replace_bank_account, reveal_bank_numbers, verify_bank_account,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bank_account_status", rename_all = "snake_case")]
pub enum BankAccountStatus {
    Unverified,
    Verified,
    /// The bank returned a payout because the account is closed or does not exist.
    Disabled,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bank_account_type", rename_all = "snake_case")]
pub enum BankAccountType {
    #[default]
    Checking,
    Savings,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "bank_holder_type", rename_all = "snake_case")]
pub enum BankHolderType {
    #[default]
    Business,
    Personal,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccount {
    pub id: Uuid,
    #[serde(skip)]
    pub carrier_id: Uuid,
    pub holder_name: String,
    pub holder_type: BankHolderType,
    pub account_type: BankAccountType,
    pub last4: String,
    pub status: BankAccountStatus,
}
