import {ApiError} from '@api/apiError';
import {loadAnalytics} from '@context/analytics';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {createFakeIdGenerator} from '../../dev/fakes/fakeIdGenerator';
import {createMemoryStore} from '../../dev/fakes/memoryStore';
import {deferNextCall, flushPromises} from '../support/promises';
import {NOW} from '../support/domainBuilders';

let services;
let api;
let analytics;

async function reloadAnalytics() {
  await flushPromises();
  analytics = await loadAnalytics(services, api);
  analytics.setEnabled(true);
}

function trackEvents(name, eventCount) {
  for (let index = 0; index < eventCount; index++) {
    analytics.trackEvent(name);
  }
}

function listBatches() {
  return api.sendEvents.mock.calls.map(([events]) => events);
}

function listSentNames() {
  return listBatches()
    .flat()
    .map(event => event.name);
}

beforeEach(() => {
  services = {
    userStore: createMemoryStore(),
    clock: createFakeClock(NOW),
    idGenerator: createFakeIdGenerator(),
  };
  api = {sendEvents: jest.fn()};
  return reloadAnalytics();
});

describe('the queue', () => {
  test('sends only an id, a name, a time and the install id', async () => {
    analytics.trackEvent('calc_run');

    await analytics.flushEvents();

    expect(api.sendEvents).toHaveBeenCalledWith([
      {
        id: '00000000-0000-4000-8000-000000000002',
        name: 'calc_run',
        occurredAt: NOW,
        installId: '00000000-0000-4000-8000-000000000001',
      },
    ]);
  });

  test('is sent in batches of 100', async () => {
    trackEvents('calc_run', 250);

    await analytics.flushEvents();

    expect(listBatches().map(batch => batch.length)).toEqual([100, 100, 50]);
  });

  test('drops the oldest event beyond 500', async () => {
    analytics.trackEvent('share');
    trackEvents('calc_run', 500);

    await analytics.flushEvents();

    expect(listSentNames()).toEqual(Array(500).fill('calc_run'));
  });

  test('keeps its events and install id across a restart', async () => {
    analytics.trackEvent('share');
    await reloadAnalytics();
    analytics.trackEvent('calc_run');

    await analytics.flushEvents();

    const installId = '00000000-0000-4000-8000-000000000001';
    expect(listBatches()).toMatchObject([
      [
        {name: 'share', installId},
        {name: 'calc_run', installId},
      ],
    ]);
  });

  test('is sent once by two concurrent flushes', async () => {
    analytics.trackEvent('share');

    await Promise.all([analytics.flushEvents(), analytics.flushEvents()]);

    expect(listSentNames()).toEqual(['share']);
  });

  test('keeps an event that is tracked during a request', async () => {
    const completeRequest = deferNextCall(api, 'sendEvents');
    analytics.trackEvent('calc_run');
    const flush = analytics.flushEvents();
    await flushPromises();

    analytics.trackEvent('share');
    completeRequest();
    await flush;

    expect(listSentNames()).toEqual(['calc_run', 'share']);
  });

  test.each(['unreachable', 'timeout', 'rateLimited', 'server'])(
    'sends the same batch again after the error %s',
    async kind => {
      api.sendEvents.mockRejectedValueOnce(new ApiError(kind));
      analytics.trackEvent('share');

      await analytics.flushEvents();
      await analytics.flushEvents();

      const [failedBatch, retriedBatch] = listBatches();
      expect(failedBatch).toHaveLength(1);
      expect(retriedBatch).toEqual(failedBatch);
    },
  );

  test('drops a batch that the server refuses as invalid', async () => {
    api.sendEvents.mockRejectedValueOnce(new ApiError('invalidRequest'));
    analytics.trackEvent('share');

    await analytics.flushEvents();
    await analytics.flushEvents();

    expect(api.sendEvents).toHaveBeenCalledTimes(1);
  });

  test('is not sent after a restart until analytics is enabled', async () => {
    analytics.trackEvent('share');
    await flushPromises();

    await (await loadAnalytics(services, api)).flushEvents();

    expect(api.sendEvents).not.toHaveBeenCalled();
  });
});

describe('opting out', () => {
  test('removes the stored queue and install id', async () => {
    analytics.trackEvent('share');
    await flushPromises();

    analytics.setEnabled(false);
    await flushPromises();

    expect(services.userStore.entries.size).toBe(0);
  });

  test('removes an unreadable queue, which can hold the install id', async () => {
    services.userStore.entries.set(
      'eventQueue',
      '{"version":1,"data":{"installId":"install-1"',
    );
    await reloadAnalytics();

    analytics.setEnabled(false);
    await flushPromises();

    expect(services.userStore.entries.size).toBe(0);
  });

  test('discards the events tracked until the next opt-in', async () => {
    analytics.setEnabled(false);
    analytics.trackEvent('share');
    analytics.setEnabled(true);

    await analytics.flushEvents();

    expect(api.sendEvents).not.toHaveBeenCalled();
  });

  test('during a request stops the remaining batches', async () => {
    const completeRequest = deferNextCall(api, 'sendEvents');
    trackEvents('calc_run', 250);
    const flush = analytics.flushEvents();
    await flushPromises();

    analytics.setEnabled(false);
    completeRequest();
    await flush;

    expect(api.sendEvents).toHaveBeenCalledTimes(1);
  });

  test('and in again gives a new install id', async () => {
    analytics.trackEvent('share');
    await analytics.flushEvents();

    analytics.setEnabled(false);
    analytics.setEnabled(true);
    analytics.trackEvent('share');
    await analytics.flushEvents();

    const [firstEvent, secondEvent] = listBatches().flat();
    expect(secondEvent.installId).not.toBe(firstEvent.installId);
  });
});
