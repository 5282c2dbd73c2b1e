import * as v from 'valibot';
import {parseRecord, readUserRecord, serializeRecord} from '@db/records';
import {createMemoryStore} from '../../dev/fakes/memoryStore';

const FORMAT = {version: 1, schema: v.number()};

test('a record is stored with its format version', () => {
  expect(serializeRecord(FORMAT, 5)).toBe('{"version":1,"data":5}');
});

test.each([
  ['absent', null],
  ['empty', ''],
  ['truncated', '{"version":1,"da'],
  ['of a newer version', '{"version":2,"data":5}'],
  ['of another schema', '{"version":1,"data":"5"}'],
])('a record that is %s parses as null', (_description, text) => {
  expect(parseRecord(FORMAT, text)).toBeNull();
});

describe('an unreadable user record', () => {
  test('is backed up once, however often it is read', async () => {
    const store = createMemoryStore({key: 'corrupt'});

    await readUserRecord(store, 'key', FORMAT);
    await readUserRecord(store, 'key', FORMAT);

    expect(Object.fromEntries(store.entries)).toEqual({
      key: 'corrupt',
      'unreadable:key:0': 'corrupt',
    });
  });

  test('does not overwrite an earlier backup', async () => {
    const store = createMemoryStore({
      key: 'second',
      'unreadable:key:0': 'first',
    });

    await readUserRecord(store, 'key', FORMAT);

    expect(Object.fromEntries(store.entries)).toMatchObject({
      'unreadable:key:0': 'first',
      'unreadable:key:1': 'second',
    });
  });

  test('does not count as absent when its backup fails', async () => {
    const store = createMemoryStore({key: 'corrupt'});
    store.setFailures({writes: true});

    await expect(readUserRecord(store, 'key', FORMAT)).rejects.toThrow(
      'reject writes',
    );
  });
});

test('a failed read does not count as an absent record', async () => {
  const store = createMemoryStore();
  store.setFailures({reads: true});

  await expect(readUserRecord(store, 'key', FORMAT)).rejects.toThrow(
    'reject reads',
  );
});
