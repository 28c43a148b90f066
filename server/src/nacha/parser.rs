use std::iter::Peekable;

use super::record::{ParseError, Record, split_records};
use super::totals::ControlTotals;

#[derive(Debug, PartialEq, Eq)]
pub struct Batch {
    pub company_name: String,
    /// The standard entry class code, such as `CCD`.
    pub entry_class: String,
    /// `YYMMDD`. Banks leave it invalid in some returns, so it is not parsed.
    pub effective_date: String,
    pub entries: Vec<Entry>,
}

#[derive(Debug, PartialEq, Eq)]
pub struct Entry {
    pub line_number: usize,
    pub is_credit: bool,
    pub routing_number: String,
    pub account_number: String,
    pub amount_cents: i64,
    pub reference: String,
    pub receiver_name: String,
    pub trace_number: String,
    pub addenda: Option<Addenda>,
}

/// The addenda that a receiving bank sends back. Other addenda types are counted and dropped.
#[derive(Debug, PartialEq, Eq)]
pub struct Addenda {
    /// A return code such as `R03`, or a change code such as `C01`.
    pub code: String,
    pub original_trace_number: String,
    /// Set in a notification of change, and absent in a return.
    pub corrected_data: Option<String>,
}

/// Parses a NACHA file and verifies its record order and control totals.
pub fn parse_file(text: &str) -> Result<Vec<Batch>, ParseError> {
    let mut records = split_records(text)?.peekable();
    if records.peek().is_none() {
        return Err(ParseError::Empty);
    }
    expect_record(&mut records, '1', "file header (type 1)")?;

    let mut batches = Vec::new();
    let mut totals = ControlTotals::default();
    while let Some(header) = take_record(&mut records, '5') {
        let (batch, batch_totals) = parse_batch(&header, &mut records)?;
        batches.push(batch);
        totals.add_totals(batch_totals);
    }

    let control = expect_record(&mut records, '9', "file control (type 9)")?;
    control.check_control_field("batch count", 2..=7, batches.len() as i64)?;
    control.check_control_field("entry and addenda count", 14..=21, totals.record_count)?;
    control.check_control_field("entry hash", 22..=31, totals.entry_hash)?;
    control.check_control_field("total debits", 32..=43, totals.debit_cents)?;
    control.check_control_field("total credits", 44..=55, totals.credit_cents)?;

    match records.find(|record| !record.is_padding()) {
        Some(record) => Err(build_unexpected_record_error(&record, "end of file")),
        None => Ok(batches),
    }
}

fn parse_batch(
    header: &Record,
    records: &mut Peekable<impl Iterator<Item = Record>>,
) -> Result<(Batch, ControlTotals), ParseError> {
    let mut entries = Vec::new();
    let mut totals = ControlTotals::default();
    while let Some(record) = take_record(records, '6') {
        let (entry, entry_totals) = parse_entry(&record, records)?;
        entries.push(entry);
        totals.add_totals(entry_totals);
    }

    let control = expect_record(records, '8', "batch control (type 8)")?;
    control.check_control_field("entry and addenda count", 5..=10, totals.record_count)?;
    control.check_control_field("entry hash", 11..=20, totals.entry_hash)?;
    control.check_control_field("total debits", 21..=32, totals.debit_cents)?;
    control.check_control_field("total credits", 33..=44, totals.credit_cents)?;

    let batch = Batch {
        company_name: header.read_text(5..=20),
        entry_class: header.read_text(51..=53),
        effective_date: header.read_text(70..=75),
        entries,
    };
    Ok((batch, totals))
}

fn parse_entry(
    record: &Record,
    records: &mut Peekable<impl Iterator<Item = Record>>,
) -> Result<(Entry, ControlTotals), ParseError> {
    let mut entry = Entry {
        line_number: record.line_number,
        // The second digit of a transaction code is 1 to 4 for credits and 5 to 9 for debits.
        is_credit: record.read_number("transaction code", 2..=3)? % 10 < 5,
        routing_number: record.read_digits("routing number", 4..=12)?,
        account_number: record.read_text(13..=29),
        amount_cents: record.read_number("amount", 30..=39)?,
        reference: record.read_text(40..=54),
        receiver_name: record.read_text(55..=76),
        trace_number: record.read_digits("trace number", 80..=94)?,
        addenda: None,
    };
    let mut totals = ControlTotals {
        record_count: 1,
        entry_hash: record.read_number("routing number", 4..=11)?,
        ..ControlTotals::default()
    };
    if entry.is_credit {
        totals.credit_cents = entry.amount_cents;
    } else {
        totals.debit_cents = entry.amount_cents;
    }
    while let Some(addenda_record) = take_record(records, '7') {
        totals.record_count += 1;
        entry.addenda = entry.addenda.or(parse_addenda(&addenda_record)?);
    }
    Ok((entry, totals))
}

fn parse_addenda(record: &Record) -> Result<Option<Addenda>, ParseError> {
    let corrected_data = match record.read_text(2..=3).as_str() {
        "99" => None,
        "98" => Some(record.read_text(36..=64)),
        _ => return Ok(None),
    };
    Ok(Some(Addenda {
        code: record.read_text(4..=6),
        original_trace_number: record.read_digits("original trace number", 7..=21)?,
        corrected_data,
    }))
}

fn take_record(records: &mut Peekable<impl Iterator<Item = Record>>, type_code: char) -> Option<Record> {
    records.next_if(|record| record.get_type_code() == type_code)
}

fn expect_record(
    records: &mut Peekable<impl Iterator<Item = Record>>,
    type_code: char,
    expected: &'static str,
) -> Result<Record, ParseError> {
    match records.next() {
        Some(record) if record.get_type_code() == type_code => Ok(record),
        Some(record) => Err(build_unexpected_record_error(&record, expected)),
        None => Err(ParseError::Truncated { expected }),
    }
}

fn build_unexpected_record_error(record: &Record, expected: &'static str) -> ParseError {
    ParseError::UnexpectedRecord { line_number: record.line_number, expected, found: record.get_type_code() }
}
