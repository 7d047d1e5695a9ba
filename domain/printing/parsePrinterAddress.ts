import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export const portSchema = z.int().min(1).max(65_535);

interface TypedAddress {
  host: string;
  /** `null` unless the text names one. */
  port: number | null;
}

function parseHost(text: string): string | null {
  if (ipaddr.IPv6.isValid(text)) return text;
  if (!/^[\d.,\s]+$/.test(text)) return z.hostname().safeParse(text).data ?? null;
  // Self-test pages pad with zeros, which a resolver reads as octal, and German keypads offer only a comma.
  const host = text
    .split(/[.,\s]+/)
    .filter(Boolean)
    .map(Number)
    .join('.');
  return ipaddr.IPv4.isValidFourPartDecimal(host) ? host : null;
}

/** Accepts an IP address or a host name, also with a port or as the URL of the printer's web page. */
export function parsePrinterAddress(text: string): TypedAddress | null {
  const authority = text
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/\/.*$/, '');
  const [, hostText = authority, portText] = /^(\[.+\]|[^:]+):\s*(\d+)$/.exec(authority) ?? [];
  const host = parseHost(hostText.trim().replace(/^\[(.+)\]$/, '$1'));
  const port = portText === undefined ? null : Number(portText);
  return host !== null && portSchema.nullable().safeParse(port).success ? { host, port } : null;
}
