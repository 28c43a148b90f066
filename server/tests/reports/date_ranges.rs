use jiff::ToSpan;
use jiff::civil::{Weekday, date};
use milecairn::reports::{DateRange, Interval};
use milecairn_testing::{TestApp, create_proptest_config};
use proptest::prelude::*;
use serde_json::json;

fn parse_range(from: &str, to: &str) -> DateRange {
    DateRange::new(from.parse().unwrap(), to.parse().unwrap()).unwrap()
}

#[test]
fn month_to_date_compares_with_the_same_days_of_the_month_before() {
    assert_eq!(
        parse_range("2027-01-01", "2027-01-10").get_previous(Some(Interval::Month)),
        parse_range("2026-12-01", "2026-12-10")
    );
}

#[test]
fn whole_month_compares_with_the_whole_month_before() {
    assert_eq!(
        parse_range("2027-02-01", "2027-02-28").get_previous(Some(Interval::Month)),
        parse_range("2027-01-01", "2027-01-31")
    );
}

#[test]
fn custom_range_compares_with_as_many_days_just_before() {
    assert_eq!(parse_range("2027-03-05", "2027-03-14").get_previous(None), parse_range("2027-02-23", "2027-03-04"));
}

proptest! {
    #![proptest_config(create_proptest_config(300))]

    #[test]
    fn weeks_cover_the_range_once_and_start_on_mondays(start_offset in 0..3_000_i64, day_count in 0..700_i64) {
        let from = date(2024, 1, 1) + start_offset.days();
        let range = DateRange::new(from, from + day_count.days()).unwrap();

        let weeks = range.split(Interval::Week).unwrap();

        prop_assert_eq!((weeks[0].from, weeks[weeks.len() - 1].to), (range.from, range.to));
        for pair in weeks.windows(2) {
            prop_assert_eq!(pair[0].to + 1.day(), pair[1].from);
            prop_assert_eq!(pair[1].from.weekday(), Weekday::Monday);
        }
        prop_assert!(weeks.iter().all(|week| (0..7).contains(&(week.to - week.from).get_days())));
    }
}

#[tokio::test]
async fn default_range_is_this_month_so_far_in_the_carriers_time_zone() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    app.clock.set_time_from_text("2027-02-01T05:59:00Z");

    let totals = &app.get(&carrier.owner, "/reports").await.json["totals"];

    assert_eq!(json!([totals["from"], totals["to"], totals["revenueCents"]]), json!(["2027-01-01", "2027-01-31", 0]));
}

#[tokio::test]
async fn impossible_or_endless_range_returns_422() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let cases = [
        ("/reports?from=2027-01-02&to=2027-01-01", "report_range_invalid"),
        ("/reports?from=0001-01-01&to=9999-12-31", "report_range_invalid"),
        ("/reports?from=2000-01-01&to=2100-01-01", "report_range_too_long"),
        ("/reports/years/32000", "report_range_invalid"),
    ];
    for (path, code) in cases {
        app.get(&carrier.owner, path).await.assert_error(422, code);
    }
}

#[tokio::test]
async fn driver_cannot_read_any_report() {
    let app = TestApp::start().await;
    let driver = app.create_driver(&app.create_carrier().await).await;
    for path in ["/reports", "/reports/csv", "/reports/years/2027", "/reports/years/2027/csv"] {
        app.get(&driver, path).await.assert_error(403, "owner_only");
    }
}
