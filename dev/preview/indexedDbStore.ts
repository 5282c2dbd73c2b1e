import {createStore, del, get, getMany, keys, set} from 'idb-keyval';
import type {KeyValueStore} from '@interfaces/services';

export function createIndexedDbStore(name: string): KeyValueStore {
  const store = createStore(`hindworth-${name}`, 'entries');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    getMany: async requestedKeys => {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    getAllKeys: () => keys<string>(store),
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
  };
}
