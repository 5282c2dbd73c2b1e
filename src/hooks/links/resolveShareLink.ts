import type {Runtime} from '@context/runtime';
import type {ParsedShareLink} from '@domain/shareLink';
import type {FormPrefill, LinkNotice} from '@interfaces/routes';
import {findAssetBySymbol} from '../queries/assetQueries';

function selectNotice(
  link: ParsedShareLink,
  hasLookupFailed: boolean,
  hasMissingAsset: boolean,
): LinkNotice {
  if (hasLookupFailed) {
    return 'lookupFailed';
  }
  if (link.hasInvalidParameter || hasMissingAsset) {
    return 'invalid';
  }
  return link.amount === null ? 'amountHidden' : 'filled';
}

/** Looks up the link's symbols. Never rejects: an asset that is not found leaves its field empty. */
export async function resolveShareLink(
  runtime: Runtime,
  link: ParsedShareLink,
): Promise<FormPrefill> {
  const {kind, symbols, startDate, endDate, frequency, amount} = link;
  const lookups = await Promise.allSettled(
    symbols.map(symbol => (symbol ? findAssetBySymbol(runtime, symbol) : null)),
  );
  const assets = lookups.map(lookup =>
    lookup.status === 'fulfilled' ? lookup.value : null,
  );
  const hasLookupFailed = lookups.some(lookup => lookup.status === 'rejected');
  const notice = selectNotice(link, hasLookupFailed, assets.includes(null));
  return {
    kind,
    assets,
    startDate,
    endDate,
    frequency,
    amount,
    source: {link, notice},
  };
}
