//! Reads one row of a card statement.

use jiff::civil::{Date, DateTime, Time};

use super::purchase::{EARLIEST_DATE, MAX_AMOUNT_CENTS, MAX_MILLIGALLONS, MAX_PRICE_MILLS, MAX_TEXT_LENGTH};
use super::{Merchant, Product, ProductLine, StatementEntry, VendorInvoice};
use crate::table_reader::{CellError, Column, Row};
use crate::typed_values::parse_line;

const CARD: Column = Column::required("Card #", &["Card Number", "Card No", "Card", "Last 4"]);
const DATE: Column = Column::required("Tran Date", &["Transaction Date", "Trans Date", "Date"]);
const INVOICE: Column = Column::required("Invoice", &["Invoice #", "Invoice No"]);
const UNIT: Column = Column::optional("Unit", &["Unit #", "Truck", "Truck #"]);
const DRIVER: Column = Column::optional("Driver Name", &["Driver"]);
const LOCATION: Column = Column::required("Location Name", &["Truck Stop", "Merchant Name", "Merchant", "Location"]);
const CITY: Column = Column::optional("City", &["Location City", "Merchant City"]);
const STATE: Column = Column::required("State/ Prov", &["State/Province", "State", "ST", "Merchant State"]);
const FEES: Column = Column::optional("Fees", &["Fee", "Transaction Fee"]);
const ITEM: Column = Column::required("Item", &["Product", "Product Code", "Prod"]);
const CARD_PRICE: Column = Column::optional("Unit Price", &["Price Per Gallon", "PPU", "PPG", "Price"]);
const POSTED_PRICE: Column = Column::optional("Retail Price", &["Posted Price", "Pump Price", "Retail PPU"]);
const QUANTITY: Column = Column::required("Qty", &["Quantity", "Gallons"]);
const AMOUNT: Column = Column::required("Amt", &["Amount", "Net Amount", "Total"]);

pub const COLUMNS: [Column; 14] =
    [CARD, DATE, INVOICE, UNIT, DRIVER, LOCATION, CITY, STATE, FEES, ITEM, CARD_PRICE, POSTED_PRICE, QUANTITY, AMOUNT];

/// Returns the card's last four digits and the invoice number. They are read apart from the other
/// cells, so that a faulty row can still be traced to its purchase.
pub fn read_purchase_key(row: &Row<'_>) -> Result<(String, String), CellError> {
    // The error leaves the cell out, since it may hold a whole card number.
    let last4 = row
        .get_identifier(&CARD)
        .ok()
        .flatten()
        .and_then(|text| parse_last4(&text))
        .ok_or_else(|| CellError::new(CARD.name, None, "does not end in the card's last four digits"))?;
    let number = parse_line(&row.require_identifier(&INVOICE)?, MAX_TEXT_LENGTH)
        .map_err(|_| row.reject(&INVOICE, "is not an invoice number"))?;
    Ok((last4, VendorInvoice::normalize_text(&number)))
}

/// Returns the row as an entry with one line.
pub fn read_entry(row: &Row<'_>, latest_date: Date) -> Result<StatementEntry, CellError> {
    let (last4, number) = read_purchase_key(row)?;
    let local_time = read_local_time(row, latest_date)?;
    let line = read_line(row)?;
    let mut merchant = Merchant {
        station_id: None,
        name: read_text(row, &LOCATION)?.ok_or_else(|| row.reject(&LOCATION, "is empty"))?,
        city: read_text(row, &CITY)?,
        state: read_text(row, &STATE)?,
    };
    merchant.normalize_state();
    Ok(StatementEntry {
        last4,
        local_time,
        invoice: VendorInvoice { number, date: local_time.date() },
        merchant,
        truck_unit: row.get_identifier(&UNIT).ok().flatten().and_then(|text| parse_line(&text, MAX_TEXT_LENGTH).ok()),
        driver_name: read_text(row, &DRIVER)?,
        total_cents: line.amount_cents + read_decimal(row, &FEES, 2, MAX_AMOUNT_CENTS)?.unwrap_or(0),
        lines: vec![line],
    })
}

