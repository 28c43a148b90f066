//! A fuel station, and its rows in the database.

use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use sqlx::{PgConnection, types::Json};

use crate::{
    error::ApiResult,
    events::{Audience, Topic, publish_event},
    geo::Coordinate,
};

/// An older price is stale: it is shown with its age, and never recommended.
const MAX_PRICE_AGE: SignedDuration = SignedDuration::from_hours(24);

/// Its fields are named as the columns of `fuel_stations`, which `save_stations` fills from JSON.
#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct FuelStation {
    pub id: String,
    pub name: String,
    pub address: Option<String>,
    pub city: String,
    pub state: String,
    pub lat: f64,
    pub lng: f64,
    pub is_location_approximate: bool,
    pub diesel_mills: i32,
    /// At most `diesel_mills`.
    pub card_diesel_mills: i32,
    pub amenities: Vec<String>,
    pub updated_at: Timestamp,
    /// The SHA-256 of the imported file that last set the prices.
    pub price_file_hash: Option<String>,
}

impl FuelStation {
    pub fn coordinate(&self) -> Coordinate {
        Coordinate { lat: self.lat, lng: self.lng }
    }

    pub fn has_fresh_price(&self, now: Timestamp) -> bool {
        now.duration_since(self.updated_at) <= MAX_PRICE_AGE
    }
}

pub async fn list_stations(connection: &mut PgConnection) -> ApiResult<Vec<FuelStation>> {
    Ok(sqlx::query_as!(
        FuelStation,
        "SELECT id, name, address, city, state, lat, lng, is_location_approximate, diesel_mills,
                card_diesel_mills, amenities, updated_at, price_file_hash
         FROM fuel_stations ORDER BY id"
    )
    .fetch_all(connection)
    .await?)
}

/// Inserts or replaces `stations`, whose ids must be distinct, and tells open maps to refetch.
pub async fn save_stations(connection: &mut PgConnection, stations: &[FuelStation]) -> ApiResult<()> {
    if stations.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO fuel_stations
         SELECT * FROM jsonb_populate_recordset(NULL::fuel_stations, $1)
         ON CONFLICT (id) DO UPDATE SET
             (name, address, city, state, lat, lng, is_location_approximate, diesel_mills,
              card_diesel_mills, amenities, updated_at, price_file_hash)
           = (excluded.name, excluded.address, excluded.city, excluded.state, excluded.lat,
              excluded.lng, excluded.is_location_approximate, excluded.diesel_mills,
              excluded.card_diesel_mills, excluded.amenities, excluded.updated_at,
              excluded.price_file_hash)",
        Json(stations) as _
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::Everyone, Topic::FuelStations).await
}
