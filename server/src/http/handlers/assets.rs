use std::sync::Arc;

use axum::{Json, extract::State};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::{
    domain::{asset::Asset, search::SearchQuery},
    http::{
        AppState,
        error::{ApiError, ErrorResponse},
        extractors::ApiQuery,
    },
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssetsQuery {
    /// A symbol, name or alias. Empty or absent for popular assets.
    #[serde(default)]
    #[param(value_type = String, required = false, max_length = 100)]
    q: SearchQuery,
}

/// Search stocks, ETFs and crypto
///
/// An asset whose symbol equals the query is always in the result.
#[utoipa::path(
    get,
    path = "/assets",
    params(AssetsQuery),
    responses(
        (status = 200, description = "Matching assets, best first", body = Vec<Asset>),
        (status = 400, description = "Invalid query", body = ErrorResponse),
        (status = 429, description = "Rate limited, by this server or the provider", body = ErrorResponse),
        (status = 502, description = "Provider fault", body = ErrorResponse),
        (status = 503, description = "Database unavailable", body = ErrorResponse),
        (status = 504, description = "Timeout", body = ErrorResponse),
    )
)]
pub async fn search_assets(
    State(state): State<Arc<AppState>>,
    ApiQuery(query): ApiQuery<AssetsQuery>,
) -> Result<Json<Vec<Asset>>, ApiError> {
    Ok(Json(state.market_data.search_assets(&query.q).await?))
}
