import { useMemo } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { PurchaseService } from '@/services/plans/PurchaseService';

export function usePurchaseService(): PurchaseService {
  const { client, adapters } = useAppContext();
  const { identity } = useFestivalContext().replica;
  return useMemo(() => new PurchaseService(client, adapters.entitlements, identity), [client, adapters, identity]);
}
