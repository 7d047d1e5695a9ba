import { groupHoursByDay } from '@wimpel/domain/reports/hours';
import { expect } from 'vitest';
import { getAs } from '@/test/support/cashActions';
import { bookSale, ENGLISH_WORDING, getReport } from '@/test/support/reportActions';
import { it } from '@/test/support/serverTest';
import { buildHourCharts } from '@/utils/reports/charts';
import { saveSetting } from '../settings/writeSettings';

/** Saturday 23:50, Sunday 01:30 and Sunday 10:00 in Berlin. */
const AROUND_MIDNIGHT = ['2027-07-10T21:50Z', '2027-07-10T23:30Z', '2027-07-11T08:00Z'];

async function sellBeers(festival, timestamps) {
  for (const timestamp of timestamps) await bookSale(festival, timestamp, [[1, 'Beer']]);
}

async function getRevenueByDay(festival, query = '') {
  const days = groupHoursByDay((await getReport(festival, `overview${query}`)).hours);
  return Object.fromEntries(days.map((day) => [day.businessDay, day.revenueCents]));
}

async function listHourLabels(festival) {
  return buildHourCharts(await getReport(festival), ENGLISH_WORDING).flatMap(({ bars }) =>
    bars.map((bar) => bar.axisLabel),
  );
}

it('lists a sale under its local hour', async ({ festival }) => {
  await sellBeers(festival, ['2027-07-10T22:30Z']);

  expect(await listHourLabels(festival)).toEqual(['00']);
});

it('counts the hours before the cutoff toward the previous day', async ({ festival }) => {
  await sellBeers(festival, AROUND_MIDNIGHT);

  expect(await getRevenueByDay(festival)).toEqual({ '2027-07-10': 800, '2027-07-11': 400 });
});

it('filters by business day', async ({ festival }) => {
  await sellBeers(festival, AROUND_MIDNIGHT);

  expect(await getRevenueByDay(festival, '?from=2027-07-10&to=2027-07-10')).toEqual({ '2027-07-10': 800 });
});

it('applies a later change of the cutoff to earlier sales', async ({ festival }) => {
  await sellBeers(festival, AROUND_MIDNIGHT);

  await festival.runWrite((write) => saveSetting(write, { ...festival.festival, businessDayCutoffHour: 0 }));

  expect(await getRevenueByDay(festival, '?from=2027-07-11')).toEqual({ '2027-07-11': 800 });
});

it('applies a later change to a time zone with a half-hour offset', async ({ festival }) => {
  await sellBeers(festival, ['2027-07-10T23:29Z', '2027-07-10T23:30Z']);

  await festival.runWrite((write) => saveSetting(write, { ...festival.club, timeZone: 'Asia/Kolkata' }));

  expect(await getRevenueByDay(festival)).toEqual({ '2027-07-10': 400, '2027-07-11': 400 });
});

it('lists the hour that daylight saving repeats twice', async ({ festival }) => {
  await sellBeers(festival, ['2027-10-31T00:30Z', '2027-10-31T01:30Z', '2027-10-31T02:30Z']);

  expect(await listHourLabels(festival)).toEqual(['02', '02', '03']);
});

it('omits the hour that daylight saving skips', async ({ festival }) => {
  await sellBeers(festival, ['2027-03-28T00:30Z', '2027-03-28T02:30Z']);

  expect(await listHourLabels(festival)).toEqual(['01', '03', '04']);
});

it('refuses a period that ends before it starts', async ({ festival }) => {
  const response = await getAs(festival, 'admin', '/reports/overview?from=2027-07-11&to=2027-07-10');

  expect(response).toMatchObject({ status: 400, body: { field: 'to' } });
});
