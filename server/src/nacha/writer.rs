use jiff::civil::{Date, DateTime};

use super::RECORD_LENGTH;
use super::totals::ControlTotals;

const BLOCKING_FACTOR: usize = 10;
const CREDITS_ONLY_SERVICE_CLASS: &str = "220";
const ENTRY_DESCRIPTION: &str = "FACTORING";

/// The company that sends the file, and its bank.
pub struct Originator<'a> {
    pub bank_routing_number: &'a str,
    pub bank_name: &'a str,
    /// The immediate origin that the bank assigned: up to 10 characters.
    pub origin_id: &'a str,
    pub company_name: &'a str,
    pub company_id: &'a str,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum EntryClass {
    /// A business account.
    Ccd,
    /// A personal account.
    Ppd,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum AccountKind {
    Checking,
    Savings,
}

#[derive(Clone, Debug)]
pub struct Credit {
    pub entry_class: EntryClass,
    pub account_kind: AccountKind,
    pub routing_number: String,
    pub account_number: String,
    pub amount_cents: i64,
    pub reference: String,
    pub receiver_name: String,
    /// Must ascend within an entry class.
    pub trace_number: String,
}

pub struct CreditFile<'a> {
    pub originator: Originator<'a>,
    pub created_at: DateTime,
    /// `A`-`Z` or `0`-`9`; distinguishes the files of one day.
    pub file_id_modifier: char,
    pub effective_date: Date,
    pub credits: &'a [Credit],
}

/// The value is omitted because it can be a bank number.
#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("{field} does not fit its NACHA field of {width} characters")]
pub struct WriteError {
    pub field: &'static str,
    pub width: usize,
}

/// Returns the first eight digits of `bank_routing_number` followed by seven of `sequence_number`.
pub fn format_trace_number(bank_routing_number: &str, sequence_number: i64) -> String {
    format!("{bank_routing_number:.8}{sequence_number:07}")
}

/// Returns the file as ASCII text with CRLF line endings, one batch per entry class in use.
pub fn write_credit_file(file: &CreditFile) -> Result<String, WriteError> {
    let mut records = vec![format_file_header(file)?];
    let mut totals = ControlTotals::default();
    let mut batch_count = 0;
    for entry_class in [EntryClass::Ccd, EntryClass::Ppd] {
        let credits: Vec<&Credit> = file.credits.iter().filter(|credit| credit.entry_class == entry_class).collect();
        if credits.is_empty() {
            continue;
        }
        batch_count += 1;
        let mut batch_totals = ControlTotals::default();
        records.push(format_batch_header(file, entry_class, batch_count)?);
        for credit in credits {
            records.push(format_entry(credit)?);
            batch_totals.add_totals(calculate_entry_totals(credit));
        }
        records.push(format_batch_control(file, batch_totals, batch_count)?);
        totals.add_totals(batch_totals);
    }

    let block_count = (records.len() + 1).div_ceil(BLOCKING_FACTOR);
    records.push(format_file_control(totals, batch_count, block_count)?);
    records.resize(block_count * BLOCKING_FACTOR, "9".repeat(RECORD_LENGTH));
    Ok(records.join("\r\n") + "\r\n")
}

fn format_file_header(file: &CreditFile) -> Result<String, WriteError> {
    let originator = &file.originator;
    check_digits("bank routing number", originator.bank_routing_number, 9)?;
    check_identifier("origin id", originator.origin_id, 10)?;
    Ok(format!(
        "101 {}{:>10}{}{}094101{}{}{:8}",
        originator.bank_routing_number,
        originator.origin_id,
        file.created_at.strftime("%y%m%d%H%M"),
        file.file_id_modifier,
        format_text(originator.bank_name, 23),
        format_text(originator.company_name, 23),
        "",
    ))
}

