import { useQueryClient } from '@tanstack/react-query';
import type { IssuedCode } from '@wimpel/domain/team/invitation';
import type { AdminInvitationRequest, JoinCodeRequest } from '@wimpel/domain/team/invitationRequests';
import { useFestivalContext } from '@/contexts/FestivalContext';
import * as teamApi from '@/services/api/teamApi';
import { getTeamQueryKey } from './useTeamQueries';

interface InvitationActions {
  issueJoinCode: (request: JoinCodeRequest) => Promise<IssuedCode>;
  issueRejoinCode: (userId: string) => Promise<IssuedCode>;
  inviteAdmin: (request: AdminInvitationRequest) => Promise<IssuedCode>;
  revokeInvitation: (id: string) => Promise<void>;
}

/** All of these need a connection. */
export function useInvitationActions(): InvitationActions {
  const { api, festivalId } = useFestivalContext();
  const queryClient = useQueryClient();

  async function refetchInvitations<Result>(result: Result): Promise<Result> {
    await queryClient.invalidateQueries({ queryKey: getTeamQueryKey(festivalId, 'invitations') });
    return result;
  }

  return {
    issueJoinCode: (request) => teamApi.issueJoinCode(api, request).then(refetchInvitations),
    issueRejoinCode: (userId) => teamApi.issueRejoinCode(api, userId),
    inviteAdmin: (request) => teamApi.inviteAdmin(api, request).then(refetchInvitations),
    revokeInvitation: (id) => teamApi.revokeInvitation(api, id).then(refetchInvitations),
  };
}
