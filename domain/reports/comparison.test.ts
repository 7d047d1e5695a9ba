import { expect, it } from 'vitest';
import { alignArticles, alignHours, calculateRevenueChange, suggestBaseScope } from './comparison';

const FESTIVALS = [
  { id: 'current', name: 'Dorffest 2027', startDate: '2027-07-09', revenueCents: 1 },
  { id: 'other', name: 'Weinfest 2026', startDate: '2026-09-11', revenueCents: 1 },
  { id: 'previous', name: 'Dorffest 2026', startDate: '2026-07-10', revenueCents: 1 },
];

const createHour = (festivalDay, hourIndex, revenueCents) => ({ festivalDay, hourIndex, revenueCents });

it('suggests the previous festival of the same series', () => {
  expect(suggestBaseScope({ kind: 'festival', festivalId: 'current' }, FESTIVALS).festivalId).toBe('previous');
});

it('suggests the same festival day', () => {
  expect(suggestBaseScope({ kind: 'day', festivalId: 'current', day: '2027-07-10' }, FESTIVALS).day).toBe('2026-07-11');
});

it('compares a running festival only up to its last complete hour', () => {
  const hours = [createHour(1, 18, 1100), createHour(1, 19, 50)];
  const baseHours = [createHour(1, 18, 1000), createHour(1, 19, 2000), createHour(2, 12, 3000)];

  expect(calculateRevenueChange(hours, baseHours, true)).toBe(10);
});

it('aligns hours by festival day and fills the gaps', () => {
  expect(alignHours([[createHour(1, 23, 100)], [createHour(1, 25, 300)]])[0].hours).toEqual([
    { hourIndex: 23, revenuesCents: [100, 0] },
    { hourIndex: 24, revenuesCents: [0, 0] },
    { hourIndex: 25, revenuesCents: [0, 300] },
  ]);
});

it.each([
  ['a renamed copy', { originId: 'beer', name: 'Lager' }],
  ['an article that was typed in again', { originId: 'other', name: 'BEER' }],
])('aligns %s with its counterpart', (_name, base) => {
  const aligned = alignArticles([[{ originId: 'beer', name: 'Beer', soldQty: 5 }], [{ ...base, soldQty: 3 }]]);

  expect(aligned).toMatchObject([{ name: 'Beer', sums: [{ soldQty: 5 }, { soldQty: 3 }] }]);
});
