import { expect, it } from 'vitest';
import { DAY_MS, toTimestamp } from '../common/time';
import { getJoinCodeValidityMs } from './invitation';

const festival = { endDate: '2027-07-31', businessDayCutoffHour: 5 };

it('keeps a code valid until the last business day ends in the club’s time zone', () => {
  const nowMs = Date.parse('2027-06-01T12:00:00Z');

  const validityMs = getJoinCodeValidityMs('festival', festival, 'Europe/Berlin', nowMs);

  expect(toTimestamp(nowMs + validityMs)).toBe('2027-08-01T03:00:00.000Z');
});

it('gives a day to a code that is created after the last day', () => {
  expect(getJoinCodeValidityMs('festival', festival, 'Europe/Berlin', Date.parse('2027-08-05'))).toBe(DAY_MS);
});
