import {dispatchEvent} from './interactions';

export const REQUEST_TIMEOUT_MS = 10_000;

export function setNetwork(services, condition, urlSubstring?) {
  return dispatchEvent(() =>
    services.network.setCondition(condition, urlSubstring),
  );
}

/** Returns the path and query of each request that the app sends during `action`. */
export async function recordRequests({network, apiBaseUrl}, action) {
  const startIndex = network.requests.length;
  await action();
  return network.requests
    .slice(startIndex)
    .map(({url}) => url.replace(apiBaseUrl, ''));
}
