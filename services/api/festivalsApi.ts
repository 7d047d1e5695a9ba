import type {
  CreateFestivalRequest,
  EditFestivalRequest,
  Festival,
  FestivalListItem,
  FestivalTemplate,
  ModuleRequest,
} from '@wimpel/domain/festivals/festival';
import type { Setting } from '@wimpel/domain/settings/setting';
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

export function editFestival(api: FestivalApi, body: EditFestivalRequest): Promise<Festival> {
  return api.request({ method: 'PUT', path: '/details', body });
}

export function switchModule(api: FestivalApi, body: ModuleRequest): Promise<Festival> {
  return api.request({ method: 'PUT', path: '/modules', body });
}

export function applyTemplate(api: FestivalApi, body: FestivalTemplate): Promise<Setting[]> {
  return api.request({ method: 'POST', path: '/template', body });
}
