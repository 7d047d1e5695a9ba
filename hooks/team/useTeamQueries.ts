import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { OpenInvitation } from '@wimpel/domain/team/invitation';
import { isAdmin, type FormerMember, type TeamMember } from '@wimpel/domain/team/members';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { fetchFormerMembers, fetchInvitations, fetchMembers } from '@/services/api/teamApi';

/** Devices do not pull other members' roles or any code, so the visible screen polls them. */
const REFETCH_INTERVAL_MS = 4000;

export function getTeamQueryKey(festivalId: string, list: 'members' | 'formerMembers' | 'invitations'): QueryKey {
  return ['team', festivalId, list];
}

export function useMembers(): UseQueryResult<TeamMember[]> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: getTeamQueryKey(festivalId, 'members'),
    queryFn: () => fetchMembers(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
    meta: { isPersisted: true },
  });
}

/** Returns `undefined` until the team has been loaded once. */
export function useHasHelpers(): boolean | undefined {
  return useMembers().data?.some((member) => !isAdmin(member));
}

export function useFormerMembers(): UseQueryResult<FormerMember[]> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: getTeamQueryKey(festivalId, 'formerMembers'),
    queryFn: () => fetchFormerMembers(api),
    subscribed: useIsFocused(),
  });
}

export function useInvitations(): UseQueryResult<OpenInvitation[]> {
  const { api, festivalId } = useFestivalContext();
  return useQuery({
    queryKey: getTeamQueryKey(festivalId, 'invitations'),
    queryFn: () => fetchInvitations(api),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
