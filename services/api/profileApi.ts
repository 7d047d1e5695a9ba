import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type {
  CredentialRequest,
  DeletionRequest,
  LegalLinks,
  NameRequest,
  PasswordChangeRequest,
} from '@wimpel/domain/accounts/profileSchemas';
import type { ApiClient } from './ApiClient';

export function fetchLegalLinks(api: ApiClient): Promise<LegalLinks> {
  return api.requestPublic({ method: 'GET', path: '/legal-links' });
}

export function renameUser(api: ApiClient, body: NameRequest): Promise<void> {
  return api.request({ method: 'PUT', path: '/me/name', body });
}

export function setCredential(api: ApiClient, body: CredentialRequest): Promise<void> {
  return api.request({ method: 'PUT', path: '/me/credential', body });
}

export function changePassword(api: ApiClient, body: PasswordChangeRequest): Promise<TokenPair> {
  return api.request({ method: 'PUT', path: '/me/password', body });
}

export function deleteAccount(api: ApiClient, body: DeletionRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/me/deletion', body });
}
