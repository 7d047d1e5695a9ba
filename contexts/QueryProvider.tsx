import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@wimpel/domain/common/time';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { serializeQueries } from '@/services/storage/serializeQueries';
import type { KeyValueStorage } from '@/types/adapters';
import { useAppContext } from './AppContext';

function createQueryClient(): QueryClient {
  // The system reports a festival Wi-Fi without internet as offline, although the node answers.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: { queries: { networkMode, retry: false, gcTime: Infinity }, mutations: { networkMode, gcTime: 0 } },
  });
}

/** A query with `meta: { isPersisted: true }` keeps its last result for an offline start. */
function createPersistOptions(storage: KeyValueStorage): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeQueries }),
    maxAge: 30 * DAY_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { adapters, sessionStore } = useAppContext();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(adapters.storage));

  useEffect(() => {
    return sessionStore.subscribe((session, previous) => {
      if (session.account?.userId === previous.account?.userId) return;
      queryClient.removeQueries();
      void persistOptions.persister.removeClient();
    });
  }, [sessionStore, queryClient, persistOptions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
