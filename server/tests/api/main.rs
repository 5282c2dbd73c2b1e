//! Each test has its own database, port and mock provider. `DATABASE_URL` must name an existing
//! database, and a role that may create databases.
#![allow(clippy::unwrap_used)]

mod catalogue;
mod crypto_histories;
mod events;
mod fx;
mod history_validation;
mod middleware;
mod openapi;
mod pages;
mod prices;
#[cfg(unix)]
mod process;
mod provider_faults;
mod search;
mod search_matching;
mod splits;
mod support;
