use reqwest::{Method, Response};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

fn build_event(name: &str) -> Value {
    json!({
        "id": Uuid::new_v4(),
        "name": name,
        "occurredAt": "2026-12-01T10:00:00.000Z",
        "installId": Uuid::new_v4(),
    })
}

async fn post_events(client: &ApiClient, events: &[Value]) -> Response {
    let request = client.build_request(Method::POST, "/events").json(&json!({"events": events}));
    request.send().await.unwrap()
}

async fn list_stored_names(pool: &PgPool) -> Vec<String> {
    let query = sqlx::query_scalar("SELECT name::text FROM usage_events ORDER BY 1");
    query.fetch_all(pool).await.unwrap()
}

#[sqlx::test]
async fn each_of_the_five_events_is_stored(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let names = ["calc_run", "paywall_view", "purchase", "scenario_saved", "share"];

    let response = post_events(&client, &names.map(build_event)).await;

    assert_eq!(response.status(), 204);
    assert_eq!(list_stored_names(&pool).await, names);
}

#[sqlx::test]
async fn repeated_event_id_is_stored_once(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let events = vec![build_event("share"); 2];

    for _ in 0..2 {
        assert_eq!(post_events(&client, &events).await.status(), 204);
    }

    assert_eq!(list_stored_names(&pool).await, ["share"]);
}

#[sqlx::test]
async fn invalid_or_additional_field_rejects_the_batch(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for (field, value) in [
        ("name", "screen_view"),
        ("ticker", "AAPL"),
        ("id", "1"),
        ("installId", "someone@example.com"),
        ("occurredAt", "yesterday"),
        ("occurredAt", "-9999-01-01T00:00:00Z"),
    ] {
        let mut event = build_event("share");
        event[field] = json!(value);

        let response = post_events(&client, &[build_event("purchase"), event]).await;

        assert_error(response, 400, "invalid_request").await;
    }
    assert!(list_stored_names(&pool).await.is_empty());
}

#[sqlx::test]
async fn additional_top_level_field_rejects_the_batch(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let body = json!({"events": [build_event("share")], "ticker": "AAPL"});

    let response = client.build_request(Method::POST, "/events").json(&body).send().await.unwrap();

    assert_error(response, 400, "invalid_request").await;
}

#[sqlx::test]
async fn batch_holds_at_most_100_events(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let events = ["share"; 101].map(build_event);

    assert_eq!(post_events(&client, &events[..100]).await.status(), 204);
    assert_error(post_events(&client, &events).await, 413, "payload_too_large").await;
}

#[sqlx::test]
async fn body_over_64_kib_is_rejected(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    let response = post_events(&client, &[build_event(&"x".repeat(64 * 1024))]).await;

    assert_error(response, 413, "payload_too_large").await;
}

#[sqlx::test]
async fn events_expire_90_days_after_they_are_received(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    post_events(&client, &["share", "purchase"].map(build_event)).await;
    let statement = "UPDATE usage_events
        SET received_at = now() - interval '1 day' * CASE name WHEN 'share' THEN 91 ELSE 89 END";
    sqlx::query(statement).execute(&pool).await.unwrap();

    start_server(&pool, &provider).await;

    wait_until(async || list_stored_names(&pool).await == ["purchase"]).await;
}
