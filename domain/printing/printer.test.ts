import { expect, it } from 'vitest';
import { parsePrinterAddress } from './parsePrinterAddress';
import { portTextSchema } from './printer';

it.each([
  [' 127.0.0.50 ', '127.0.0.50', null],
  ['127.000.000.050', '127.0.0.50', null],
  ['127,0,0,50', '127.0.0.50', null],
  ['127. 0. 0. 50', '127.0.0.50', null],
  ['http://127.0.0.50/index.html', '127.0.0.50', null],
  ['127.0.0.50:9101', '127.0.0.50', 9101],
  ['LocalHost', 'localhost', null],
  ['[::1]:9101', '::1', 9101],
  ['::1', '::1', null],
])('parses the address %j', (text, host, port) => {
  expect(parsePrinterAddress(text)).toEqual({ host, port });
});

it.each(['', '127.0.1', '127.0.0.256', 'grill printer', '127.0.0.1:70000'])('rejects the address %j', (text) => {
  expect(parsePrinterAddress(text)).toBeNull();
});

it.each(['9100', ' 9.100 ', ':9100', ''])('parses the port %j as 9100', (text) => {
  expect(portTextSchema.parse(text)).toBe(9100);
});

it.each(['0', '70000', 'abc'])('rejects the port %j', (text) => {
  expect(portTextSchema.safeParse(text).success).toBe(false);
});
