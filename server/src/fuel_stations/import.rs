//! `milecairn import stations`: applies a price file to the stations.

use std::collections::{BTreeMap, HashMap};

use jiff::{SignedDuration, Timestamp, civil::Date};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use super::{
    price_row::{CITY, COLUMNS, EFFECTIVE_DATE, PriceRow, parse_price_row},
    station::{FuelStation, list_stations, save_stations},
};
use crate::{
    error::ApiResult,
    geo::{City, find_city},
    imports::ImportRun,
    table_reader::{CellError, Row},
};

/// Chains send their prices the evening before, and on Friday for the weekend.
const MAX_LEAD_DAYS: i64 = 4;
const MIN_EFFECTIVE_YEAR: i16 = 2000;
/// For the date of a station that the city table does not know.
const DEFAULT_TIME_ZONE: &str = "America/Chicago";

struct PriceFile {
    hash: String,
    /// The date above the header, for rows without their own.
    title_date: Option<Date>,
    imported_at: Timestamp,
}

pub async fn import_stations(connection: &mut PgConnection, run: &mut ImportRun<'_>) -> ApiResult<()> {
    let table = run.read_table(COLUMNS).await?;
    let file = PriceFile {
        hash: hex::encode(Sha256::digest(run.bytes())),
        title_date: table.find_title_date(EFFECTIVE_DATE.name),
        // PostgreSQL would round the nanoseconds, and the stored time would differ from this one.
        imported_at: Timestamp::from_second(run.now.as_second()).unwrap_or(run.now),
    };
    let known_stations: HashMap<String, FuelStation> =
        (list_stations(connection).await?.into_iter()).map(|station| (station.id.clone(), station)).collect();

    let mut stations_by_id = BTreeMap::new();
    let mut repeated_count = 0;
    for row in table.rows() {
        match build_station(&row, &file, &known_stations) {
            Ok(station) => {
                let id = station.id.clone();
                if let Some((row_number, _)) = stations_by_id.insert(id, (row.number(), station)) {
                    repeated_count += 1;
                    let cause = format!("The station is repeated in row {}, which replaces this one", row.number());
                    run.skip_row(row_number, cause);
                }
            }
            Err(error) => run.skip_row(row.number(), error),
        }
    }

    if repeated_count > 0 {
        run.add_note(format!("Rows replaced by a later row of the same station: {repeated_count}"));
    }
    let stations = stations_by_id.into_values().map(|(_, station)| station);
    let changed_stations = record_changes(run, stations, &known_stations);
    save_stations(connection, &changed_stations).await
}

/// Reports each of `stations`, and returns those that are new or differ from the one on file.
fn record_changes(
    run: &mut ImportRun,
    stations: impl Iterator<Item = FuelStation>,
    known_stations: &HashMap<String, FuelStation>,
) -> Vec<FuelStation> {
    let mut changed_stations = Vec::new();
    let mut approximate_count = 0;
    for station in stations {
        approximate_count += usize::from(station.is_location_approximate);
        match known_stations.get(&station.id) {
            Some(known) if is_unchanged(known, &station) => {
                run.record_unchanged(1);
                continue;
            }
            Some(_) => run.record_changed(1),
            None => run.record_added(1),
        }
        changed_stations.push(station);
    }
    if approximate_count > 0 {
        run.add_note(format!("Stations without coordinates, placed at their city's center: {approximate_count}"));
    }
    changed_stations
}

fn is_unchanged(known: &FuelStation, imported: &FuelStation) -> bool {
    *known == FuelStation { price_file_hash: known.price_file_hash.clone(), ..imported.clone() }
}

/// What the row does not give is kept from the station on file.
fn build_station(
    row: &Row,
    file: &PriceFile,
    known_stations: &HashMap<String, FuelStation>,
) -> Result<FuelStation, CellError> {
    let price_row = parse_price_row(row)?;
    let known = known_stations.get(&price_row.id);
    let city = find_city(price_row.city, price_row.state);

    let exact_coordinate =
        price_row.coordinate.or(known.filter(|known| !known.is_location_approximate).map(FuelStation::coordinate));
    let coordinate = exact_coordinate
        .or(city.map(|city| city.coordinate))
        .ok_or_else(|| row.reject(&CITY, "is not a known city, and the row has no coordinates"))?;

    let updated_at = match known {
        Some(known) if known.price_file_hash.as_ref() == Some(&file.hash) => known.updated_at,
        _ => calculate_price_time(row, &price_row, city, file)?,
    };
    if known.is_some_and(|known| known.updated_at > updated_at) {
        return Err(row.reject(&EFFECTIVE_DATE, "is before that of the price on file"));
    }

    Ok(FuelStation {
        id: price_row.id,
        name: (price_row.name.map(str::to_owned))
            .or(known.map(|known| known.name.clone()))
            .unwrap_or(price_row.default_name),
        address: price_row.address.map(str::to_owned).or(known.and_then(|known| known.address.clone())),
        city: city.map_or(price_row.city, |city| city.name).to_owned(),
        state: price_row.state.to_owned(),
        lat: coordinate.lat,
        lng: coordinate.lng,
        is_location_approximate: exact_coordinate.is_none(),
        diesel_mills: price_row.diesel_mills,
        card_diesel_mills: price_row.card_diesel_mills,
        amenities: (price_row.amenities.or(known.map(|known| known.amenities.clone()))).unwrap_or_default(),
        updated_at,
        price_file_hash: Some(file.hash.clone()),
    })
}

/// A dated price takes effect at midnight at the station; an undated or early one when imported.
fn calculate_price_time(
    row: &Row,
    price_row: &PriceRow,
    city: Option<&City>,
    file: &PriceFile,
) -> Result<Timestamp, CellError> {
    let Some(date) = price_row.effective_date.or(file.title_date) else {
        return Ok(file.imported_at);
    };
    let latest_start = file.imported_at + SignedDuration::from_hours(MAX_LEAD_DAYS * 24);
    date.in_tz(city.map_or(DEFAULT_TIME_ZONE, |city| city.time_zone))
        .ok()
        .map(|midnight| midnight.timestamp())
        .filter(|&start| date.year() >= MIN_EFFECTIVE_YEAR && start <= latest_start)
        .map(|start| start.min(file.imported_at))
        .ok_or_else(|| {
            let problem = format!("is not a date from {MIN_EFFECTIVE_YEAR} to {MAX_LEAD_DAYS} days from now");
            row.reject(&EFFECTIVE_DATE, &problem)
        })
}
