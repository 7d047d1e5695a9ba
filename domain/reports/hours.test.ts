import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { listPeakRanges, markPeaks } from './hours';

it.each([
  ['a single hour', [400], [400]],
  ['one of ten hours', range(1, 11), [10]],
  ['two of eleven hours', range(1, 12), [10, 11]],
  ['all tied hours', [500, 100, 500], [500, 500]],
  ['no hour of refunds', [-400], []],
])('marks %s as peak', (_name, revenuesCents, expected) => {
  const hours = markPeaks(revenuesCents.map((revenueCents) => ({ revenueCents })));

  expect(hours.filter((hour) => hour.isPeak).map((hour) => hour.revenueCents)).toEqual(expected);
});

it('joins only adjacent peak hours', () => {
  const toTime = (hour) => `2027-07-10T${hour}:00:00.000Z`;

  expect(listPeakRanges([12, 18, 19].map((hour) => ({ startAt: toTime(hour), isPeak: true })))).toEqual([
    { startAt: toTime(12), endAt: toTime(13) },
    { startAt: toTime(18), endAt: toTime(20) },
  ]);
});
