import type { ApiClient } from './ApiClient';
import type { ApiRequest } from './sendRequest';

/** Sends requests whose `path` is relative to `/festivals/:festivalId`. */
export class FestivalApi {
  constructor(
    private readonly api: ApiClient,
    readonly festivalId: string,
  ) {}

  request<Body>(request: ApiRequest): Promise<Body> {
    return this.api.request({ ...request, path: `/festivals/${this.festivalId}${request.path}` });
  }
}
