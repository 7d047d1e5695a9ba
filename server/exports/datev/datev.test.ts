import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { DEMO_DATEV_SETTINGS } from '@/dev/demo/seedTaxSettings';
import { getAs } from '@/test/support/cashActions';
import { it } from '@/test/support/exportTest';
import {
  bookClosedShift,
  editClubSetting,
  writeCashEntry,
  writeReversal,
  writeSale,
} from '@/test/support/fiscalActions';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { fetchExport, parseDatevZip, readDatev } from '@/test/support/readExports';

const { accounts } = DEMO_DATEV_SETTINGS;

function bookNewYearsEve(festival) {
  return bookClosedShift(festival, (register) => {
    writeSale(register, [[1, 'Beer']], { timeMs: Date.parse('2025-12-31T22:50:00Z') });
    writeSale(register, [[2, 'Beer']], { timeMs: Date.parse('2025-12-31T23:10:00Z') });
  });
}

it('books a reversal to the sale’s account with the opposite flag', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) => writeReversal(register, writeSale(register, [[1, 'Sausage']])));

  const { bookings } = await readDatev(server, festival);

  expect(bookings).toMatchObject([
    { cents: 350, account: '16000', contraAccount: '43000', taxKey: '' },
    { cents: -350, account: '16000', contraAccount: '43000', taxKey: '' },
  ]);
});

it('names the missing account of a withdrawal', async ({ festival }) => {
  await editClubSetting(festival, 'datevSettings', { accounts: { ...accounts, purchases: null } });
  await bookClosedShift(festival, writeCashEntry);

  const { body } = await getAs(festival, 'admin', '/exports/datev');

  expect(body).toMatchObject({ code: 'datevIncomplete', message: 'accounts has no number for purchases' });
});

it('books a tip that the club keeps as revenue', async ({ server, festival }) => {
  const club = { ...festival.club, tipRecipient: 'club' };
  await bookClosedShift(festival, (register) => writeSale(register, [[1, 'Beer']], { club, tipCents: 100 }));

  const { bookings } = await readDatev(server, festival);

  expect(bookings[1]).toMatchObject({ cents: 100, contraAccount: '44000', text: 'Trinkgeld Verein 19 %' });
});

it('books a small business’s sales to its own account', async ({ server, festival }) => {
  const club = { ...festival.club, isSmallBusiness: true };
  await bookClosedShift(festival, (register) => writeSale(register, [[1, 'Beer']], { club }));

  expect((await readDatev(server, festival)).bookings).toMatchObject([{ cents: 400, contraAccount: '41850' }]);
});

it('books a cash shortage as an expense', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) => writeSale(register, [[1, 'Beer']]), { differenceCents: -50 });

  expect((await readDatev(server, festival)).bookings[1]).toMatchObject({ cents: -50, contraAccount: '63000' });
});

it('adds a tax key if the accounts are not automatic', async ({ server, festival }) => {
  await editClubSetting(festival, 'datevSettings', { hasAutomaticAccounts: false });
  await bookClosedShift(festival, (register) => writeSale(register, [[1, 'Beer']]));

  expect((await readDatev(server, festival)).bookings).toMatchObject([{ taxKey: '3' }]);
});

it('writes text in Windows-1252 and cuts it to 60 characters', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) =>
    writeCashEntry(register, { reason: `Käse; "groß" € ${'x'.repeat(60)}` }),
  );

  const [{ text }] = (await readDatev(server, festival)).bookings;

  expect(text).toBe('Einkauf: Käse; "groß" € '.padEnd(60, 'x'));
});

it('gives one batch per fiscal year for a shift across New Year', async ({ server, festival }) => {
  await bookNewYearsEve(festival);

  const batches = parseDatevZip(await fetchExport(server, festival, 'datev'));

  expect(mapValues(batches, ({ header, bookings }) => ({ yearStart: header[12], bookings }))).toMatchObject({
    'EXTF_2025_Sommerfest.csv': { yearStart: '20250101', bookings: [{ cents: 400, date: '3112' }] },
    'EXTF_2026_Sommerfest.csv': { yearStart: '20260101', bookings: [{ cents: 800, date: '0101' }] },
  });
});

it('gives one batch across New Year if the fiscal year starts in July', async ({ server, festival }) => {
  await editClubSetting(festival, 'datevSettings', { fiscalYearStartMonth: 7 });
  await bookNewYearsEve(festival);

  const { header } = await readDatev(server, festival);

  expect(header.slice(12, 16)).toEqual(['20250701', '5', '20251231', '20260101']);
});

it('refuses an account that is longer than the others', async ({ festival }) => {
  const request = { ...DEMO_DATEV_SETTINGS, accounts: { ...accounts, purchases: '520000' } };

  const { body } = await putFestivalRoute(festival, '/datev-settings', request);

  expect(body).toMatchObject({ code: 'invalidInput', field: 'accounts.purchases' });
});
