import {MIGRATIONS} from '@db/migrations';
import {runMigrations} from '@db/runMigrations';
import {createMemoryStore} from '../../dev/fakes/memoryStore';

/** Each appends its letter to the entry `log`. */
const migrations = ['a', 'b', 'c'].map(
  letter => async store =>
    store.setItem('log', ((await store.getItem('log')) ?? '') + letter),
);

test('a new store gets every migration, in order', async () => {
  const store = createMemoryStore();

  await runMigrations(store, migrations);

  expect(Object.fromEntries(store.entries)).toEqual({
    log: 'abc',
    schemaVersion: '3',
  });
});

test('applied migrations are skipped', async () => {
  const store = createMemoryStore({schemaVersion: '2'});

  await runMigrations(store, migrations);

  expect(store.entries.get('log')).toBe('c');
});

test('a failed migration stops the run and is not recorded', async () => {
  const store = createMemoryStore();
  const failingMigration = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(
    runMigrations(store, [migrations[0], failingMigration, migrations[2]]),
  ).rejects.toThrow('disk full');

  expect(Object.fromEntries(store.entries)).toEqual({
    log: 'a',
    schemaVersion: '1',
  });
});

test('a store from a newer app version is left unchanged', async () => {
  const store = createMemoryStore({schemaVersion: '9'});

  await runMigrations(store, migrations);

  expect(Object.fromEntries(store.entries)).toEqual({schemaVersion: '9'});
});

test('the first migration stores the default settings', async () => {
  const store = createMemoryStore();

  await MIGRATIONS[0](store);

  expect(JSON.parse(store.entries.get('settings'))).toMatchObject({
    version: 1,
    data: {hourlyRate: null, hoursPerDay: 8, onboarded: false},
  });
});

test('the first migration keeps existing settings when it is repeated', async () => {
  const store = createMemoryStore({settings: 'existing'});

  await MIGRATIONS[0](store);

  expect(store.entries.get('settings')).toBe('existing');
});
