import {range} from 'd3-array';
import {createPriceCache, prioritizeOverCache} from '@db/priceCache';
import {writeCachedPrices} from '@db/queries/priceCacheQueries';
import {listDatesAtInterval} from '@domain/calendarDate';
import {createMemoryStore} from '../../dev/fakes/memoryStore';
import {flushPromises} from '../support/promises';
import {buildAsset, buildHistory, NOW} from '../support/domainBuilders';

const PRICES = {fetchedAt: NOW, history: buildHistory({'2020-01-02': 100})};
/** The stored size of `PRICES`. */
const ENTRY_BYTE_COUNT = JSON.stringify({version: 1, data: PRICES}).length;

let store;
let cache;

beforeEach(() => {
  store = createMemoryStore();
  cache = createPriceCache(store);
});

function listEntryKeys() {
  return [...store.entries.keys()]
    .filter(key => key.startsWith('prices:'))
    .sort();
}

test('a price below one cent is stored exactly', async () => {
  const history = buildHistory({'2021-06-01': 0.00000890164999712});
  await cache.writePrices(buildAsset('SHIB-USD'), {...PRICES, history});

  expect((await cache.readPrices('SHIB-USD')).history.closes).toEqual([
    0.00000890164999712,
  ]);
});

test('a history restated for a split replaces every cached row', async () => {
  const history = buildHistory({'2020-01-02': 50, '2020-01-03': 55});
  await cache.writePrices(buildAsset('A'), PRICES);

  await cache.writePrices(buildAsset('A'), {...PRICES, history});

  expect((await cache.readPrices('A')).history.closes).toEqual([50, 55]);
});

test('concurrent writes are all indexed, most recent first', async () => {
  await Promise.all(
    ['A', 'B', 'C'].map(symbol =>
      cache.writePrices(buildAsset(symbol), PRICES),
    ),
  );

  expect(await cache.listAssets()).toMatchObject([
    {symbol: 'C'},
    {symbol: 'B'},
    {symbol: 'A'},
  ]);
});

describe('failures', () => {
  beforeEach(() => cache.writePrices(buildAsset('A'), PRICES));

  test('an entry with an invalid row is a cache miss', async () => {
    store.entries.set(
      'prices:A',
      store.entries.get('prices:A').replace('[100]', '[null]'),
    );

    expect(await cache.readPrices('A')).toBeNull();
  });

  test('a failed read is a cache miss', async () => {
    store.setFailures({reads: true});

    expect(await cache.readPrices('A')).toBeNull();
  });

  test('a failed write resolves and keeps the other entries', async () => {
    store.setFailures({writes: true});

    await cache.writePrices(buildAsset('B'), PRICES);

    expect(await cache.readPrices('A')).toEqual(PRICES);
  });

  test('entries that a corrupt index no longer counts are removed at the next write', async () => {
    store.entries.set('priceIndex', 'corrupt');

    await cache.writePrices(buildAsset('B'), PRICES);

    expect(listEntryKeys()).toEqual(['prices:B']);
  });
});

describe('byte budget', () => {
  async function writeEntries(symbols, byteBudget = 2 * ENTRY_BYTE_COUNT) {
    for (const symbol of symbols) {
      await writeCachedPrices(store, {
        asset: buildAsset(symbol),
        prices: PRICES,
        byteBudget,
      });
    }
  }

  test('the default of 16 MiB holds 32 entries of 512 kB', async () => {
    const dates = listDatesAtInterval('1980-01-01', 1, 16_000);
    const history = {dates, closes: dates.map(() => 1 / 3), dividends: []};

    for (const index of range(40)) {
      await cache.writePrices(buildAsset(`A${index}`), {...PRICES, history});
    }

    expect(listEntryKeys()).toHaveLength(32);
  });

  test('the least recently written entry is evicted', async () => {
    await writeEntries(['A', 'B', 'C']);

    expect(listEntryKeys()).toEqual(['prices:B', 'prices:C']);
  });

  test('a read protects an entry from the next eviction', async () => {
    await writeEntries(['A', 'B']);
    await cache.readPrices('A');
    await flushPromises();

    await writeEntries(['C']);

    expect(listEntryKeys()).toEqual(['prices:A', 'prices:C']);
  });

  test('a rewritten entry is counted once', async () => {
    await writeEntries(['A', 'B', 'B']);

    expect(listEntryKeys()).toEqual(['prices:A', 'prices:B']);
  });

  test('one byte over the budget evicts an entry', async () => {
    await writeEntries(['A', 'B'], 2 * ENTRY_BYTE_COUNT - 1);

    expect(listEntryKeys()).toEqual(['prices:B']);
  });
});

describe('a write of user data', () => {
  let userStore;

  beforeEach(async () => {
    userStore = createMemoryStore();
    await cache.writePrices(buildAsset('A'), PRICES);
  });

  test('keeps the cache when it succeeds', async () => {
    await prioritizeOverCache(userStore, cache).setItem('key', 'value');

    expect(listEntryKeys()).toEqual(['prices:A']);
  });

  test('clears the cache and is retried when it fails', async () => {
    jest
      .spyOn(userStore, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));

    await prioritizeOverCache(userStore, cache).setItem('key', 'value');

    expect(listEntryKeys()).toEqual([]);
    expect(userStore.entries.get('key')).toBe('value');
  });

  test('rejects when the retry fails too', async () => {
    userStore.setFailures({writes: true});

    await expect(
      prioritizeOverCache(userStore, cache).setItem('key', 'value'),
    ).rejects.toThrow('reject writes');
  });
});
