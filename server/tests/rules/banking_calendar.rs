use jiff::civil::{Date, Weekday, date};
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use milecairn::banking_calendar::{get_cutoff, get_payment_date, is_banking_day};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

fn get_chicago_zone() -> TimeZone {
    TimeZone::get("America/Chicago").unwrap()
}

fn get_chicago_payment_date(approved_at: &str) -> Date {
    get_payment_date(approved_at.parse().unwrap(), &get_chicago_zone())
}

fn list_closed_weekdays(year: i16) -> String {
    let days = date(year, 1, 1).series(1.day()).take_while(|day| day.year() == year);
    let weekdays = days.filter(|day| !matches!(day.weekday(), Weekday::Saturday | Weekday::Sunday));
    let closed_days: Vec<_> =
        weekdays.filter(|day| !is_banking_day(*day)).map(|day| day.strftime("%b %-d").to_string()).collect();
    closed_days.join(", ")
}

#[test]
fn holidays_of_2027_match_the_federal_reserve() {
    assert_eq!(list_closed_weekdays(2027), "Jan 1, Jan 18, Feb 15, May 31, Jul 5, Sep 6, Oct 11, Nov 11, Nov 25");
}

#[test]
fn holidays_of_2028_match_the_federal_reserve() {
    assert_eq!(list_closed_weekdays(2028), "Jan 17, Feb 21, May 29, Jun 19, Jul 4, Sep 4, Oct 9, Nov 23, Dec 25");
}

#[test]
fn approval_before_2_pm_is_paid_that_day() {
    assert_eq!(get_chicago_payment_date("2027-01-15T13:59:59-06:00"), date(2027, 1, 15));
}

#[test]
fn approval_at_2_pm_before_a_holiday_weekend_is_paid_on_tuesday() {
    assert_eq!(get_chicago_payment_date("2027-01-15T14:00:00-06:00"), date(2027, 1, 19));
}

#[test]
fn approval_on_a_saturday_morning_is_paid_on_monday() {
    assert_eq!(get_chicago_payment_date("2027-01-23T09:00:00-06:00"), date(2027, 1, 25));
}

proptest! {
    #![proptest_config(create_proptest_config(500))]

    #[test]
    fn payment_date_changes_exactly_at_the_cutoff(second in 1_790_000_000..2_100_000_000_i64) {
        let time_zone = get_chicago_zone();
        let cutoff = get_cutoff(Timestamp::from_second(second).unwrap(), &time_zone);
        prop_assert_eq!(get_payment_date(cutoff.closes_at - 1.second(), &time_zone), cutoff.payment_date);
        prop_assert!(get_payment_date(cutoff.closes_at, &time_zone) > cutoff.payment_date);
    }
}
