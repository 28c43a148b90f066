//! Reads a rate confirmation from its text. Every field is `None` unless the text states it
//! unambiguously, because a wrong suggestion is worse than none.

mod amounts;
mod broker;
mod grid;
mod labels;
mod lane;
mod load_ref;
mod total;

pub use broker::CarrierIdentity;

use crate::invoices::Charge;
use crate::pdf::TextLine;
use grid::Grid;

#[derive(Clone, Debug, Default, PartialEq)]
pub struct RateConfirmation {
    pub broker_name: Option<String>,
    pub broker_mc_number: Option<String>,
    /// Unconfirmed: one counts only if a debtor has exactly that name.
    pub possible_broker_names: Vec<String>,
    pub load_ref: Option<String>,
    pub amount_cents: Option<i64>,
    /// Two or more lines that add up to `amount_cents`.
    pub charges: Option<Vec<Charge>>,
    /// "City, ST".
    pub origin: Option<String>,
    pub destination: Option<String>,
}

/// `lines` are those of all pages, in order. `carrier` is excluded from the broker candidates.
pub fn read_rate_confirmation(lines: &[TextLine], carrier: &CarrierIdentity) -> RateConfirmation {
    let grid = Grid::new(lines);
    let (amount_cents, charges) = total::find_total(&amounts::find_amounts(grid)).unzip();
    let (origin, destination) = lane::find_lane(grid);
    RateConfirmation {
        broker_name: broker::find_broker_name(grid, carrier),
        broker_mc_number: broker::find_broker_mc_number(grid, carrier),
        possible_broker_names: broker::list_possible_names(grid, carrier),
        load_ref: load_ref::find_load_ref(grid),
        amount_cents,
        charges: charges.filter(|charges| charges.len() > 1),
        origin,
        destination,
    }
}

/// Returns the value that all of `values` share, or `None` when they differ or there is none.
fn find_unanimous<T: PartialEq>(values: impl IntoIterator<Item = T>) -> Option<T> {
    let mut values = values.into_iter();
    let first = values.next()?;
    values.all(|value| value == first).then_some(first)
}

/// Compiles a constant pattern, case-insensitively.
fn compile_pattern(pattern: &str) -> regex::Regex {
    regex::RegexBuilder::new(pattern).case_insensitive(true).build().expect("the pattern is a valid constant")
}
