import type { ServingFilter, ServingFilterRequest } from '@wimpel/domain/serving/servingFilter';
import type { PullQuery, PullResponse, PushRequest, PushResponse } from '@wimpel/domain/sync/protocol';
import type { ApiClient, NodeResponse } from './ApiClient';
import type { FestivalApi } from './FestivalApi';

/** The results say what happened to each operation, so a push with known, held or refused ones is no error. */
export function pushOperations(api: ApiClient, body: PushRequest): Promise<PushResponse> {
  return api.request({
    method: 'POST',
    path: '/sync/push',
    body,
    acceptedStatuses: [402, 403, 409, 422],
    isRepeatable: true,
  });
}

export function pullChanges(api: ApiClient, query: PullQuery): Promise<NodeResponse<PullResponse>> {
  return api.requestWithOrigin({ method: 'GET', path: '/sync/pull', query });
}

export function saveServingFilter(api: FestivalApi, body: ServingFilterRequest): Promise<ServingFilter> {
  return api.request({ method: 'PUT', path: '/serving-filter', body });
}
