import { expect, it } from 'vitest';
import { ALLOWED_RANGES, createAddressPolicy } from './addressPolicy';

const PUBLIC_ADDRESS = '172.32.0.1';
const REFUSAL = { code: 'addressNotAllowed' };

function createPolicy(nodeKind, dnsResult = []) {
  return createAddressPolicy(ALLOWED_RANGES[nodeKind], async () => dnsResult);
}

it.each([
  '127.0.0.1',
  '10.0.0.5',
  '192.168.1.9',
  '169.254.1.1',
  '100.64.0.1',
  '0.0.0.0',
  '[::1]',
  'fd00::1',
  '::ffff:10.0.0.5',
  '64:ff9b::a00:5',
])('refuses %s in the cloud', async (host) => {
  await expect(createPolicy('cloud')(host)).rejects.toMatchObject(REFUSAL);
});

it('refuses a name in the cloud if one of its addresses is private', async () => {
  await expect(createPolicy('cloud', [PUBLIC_ADDRESS, '10.0.0.5'])('tse.example')).rejects.toMatchObject(REFUSAL);
});

it('returns the address that it checked', async () => {
  expect(await createPolicy('cloud', [PUBLIC_ADDRESS])('tse.example')).toBe(PUBLIC_ADDRESS);
});

it('allows a private address on site', async () => {
  expect(await createPolicy('onSite')('192.168.1.9')).toBe('192.168.1.9');
});

it('refuses a link-local address on site', async () => {
  await expect(createPolicy('onSite')('169.254.1.1')).rejects.toMatchObject(REFUSAL);
});
