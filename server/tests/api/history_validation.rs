use sqlx::PgPool;

use crate::support::*;

const FIVE_YEAR_ROWS: &[&str] =
    &["2020-01-02,10,10,100,0,1", "2024-01-02,20,20,100,0,1", "2024-12-31,30,30,100,0,1"];

#[sqlx::test]
async fn history_shorter_than_the_listed_range_is_a_provider_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_history("ACME", FIVE_YEAR_ROWS).await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;

    for rows in [&FIVE_YEAR_ROWS[1..], &FIVE_YEAR_ROWS[..2], &[]] {
        provider.set_response(ACME_PRICES_PATH, build_prices_response(rows)).await;

        assert_error(client.get(PRICES_PATH).await, 502, "provider_error").await;
    }
}

#[sqlx::test]
async fn history_shorter_than_the_listed_range_leaves_the_stored_one_stale(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_history("ACME", FIVE_YEAR_ROWS).await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_prices("ACME").await;
    provider.set_response(ACME_PRICES_PATH, build_prices_response(&FIVE_YEAR_ROWS[1..])).await;

    let prices = client.get_prices("ACME").await;

    assert_eq!(extract_closes(&prices), [10.0, 20.0, 30.0]);
    assert_eq!(prices["isStale"], true);
}

#[sqlx::test]
async fn one_invalid_row_rejects_the_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;

    for row in [
        "2020-01-03,,11,100,0,1",
        "2020-01-03,0,11,100,0,1",
        "2020-01-03,-11,11,100,0,1",
        "2020-01-03,NaN,11,100,0,1",
        "2020-01-03,inf,11,100,0,1",
        "2020-01-03,11,11,100,-1,1",
        "2020-01-03,11,11,100,,1",
        "2020-01-03,11,11,100,0,0",
        "2020-01-03,11,11,100,0,",
        "2020-01-03,11,11",
        "2020-01-02,11,11,100,0,1",
        "2020-01-07,11,11,100,0,1",
        "2020-13-01,11,11,100,0,1",
    ] {
        let rows = ["2020-01-02,10,10,100,0,1", row, "2020-01-06,12,12,100,0,1"];
        provider.set_history("ACME", &rows).await;

        assert_eq!(client.get(PRICES_PATH).await.status(), 502, "{row}");
    }
}

#[sqlx::test]
async fn future_date_rejects_the_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_history("ACME", &[ACME_ROWS[0], "2999-01-01,12,12,100,0,1"]).await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get(PRICES_PATH).await, 502, "provider_error").await;
}

#[sqlx::test]
async fn missing_split_column_rejects_the_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    let body = "date,close,divCash\n2020-01-02,10,0\n2020-01-03,12,0\n";
    provider.set_text(ACME_PRICES_PATH, 200, body).await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get(PRICES_PATH).await, 502, "provider_error").await;
}

#[sqlx::test]
async fn columns_are_read_by_header_name(pool: PgPool) {
    let provider = MockProvider::start().await;
    let body = "splitFactor,divCash,high,close,date\n1,0,99,10,2020-01-02\n1,0,99,12,2020-01-03\n";
    provider.set_text(ACME_PRICES_PATH, 200, body).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
}

#[sqlx::test]
async fn timestamps_are_read_as_calendar_dates(pool: PgPool) {
    let provider = MockProvider::start().await;
    let timestamp = "2020-01-02T00:00:00.000Z";
    provider.set_history("ACME", &[&format!("{timestamp},10,10,100,0,1")]).await;
    provider.set_listed_range("ACME", timestamp, timestamp).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_prices("ACME").await;

    assert_eq!(extract_field(&prices["points"], "date"), ["2020-01-02"]);
}

#[sqlx::test]
async fn unfinished_last_bar_is_omitted(pool: PgPool) {
    let provider = MockProvider::start().await;
    let unfinished_row = format!("{},,,,,", get_today());
    provider.set_history("ACME", &[ACME_ROWS[0], ACME_ROWS[1], &unfinished_row]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
}

#[sqlx::test]
async fn todays_bar_may_be_listed_before_it_is_published(pool: PgPool) {
    let provider = MockProvider::start().await;
    let yesterday_row = format!("{},12,12,100,0,1", get_today().pred_opt().unwrap());
    provider.set_history("ACME", &[ACME_ROWS[0], &yesterday_row]).await;
    provider.set_listed_range("ACME", "2020-01-02", &get_today().to_string()).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
}

#[sqlx::test]
async fn only_trailing_zero_volume_rows_are_omitted(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows = [
        "2022-10-26,40,40,0,0,1",
        "2022-10-27,50,50,100,0,1",
        "2022-10-28,50,50,0,0,1",
        "2022-10-31,50,50,0,0,1",
    ];
    provider.set_history("ACME", &rows).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_prices("ACME").await;

    assert_eq!(extract_field(&prices["points"], "date"), ["2022-10-26", "2022-10-27"]);
}

#[sqlx::test]
async fn reused_ticker_serves_only_the_current_holder(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_prices("ACME").await;

    provider.set_history("ACME", &["2025-06-26,40,40,100,0,1"]).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [40.0]);
}

#[sqlx::test]
async fn history_that_joins_two_listings_is_rejected(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows = ["2021-03-01,3.05,3.05,100,0,1", "2024-10-04,81.46,81.46,100,0,1"];
    provider.set_history("ACME", &rows).await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get(PRICES_PATH).await, 502, "provider_error").await;
}
