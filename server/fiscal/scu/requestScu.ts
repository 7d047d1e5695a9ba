import { request as requestHttp, type IncomingMessage } from 'node:http';
import { request as requestHttps } from 'node:https';
import { getAddressRange } from '@wimpel/domain/nodes/addresses';
import { attempt } from 'es-toolkit';
import { HttpError } from '../../http/HttpError';
import type { AddressPolicy } from '../../nodes/addressPolicy';
import { ModuleError } from '../FiscalSigner';

const MAX_RESPONSE_LENGTH = 1_000_000;

interface ScuRequest {
  url: URL;
  /** Without a body, the request is a GET. */
  body?: object;
  timeoutMs: number;
}

/** `fetch` cannot connect to a given IP address. TLS checks the certificate against the `host` header. */
function sendRequest({ url, body }: ScuRequest, ipAddress: string, signal: AbortSignal): Promise<IncomingMessage> {
  const isSecure = url.protocol === 'https:';
  if (!isSecure && getAddressRange(ipAddress) === 'public') {
    throw new ModuleError('addressNotAllowed', `host ${url.hostname} is public and requires https`);
  }
  const options = {
    method: body ? 'POST' : 'GET',
    hostname: ipAddress,
    headers: { host: url.host, 'content-type': 'application/json' },
    signal,
  };
  return new Promise((resolve, reject) => {
    (isSecure ? requestHttps : requestHttp)(url.href, options, resolve).on('error', reject).end(JSON.stringify(body));
  });
}

async function readJson(response: IncomingMessage): Promise<unknown> {
  let text = '';
  for await (const chunk of response.setEncoding('utf8')) {
    text += chunk;
    if (text.length > MAX_RESPONSE_LENGTH) {
      throw new ModuleError('refused', `response exceeds ${MAX_RESPONSE_LENGTH} characters`);
    }
  }
  if (response.statusCode !== 200) throw new ModuleError('refused', `SCU returned status ${response.statusCode}`);
  const [error, body] = attempt((): unknown => JSON.parse(text));
  if (error) throw new ModuleError('refused', 'response is not JSON');
  return body;
}

/** Returns the response body, or throws a `ModuleError`. It follows no redirect. */
export async function requestScu(resolveAllowedAddress: AddressPolicy, request: ScuRequest): Promise<unknown> {
  const { url, timeoutMs } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await readJson(await sendRequest(request, await resolveAllowedAddress(url.hostname), signal));
  } catch (cause) {
    if (cause instanceof ModuleError) throw cause;
    if (cause instanceof HttpError) throw new ModuleError('addressNotAllowed', cause.message);
    if (signal.aborted) throw new ModuleError('timeout', `SCU did not answer within timeoutMs (${timeoutMs})`);
    throw new ModuleError('unreachable', `SCU at ${url.host} is not reachable`, { cause });
  }
}
