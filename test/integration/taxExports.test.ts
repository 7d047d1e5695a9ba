import { listClubSettings } from '@wimpel/server/settings/settingQueries';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedPastFestivals } from '@/dev/demo/seedPastFestivals';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { closeShift } from '../support/cashActions';
import { backUpDatabase, restoreDatabase } from '../support/databaseBackup';
import { DSFINVK_INVARIANTS } from '../support/dsfinvkInvariants';
import { FISCAL_OPTIONS } from '../support/fiscalActions';
import { payGuestOrder } from '../support/payGuestOrder';
import { readDatev, readDsfinvk } from '../support/readExports';
import { getReport } from '../support/reportActions';
import { sumDsfinvkRevenue } from '../support/sumDsfinvkRevenue';
import { bindTestFestival, createTestFestival } from '../support/testFestival';
import { createTestGuest, WITH_GUEST_ORDERING } from '../support/testGuest';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const SEEDING_TIMEOUT_MS = 240_000;

let server;

/** One guest order is adjusted and paid, and one stays unpaid. */
async function createGuestFestival() {
  const festival = await createTestFestival(server, { modules: { ...FISCAL_OPTIONS.modules, qr: true } });
  await seedTaxSettings(server.context, festival.clubId);
  await createTestGuest(server, festival).submitOrder([
    [3, 'Stein'],
    [1, 'Sausage'],
  ]);
  const cashier = await festival.startDevice('cashier');
  await createTestGuest(server, festival).submitOrder([[1, 'Cola']]);
  await payGuestOrder(cashier, cashier.view.orders[0], { tableNo: 12, quantities: [2, 2] });
  await closeShift(cashier, 1900);
  await cashier.sync();
  await waitUntil(async () => (await readDsfinvk(server, festival)).transactions_tse.every((row) => row.TSE_TA_SIG), {
    timeoutMs: 10_000,
  });
  return festival;
}

async function createDemoFestival() {
  const current = await createTestFestival(server);
  const { clubId } = current;
  await seedPastFestivals(server.context, { ...current, club: await seedTaxSettings(server.context, clubId) });
  const festivals = await listClubSettings({ db: server.context.db, clubId }, 'festival');
  const festival = festivals.find(({ name }) => name === `Weinfest ${new Date().getFullYear() - 1}`);
  return bindTestFestival(server, { ...current, festival, festivalId: festival.id });
}

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.destroy());

it('exports the payment of a guest order that a restored node has lost', async () => {
  const festival = await createTestFestival(server, WITH_GUEST_ORDERING);
  await seedTaxSettings(server.context, festival.clubId);
  const backup = await backUpDatabase(server);
  await createTestGuest(server, festival).submitOrder([[3, 'Sausage']]);
  const cashier = await festival.startDevice('cashier');
  await payGuestOrder(cashier, cashier.view.orders[0], { tableNo: 7, quantities: [2] });
  await closeShift(cashier, 700);

  await restoreDatabase(server, backup);
  await cashier.sync();

  expect(sumDsfinvkRevenue(await readDsfinvk(server, festival))).toBe(700);
});

describe.each([
  ['a festival with guest orders', createGuestFestival, 0],
  ['a closed demo festival', createDemoFestival, 1],
])('%s', (_name, createFestival, lateSignatureCount) => {
  let festival;
  let tables;

  beforeAll(async () => {
    festival = await createFestival();
    tables = await readDsfinvk(server, festival);
  }, SEEDING_TIMEOUT_MS);

  it('has a consistent DSFinV-K export', () => {
    for (const checkInvariant of DSFINVK_INVARIANTS) expect(() => checkInvariant(tables)).not.toThrow();
  });

  it('has the report’s revenue in the DSFinV-K export', async () => {
    expect(sumDsfinvkRevenue(tables)).toBe((await getReport(festival)).totals.revenueCents);
  });

  it('has an error text only for late signatures', () => {
    const errorTexts = tables.transactions_tse.map((row) => row.TSE_TA_FEHLER).filter(Boolean);

    expect(errorTexts).toEqual(Array(lateSignatureCount).fill(expect.stringContaining('Nachträglich signiert')));
  });

  it('has the counted cash on the DATEV cash account', async () => {
    const shifts = (await festival.listRows('shifts')).filter((row) => row.festivalId === festival.festivalId);

    const { bookings } = await readDatev(server, festival);

    expect(sumBy(bookings, (booking) => booking.cents)).toBe(sumBy(shifts, (shift) => shift.countedCents));
  });
});
