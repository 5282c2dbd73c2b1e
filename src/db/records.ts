import * as v from 'valibot';
import type {KeyValueStore} from '@interfaces/services';

/** A record is stored as JSON `{version, data}`. A change to `schema` needs a new `version` and a migration. */
export interface RecordFormat<Data> {
  version: number;
  schema: v.GenericSchema<unknown, Data>;
}

export function serializeRecord<Data>(
  format: RecordFormat<Data>,
  data: Data,
): string {
  return JSON.stringify({version: format.version, data});
}

/** `null` when `text` is absent, corrupt or of another version. */
export function parseRecord<Data>(
  format: RecordFormat<Data>,
  text: string | null,
): Data | null {
  const envelope = v.object({
    version: v.literal(format.version),
    data: format.schema,
  });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), text);
  return result.success ? result.output.data : null;
}

async function backUpUnreadableRecord(
  store: KeyValueStore,
  key: string,
  text: string,
): Promise<void> {
  const prefix = `unreadable:${key}:`;
  const backups = Object.values(await readItemsWithPrefix(store, prefix));
  if (!backups.includes(text)) {
    await store.setItem(`${prefix}${backups.length}`, text);
  }
}

export async function listKeysWithPrefix(
  store: KeyValueStore,
  prefix: string,
): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function readItemsWithPrefix(
  store: KeyValueStore,
  prefix: string,
): Promise<Record<string, string | null>> {
  return store.getMany(await listKeysWithPrefix(store, prefix));
}

/**
 * Reads user data under a fixed `key`. An unreadable record counts as absent, after it is
 * copied to a backup key, so that the next write to `key` does not destroy it.
 */
export async function readUserRecord<Data>(
  store: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
): Promise<Data | null> {
  const text = await store.getItem(key);
  const data = parseRecord(format, text);
  if (text !== null && data === null) {
    await backUpUnreadableRecord(store, key, text);
  }
  return data;
}
