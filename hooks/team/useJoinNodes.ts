import { useQuery } from '@tanstack/react-query';
import type { HealthResponse } from '@wimpel/domain/sync/protocol';
import type { JoinNode } from '@wimpel/domain/team/joinLink';
import { useAppContext } from '@/contexts/AppContext';

/** Returns the node addresses that join links carry. The list is empty until they are known. */
export function useJoinNodes(): JoinNode[] {
  const { adapters, client } = useAppContext();
  const { data: health } = useQuery({
    queryKey: ['health', adapters.serverUrl],
    queryFn: () => client.api.requestPublic<HealthResponse>({ method: 'GET', path: '/health' }),
    retry: true,
  });
  return health ? [{ nodeId: health.nodeId, kind: 'cloud', url: adapters.serverUrl }] : [];
}
