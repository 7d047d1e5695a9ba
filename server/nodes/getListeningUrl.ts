import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getAddressRange } from '@wimpel/domain/nodes/addresses';

const WILDCARD_ADDRESSES = ['0.0.0.0', '::'];
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|u?tun|wg)/i;

function findLocalNetworkAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_PATTERN.test(name) ? [] : addresses))
    .find(({ family, address }) => family === 'IPv4' && getAddressRange(address) === 'private')?.address;
}

/** Returns the URL at which devices in the local network reach a listening socket. It follows a change of network. */
export function getListeningUrl({ address, family, port }: AddressInfo): string {
  const boundHost = family === 'IPv6' ? `[${address}]` : address;
  const host = WILDCARD_ADDRESSES.includes(address) ? (findLocalNetworkAddress() ?? '127.0.0.1') : boundHost;
  return new URL(`http://${host}:${port}`).origin;
}
