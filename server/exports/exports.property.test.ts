import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { Random } from '@/test/simulation/Random';
import { DSFINVK_INVARIANTS } from '@/test/support/dsfinvkInvariants';
import { bookNodeOrder, FISCAL_OPTIONS, signAllRecords } from '@/test/support/fiscalActions';
import { bookRandomFestival } from '@/test/support/bookRandomFestival';
import { parseCents, readDatev, readDsfinvk } from '@/test/support/readExports';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';

const SEEDS = range(1, 13);

async function createRandomFestival(server, seed, options) {
  const festival = await createTestFestival(server, options);
  await seedTaxSettings(server.context, festival.clubId);
  await bookRandomFestival(festival, new Random(seed));
  await bookNodeOrder(festival, [[1, 'Stein']]);
  return festival;
}

it.for(SEEDS)('keeps the seven DSFinV-K invariants for seed %i', async (seed, { server }) => {
  const fiscalOptions = seed % 2 === 0 ? { ...FISCAL_OPTIONS, signingNodeId: randomUUID() } : {};
  const festival = await createRandomFestival(server, seed, fiscalOptions);
  await signAllRecords(server.context, festival);

  const tables = await readDsfinvk(server, festival);

  for (const checkInvariant of DSFINVK_INVARIANTS) checkInvariant(tables);
  const printedVatTotals = (await festival.listRows('receipts')).flatMap((receipt) => receipt.vatTotals);
  expect(sumBy(tables.businesscases, (row) => parseCents(row.Z_UST))).toBe(
    sumBy(printedVatTotals, (total) => total.vatCents),
  );
});

it.for(SEEDS)('books the shifts’ counted cash to the DATEV cash account for seed %i', async (seed, { server }) => {
  const festival = await createRandomFestival(server, seed);

  const { bookings } = await readDatev(server, festival);

  const shifts = await festival.listRows('shifts');
  expect(sumBy(bookings, (booking) => booking.cents)).toBe(sumBy(shifts, (shift) => shift.countedCents));
});
