//! One row of a price file. OPIS-style files and the chains' own lists share these columns.

use jiff::civil::Date;

use crate::{
    geo::{Coordinate, build_name_key, parse_state, split_words},
    table_reader::{CellError, Column, Row},
};

const OPIS_ID: Column = Column::optional("OPIS Truckstop ID", &["OPIS ID", "Truckstop ID"]);
const SITE_NUMBER: Column = Column::optional("Site", &["Site #", "Site No", "Site ID"]);
const STORE_NUMBER: Column = Column::required(
    "Store Number",
    &[
        "Store #",
        "Store No",
        "Store ID",
        "Store",
        "Loves Store No",
        "Loves Store Number",
        "Location #",
        "Location ID",
        "Station ID",
        "OPIS Truckstop ID",
        "OPIS ID",
        "Truckstop ID",
        "Site",
        "Site #",
        "Site No",
        "Site ID",
        "ID",
    ],
);
const CHAIN: Column = Column::optional("Chain", &["Brand", "Vendor"]);
const NAME: Column = Column::optional("Truckstop Name", &["Station Name", "Store Name", "Location Name", "Name"]);
const ADDRESS: Column = Column::optional("Address", &["Street Address", "Exit"]);
pub(super) const CITY: Column = Column::required("City", &[]);
const STATE: Column = Column::required("State", &["ST", "State/Prov"]);
const PRODUCT: Column = Column::optional("Prod", &["Product"]);
const RETAIL_PRICE: Column = Column::required("Retail Price", &["Retail", "Posted Price", "Diesel Price", "Price"]);
const CARD_PRICE: Column =
    Column::optional("Card Price", &["Best Discounted Price", "Your Price", "Discounted Price", "Discount Price"]);
pub(super) const EFFECTIVE_DATE: Column = Column::optional("Effective Date", &["Price Date"]);
const LATITUDE: Column = Column::optional("Latitude", &["Lat"]);
const LONGITUDE: Column = Column::optional("Longitude", &["Lng", "Lon", "Long"]);
const AMENITIES: Column = Column::optional("Amenities", &[]);

pub(super) const COLUMNS: &[Column] = &[
    OPIS_ID,
    SITE_NUMBER,
    STORE_NUMBER,
    CHAIN,
    NAME,
    ADDRESS,
    CITY,
    STATE,
    PRODUCT,
    RETAIL_PRICE,
    CARD_PRICE,
    EFFECTIVE_DATE,
    LATITUDE,
    LONGITUDE,
    AMENITIES,
];

const DIESEL_PRODUCTS: [&str; 3] = ["DSL", "ULSD", "Diesel"];
const PRICE_RANGE_MILLS: std::ops::RangeInclusive<i32> = 1_000..=20_000;
const MAX_TEXT_LENGTH: usize = 120;
const COORDINATE_SCALE: u32 = 5;

/// Each amenity code, and the words that mean it.
const AMENITY_WORDS: [(&str, &[&str]); 6] = [
    ("showers", &["shower", "showers"]),
    ("scale", &["scale", "scales"]),
    ("parking", &["parking"]),
    ("food", &["food", "restaurant", "deli"]),
    ("def", &["def"]),
    ("repair", &["repair", "repairs", "service"]),
];

pub(super) struct PriceRow<'table> {
    pub id: String,
    pub name: Option<&'table str>,
    /// For a new station in a file without names.
    pub default_name: String,
    pub address: Option<&'table str>,
    pub city: &'table str,
    pub state: &'static str,
    pub coordinate: Option<Coordinate>,
    pub diesel_mills: i32,
    pub card_diesel_mills: i32,
    pub amenities: Option<Vec<String>>,
    pub effective_date: Option<Date>,
}

