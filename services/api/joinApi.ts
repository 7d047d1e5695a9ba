import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type {
  AdminJoinRequest,
  InvitationPreview,
  JoinRequest,
  RejoinRequest,
} from '@wimpel/domain/team/invitationRequests';
import type { ApiClient } from './ApiClient';

export function fetchInvitationPreview(api: ApiClient, code: string): Promise<InvitationPreview> {
  return api.requestPublic({ method: 'POST', path: '/auth/invitation', body: { code } });
}

export function joinAsHelper(api: ApiClient, body: JoinRequest): Promise<TokenPair> {
  return api.requestPublic({ method: 'POST', path: '/auth/join', body });
}

export function joinAsAdmin(api: ApiClient, body: AdminJoinRequest): Promise<TokenPair> {
  return api.requestPublic({ method: 'POST', path: '/auth/join-as-admin', body });
}

export function rejoinAsHelper(api: ApiClient, body: RejoinRequest): Promise<TokenPair> {
  return api.requestPublic({ method: 'POST', path: '/auth/rejoin', body });
}

export function addRoleByCode(api: ApiClient, code: string): Promise<void> {
  return api.request({ method: 'POST', path: '/me/roles', body: { code } });
}
