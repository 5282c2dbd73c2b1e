use clap::{CommandFactory, FromArgMatches};
use hindworth_server::{config::Config, run_server};
use sqlx::{ConnectOptions, PgPool};
use tokio::net::TcpListener;

use super::{API_KEY, ApiClient, MockProvider, TICKER_LIST_PATH};

pub async fn start_server(pool: &PgPool, provider: &MockProvider) -> ApiClient {
    start_server_with(pool, provider, |_| {}).await
}

/// Starts a server on which every request refreshes from the provider.
pub async fn start_server_with_zero_ttl(pool: &PgPool, provider: &MockProvider) -> ApiClient {
    start_server_with(pool, provider, |config| config.price_ttl_seconds = 0).await
}

/// The server runs until the test's runtime is dropped.
pub async fn start_server_with(
    pool: &PgPool,
    provider: &MockProvider,
    configure: impl FnOnce(&mut Config),
) -> ApiClient {
    let arguments = Config::command()
        // The developer's environment must not change the defaults under test.
        .mut_args(|arg| arg.env(None))
        .no_binary_name(true)
        .get_matches_from(build_server_arguments(pool, provider));
    let mut config = Config::from_arg_matches(&arguments).unwrap();
    configure(&mut config);
    let listener = TcpListener::bind(config.bind_address).await.unwrap();
    let client = ApiClient::new(format!("http://{}", listener.local_addr().unwrap()));
    tokio::spawn(run_server(config, pool.clone(), listener, std::future::pending()));
    client.get("/health").await.error_for_status().unwrap();
    client
}

pub fn build_server_arguments(pool: &PgPool, provider: &MockProvider) -> [String; 5] {
    [
        "--bind-address=127.0.0.1:0".to_owned(),
        format!("--database-url={}", pool.connect_options().to_url_lossy()),
        format!("--tiingo-api-key={API_KEY}"),
        format!("--tiingo-base-url={}", provider.base_url()),
        format!("--tiingo-ticker-list-url={}{TICKER_LIST_PATH}", provider.base_url()),
    ]
}
