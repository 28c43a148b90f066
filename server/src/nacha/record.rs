use std::ops::RangeInclusive;

use super::RECORD_LENGTH;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ParseError {
    #[error("the file is empty")]
    Empty,
    #[error("line {line_number} has {length} characters; a NACHA record has 94")]
    RecordLength { line_number: usize, length: usize },
    #[error("line {line_number}: expected {expected}, found record type {found:?}")]
    UnexpectedRecord { line_number: usize, expected: &'static str, found: char },
    #[error("the file ends before its {expected}; it is truncated")]
    Truncated { expected: &'static str },
    /// The value is omitted because a shifted field can hold a bank number.
    #[error("line {line_number}, {record}: {field} must be digits")]
    NotNumeric { line_number: usize, record: &'static str, field: &'static str },
    #[error("line {line_number}, {record}: {field} is {stated}, but the records give {calculated}")]
    ControlMismatch { line_number: usize, record: &'static str, field: &'static str, stated: i64, calculated: i64 },
}

/// One record. Columns are 1-based and inclusive, as in the NACHA rules.
pub(super) struct Record {
    pub line_number: usize,
    characters: [char; RECORD_LENGTH],
}

impl Record {
    pub fn get_type_code(&self) -> char {
        self.characters[0]
    }

    pub fn is_padding(&self) -> bool {
        self.characters.iter().all(|&character| character == '9')
    }

    pub fn read_text(&self, columns: RangeInclusive<usize>) -> String {
        self.read_field(columns).trim().to_owned()
    }

    pub fn read_digits(&self, field: &'static str, columns: RangeInclusive<usize>) -> Result<String, ParseError> {
        let value = self.read_field(columns);
        if value.bytes().all(|byte| byte.is_ascii_digit()) {
            return Ok(value);
        }
        Err(ParseError::NotNumeric { line_number: self.line_number, record: self.get_name(), field })
    }

    pub fn read_number(&self, field: &'static str, columns: RangeInclusive<usize>) -> Result<i64, ParseError> {
        let digits = self.read_digits(field, columns)?;
        Ok(digits.parse().expect("a field of at most 15 digits fits i64"))
    }

    pub fn check_control_field(
        &self,
        field: &'static str,
        columns: RangeInclusive<usize>,
        calculated: i64,
    ) -> Result<(), ParseError> {
        let stated = self.read_number(field, columns)?;
        if stated == calculated {
            return Ok(());
        }
        Err(ParseError::ControlMismatch {
            line_number: self.line_number,
            record: self.get_name(),
            field,
            stated,
            calculated,
        })
    }

    fn read_field(&self, columns: RangeInclusive<usize>) -> String {
        self.characters[columns.start() - 1..*columns.end()].iter().collect()
    }

    fn get_name(&self) -> &'static str {
        match self.get_type_code() {
            '1' => "file header",
            '5' => "batch header",
            '6' => "entry",
            '7' => "addenda",
            '8' => "batch control",
            _ => "file control",
        }
    }
}

/// Splits `text` into records. Blank lines are skipped, trailing spaces are optional, and a line
/// may hold several whole records, as it does when a bank sends no line breaks.
/// Records are built on demand, so a large file of another kind is refused before it fills memory.
pub(super) fn split_records(text: &str) -> Result<impl Iterator<Item = Record>, ParseError> {
    let lines = text.lines().flat_map(|line| line.split('\r')).zip(1..);
    for (line, line_number) in lines.clone() {
        let length = line.chars().count();
        if line.trim_end().chars().count() > RECORD_LENGTH && !length.is_multiple_of(RECORD_LENGTH) {
            return Err(ParseError::RecordLength { line_number, length });
        }
    }
    Ok(lines.flat_map(|(line, line_number)| split_line(line, line_number)))
}

fn split_line(line: &str, line_number: usize) -> impl Iterator<Item = Record> {
    let mut remainder = line.trim_end().chars().peekable();
    std::iter::from_fn(move || {
        remainder.peek()?;
        Some(Record { line_number, characters: std::array::from_fn(|_| remainder.next().unwrap_or(' ')) })
    })
}
