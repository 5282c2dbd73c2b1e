use std::{collections::HashMap, sync::LazyLock};

use askama::Template;
use axum::response::Response;
use chrono::NaiveDate;
use serde::Deserialize;

use super::{language::Language, render_page, translations::Translations};

/// By language code. The app bundles the same file.
static POLICIES: LazyLock<HashMap<String, Policy>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../../content/privacy-policy.json"))
        .expect("privacy-policy.json should be valid")
});

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Policy {
    title: String,
    updated_on: NaiveDate,
    sections: Vec<Section>,
}

#[derive(Deserialize)]
struct Section {
    heading: String,
    paragraphs: Vec<String>,
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyPage {
    text: &'static Translations,
    policy: &'static Policy,
    updated_on: String,
}

pub async fn get_privacy_page(language: Language) -> Response {
    let text = language.translations();
    let policy = &POLICIES[text.language_code];
    render_page(&PrivacyPage { text, policy, updated_on: language.format_date(policy.updated_on) })
}
