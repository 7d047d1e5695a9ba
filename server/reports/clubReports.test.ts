import { expect } from 'vitest';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { seedFestival } from '@/dev/demo/seedClub';
import { seedClosedFestival } from '@/dev/demo/seedPastFestivals';
import { bookSale, ENGLISH_WORDING } from '@/test/support/reportActions';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';
import { TEST_MENU } from '@/test/support/testMenu';
import { buildCostTables } from '@/utils/reports/costTables';
import { buildArticleTables, buildWaitingTables } from '@/utils/reports/detailTables';

async function getClubReport(festival, path) {
  return (await (await festival.createHttpClient('admin')).get(`/reports/${path}`)).body;
}

it('sums the festivals of a period, each with its own cutoff', async ({ server, festival }) => {
  const seed = { name: 'Maifest', startDate: '2026-04-30', endDate: '2026-05-01', businessDayCutoffHour: 0 };
  const seeded = await seedFestival(server.context, festival, seed, TEST_MENU);
  const other = { ...festival, createRegister: (role) => new ScriptedRegister(seeded, role) };
  await bookSale(other, '2026-04-30T23:00Z', [[1, 'Cola']]);
  await bookSale(festival, '2026-04-30T23:00Z', [[1, 'Sausage']]);
  await bookSale(festival, '2026-07-10T17:00Z', [[1, 'Beer']]);

  const { totals } = await getClubReport(festival, 'overview?from=2026-05-01&to=2026-12-31');

  expect(totals.revenueCents).toBe(650);
});

it('lists an article of several festivals once in a period', async ({ server, festival }) => {
  const seed = { name: 'Maifest', startDate: '2026-05-01', endDate: '2026-05-01' };
  for (const seeded of [festival, await seedFestival(server.context, festival, seed, TEST_MENU)]) {
    const cashier = new ScriptedRegister(seeded, 'cashier');
    const order = cashier.takeOrder(Date.now(), 1, [[1, 'Beer']]);
    cashier.deliverOrder(Date.now(), order);
    cashier.payOrder(Date.now(), order);
    await festival.bookRegisters(cashier);
  }

  const tables = [
    ...buildArticleTables(await getClubReport(festival, 'overview'), ENGLISH_WORDING),
    ...buildWaitingTables(await getClubReport(festival, 'waiting'), ENGLISH_WORDING),
  ];

  expect(tables.map(({ rows }) => rows.map(([label]) => label))).toEqual([['Drinks'], ['Beer'], ['Drinks'], ['Beer']]);
});

it('excludes the sales of another club', async ({ server, festival }) => {
  await bookSale(await createTestFestival(server), '2026-07-10T17:00Z', [[1, 'Beer']]);

  expect(await getClubReport(festival, 'overview')).toMatchObject({ totals: { revenueCents: 0 }, articles: [] });
});

it('has an empty report for a period without a festival', async ({ festival }) => {
  expect(await getClubReport(festival, 'overview?from=2001-01-01&to=2001-12-31')).toMatchObject({
    festivalIds: [],
    hours: [],
  });
});

it('gives the picker the figures of the current business day', async ({ server, festival }) => {
  await bookSale(festival, '2026-07-09T17:00Z', [[1, 'Cola']]);
  await bookSale(festival, '2026-07-10T17:00Z', [[1, 'Beer']]);
  server.clock.setTime('2026-07-10T23:30Z');

  expect(await getClubReport(festival, 'festivals')).toMatchObject([
    { revenueCents: 650, todayRevenueCents: 400, todayOrderCount: 1, onShiftCount: 1 },
  ]);
});

it('follows expenses, ingredient costs, prices and margins over the years', async ({ server, festival }) => {
  for (const [startDate, yearsAgo] of [
    ['2024-07-12', 2],
    ['2025-07-11', 0],
  ]) {
    await seedClosedFestival(
      server.context,
      festival,
      { name: 'Dorffest', startDate, endDate: startDate },
      { yearsAgo, dailyOrderCount: 20 },
    );
  }

  const tables = buildCostTables(await getClubReport(festival, 'cost-development'), ENGLISH_WORDING);

  const getValues = (tableIndex, label) =>
    tables[tableIndex].rows
      .find((row) => row[0] === label)
      .slice(1)
      .map((cell) => cell.value);
  expect(getValues(1, 'Music and programme')).toEqual([105_600, 120_000, 14]);
  expect(getValues(2, 'Helles vom Fass (1 l)')).toEqual([246, 280, 14]);
  expect(getValues(3, 'Helles 0,5 l')).toEqual([370, 400, 8]);
  expect(getValues(4, 'Helles 0,5 l')).toEqual([expect.closeTo(247, -2), expect.closeTo(260, -2), expect.any(Number)]);
});
