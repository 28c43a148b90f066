//! The loads that the demo carriers hauled, and what became of each.

use super::super::debtors::{COPPERWICK, DemoDebtor, LARKHOLLOW, QUILLFIELD, TESSMOOR};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Outcome {
    /// Only the rate confirmation is in.
    AwaitingBol,
    /// Both papers are in, without an invoice.
    ReadyToInvoice,
    Draft,
    /// Sent by the carrier, and marked paid once the debtor's usual days have passed.
    BilledByCarrier,
    Withdrawn,
    Submitted,
    InReview,
    Rejected,
    Approved,
    /// Approved late on its invoice date and paid this morning.
    FundedToday,
    /// Funded, and paid by the debtor once its usual days have passed.
    Funded,
}

#[derive(Clone)]
pub struct Haul {
    pub age_days: i64,
    pub debtor: DemoDebtor,
    pub load_ref: String,
    pub lane: (&'static str, &'static str),
    pub amount_cents: i64,
    pub lumper_cents: i64,
    pub days_to_pay: i64,
    pub outcome: Outcome,
}

const HISTORY_DAYS: i64 = 182;
const HISTORY_HAUL_COUNT: usize = 86;

/// Origin, destination and the usual rate in dollars.
const LANES: [(&str, &str, i64); 11] = [
    ("Omaha, NE", "Memphis, TN", 2_000),
    ("Denver, CO", "St. Louis, MO", 2_650),
    ("Joplin, MO", "Dallas, TX", 1_450),
    ("Wichita, KS", "Chicago, IL", 2_300),
    ("Lincoln, NE", "Atlanta, GA", 3_050),
    ("Tulsa, OK", "Little Rock, AR", 1_150),
    ("Kansas City, MO", "Houston, TX", 2_200),
    ("Des Moines, IA", "Nashville, TN", 1_950),
    ("Dallas, TX", "Omaha, NE", 1_800),
    ("Chicago, IL", "Denver, CO", 2_900),
    ("Memphis, TN", "Kansas City, MO", 1_400),
];

/// Each debtor with the prefix and the latest value of its load numbers.
const DEBTOR_ROTATION: [(DemoDebtor, &str, usize); 7] = [
    (LARKHOLLOW, "LH", 58_100),
    (TESSMOOR, "TC", 41_800),
    (COPPERWICK, "CW", 77_000),
    (QUILLFIELD, "QF", 30_800),
    (LARKHOLLOW, "LH", 58_100),
    (COPPERWICK, "CW", 77_000),
    (TESSMOOR, "TC", 41_800),
];

fn define_haul(
    age_days: i64,
    debtor: DemoDebtor,
    load_ref: &str,
    lane_index: usize,
    dollars: i64,
    outcome: Outcome,
) -> Haul {
    let (origin, destination, _) = LANES[lane_index];
    Haul {
        age_days,
        debtor,
        load_ref: load_ref.to_owned(),
        lane: (origin, destination),
        amount_cents: dollars * 100,
        lumper_cents: 0,
        days_to_pay: debtor.days_to_pay.into(),
        outcome,
    }
}

/// Six months of about three loads a week, then a last week with every status. Oldest first.
pub fn list_established_hauls() -> Vec<Haul> {
    let recent_hauls = [
        define_haul(7, TESSMOOR, "TC-41866", 8, 2_150, Outcome::Funded),
        define_haul(6, QUILLFIELD, "QF-30917", 10, 975, Outcome::Withdrawn),
        define_haul(3, TESSMOOR, "TC-41890", 2, 1_200, Outcome::Draft),
        define_haul(1, COPPERWICK, "CW-77086", 1, 2_850, Outcome::FundedToday),
        define_haul(1, QUILLFIELD, "QF-30952", 5, 1_480, Outcome::Rejected),
        define_haul(0, LARKHOLLOW, "LH-58164", 4, 3_200, Outcome::Approved),
        define_haul(0, COPPERWICK, "CW-77120", 3, 2_400, Outcome::InReview),
        define_haul(0, TESSMOOR, "TC-41907", 2, 1_650, Outcome::Submitted),
        define_haul(0, COPPERWICK, "CW-77148", 9, 2_950, Outcome::AwaitingBol),
        define_haul(0, LARKHOLLOW, "LH-58213", 0, 2_000, Outcome::ReadyToInvoice),
    ];
    (0..HISTORY_HAUL_COUNT).map(create_history_haul).chain(recent_hauls).collect()
}

/// A few loads from before the suspension. The last advance is still held.
pub fn list_suspended_hauls() -> Vec<Haul> {
    vec![
        define_haul(58, COPPERWICK, "CW-75412", 7, 1_900, Outcome::Funded),
        define_haul(31, QUILLFIELD, "QF-30266", 6, 2_250, Outcome::Funded),
        define_haul(12, LARKHOLLOW, "LH-57730", 10, 1_375, Outcome::Funded),
        define_haul(4, TESSMOOR, "TC-41873", 8, 1_725, Outcome::Approved),
    ]
}

/// Co-prime cycle lengths vary the lane, the rate and the payment delay without randomness.
fn create_history_haul(index: usize) -> Haul {
    let (debtor, prefix, latest_load_number) = DEBTOR_ROTATION[index % DEBTOR_ROTATION.len()];
    let load_ref = format!("{prefix}-{}", latest_load_number - (HISTORY_HAUL_COUNT - index) * 37);
    let lane_index = index * 4 % LANES.len();
    let step = index as i64;
    let age_days = HISTORY_DAYS - step * 2 - step * 5 % 3;
    let dollars = LANES[lane_index].2 + (step * 7 % 13 - 6) * 25 + step * 2 / 25 * 25;
    let outcome = if index % 13 == 4 { Outcome::BilledByCarrier } else { Outcome::Funded };
    let lumper_cents = if index % 9 == 4 { 18_500 } else { 0 };
    let haul = define_haul(age_days, debtor, &load_ref, lane_index, dollars, outcome);
    Haul {
        amount_cents: haul.amount_cents + lumper_cents,
        lumper_cents,
        days_to_pay: haul.days_to_pay + step * 3 % 5 - 2,
        ..haul
    }
}
