//! Value types and rules. Nothing here does I/O or reads the clock.

pub mod asset;
pub mod curated;
pub mod currency;
pub mod history;
pub mod search;
pub mod shared_scenario;
mod splits;
pub mod symbol;
pub mod usage_event;
