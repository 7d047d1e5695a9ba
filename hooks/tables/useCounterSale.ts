import { useFestivalContext } from '@/contexts/FestivalContext';
import { usePreferences } from '@/hooks/usePreferences';
import type { CounterSale } from '@/stores/preferencesStore';

/** Returns this device's counter sale at the open festival, or `null` while it serves tables. */
export function useCounterSale(): CounterSale | null {
  const [{ counterSale }] = usePreferences();
  const { festivalId } = useFestivalContext();
  return counterSale?.festivalId === festivalId ? counterSale : null;
}
