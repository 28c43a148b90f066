use jiff::SignedDuration;
use milecairn::fuel_stations::{FuelStation, list_stations};
use milecairn::geo::find_city;
use milecairn::imports::{ImportKind, ImportReport};
use milecairn_testing::TestApp;

const OPIS_PRICES: &[u8] = include_bytes!("fixtures/opis_prices.csv");
const STORE_PRICES: &[u8] = include_bytes!("fixtures/store_prices.csv");
const SITE_PRICES: &[u8] = include_bytes!("fixtures/site_prices.xlsx");
const HEADER: &str = "Store #,City,State,Retail Price,Your Price,Effective Date,Lat,Lng,Amenities";
const AURORA_ID: &str = "store-1-aurora-ne";

async fn import_prices(app: &TestApp, bytes: &[u8]) -> ImportReport {
    app.import_file(ImportKind::Stations, bytes).await
}

async fn import_rows(app: &TestApp, rows: &[&str]) -> ImportReport {
    import_prices(app, format!("{HEADER}\n{}", rows.join("\n")).as_bytes()).await
}

async fn get_station(app: &TestApp, id: &str) -> FuelStation {
    let stations = list_stations(&mut *app.acquire().await).await.unwrap();
    stations.into_iter().find(|station| station.id == id).expect("the station was imported")
}

fn list_skipped_rows(report: &ImportReport) -> Vec<String> {
    report.skipped_rows.iter().map(|row| format!("{}: {}", row.row_number, row.cause)).collect()
}

#[tokio::test]
async fn opis_prices_are_rounded_to_mills_and_have_no_discount() {
    let app = TestApp::start().await;
    import_prices(&app, OPIS_PRICES).await;
    let station = get_station(&app, "opis-7004").await;
    assert_eq!((station.diesel_mills, station.card_diesel_mills), (3_200, 3_200));
}

#[tokio::test]
async fn repeated_id_keeps_its_last_price() {
    let app = TestApp::start().await;
    import_prices(&app, OPIS_PRICES).await;
    assert_eq!(get_station(&app, "opis-7002").await.diesel_mills, 3_492);
}

#[tokio::test]
async fn report_names_repeated_and_canadian_rows() {
    let app = TestApp::start().await;
    let report = import_prices(&app, OPIS_PRICES).await;
    assert_eq!(report.added_count, 3);
    assert_eq!(
        list_skipped_rows(&report),
        ["3: The station is repeated in row 5, which replaces this one", "4: State \"ON\" is not a US state"]
    );
}

#[tokio::test]
async fn station_without_coordinates_is_placed_approximately_at_its_city() {
    let app = TestApp::start().await;
    import_prices(&app, OPIS_PRICES).await;
    let station = get_station(&app, "opis-7004").await;
    assert_eq!(station.coordinate(), find_city("Fort Worth", "TX").unwrap().coordinate);
    assert!(station.is_location_approximate);
}

#[tokio::test]
async fn known_station_keeps_what_a_later_row_leaves_out() {
    let app = TestApp::start().await;
    import_rows(&app, &["1,Aurora,NE,3.799,,,40.82391,-97.99672,CAT Scale; Showers"]).await;

    import_rows(&app, &["001,AURORA,NE,3.699,,,,,"]).await;

    let station = get_station(&app, AURORA_ID).await;
    assert_eq!((station.diesel_mills, station.lat), (3_699, 40.82391));
    assert_eq!(station.amenities, ["showers", "scale"]);
    assert!(!station.is_location_approximate);
}

#[tokio::test]
async fn store_layout_gives_card_price_coordinates_and_local_midnight() {
    let app = TestApp::start().await;
    import_prices(&app, STORE_PRICES).await;
    let station = get_station(&app, "store-412-aurora-ne").await;
    assert_eq!((station.diesel_mills, station.card_diesel_mills), (3_799, 3_248));
    assert_eq!((station.lat, station.lng), (40.82391, -97.99672));
    assert_eq!(station.updated_at.to_string(), "2027-01-12T06:00:00Z");
}

