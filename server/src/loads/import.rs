//! Imports a load board's export.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use jiff::civil::Date;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use super::posting::{Equipment, Posting, delete_expired_postings, get_earliest_today, save_postings};
use crate::error::{ApiError, ApiResult};
use crate::geo::{City, calculate_road_miles, find_city};
use crate::imports::ImportRun;
use crate::table_reader::{CellError, Column, Row};
use crate::typed_values::{normalize_load_reference, parse_line, parse_mc_number, parse_optional};

const ORIGIN_CITY: Column = Column::required("Origin City", &["Pickup City", "From City", "Orig City", "Origin"]);
const ORIGIN_STATE: Column =
    Column::required("Origin State", &["Pickup State", "From State", "Orig State", "Origin ST"]);
const DESTINATION_CITY: Column =
    Column::required("Destination City", &["Delivery City", "To City", "Dest City", "Destination"]);
const DESTINATION_STATE: Column =
    Column::required("Destination State", &["Delivery State", "To State", "Dest State", "Destination ST", "Dest ST"]);
const PICKUP_DATE: Column = Column::required("Pickup Date", &["Pickup", "Ship Date", "Available", "Date"]);
const EQUIPMENT: Column =
    Column::required("Equipment", &["Equipment Type", "Trailer Type", "Trailer", "Truck Type", "Equip"]);
const RATE: Column = Column::required("Rate", &["Total Rate", "Posted Rate", "Pay", "Price", "Amount"]);
const BROKER_MC: Column = Column::required("Broker MC", &["Broker MC Number", "MC Number", "MC"]);
const MILES: Column = Column::optional("Miles", &["Trip Miles", "Loaded Miles", "Distance"]);
const REFERENCE: Column = Column::optional("Load Number", &["Load ID", "Load", "Reference", "Reference ID", "Ref"]);
const BROKER_NAME: Column = Column::optional("Broker", &["Broker Name", "Company"]);
const BROKER_PHONE: Column = Column::optional("Phone", &["Broker Phone", "Contact Phone", "Phone Number"]);
const WEIGHT: Column = Column::optional("Weight", &["Weight lbs", "Pounds"]);
const COLUMNS: &[Column] = &[
    ORIGIN_CITY,
    ORIGIN_STATE,
    DESTINATION_CITY,
    DESTINATION_STATE,
    PICKUP_DATE,
    EQUIPMENT,
    RATE,
    BROKER_MC,
    MILES,
    REFERENCE,
    BROKER_NAME,
    BROKER_PHONE,
    WEIGHT,
];

/// The invoice limits: a smaller figure is a rate per mile.
const RATE_CENTS: RangeInclusive<i64> = 5_000..=10_000_000;
const MAX_MILES: i32 = 10_000;
const MAX_WEIGHT_POUNDS: i32 = 500_000;
const MAX_TEXT_LENGTH: usize = 64;
const ID_BYTE_COUNT: usize = 10;

pub async fn import_loads(connection: &mut PgConnection, run: &mut ImportRun<'_>) -> ApiResult<()> {
    let table = run.read_table(COLUMNS).await?;
    let earliest_date = get_earliest_today(run.now);
    // Routing the rows that have no miles can take seconds.
    let parse_rows = move || table.rows().map(|row| (row.number(), parse_row(&row, earliest_date))).collect::<Vec<_>>();
    let parsed_rows = tokio::task::spawn_blocking(parse_rows).await.map_err(ApiError::internal)?;

    let mut rows_by_id: HashMap<String, (usize, Posting)> = HashMap::new();
    for (row_number, result) in parsed_rows {
        match result {
            Err(cause) => run.skip_row(row_number, cause),
            Ok(posting) => {
                if let Some((replaced_row_number, _)) = rows_by_id.insert(posting.id.clone(), (row_number, posting)) {
                    run.skip_row(replaced_row_number, "A later row is for the same load");
                }
            }
        }
    }
    let postings: Vec<Posting> = rows_by_id.into_values().map(|(_, posting)| posting).collect();

    delete_expired_postings(connection, run.now).await?;
    let counts = save_postings(connection, &postings).await?;
    run.record_added(counts.added_count);
    run.record_changed(counts.changed_count);
    run.record_unchanged(postings.len() - counts.added_count - counts.changed_count);
    let hidden_count = postings.iter().filter(|posting| posting.miles == 0).count();
    if hidden_count > 0 {
        run.add_note(format!("Loads hidden because they have 0 miles: {hidden_count}"));
    }
    Ok(())
}

