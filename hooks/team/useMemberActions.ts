import { useQueryClient } from '@tanstack/react-query';
import type { PasswordConfirmation } from '@wimpel/domain/accounts/profileSchemas';
import type { RolesRequest, TeamMember } from '@wimpel/domain/team/members';
import { useFestivalContext } from '@/contexts/FestivalContext';
import * as teamApi from '@/services/api/teamApi';
import { getTeamQueryKey } from './useTeamQueries';

interface MemberActions {
  addFormerMembers: (userIds: string[]) => Promise<void>;
  setMemberRoles: (userId: string, request: RolesRequest) => Promise<void>;
  promoteMember: (userId: string, request: PasswordConfirmation) => Promise<void>;
  signOutMember: (userId: string) => Promise<void>;
  removeMember: (userId: string) => Promise<void>;
}

/** All of these need a connection. */
export function useMemberActions(): MemberActions {
  const { api, festivalId } = useFestivalContext();
  const queryClient = useQueryClient();

  async function storeMembers(members: TeamMember[]): Promise<void> {
    const queryKey = getTeamQueryKey(festivalId, 'members');
    // A poll that began before the edit would overwrite its result.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, members);
  }

  return {
    addFormerMembers: (userIds) => teamApi.addFormerMembers(api, userIds).then(storeMembers),
    setMemberRoles: (userId, request) => teamApi.setMemberRoles(api, userId, request).then(storeMembers),
    promoteMember: (userId, request) => teamApi.promoteMember(api, userId, request).then(storeMembers),
    signOutMember: (userId) => teamApi.signOutMember(api, userId).then(storeMembers),
    removeMember: (userId) => teamApi.removeMember(api, userId).then(storeMembers),
  };
}
