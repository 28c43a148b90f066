use jiff::ToSpan;
use jiff::civil::{Date, date};
use proptest::prelude::*;

use crate::{VALUE, build_table, read_text};

fn read_dates(values: &[&str]) -> Vec<Option<Date>> {
    build_table(',', values).rows().map(|row| row.require_date(&VALUE).ok()).collect()
}

#[test]
fn usual_spellings_give_the_same_date() {
    let spellings = [
        "2027-02-03",
        "2027/2/3",
        "20270203",
        "2/3/2027",
        "02-03-27",
        "03.02.2027",
        "3-Feb-27",
        "February 3, 2027",
        "Wed, Feb 3, 2027",
        "2027-02-03T23:30:00Z",
        "46421",
    ];
    for text in spellings {
        assert_eq!(read_dates(&[text]), [Some(date(2027, 2, 3))], "{text}");
    }
}

#[test]
fn file_with_a_day_first_date_is_read_day_first() {
    let dates = read_dates(&["03/02/2027", "29/01/2027"]);

    assert_eq!(dates, [Some(date(2027, 2, 3)), Some(date(2027, 1, 29))]);
}

#[test]
fn day_first_date_among_month_first_dates_is_refused() {
    assert_eq!(read_dates(&["29/01/2027", "01/30/2027"]), [None, Some(date(2027, 1, 30))]);
}

#[test]
fn reference_that_looks_like_a_date_does_not_change_the_order_of_another_column() {
    let table = read_text("City,Value,Note\nOmaha,1/12/2027,27-01-12\n");

    assert_eq!(table.rows().next().unwrap().require_date(&VALUE), Ok(date(2027, 1, 12)));
}

#[test]
fn title_date_with_dots_is_read_day_first() {
    let table = read_text("Effective Date: 12.01.2027\nCity,Value\n");

    assert_eq!(table.find_title_date("Effective Date"), Some(date(2027, 1, 12)));
}

#[test]
fn twelve_hour_time_is_read() {
    let table = build_table(',', &["2/3/2027 12:05 AM", "2/3/2027 2:05:09 pm"]);

    let times: Vec<_> = table.rows().map(|row| row.get_date_time(&VALUE).unwrap().unwrap()).collect();
    assert_eq!(times, [date(2027, 2, 3).at(0, 5, 0, 0), date(2027, 2, 3).at(14, 5, 9, 0)]);
}

#[test]
fn impossible_and_absurd_dates_are_refused() {
    for text in ["2027-02-30", "0001-01-01", "9999-12-31", "tomorrow", "12", "NaN", "2/3/2027 25:00"] {
        assert_eq!(read_dates(&[text]), [None], "{text}");
    }
}

proptest! {
    #![proptest_config(milecairn_testing::create_proptest_config(256))]

    #[test]
    fn formatted_dates_round_trip(
        day_offset in 0..36_000_i32,
        format in prop::sample::select(&["%F", "%m/%d/%Y", "%-m/%-d/%y", "%d %b %Y", "%B %-d, %Y", "%d.%m.%Y"]),
    ) {
        let expected = date(2000, 1, 1) + day_offset.days();

        prop_assert_eq!(read_dates(&[&expected.strftime(format).to_string()]), [Some(expected)]);
    }
}