#[tokio::test]
async fn card_price_above_the_posted_price_becomes_the_posted_price() {
    let app = TestApp::start().await;
    import_prices(&app, STORE_PRICES).await;
    assert_eq!(get_station(&app, "store-518-hudson-co").await.card_diesel_mills, 3_659);
}

#[tokio::test]
async fn site_workbook_gives_diesel_rows_with_the_date_above_the_header() {
    let app = TestApp::start().await;
    let report = import_prices(&app, SITE_PRICES).await;
    let station = get_station(&app, "site-412-aurora-ne").await;
    assert_eq!((station.diesel_mills, station.card_diesel_mills), (3_849, 3_341));
    assert_eq!(station.updated_at.to_string(), "2027-01-11T06:00:00Z");
    assert_eq!(list_skipped_rows(&report), ["6: Prod \"DEF\" is not diesel"]);
}

#[tokio::test]
async fn same_store_number_in_two_chains_is_two_stations() {
    let app = TestApp::start().await;
    import_prices(&app, STORE_PRICES).await;
    let report = import_prices(&app, SITE_PRICES).await;
    assert_eq!((report.added_count, report.changed_count), (2, 0));
}

#[tokio::test]
async fn repeated_import_changes_nothing_even_a_day_later() {
    let app = TestApp::start().await;
    import_prices(&app, OPIS_PRICES).await;
    let expected = get_station(&app, "opis-7001").await;
    app.clock.advance_time(SignedDuration::from_hours(30));

    let report = import_prices(&app, OPIS_PRICES).await;

    assert_eq!((report.added_count, report.changed_count, report.unchanged_count), (0, 0, 3));
    assert_eq!(get_station(&app, "opis-7001").await, expected);
}

#[tokio::test]
async fn next_file_renews_a_price_that_did_not_move() {
    let app = TestApp::start().await;
    import_rows(&app, &["1,Aurora,NE,3.799", "2,York,NE,3.699"]).await;
    app.clock.advance_time(SignedDuration::from_hours(30));

    import_rows(&app, &["1,Aurora,NE,3.799", "2,York,NE,3.749"]).await;

    assert_eq!(get_station(&app, AURORA_ID).await.updated_at, app.now());
}

#[tokio::test]
async fn older_price_does_not_replace_a_newer_one() {
    let app = TestApp::start().await;
    import_rows(&app, &["1,Aurora,NE,3.799,,2027-01-12"]).await;
    let report = import_rows(&app, &["1,Aurora,NE,3.599,,2027-01-10"]).await;
    assert_eq!(report.skipped_count, 1);
    assert_eq!(get_station(&app, AURORA_ID).await.diesel_mills, 3_799);
}

#[tokio::test]
async fn price_for_tomorrow_is_dated_at_its_import() {
    let app = TestApp::start().await;
    import_rows(&app, &["1,Aurora,NE,3.799,,2027-01-13"]).await;
    assert_eq!(get_station(&app, AURORA_ID).await.updated_at, app.now());
}

#[tokio::test]
async fn bad_rows_are_named_and_spoil_no_other() {
    let app = TestApp::start().await;
    let rows = [
        "2,York,NE,379.9",
        "3,Nowhereville,NE,3.799",
        "4,York,NE,3.799,,,40.8,97.6",
        "5,York,NE,3.799,,2027-12-01",
        "???,York,NE,3.799",
        "1,Aurora,NE,3.799",
    ];

    let report = import_rows(&app, &rows).await;

    assert_eq!(report.added_count, 1);
    assert_eq!(
        list_skipped_rows(&report),
        [
            "2: Retail Price \"379.9\" is not a price from $1 to $20 a gallon",
            "3: City \"Nowhereville\" is not a known city, and the row has no coordinates",
            "4: Longitude \"97.6\" is not a US longitude, from -180 to -66",
            "5: Effective Date \"2027-12-01\" is not a date from 2000 to 4 days from now",
            "6: Store Number \"???\" has no letter or digit",
        ]
    );
}
