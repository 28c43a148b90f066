//! The loads in memory. Profit depends on each user's truck and location, so no database index
//! can order by it.

use std::sync::Arc;

use futures_util::TryStreamExt;
use jiff::civil::Date;
use sqlx::PgConnection;

use super::posting::Equipment;
use super::profit::calculate_rate_per_mile_cents;
use crate::error::ApiResult;
use crate::geo::{Coordinate, RoadDestination};
use crate::revision_cache::RevisionCache;

pub struct IndexedLoad {
    pub id: Box<str>,
    pub destination: Coordinate,
    pub destination_state: Option<String>,
    pub miles: i32,
    pub rate_cents: i64,
    pub rate_per_mile_cents: i64,
    pub equipment: Equipment,
    pub pickup_date: Date,
}

pub struct Pickup {
    pub coordinate: Coordinate,
    /// `None` where the highway graph does not reach.
    pub road_destination: Option<RoadDestination>,
}

impl Pickup {
    pub fn new(coordinate: Coordinate) -> Self {
        Self { coordinate, road_destination: RoadDestination::find(coordinate) }
    }
}

/// The loads of one pickup city, which share their empty miles.
pub struct OriginGroup {
    pub pickup: Pickup,
    pub loads: Vec<IndexedLoad>,
}

#[derive(Default)]
pub struct LoadCache(RevisionCache<Vec<OriginGroup>>);

impl LoadCache {
    pub(super) async fn get_groups(&self, connection: &mut PgConnection) -> ApiResult<Arc<Vec<OriginGroup>>> {
        let revision = sqlx::query_scalar!("SELECT revision FROM load_revision").fetch_one(&mut *connection).await?;
        self.0.get_or_reload(revision, read_groups(connection)).await
    }
}

async fn read_groups(connection: &mut PgConnection) -> ApiResult<Vec<OriginGroup>> {
    let mut rows = sqlx::query!(
        "SELECT id, origin_lat, origin_lng, right(destination, 2) AS destination_state, destination_lat,
                destination_lng, miles, rate_cents, equipment, pickup_date
         FROM loads WHERE miles > 0 ORDER BY origin_lat, origin_lng"
    )
    .fetch(connection);
    let mut groups: Vec<OriginGroup> = Vec::new();
    while let Some(row) = rows.try_next().await? {
        let origin = Coordinate { lat: row.origin_lat, lng: row.origin_lng };
        let load = IndexedLoad {
            id: row.id.into(),
            destination: Coordinate { lat: row.destination_lat, lng: row.destination_lng },
            destination_state: row.destination_state,
            miles: row.miles,
            rate_cents: row.rate_cents,
            rate_per_mile_cents: calculate_rate_per_mile_cents(row.rate_cents, row.miles),
            equipment: row.equipment,
            pickup_date: row.pickup_date.into(),
        };
        match groups.last_mut() {
            Some(group) if group.pickup.coordinate == origin => group.loads.push(load),
            _ => groups.push(OriginGroup { pickup: Pickup::new(origin), loads: vec![load] }),
        }
    }
    Ok(groups)
}
