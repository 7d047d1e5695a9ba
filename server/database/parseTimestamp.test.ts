import { expect, it } from 'vitest';
import { parseTimestamp } from './parseTimestamp';

it.each([
  ['2027-07-10 21:30:05+00', '2027-07-10T21:30:05.000Z'],
  ['2027-07-10 21:30:05.4+00', '2027-07-10T21:30:05.400Z'],
  ['2027-07-10 21:30:05.012987+00', '2027-07-10T21:30:05.012Z'],
  ['2027-07-11 00:30:05.04+02', '2027-07-10T22:30:05.040Z'],
])('parses %s as %s', (text, expected) => {
  expect(parseTimestamp(text)).toBe(expected);
});
