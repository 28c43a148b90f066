//! Invented loads from the demo brokers, picking up in the next few days.

use jiff::Timestamp;
use jiff::tz::TimeZone;
use milecairn::loads::save_postings;
use milecairn::state::AppState;
use milecairn_testing::fixtures::loads::generate_postings;

use super::debtors::ALL_DEBTORS;

const LOAD_COUNT: usize = 2_250;
const CITY_COUNT: usize = 450;
/// How many times as many loads an approved broker posts as any other.
const APPROVED_BROKER_WEIGHT: usize = 4;

pub async fn refresh_loads(state: &AppState, now: Timestamp) -> anyhow::Result<()> {
    let mc_numbers: Vec<String> = ALL_DEBTORS
        .iter()
        .flat_map(|debtor| {
            vec![debtor.mc_number.to_string(); if debtor.is_approved { APPROVED_BROKER_WEIGHT } else { 1 }]
        })
        .collect();
    let postings = generate_postings(LOAD_COUNT, CITY_COUNT, &mc_numbers, TimeZone::UTC.to_datetime(now).date());
    save_postings(&mut *state.pool.acquire().await?, &postings).await?;
    Ok(())
}
