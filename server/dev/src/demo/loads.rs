//! Invented loads from the demo brokers, picking up in the next few days.

use jiff::Timestamp;
use jiff::tz::TimeZone;
use milecairn::geo::{Coordinate, calculate_road_miles};
use milecairn::loads::save_postings;
use milecairn::state::AppState;
use milecairn_testing::fixtures::loads::generate_postings;

use super::debtors::ALL_DEBTORS;

const LOAD_COUNT: usize = 900;
const CITY_COUNT: usize = 450;

pub async fn refresh_loads(state: &AppState, now: Timestamp) -> anyhow::Result<()> {
    let mc_numbers = ALL_DEBTORS.map(|debtor| debtor.mc_number.to_string());
    let mut postings = generate_postings(
        LOAD_COUNT,
        CITY_COUNT,
        &mc_numbers,
        TimeZone::UTC.to_datetime(now).date(),
    );
    for posting in &mut postings {
        let origin = Coordinate {
            lat: posting.origin_lat,
            lng: posting.origin_lng,
        };
        let destination = Coordinate {
            lat: posting.destination_lat,
            lng: posting.destination_lng,
        };
        posting.miles = calculate_road_miles(origin, destination)
            .map_or(posting.miles, |miles| miles.round() as i32);
    }
    save_postings(&mut *state.pool.acquire().await?, &postings).await?;
    Ok(())
}
