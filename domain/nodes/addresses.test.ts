import { expect, it } from 'vitest';
import { nodeUrlSchema, parseNodeAddress } from './addresses';

it.each([
  ['192.168.178.20', 'http://192.168.178.20:3000'],
  [' 192,168,178,20 : 8080 ', 'http://192.168.178.20:8080'],
  ['HTTP://10.0.0.5:3000/', 'http://10.0.0.5:3000'],
  ['Festrechner.local', 'http://festrechner.local:3000'],
  ['[fd00::1]:3000', 'http://[fd00::1]:3000'],
  ['wimpel.example', 'https://wimpel.example'],
])('reads %s as %s', (text, expected) => {
  expect(parseNodeAddress(text)).toBe(expected);
});

it.each([
  'http://wimpel.example',
  'http://172.32.0.1',
  'http://10.0.0.5.wimpel.example',
  'http://10.0.0.5@wimpel.example',
])('refuses http for the public address %s', (text) => {
  expect(() => parseNodeAddress(text)).toThrow(expect.objectContaining({ code: 'insecureAddress' }));
});

it.each(['', 'ftp://10.0.0.5', '192.168.1.999', 'WIFI:S:Fest;;'])('refuses "%s" as no address', (text) => {
  expect(() => parseNodeAddress(text)).toThrow(expect.objectContaining({ code: 'invalidAddress' }));
});

it('accepts only an origin as a node’s URL', () => {
  expect(nodeUrlSchema.safeParse('https://wimpel.example/path').success).toBe(false);
});
