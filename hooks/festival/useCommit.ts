import type { StampedRecord } from '@wimpel/domain/sync/records';
import { useCallback } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import type { BuildRecords } from '@/types/festivalView';

/** Returns the function that stores one operation on the device and then starts its upload. */
export function useCommit(): (buildRecords: BuildRecords, actionId?: string) => Promise<StampedRecord[]> {
  const { adapters } = useAppContext();
  const { replica, scheduler } = useFestivalContext();

  return useCallback(
    async (buildRecords, actionId) => {
      const records = await replica.commit(buildRecords, actionId);
      scheduler.requestSync();
      adapters.playHaptic('success');
      return records;
    },
    [adapters, replica, scheduler],
  );
}
