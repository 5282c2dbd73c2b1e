import {loadRuntime} from '@context/runtime';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {flushPromises} from '../support/promises';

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
