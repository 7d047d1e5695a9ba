import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { getAddressRange, stripBrackets, type AddressRange } from '@wimpel/domain/nodes/addresses';
import type { NodeKind } from '@wimpel/domain/nodes/nodes';
import { HttpError } from '../http/HttpError';

export const ALLOWED_RANGES: Record<NodeKind, AddressRange[]> = {
  cloud: ['public'],
  onSite: ['public', 'private', 'loopback'],
};

/**
 * Resolves a host that a user supplied, and throws `addressNotAllowed` if this node must not connect to it.
 * Connect to the returned IP address, because a second lookup of the name could give another one.
 */
export type AddressPolicy = (host: string) => Promise<string>;

async function lookUpInDns(name: string): Promise<string[]> {
  return (await lookup(name, { all: true })).map(({ address }) => address);
}

export function createAddressPolicy(allowedRanges: AddressRange[], lookUpName = lookUpInDns): AddressPolicy {
  return async (host) => {
    const name = stripBrackets(host);
    const addresses = isIP(name) ? [name] : await lookUpName(name);
    const [firstAddress] = addresses;
    if (!firstAddress || addresses.some((address) => !allowedRanges.includes(getAddressRange(address)))) {
      throw new HttpError('addressNotAllowed', `host ${host} is not a ${allowedRanges.join(' or ')} address`);
    }
    return firstAddress;
  };
}
