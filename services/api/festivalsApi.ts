import type { CreateFestivalRequest, Festival, FestivalListItem } from '@wimpel/domain/festivals/festival';
import type { ApiClient } from './ApiClient';
import type { FestivalApi } from './FestivalApi';

export function fetchFestivals(api: ApiClient): Promise<FestivalListItem[]> {
  return api.request({ method: 'GET', path: '/festivals' });
}

export function setFestivalStatus(api: FestivalApi, status: 'active' | 'closed'): Promise<Festival> {
  return api.request({ method: 'PUT', path: '/status', body: { status } });
}

export function createFestival(api: ApiClient, body: CreateFestivalRequest): Promise<Festival> {
  return api.request({ method: 'POST', path: '/festivals', body });
}
