//! The landing page of a share link, for recipients who do not have the app.

use std::sync::Arc;

use askama::Template;
use axum::{
    extract::{Query, RawQuery, State, rejection::QueryRejection},
    http::StatusCode,
    response::Response,
};

use super::{language::Language, question::Question, render_page, translations::Translations};
use crate::{config::LinkConfig, domain::shared_scenario::SharedScenario, http::AppState};

#[derive(Template)]
#[template(path = "share.html")]
struct SharePage<'a> {
    text: &'static Translations,
    title: String,
    /// `None` for an invalid link.
    question: Option<Question>,
    /// Passed to the app unchanged, which uses whatever part of it is valid.
    query: String,
    origin: Option<String>,
    links: &'a LinkConfig,
}

pub async fn get_share_page(
    State(state): State<Arc<AppState>>,
    language: Language,
    RawQuery(query): RawQuery,
    scenario: Result<Query<SharedScenario>, QueryRejection>,
) -> (StatusCode, Response) {
    let text = language.translations();
    let (status, title, question) = match scenario {
        Ok(Query(scenario)) => {
            // While the database is down, the page shows symbols in place of names.
            let assets = state.market_data.find_assets(&scenario.symbols).await.unwrap_or_default();
            let question = Question::new(&scenario, &assets, language);
            (StatusCode::OK, question.to_string(), Some(question))
        }
        Err(_) => (StatusCode::BAD_REQUEST, text.invalid_link_title.to_owned(), None),
    };
    let page = SharePage {
        text,
        title,
        question,
        query: query.unwrap_or_default(),
        origin: state.links.link_base_url.as_ref().map(|url| url.origin().ascii_serialization()),
        links: &state.links,
    };
    (status, render_page(&page))
}
