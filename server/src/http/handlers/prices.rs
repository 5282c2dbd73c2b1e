use std::sync::Arc;

use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{
    domain::{
        history::{Dividend, PricePoint},
        symbol::Symbol,
    },
    http::{
        AppState,
        error::{ApiError, ErrorResponse},
        extractors::{ApiQuery, deserialize_optional_date},
        response_cache::CachedResponse,
    },
    market_data::ServedHistory,
};

#[derive(Clone, PartialEq, Eq, Hash, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PricesQuery {
    #[param(value_type = String, example = "AAPL")]
    symbol: Symbol,
    /// First date, inclusive. Defaults to the start of the history.
    #[serde(default, deserialize_with = "deserialize_optional_date")]
    from: Option<NaiveDate>,
    /// Last date, inclusive. Defaults to the latest close.
    #[serde(default, deserialize_with = "deserialize_optional_date")]
    to: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PricesResponse {
    #[schema(value_type = String)]
    symbol: Symbol,
    /// One point for each trading day, in ascending date order.
    points: Vec<PricePoint>,
    /// Cash dividends, in ascending date order.
    dividends: Vec<Dividend>,
    /// True when a refresh failed, and this is the last complete history that was stored.
    is_stale: bool,
    /// When a stale history was downloaded. Absent otherwise, so that unchanged prices keep their ETag.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    fetched_at: Option<DateTime<Utc>>,
}

/// Get an asset's daily closes and dividends
///
/// Values are in today's shares, whatever the requested range.
#[utoipa::path(
    get,
    path = "/prices",
    params(PricesQuery),
    responses(
        (status = 200, description = "The history within the range", body = PricesResponse),
        (status = 400, description = "Invalid symbol or range", body = ErrorResponse),
        (status = 404, description = "Unknown symbol", body = ErrorResponse),
        (status = 429, description = "Rate limited, by this server or the provider", body = ErrorResponse),
        (status = 502, description = "Provider fault", body = ErrorResponse),
        (status = 503, description = "Database unavailable", body = ErrorResponse),
        (status = 504, description = "Timeout", body = ErrorResponse),
    )
)]
pub async fn get_prices(
    State(state): State<Arc<AppState>>,
    ApiQuery(query): ApiQuery<PricesQuery>,
    request_headers: HeaderMap,
) -> Result<Response, ApiError> {
    // Boxed on first poll, so that a cache hit does not allocate or move the large future.
    let build_on_miss = async { Box::pin(build_response(&state, &query)).await };
    let cached_response = state
        .price_responses
        .try_get_with_by_ref(&query, build_on_miss)
        .await
        .map_err(Arc::unwrap_or_clone)?;
    Ok(cached_response.to_response(&request_headers))
}

async fn build_response(
    state: &AppState,
    query: &PricesQuery,
) -> Result<Arc<CachedResponse>, ApiError> {
    let from = query.from.unwrap_or(NaiveDate::MIN);
    let to = query.to.unwrap_or(NaiveDate::MAX);
    if from > to {
        return Err(ApiError::InvalidRequest(format!("from ({from}) must not be after to ({to})")));
    }
    let ServedHistory { mut history, fetched_at, is_stale, ttl } =
        state.market_data.get_history(&query.symbol).await?;
    history.retain_range(&(from..=to));
    let body = PricesResponse {
        symbol: query.symbol.clone(),
        points: history.points,
        dividends: history.dividends,
        is_stale,
        fetched_at: is_stale.then_some(fetched_at),
    };
    Ok(Arc::new(CachedResponse::encode_json(body, ttl).await))
}