fn format_batch_header(file: &CreditFile, entry_class: EntryClass, batch_number: i64) -> Result<String, WriteError> {
    let originator = &file.originator;
    check_identifier("company id", originator.company_id, 10)?;
    Ok(format!(
        "5{CREDITS_ONLY_SERVICE_CLASS}{}{:20}{:10}{}{ENTRY_DESCRIPTION:10}{:6}{}{:3}1{:.8}{}",
        format_text(originator.company_name, 16),
        "",
        originator.company_id,
        match entry_class {
            EntryClass::Ccd => "CCD",
            EntryClass::Ppd => "PPD",
        },
        "",
        file.effective_date.strftime("%y%m%d"),
        "",
        originator.bank_routing_number,
        format_number("batch number", batch_number, 7)?,
    ))
}

fn format_entry(credit: &Credit) -> Result<String, WriteError> {
    check_digits("routing number", &credit.routing_number, 9)?;
    check_identifier("account number", &credit.account_number, 17)?;
    check_digits("trace number", &credit.trace_number, 15)?;
    Ok(format!(
        "6{}{}{:17}{}{}{}{:2}0{}",
        match credit.account_kind {
            AccountKind::Checking => "22",
            AccountKind::Savings => "32",
        },
        credit.routing_number,
        credit.account_number,
        format_number("amount", credit.amount_cents, 10)?,
        format_text(&credit.reference, 15),
        format_text(&credit.receiver_name, 22),
        "",
        credit.trace_number,
    ))
}

fn calculate_entry_totals(credit: &Credit) -> ControlTotals {
    ControlTotals {
        record_count: 1,
        entry_hash: credit.routing_number[..8]
            .parse()
            .expect("format_entry checked that routing_number is nine digits"),
        debit_cents: 0,
        credit_cents: credit.amount_cents,
    }
}

fn format_batch_control(file: &CreditFile, totals: ControlTotals, batch_number: i64) -> Result<String, WriteError> {
    Ok(format!(
        "8{CREDITS_ONLY_SERVICE_CLASS}{}{}{:10}{:25}{:.8}{}",
        format_number("entry count", totals.record_count, 6)?,
        format_hash_and_amounts(totals)?,
        file.originator.company_id,
        "",
        file.originator.bank_routing_number,
        format_number("batch number", batch_number, 7)?,
    ))
}

fn format_file_control(totals: ControlTotals, batch_count: i64, block_count: usize) -> Result<String, WriteError> {
    Ok(format!(
        "9{}{}{}{}{:39}",
        format_number("batch count", batch_count, 6)?,
        format_number("block count", block_count as i64, 6)?,
        format_number("entry count", totals.record_count, 8)?,
        format_hash_and_amounts(totals)?,
        "",
    ))
}

fn format_hash_and_amounts(totals: ControlTotals) -> Result<String, WriteError> {
    Ok([
        format_number("entry hash", totals.entry_hash, 10)?,
        format_number("total debits", totals.debit_cents, 12)?,
        format_number("total credits", totals.credit_cents, 12)?,
    ]
    .concat())
}

fn format_number(field: &'static str, value: i64, width: usize) -> Result<String, WriteError> {
    let digits = format!("{value:0width$}");
    check_digits(field, &digits, width)?;
    Ok(digits)
}

/// Transliterates to upper-case printable ASCII, then truncates or pads to `width`.
fn format_text(text: &str, width: usize) -> String {
    let ascii = deunicode::deunicode(&text.replace(char::is_control, " ")).to_ascii_uppercase();
    let words: Vec<&str> =
        ascii.split(|character: char| !character.is_ascii_graphic()).filter(|word| !word.is_empty()).collect();
    format!("{:width$.width$}", words.join(" "))
}

fn check_digits(field: &'static str, value: &str, width: usize) -> Result<(), WriteError> {
    let is_valid = value.len() == width && value.bytes().all(|byte| byte.is_ascii_digit());
    is_valid.then_some(()).ok_or(WriteError { field, width })
}

/// An identifier is never truncated or transliterated: the result would name another account.
fn check_identifier(field: &'static str, value: &str, width: usize) -> Result<(), WriteError> {
    let is_valid = (1..=width).contains(&value.len()) && value.bytes().all(|byte| byte.is_ascii_graphic());
    is_valid.then_some(()).ok_or(WriteError { field, width })
}
