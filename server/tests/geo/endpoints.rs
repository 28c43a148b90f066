use milecairn_testing::{TestApp, TestResponse};
use serde_json::json;

const DES_MOINES: &str = "lat=41.6005&lng=-93.6091";

async fn get_as_owner(path: &str) -> TestResponse {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    app.get(&carrier.owner, path).await
}

#[tokio::test]
async fn city_search_returns_name_state_and_coordinate() {
    let response = get_as_owner("/geo/city?q=omaha").await;
    assert_eq!(
        response.assert_success()[0],
        json!({ "name": "Omaha", "state": "NE", "lat": 41.2563, "lng": -95.9404, "isExact": true })
    );
}

#[tokio::test]
async fn city_search_refuses_a_query_over_200_characters() {
    let response = get_as_owner(&format!("/geo/city?q={}", "a".repeat(201))).await;
    response.assert_field_error("q", "too_long");
}

#[tokio::test]
async fn routes_are_listed_best_first_with_their_highways() {
    let response = get_as_owner(&format!("/geo/routes?{DES_MOINES}&destination=Denver")).await;
    let routes = response.assert_success().as_array().unwrap();
    assert_eq!(routes[0]["highwayNames"][0], "I-80");
    assert!((660.0..680.0).contains(&routes[0]["distanceMiles"].as_f64().unwrap()));
    assert!(routes.len() > 1 && routes[0]["polyline"] != routes[1]["polyline"]);
}

#[tokio::test]
async fn routes_pass_through_the_via_city() {
    let path = format!("/geo/routes?{DES_MOINES}&destination=Denver&viaCity=Kansas City, MO");
    assert_eq!(get_as_owner(&path).await.assert_success()[0]["highwayNames"][0], "I-70");
}

#[tokio::test]
async fn routes_are_empty_for_a_destination_off_the_graph() {
    let response = get_as_owner(&format!("/geo/routes?{DES_MOINES}&destination=Honolulu")).await;
    assert_eq!(response.assert_success(), &json!([]));
}

#[tokio::test]
async fn ambiguous_destination_returns_422_with_suggestions() {
    let response = get_as_owner(&format!("/geo/routes?{DES_MOINES}&destination=Springfield")).await;
    response.assert_error(422, "city_ambiguous");
    assert_eq!(response.json["details"]["suggestions"][0]["state"], "MO");
}

#[tokio::test]
async fn unknown_via_city_returns_422_that_names_the_parameter() {
    let path = format!("/geo/routes?{DES_MOINES}&destination=Denver&viaCity=Omhaa");
    let response = get_as_owner(&path).await;
    response.assert_error(422, "city_not_found");
    assert_eq!(response.json["details"]["parameter"], "viaCity");
    assert_eq!(response.json["details"]["suggestions"][0]["name"], "Omaha");
}

#[tokio::test]
async fn latitude_that_is_not_a_number_returns_422() {
    let response = get_as_owner("/geo/routes?lat=NaN&lng=-93&destination=Denver").await;
    response.assert_error(422, "position_invalid");
}
