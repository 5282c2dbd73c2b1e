//! Routes and middleware.

mod error;
mod extractors;
mod handlers;
mod pages;
mod rate_limit;
mod response_cache;

use std::{sync::Arc, time::Duration};

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{Method, StatusCode},
    middleware,
};
use sqlx::PgPool;
use tower::ServiceBuilder;
use tower_http::{
    cors::{AllowHeaders, CorsLayer},
    timeout::TimeoutLayer,
    trace::TraceLayer,
};
use tracing::Span;
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::rate_limit::ClientRateLimiter;
use self::{
    error::ApiError,
    handlers::{assets, events, fx, health, prices},
    response_cache::ResponseCache,
};
use crate::{
    config::{Config, LinkConfig},
    market_data::MarketData,
};

const MAX_BODY_BYTES: usize = 64 * 1024;
const CORS_MAX_AGE: Duration = Duration::from_hours(1);

pub struct AppState {
    pool: PgPool,
    market_data: Arc<MarketData>,
    price_responses: ResponseCache<prices::PricesQuery>,
    links: LinkConfig,
}

impl AppState {
    pub fn new(pool: PgPool, market_data: Arc<MarketData>, links: LinkConfig) -> Arc<Self> {
        Arc::new(Self { pool, market_data, price_responses: response_cache::build_cache(), links })
    }
}

#[derive(OpenApi)]
#[openapi(info(title = "Hindworth API"))]
struct ApiDocument;

fn build_api_router() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(assets::search_assets))
        .routes(routes!(prices::get_prices))
        .routes(routes!(fx::get_exchange_rate))
        .routes(routes!(events::record_events))
        .routes(routes!(health::get_health))
}

/// Returns the contents of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    let mut document = build_api_router().into_openapi();
    // utoipa emits an empty licence for a crate that declares none.
    document.info.license = None;
    Ok(document.to_pretty_json()? + "\n")
}

pub fn build_router(
    state: Arc<AppState>,
    rate_limiter: Option<Arc<ClientRateLimiter>>,
    config: &Config,
) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(config.cors_allowed_origins.clone())
        .allow_methods([Method::GET, Method::HEAD, Method::POST])
        .allow_headers(AllowHeaders::any())
        .max_age(CORS_MAX_AGE);
    // Outermost first. CORS wraps the rate limit and the timeout, so browsers can read their errors.
    let layers = ServiceBuilder::new()
        .layer(TraceLayer::new_for_http().make_span_with(make_request_span))
        .layer(cors)
        .layer(middleware::from_fn_with_state(rate_limiter, rate_limit::enforce_rate_limit))
        .map_response(error::add_timeout_body)
        .layer(TimeoutLayer::with_status_code(StatusCode::GATEWAY_TIMEOUT, config.request_timeout))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));

    Router::from(build_api_router())
        .merge(pages::build_router())
        .fallback(async || ApiError::NotFound("no such route"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(layers)
        .with_state(state)
}

/// Records the route and not the URI, whose query holds tickers and amounts.
fn make_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
