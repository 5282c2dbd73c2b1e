import type {KeyValueStore} from '@interfaces/services';

interface StoreFailures {
  reads?: boolean;
  writes?: boolean;
}

export interface MemoryStore extends KeyValueStore {
  /** The contents, readable and writable regardless of `setFailures`. */
  entries: Map<string, string>;
  /** Chooses the operations that reject. `{}` restores all of them. */
  setFailures(failures: StoreFailures): void;
}

export function createMemoryStore(
  initialEntries: Record<string, string> = {},
): MemoryStore {
  const entries = new Map(Object.entries(initialEntries));
  let failures: StoreFailures = {};

  function accessEntries(operation: keyof StoreFailures): Map<string, string> {
    if (failures[operation]) {
      throw new Error(`The memory store is set to reject ${operation}`);
    }
    return entries;
  }

  return {
    entries,
    setFailures: nextFailures => {
      failures = nextFailures;
    },
    getItem: async key => accessEntries('reads').get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, accessEntries('reads').get(key) ?? null]),
      ),
    getAllKeys: async () => [...accessEntries('reads').keys()],
    setItem: async (key, value) => {
      accessEntries('writes').set(key, value);
    },
    removeItem: async key => {
      accessEntries('writes').delete(key);
    },
  };
}
