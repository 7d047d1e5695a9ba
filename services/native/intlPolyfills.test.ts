import './intlPolyfills';
import { parseTimeZone } from '@wimpel/domain/clubs/parseTimeZone';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import { getCalendarDay, getDayBounds } from '@wimpel/domain/plans/calendarDays';
import { expect, it } from 'vitest';

it.each([
  ['2027-07-10T22:30:00.000Z', '11.07.2027 00:30'],
  ['2027-01-10T22:30:00.000Z', '10.01.2027 23:30'],
])('formats the receipt time %s as %s', (timestamp, expected) => {
  expect(formatDateTime(timestamp, 'Europe/Berlin', 'de')).toBe(expected);
});

it.each([
  ['2027-07-10T21:59:59.999Z', '2027-07-10'],
  ['2027-07-10T22:00:00.000Z', '2027-07-11'],
  ['2027-01-10T22:59:59.999Z', '2027-01-10'],
  ['2027-01-10T23:00:00.000Z', '2027-01-11'],
])('puts %s on the calendar day %s', (timestamp, expected) => {
  expect(getCalendarDay(Date.parse(timestamp), 'Europe/Berlin')).toBe(expected);
});

it('gives 25 hours to the day on which summer time ends', () => {
  expect(getDayBounds(Date.parse('2027-10-31T12:00:00Z'), 'Europe/Berlin')).toEqual({
    start: '2027-10-30T22:00:00.000Z',
    end: '2027-10-31T23:00:00.000Z',
  });
});

it('knows the time zones of neighbouring countries', () => {
  expect(parseTimeZone('vienna')).toBe('Europe/Vienna');
});

it('formats German numbers', () => {
  expect((0.5).toLocaleString('de')).toBe('0,5');
});

it('has plural rules for both languages', () => {
  expect(Intl.PluralRules.supportedLocalesOf(['de', 'en'])).toEqual(['de', 'en']);
});
