import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import { Client } from '@/services/Client';
import { createMirrorStore } from '@/stores/createMirrorStore';
import { loadPreferencesStore, type PreferencesStore } from '@/stores/preferencesStore';
import type { Adapters } from '@/types/adapters';
import type { Session } from '@/types/session';

export interface AppContextValue {
  adapters: Adapters;
  client: Client;
  sessionStore: StoreApi<Session>;
  preferencesStore: PreferencesStore;
}

export type AppLoader = () => Promise<AppContextValue>;

export const AppContext = createContext<AppContextValue | null>(null);

async function loadAppContext(adapters: Adapters): Promise<AppContextValue> {
  const [client, preferencesStore] = await Promise.all([Client.load(adapters), loadPreferencesStore(adapters.storage)]);
  return {
    adapters,
    client,
    preferencesStore,
    sessionStore: createMirrorStore(client.session, () => client.session.current),
  };
}

/** The screens and the background task share one client, so that only one writes the queue. A failed load is retried. */
export function createAppLoader(adapters: Adapters): AppLoader {
  let pendingLoad: Promise<AppContextValue> | null = null;
  return () => {
    pendingLoad ??= loadAppContext(adapters).catch((error: unknown) => {
      pendingLoad = null;
      throw error;
    });
    return pendingLoad;
  };
}

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext must be called inside AppContext');
  return value;
}
