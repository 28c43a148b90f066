//! Federal Reserve banking days and the same-day cut-off.

use jiff::civil::{Date, Time, Weekday, time};
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use serde::Serialize;
use utoipa::ToSchema;

/// An invoice approved before this time of day, in the carrier's time zone, is paid that day.
const CUTOFF_TIME: Time = time(14, 0, 0, 0);

/// When an invoice approved now is paid, and until when that date holds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Cutoff {
    #[schema(value_type = String, format = DateTime)]
    pub closes_at: Timestamp,
    #[schema(value_type = String, format = Date)]
    pub payment_date: Date,
    pub is_today: bool,
}

pub fn get_local_date(timestamp: Timestamp, time_zone: &TimeZone) -> Date {
    time_zone.to_datetime(timestamp).date()
}

pub fn get_payment_date(approved_at: Timestamp, time_zone: &TimeZone) -> Date {
    let local_time = time_zone.to_datetime(approved_at);
    if local_time.time() < CUTOFF_TIME && is_banking_day(local_time.date()) {
        local_time.date()
    } else {
        get_next_banking_day(local_time.date())
    }
}

pub fn get_cutoff(now: Timestamp, time_zone: &TimeZone) -> Cutoff {
    let payment_date = get_payment_date(now, time_zone);
    Cutoff {
        closes_at: time_zone.to_timestamp(payment_date.to_datetime(CUTOFF_TIME)).unwrap_or(Timestamp::MAX),
        payment_date,
        is_today: payment_date == get_local_date(now, time_zone),
    }
}

/// Returns the first banking day after `date`.
pub fn get_next_banking_day(date: Date) -> Date {
    date.series(1.day()).skip(1).find(|day| is_banking_day(*day)).unwrap_or(Date::MAX)
}

/// A holiday on a Sunday closes the Monday. One on a Saturday closes nothing.
pub fn is_banking_day(date: Date) -> bool {
    match date.weekday() {
        Weekday::Saturday | Weekday::Sunday => false,
        Weekday::Monday if date.yesterday().is_ok_and(is_fixed_holiday) => false,
        _ => !is_fixed_holiday(date) && !is_floating_holiday(date),
    }
}

/// New Year's Day, Juneteenth, Independence Day, Veterans Day and Christmas.
fn is_fixed_holiday(date: Date) -> bool {
    matches!((date.month(), date.day()), (1, 1) | (6, 19) | (7, 4) | (11, 11) | (12, 25))
}

fn is_floating_holiday(date: Date) -> bool {
    matches!(
        (date.weekday(), date.month(), date.day()),
        (Weekday::Monday, 1, 15..=21) // Martin Luther King Jr. Day: third Monday
            | (Weekday::Monday, 2, 15..=21) // Washington's Birthday: third Monday
            | (Weekday::Monday, 5, 25..=31) // Memorial Day: last Monday
            | (Weekday::Monday, 9, 1..=7) // Labor Day: first Monday
            | (Weekday::Monday, 10, 8..=14) // Columbus Day: second Monday
            | (Weekday::Thursday, 11, 22..=28) // Thanksgiving: fourth Thursday
    )
}
