//! The Hindworth server. Imports run http → market_data → provider, db → domain.

pub mod config;
pub mod db;
mod domain;
mod http;
mod market_data;
mod provider;

use std::{net::SocketAddr, sync::Arc, time::Duration};

use axum::serve::ListenerExt;
use sqlx::PgPool;
use tokio::{net::TcpListener, task::JoinSet};

pub use crate::http::render_openapi;
use crate::{
    config::Config,
    domain::symbol::Market,
    http::{AppState, ClientRateLimiter},
    market_data::MarketData,
};

const ROW_EXPIRY_INTERVAL: Duration = Duration::from_hours(1);

/// Serves requests until `shutdown` completes, then lets the requests in flight finish.
pub async fn run_server(
    config: Config,
    pool: PgPool,
    listener: TcpListener,
    shutdown: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()> {
    let market_data = MarketData::new(pool.clone(), &config).await?;
    let rate_limiter = ClientRateLimiter::from_config(&config);

    // Dropping the set aborts its tasks.
    let mut background_tasks = JoinSet::new();
    background_tasks.spawn(Arc::clone(&market_data).run_catalogue_sync(Market::Equity));
    background_tasks.spawn(Arc::clone(&market_data).run_catalogue_sync(Market::Crypto));
    background_tasks.spawn(run_row_expiry(pool.clone()));
    if let Some(rate_limiter) = &rate_limiter {
        background_tasks.spawn(Arc::clone(rate_limiter).run_eviction());
    }

    let state = AppState::new(pool, market_data, config.links.clone());
    let router = http::build_router(state, rate_limiter, &config);
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(shutdown)
        .await?;
    Ok(())
}

async fn run_row_expiry(pool: PgPool) {
    loop {
        let outcome = tokio::try_join!(
            db::usage_events::delete_expired(&pool),
            db::provider_searches::delete_expired(&pool),
        );
        if let Err(error) = outcome {
            tracing::warn!(%error, "cannot delete expired rows");
        }
        tokio::time::sleep(ROW_EXPIRY_INTERVAL).await;
    }
}
