import { calculateResult, sumArticles, sumCosts } from '@wimpel/domain/reports/figures';
import { listCostYears } from '@wimpel/server/reports/listCostYears';
import { listFestivalFigures } from '@wimpel/server/reports/listFestivalFigures';
import { runReportRead } from '@wimpel/server/reports/runReportRead';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { startTestServer } from '@/test/support/testServer';
import { findDemoClub, seedDemoClub } from './seedDemoClub';
import { seedPastFestivals } from './seedPastFestivals';
import { seedSales } from './seedSales';

vi.mock('./seedSales', { spy: true });

let server;
let club;

async function runAfterInterruption(seed) {
  vi.mocked(seedSales).mockRejectedValueOnce(new Error('interrupted'));
  await expect(seed()).rejects.toThrow('interrupted');
  await seed();
}

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime('2027-07-10T17:42:00.000Z');
  await runAfterInterruption(() => seedDemoClub(server.context));
  club = await findDemoClub(server.context);
  await runAfterInterruption(() => seedPastFestivals(server.context, club));
}, 240_000);

afterAll(() => server.destroy());

it('has each festival once, with sales, after interrupted and repeated runs', async () => {
  await seedDemoClub(server.context);
  await seedPastFestivals(server.context, club);

  const festivals = await runReportRead(server.context, club, {}, listFestivalFigures);

  expect(festivals.map(({ status, revenueCents }) => [status, revenueCents > 0])).toEqual([
    ['planned', false],
    ['active', true],
    ...Array(6).fill(['closed', true]),
  ]);
});

it('has three profitable past years with rising costs', async () => {
  const years = (await runReportRead(server.context, club, {}, listCostYears)).filter((year) => !year.isRunning);

  const costs = years.map((year) => sumCosts(year.costs));
  expect(costs).toEqual(costs.toSorted((left, right) => left - right));
  expect(years.map((year) => calculateResult(sumArticles(year.articles).revenueCents, year.costs) > 0)).toEqual([
    true,
    true,
    true,
  ]);
});
