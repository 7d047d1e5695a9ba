import { createStore, type StoreApi } from 'zustand';

interface Source {
  subscribe: (listener: () => void) => void;
}

/** Returns a store that follows a service's state, such as the session or the festival's records. */
export function createMirrorStore<State>(source: Source, getState: () => State): StoreApi<State> {
  const store = createStore(getState);
  source.subscribe(() => store.setState(getState(), true));
  return store;
}
