import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { RuleError } from '../common/RuleError';

export const DEFAULT_NODE_PORT = 3000;

/** `reserved` covers link-local, multicast, translated and other special ranges. */
export type AddressRange = 'public' | 'private' | 'loopback' | 'reserved';

const RANGES: Record<string, AddressRange> = {
  unicast: 'public',
  private: 'private',
  uniqueLocal: 'private',
  loopback: 'loopback',
};

/** Names that public DNS does not resolve: a single label, or a suffix reserved for local networks. */
const LOCAL_NAME_PATTERN = /^[a-z][a-z0-9-]*$|\.(local|internal|home\.arpa)$/;

/** Removes the brackets that a URL puts around an IPv6 address. */
export function stripBrackets(host: string): string {
  return host.replace(/^\[(.*)\]$/, '$1');
}

export function getAddressRange(ipAddress: string): AddressRange {
  return RANGES[ipaddr.process(ipAddress).range()] ?? 'reserved';
}

export function isLocalHost(hostname: string): boolean {
  const host = stripBrackets(hostname);
  return ipaddr.isValid(host) ? ['private', 'loopback'].includes(getAddressRange(host)) : LOCAL_NAME_PATTERN.test(host);
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function isSecureOrLocal(url: URL): boolean {
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLocalHost(url.hostname));
}

/** A node's origin. Passwords and tokens travel to it, so `http:` is for local addresses only. */
export const nodeUrlSchema = z
  .string()
  .max(300)
  .refine((text) => {
    const url = parseUrl(text);
    return url?.origin === text && isSecureOrLocal(url);
  }, 'must be an https:// origin, or an http:// origin in the local network');

/** Returns the origin for a scanned or typed address. A bare local host gets `http:` and the default port. */
export function parseNodeAddress(text: string): string {
  // A German number pad offers a comma in place of the dot.
  const address = text.replace(/\s/g, '').replaceAll(',', '.').toLowerCase();
  const hasScheme = address.includes('://');
  let url = parseUrl(hasScheme ? address : `https://${address}`);
  if (url && !hasScheme && isLocalHost(url.hostname)) {
    const port = /:(\d+)(\/|$)/.exec(address)?.[1] ?? DEFAULT_NODE_PORT;
    url = parseUrl(`http://${url.hostname}:${port}`);
  }
  if (!url || !/^https?:$/.test(url.protocol)) throw new RuleError('invalidAddress', 'text is not an HTTP address');
  if (!isSecureOrLocal(url)) throw new RuleError('insecureAddress', `host ${url.hostname} requires https`);
  return url.origin;
}
