import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { NodeSelector, NodeTarget } from '@/services/nodes/NodeSelector';
import type { CoreAdapters } from '@/types/adapters';
import { ConnectionError, isApiError } from './errors';
import { sendRequest, type ApiRequest } from './sendRequest';
import type { TokenStore } from './TokenStore';

export interface NodeResponse<Body> {
  body: Body;
  /** The node that answered. */
  serverUrl: string;
}

function isNodeFailure(error: unknown): boolean {
  return error instanceof ConnectionError || isApiError(error, 'internal', 'notReplicated', 'wrongNode');
}

export class ApiClient {
  constructor(
    private readonly adapters: Pick<CoreAdapters, 'fetch'>,
    private readonly selector: NodeSelector,
    private readonly tokenStore: TokenStore,
    private readonly onUnauthorized: () => Promise<void>,
  ) {}

  /** Sends a request without a token. */
  async requestPublic<Body>(request: ApiRequest): Promise<Body> {
    return (await this.sendWithFailover(request, (target) => this.send<Body>(target, request))).body;
  }

  /** Sends a request as the signed-in user. Ends the session if the server refuses the refresh token too. */
  async request<Body>(request: ApiRequest): Promise<Body> {
    return (await this.requestWithOrigin<Body>(request)).body;
  }

  /** Like `request`, and also returns which node answered. */
  requestWithOrigin<Body>(request: ApiRequest): Promise<NodeResponse<Body>> {
    return this.sendWithFailover(request, (target) => this.sendAsUser<Body>(target, request));
  }

  /** Like `request`, but goes to the cloud even while the device works with the on-site node. */
  async requestCloud<Body>(request: ApiRequest): Promise<Body> {
    return this.sendAsUser(await this.selector.selectCloudTarget(), request);
  }

  private async sendWithFailover<Body>(
    { method, isRepeatable = method === 'GET' }: ApiRequest,
    sendTo: (target: NodeTarget) => Promise<Body>,
  ): Promise<NodeResponse<Body>> {
    const target = await this.selector.selectTarget();
    try {
      return await this.sendAndRecord(target, sendTo);
    } catch (error) {
      if (!isRepeatable || !isNodeFailure(error)) throw error;
      const fallback = await this.selector.selectTarget();
      if (fallback.serverUrl === target.serverUrl) throw error;
      return this.sendAndRecord(fallback, sendTo);
    }
  }

  private async sendAndRecord<Body>(
    target: NodeTarget,
    sendTo: (target: NodeTarget) => Promise<Body>,
  ): Promise<NodeResponse<Body>> {
    try {
      const body = await sendTo(target);
      this.selector.recordSuccess(target);
      return { body, serverUrl: target.serverUrl };
    } catch (error) {
      if (isNodeFailure(error))
        this.selector.recordFailure(target, { isConclusive: isApiError(error, 'notReplicated', 'wrongNode') });
      throw error;
    }
  }

  private async sendAsUser<Body>(target: NodeTarget, request: ApiRequest): Promise<Body> {
    let tokens: TokenPair | null = null;
    try {
      tokens = await this.tokenStore.getTokens();
      return await this.sendWithRefresh(target, request, tokens);
    } catch (error) {
      if (isApiError(error, 'unauthorized') && this.tokenStore.isCurrent(tokens)) await this.onUnauthorized();
      throw error;
    }
  }

  private async sendWithRefresh<Body>(
    target: NodeTarget,
    request: ApiRequest,
    { accessToken, refreshToken }: TokenPair,
  ): Promise<Body> {
    try {
      return await this.send(target, request, accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    const refreshed = await this.send<TokenPair>(target, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
    });
    if (this.tokenStore.isCurrent(refreshed)) await this.tokenStore.saveTokens(refreshed);
    return this.send(target, request, refreshed.accessToken);
  }

  private send<Body>(target: NodeTarget, request: ApiRequest, accessToken?: string): Promise<Body> {
    return sendRequest({ ...target, fetch: this.adapters.fetch, accessToken }, request);
  }
}
