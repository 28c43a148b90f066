//! Purchases from a card program's statement, and the staff queue of those that fit no single card.

use std::collections::HashSet;

use jiff::Timestamp;
use jiff::civil::DateTime;
use jiff::tz::TimeZone;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::card::get_card_for_update;
use super::credit::publish_balance_change;
use super::purchase::MAX_TEXT_LENGTH;
use super::settlement::{ChargedCard, record_statement_purchase};
use super::{Merchant, ProductLine, Purchase, VendorInvoice};
use crate::audit::{Actor, record_audit};
use crate::carriers::{load_time_zone, lock_carrier};
use crate::error::{ApiError, ApiResult};
use crate::payouts::lock_carriers;
use crate::typed_values::parse_line;

/// The rows of a statement that share a card, a date, a station and an invoice number.
#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StatementEntry {
    pub last4: String,
    /// Read in the carrier's time zone.
    pub local_time: DateTime,
    pub invoice: VendorInvoice,
    pub merchant: Merchant,
    pub truck_unit: Option<String>,
    pub driver_name: Option<String>,
    /// Negative for a credit.
    pub total_cents: i64,
    pub lines: Vec<ProductLine>,
}

pub(super) enum EntryOutcome {
    Added,
    /// The purchase was imported before, or arrived as an event, with this total.
    Known {
        total_cents: i64,
    },
    /// The entry waits for staff, because this many cards have its last four digits. With one, that card was closed.
    Queued {
        card_count: usize,
    },
}

/// A card that has the last four digits of an entry.
struct MatchingCard {
    id: Uuid,
    carrier_id: Uuid,
    last4: String,
    time_zone: String,
    /// The day after it was closed, which allows for any time zone.
    last_purchase_date: Option<jiff_sqlx::Date>,
}

impl MatchingCard {
    /// A later purchase was made with another card that has the same digits. A refund can come at any time.
    fn accepts_entry(&self, entry: &StatementEntry) -> bool {
        entry.total_cents < 0 || self.last_purchase_date.is_none_or(|date| entry.invoice.date <= date.to_jiff())
    }
}

/// Records each entry on the one card that has its last four digits, or else queues it.
/// Returns the outcomes in the order of `entries`.
pub(super) async fn record_entries(
    connection: &mut PgConnection,
    now: Timestamp,
    file_name: &str,
    entries: &[&StatementEntry],
) -> ApiResult<Vec<EntryOutcome>> {
    let all_cards = list_matching_cards(connection, entries).await?;
    let cards_by_entry: Vec<Vec<&MatchingCard>> =
        entries.iter().map(|entry| all_cards.iter().filter(|card| card.last4 == entry.last4).collect()).collect();
    let only_cards: Vec<_> = std::iter::zip(entries, &cards_by_entry)
        .map(|(entry, cards)| cards.first().copied().filter(|card| cards.len() == 1 && card.accepts_entry(entry)))
        .collect();

    // Entries are locked before carriers, as in `assign_statement_entry`.
    let known_totals_cents = store_entries(connection, now, file_name, entries, &only_cards).await?;
    let carrier_ids: Vec<Uuid> = only_cards.iter().flatten().map(|card| card.carrier_id).collect();
    lock_carriers(connection, &carrier_ids).await?;

    let mut outcomes = Vec::new();
    let mut billed_carrier_ids = HashSet::new();
    for (index, &entry) in entries.iter().enumerate() {
        outcomes.push(match (known_totals_cents[index], only_cards[index]) {
            (Some(total_cents), _) => EntryOutcome::Known { total_cents },
            (None, None) => EntryOutcome::Queued { card_count: cards_by_entry[index].len() },
            (None, Some(&MatchingCard { id, carrier_id, ref time_zone, .. })) => {
                billed_carrier_ids.insert(carrier_id);
                let card = ChargedCard { id, carrier_id };
                charge_card(connection, now, card, &load_time_zone(time_zone)?, entry.clone()).await?
            }
        });
    }
    for carrier_id in billed_carrier_ids {
        publish_balance_change(connection, carrier_id).await?;
    }
    Ok(outcomes)
}

async fn list_matching_cards(
    connection: &mut PgConnection,
    entries: &[&StatementEntry],
) -> ApiResult<Vec<MatchingCard>> {
    let digits: Vec<&str> = entries.iter().map(|entry| entry.last4.as_str()).collect();
    Ok(sqlx::query_as!(
        MatchingCard,
        r#"SELECT id, carrier_id, last4 AS "last4!", closed_at::date + 1 AS last_purchase_date,
                  (SELECT time_zone FROM carriers WHERE id = card.carrier_id) AS "time_zone!"
           FROM fuel_cards card WHERE last4 = ANY($1)"#,
        &digits as &[&str],
    )
    .fetch_all(connection)
    .await?)
}

