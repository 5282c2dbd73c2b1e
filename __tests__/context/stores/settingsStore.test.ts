import {loadSettingsStore} from '@context/stores/settingsStore';
import {readSettings} from '@db/queries/settingsQueries';
import {createMemoryStore} from '../../../dev/fakes/memoryStore';
import {flushPromises} from '../../support/promises';

test('two changes in one tick are both stored', async () => {
  const userStore = createMemoryStore();
  const {updateSettings} = (
    await loadSettingsStore(userStore, jest.fn())
  ).getState();

  updateSettings({hourlyRate: 50});
  updateSettings({hoursPerDay: 6});
  await flushPromises();

  expect(await readSettings(userStore)).toMatchObject({
    hourlyRate: 50,
    hoursPerDay: 6,
  });
});

test('a change applies in memory when storage rejects it', async () => {
  const userStore = createMemoryStore();
  const store = await loadSettingsStore(userStore, jest.fn());
  userStore.setFailures({writes: true});

  store.getState().updateSettings({hourlyRate: 50});
  await flushPromises();

  expect(store.getState().settings.hourlyRate).toBe(50);
});

test('unreadable settings are kept after a change', async () => {
  const userStore = createMemoryStore({settings: 'corrupt'});
  const store = await loadSettingsStore(userStore, jest.fn());

  store.getState().updateSettings({onboarded: true});
  await flushPromises();

  expect(userStore.entries.get('unreadable:settings:0')).toBe('corrupt');
});