fn parse_row(row: &Row, earliest_date: Date) -> Result<Posting, CellError> {
    let rate_cents = row.require_decimal(&RATE, 2)?;
    if !RATE_CENTS.contains(&rate_cents) {
        return Err(row.reject(&RATE, "is not between $50 and $100,000"));
    }
    let pickup_date = row.require_date(&PICKUP_DATE)?;
    if pickup_date < earliest_date {
        return Err(row.reject(&PICKUP_DATE, "has passed"));
    }
    let equipment = parse_equipment(row.require_text(&EQUIPMENT)?)
        .ok_or_else(|| row.reject(&EQUIPMENT, "is not a van, reefer or flatbed"))?;
    let broker_mc_number = parse_mc_number(&row.require_identifier(&BROKER_MC)?)
        .map_err(|_| row.reject(&BROKER_MC, "is not an MC number"))?;
    let origin = parse_city(row, &ORIGIN_CITY, &ORIGIN_STATE)?;
    let destination = parse_city(row, &DESTINATION_CITY, &DESTINATION_STATE)?;
    let miles = match parse_quantity(row, &MILES, MAX_MILES)? {
        Some(miles) => miles,
        None => calculate_road_miles(origin.coordinate, destination.coordinate)
            .ok_or_else(|| row.reject(&DESTINATION_CITY, "has no highway route from the origin; give the miles"))?
            .round() as i32,
    };
    let mut posting = Posting {
        id: String::new(),
        reference: parse_text(row, &REFERENCE)?,
        origin: origin.format_name(),
        origin_lat: origin.coordinate.lat,
        origin_lng: origin.coordinate.lng,
        destination: destination.format_name(),
        destination_lat: destination.coordinate.lat,
        destination_lng: destination.coordinate.lng,
        miles,
        rate_cents,
        equipment,
        pickup_date,
        weight_pounds: parse_quantity(row, &WEIGHT, MAX_WEIGHT_POUNDS)?.filter(|pounds| *pounds > 0),
        broker_mc_number,
        broker_name: parse_text(row, &BROKER_NAME)?,
        // A load is worth listing even if its contact cell is unusable.
        broker_phone: parse_text(row, &BROKER_PHONE).unwrap_or_default(),
    };
    posting.id = derive_id(&posting);
    Ok(posting)
}

/// A load keeps its id when it is repriced, so that it stays saved.
fn derive_id(posting: &Posting) -> String {
    let Posting { broker_mc_number, origin, destination, pickup_date, equipment, .. } = posting;
    let key = match posting.reference.as_deref().map(normalize_load_reference).filter(|key| !key.is_empty()) {
        Some(reference_key) => format!("{broker_mc_number}|{reference_key}"),
        None => format!("{broker_mc_number}|{origin}|{destination}|{pickup_date}|{equipment:?}"),
    };
    hex::encode(&Sha256::digest(key)[..ID_BYTE_COUNT])
}

fn parse_equipment(text: &str) -> Option<Equipment> {
    let name: String = text.chars().filter(char::is_ascii_alphabetic).collect();
    match name.to_ascii_lowercase().as_str() {
        "v" | "dv" | "van" | "dryvan" | "dry" => Some(Equipment::DryVan),
        "r" | "reefer" | "refrigerated" => Some(Equipment::Reefer),
        "f" | "fd" | "fb" | "flat" | "flatbed" | "flatbedorstepdeck" => Some(Equipment::Flatbed),
        _ => None,
    }
}

fn parse_city(row: &Row, name_column: &Column, state_column: &Column) -> Result<&'static City, CellError> {
    find_city(row.require_text(name_column)?, row.require_text(state_column)?)
        .ok_or_else(|| row.reject(name_column, "is not a known US city in that state"))
}

fn parse_quantity(row: &Row, column: &Column, max_value: i32) -> Result<Option<i32>, CellError> {
    match row.get_decimal(column, 0)? {
        Some(value) if !(0..=max_value.into()).contains(&value) => {
            Err(row.reject(column, &format!("is not between 0 and {max_value}")))
        }
        value => Ok(value.map(|value| value as i32)),
    }
}

fn parse_text(row: &Row, column: &Column) -> Result<Option<String>, CellError> {
    parse_optional(row.get_identifier(column)?.as_deref(), |text| parse_line(text, MAX_TEXT_LENGTH))
        .map_err(|_| row.reject(column, &format!("is not plain text of at most {MAX_TEXT_LENGTH} characters")))
}
