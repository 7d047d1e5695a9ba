import type {
  Account,
  ForgotRequest,
  LoginRequest,
  RegisterRequest,
  ResetRequest,
  TokenPair,
} from '@wimpel/domain/accounts/authSchemas';
import type { ApiClient } from './ApiClient';

export function registerClub(api: ApiClient, body: RegisterRequest): Promise<TokenPair> {
  return api.requestPublic({ method: 'POST', path: '/auth/register', body });
}

export function signIn(api: ApiClient, body: LoginRequest): Promise<TokenPair> {
  return api.requestPublic({ method: 'POST', path: '/auth/login', body });
}

export function requestResetCode(api: ApiClient, body: ForgotRequest): Promise<void> {
  return api.requestPublic({ method: 'POST', path: '/auth/forgot', body });
}

export function resetPassword(api: ApiClient, body: ResetRequest): Promise<void> {
  return api.requestPublic({ method: 'POST', path: '/auth/reset', body });
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.request({ method: 'GET', path: '/me' });
}
