//! A load as a broker posts it, and its rows in the database.

use std::collections::HashMap;

use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_event};

/// The last US time zone reaches midnight less than this long after UTC does.
const MAX_ZONE_LAG: SignedDuration = SignedDuration::from_hours(12);
const BATCH_SIZE: usize = 5_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "equipment", rename_all = "snake_case")]
pub enum Equipment {
    DryVan,
    Reefer,
    Flatbed,
}

/// Its fields are named as the columns of `loads`, which `save_postings` fills from JSON.
#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct Posting {
    pub id: String,
    pub reference: Option<String>,
    /// "City, ST".
    pub origin: String,
    pub origin_lat: f64,
    pub origin_lng: f64,
    pub destination: String,
    pub destination_lat: f64,
    pub destination_lng: f64,
    pub miles: i32,
    pub rate_cents: i64,
    pub equipment: Equipment,
    pub pickup_date: Date,
    pub weight_pounds: Option<i32>,
    pub broker_mc_number: String,
    pub broker_name: Option<String>,
    pub broker_phone: Option<String>,
}

#[derive(Default)]
pub struct SaveCounts {
    pub added_count: usize,
    pub changed_count: usize,
}

/// Inserts or updates `postings`, whose ids must be distinct, and tells open lists to refetch.
pub async fn save_postings(connection: &mut PgConnection, postings: &[Posting]) -> ApiResult<SaveCounts> {
    let mut counts = SaveCounts::default();
    for batch in postings.chunks(BATCH_SIZE) {
        let written_rows = sqlx::query_scalar!(
            r#"INSERT INTO loads SELECT * FROM jsonb_populate_recordset(NULL::loads, $1)
               ON CONFLICT (id) DO UPDATE SET
                   (reference, origin, origin_lat, origin_lng, destination, destination_lat, destination_lng,
                    miles, rate_cents, equipment, pickup_date, weight_pounds, broker_mc_number, broker_name,
                    broker_phone)
                 = (excluded.reference, excluded.origin, excluded.origin_lat, excluded.origin_lng,
                    excluded.destination, excluded.destination_lat, excluded.destination_lng, excluded.miles,
                    excluded.rate_cents, excluded.equipment, excluded.pickup_date, excluded.weight_pounds,
                    excluded.broker_mc_number, excluded.broker_name, excluded.broker_phone)
               WHERE loads IS DISTINCT FROM excluded
               RETURNING xmax = 0 AS "is_added!""#,
            Json(batch) as _,
        )
        .fetch_all(&mut *connection)
        .await?;
        let added_count = written_rows.iter().filter(|is_added| **is_added).count();
        counts.added_count += added_count;
        counts.changed_count += written_rows.len() - added_count;
    }
    if counts.added_count + counts.changed_count > 0 {
        publish_event(connection, Audience::Everyone, Topic::Loads).await?;
    }
    Ok(counts)
}

/// Maps each of `load_ids` that has a broker's phone number to that number.
pub async fn find_broker_phones(
    connection: &mut PgConnection,
    load_ids: &[String],
) -> ApiResult<HashMap<String, String>> {
    let query = sqlx::query!("SELECT id, broker_phone FROM loads WHERE id = ANY($1)", load_ids);
    Ok(query.fetch_all(connection).await?.into_iter().filter_map(|row| Some((row.id, row.broker_phone?))).collect())
}

/// Deletes the loads that no carrier can see any more.
pub async fn delete_expired_postings(connection: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    sqlx::query!("DELETE FROM loads WHERE pickup_date < $1", get_earliest_today(now).to_sqlx())
        .execute(connection)
        .await?;
    Ok(())
}

/// The earliest date that can still be today for a carrier.
pub(super) fn get_earliest_today(now: Timestamp) -> Date {
    TimeZone::UTC.to_datetime(now - MAX_ZONE_LAG).date()
}
