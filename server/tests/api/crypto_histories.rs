use serde_json::json;
use sqlx::PgPool;
use wiremock::{Request, Respond, ResponseTemplate};

use crate::support::*;

#[sqlx::test]
async fn history_longer_than_the_provider_range_limit_has_each_day_once(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_crypto_history("2011-01-01", "2025-12-31", 10.0).await;
    let client = start_server(&pool, &provider).await;

    let dates = extract_field(&client.get_prices("BTC-USD").await["points"], "date");

    assert_eq!(dates.len(), 5479);
    assert_eq!([&dates[0], &dates[5478]], ["2011-01-01", "2025-12-31"]);
}

#[sqlx::test]
async fn current_utc_day_is_omitted(pool: PgPool) {
    let provider = MockProvider::start().await;
    let yesterday = get_today().pred_opt().unwrap().to_string();
    provider.set_crypto_history(&yesterday, &get_today().to_string(), 10.0).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_prices("BTC-USD").await;

    assert_eq!(extract_field(&prices["points"], "date"), [yesterday]);
}

#[sqlx::test]
async fn close_below_one_cent_is_not_rounded(pool: PgPool) {
    let provider = MockProvider::start().await;
    let body = r#"[{"ticker": "btcusd", "priceData": [
        {"date": "2023-06-01T00:00:00+00:00", "close": 8e-06},
        {"date": "2023-06-02T00:00:00+00:00", "close": 1e-05}
    ]}]"#;
    provider.set_text(CRYPTO_PRICES_PATH, 200, body).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_prices("BTC-USD").await;

    let expected = json!([
        {"date": "2023-06-01", "close": 0.000008, "adjClose": null},
        {"date": "2023-06-02", "close": 0.00001, "adjClose": null},
    ]);
    assert_eq!(prices["points"], expected);
}

#[sqlx::test]
async fn one_failed_or_missing_window_rejects_the_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;

    for (window_start_year, status) in [(2010, 200), (2019, 200), (2010, 404), (2019, 500)] {
        let responder = build_crypto_responder("2019-06-01", "2020-06-01", 10.0);
        let faulty_responder = move |request: &Request| {
            if request.url.as_str().contains(&format!("startDate={window_start_year}")) {
                ResponseTemplate::new(status).set_body_string("[]")
            } else {
                responder.respond(request)
            }
        };
        provider.set_response(CRYPTO_PRICES_PATH, faulty_responder).await;

        assert_error(client.get("/prices?symbol=BTC-USD").await, 502, "provider_error").await;
    }
}

#[sqlx::test]
async fn history_shorter_than_the_stored_one_does_not_replace_it(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_crypto_history("2023-06-01", "2023-06-03", 10.0).await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_prices("BTC-USD").await;
    provider.set_crypto_history("2023-06-01", "2023-06-02", 20.0).await;

    let prices = client.get_prices("BTC-USD").await;

    assert_eq!(extract_closes(&prices), [10.0, 10.0, 10.0]);
    assert_eq!(prices["isStale"], true);
}

#[sqlx::test]
async fn pair_without_any_bar_is_unknown(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_json(CRYPTO_PRICES_PATH, json!([])).await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/prices?symbol=BTC-USD").await, 404, "not_found").await;
}
