import { randomUUID } from 'node:crypto';
import { createAddressPolicy } from '@wimpel/server/nodes/addressPolicy';
import { LEASE_DURATION_MS } from '@wimpel/server/printing/claimJob';
import { CLAIM_TIMEOUT_MS } from '@wimpel/server/printing/processJob';
import { range } from 'es-toolkit';
import { afterAll, test as base, beforeAll, expect } from 'vitest';
import { providePrinting } from '@/test/support/printingFixtures';
import { postAs, SAUSAGES, waitForSlips } from '@/test/support/printingTest';
import { createTestFestival } from '@/test/support/testFestival';
import { startTestServer } from '@/test/support/testServer';

/** A cloud node that may connect to no address. */
let server;

beforeAll(async () => {
  server = await startTestServer({ resolveAllowedAddress: createAddressPolicy([]) });
});

afterAll(() => server.destroy());

const it = base.extend({
  printing: providePrinting,
  festival: async ({}, provide) => provide(await createTestFestival(server)),
});

function dropFirstResponse(path) {
  let isDropped = false;
  return async (url, init) => {
    const response = await fetch(url, init);
    if (isDropped || !url.endsWith(path)) return response;
    isDropped = true;
    throw new Error('response lost');
  };
}

it('prints each slip once with two relaying devices', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const tableNos = range(1, 21);
  for (const tableNo of tableNos) await festival.bookOrder(tableNo, SAUSAGES);

  await Promise.all([printing.startRelay(festival), printing.startRelay(festival)]);

  await waitForSlips(festival, ...tableNos.map(() => 'printed'));
  expect(printer.slips.map(({ text }) => Number(/Table\s+(\d+)/.exec(text)[1]))).toEqual(tableNos);
});

it('leases a job to one of several simultaneous claims', async ({ festival, printing }) => {
  await printing.addPrinter(festival);
  await festival.bookOrder(12, SAUSAGES);

  const responses = await Promise.all(
    range(8).map(() => postAs(festival, 'counter', '/print-claims', { leaseId: randomUUID() })),
  );

  expect(responses.filter(({ body }) => body.job !== null)).toHaveLength(1);
});

it.for(['/print-claims', '/print-attempts'])(
  'prints one original if the response of %s is lost',
  async (path, { festival, printing }) => {
    const printer = await printing.addPrinter(festival);
    await festival.bookOrder(1, SAUSAGES);
    await festival.bookOrder(2, SAUSAGES);

    await printing.startRelay(festival, { fetch: dropFirstResponse(path) });

    await waitForSlips(festival, 'printed', 'printed');
    expect(printer.slips.map(({ text }) => text.includes('COPY'))).toEqual([false, false]);
  },
);

it('fails after 3 attempts of a relaying device', async ({ festival, printing }) => {
  await printing.addPrinter(festival, { mode: 'coverOpen' });
  await printing.startRelay(festival);

  await festival.bookOrder(12, SAUSAGES);

  expect(await waitForSlips(festival, 'failed')).toMatchObject([{ attempts: 3, cause: 'coverOpen' }]);
});

it('prints a copy after a lease has ended without a report', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  await festival.bookOrder(12, SAUSAGES);
  await postAs(festival, 'counter', '/print-claims', { leaseId: randomUUID() });
  await printing.startRelay(festival);

  server.clock.advance(LEASE_DURATION_MS);

  await waitForSlips(festival, 'printed');
  expect(printer.slips[0].text).toContain('COPY');
});

it('fails a slip that nobody claims, without connecting', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  await festival.bookOrder(12, SAUSAGES);

  server.clock.advance(CLAIM_TIMEOUT_MS);

  expect(await waitForSlips(festival, 'failed')).toMatchObject([{ cause: 'unclaimed' }]);
  expect(printer.connectionCount).toBe(0);
});
