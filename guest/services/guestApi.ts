import type { ApiErrorBody, ApiErrorCode } from '@wimpel/domain/common/apiErrors';
import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import type { GuestOrderRequest } from '@wimpel/domain/guests/guestOrderRequest';
import type { GuestOrderSummary } from '@wimpel/domain/guests/summarizeGuestOrder';

const REQUEST_TIMEOUT_MS = 15_000;

/** The node answered with a refusal. */
class RefusalError extends Error {
  constructor(readonly body: ApiErrorBody) {
    super(body.message);
  }
}

/** Returns the node's reason for refusing a request, or `null` if it did not answer. */
export function getRefusalCode(error: unknown): ApiErrorCode | null {
  return error instanceof RefusalError ? error.body.code : null;
}

/** `path` is relative to the page's own, which names the club and the festival. */
async function sendRequest<Body>(path: string, init?: RequestInit): Promise<Body> {
  // `AbortSignal.timeout` is missing on older iPhones.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${location.pathname}/${path}`, { ...init, signal: controller.signal });
    const body = await response.json();
    if (!response.ok) throw new RefusalError(body);
    return body;
  } finally {
    clearTimeout(timer);
  }
}

export function fetchMenu(): Promise<GuestMenu> {
  return sendRequest('menu');
}

export function fetchOrder(token: string): Promise<GuestOrderSummary> {
  return sendRequest(`orders/${token}`);
}

export function submitOrder(token: string, request: GuestOrderRequest): Promise<GuestOrderSummary> {
  return sendRequest(`orders/${token}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
}
