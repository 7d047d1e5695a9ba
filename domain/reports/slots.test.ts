import { expect, it } from 'vitest';
import { getBusinessDayStart } from './slots';

it.each([
  ['an ordinary day', '2027-07-10', 'Europe/Berlin', 5, '2027-07-10T03:00:00.000Z'],
  ['a day whose cutoff is skipped', '2027-03-28', 'Europe/Berlin', 2, '2027-03-28T01:00:00.000Z'],
  ['a day whose cutoff is repeated', '2027-10-31', 'Europe/Berlin', 2, '2027-10-31T00:00:00.000Z'],
  ['a day with a 45-minute offset', '2027-07-10', 'Asia/Kathmandu', 0, '2027-07-09T18:15:00.000Z'],
  ['the latest possible day', '2027-07-10', 'Pacific/Pago_Pago', 12, '2027-07-10T23:00:00.000Z'],
])('finds the start of %s', (_name, day, timeZone, cutoffHour, expected) => {
  expect(getBusinessDayStart(day, timeZone, cutoffHour)).toBe(expected);
});
