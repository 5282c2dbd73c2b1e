use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const SPLIT_ROWS: &[&str] = &[
    "2020-08-27,200,48,100,0,1",
    "2020-08-28,200,49,100,2,1",
    "2020-08-31,55,55,100,0,4",
    "2020-09-01,60,60,100,0,1",
];

async fn fetch_adjusted_prices(pool: &PgPool, symbol: &str, rows: &[&str]) -> Value {
    let provider = MockProvider::start().await;
    provider.set_active_tickers(&[symbol]).await;
    provider.set_history(symbol, rows).await;
    start_server(pool, &provider).await.get_prices(symbol).await
}

#[sqlx::test]
async fn closes_before_a_split_are_in_todays_shares(pool: PgPool) {
    let prices = fetch_adjusted_prices(&pool, "ACME", SPLIT_ROWS).await;

    assert_eq!(extract_closes(&prices), [50.0, 50.0, 55.0, 60.0]);
}

#[sqlx::test]
async fn dividends_before_a_split_are_in_todays_shares(pool: PgPool) {
    let prices = fetch_adjusted_prices(&pool, "ACME", SPLIT_ROWS).await;

    let expected = json!([{"exDate": "2020-08-28", "payDate": null, "amountPerShare": 0.5}]);
    assert_eq!(prices["dividends"], expected);
}

#[sqlx::test]
async fn range_that_ends_before_a_split_is_in_todays_shares(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_history("ACME", SPLIT_ROWS).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_json("/prices?symbol=ACME&to=2020-08-27").await;

    assert_eq!(extract_closes(&prices), [50.0]);
}

#[sqlx::test]
async fn reverse_split_raises_earlier_closes(pool: PgPool) {
    let rows = [
        "2020-01-06,2,20,100,0,1",
        "2020-01-07,2,20,100,0,1",
        "2020-01-08,20,20,100,0,0.1",
        "2020-01-09,18,18,100,0,1",
    ];

    let prices = fetch_adjusted_prices(&pool, "ACME", &rows).await;

    assert_eq!(extract_closes(&prices), [20.0, 20.0, 20.0, 18.0]);
}

#[sqlx::test]
async fn dividend_on_a_split_date_is_not_adjusted_for_that_split(pool: PgPool) {
    let rows = ["2020-01-06,100,49,100,0,1", "2020-01-07,50,50,100,1,2"];

    let prices = fetch_adjusted_prices(&pool, "ACME", &rows).await;

    assert_eq!(extract_field(&prices["dividends"], "amountPerShare"), [1.0]);
}

#[sqlx::test]
async fn inexact_split_factor_is_read_as_its_ratio(pool: PgPool) {
    let rows = ["2014-06-06,700,90,100,0,1", "2014-06-09,101,91,100,0,7.000007000007001"];

    let prices = fetch_adjusted_prices(&pool, "ACME", &rows).await;

    assert_eq!(extract_closes(&prices), [100.0, 101.0]);
}

#[sqlx::test]
async fn fractional_spin_off_factor_is_applied_without_rounding(pool: PgPool) {
    let rows = ["2025-10-29,200,188,100,0,1", "2025-10-30,190,190,100,0,1.061"];

    let prices = fetch_adjusted_prices(&pool, "ACME", &rows).await;

    assert_eq!(extract_closes(&prices), [200.0 / 1.061, 190.0]);
}

#[sqlx::test]
async fn distribution_paid_in_shares_becomes_a_split(pool: PgPool) {
    let rows = ["2014-04-02,1135.94,28,100,0,1", "2014-04-03,567.97,28,100,567.97,1"];

    let prices = fetch_adjusted_prices(&pool, "GOOGL", &rows).await;

    assert_eq!(extract_closes(&prices), [567.97, 567.97]);
    assert_eq!(prices["dividends"], json!([]));
}

#[sqlx::test]
async fn distribution_reported_as_both_cash_and_split_counts_once(pool: PgPool) {
    let rows = ["2015-03-03,128,30,100,0,1", "2015-03-04,32,30,100,3,4"];

    let prices = fetch_adjusted_prices(&pool, "HBI", &rows).await;

    assert_eq!(extract_closes(&prices), [32.0, 32.0]);
    assert_eq!(prices["dividends"], json!([]));
}

#[sqlx::test]
async fn spin_off_reported_as_cash_becomes_a_split(pool: PgPool) {
    let rows = ["2011-06-30,60,30,100,0,1", "2011-07-01,40,30,100,20,1"];

    let prices = fetch_adjusted_prices(&pool, "MRO", &rows).await;

    assert_eq!(extract_closes(&prices), [40.0, 40.0]);
    assert_eq!(prices["dividends"], json!([]));
}

#[sqlx::test]
async fn spin_off_reported_as_both_cash_and_split_counts_once(pool: PgPool) {
    let rows = ["2023-09-29,60,50,100,0,1", "2023-10-02,52,50,100,3.67,1.065"];

    let prices = fetch_adjusted_prices(&pool, "K", &rows).await;

    assert_eq!(extract_closes(&prices), [60.0 / 1.065, 52.0]);
    assert_eq!(prices["dividends"], json!([]));
}

#[sqlx::test]
async fn large_dividend_of_another_symbol_stays_cash(pool: PgPool) {
    let rows = ["2014-04-02,120,20,100,0,1", "2014-04-03,20,20,100,100,1"];

    let prices = fetch_adjusted_prices(&pool, "ACME", &rows).await;

    assert_eq!(extract_closes(&prices), [120.0, 20.0]);
    assert_eq!(extract_field(&prices["dividends"], "amountPerShare"), [100.0]);
}

#[sqlx::test]
async fn refresh_after_a_split_restates_stored_closes(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_history("ACME", &["2020-01-02,100,100,100,0,1"]).await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    assert_eq!(extract_closes(&client.get_prices("ACME").await), [100.0]);

    provider.set_history("ACME", &["2020-01-02,100,50,100,0,1", "2020-01-03,55,55,100,0,2"]).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [50.0, 55.0]);
}
