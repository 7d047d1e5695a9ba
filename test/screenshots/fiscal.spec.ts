import { MINUTE_MS } from '@wimpel/domain/common/time';
import { seedSignatures } from '@/dev/demo/seedSignatures';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { expect, test } from '../browser/fixtures';
import { bookClosedShift, bookSale, writeSale } from '../support/fiscalActions';
import { putFestivalRoute } from '../support/putFestivalRoute';
import { captureState } from './captureState';

test('fiscal settings', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(/^Fiscal module/);
  await captureState(app, 'fiscal-off');
  await app.choose(/^Mandatory/);
  await app.press(/^Connection test/);
  await app.fill('Address of the module', 'localhost:1500');
  await app.press('Test and save');
  await expect(app.getText(/^Last passed/)).toBeVisible();
  await app.press(/^Connection test/);
  await captureState(app, 'fiscal-connection');
  await app.press('Close');
  await bookSale(festival);
  await app.press(/^Registers and serials/);
  await expect(app.getButton('Share as PDF')).toBeVisible();
  await captureState(app, 'fiscal-registers');
});

test('signed receipts', async ({ openAppAs, server, festival }) => {
  for (const tableNo of [7, 8]) await festival.bookOrder(tableNo, [[2, 'Weizen']]);
  await putFestivalRoute(festival, '/fiscal/mode', { mode: 'on' });
  const app = await openAppAs('waiter');
  await app.openBill(7);
  await app.press(/^Take/);
  await expect(app.getText('Signed')).toBeVisible();
  await captureState(app, 'receipt-signed');

  server.fiscalSigner.mode = 'down';
  await app.press('Next table');
  await app.openBill(8);
  await app.press(/^Take/);
  await expect(app.getText('Unsigned')).toBeVisible();
  await captureState(app, 'receipt-unsigned');

  server.fiscalSigner.mode = 'up';
  await app.getText('TSE signature').scrollIntoViewIfNeeded();
  await captureState(app, 'receipt-signed-late');
});

test('outage', async ({ openAppAs, server, festival }) => {
  server.fiscalSigner.mode = 'down';
  await putFestivalRoute(festival, '/fiscal/mode', { mode: 'mandatory' });
  await bookClosedShift(festival, (register) => [2, 5].map((qty) => writeSale(register, [[qty, 'Beer']])));
  const app = await openAppAs('admin');
  await app.page.goto('/admin/close');
  await app.press(/^2 unsigned receipts/);
  await expect(app.getText('Receipt 2')).toBeVisible();
  await captureState(app, 'signatures');
  await app.press('Record the cause');
  await app.choose('Power cut');
  await captureState(app, 'signatures-cause');
  await app.press('Save');
  await app.choose('Outages');
  await expect(app.getText('Recorded causes')).toBeVisible();
  await captureState(app, 'signatures-outages');
});

test('exports before they are ready', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await app.page.goto('/reports/exports');
  await expect(app.getText('Nothing to export yet')).toBeVisible();
  await captureState(app, 'exports-empty');

  await bookClosedShift(festival, (register) => writeSale(register, [[2, 'Beer']]));
  await bookSale(festival);
  await app.page.reload();
  await expect(app.getButton('Set up DATEV')).toBeVisible();
  await captureState(app, 'exports-problems');
});

test('exports', async ({ openAppAs, server, festival }) => {
  await bookClosedShift(festival, (register) =>
    writeSale(register, [[999, 'Stein']], { timeMs: Date.now() - 9 * MINUTE_MS }),
  );
  await seedTaxSettings(server.context, festival.clubId);
  await seedSignatures(server.context, festival);
  await putFestivalRoute(festival, '/status', { status: 'closed' });
  const app = await openAppAs('admin');
  await app.page.goto('/reports/exports');
  await app.holdRequests('**/exports/dsfinvk*');
  await app.press('Export for DATEV');
  await expect(app.getText(/^Created: EXTF_/)).toBeVisible();
  await app.press('Export DSFinV-K');
  await captureState(app, 'exports');
  await app.press('DATEV settings');
  await captureState(app, 'datev-settings');
});
