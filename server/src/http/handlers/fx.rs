use std::sync::Arc;

use axum::{Json, extract::State};
use chrono::{DateTime, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{
    domain::currency::Currency,
    http::{
        AppState,
        error::{ApiError, ErrorResponse},
        extractors::ApiQuery,
    },
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FxQuery {
    /// ISO 4217 code.
    #[param(value_type = String, example = "EUR")]
    from: Currency,
    /// ISO 4217 code.
    #[param(value_type = String, example = "USD")]
    to: Currency,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FxResponse {
    /// Units of `to` for one unit of `from`.
    rate: f64,
    /// The time of the quote. For a cross rate, that of the older of its two quotes.
    as_of: DateTime<Utc>,
}

/// Get the latest exchange rate
#[utoipa::path(
    get,
    path = "/fx",
    params(FxQuery),
    responses(
        (status = 200, description = "The latest known rate", body = FxResponse),
        (status = 400, description = "Invalid currency code", body = ErrorResponse),
        (status = 404, description = "Unknown currency", body = ErrorResponse),
        (status = 429, description = "Rate limited, by this server or the provider", body = ErrorResponse),
        (status = 502, description = "Provider fault", body = ErrorResponse),
        (status = 503, description = "Database unavailable", body = ErrorResponse),
        (status = 504, description = "Timeout", body = ErrorResponse),
    )
)]
pub async fn get_exchange_rate(
    State(state): State<Arc<AppState>>,
    ApiQuery(query): ApiQuery<FxQuery>,
) -> Result<Json<FxResponse>, ApiError> {
    let (from_rate, to_rate) = tokio::try_join!(
        state.market_data.get_usd_rate(&query.from),
        state.market_data.get_usd_rate(&query.to),
    )?;
    Ok(Json(FxResponse {
        rate: from_rate.usd_per_unit / to_rate.usd_per_unit,
        // ECMAScript's date format has no more than three fractional digits.
        as_of: from_rate.as_of.min(to_rate.as_of).trunc_subsecs(3),
    }))
}
