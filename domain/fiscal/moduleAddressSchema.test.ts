import { expect, it } from 'vitest';
import { moduleAddressSchema } from './moduleAddressSchema';

it.each([
  [' LocalHost:1500 ', 'http://localhost:1500'],
  ['127,0,0,1:1500', 'http://127.0.0.1:1500'],
  ['rest://localhost:1500/Scu/v1/', 'http://localhost:1500/Scu'],
  ['tse.club.example/scu', 'https://tse.club.example/scu'],
])('reads %j as %s', (text, expected) => {
  expect(moduleAddressSchema.parse(text)).toBe(expected);
});

it.each([
  ['grpc://localhost:1401', 'invalidModuleAddress'],
  ['localhost:port', 'invalidModuleAddress'],
  ['http://tse.club.example', 'insecureModuleAddress'],
])('refuses %s as %s', (text, reason) => {
  expect(moduleAddressSchema.safeParse(text).error.issues).toMatchObject([{ params: { reason } }]);
});
