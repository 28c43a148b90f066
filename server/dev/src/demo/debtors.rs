//! Invented brokers and shippers of every grade, and the demo owner's credit checks.

use jiff::SignedDuration;
use milecairn::debtors::CreditGrade::{self, A, B, C, D, Unknown};
use milecairn::debtors::run_credit_check;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor};
use uuid::Uuid;

use super::Demo;

#[derive(Clone, Copy)]
pub struct DemoDebtor {
    pub id: Uuid,
    pub name: &'static str,
    pub mc_number: u32,
    pub city: &'static str,
    pub state: &'static str,
    pub grade: CreditGrade,
    pub days_to_pay: i32,
    pub is_approved: bool,
}

const fn define_debtor(
    name: &'static str,
    mc_number: u32,
    (city, state): (&'static str, &'static str),
    (grade, days_to_pay): (CreditGrade, i32),
) -> DemoDebtor {
    DemoDebtor {
        id: Uuid::from_u128(0xdeb7_0000_0000_4000_8000_0000_0000_0000 + mc_number as u128),
        name,
        mc_number,
        city,
        state,
        grade,
        days_to_pay,
        is_approved: matches!(grade, A | B | C),
    }
}

pub const LARKHOLLOW: DemoDebtor = define_debtor("Larkhollow Logistics", 9041872, ("Tulsa", "OK"), (B, 32));
pub const COPPERWICK: DemoDebtor = define_debtor("Copperwick Freight", 9038514, ("Denver", "CO"), (A, 24));
pub const TESSMOOR: DemoDebtor = define_debtor("Tessmoor Cargo", 9052306, ("Dallas", "TX"), (A, 21));
pub const QUILLFIELD: DemoDebtor = define_debtor("Quillfield Freight", 9047790, ("Phoenix", "AZ"), (C, 47));
pub const DRAYVALE: DemoDebtor = define_debtor("Drayvale Brokers", 9066123, ("Fresno", "CA"), (D, 68));
pub const FENNICK: DemoDebtor = define_debtor("Fennick Shipping", 9071458, ("Toledo", "OH"), (Unknown, 0));

pub const ALL_DEBTORS: [DemoDebtor; 16] = [
    LARKHOLLOW,
    COPPERWICK,
    TESSMOOR,
    QUILLFIELD,
    DRAYVALE,
    FENNICK,
    define_debtor("Ashgrove Supply Chain", 9012647, ("Atlanta", "GA"), (A, 19)),
    define_debtor("Brindlemere Foods", 9019035, ("Des Moines", "IA"), (B, 35)),
    define_debtor("Halvern Transport Group", 9024481, ("Chicago", "IL"), (A, 27)),
    define_debtor("Kestrelton Steel", 9030926, ("Gary", "IN"), (B, 38)),
    define_debtor("Larkspan Brokerage", 9044219, ("Omaha", "NE"), (C, 44)),
    define_debtor("Norwick Produce Exchange", 9058773, ("McAllen", "TX"), (B, 33)),
    define_debtor(
        "Pellridge Intermountain Refrigerated Distribution Services",
        9061550,
        ("Salt Lake City", "UT"),
        (B, 36),
    ),
    DemoDebtor { is_approved: false, ..define_debtor("Sablecrest Freight", 9075302, ("Memphis", "TN"), (C, 54)) },
    define_debtor("Thornmarsh Logistics", 9083164, ("Newark", "NJ"), (D, 81)),
    define_debtor("Wrenfall Express", 9090817, ("Reno", "NV"), (Unknown, 0)),
];

/// The owner's checks, oldest first, with their age in days.
const CREDIT_CHECKS: [(DemoDebtor, i64); 4] = [(FENNICK, 9), (DRAYVALE, 6), (COPPERWICK, 3), (LARKHOLLOW, 2)];

pub async fn load_debtors(demo: &Demo<'_>) -> anyhow::Result<()> {
    for debtor in ALL_DEBTORS {
        create_debtor(demo.state, demo.now - SignedDuration::from_hours(24 * 365), &create_fixture(debtor)).await?;
    }
    for (debtor, age_days) in CREDIT_CHECKS {
        let checked_at = demo.now - SignedDuration::from_hours(24 * age_days);
        run_credit_check(demo.state, checked_at, demo.carriers.owner, debtor.id).await?;
    }
    Ok(())
}

fn create_fixture(debtor: DemoDebtor) -> DebtorFixture {
    let first_word = debtor.name.split(' ').next().unwrap_or_default();
    DebtorFixture {
        id: debtor.id,
        name: debtor.name.to_owned(),
        mc_number: debtor.mc_number.to_string(),
        dot_number: (debtor.mc_number + 500_000).to_string(),
        city: debtor.city.to_owned(),
        state: debtor.state.to_owned(),
        grade: debtor.grade,
        days_to_pay: (debtor.grade != Unknown).then_some(debtor.days_to_pay),
        is_approved: debtor.is_approved,
        billing_email: format!("billing@{}.example", first_word.to_lowercase()),
        is_billing_verified: debtor.is_approved,
    }
}
