import { readFile } from 'node:fs/promises';
import { SECOND_MS } from '@wimpel/domain/common/time';
import { setFestivalStatus } from '@wimpel/server/festivals/setFestivalStatus';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { seedFestival } from '@/dev/demo/seedClub';
import { expect, test as base } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { TEST_MENU } from '../support/testMenu';

function serveOrder(register, timestamp, lines, waitSeconds) {
  const timeMs = Date.parse(timestamp);
  const order = register.takeOrder(timeMs, 7, lines);
  register.deliverOrder(timeMs + waitSeconds * SECOND_MS, order);
  register.payOrder(timeMs + 600 * SECOND_MS, order, { tipCents: 50 });
}

/** `admin` shows the report of a closed festival that took €47.00. The year before, it took €40.00. */
const test = base.extend({
  admin: async ({ server, festival, openAppAs }, provide) => {
    const seed = { name: 'Sommerfest 2025', startDate: '2025-07-12', endDate: '2025-07-12' };
    const previous = new ScriptedRegister(await seedFestival(server.context, festival, seed, TEST_MENU), 'cashier');
    serveOrder(previous, '2025-07-12T17:00Z', [[10, 'Beer']], 60);
    await festival.bookRegisters(previous);

    const cashier = festival.createRegister('cashier');
    serveOrder(cashier, '2026-07-11T16:00Z', [[3, 'Beer']], 130);
    serveOrder(cashier, '2026-07-11T17:00Z', [[10, 'Sausage']], 460);
    await festival.bookRegisters(cashier);
    await festival.runWrite((write) => setFestivalStatus(write, 'closed'));

    const admin = await openAppAs('admin');
    await admin.openTab('Reports');
    await expect(admin.getText('+18% on 2025')).toBeVisible();
    await provide(admin);
  },
});

test.use({ festivalOptions: { name: 'Sommerfest 2026', startDate: '2026-07-11', endDate: '2026-07-11' } });

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('shows revenue per hour with its peak', async ({ admin }) => {
  await admin.press('Show as table');

  await expect(admin.getByRole('group', 'Revenue per hour')).toContainText(
    /Peak 19–20.*18:00–19:00€12.00.*19:00–20:00€35.00/,
  );
});

test('shows the value of a tapped bar', async ({ admin }) => {
  await admin.getByRole('img', /^Revenue per hour/).click({ position: { x: 260, y: 120 } });

  await expect(admin.getText('19:00–20:00 · €35.00')).toBeVisible();
});

test('shows waiting time per category', async ({ admin }) => {
  await expect(admin.getByRole('group', 'Waiting time')).toContainText(/Grill7:40\smin.*Drinks2:10\smin/);
});

test('exports a PDF with the figures', async ({ admin }) => {
  await admin.press('Export');
  await admin.press(/^Report as PDF/);

  const text = (await renderSharedPdf(admin, 'report-small')).join(' ').replace(/\s+/g, ' ');

  for (const expected of [
    'Report Sommerfest 2026 Musikverein Lindach',
    'Revenue, gross €47.00',
    'Revenue, net €42.79',
    'Average bill €23.50',
    'Tips €1.00',
    'VAT 19% €12.00 €10.08 €1.92',
    'Peak 19–20',
    'Sausage 10 €35.00',
    'Grill 7:40 min',
    'Beer €12.00 €40.00 −70% 3 10',
  ]) {
    expect(text).toContain(expected);
  }
});

test('exports a table as CSV', async ({ admin }) => {
  await admin.press('Export');
  await admin.press(/^Table as CSV/);

  expect(await downloadFile(admin, 'Revenue per article')).toBe(
    '\ufeffArticle;Quantity;Revenue;Margin;Margin in %\r\nSausage;10;35,00;;\r\nBeer;3;12,00;;\r\n',
  );
});

test('exports all order lines as CSV', async ({ admin }) => {
  await admin.press('Export');

  expect(await downloadFile(admin, /^All order lines/)).toContain(
    '2026-07-11;2026-07-11 18:00:00;2026-07-11 18:02:10;Herbert;Drinks;Beer;7;3;3;0;4,00;0,00;;0,00;12,00',
  );
});

test('compares two periods down to the article', async ({ admin }) => {
  await admin.choose('Period');
  await admin.press('Apply');
  await admin.choose('Compare');
  await admin.page.setViewportSize({ width: 390, height: 2400 });

  await expect(admin.getByRole('listitem', /^Beer, 2026 €12.00, 2025 €40.00, Change −70%/)).toBeVisible();
});

test('shows the last loaded report with its time after an offline start', async ({ admin, server }) => {
  // The query cache is written at most once a second.
  await admin.page.waitForTimeout(2500);
  await server.stop();

  await admin.restart();
  await admin.openTab('Reports');

  await expect(admin.getText(/^No connection\. These figures are from \d\d:\d\d\.$/)).toBeVisible();
  await expect(admin.getText('€47')).toBeVisible();
});

test('shows revenue in the festival picker only to admins', async ({ admin: _admin, festival, openApp }) => {
  const [adminApp, waiterApp] = [await openApp(), await openApp()];
  await adminApp.signIn(festival.accounts.admin);
  await waiterApp.signIn(festival.accounts.waiter);

  await expect(adminApp.getText('11 Jul 2026 · €47')).toBeVisible();
  await expect(waiterApp.getText('11 Jul 2026')).toBeVisible();
});
