use serde_json::{Value, json};

use crate::history::{ALDER, BIRCH, History};

const MARCH_QUERY: &str = "from=2027-03-01&to=2027-03-28";

/// Returns the totals of a period in which every figure not in `figures` is zero.
fn build_totals(from: &str, to: &str, figures: Value) -> Value {
    let mut totals = json!({
        "from": format!("2027-{from}"), "to": format!("2027-{to}"),
        "invoiceCount": 0, "revenueCents": 0, "factoredCents": 0, "notFactoredCents": 0, "feeCents": 0,
        "fuelCents": 0, "fuelSavingsCents": 0, "dieselMilligallons": 0, "dieselCents": 0, "netCents": 0,
        "depositCents": 0, "fuelRepaidCents": 0, "chargesRepaidCents": 0,
    });
    totals.as_object_mut().unwrap().extend(figures.as_object().unwrap().clone());
    totals
}

fn build_february_totals() -> Value {
    build_totals(
        "02-01",
        "02-28",
        json!({
            "invoiceCount": 2, "revenueCents": 400_000, "factoredCents": 400_000, "feeCents": 12_000,
            "fuelCents": 3_299, "fuelSavingsCents": 440, "dieselMilligallons": 10_000, "dieselCents": 3_299,
            "netCents": 384_701, "depositCents": 388_000,
        }),
    )
}

fn build_march_totals(to: &str) -> Value {
    build_totals(
        "03-01",
        to,
        json!({
            "invoiceCount": 4, "revenueCents": 655_050, "factoredCents": 535_050, "notFactoredCents": 120_000,
            "feeCents": 16_051, "fuelCents": 50_085, "fuelSavingsCents": 6_160, "dieselMilligallons": 140_000,
            "dieselCents": 46_186, "netCents": 588_914, "depositCents": 282_817, "fuelRepaidCents": 56_683,
        }),
    )
}

fn build_march_weeks() -> [Value; 4] {
    [
        build_totals(
            "03-01",
            "03-07",
            json!({
                "invoiceCount": 1, "revenueCents": 200_000, "factoredCents": 200_000, "feeCents": 6_000,
                "netCents": 194_000, "depositCents": 194_000,
            }),
        ),
        build_totals(
            "03-08",
            "03-14",
            json!({
                "invoiceCount": 1, "revenueCents": 185_050, "factoredCents": 185_050, "feeCents": 5_551,
                "fuelCents": 32_990, "fuelSavingsCents": 4_400, "dieselMilligallons": 100_000, "dieselCents": 32_990,
                "netCents": 146_509,
            }),
        ),
        build_totals(
            "03-15",
            "03-21",
            json!({
                "invoiceCount": 2, "revenueCents": 270_000, "factoredCents": 150_000, "notFactoredCents": 120_000,
                "feeCents": 4_500, "fuelCents": 17_095, "fuelSavingsCents": 1_760, "dieselMilligallons": 40_000,
                "dieselCents": 13_196, "netCents": 248_405, "depositCents": 88_817, "fuelRepaidCents": 56_683,
            }),
        ),
        build_totals("03-22", "03-28", json!({})),
    ]
}

async fn sum_ledger_cents(history: &History, account: &str, kinds: &[&str]) -> i64 {
    sqlx::query_scalar(
        "SELECT coalesce(sum(amount_cents), 0)::bigint
         FROM ledger_entries JOIN ledger_transactions ON id = transaction_id
         WHERE carrier_id = $1 AND account::text = $2 AND (cardinality($3) = 0 OR kind::text = ANY ($3))",
    )
    .bind(history.carrier.id)
    .bind(account)
    .bind(kinds)
    .fetch_one(&history.app.state.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn report_across_a_daylight_saving_change_has_every_figure() {
    let history = History::create().await;

    let report = history.get_json(&format!("/reports?{MARCH_QUERY}")).await;

    let expected = json!({
        "interval": "week",
        "totals": build_march_totals("03-28"),
        "previous": build_february_totals(),
        "periods": build_march_weeks(),
        "inReviewCents": 65_000,
        "daysToPay": {
            "averageDays": 19,
            "previousAverageDays": 10,
            "debtors": [
                { "debtorId": history.birch_id, "debtorName": BIRCH, "invoiceCount": 2, "averageDays": 18, "previousAverageDays": null },
                { "debtorId": history.alder_id, "debtorName": ALDER, "invoiceCount": 1, "averageDays": 21, "previousAverageDays": 10 },
            ],
        },
        "owed": {
            "asOf": "2027-03-31",
            "totalCents": 415_050,
            "notFactoredCents": 80_000,
            "centsByAge": [335_050, 0, 80_000, 0],
            "debtors": [
                {
                    "debtorId": history.alder_id, "debtorName": ALDER, "totalCents": 230_000,
                    "notFactoredCents": 80_000, "centsByAge": [150_000, 0, 80_000, 0], "oldestDays": 70,
                },
                {
                    "debtorId": history.birch_id, "debtorName": BIRCH, "totalCents": 185_050,
                    "notFactoredCents": 0, "centsByAge": [185_050, 0, 0, 0], "oldestDays": 17,
                },
            ],
        },
    });
    assert_eq!(report, expected);
}

#[tokio::test]
async fn year_statement_has_twelve_months_with_empty_ones_as_zero() {
    let history = History::create().await;

    let months = history.get_json("/reports/years/2027").await["months"].clone();

    assert_eq!(months.as_array().unwrap().len(), 12);
    assert_eq!([&months[1], &months[2]], [&build_february_totals(), &build_march_totals("03-31")]);
    assert_eq!(months[11], build_totals("12-01", "12-31", json!({})));
}

#[tokio::test]
async fn year_totals_equal_the_ledgers() {
    let history = History::create().await;
    let totals = history.get_json("/reports/years/2027").await["totals"].clone();
    let owed = history.get_json("/reports").await["owed"].clone();
    let sum_cents = async |account, kinds| sum_ledger_cents(&history, account, kinds).await;

    assert_eq!(totals["factoredCents"], sum_cents("debtor_receivable", &["advance"]).await);
    // At these terms no reserve is released, so the reserve of an open invoice is its fee.
    assert_eq!(totals["feeCents"], -sum_cents("fee_income", &[]).await - sum_cents("reserve_held", &[]).await);
    assert_eq!(totals["fuelCents"], sum_cents("fuel_balance", &["fuel_purchase", "fuel_refund"]).await);
    assert_eq!(totals["fuelRepaidCents"], -sum_cents("fuel_balance", &["advance"]).await);
    assert_eq!(totals["depositCents"], sum_cents("payouts_payable", &["payout_transfer", "payout_return"]).await);
    let factored_owed_cents = owed["totalCents"].as_i64().unwrap() - owed["notFactoredCents"].as_i64().unwrap();
    assert_eq!(factored_owed_cents, sum_cents("debtor_receivable", &[]).await);
}

#[tokio::test]
async fn csv_has_the_reports_figures_and_keeps_a_formula_as_text() {
    let history = History::create().await;

    let text = history.app.get(&history.carrier.owner, &format!("/reports/csv?{MARCH_QUERY}")).await.get_text();

    let lines: Vec<&str> = text.lines().collect();
    assert_eq!(lines[4], "2027-03-22,2027-03-28,0,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.000");
    assert_eq!(lines[5], "Total,,4,6550.50,5350.50,1200.00,160.51,500.85,61.60,5889.14,2828.17,566.83,0.00,140.000");
    assert_eq!(lines[8], "'=Birch Freight,2,18");
    assert_eq!(lines[13], "'=Birch Freight,1850.50,1850.50,0.00,0.00,0.00");
}
