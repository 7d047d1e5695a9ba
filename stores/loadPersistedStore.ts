import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { KeyValueStorage } from '@/types/adapters';

/** Returns a store that holds its stored state and writes every change back. If a write fails, it works from memory. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const stateStorage: StateStorage = {
    getItem: (name) => storage.getItem(name),
    setItem: (name, value) =>
      storage.setItem(name, value).catch((error: unknown) => console.warn(`could not write key ${name}`, error)),
    removeItem: (name) => storage.removeItem(name),
  };
  const store = createStore(
    persist(() => initialState, { name: key, storage: createJSONStorage(() => stateStorage), skipHydration: true }),
  );
  await store.persist.rehydrate();
  return store;
}
