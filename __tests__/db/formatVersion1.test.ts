import {MIGRATIONS} from '@db/migrations';
import {readEntitlement} from '@db/queries/entitlementQueries';
import {readEventQueue} from '@db/queries/eventQueueQueries';
import {readUsdRate} from '@db/queries/exchangeRateQueries';
import {
  listCachedAssets,
  readCachedPrices,
} from '@db/queries/priceCacheQueries';
import {readRecentAssets} from '@db/queries/recentAssetQueries';
import {readScenarios} from '@db/queries/scenarioQueries';
import {readSettings} from '@db/queries/settingsQueries';
import {runMigrations} from '@db/runMigrations';
import {createMemoryStore} from '../../dev/fakes/memoryStore';

// These are the records on users' devices. A format change adds a migration and leaves them as they are.
const APPLE = `{
  "symbol": "AAPL", "name": "Apple Inc.", "shortName": "Apple", "type": "stock",
  "providerId": "AAPL", "currency": "USD", "earliestDate": "1980-12-12"
}`;
const BITCOIN = `{
  "symbol": "BTC-USD", "name": "Bitcoin", "shortName": "Bitcoin", "type": "crypto",
  "providerId": "btcusd", "currency": "USD", "earliestDate": "2014-09-17"
}`;

const USER_ENTRIES = {
  schemaVersion: '1',
  settings: `{"version": 1, "data": {
    "hourlyRate": 27.5, "rateCurrency": "EUR", "hoursPerDay": 7.5,
    "analyticsEnabled": false, "onboarded": true, "calcCount": 4,
    "ratePromptShownAt": "2027-01-05T09:00:00.000Z", "appearance": "dark", "language": "es",
    "isShareAmountHidden": true, "isShareWorkTimeExact": true
  }}`,
  entitlement: `{"version": 1, "data": {
    "isPro": true, "transactionId": "transaction-1", "verifiedAt": "2027-01-05T09:00:00.000Z"
  }}`,
  recentAssets: `{"version": 1, "data": [${BITCOIN}, ${APPLE}]}`,
  eventQueue: `{"version": 1, "data": {
    "installId": "install-1",
    "events": [{"id": "event-1", "name": "calc_run", "occurredAt": "2027-01-05T09:00:00.000Z"}]
  }}`,
  'scenario:1': `{"version": 1, "data": {
    "id": "1", "title": "Apple since 2015", "kind": "lump", "assets": [${APPLE}],
    "startDate": "2015-01-02", "endDate": null, "frequency": null, "amount": 1000,
    "valuedAssetIndex": 0, "savedValue": 12390.01, "savedInvested": 1000,
    "lastValue": 12400, "lastInvested": 1000, "lastCloseDate": "2027-01-07",
    "lastValuedAt": "2027-01-08T10:00:00.000Z", "sparkline": [1000, 12400],
    "createdAt": "2027-01-05T09:00:00.000Z"
  }}`,
  'scenario:2': `{"version": 1, "data": {
    "id": "2", "title": "Cada mes", "kind": "dca", "assets": [${APPLE}],
    "startDate": "2020-01-31", "endDate": "2020-04-30", "frequency": "monthly", "amount": 100,
    "valuedAssetIndex": 0, "savedValue": 1884.75, "savedInvested": 400,
    "lastValue": 1900, "lastInvested": 400, "lastCloseDate": "2027-01-07",
    "lastValuedAt": "2027-01-08T10:00:00.000Z", "sparkline": [100, 1900],
    "createdAt": "2027-01-05T09:01:00.000Z"
  }}`,
  'scenario:3': `{"version": 1, "data": {
    "id": "3", "title": "Apple vs Bitcoin", "kind": "compare", "assets": [${APPLE}, ${BITCOIN}],
    "startDate": "2021-03-01", "endDate": null, "frequency": null, "amount": 1000,
    "valuedAssetIndex": 1, "savedValue": 3000, "savedInvested": 1000,
    "lastValue": 2900, "lastInvested": 1000, "lastCloseDate": "2027-01-07",
    "lastValuedAt": "2027-01-08T10:00:00.000Z", "sparkline": [1000, 2900],
    "createdAt": "2027-01-05T09:02:00.000Z"
  }}`,
};

const CACHE_ENTRIES = {
  'prices:AAPL': `{"version": 1, "data": {"fetchedAt": "2027-01-08T10:00:00.000Z", "history": {
    "dates": ["2015-01-02", "2015-02-05"], "closes": [27.3325, 29.985],
    "dividends": [{"exDate": "2015-02-05", "amountPerShare": 0.1175}]
  }}}`,
  priceIndex: `{"version": 1, "data": [{"asset": ${APPLE}, "byteCount": 200}]}`,
  'usdRate:EUR': '{"version": 1, "data": 1.25}',
};

async function openUserStore() {
  const store = createMemoryStore(USER_ENTRIES);
  await runMigrations(store, MIGRATIONS);
  return store;
}

test('settings are readable', async () => {
  expect(await readSettings(await openUserStore())).toMatchObject({
    hourlyRate: 27.5,
    rateCurrency: 'EUR',
    hoursPerDay: 7.5,
    analyticsEnabled: false,
    onboarded: true,
    calcCount: 4,
    ratePromptShownAt: '2027-01-05T09:00:00.000Z',
    appearance: 'dark',
    language: 'es',
    isShareAmountHidden: true,
    isShareWorkTimeExact: true,
  });
});

test('an entitlement is readable', async () => {
  expect(await readEntitlement(await openUserStore())).toMatchObject({
    isPro: true,
    transactionId: 'transaction-1',
  });
});

test('recent assets are readable', async () => {
  expect(await readRecentAssets(await openUserStore())).toMatchObject([
    {symbol: 'BTC-USD', type: 'crypto'},
    {symbol: 'AAPL', earliestDate: '1980-12-12'},
  ]);
});

test('an event queue is readable', async () => {
  expect(await readEventQueue(await openUserStore())).toMatchObject({
    installId: 'install-1',
    events: [{name: 'calc_run'}],
  });
});

test('each kind of scenario is readable', async () => {
  const {scenarios} = await readScenarios(await openUserStore());

  expect(scenarios).toMatchObject([
    {kind: 'lump', title: 'Apple since 2015', savedValue: 12390.01},
    {kind: 'dca', frequency: 'monthly', endDate: '2020-04-30', amount: 100},
    {kind: 'compare', startDate: '2021-03-01', valuedAssetIndex: 1},
  ]);
});

test('cached prices are readable', async () => {
  const {history} = await readCachedPrices(
    createMemoryStore(CACHE_ENTRIES),
    'AAPL',
  );

  expect(history).toEqual({
    dates: ['2015-01-02', '2015-02-05'],
    closes: [27.3325, 29.985],
    dividends: [{exDate: '2015-02-05', amountPerShare: 0.1175}],
  });
});

test('the cache index is readable', async () => {
  expect(
    await listCachedAssets(createMemoryStore(CACHE_ENTRIES)),
  ).toMatchObject([{name: 'Apple Inc.'}]);
});

test('a cached exchange rate is readable', async () => {
  expect(await readUsdRate(createMemoryStore(CACHE_ENTRIES), 'EUR')).toBe(1.25);
});
