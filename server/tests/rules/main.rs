//! Money, typed values, the banking calendar and encryption. These need no database.

mod banking_calendar;
mod encryption;
mod money;
mod typed_values;
