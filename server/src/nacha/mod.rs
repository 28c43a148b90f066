//! The NACHA file codec. It performs no I/O.

mod parser;
mod record;
mod totals;
mod writer;

pub use parser::{Addenda, Entry, parse_file};
pub use record::ParseError;
pub use writer::{
    AccountKind, Credit, CreditFile, EntryClass, Originator, WriteError, format_trace_number, write_credit_file,
};

const RECORD_LENGTH: usize = 94;
