import { expect, it } from 'vitest';
import { parseTimeZone } from './parseTimeZone';

it.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  [' europe / berlin ', 'Europe/Berlin'],
  ['vienna', 'Europe/Vienna'],
  ['America/New York', 'America/New_York'],
])('parses %j as %s', (text, expected) => {
  expect(parseTimeZone(text)).toBe(expected);
});

it.each(['', 'Europe/Lindach', '+01:00'])('rejects %j', (text) => {
  expect(parseTimeZone(text)).toBeNull();
});
