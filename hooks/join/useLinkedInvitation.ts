import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { JoinLink } from '@wimpel/domain/team/joinLink';
import { useLoadInvitation, type ScannedInvitation } from './useJoinActions';

/** Looks up the link that opened the app. */
export function useLinkedInvitation(link: JoinLink | null): UseQueryResult<ScannedInvitation> {
  const loadInvitation = useLoadInvitation();
  return useQuery({
    queryKey: ['invitation', link],
    queryFn: () => loadInvitation(link),
    staleTime: Infinity,
    gcTime: 0,
  });
}
