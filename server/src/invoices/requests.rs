use jiff::civil::Date;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Charge, InvoiceStatus};

/// A draft's content. Every field is optional, because a draft may be incomplete.
#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(default, rename_all = "camelCase")]
pub struct DraftFields {
    pub debtor_id: Option<Uuid>,
    pub number: Option<String>,
    pub load_ref: Option<String>,
    /// With `charges`, it must be omitted or equal their total.
    pub amount_cents: Option<i64>,
    /// Defaults to today in the carrier's time zone.
    #[schema(value_type = Option<String>, format = Date)]
    pub invoice_date: Option<Date>,
    pub charges: Vec<Charge>,
    pub document_ids: Vec<Uuid>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct CreateInvoiceRequest {
    /// Makes the request idempotent: a repeat returns the stored invoice.
    pub id: Option<Uuid>,
    #[serde(flatten)]
    pub fields: DraftFields,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct UpdateInvoiceRequest {
    /// The version that the edit was made on.
    pub version: i32,
    #[serde(flatten)]
    pub fields: DraftFields,
}

/// What the owner saw in the preview. A value that no longer holds refuses the submission.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(default, rename_all = "camelCase")]
pub struct SubmitRequest {
    pub version: Option<i32>,
    pub advance_rate_bps: Option<i32>,
    pub fee_rate_bps: Option<i32>,
    /// Repays the fuel card balance from this invoice's advance.
    pub pays_fuel_balance: bool,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitBatchRequest {
    pub items: Vec<SubmitBatchItem>,
    pub advance_rate_bps: Option<i32>,
    pub fee_rate_bps: Option<i32>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitBatchItem {
    pub id: Uuid,
    pub version: Option<i32>,
    #[serde(default)]
    pub pays_fuel_balance: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BillingAction {
    MarkShared,
    MarkSent,
    MarkPaid,
    MarkUnpaid,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct BillingRequest {
    pub action: BillingAction,
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InvoiceListQuery {
    #[param(inline)]
    pub status: Option<InvoiceStatus>,
    /// Part of an invoice number, a load reference or a debtor's name.
    pub q: Option<String>,
}
