import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { ClosingChecklist } from '@wimpel/domain/shifts/closingChecklist';
import { useLiveQuery } from '@/hooks/festival/festivalQueries';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { fetchClosingChecklist } from '@/services/api/cashApi';
import { setFestivalStatus } from '@/services/api/festivalsApi';

export function useClosingChecklist(): UseQueryResult<ClosingChecklist> {
  return useLiveQuery(['closingChecklist'], fetchClosingChecklist);
}

export function useChangeFestivalStatus(): UseMutationResult<Festival, Error, 'active' | 'closed'> {
  const saveStatus = useSaveSettings(setFestivalStatus);
  return useMutation({ mutationFn: (status) => saveStatus(status) });
}
