import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { outageCauseRequestSchema, type OutageCauseRequest } from '@wimpel/domain/fiscal/fiscalSettings';
import type {
  AffectedReceipt,
  AffectedReceiptsQuery,
  OutageLog,
  SignatureSummary,
} from '@wimpel/domain/fiscal/signatureReport';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useLiveQuery, type CombinedQuery } from '@/hooks/festival/festivalQueries';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import {
  fetchAffectedReceipts,
  fetchOutageLog,
  fetchSignatureSummary,
  recordOutageCause,
} from '@/services/api/fiscalApi';
import { getNextPageLoader, type NextPageLoader } from '@/utils/getNextPageLoader';

interface AffectedReceiptsState extends CombinedQuery<AffectedReceipt[]> {
  loadMore: NextPageLoader;
}

export function useSignatureSummary(): UseQueryResult<SignatureSummary> {
  return useLiveQuery(['signatureSummary'], fetchSignatureSummary);
}

export function useOutageLog(): UseQueryResult<OutageLog> {
  return useLiveQuery(['outageLog'], fetchOutageLog);
}

/** Loads again whenever the summary's `receiptCount` for `status` changes. */
export function useAffectedReceipts(
  status: AffectedReceiptsQuery['status'],
  receiptCount: number,
): AffectedReceiptsState {
  const { api, festivalId } = useFestivalContext();
  const query = useInfiniteQuery({
    queryKey: [festivalId, 'affectedReceipts', status, receiptCount],
    queryFn: ({ pageParam }) => fetchAffectedReceipts(api, { status, beforeId: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ receipts, hasMore }) => (hasMore ? receipts.at(-1)?.id : undefined),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    gcTime: 0,
  });
  return {
    data: query.data?.pages.flatMap((page) => page.receipts),
    error: query.error,
    refetch: query.refetch,
    loadMore: getNextPageLoader(query),
  };
}

export function useOutageCauseForm(onRecorded: () => void): SchemaForm<OutageCauseRequest, OutageCauseRequest> {
  const { api, festivalId } = useFestivalContext();
  const queryClient = useQueryClient();
  const id = useNewId();
  return useSchemaForm({
    schema: outageCauseRequestSchema,
    defaultValues: { text: '' },
    async onSubmit(request) {
      await recordOutageCause(api, id, request);
      await queryClient.invalidateQueries({ queryKey: [festivalId] });
    },
    onSuccess: onRecorded,
  });
}
