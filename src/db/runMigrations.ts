import type {KeyValueStore} from '@interfaces/services';
import type {Migration} from './migrations';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Applies, in order, the `migrations` past the schema version in `store`. */
export async function runMigrations(
  store: KeyValueStore,
  migrations: Migration[],
): Promise<void> {
  const appliedCount = Number(await store.getItem(SCHEMA_VERSION_KEY)) || 0;
  for (let index = appliedCount; index < migrations.length; index++) {
    await migrations[index](store);
    await store.setItem(SCHEMA_VERSION_KEY, String(index + 1));
  }
}
