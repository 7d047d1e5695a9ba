import { useMutation } from '@tanstack/react-query';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { Printer } from '@wimpel/domain/printing/printer';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useAction } from '@/hooks/useAction';
import * as printingApi from '@/services/api/printingApi';

interface TestPrint {
  start: () => void;
  isRunning: boolean;
  error: unknown;
  /** The finished test slip. */
  result: Slip | undefined;
  disableStatusReplies: () => void;
}

export function useTestPrint(printer: Printer, recentSlips: Slip[], refetchSlips: () => Promise<unknown>): TestPrint {
  const { createId } = useAppContext().adapters;
  const { api } = useFestivalContext();
  const savePrinter = useSaveSettings(printingApi.savePrinter);
  const mutation = useMutation({
    mutationFn: (slipId: string) =>
      printingApi.printDocument(api, { slipId, printerId: printer.id, content: { kind: 'test' } }),
    onSuccess: () => refetchSlips(),
  });
  const slip = recentSlips.find(({ id }) => id === mutation.variables);
  const isRunning = mutation.isPending || slip?.state === 'pending';

  return {
    start: () => mutation.mutate(createId()),
    isRunning,
    error: mutation.error,
    result: isRunning ? undefined : slip,
    disableStatusReplies: useAction(() =>
      savePrinter(printer.id, { ...printer, hasStatusReplies: false, expectedUpdatedAt: printer.updatedAt }),
    ),
  };
}
