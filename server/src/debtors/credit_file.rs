//! The rows of a credit file.

use super::identity::{DebtorIdentity, parse_debtor_name, parse_place_name};
use super::names::normalize_name;
use super::rating::CreditGrade;
use super::record::MAX_DAYS_TO_PAY;
use crate::table_reader::{CellError, Column, Row};
use crate::typed_values::{ParseResult, parse_dot_number, parse_email, parse_mc_number};

const NAME: Column = Column::required(
    "Name",
    &[
        "Debtor Name",
        "Debtor",
        "Broker Name",
        "Broker",
        "Company Name",
        "Company",
        "Legal Name",
        "Customer Name",
        "Customer",
    ],
);
const MC_NUMBER: Column = Column::optional("MC", &["MC Number", "MC No", "Broker MC", "Docket Number", "Docket"]);
const DOT_NUMBER: Column = Column::optional("USDOT", &["USDOT Number", "USDOT No", "DOT", "DOT Number", "DOT No"]);
const GRADE: Column = Column::required("Grade", &["Credit Grade", "Credit Rating", "Rating"]);
const DAYS_TO_PAY: Column = Column::optional("Days to Pay", &["Average Days to Pay", "Avg Days to Pay", "DTP"]);
const APPROVED: Column = Column::optional("Approved", &["Approved for Factoring", "Is Approved", "Approval"]);
const BILLING_EMAIL: Column =
    Column::optional("Billing E-mail", &["Billing E-mail Address", "AP E-mail", "E-mail", "E-mail Address"]);
const CITY: Column = Column::optional("City", &[]);
const STATE: Column = Column::optional("State", &["ST"]);

pub(super) const COLUMNS: [Column; 9] =
    [NAME, MC_NUMBER, DOT_NUMBER, GRADE, DAYS_TO_PAY, APPROVED, BILLING_EMAIL, CITY, STATE];

const UNRATED_MARKERS: [&str; 4] = ["nr", "not rated", "unrated", "none"];

/// `None` stands for an empty cell, which leaves the stored value as it is.
pub(super) struct CreditFileRow {
    pub number: usize,
    pub identity: DebtorIdentity,
    pub grade: Option<CreditGrade>,
    pub days_to_pay: Option<i32>,
    pub is_approved: Option<bool>,
    pub billing_email: Option<String>,
}

/// What identifies a debtor in a credit file. A name does so only for a debtor with no number.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub(super) enum DebtorKey {
    McNumber(String),
    DotNumber(String),
    NormalizedName(String),
}

pub(super) fn list_keys(name: &str, mc_number: &Option<String>, dot_number: &Option<String>) -> Vec<DebtorKey> {
    if mc_number.is_none() && dot_number.is_none() {
        return vec![DebtorKey::NormalizedName(normalize_name(name))];
    }
    let mc_key = mc_number.clone().map(DebtorKey::McNumber);
    mc_key.into_iter().chain(dot_number.clone().map(DebtorKey::DotNumber)).collect()
}

impl CreditFileRow {
    pub fn parse(row: Row<'_>) -> Result<Self, CellError> {
        let name = parse_debtor_name(row.require_text(&NAME)?)
            .map_err(|_| row.reject(&NAME, "is not a company name of at most 120 characters"))?;
        Ok(Self {
            number: row.number(),
            identity: DebtorIdentity {
                name,
                mc_number: parse_cell(row, &MC_NUMBER, parse_mc_number, "is not an MC number of 1 to 8 digits")?,
                dot_number: parse_cell(row, &DOT_NUMBER, parse_dot_number, "is not a USDOT number of 1 to 8 digits")?,
                city: parse_cell(row, &CITY, parse_place_name, "is not a city name")?,
                state: parse_cell(row, &STATE, parse_place_name, "is not a state name")?,
            },
            grade: parse_cell(row, &GRADE, parse_grade, "is not A, B, C, D or unknown")?,
            days_to_pay: parse_days_to_pay(row)?,
            is_approved: row.get_boolean(&APPROVED)?,
            billing_email: parse_cell(row, &BILLING_EMAIL, parse_email, "is not one e-mail address")?,
        })
    }

    pub fn list_keys(&self) -> Vec<DebtorKey> {
        list_keys(&self.identity.name, &self.identity.mc_number, &self.identity.dot_number)
    }
}

fn parse_cell<T>(
    row: Row<'_>,
    column: &Column,
    parse: fn(&str) -> ParseResult<T>,
    problem: &str,
) -> Result<Option<T>, CellError> {
    row.get_identifier(column)?.as_deref().map(parse).transpose().map_err(|_| row.reject(column, problem))
}

fn parse_grade(text: &str) -> ParseResult<CreditGrade> {
    if UNRATED_MARKERS.iter().any(|marker| text.eq_ignore_ascii_case(marker)) {
        return Ok(CreditGrade::Unknown);
    }
    CreditGrade::parse(text).ok_or("grade_invalid")
}

fn parse_days_to_pay(row: Row<'_>) -> Result<Option<i32>, CellError> {
    let Some(days) = row.get_decimal(&DAYS_TO_PAY, 0)? else {
        return Ok(None);
    };
    match i32::try_from(days) {
        Ok(days @ 0..=MAX_DAYS_TO_PAY) => Ok(Some(days)),
        _ => Err(row.reject(&DAYS_TO_PAY, &format!("is not between 0 and {MAX_DAYS_TO_PAY}"))),
    }
}
