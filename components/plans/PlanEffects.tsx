import { useHeldOrderAlert } from '@/hooks/plans/useHeldOrderAlert';
import { usePurchaseRecovery } from '@/hooks/plans/usePurchaseRecovery';

/** Renders nothing. It is mounted once, while a festival is open. */
export function PlanEffects(): null {
  usePurchaseRecovery();
  useHeldOrderAlert();
  return null;
}
