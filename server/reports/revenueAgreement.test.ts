import { listVatRows, sumArticles } from '@wimpel/domain/reports/figures';
import { mapValues, range, sumBy, uniq } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createOrderLineCsv } from '@/services/documents/createOrderLineCsv';
import { createTableCsv } from '@/services/documents/csv';
import { createRandomFestival } from '@/test/support/randomFestival';
import { readDsfinvk } from '@/test/support/readExports';
import { ENGLISH_WORDING, getReport } from '@/test/support/reportActions';
import { it } from '@/test/support/serverTest';
import { sumDsfinvkRevenue } from '@/test/support/sumDsfinvkRevenue';
import { buildChapters, listCsvTables } from '@/utils/reports/buildChapters';

function sumRevenueColumn({ content }) {
  const [columns, ...rows] = content
    .trim()
    .split('\r\n')
    .map((line) => line.split(';'));
  return sumBy(rows, (row) => Number(row[columns.indexOf('Revenue')].replace(',', '')));
}

async function exportOrderLines(festival) {
  const { api } = (await festival.startDevice('admin')).client;
  return createOrderLineCsv(api, { festivalIds: [festival.festivalId], filter: {}, scopeName: '' }, ENGLISH_WORDING);
}

describe.each(range(1, 7))('random festival %i', (seed) => {
  it('has the same revenue everywhere', async ({ server }) => {
    const festival = await createRandomFestival(server, seed);
    const report = { ...(await getReport(festival)), waiting: await getReport(festival, 'waiting') };
    const days = uniq(report.hours.map((hour) => hour.businessDay));
    const dayReports = await Promise.all(days.map((day) => getReport(festival, `overview?from=${day}&to=${day}`)));
    const tables = listCsvTables(buildChapters({ report, costYears: [], signatures: [] }, ENGLISH_WORDING));
    const sumRevenue = (rows) => sumBy(rows, (row) => row.revenueCents);
    const sumTable = (title) =>
      sumRevenueColumn(
        createTableCsv(
          tables.find((table) => table.title === title),
          '',
        ),
      );

    const revenues = {
      overview: report.totals.revenueCents,
      articles: sumRevenue(report.articles),
      hours: sumRevenue(report.hours),
      festivalHours: sumRevenue(report.festivalHours),
      days: sumRevenue(dayReports.map((day) => day.totals)),
      shifts: sumBy(
        await festival.listRows('shiftTotals'),
        ({ totals }) => totals.soldCents - totals.reversedCents - totals.discountCents,
      ),
      articleCsv: sumTable('Revenue per article'),
      categoryCsv: sumTable('Revenue per category'),
      hourCsv: sumTable('Revenue per hour'),
      orderLineCsv: sumRevenueColumn(await exportOrderLines(festival)),
      dsfinvk: sumDsfinvkRevenue(await readDsfinvk(server, festival)),
    };

    expect(revenues).toEqual(mapValues(revenues, () => festival.expectedRevenueCents));
  });

  it('has running sums that match its final records, whatever their arrival order', async ({ server }) => {
    const festival = await createRandomFestival(server, seed);
    const lines = festival.orders.flatMap((order) => order.lines);

    const { totals, articles } = await getReport(festival);
    const waiting = await getReport(festival, 'waiting');

    expect({
      vatCents: sumBy(listVatRows(totals), (row) => row.receiptVatCents),
      orderCount: totals.orderCount,
      waitCount: sumBy(waiting.categories, (category) => category.lineCount),
      ...sumArticles(articles),
    }).toMatchObject({
      vatCents: sumBy(
        festival.receipts.flatMap((receipt) => receipt.vatTotals),
        (total) => total.vatCents,
      ),
      orderCount: festival.orders.filter((order) => order.status !== 'cancelled').length,
      waitCount: lines.filter((line) => line.deliveredAt).length,
      ownUseQty: sumBy(lines, (line) => (line.ownUse ? line.qty - line.cancelledQty : 0)),
      soldCostCents: sumBy(lines, (line) => (line.ownUse ? 0 : line.paidQty * (line.unitCostCents ?? 0))),
    });
  });
});

it('exports order lines across several pages', async ({ server }) => {
  const festival = await createRandomFestival(server, 7, { orderCount: 230 });

  expect(sumRevenueColumn(await exportOrderLines(festival))).toBe(festival.expectedRevenueCents);
});
