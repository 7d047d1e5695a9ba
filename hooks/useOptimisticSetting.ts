import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { useReportError } from './useReportError';

/** For a control that saves at once: shows the new value while it is sent, and `storedValue` with a toast if that fails. */
export function useOptimisticSetting<Value>(
  storedValue: Value,
  save: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const reportError = useReportError();
  // Mutations of one scope run in sequence, so the last change is the one that stays.
  const mutation = useMutation({ scope: { id: useId() }, mutationFn: save, onError: reportError });
  return [mutation.isPending ? mutation.variables : storedValue, (value) => mutation.mutate(value)];
}
