import { useEffect } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { usePermission } from '@/hooks/festival/useFestivalView';
import { usePreferences } from '@/hooks/usePreferences';
import { PrintRelay } from '@/services/printing/PrintRelay';
import { usePrinters } from './usePrinters';

/** Returns whether this device is switched to print the open festival's slips, and the function that switches it. */
export function useRelaySwitch(): [boolean, (isRelaying: boolean) => void] {
  const { festivalId } = useFestivalContext();
  const [{ relayFestivalId }, setPreferences] = usePreferences();
  return [
    relayFestivalId === festivalId,
    (isRelaying) => setPreferences({ relayFestivalId: isRelaying ? festivalId : null }),
  ];
}

/** Relays while the switch is on. The screen stays on, because the system suspends a locked phone's app. */
export function usePrintRelay(): void {
  const { adapters } = useAppContext();
  const { api } = useFestivalContext();
  const [isSwitchedOn] = useRelaySwitch();
  const isPermitted = usePermission('serveOrders');
  const isRelaying = usePrinters().length > 0 && isSwitchedOn && isPermitted;

  useEffect(() => {
    if (!isRelaying) return;
    const relay = new PrintRelay(api, adapters);
    const releaseScreen = adapters.keepScreenAwake();
    relay.start();
    return () => {
      relay.stop();
      releaseScreen();
    };
  }, [isRelaying, api, adapters]);
}
