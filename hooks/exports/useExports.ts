import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ExportFormat, ExportOverview, ExportQuery } from '@wimpel/domain/fiscal/exportOverview';
import { useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useAction } from '@/hooks/useAction';
import { downloadExport, fetchExportOverview } from '@/services/api/exportsApi';
import type { SharedFile } from '@/types/adapters';

const OVERVIEW_KEY = 'exportOverview';

interface ExportState {
  start: (query: ExportQuery) => void;
  isRunning: boolean;
  receivedBytes: number;
  /** Of the last export that succeeded. */
  fileName: string | undefined;
  error: Error | null;
}

/** Loads when its screen appears. It does not poll, because the node reads the whole festival for it. */
export function useExportOverview(): UseQueryResult<ExportOverview> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: [festivalId, OVERVIEW_KEY],
    queryFn: () => fetchExportOverview(api),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

/** Downloads an export and opens the share sheet, unless the user has closed the screen meanwhile. */
export function useExport(format: ExportFormat): ExportState {
  const { adapters } = useAppContext();
  const { api, festivalId } = useFestivalContext();
  const queryClient = useQueryClient();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const shareFile = useAction((file: SharedFile) => adapters.shareFile(file));
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (query: ExportQuery) =>
      downloadExport(api, format, query, { fetch: adapters.fetchStream, onProgress: setReceivedBytes }),
    onMutate: () => setReceivedBytes(0),
    // A refusal can concern a shift or an account that the overview does not name yet.
    onError: () => void queryClient.invalidateQueries({ queryKey: [festivalId, OVERVIEW_KEY] }),
  });
  return {
    start: (query) => mutate(query, { onSuccess: (file) => shareFile(file) }),
    isRunning: isPending,
    receivedBytes,
    fileName: data?.fileName,
    error,
  };
}
