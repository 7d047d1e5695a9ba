import { useMutation } from '@tanstack/react-query';
import type { Entitlement, Plan } from '@wimpel/domain/plans/entitlement';
import { isNewerVersion } from '@wimpel/domain/settings/settingVersion';
import { useState } from 'react';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useOnSiteNode } from '@/hooks/nodes/useNodes';
import { useAction } from '@/hooks/useAction';
import { usePurchaseService } from './usePurchaseService';

export type PlanOutcome =
  'unlocked' | 'saved' | 'pending' | 'unconfirmed' | 'cancelled' | 'restored' | 'awaitingComputer';

type PlanAction =
  | { type: 'purchase'; plan: Plan; activatesNow: boolean }
  | { type: 'activate'; entitlementId: string }
  | { type: 'restore' };

export interface PlanActions {
  runAction: (action: PlanAction) => void;
  clearOutcome: () => void;
  isBusy: boolean;
  outcome: PlanOutcome | undefined;
  error: unknown;
}

export function usePlanActions(): PlanActions {
  const { replica } = useFestivalContext();
  const service = usePurchaseService();
  const hasOnSiteNode = useOnSiteNode() !== undefined;
  const [latest, setLatest] = useState<Entitlement | null>(null);
  const isAwaitingComputer = useFestivalView(
    (view) => latest !== null && isNewerVersion(latest, view.settings.entitlement[latest.id]),
  );

  /** An on-site node holds orders until it has the unlock itself, so there the screen waits for the pull. */
  function showEntitlement(entitlement: Entitlement): void {
    if (hasOnSiteNode) setLatest(entitlement);
    else replica.mergeSettings([entitlement]);
  }

  async function performAction(action: PlanAction): Promise<PlanOutcome> {
    if (action.type === 'restore') {
      (await service.restorePurchases()).forEach(showEntitlement);
      return 'restored';
    }
    if (action.type === 'activate') {
      showEntitlement(await service.unlockFestival(action.entitlementId));
      return 'unlocked';
    }
    const result = await service.purchasePlan(action.plan);
    if (result.status !== 'purchased') return result.status;
    showEntitlement(result.entitlement);
    return action.activatesNow ? performAction({ type: 'activate', entitlementId: result.entitlement.id }) : 'saved';
  }

  const { mutateAsync, reset, isPending, data, error } = useMutation({ mutationFn: performAction });
  return {
    // The screen shows `error` itself, so the rejection must not become a toast.
    runAction: useAction((action: PlanAction) => Promise.allSettled([mutateAsync(action)])),
    clearOutcome: reset,
    isBusy: isPending,
    outcome: isAwaitingComputer && !isPending && !error ? 'awaitingComputer' : data,
    error,
  };
}
