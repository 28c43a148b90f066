//! Merges GeoNames' populated places with its ZIP code places.

use std::{collections::BTreeMap, fmt::Write};

use anyhow::{Context, Result, ensure};

use crate::city_name::{build_name_key, split_words};

/// The name key and the state.
type PlaceKey = (String, String);

struct Place {
    name: String,
    lat: f64,
    lng: f64,
    population: u32,
    time_zone: String,
    zip_codes: Vec<String>,
}

/// Returns one tab-separated row per place, ordered by name key and state.
pub fn build_city_table(populated_places: &str, zip_code_places: &str) -> Result<String> {
    let mut places = parse_populated_places(populated_places)?;
    add_zip_code_places(&mut places, zip_code_places)?;

    let mut table = String::new();
    for ((_, state), place) in &places {
        writeln!(
            table,
            "{}\t{state}\t{:.4}\t{:.4}\t{}\t{}\t{}",
            place.name,
            place.lat,
            place.lng,
            place.population,
            place.time_zone,
            place.zip_codes.join(" ")
        )?;
    }
    Ok(table)
}

fn build_place_key(name: &str, state: &str) -> PlaceKey {
    (build_name_key(&split_words(name)), state.to_owned())
}

/// Of several places with one name in one state, keeps the most populous.
fn parse_populated_places(text: &str) -> Result<BTreeMap<PlaceKey, Place>> {
    let mut places = BTreeMap::<PlaceKey, Place>::new();
    for line in text.lines() {
        let columns: Vec<&str> = line.split('\t').collect();
        ensure!(columns.len() == 19, "expected 19 columns in {line:?}");
        if columns[8] != "US" {
            continue;
        }
        let place = Place {
            name: columns[1].to_owned(),
            lat: columns[4].parse()?,
            lng: columns[5].parse()?,
            population: columns[14].parse()?,
            time_zone: columns[17].to_owned(),
            zip_codes: Vec::new(),
        };
        let key = build_place_key(&place.name, columns[10]);
        if places.get(&key).is_none_or(|other| other.population < place.population) {
            places.insert(key, place);
        }
    }
    Ok(places)
}

/// Attaches each ZIP code to its city. A town known only by its ZIP code takes that code's
/// coordinate, and the time zone of the nearest populated place in its state.
fn add_zip_code_places(places: &mut BTreeMap<PlaceKey, Place>, text: &str) -> Result<()> {
    let mut time_zones_by_state = BTreeMap::<String, Vec<(f64, f64, String)>>::new();
    for ((_, state), place) in places.iter() {
        let sample = (place.lat, place.lng, place.time_zone.clone());
        time_zones_by_state.entry(state.clone()).or_default().push(sample);
    }

    for line in text.lines() {
        let columns: Vec<&str> = line.split('\t').collect();
        ensure!(columns.len() == 12, "expected 12 columns in {line:?}");
        let (zip_code, name, state) = (columns[1], columns[2], columns[4]);
        // Military post offices and the Pacific territories have no state with populated places.
        let Some(time_zones) = time_zones_by_state.get(state) else {
            continue;
        };
        let key = build_place_key(name, state);
        if let Some(place) = places.get_mut(&key) {
            place.zip_codes.push(zip_code.to_owned());
            continue;
        }
        let (lat, lng) = (columns[9].parse()?, columns[10].parse()?);
        let place = Place {
            name: name.to_owned(),
            lat,
            lng,
            population: 0,
            time_zone: find_nearest_time_zone(time_zones, lat, lng)?,
            zip_codes: vec![zip_code.to_owned()],
        };
        places.insert(key, place);
    }
    Ok(())
}

fn find_nearest_time_zone(samples: &[(f64, f64, String)], lat: f64, lng: f64) -> Result<String> {
    let lng_scale = lat.to_radians().cos();
    samples
        .iter()
        .map(|sample| ((sample.0 - lat).hypot((sample.1 - lng) * lng_scale), &sample.2))
        .min_by(|left, right| left.0.total_cmp(&right.0))
        .map(|(_, time_zone)| time_zone.clone())
        .context("the state has no populated place")
}
