import { useQuery } from '@tanstack/react-query';
import { isTicketUncredited } from '@wimpel/domain/plans/createEntitlement';
import type { Plan } from '@wimpel/domain/plans/entitlement';
import { useState } from 'react';
import type { StorePrice } from '@/types/entitlements';
import { usePlanStatus } from './usePlanStatus';
import { usePurchaseService } from './usePurchaseService';

export interface Offers {
  prices: StorePrice[];
  selected: StorePrice | undefined;
  /** Also finds the price of a plan that is not on offer. */
  findPrice: (plan: Plan) => StorePrice | undefined;
  activatesNow: boolean;
  error: unknown;
  selectPlan: (plan: Plan) => void;
  setActivatesNow: (activatesNow: boolean) => void;
  reloadPrices: () => void;
}

export function useOffers(): Offers {
  const service = usePurchaseService();
  const { entitlements, unlock } = usePlanStatus();
  const { data = [], error, refetch } = useQuery({ queryKey: ['storePrices'], queryFn: () => service.loadPrices() });
  const [selectedPlan, selectPlan] = useState<Plan | null>(null);
  const [chosenActivation, setActivatesNow] = useState<boolean | null>(null);

  const canUpgrade = unlock !== null && isTicketUncredited(unlock.entitlement, entitlements);
  const plans: Plan[] = canUpgrade ? ['annual_plan_upgrade', 'festival_ticket'] : ['festival_ticket', 'annual_plan'];
  const findPrice = (plan: Plan): StorePrice | undefined => data.find(({ productId }) => productId === plan);
  const prices = error ? [] : plans.flatMap((plan) => findPrice(plan) ?? []);
  const selected = prices.find(({ productId }) => productId === selectedPlan) ?? prices[0];

  return {
    prices,
    selected,
    findPrice,
    activatesNow: selected?.productId === 'annual_plan_upgrade' || (chosenActivation ?? unlock === null),
    error,
    selectPlan,
    setActivatesNow,
    reloadPrices: () => void refetch(),
  };
}
