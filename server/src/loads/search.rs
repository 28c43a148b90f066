//! Filters and ranks the loads in memory, and then reads one page of them from the database.

use std::collections::{BinaryHeap, HashSet};

use sqlx::PgConnection;

use super::index::{IndexedLoad, LoadCache, OriginGroup};
use super::query::{DestinationArea, LoadFilters, Viewer};
use super::response::{Load, find_loads};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

const MAX_BATCH_SIZE: usize = 2_000;

/// Profit in cents, then id. The list is in descending order.
type SortKey<'a> = (i64, &'a str);

struct Criteria<'a> {
    viewer: &'a Viewer,
    filters: &'a LoadFilters,
    destination: DestinationArea,
    saved_ids: Option<HashSet<String>>,
}

pub async fn search_loads(
    connection: &mut PgConnection,
    cache: &LoadCache,
    viewer: &Viewer,
    filters: &LoadFilters,
    page: &PageQuery,
) -> ApiResult<Page<Load>> {
    let cursor: Option<(i64, String)> = page.decode_cursor()?;
    let criteria = Criteria {
        viewer,
        filters,
        destination: DestinationArea::parse(filters.destination.as_deref())?,
        saved_ids: if filters.saved_only { Some(list_saved_ids(connection, viewer).await?) } else { None },
    };
    let groups = cache.get_groups(connection).await?;
    let mut ranking: BinaryHeap<SortKey> = groups
        .iter()
        .flat_map(|group| criteria.list_sort_keys(group))
        .filter(|key| cursor.as_ref().is_none_or(|(profit_cents, id)| *key < (*profit_cents, id)))
        .collect();

    // Approval is read from the database, so `factorable_only` can need more than one batch.
    let row_limit = page.get_row_limit() as usize;
    let mut batch_size = row_limit;
    let mut loads = Vec::new();
    while loads.len() < row_limit && !ranking.is_empty() {
        let ids: Vec<&str> = std::iter::from_fn(|| ranking.pop()).take(batch_size).map(|(_, id)| id).collect();
        loads.extend(find_loads(connection, viewer, &ids, filters.factorable_only, row_limit - loads.len()).await?);
        batch_size = MAX_BATCH_SIZE.min(batch_size * 2);
    }
    Ok(page.build_page(loads, |load| (load.estimate.profit_cents, load.id.clone())))
}

async fn list_saved_ids(connection: &mut PgConnection, viewer: &Viewer) -> ApiResult<HashSet<String>> {
    let ids = sqlx::query_scalar!("SELECT load_id FROM saved_loads WHERE user_id = $1", viewer.user_id)
        .fetch_all(connection)
        .await?;
    Ok(ids.into_iter().collect())
}

impl Criteria<'_> {
    fn list_sort_keys<'a>(&self, group: &'a OriginGroup) -> impl Iterator<Item = SortKey<'a>> {
        let empty_miles = self.viewer.calculate_empty_miles(&group.pickup);
        let is_too_far = empty_miles.zip(self.filters.radius_miles).is_some_and(|(miles, max)| miles > max.into());
        let loads = if is_too_far { &[] } else { group.loads.as_slice() };
        loads.iter().filter(|load| self.is_match(load)).map(move |load| {
            (self.viewer.costs.estimate_profit(load.rate_cents, load.miles, empty_miles).profit_cents, &*load.id)
        })
    }

    fn is_match(&self, load: &IndexedLoad) -> bool {
        load.pickup_date >= self.viewer.today
            && self.filters.equipment.is_none_or(|equipment| load.equipment == equipment)
            && self.filters.min_rate_per_mile_cents.is_none_or(|cents| load.rate_per_mile_cents >= cents.into())
            && self.saved_ids.as_ref().is_none_or(|ids| ids.contains(&*load.id))
            && self.destination.contains(load)
    }
}
