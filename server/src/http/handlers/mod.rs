//! The JSON API. Each file holds one route's query, response, OpenAPI annotation and handler.

pub mod assets;
pub mod events;
pub mod fx;
pub mod health;
pub mod prices;
