import { fetch } from 'expo/fetch';

/** For requests without a body. React Native's own `fetch` delivers a response only as a whole. */
export function fetchStream(url: string, { method, headers, signal }: RequestInit): Promise<Response> {
  return fetch(url, { method, headers, signal: signal ?? undefined });
}
