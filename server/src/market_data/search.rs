use std::{sync::Arc, time::Duration};

use futures_util::future::join_all;
use tokio::time::Instant;

use super::{MarketData, Result, refresh::Resource};
use crate::{
    db::{self, assets::NameScope},
    domain::{
        asset::{Asset, CatalogueEntry},
        curated,
        search::{SearchQuery, SearchTerms},
        symbol::{Market, Symbol},
    },
    provider::ProviderError,
};

const POPULAR_ASSET_COUNT: usize = 12;
/// How long a search that already has matches waits for the provider to add more.
const ADDITIONAL_MATCH_TIMEOUT: Duration = Duration::from_secs(1);

impl MarketData {
    /// Returns matches from the catalogue, best first, or popular assets for an empty query.
    /// A provider failure is an error only when it could be the reason for an empty result.
    pub async fn search_assets(self: &Arc<Self>, query: &SearchQuery) -> Result<Vec<Asset>> {
        let deadline = self.compute_deadline();
        let (equity_sync, crypto_sync) = tokio::join!(
            self.wait_for_catalogue(Market::Equity, deadline),
            self.wait_for_catalogue(Market::Crypto, deadline),
        );
        let entries = if query.as_str().is_empty() {
            let mut entries =
                db::assets::find_by_symbols(&self.pool, &curated::list_symbols()).await?;
            entries.truncate(POPULAR_ASSET_COUNT);
            entries
        } else {
            self.find_matches(query, deadline).await?
        };
        if entries.is_empty() {
            equity_sync.and(crypto_sync)?;
        }
        let entries = self.resolve_crypto_dates(entries, deadline).await?;
        Ok(entries.into_iter().map(Asset::from).collect())
    }

    /// Reads the catalogue only, and never the provider.
    pub async fn find_assets(&self, symbols: &[Symbol]) -> Result<Vec<Asset>> {
        let entries = db::assets::find_by_symbols(&self.pool, symbols).await?;
        Ok(entries.into_iter().map(Asset::from).collect())
    }

    /// Tries the query as typed, then its stems, then misspellings of the curated names.
    async fn find_matches(
        self: &Arc<Self>,
        query: &SearchQuery,
        deadline: Instant,
    ) -> Result<Vec<CatalogueEntry>> {
        let terms = SearchTerms::new(query.as_str());
        let literal_matches = self.search_catalogue(&terms, query.as_str(), deadline).await;
        if has_entries(&literal_matches) {
            return literal_matches;
        }
        // The provider matches substrings, so only a single word avoids a name's punctuation.
        let stems = terms.extract_stems();
        let stem_matches = self.search_catalogue(&stems, stems.find_longest_word(), deadline).await;
        if has_entries(&stem_matches) {
            return stem_matches;
        }
        let symbols = curated::find_symbols(|label| label.matches_misspelling(&terms));
        let entries = db::assets::find_by_symbols(&self.pool, &symbols).await?;
        if entries.is_empty() {
            literal_matches.and(stem_matches)?;
        }
        Ok(entries)
    }

    /// Matches `terms`, after storing the names that the provider finds for `provider_query`.
    async fn search_catalogue(
        self: &Arc<Self>,
        terms: &SearchTerms,
        provider_query: &str,
        deadline: Instant,
    ) -> Result<Vec<CatalogueEntry>> {
        if terms.words().is_empty() {
            return Ok(Vec::new());
        }
        let entries = db::assets::search_entries(&self.pool, terms).await?;
        // The provider finds `BF-B` but not `$bf.b`, so a symbol is sent in its own spelling.
        let provider_query = entries
            .iter()
            .map(|entry| entry.symbol.as_str())
            .find(|symbol| SearchTerms::new(symbol).key() == terms.key())
            .unwrap_or(provider_query)
            .to_lowercase();
        if db::provider_searches::contains_query(&self.pool, &provider_query).await? {
            return Ok(entries);
        }

        let resource = Resource::SearchNames(provider_query);
        if entries.is_empty() {
            self.refresh_resource(resource, deadline).await?;
        } else {
            let deadline = deadline.min(Instant::now() + ADDITIONAL_MATCH_TIMEOUT);
            if self.refresh_resource(resource, deadline).await.is_err() {
                return Ok(entries);
            }
        }
        Ok(db::assets::search_entries(&self.pool, terms).await?)
    }

    /// Downloads each crypto history that was never stored, since nothing else tells its first
    /// date. A pair without prices is dropped. After any other failure, the entry keeps the
    /// catalogue's lower bound.
    async fn resolve_crypto_dates(
        self: &Arc<Self>,
        entries: Vec<CatalogueEntry>,
        deadline: Instant,
    ) -> Result<Vec<CatalogueEntry>> {
        let is_unresolved =
            |entry: &CatalogueEntry| entry.symbol.market() == Market::Crypto && !entry.has_history;
        if !entries.iter().any(is_unresolved) {
            return Ok(entries);
        }
        let resolutions = entries.into_iter().map(|entry| async move {
            if is_unresolved(&entry) {
                let resource = Resource::History(entry.symbol.clone());
                let outcome = self.refresh_resource(resource, deadline).await;
                if outcome.is_err_and(|error| error.is_not_found()) {
                    return None;
                }
            }
            Some(entry.symbol)
        });
        let symbols: Vec<Symbol> = join_all(resolutions).await.into_iter().flatten().collect();
        Ok(db::assets::find_by_symbols(&self.pool, &symbols).await?)
    }

    pub(super) async fn download_names(&self, query: &str) -> Result<()> {
        self.search_limiter.check().map_err(|_| ProviderError::RateLimited)?;
        let names = self.provider.search_names(query).await?;
        db::assets::update_names(&self.pool, &names.delisted, NameScope::UnnamedDelisted).await?;
        db::assets::update_names(&self.pool, &names.active, NameScope::AnyListing).await?;
        Ok(db::provider_searches::insert_query(&self.pool, query).await?)
    }
}

fn has_entries(matches: &Result<Vec<CatalogueEntry>>) -> bool {
    matches.as_ref().is_ok_and(|entries| !entries.is_empty())
}
