use std::io::{self, IsTerminal};

use anyhow::Context;
use hindworth_server::{config::Config, db, run_server};
use tokio::{net::TcpListener, signal};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,hindworth_server=info";

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::from_environment();
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_ansi(io::stdout().is_terminal())
        .init();

    let pool = db::connect_and_migrate(&config.database_url)
        .await
        .context("cannot prepare the PostgreSQL database at DATABASE_URL")?;
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    run_server(config, pool, listener, wait_for_shutdown_signal()).await
}

async fn wait_for_shutdown_signal() {
    #[cfg(unix)]
    let termination = signal::unix::signal(signal::unix::SignalKind::terminate());
    #[cfg(windows)]
    let termination = signal::windows::ctrl_close();
    let mut termination = termination.expect("the signal handler should install");
    tokio::select! {
        _ = signal::ctrl_c() => {}
        _ = termination.recv() => {}
    }
    tracing::info!("shutting down");
}
