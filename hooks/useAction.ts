import { useCallback, useLayoutEffect, useRef } from 'react';
import { useReportError } from './useReportError';

/**
 * Wraps a button's action in a function that never changes. A call while the action runs is ignored, so
 * a double tap acts once, and a failure is shown as a toast.
 */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown): (...args: Args) => void {
  const reportError = useReportError();
  const latest = useRef({ action, reportError });
  const isRunning = useRef(false);
  useLayoutEffect(() => {
    latest.current = { action, reportError };
  });

  return useCallback(async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await latest.current.action(...args);
    } catch (error) {
      latest.current.reportError(error);
    } finally {
      isRunning.current = false;
    }
  }, []);
}
