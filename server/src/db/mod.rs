//! All SQL. Queries are checked at compile time against `.sqlx/`.

pub mod assets;
pub mod catalogue;
pub mod data_source;
pub mod exchange_rates;
pub mod histories;
pub mod provider_searches;
pub mod usage_events;

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection, PgPool, postgres::PgPoolOptions};

const MAX_CONNECTIONS: u32 = 10;
/// Short enough that an outage is reported as 503 before the request times out.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);

/// Provider data with the time of its download.
pub struct Stored<T> {
    pub value: T,
    pub fetched_at: DateTime<Utc>,
}

impl<T> Stored<T> {
    /// Returns `None` once the value is older than `ttl`.
    pub fn get_remaining_ttl(&self, ttl: Duration) -> Option<Duration> {
        let age = (Utc::now() - self.fetched_at).to_std().unwrap_or_default();
        ttl.checked_sub(age)
    }
}

/// Runs pending migrations and returns a connection pool.
pub async fn connect_and_migrate(database_url: &str) -> sqlx::Result<PgPool> {
    // A direct connection reports why it failed, where a pool only reports a timeout.
    let mut connection = PgConnection::connect(database_url).await?;
    sqlx::migrate!().run(&mut connection).await?;
    connection.close().await?;
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(database_url)
        .await
}
