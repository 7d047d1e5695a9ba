import { useEffect, useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';

const TICK_INTERVAL_MS = 10_000;

/** Returns the node's time in milliseconds, updated often enough to count minutes. */
export function useNow(): number {
  const { clock } = useAppContext().client;
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return nowMs;
}
