use std::borrow::Cow;

use jiff::civil::{Date, DateTime};

use super::column::{Column, normalize_label};
use super::dates::parse_date_time;
use super::decimals::parse_decimal;
use super::error::CellError;
use super::identifiers::parse_identifier;
use super::table::Table;

/// What people and spreadsheets write in a cell that has no value.
const NULL_MARKERS: [&str; 5] = ["", "-", "n/a", "#n/a", "null"];

/// One data row. A `get_` method gives `None` for an empty cell or an absent column.
#[derive(Debug, Clone, Copy)]
pub struct Row<'table> {
    table: &'table Table,
    index: usize,
    number: usize,
}

impl<'table> Row<'table> {
    pub(super) fn new(table: &'table Table, index: usize, number: usize) -> Self {
        Self { table, index, number }
    }

    /// The row number that a spreadsheet shows, from 1.
    pub fn number(&self) -> usize {
        self.number
    }

    pub fn get_text(&self, column: &Column) -> Option<&'table str> {
        self.table
            .get_cell(self.index, column)
            .filter(|text| !NULL_MARKERS.iter().any(|marker| text.eq_ignore_ascii_case(marker)))
    }

    /// Returns the text without the number format that a spreadsheet applies to a numeric id.
    pub fn get_identifier(&self, column: &Column) -> Result<Option<Cow<'table, str>>, CellError> {
        self.parse_cell(column, parse_identifier)
    }

    /// Returns the value times 10^`scale`, rounded half away from zero: cents for a `scale` of 2.
    pub fn get_decimal(&self, column: &Column, scale: u32) -> Result<Option<i64>, CellError> {
        self.parse_cell(column, |text| parse_decimal(text, scale, self.table.decimal_mark))
    }

    pub fn get_date(&self, column: &Column) -> Result<Option<Date>, CellError> {
        Ok(self.get_date_time(column)?.map(|date_time| date_time.date()))
    }

    /// Returns the wall-clock time as written, or midnight for a date alone.
    pub fn get_date_time(&self, column: &Column) -> Result<Option<DateTime>, CellError> {
        self.parse_cell(column, |text| {
            parse_date_time(text, self.table.get_date_order(column))
                .ok_or("is not a date such as 2027-01-31 or 1/31/2027")
        })
    }

    pub fn get_boolean(&self, column: &Column) -> Result<Option<bool>, CellError> {
        self.parse_cell(column, |text| match normalize_label(text).as_str() {
            "yes" | "y" | "true" | "t" | "1" | "approved" => Ok(true),
            "no" | "n" | "false" | "f" | "0" | "notapproved" | "declined" | "denied" => Ok(false),
            _ => Err("is not yes or no"),
        })
    }

    pub fn require_text(&self, column: &Column) -> Result<&'table str, CellError> {
        self.require(column, self.get_text(column))
    }

    pub fn require_identifier(&self, column: &Column) -> Result<Cow<'table, str>, CellError> {
        self.require(column, self.get_identifier(column)?)
    }

    pub fn require_decimal(&self, column: &Column, scale: u32) -> Result<i64, CellError> {
        self.require(column, self.get_decimal(column, scale)?)
    }

    pub fn require_date(&self, column: &Column) -> Result<Date, CellError> {
        self.require(column, self.get_date(column)?)
    }

    /// Builds an error that quotes the cell, such as `State "ON" is not a US state`.
    pub fn reject(&self, column: &Column, problem: &str) -> CellError {
        CellError::new(column.name, self.get_text(column), problem)
    }

    fn require<T>(&self, column: &Column, value: Option<T>) -> Result<T, CellError> {
        value.ok_or_else(|| self.reject(column, "is empty"))
    }

    fn parse_cell<T>(
        &self,
        column: &Column,
        parse: impl FnOnce(&'table str) -> Result<T, &'static str>,
    ) -> Result<Option<T>, CellError> {
        self.get_text(column).map(parse).transpose().map_err(|problem| self.reject(column, problem))
    }
}
