import { API_ERROR_STATUS, type ApiErrorBody } from '@wimpel/domain/common/apiErrors';
import type { CoreAdapters } from '@/types/adapters';
import { ApiError, ConnectionError } from './errors';
import { readDownload, type DownloadOptions } from './readDownload';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  timeoutMs?: number;
  /** Statuses outside 2xx whose body is a regular response. */
  acceptedStatuses?: number[];
  /** The request may be sent again to the other node after a failure. The default is true for GET only. */
  isRepeatable?: boolean;
  /** The response is a file. `timeoutMs` then applies to each pause between its parts. */
  download?: DownloadOptions;
}

export interface RequestTarget {
  fetch: CoreAdapters['fetch'];
  serverUrl: string;
  accessToken?: string;
  signal?: AbortSignal;
}

interface ParsedResponse {
  status: number;
  body: unknown;
}

function buildUrl(serverUrl: string, { path, query = {} }: ApiRequest): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return `${serverUrl}${path}${parameters.length > 0 ? `?${parameters.join('&')}` : ''}`;
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && String(body.code) in API_ERROR_STATUS;
}

/** The timeout covers reading the body. A body that is not JSON, such as a captive portal's page, is a failure. */
async function fetchBody(
  { fetch, serverUrl, accessToken, signal }: RequestTarget,
  request: ApiRequest,
): Promise<ParsedResponse> {
  const { method, path, body, download, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const headers: Record<string, string> = {};
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (body !== undefined) headers['content-type'] = 'application/json';

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  function reportProgress(receivedBytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
    download?.onProgress(receivedBytes);
  }
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await (download?.fetch ?? fetch)(buildUrl(serverUrl, request), {
      method,
      headers,
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    if (download && response.ok) return { status: response.status, body: await readDownload(response, reportProgress) };
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  } catch (cause) {
    throw new ConnectionError(`${method} ${path} received no usable response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns the response body. Throws an `ApiError` for a refusal and a `ConnectionError` otherwise. */
export async function sendRequest<Body>(target: RequestTarget, request: ApiRequest): Promise<Body> {
  const { status, body } = await fetchBody(target, request);
  if (status < 300) return body as Body;
  if (isErrorBody(body)) throw new ApiError(body);
  if (request.acceptedStatuses?.includes(status)) return body as Body;
  throw new ConnectionError(`${request.method} ${request.path} returned status ${status}`);
}
