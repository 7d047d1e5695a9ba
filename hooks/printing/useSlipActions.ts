import { useQueryClient } from '@tanstack/react-query';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { Printer } from '@wimpel/domain/printing/printer';
import type { DocumentContent } from '@wimpel/domain/printing/slipRecords';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import * as printingApi from '@/services/api/printingApi';
import { PRINTING_QUERY_KEY } from './usePrinters';

interface SlipActions {
  printDocument: (content: DocumentContent, printer: Printer) => void;
  reprintSlip: (slip: Slip, printer: Printer) => void;
  resolveSlip: (slip: Slip) => void;
}

/** Each action needs a connection, and shows a toast without one. */
export function useSlipActions(): SlipActions {
  const { t } = useTranslation();
  const { createId } = useAppContext().adapters;
  const { api, sync, scheduler } = useFestivalContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  function confirmSending({ name }: Printer): void {
    showToast({ tone: 'green', message: t('printing.sentTo', { name }) });
  }

  function refreshSlips(): Promise<void> {
    scheduler.requestSync();
    return queryClient.invalidateQueries({ queryKey: [PRINTING_QUERY_KEY] });
  }

  return {
    printDocument: useAction(async (content: DocumentContent, printer: Printer) => {
      // The node prints from its own copy, and the document may still be in this device's queue.
      await sync.synchronize();
      await printingApi.printDocument(api, { slipId: createId(), printerId: printer.id, content });
      confirmSending(printer);
    }),
    reprintSlip: useAction(async (slip: Slip, printer: Printer) => {
      await printingApi.reprintSlip(api, slip.id, { slipId: createId(), printerId: printer.id });
      confirmSending(printer);
      await refreshSlips();
    }),
    resolveSlip: useAction(async (slip: Slip) => {
      await printingApi.resolveSlip(api, slip.id);
      await refreshSlips();
    }),
  };
}