pub(super) fn parse_price_row<'table>(row: &Row<'table>) -> Result<PriceRow<'table>, CellError> {
    if let Some(product) = row.get_text(&PRODUCT)
        && !DIESEL_PRODUCTS.iter().any(|diesel| diesel.eq_ignore_ascii_case(product))
    {
        return Err(row.reject(&PRODUCT, "is not diesel"));
    }
    for column in [&STORE_NUMBER, &CHAIN, &NAME, &ADDRESS, &CITY] {
        if row.get_text(column).is_some_and(|text| text.chars().count() > MAX_TEXT_LENGTH) {
            return Err(row.reject(column, &format!("is longer than {MAX_TEXT_LENGTH} characters")));
        }
    }
    let number = row.require_identifier(&STORE_NUMBER)?;
    // A spreadsheet drops leading zeros when it saves a number.
    let number = Some(number.trim_start_matches('0')).filter(|text| !text.is_empty()).unwrap_or("0");
    if split_words(number).is_empty() {
        return Err(row.reject(&STORE_NUMBER, "has no letter or digit"));
    }
    let city = row.require_text(&CITY)?;
    let state = parse_state(row.require_text(&STATE)?).ok_or_else(|| row.reject(&STATE, "is not a US state"))?;
    let diesel_mills = check_price(row, &RETAIL_PRICE, row.require_decimal(&RETAIL_PRICE, 3)?)?;
    let card_diesel_mills = match row.get_decimal(&CARD_PRICE, 3)? {
        None | Some(0) => diesel_mills,
        // A cost-plus price can exceed the posted one; the card then pays the posted price.
        Some(mills) => check_price(row, &CARD_PRICE, mills)?.min(diesel_mills),
    };
    Ok(PriceRow {
        id: build_station_id(row, number, city, state),
        name: row.get_text(&NAME),
        default_name: format!("{} #{number}", row.get_text(&CHAIN).unwrap_or("Truck stop")),
        address: row.get_text(&ADDRESS),
        city,
        state,
        coordinate: parse_coordinate(row)?,
        diesel_mills,
        card_diesel_mills,
        amenities: row.get_text(&AMENITIES).map(parse_amenities),
        effective_date: row.get_date(&EFFECTIVE_DATE)?,
    })
}

/// OPIS ids are unique. Store numbers repeat between chains, and a chain's file seldom names the
/// chain, so the layout and the town are part of those ids.
fn build_station_id(row: &Row, number: &str, city: &str, state: &str) -> String {
    let number = split_words(number).concat();
    if row.get_text(&OPIS_ID).is_some() {
        return format!("opis-{number}");
    }
    let prefix = match row.get_text(&CHAIN) {
        Some(chain) => split_words(chain).concat(),
        None if row.get_text(&SITE_NUMBER).is_some() => "site".to_owned(),
        None => "store".to_owned(),
    };
    let town = build_name_key(&split_words(city));
    format!("{prefix}-{number}-{town}-{}", state.to_ascii_lowercase())
}

fn check_price(row: &Row, column: &Column, mills: i64) -> Result<i32, CellError> {
    i32::try_from(mills)
        .ok()
        .filter(|mills| PRICE_RANGE_MILLS.contains(mills))
        .ok_or_else(|| row.reject(column, "is not a price from $1 to $20 a gallon"))
}

fn parse_coordinate(row: &Row) -> Result<Option<Coordinate>, CellError> {
    let get_degrees = |column: &Column| {
        let scaled = row.get_decimal(column, COORDINATE_SCALE)?.filter(|&scaled| scaled != 0);
        Ok(scaled.map(|scaled| scaled as f64 / f64::from(10_u32.pow(COORDINATE_SCALE))))
    };
    match (get_degrees(&LATITUDE)?, get_degrees(&LONGITUDE)?) {
        (None, None) => Ok(None),
        (lat, lng) => Ok(Some(Coordinate {
            lat: (lat.filter(|lat| (18.0..=72.0).contains(lat)))
                .ok_or_else(|| row.reject(&LATITUDE, "is not a US latitude, from 18 to 72"))?,
            lng: (lng.filter(|lng| (-180.0..=-66.0).contains(lng)))
                .ok_or_else(|| row.reject(&LONGITUDE, "is not a US longitude, from -180 to -66"))?,
        })),
    }
}

fn parse_amenities(text: &str) -> Vec<String> {
    let words = split_words(text);
    AMENITY_WORDS
        .iter()
        .filter(|(_, synonyms)| words.iter().any(|word| synonyms.contains(&word.as_str())))
        .map(|(code, _)| (*code).to_owned())
        .collect()
}
