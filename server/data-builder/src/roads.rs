//! Reads the roads that trucks use from Natural Earth's `ne_10m_roads_north_america`.

use std::path::Path;

use anyhow::{Context, Result};
use geo::{Coord, LineString, Simplify};
use shapefile::{
    Polyline, Reader,
    dbase::{FieldValue, Record},
};

use crate::projection::project;

const SIMPLIFY_TOLERANCE_METERS: f64 = 50.0;
const EXCLUDED_STATES: [&str; 3] = ["Alaska", "Hawaii", "Puerto Rico"];

pub struct Road {
    /// Such as `I-80`; empty for an unnumbered road.
    pub name: String,
    /// The routing cost of a road is its length divided by this.
    pub speed_mph: u32,
    /// In projected meters.
    pub line: LineString,
}

pub fn read_roads(path: &Path) -> Result<Vec<Road>> {
    let mut reader = Reader::from_path(path).with_context(|| format!("cannot read {}", path.display()))?;
    let mut roads = Vec::new();
    for row in reader.iter_shapes_and_records_as::<Polyline, Record>() {
        let (shape, record) = row?;
        let is_in_lower_48 =
            get_text(&record, "country") == "United States" && !EXCLUDED_STATES.contains(&get_text(&record, "state"));
        let Some(speed_mph) = get_speed_mph(&record).filter(|_| is_in_lower_48) else {
            continue;
        };
        for part in shape.parts() {
            let mut points: Vec<Coord> = part.iter().map(|point| project(Coord { x: point.x, y: point.y })).collect();
            points.dedup();
            let line = LineString(points).simplify(SIMPLIFY_TOLERANCE_METERS);
            if line.0.len() >= 2 {
                roads.push(Road { name: format_name(&record), speed_mph, line });
            }
        }
    }
    Ok(roads)
}

fn get_text<'a>(record: &'a Record, field_name: &str) -> &'a str {
    match record.get(field_name) {
        Some(FieldValue::Character(Some(text))) => text,
        _ => "",
    }
}

/// Returns `None` for ferries, trails, and unpaved, minor or closed roads.
fn get_speed_mph(record: &Record) -> Option<u32> {
    let is_divided = get_text(record, "divided") == "Divided";
    match (get_text(record, "class"), get_text(record, "type")) {
        ("Interstate", _) => Some(65),
        ("Closed", _) => None,
        (_, "Freeway" | "Tollway") => Some(62),
        (_, "Primary") if is_divided => Some(58),
        (_, "Primary") => Some(54),
        (_, "Secondary") => Some(48),
        _ => None,
    }
}

/// Business loops and alternates (`BUS94`, `ALT1`) get no name.
fn format_name(record: &Record) -> String {
    let number = get_text(record, "number");
    if !number.starts_with(|character: char| character.is_ascii_digit()) {
        return String::new();
    }
    match get_text(record, "class") {
        "Interstate" => format!("I-{number}"),
        "Federal" => format!("US-{number}"),
        "State" => format!("SR-{number}"),
        _ => String::new(),
    }
}
