import type { CreateFestivalRequest, Festival, FestivalListItem } from '@wimpel/domain/festivals/festival';
import type { ApiClient } from './ApiClient';

export function fetchFestivals(api: ApiClient): Promise<FestivalListItem[]> {
  return api.request({ method: 'GET', path: '/festivals' });
}

export function createFestival(api: ApiClient, body: CreateFestivalRequest): Promise<Festival> {
  return api.request({ method: 'POST', path: '/festivals', body });
}
