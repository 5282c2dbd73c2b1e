//! Tests of the real binary: its log, its signals and its own connection pool.

use std::{fs, time::Duration};

use sqlx::PgPool;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::support::*;

const APPLICATION_NAME: &str = "server-under-test";

struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    async fn start(pool: &PgPool, provider: &MockProvider) -> (Self, ApiClient) {
        let log_file = NamedTempFile::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_hindworth-server"))
            .args(build_server_arguments(pool, provider))
            .env("PRICE_TTL_SECONDS", "0")
            .env("RUST_LOG", "info,tower_http=debug")
            .env("PGAPPNAME", APPLICATION_NAME)
            .stdout(log_file.reopen().unwrap())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let process = Self { child, log_file };
        let log = process.wait_for_log("listening on ").await;
        let (_, base_url) = log.lines().find_map(|line| line.split_once("listening on ")).unwrap();
        (process, ApiClient::new(base_url.to_owned()))
    }

    /// Returns the whole log once it contains `text`.
    async fn wait_for_log(&self, text: &str) -> String {
        let read_log = || fs::read_to_string(&self.log_file).unwrap();
        wait_until(async || read_log().contains(text)).await;
        read_log()
    }

    /// Requests ACME's prices, and sends `signal` while the provider delays its answer.
    async fn signal_during_download(
        &self,
        signal: &str,
        client: &ApiClient,
        provider: &MockProvider,
    ) -> reqwest::Result<reqwest::Response> {
        let rows = [ACME_ROWS[0], "2020-01-03,6,6,100,0,2"];
        let slow_response = build_prices_response(&rows).set_delay(Duration::from_secs(2));
        provider.set_response(ACME_PRICES_PATH, slow_response).await;
        let initial_count = provider.count_requests(ACME_PRICES_PATH).await;
        let request = client.build_request(reqwest::Method::GET, PRICES_PATH);
        let response = tokio::spawn(request.send());
        wait_until(async || provider.count_requests(ACME_PRICES_PATH).await > initial_count).await;
        let command = format!("kill -{signal} {}", self.child.id().unwrap());
        Command::new("sh").args(["-c", &command]).status().await.unwrap();
        response.await.unwrap()
    }
}

#[sqlx::test]
async fn sigterm_lets_a_request_in_flight_finish(pool: PgPool) {
    let provider = MockProvider::start().await;
    let (mut process, client) = ServerProcess::start(&pool, &provider).await;

    let response = process.signal_during_download("TERM", &client, &provider).await;

    assert_eq!(response.unwrap().status(), 200);
    assert!(process.child.wait().await.unwrap().success());
}

#[sqlx::test]
async fn sigkill_during_a_refresh_preserves_the_stored_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    let (process, client) = ServerProcess::start(&pool, &provider).await;
    client.get_prices("ACME").await;

    process.signal_during_download("KILL", &client, &provider).await.unwrap_err();

    let prices = start_server(&pool, &provider).await.get_prices("ACME").await;
    assert_eq!(extract_closes(&prices), [10.0, 12.0]);
}

#[sqlx::test]
async fn server_reconnects_after_postgresql_drops_its_connections(pool: PgPool) {
    let provider = MockProvider::start().await;
    let (_process, client) = ServerProcess::start(&pool, &provider).await;
    client.get_prices("ACME").await;

    let statement = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1";
    let terminated = sqlx::query(statement).bind(APPLICATION_NAME).fetch_all(&pool).await.unwrap();

    assert!(!terminated.is_empty());
    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
}

#[sqlx::test]
async fn ticker_list_that_lost_most_rows_does_not_replace_the_catalogue(pool: PgPool) {
    let provider = MockProvider::start().await;
    let symbols = ["ZA", "ZB", "ZC", "ZD"];
    provider.set_active_tickers(&symbols).await;
    start_server(&pool, &provider).await.search_assets("z").await;
    provider.set_active_tickers(&["ZA"]).await;

    let (process, client) = ServerProcess::start(&pool, &provider).await;
    process.wait_for_log("most listings are missing").await;

    assert_eq!(client.search_symbols("z").await, symbols);
}

#[sqlx::test]
async fn log_and_error_body_hold_no_key_ticker_or_client_address(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_text(ACME_PRICES_PATH, 200, &format!("Error: {API_KEY} may not read ACME")).await;
    let (process, client) = ServerProcess::start(&pool, &provider).await;

    let error_body = client.get_text(PRICES_PATH).await;
    client.get("/assets?q=ACME").await;
    client.get("/ACME").await;
    client.get("/share?kind=lump&assets=ACME&startDate=2020-01-02").await;

    let log = process.wait_for_log(r#"route="/share""#).await;
    let request_log = log.lines().filter(|line| !line.contains("listening on"));
    for line in request_log.chain([error_body.as_str()]) {
        for secret in [API_KEY, "ACME", "acme", "127.0.0.1"] {
            assert!(!line.contains(secret), "{line}");
        }
    }
}

#[tokio::test]
async fn empty_required_variable_is_reported_as_missing() {
    let mut command = Command::new(env!("CARGO_BIN_EXE_hindworth-server"));

    let output = command.env("DATABASE_URL", "").output().await.unwrap();

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(message.contains("not provided:\n  --database-url <DATABASE_URL>"), "{message}");
}
