import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wimpel/domain/common/time';
import { expect, vi } from 'vitest';
import { createHttpClient } from '@/test/support/httpClient';
import { it, postAs, SAUSAGES, waitForSlips } from '@/test/support/printingTest';
import { startServerProcess } from '@/test/support/serverProcess';
import { LEASE_DURATION_MS } from './claimJob';
import { printDocument } from './slipRequests';

async function bookFailedSlip(festival, timeMs) {
  await festival.bookOrder(12, SAUSAGES, timeMs);
  return (await waitForSlips(festival, 'failed'))[0];
}

it('fails a slip after 3 attempts and emits slip:failed', async ({ server, festival, printing }) => {
  const printer = await printing.addPrinter(festival, { mode: 'paperOut' });
  const emit = vi.spyOn(server.context.realtime, 'emit');

  expect(await bookFailedSlip(festival)).toMatchObject({ attempts: 3, cause: 'paperOut' });
  expect(printer.connectionCount).toBe(3);
  await expect.poll(() => emit.mock.calls.map(([, , event]) => event.name)).toContain('slip:failed');
});

it('fails the slips behind a failing one together with it', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival, { mode: 'hanging' });
  const register = festival.createRegister('waiter');
  for (const tableNo of [1, 2, 3]) register.takeOrder(Date.now(), tableNo, SAUSAGES);

  await festival.bookRegisters(register);

  await waitForSlips(festival, 'failed', 'failed', 'failed');
  expect(printer.connectionCount).toBe(3);
});

it('prints while 12 other printers hang', async ({ festival, printing }) => {
  for (let index = 0; index < 12; index += 1) await printing.addPrinter(festival, { mode: 'hanging' });
  await printing.addPrinter(festival, { categoryNames: ['Drinks'] });
  await festival.bookOrder(1, SAUSAGES);

  await festival.bookOrder(2, [[1, 'Beer']]);

  await waitForSlips(festival, 'printed', ...Array(12).fill('pending'));
  await waitForSlips(festival, 'printed', ...Array(12).fill('failed'));
});

it('tells only the sender, also after being offline', async ({ festival, printing }) => {
  await printing.addUnreachablePrinter(festival);
  const [waiter, cashier] = [await festival.startDevice('waiter'), await festival.startDevice('cashier')];
  await bookFailedSlip(festival);

  await Promise.all([waiter.sync(), cashier.sync()]);

  expect(waiter.view.totals.failedSlips).toMatchObject([{ cause: 'unreachable', content: { tableNo: 12 } }]);
  expect(cashier.view.totals.failedSlips).toEqual([]);
});

it('fails a slip that is older than 10 minutes without printing it', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);

  expect(await bookFailedSlip(festival, Date.now() - 11 * MINUTE_MS)).toMatchObject({ cause: 'expired' });
  expect(printer.connectionCount).toBe(0);
});

it.for([
  ['paperOut', false],
  ['closesMidSlip', true],
])('after mode %s, marks a retry as a copy: %s', async ([mode, isCopy], { festival, printing }) => {
  const printer = await printing.addPrinter(festival, { mode });
  const slip = await bookFailedSlip(festival);
  printer.mode = 'ready';

  await postAs(festival, 'waiter', `/slips/${slip.id}/reprint`, { slipId: randomUUID(), printerId: printer.id });

  await waitForSlips(festival, 'failed', 'printed');
  expect(printer.slips[0].text.includes('COPY')).toBe(isCopy);
});

it('fails a slip that cannot be laid out, and prints the next one', async ({ festival, printing }) => {
  const { id: printerId } = await printing.addPrinter(festival);
  const request = { slipId: randomUUID(), printerId, content: { kind: 'receipt', receiptId: randomUUID() } };
  await festival.runWrite((write) => printDocument(write, festival.userIds.waiter, request));

  await festival.bookOrder(12, SAUSAGES);

  const slips = await waitForSlips(festival, 'failed', 'printed');
  expect(slips).toContainEqual(expect.objectContaining({ id: request.slipId, cause: 'unprintable' }));
});

it('refuses to resolve the slip of another user', async ({ festival, printing }) => {
  await printing.addPrinter(festival);
  const slip = await bookFailedSlip(festival, Date.now() - 11 * MINUTE_MS);

  expect((await postAs(festival, 'cashier', `/slips/${slip.id}/resolution`)).status).toBe(403);
});

it('prints the job of a killed process as a copy', async ({ server, festival, printing, onTestFinished }) => {
  const printer = await printing.addPrinter(festival, { mode: 'paperEndsMidSlip' });
  const { accessToken } = await festival.getTokens('waiter');
  const register = festival.createRegister('waiter');
  register.takeOrder(Date.now(), 12, SAUSAGES);
  await server.stop();
  const serverProcess = await startServerProcess({ databaseUrl: server.databaseUrl });
  onTestFinished(() => serverProcess.kill());
  await createHttpClient(serverProcess, accessToken).post('/sync/push', register.takePush());
  await expect.poll(() => printer.mode).toBe('paperOut');

  await serverProcess.kill();
  printer.mode = 'ready';
  server.clock.advance(LEASE_DURATION_MS);
  await server.start();

  await waitForSlips(festival, 'printed');
  expect(printer.slips).toMatchObject([{ text: expect.stringContaining('COPY') }]);
});
