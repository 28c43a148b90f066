use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::document::create_not_found_error;
use super::rate_confirmation::RateConfirmation;
use crate::auth::Owner;
use crate::debtors::{Debtor, find_matching_debtor};
use crate::error::ApiResult;
use crate::invoices::Charge;

/// What a rate confirmation says. Each field is null when in doubt.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentSuggestions {
    #[schema(required)]
    pub debtor_name: Option<String>,
    #[schema(required)]
    pub debtor_id: Option<Uuid>,
    #[schema(required)]
    pub load_ref: Option<String>,
    #[schema(required)]
    pub amount_cents: Option<i64>,
    /// Two or more lines that add up to `amountCents`.
    #[schema(required)]
    pub charges: Option<Vec<Charge>>,
    /// "City, ST".
    #[schema(required)]
    pub origin: Option<String>,
    #[schema(required)]
    pub destination: Option<String>,
}

/// Matches the broker that was read to a debtor that the carrier can see.
pub async fn build_suggestions(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    reading: RateConfirmation,
) -> ApiResult<DocumentSuggestions> {
    let debtor = match_debtor(connection, carrier_id, &reading).await?;
    Ok(DocumentSuggestions {
        debtor_id: debtor.as_ref().map(|debtor| debtor.id),
        debtor_name: debtor.map(|debtor| debtor.name).or(reading.broker_name),
        load_ref: reading.load_ref,
        amount_cents: reading.amount_cents,
        charges: reading.charges,
        origin: reading.origin,
        destination: reading.destination,
    })
}

async fn match_debtor(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    reading: &RateConfirmation,
) -> ApiResult<Option<Debtor>> {
    let (mc_number, name) = (reading.broker_mc_number.as_deref(), reading.broker_name.as_deref());
    if mc_number.is_some() || name.is_some() {
        return find_matching_debtor(connection, carrier_id, mc_number, name).await;
    }
    let mut debtors = Vec::new();
    for name in &reading.possible_broker_names {
        debtors.extend(find_matching_debtor(connection, carrier_id, None, Some(name)).await?);
    }
    Ok(debtors.pop().filter(|_| debtors.is_empty()))
}

pub async fn get_suggestions(
    connection: &mut PgConnection,
    owner: Owner,
    document_id: Uuid,
) -> ApiResult<DocumentSuggestions> {
    find_suggestions(connection, owner.carrier_id, &[document_id])
        .await?
        .remove(&document_id)
        .ok_or_else(|| create_not_found_error(document_id))
}

/// Returns an entry for each of the carrier's documents in `document_ids`. Every field is `None`
/// unless the document is tagged as a rate confirmation.
pub async fn find_suggestions(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    document_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, DocumentSuggestions>> {
    let rows = sqlx::query!(
        r#"SELECT id, type = 'rate_confirmation' AS "is_rate_confirmation!", suggested_debtor_name,
                  suggested_debtor_id, suggested_load_ref, suggested_amount_cents, suggested_origin,
                  suggested_destination, suggested_charges AS "suggested_charges: Json<Vec<Charge>>"
           FROM documents WHERE id = ANY($1) AND carrier_id = $2"#,
        document_ids,
        carrier_id,
    )
    .fetch_all(connection)
    .await?;
    let entries = rows.into_iter().map(|row| {
        let suggestions = row.is_rate_confirmation.then(|| DocumentSuggestions {
            debtor_name: row.suggested_debtor_name,
            debtor_id: row.suggested_debtor_id,
            load_ref: row.suggested_load_ref,
            amount_cents: row.suggested_amount_cents,
            charges: row.suggested_charges.map(|Json(charges)| charges),
            origin: row.suggested_origin,
            destination: row.suggested_destination,
        });
        (row.id, suggestions.unwrap_or_default())
    });
    Ok(entries.collect())
}
