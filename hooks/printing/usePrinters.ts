import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import type { Printer } from '@wimpel/domain/printing/printer';
import type { PrintingOverview } from '@wimpel/domain/printing/printProtocol';
import { sortBy } from 'es-toolkit';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchPrintingOverview } from '@/services/api/printingApi';

export const PRINTING_QUERY_KEY = 'printing';
const REFETCH_INTERVAL_MS = 3000;

/** Returns the festival's printers by name, or none while the module is off. */
export function usePrinters(): Printer[] {
  const printers = Object.values(useFestivalView((view) => view.settings.printer));
  return useFestival().modules.printing ? sortBy(printers, ['name']).filter((printer) => !printer.isArchived) : [];
}

export function usePrintingOverview(): UseQueryResult<PrintingOverview> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: [PRINTING_QUERY_KEY, festivalId],
    queryFn: () => fetchPrintingOverview(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
