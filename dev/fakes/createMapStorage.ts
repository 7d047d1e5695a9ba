import type { KeyValueStorage } from '@/types/adapters';

export interface StringMap {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => unknown;
  delete: (key: string) => unknown;
  keys: () => Iterable<string>;
}

/** Implements the device storage on a map. Batches are not atomic, as on iOS. */
export function createMapStorage(getMap: () => StringMap | Promise<StringMap>): KeyValueStorage {
  const storage: KeyValueStorage = {
    getItem: async (key) => (await getMap()).get(key) ?? null,
    setItem: async (key, value) => void (await getMap()).set(key, value),
    removeItem: async (key) => void (await getMap()).delete(key),
    getAllKeys: async () => [...(await getMap()).keys()],
    multiGet: (keys) =>
      Promise.all(keys.map(async (key): Promise<[string, string | null]> => [key, await storage.getItem(key)])),
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}
