import type { Account } from '@wimpel/domain/accounts/authSchemas';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppContext } from '@/contexts/AppContext';
import { loadFestivalContext, type FestivalContextValue } from '@/contexts/FestivalContext';
import { useLoadedValue, type LoadedValue } from '@/hooks/useLoadedValue';

/** Loads the device's copy of a festival and keeps it synchronized while the caller is mounted. */
export function useOpenFestival({ clubId, userId }: Account, festivalId: string): LoadedValue<FestivalContextValue> {
  const { client } = useAppContext();
  const loaded = useLoadedValue(
    useCallback(
      () => loadFestivalContext(client, { clubId, userId, festivalId }),
      [client, clubId, userId, festivalId],
    ),
  );
  const scheduler = loaded.value?.scheduler;

  useEffect(() => {
    if (!scheduler) return;
    scheduler.start();
    const subscription = AppState.addEventListener('change', () => scheduler.requestSync());
    return () => {
      subscription.remove();
      scheduler.stop();
    };
  }, [scheduler]);

  return loaded;
}
