//! Checks the form of a draft's fields. The business rules are in `blockers`, and apply only at submission.

use std::ops::RangeInclusive;

use jiff::civil::Date;
use uuid::Uuid;

use super::charges::sum_charges;
use super::{Charge, DraftFields, InvoiceRecord};
use crate::error::{ApiResult, FieldErrors};
use crate::typed_values::{ParseResult, normalize_load_reference, parse_line, parse_optional};

const MAX_NUMBER_LENGTH: usize = 40;
const MAX_LOAD_REF_LENGTH: usize = 64;
const MAX_DESCRIPTION_LENGTH: usize = 80;
const MAX_CHARGE_COUNT: usize = 20;
const MAX_DOCUMENT_COUNT: usize = 20;
/// Wider than the factoring limits, because a carrier can bill any draft itself.
const DRAFT_AMOUNT_CENTS: RangeInclusive<i64> = 0..=99_999_999_999;
const DRAFT_YEARS: RangeInclusive<i16> = 2000..=2099;

/// A draft's fields in their stored form.
#[derive(Debug, PartialEq, Eq)]
pub(super) struct DraftContent {
    pub debtor_id: Option<Uuid>,
    pub number: Option<String>,
    pub load_ref: Option<String>,
    pub amount_cents: Option<i64>,
    pub invoice_date: Date,
    pub charges: Vec<Charge>,
    /// Sorted, without duplicates.
    pub document_ids: Vec<Uuid>,
}

impl From<&InvoiceRecord> for DraftContent {
    fn from(record: &InvoiceRecord) -> Self {
        Self {
            debtor_id: record.debtor.as_ref().map(|debtor| debtor.id),
            number: record.number.clone(),
            load_ref: record.load_ref.clone(),
            amount_cents: record.amount_cents,
            invoice_date: record.invoice_date,
            charges: record.charges.clone(),
            document_ids: record.document_ids.clone(),
        }
    }
}

pub(super) fn parse_draft_fields(fields: &DraftFields, default_date: Date) -> ApiResult<DraftContent> {
    let mut errors = FieldErrors::default();
    let number = parse_optional(fields.number.as_deref(), |text| parse_line(text, MAX_NUMBER_LENGTH));
    let load_ref = parse_optional(fields.load_ref.as_deref(), parse_load_ref);
    let charges = errors.check("charges", parse_charges(&fields.charges)).unwrap_or_default();
    let content = DraftContent {
        debtor_id: fields.debtor_id,
        number: errors.check("number", number).flatten(),
        load_ref: errors.check("loadRef", load_ref).flatten(),
        amount_cents: errors.check("amountCents", resolve_amount(fields.amount_cents, &charges)).flatten(),
        invoice_date: fields.invoice_date.unwrap_or(default_date),
        charges,
        document_ids: errors.check("documentIds", parse_document_ids(&fields.document_ids)).unwrap_or_default(),
    };
    if !DRAFT_YEARS.contains(&content.invoice_date.year()) {
        errors.add("invoiceDate", "date_invalid");
    }
    errors.into_result().map(|()| content)
}

fn parse_load_ref(text: &str) -> ParseResult<String> {
    let load_ref = parse_line(text, MAX_LOAD_REF_LENGTH)?;
    if normalize_load_reference(&load_ref).is_empty() { Err("text_invalid") } else { Ok(load_ref) }
}

fn parse_amount(amount_cents: i64) -> ParseResult<i64> {
    DRAFT_AMOUNT_CENTS.contains(&amount_cents).then_some(amount_cents).ok_or("amount_invalid")
}

fn parse_charges(charges: &[Charge]) -> ParseResult<Vec<Charge>> {
    if charges.len() > MAX_CHARGE_COUNT {
        return Err("too_many_charges");
    }
    charges
        .iter()
        .map(|charge| {
            Ok(Charge {
                kind: charge.kind,
                amount_cents: parse_amount(charge.amount_cents)?,
                description: parse_optional(charge.description.as_deref(), |text| {
                    parse_line(text, MAX_DESCRIPTION_LENGTH)
                })?,
            })
        })
        .collect()
}

/// Charge lines decide the amount. Lines that add up to less than zero leave the draft without one.
fn resolve_amount(amount_cents: Option<i64>, charges: &[Charge]) -> ParseResult<Option<i64>> {
    if charges.is_empty() {
        return amount_cents.map(parse_amount).transpose();
    }
    let total_cents = sum_charges(charges);
    if amount_cents.is_some_and(|amount_cents| amount_cents != total_cents) {
        return Err("amount_differs_from_charges");
    }
    (total_cents >= 0).then(|| parse_amount(total_cents)).transpose()
}

fn parse_document_ids(document_ids: &[Uuid]) -> ParseResult<Vec<Uuid>> {
    let mut document_ids = document_ids.to_vec();
    document_ids.sort_unstable();
    document_ids.dedup();
    if document_ids.len() > MAX_DOCUMENT_COUNT { Err("too_many_documents") } else { Ok(document_ids) }
}
