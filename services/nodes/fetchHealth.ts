import { healthResponseSchema, type HealthResponse } from '@wimpel/domain/nodes/nodes';
import { sendRequest } from '@/services/api/sendRequest';
import type { CoreAdapters } from '@/types/adapters';

const DEFAULT_TIMEOUT_MS = 8000;

/** Asks who answers at `serverUrl`, without a token. Returns `null` unless it is a working Wimpel node. */
export async function fetchHealth(
  fetch: CoreAdapters['fetch'],
  serverUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<HealthResponse | null> {
  const body = await sendRequest({ fetch, serverUrl }, { method: 'GET', path: '/health', timeoutMs }).catch(() => null);
  return healthResponseSchema.safeParse(body).data ?? null;
}
