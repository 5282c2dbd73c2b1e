import {range} from 'd3-array';
import {loadRuntime} from '@context/runtime';
import {listDatesAtInterval} from '@domain/calendarDate';
import {getPriceQuery} from '@hooks/queries/priceQuery';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {flushPromises} from '../support/domainAsync';
import {buildAsset, buildScenario, NOW} from '../support/domainBuilders';

test.each([
  [{onboarded: false, analyticsEnabled: true}, 0],
  [{onboarded: true, analyticsEnabled: false}, 0],
  [{onboarded: true, analyticsEnabled: true}, 1],
])(
  'with the settings %j, the sent event count is %d',
  async (settings, expected) => {
    const services = createFakeServices();
    const {settingsStore, analytics} = await loadRuntime(services);
    settingsStore.getState().updateSettings(settings);

    analytics.trackEvent('calc_run');
    await analytics.flushEvents();

    expect(services.api.getEvents()).toHaveLength(expected);
  },
);

test('a failed settings write shows an error', async () => {
  const services = createFakeServices();
  const {settingsStore, snackbarStore} = await loadRuntime(services);
  services.userStore.setFailures({writes: true});

  settingsStore.getState().updateSettings({hourlyRate: 50});
  await flushPromises();

  expect(snackbarStore.getState().message).toEqual({
    textKey: 'settings.saveFailed',
    isError: true,
  });
});

test('startup rejects and writes nothing when storage cannot be read', async () => {
  const services = createFakeServices();
  services.userStore.setFailures({reads: true});

  await expect(loadRuntime(services)).rejects.toThrow('reject reads');

  expect(services.userStore.entries.size).toBe(0);
});

describe('with 40 long histories written, then cache writes rejected', () => {
  const services = createFakeServices({
    histories: [{symbol: 'AAPL', closes: {'2020-01-02': 100}}],
  });
  let runtime;

  beforeAll(async () => {
    runtime = await loadRuntime(services);
    runtime.settingsStore.getState().updateSettings({hourlyRate: 50});
    await runtime.scenarioStore
      .getState()
      .addScenario(buildScenario(), {isLimited: true});
    // 512 kB for each entry.
    const dates = listDatesAtInterval('1980-01-01', 1, 16_000);
    const history = {dates, closes: dates.map(() => 1 / 3), dividends: []};
    for (const index of range(40)) {
      await runtime.priceCache.writePrices(buildAsset(`A${index}`), {
        fetchedAt: NOW,
        history,
      });
    }
    services.cacheStore.setFailures({writes: true});
  });

  test('the cache holds the 32 that fit in 16 MiB', async () => {
    expect(await runtime.priceCache.listAssets()).toHaveLength(32);
  });

  test('prices still load', async () => {
    expect(await getPriceQuery(runtime, buildAsset()).queryFn()).toMatchObject({
      isFresh: true,
      history: {closes: [100]},
    });
  });

  test('scenarios and settings are intact after a restart', async () => {
    const {scenarioStore, settingsStore} = await loadRuntime(services);

    expect(scenarioStore.getState().scenarios).toEqual([buildScenario()]);
    expect(settingsStore.getState().settings.hourlyRate).toBe(50);
  });
});