/// Takes `*0541`, `XXXX-0541`, a whole card number, and the `541` that a spreadsheet makes of `0541`.
fn parse_last4(text: &str) -> Option<String> {
    let is_masked_number = text.chars().all(|character| character.is_ascii_digit() || " -*xX•#.…".contains(character));
    let digits = text.rsplit(|character: char| !character.is_ascii_digit()).next().filter(|_| is_masked_number)?;
    match digits.len() {
        4.. => Some(digits[digits.len() - 4..].to_owned()),
        1.. if digits == text => Some(format!("{digits:0>4}")),
        _ => None,
    }
}

/// A date without a time stands for noon, which is the same day in every US time zone.
fn read_local_time(row: &Row<'_>, latest_date: Date) -> Result<DateTime, CellError> {
    let time = row.get_date_time(&DATE)?.ok_or_else(|| row.reject(&DATE, "is empty"))?;
    if !(EARLIEST_DATE..=latest_date).contains(&time.date()) {
        return Err(row.reject(&DATE, "is in the future or before 2000"));
    }
    Ok(if time.time() == Time::midnight() { time.date().at(12, 0, 0, 0) } else { time })
}

fn read_line(row: &Row<'_>) -> Result<ProductLine, CellError> {
    let product = parse_product(row.require_text(&ITEM)?);
    let amount_cents =
        read_decimal(row, &AMOUNT, 2, MAX_AMOUNT_CENTS)?.ok_or_else(|| row.reject(&AMOUNT, "is empty"))?;
    if product == Product::Other {
        return Ok(ProductLine {
            product,
            milligallons: 0,
            card_price_mills: None,
            posted_price_mills: None,
            amount_cents,
        });
    }
    let milligallons =
        read_decimal(row, &QUANTITY, 3, MAX_MILLIGALLONS)?.ok_or_else(|| row.reject(&QUANTITY, "is empty"))?;
    Ok(ProductLine {
        product,
        // A credit often has a negative amount beside a positive quantity.
        milligallons: if amount_cents < 0 { -milligallons.abs() } else { milligallons.abs() },
        card_price_mills: read_decimal(row, &CARD_PRICE, 3, MAX_PRICE_MILLS)?.map(i64::abs),
        posted_price_mills: read_decimal(row, &POSTED_PRICE, 3, MAX_PRICE_MILLS)?.map(i64::abs),
        amount_cents,
    })
}

fn parse_product(text: &str) -> Product {
    let text = text.to_uppercase();
    let words: Vec<&str> = text.split(|character: char| !character.is_alphanumeric()).collect();
    let has_any_word = |candidates: &[&str]| words.iter().any(|word| candidates.contains(word));
    if has_any_word(&["DEF", "DEFD", "EXHAUST"]) {
        Product::Def
    } else if has_any_word(&["ULSR", "RFR", "REEFER"]) {
        Product::Reefer
    } else if has_any_word(&["ULSD", "DSL", "DSL1", "DSL2", "BDSL", "DIESEL", "BIODIESEL"])
        && !has_any_word(&["ADDITIVE", "TREATMENT"])
    {
        Product::Diesel
    } else {
        Product::Other
    }
}

fn read_decimal(row: &Row<'_>, column: &Column, scale: u32, max_magnitude: i64) -> Result<Option<i64>, CellError> {
    match row.get_decimal(column, scale)? {
        Some(value) if !(-max_magnitude..=max_magnitude).contains(&value) => Err(row.reject(column, "is too large")),
        value => Ok(value),
    }
}

fn read_text(row: &Row<'_>, column: &Column) -> Result<Option<String>, CellError> {
    let text = row.get_text(column).map(|text| parse_line(text, MAX_TEXT_LENGTH)).transpose();
    text.map_err(|_| row.reject(column, "is too long or contains control characters"))
}
