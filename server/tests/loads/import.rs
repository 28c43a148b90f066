use milecairn::imports::{ImportKind, ImportReport};
use milecairn_testing::TestApp;
use serde_json::{Value, json};

use crate::helpers::start_with_postings;

const HEADER: &str =
    "Origin City,Origin State,Destination City,Destination State,Pickup Date,Equipment,Rate,Broker MC,Miles";
const ROW: &str = "Omaha,NE,Denver,CO,1/14/2027,V,\"$1,400.00\",MC-009041872,520";

async fn import_rows(app: &TestApp, rows: &[&str]) -> ImportReport {
    app.import_file(ImportKind::Loads, format!("{HEADER}\n{}\n", rows.join("\n"))).await
}

async fn import_and_list(rows: &[&str]) -> Vec<Value> {
    let (app, carrier) = start_with_postings(&[]).await;
    import_rows(&app, rows).await;
    app.get(&carrier.owner, "/loads").await.json["items"].as_array().unwrap().clone()
}

#[tokio::test]
async fn import_adds_a_load_of_an_unknown_broker() {
    let loads = import_and_list(&[ROW]).await;

    assert_eq!(
        ["destination", "pickupDate", "miles", "rateCents", "brokerName", "brokerGrade"]
            .map(|field| loads[0][field].clone()),
        [json!("Denver, CO"), json!("2027-01-14"), json!(520), json!(140_000), json!("MC 9041872"), json!("unknown")],
    );
}

#[tokio::test]
async fn import_reads_equipment_codes_and_words() {
    let cases = [
        ("V", "dry_van"),
        ("53' Dry Van", "dry_van"),
        ("r", "reefer"),
        ("Reefer", "reefer"),
        ("F", "flatbed"),
        ("FD", "flatbed"),
    ];
    let rows: Vec<_> = (0..)
        .zip(cases)
        .map(|(index, (text, _))| format!("Omaha,NE,Denver,CO,1/14/2027,{text},{},{},520", 2000 - index, 100 + index))
        .collect();

    let loads = import_and_list(&rows.iter().map(String::as_str).collect::<Vec<_>>()).await;

    assert_eq!(loads.iter().map(|load| &load["equipment"]).collect::<Vec<_>>(), cases.map(|(_, expected)| expected));
}

#[tokio::test]
async fn import_routes_missing_miles() {
    let loads = import_and_list(&["Omaha,NE,Denver,CO,1/14/2027,V,1400,9041872,"]).await;

    assert!((530..=550).contains(&loads[0]["miles"].as_i64().unwrap()));
}

#[tokio::test]
async fn import_keeps_0_miles_and_so_hides_the_load() {
    assert!(import_and_list(&["Omaha,NE,Denver,CO,1/14/2027,V,1400,9041872,0"]).await.is_empty());
}

#[tokio::test]
async fn repeated_import_changes_nothing() {
    let (app, _) = start_with_postings(&[]).await;
    import_rows(&app, &[ROW]).await;

    let report = import_rows(&app, &[ROW]).await;

    assert_eq!((report.added_count, report.changed_count, report.unchanged_count), (0, 0, 1));
}

#[tokio::test]
async fn new_rate_changes_the_existing_load() {
    let (app, _) = start_with_postings(&[]).await;
    import_rows(&app, &[ROW]).await;

    let report = import_rows(&app, &[&ROW.replace("1,400", "1,550")]).await;

    assert_eq!((report.added_count, report.changed_count), (0, 1));
}

#[tokio::test]
async fn import_skips_each_bad_row_and_names_its_column() {
    let (app, _) = start_with_postings(&[]).await;
    let cases = [
        ("Omaha,NE,Denver,CO,1/14/2027,V,,9041872,520", "Rate"),
        ("Omaha,NE,Denver,CO,1/14/2027,V,2.45,9041872,520", "Rate"),
        ("Omaha,NE,Toronto,ON,1/14/2027,V,1400,9041872,520", "Destination City"),
        ("Omaha,NE,Denver,CO,1/2/2027,V,1400,9041872,520", "Pickup Date"),
        ("Omaha,NE,Denver,CO,1/14/2027,Tanker,1400,9041872,520", "Equipment"),
        ("Omaha,NE,Denver,CO,1/14/2027,V,1400,call us,520", "Broker MC"),
        ("Omaha,NE,Denver,CO,1/14/2027,V,1400,9041872,-5", "Miles"),
        (ROW, "A later row"),
    ];

    let report = import_rows(&app, &[&cases.map(|(row, _)| row)[..], &[ROW]].concat()).await;

    assert_eq!((report.added_count, report.skipped_rows.len()), (1, cases.len()));
    for (skipped_row, (_, expected)) in report.skipped_rows.iter().zip(cases) {
        assert!(skipped_row.cause.starts_with(expected), "{}", skipped_row.cause);
    }
}

#[tokio::test]
async fn imported_phone_shows_on_a_relay_request_to_staff_only() {
    let phone = "402-555-0177 x12";
    let (app, carrier) = start_with_postings(&[]).await;
    app.import_file(ImportKind::Loads, format!("{HEADER},Phone\n{ROW},{phone}\n")).await;
    let loads = app.get(&carrier.owner, "/loads").await;
    let call_path = format!("/loads/{}/call", loads.json["items"][0]["id"].as_str().unwrap());
    app.post(&carrier.owner, &call_path, json!({})).await.assert_success();

    let thread_query = sqlx::query_scalar::<_, String>("SELECT id::text FROM support_threads");
    let thread_id = thread_query.fetch_one(&app.state.pool).await.unwrap();
    let staff_page = app.sign_in_staff().await.get_page(&format!("/staff/support/{thread_id}")).await;
    let messages = app.get(&carrier.owner, "/support/messages").await.get_text();

    assert_eq!([staff_page, loads.get_text(), messages].map(|text| text.contains(phone)), [true, false, false]);
}
