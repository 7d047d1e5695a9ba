import { useFailureNotifications } from '@/hooks/printing/useFailureNotifications';
import { usePrintRelay } from '@/hooks/printing/usePrintRelay';

/** Mount it once per open festival, so that it works on whichever screen is open. */
export function PrintingEffects(): null {
  useFailureNotifications();
  usePrintRelay();
  return null;
}
