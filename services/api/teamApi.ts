import type { PasswordConfirmation } from '@wimpel/domain/accounts/profileSchemas';
import type { IssuedCode, OpenInvitation } from '@wimpel/domain/team/invitation';
import type { AdminInvitationRequest, JoinCodeRequest } from '@wimpel/domain/team/invitationRequests';
import type { FormerMember, RolesRequest, TeamMember } from '@wimpel/domain/team/members';
import type { FestivalApi } from './FestivalApi';

export function fetchMembers(api: FestivalApi): Promise<TeamMember[]> {
  return api.request({ method: 'GET', path: '/members' });
}

export function fetchFormerMembers(api: FestivalApi): Promise<FormerMember[]> {
  return api.request({ method: 'GET', path: '/former-members' });
}

export function addFormerMembers(api: FestivalApi, userIds: string[]): Promise<TeamMember[]> {
  return api.request({ method: 'POST', path: '/members', body: { userIds } });
}

export function setMemberRoles(api: FestivalApi, userId: string, body: RolesRequest): Promise<TeamMember[]> {
  return api.request({ method: 'PUT', path: `/members/${userId}/roles`, body });
}

export function removeMember(api: FestivalApi, userId: string): Promise<TeamMember[]> {
  return api.request({ method: 'DELETE', path: `/members/${userId}` });
}

export function signOutMember(api: FestivalApi, userId: string): Promise<TeamMember[]> {
  return api.request({ method: 'POST', path: `/members/${userId}/sign-out` });
}

export function promoteMember(api: FestivalApi, userId: string, body: PasswordConfirmation): Promise<TeamMember[]> {
  return api.request({ method: 'POST', path: `/members/${userId}/promotion`, body });
}

export function fetchInvitations(api: FestivalApi): Promise<OpenInvitation[]> {
  return api.request({ method: 'GET', path: '/invitations' });
}

export function issueJoinCode(api: FestivalApi, body: JoinCodeRequest): Promise<IssuedCode> {
  return api.request({ method: 'POST', path: '/join-codes', body });
}

export function issueRejoinCode(api: FestivalApi, userId: string): Promise<IssuedCode> {
  return api.request({ method: 'POST', path: `/members/${userId}/rejoin-code` });
}

export function inviteAdmin(api: FestivalApi, body: AdminInvitationRequest): Promise<IssuedCode> {
  return api.request({ method: 'POST', path: '/admin-invitations', body });
}

export function revokeInvitation(api: FestivalApi, id: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/invitations/${id}` });
}