/// Inserts the entries that are new, each resolved if it has a card. Returns for each entry `None`,
/// or the total with which it was stored before.
async fn store_entries(
    connection: &mut PgConnection,
    now: Timestamp,
    file_name: &str,
    entries: &[&StatementEntry],
    cards: &[Option<&MatchingCard>],
) -> ApiResult<Vec<Option<i64>>> {
    let mut known_totals_cents = Vec::new();
    for (entry, card) in entries.iter().zip(cards) {
        let entry_id = Uuid::now_v7();
        // The update changes nothing; it makes RETURNING give an existing row.
        let stored = sqlx::query!(
            "INSERT INTO card_statement_entries AS stored
                 (id, last4, invoice_date, invoice_number, total_cents, entry, file_name, imported_at, resolved_at,
                  card_id, station_name)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
             ON CONFLICT (last4, invoice_date, invoice_number, lower(station_name), (total_cents < 0))
             DO UPDATE SET file_name = stored.file_name
             RETURNING id, total_cents",
            entry_id,
            entry.last4,
            entry.invoice.date.to_sqlx(),
            entry.invoice.normalize_number(),
            entry.total_cents,
            json!(entry),
            file_name,
            now.to_sqlx(),
            card.map(|_| now.to_sqlx()),
            card.map(|card| card.id),
            entry.merchant.name,
        )
        .fetch_one(&mut *connection)
        .await?;
        known_totals_cents.push((stored.id != entry_id).then_some(stored.total_cents));
    }
    Ok(known_totals_cents)
}

/// The caller holds the carrier's lock, and publishes the change.
async fn charge_card(
    connection: &mut PgConnection,
    now: Timestamp,
    card: ChargedCard,
    time_zone: &TimeZone,
    entry: StatementEntry,
) -> ApiResult<EntryOutcome> {
    let purchase = Purchase {
        occurred_at: time_zone.to_timestamp(entry.local_time).map_err(ApiError::internal)?.min(now),
        merchant: entry.merchant,
        invoice: entry.invoice,
        total_cents: entry.total_cents,
        lines: entry.lines,
    };
    let known_total_cents = record_statement_purchase(connection, now, card, purchase).await?;
    Ok(known_total_cents.map_or(EntryOutcome::Added, |total_cents| EntryOutcome::Known { total_cents }))
}

/// Puts a queued entry on the card that staff chose, which must have the entry's last four digits.
/// Returns false when the card already had the purchase, so that nothing was billed.
pub async fn assign_statement_entry(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    entry_id: Uuid,
    card_id: Uuid,
) -> ApiResult<bool> {
    let entry = resolve_entry(connection, now, entry_id).await?;
    let card = get_card_for_update(connection, None, card_id).await?;
    if card.last4.as_ref() != Some(&entry.last4) {
        let message = format!("card {card_id} does not end in {}", entry.last4);
        return Err(ApiError::unprocessable("card_last4_mismatch", message));
    }
    sqlx::query!("UPDATE card_statement_entries SET card_id = $2 WHERE id = $1", entry_id, card_id)
        .execute(&mut *connection)
        .await?;
    record_audit(connection, now, actor, "statement_entry.assigned", entry_id, json!({ "cardId": card_id })).await?;
    let time_zone = lock_carrier(connection, card.carrier_id).await?.time_zone;
    let card = ChargedCard { id: card.id, carrier_id: card.carrier_id };
    let outcome = charge_card(connection, now, card, &time_zone, entry).await?;
    publish_balance_change(connection, card.carrier_id).await?;
    Ok(matches!(outcome, EntryOutcome::Added))
}

/// Takes an entry out of the queue without billing anyone.
pub async fn dismiss_statement_entry(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    entry_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let reason = parse_line(reason, MAX_TEXT_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    resolve_entry(connection, now, entry_id).await?;
    record_audit(connection, now, actor, "statement_entry.dismissed", entry_id, json!({ "reason": reason })).await
}

async fn resolve_entry(connection: &mut PgConnection, now: Timestamp, entry_id: Uuid) -> ApiResult<StatementEntry> {
    sqlx::query_scalar!(
        r#"UPDATE card_statement_entries SET resolved_at = $2 WHERE id = $1 AND resolved_at IS NULL
           RETURNING entry AS "entry: Json<StatementEntry>""#,
        entry_id,
        now.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?
    .map(|entry| entry.0)
    .ok_or_else(|| ApiError::conflict("entry_not_queued", format!("statement entry {entry_id} is not in the queue")))
}
