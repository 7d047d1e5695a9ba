import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { expect, test } from '../browser/fixtures';
import { bookClosedShift, writeCashEntry, writeSale } from '../support/fiscalActions';
import { parseDatev, parseDsfinvk } from '../support/readExports';

test.beforeEach(({ festival }) =>
  bookClosedShift(festival, (register) => {
    writeSale(register, [[6, 'Beer']], { timeMs: Date.now() - 1 });
    writeCashEntry(register);
  }),
);

test('the booking batch is shared once its missing account is entered', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await admin.page.goto('/reports/exports');
  await admin.press('Set up DATEV');
  await admin.fill('Adviser number', '29098');
  await admin.fill('Client number', '55003');
  await admin.choose('SKR03');
  await admin.press('Save');
  await expect(admin.getText('No account is set for: Purchases')).toBeVisible();

  await admin.press('Enter accounts');
  await admin.fill('Purchases', '32 00');
  await admin.press('Save');

  expect(parseDatev(await admin.readSharedFile('Export for DATEV')).bookings).toMatchObject([
    { cents: 2400, account: '1000', contraAccount: '8400' },
    { cents: -2000, account: '1000', contraAccount: '3200' },
  ]);
});

test('the tax audit export is shared with the fiscal module off', async ({ openAppAs, server, festival }) => {
  await seedTaxSettings(server.context, festival.clubId);
  const admin = await openAppAs('admin');
  await admin.page.goto('/reports/exports');

  const tables = parseDsfinvk(await admin.readSharedFile('Export DSFinV-K'));

  expect(tables.cashpointclosing).toMatchObject([{ Z_SE_BARZAHLUNGEN: '4,00' }]);
});
