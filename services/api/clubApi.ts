import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { ClubRequest } from '@wimpel/domain/clubs/clubRequest';
import type { ApiClient } from './ApiClient';

export function saveClub(api: ApiClient, body: ClubRequest): Promise<Club> {
  return api.request({ method: 'PUT', path: '/club', body });
}
