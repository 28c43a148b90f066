//! The bundled table of US cities and towns.

use std::{collections::HashMap, sync::LazyLock};

use super::{
    city_name::{build_name_key, split_words},
    coordinate::Coordinate,
    states::parse_state,
};

#[derive(Debug, PartialEq)]
pub struct City {
    pub name: &'static str,
    /// The two-letter postal code.
    pub state: &'static str,
    pub coordinate: Coordinate,
    /// 0 for a town that is known only by its ZIP code.
    pub population: u32,
    /// The IANA name.
    pub time_zone: &'static str,
    pub(super) name_key: String,
    zip_codes: &'static str,
}

impl City {
    /// Returns "Omaha, NE".
    pub fn format_name(&self) -> String {
        format!("{}, {}", self.name, self.state)
    }
}

/// Ordered by name key.
static CITIES: LazyLock<Vec<City>> = LazyLock::new(|| {
    let mut cities: Vec<City> = include_str!("../../data/cities.tsv")
        .lines()
        .map(|line| parse_city(line).expect("every row of cities.tsv is well-formed"))
        .collect();
    cities.sort_by(|left, right| left.name_key.cmp(&right.name_key));
    cities
});

static CITIES_BY_ZIP_CODE: LazyLock<HashMap<&str, &City>> = LazyLock::new(|| {
    CITIES.iter().flat_map(|city| city.zip_codes.split_whitespace().map(move |zip_code| (zip_code, city))).collect()
});

fn parse_city(line: &'static str) -> Option<City> {
    let mut columns = line.split('\t');
    let name = columns.next()?;
    Some(City {
        name,
        state: columns.next()?,
        coordinate: Coordinate::new(columns.next()?.parse().ok()?, columns.next()?.parse().ok()?)?,
        population: columns.next()?.parse().ok()?,
        time_zone: columns.next()?,
        zip_codes: columns.next()?,
        name_key: build_name_key(&split_words(name)),
    })
}

pub fn list_cities() -> &'static [City] {
    &CITIES
}

/// Finds a city by its full name and its state's code or name, as in the columns of a file.
pub fn find_city(name: &str, state: &str) -> Option<&'static City> {
    let state = parse_state(state)?;
    find_by_key(&build_name_key(&split_words(name))).iter().find(|city| city.state == state)
}

pub(super) fn find_by_zip_code(zip_code: &str) -> Option<&'static City> {
    CITIES_BY_ZIP_CODE.get(zip_code).copied()
}

pub(super) fn find_by_key(name_key: &str) -> &'static [City] {
    let cities = find_by_key_prefix(name_key);
    &cities[..cities.partition_point(|city| city.name_key == name_key)]
}

pub(super) fn find_by_key_prefix(prefix: &str) -> &'static [City] {
    let cities = &CITIES[CITIES.partition_point(|city| city.name_key.as_str() < prefix)..];
    &cities[..cities.partition_point(|city| city.name_key.starts_with(prefix))]
}
