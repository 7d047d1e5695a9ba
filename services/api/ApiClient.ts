import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { CoreAdapters } from '@/types/adapters';
import { isApiError } from './errors';
import { sendRequest, type ApiRequest } from './sendRequest';
import type { TokenStore } from './TokenStore';

export class ApiClient {
  constructor(
    private readonly adapters: Pick<CoreAdapters, 'fetch' | 'serverUrl'>,
    private readonly tokenStore: TokenStore,
    private readonly onUnauthorized: () => Promise<void>,
  ) {}

  /** Sends a request without a token. */
  requestPublic<Body>(request: ApiRequest): Promise<Body> {
    return this.send(request);
  }

  /** Sends a request as the signed-in user. Ends the session if the server refuses the refresh token too. */
  async request<Body>(request: ApiRequest): Promise<Body> {
    let tokens: TokenPair | null = null;
    try {
      tokens = await this.tokenStore.getTokens();
      return await this.sendWithRefresh(request, tokens);
    } catch (error) {
      if (isApiError(error, 'unauthorized') && this.tokenStore.isCurrent(tokens)) await this.onUnauthorized();
      throw error;
    }
  }

  private async sendWithRefresh<Body>(request: ApiRequest, { accessToken, refreshToken }: TokenPair): Promise<Body> {
    try {
      return await this.send(request, accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    const refreshed = await this.send<TokenPair>({ method: 'POST', path: '/auth/refresh', body: { refreshToken } });
    if (this.tokenStore.isCurrent(refreshed)) await this.tokenStore.saveTokens(refreshed);
    return this.send(request, refreshed.accessToken);
  }

  private send<Body>(request: ApiRequest, accessToken?: string): Promise<Body> {
    const { fetch, serverUrl } = this.adapters;
    return sendRequest({ fetch, serverUrl, accessToken }, request);
  }
}
