import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { FestivalTemplate, ModuleName } from '@wimpel/domain/festivals/festival';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useOptimisticSetting } from '@/hooks/useOptimisticSetting';
import * as festivalsApi from '@/services/api/festivalsApi';

/** Starts a planned festival or reopens a closed one. */
export function useActivateFestival(): UseMutationResult<unknown, Error, void> {
  const setFestivalStatus = useSaveSettings(festivalsApi.setFestivalStatus);
  return useMutation({ mutationFn: () => setFestivalStatus('active') });
}

export function useApplyTemplate(): UseMutationResult<unknown, Error, FestivalTemplate> {
  return useMutation({ mutationFn: useSaveSettings(festivalsApi.applyTemplate) });
}

export function useModuleSwitch(module: ModuleName): [boolean, (isEnabled: boolean) => void] {
  const switchModule = useSaveSettings(festivalsApi.switchModule);
  return useOptimisticSetting(useFestival().modules[module], (isEnabled) => switchModule({ module, isEnabled }));
}
