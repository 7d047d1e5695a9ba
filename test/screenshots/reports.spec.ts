import { HOUR_MS } from '@wimpel/domain/common/time';
import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedCash } from '@/dev/demo/seedCash';
import { seedClosedFestival } from '@/dev/demo/seedPastFestivals';
import { seedSales } from '@/dev/demo/seedSales';
import { seedStock } from '@/dev/demo/seedStock';
import { expect, test } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { bookSale } from '../support/reportActions';
import { captureState } from './captureState';

test.use({
  festivalOptions: { menu: DEMO_MENU, name: 'Sommerfest 2026', startDate: '2026-07-10', endDate: '2026-07-11' },
});

function scrollToHeading(app, name) {
  return () => app.getByRole('heading', name).evaluate((heading) => heading.scrollIntoView());
}

test('reports', async ({ openApp, server, festival }) => {
  test.slow();
  server.clock.setTime('2026-07-11T20:42:00Z');
  await seedSales(server.context, await seedStock(server.context, festival), 110);
  await seedCash(server.context, festival);
  for (const yearsAgo of [1, 2]) {
    const year = 2026 - yearsAgo;
    const seed = { name: `Sommerfest ${year}`, startDate: `${year}-07-11`, endDate: `${year}-07-12` };
    await seedClosedFestival(server.context, festival, seed, { yearsAgo, dailyOrderCount: 110 });
  }
  const app = await openApp();
  await app.signIn(festival.accounts.admin);
  await expect(app.getText(/Jul 2025 · €/)).toBeVisible();
  await captureState(app, 'festivals-figures');

  await app.openFestival('Sommerfest 2026');
  await app.openTab('Reports');
  await expect(app.getText(/on 2025 so far$/)).toBeVisible();
  await captureState(app, 'reports');
  await captureState(app, 'reports-hours', scrollToHeading(app, 'Revenue per hour'));
  await captureState(app, 'reports-bars', scrollToHeading(app, 'Waiting time'));
  await captureState(app, 'reports-figures', scrollToHeading(app, 'Key figures'));
  for (const view of ['Articles', 'Waiting', 'Team', 'Costs', 'Compare']) {
    await app.choose(view);
    await captureState(app, `reports-${view.toLowerCase()}`);
  }
  await app.press('Show as table');
  await captureState(app, 'reports-compare-table');
  await app.press(/^Sommerfest 2025/);
  await captureState(app, 'reports-compare-choice');
  await app.press(/^Period/);
  await captureState(app, 'reports-period');
  await app.press('Close');

  await app.press('Export');
  await captureState(app, 'reports-export');
  await app.page.evaluate(() => window.setPreferences({ language: 'de' }));
  await app.press(/^Bericht als PDF/);
  expect((await renderSharedPdf(app, 'report'))[0]).toContain('Bericht Sommerfest 2026');
});

test('reports without data or connection', async ({ openAppAs, server, festival }) => {
  server.clock.advance(-HOUR_MS);
  await festival.startDevice('waiter');
  server.clock.reset();
  const app = await openAppAs('admin');
  const releaseRequests = await app.holdRequests('**/reports/overview');
  await app.openTab('Reports');
  await captureState(app, 'reports-loading');
  releaseRequests();
  await expect(app.getText('No sales yet')).toBeVisible();
  await captureState(app, 'reports-empty');
  for (const view of ['Compare', 'Costs']) {
    await app.choose(view);
    await captureState(app, `reports-${view.toLowerCase()}-empty`);
  }

  await app.openTab('Cash');
  await bookSale(festival, '2026-07-10T17:00Z', [
    [999, 'Forelle vom Grill'],
    [543, 'Cola'],
  ]);
  await app.openTab('Reports');
  await app.choose('Overview');
  await expect(app.getText('Peak 19–20')).toBeVisible();
  await captureState(app, 'reports-one-hour');

  await app.openTab('Cash');
  await app.setOffline(true);
  await app.openTab('Reports');
  await expect(app.getText(/These figures are from/)).toBeVisible();
  await captureState(app, 'reports-offline');
  await app.choose('Day');
  await expect(app.getText('This could not be loaded')).toBeVisible();
  await captureState(app, 'reports-error');
});

test('reports of ten days', async ({ openAppAs, server, festival }) => {
  await seedSales(server.context, { ...festival, festival: { ...festival.festival, endDate: '2026-07-19' } }, 20);
  const app = await openAppAs('admin');
  await app.openTab('Reports');
  await captureState(app, 'reports-ten-days-hours', scrollToHeading(app, 'Revenue per hour'));
  await captureState(app, 'reports-ten-days', scrollToHeading(app, 'Revenue per day'));
});
