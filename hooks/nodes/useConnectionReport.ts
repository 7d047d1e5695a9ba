import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ConnectionReport } from '@wimpel/domain/nodes/nodes';
import type { PairingCode, PairingPassword } from '@wimpel/domain/nodes/pairing';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { createPairingCode, fetchConnectionReport, unpairNode } from '@/services/api/nodesApi';

const QUERY_KEY = 'connection';
const REFETCH_INTERVAL_MS = 3000;

interface PairingActions {
  createCode: (request: PairingPassword) => Promise<PairingCode>;
  unpairComputer: (request: PairingPassword) => Promise<void>;
}

export function useConnectionReport(): UseQueryResult<ConnectionReport> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: [QUERY_KEY, festivalId],
    queryFn: () => fetchConnectionReport(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function usePairingActions(): PairingActions {
  const { api, nodes, tokenStore } = useAppContext().client;
  const queryClient = useQueryClient();
  return {
    createCode: (request) => createPairingCode(api, request),
    async unpairComputer(request) {
      await tokenStore.saveTokens(await unpairNode(api, request));
      await nodes.adoptNodes(nodes.knownNodes.filter((node) => node.kind === 'cloud'));
      await queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
    },
  };
}
