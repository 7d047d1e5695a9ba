import { API_ERROR_STATUS, type ApiErrorCode } from '@wimpel/domain/common/apiErrors';
import { SECOND_MS } from '@wimpel/domain/common/time';
import { z } from 'zod';
import type { ServerDependencies } from '../context';
import { HttpError } from '../http/HttpError';

const TIMEOUT_MS = 30 * SECOND_MS;

const errorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  message: z.string(),
});

interface CloudRequest {
  url: string;
  body: unknown;
  token?: string;
  signal?: AbortSignal;
}

/** Returns the response body. Throws an `HttpError` if the cloud refuses, and another error if it does not answer. */
export async function postToCloud(
  fetch: ServerDependencies['fetchCloud'],
  { url, body, token, signal }: CloudRequest,
): Promise<unknown> {
  signal?.throwIfAborted();
  // `AbortSignal.any` would leak on Node 20, because `signal` lives as long as the process.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: controller.signal,
    });
    const responseBody: unknown = await response.json();
    if (response.ok) return responseBody;
    const refusal = errorBodySchema.safeParse(responseBody).data;
    throw refusal
      ? new HttpError(refusal.code, refusal.message)
      : new Error(`${url} returned status ${response.status}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
