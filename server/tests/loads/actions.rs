use serde_json::json;

use crate::helpers::{create_posting, list_ids, start_with_postings};

#[tokio::test]
async fn saved_load_belongs_to_the_user_who_saved_it() {
    let (app, carrier) = start_with_postings(&["a", "b"].map(create_posting)).await;
    let driver = app.create_driver(&carrier).await;

    app.put(&driver, "/loads/a/saved", json!({})).await.assert_success();

    assert_eq!(list_ids(&app, &driver, "savedOnly=true").await, ["a"]);
    assert_eq!(app.get(&carrier.owner, "/loads/a").await.json["saved"], false);
}

#[tokio::test]
async fn one_removal_undoes_repeated_saves() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;
    for _ in 0..2 {
        app.put(&carrier.owner, "/loads/a/saved", json!({})).await.assert_success();
    }

    app.delete(&carrier.owner, "/loads/a/saved").await.assert_success();

    assert_eq!(list_ids(&app, &carrier.owner, "savedOnly=true").await, [""; 0]);
}

#[tokio::test]
async fn actions_on_an_unknown_load_return_404() {
    let (app, carrier) = start_with_postings(&[]).await;

    app.put(&carrier.owner, "/loads/a/saved", json!({})).await.assert_error(404, "load_not_found");
    app.post(&carrier.owner, "/loads/a/call", json!({})).await.assert_error(404, "load_not_found");
}

#[tokio::test]
async fn call_files_a_relay_request_and_returns_the_support_line() {
    let (app, carrier) = start_with_postings(&[create_posting("a")]).await;

    let call = app.post(&carrier.owner, "/loads/a/call", json!({})).await.json;

    let thread = app.get(&carrier.owner, "/support/messages").await.get_text();
    assert_eq!(call["supportPhone"], app.state.settings.factor.support_phone);
    assert!(thread.contains(call["reference"].as_str().unwrap()), "{thread}");
    assert!(thread.contains("Omaha, NE to Denver, CO, Jan 12, $1,400.00"), "{thread}");
}
