import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { closeShift, sellLines } from '@/test/support/cashActions';
import { PRINTER_FIELDS } from '@/test/support/printingFixtures';
import { it, postAs, waitForSlips } from '@/test/support/printingTest';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { copyFestival } from '../festivals/copyFestival';
import { createFestival } from '../festivals/createFestival';

function printDocument(festival, role, printer, content, slipId = randomUUID()) {
  return postAs(festival, role, '/slips', { slipId, printerId: printer.id, content });
}

async function sellBeerAndClose(festival, role) {
  const device = await festival.startDevice(role);
  const receipt = await sellLines(device, [[2, 'Beer']]);
  await closeShift(device, 800);
  await device.sync();
  return receipt;
}

it('stores an address as it was meant', async ({ festival }) => {
  const request = { ...PRINTER_FIELDS, host: ' 127,000,000,001:9101 ' };

  const { body } = await putFestivalRoute(festival, `/printers/${randomUUID()}`, request);

  expect(body).toMatchObject({ host: '127.0.0.1', port: 9101 });
});

it('prints a receipt on request', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const receipt = await sellBeerAndClose(festival, 'waiter');

  await printDocument(festival, 'waiter', printer, { kind: 'receipt', receiptId: receipt.id });

  await waitForSlips(festival, 'printed');
  expect(printer.slips[0].text).toMatch(/Musikverein Lindach[^]+2 x Beer.* €8\.00/);
});

it('prints a closing report on request', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const { shiftId } = await sellBeerAndClose(festival, 'waiter');

  await printDocument(festival, 'waiter', printer, { kind: 'shiftReport', shiftId });

  await waitForSlips(festival, 'printed');
  expect(printer.slips[0].text).toMatch(/Closing report 1[^]+Lena[^]+€8\.00/);
});

it('refuses a waiter the receipt of another user', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const receipt = await sellBeerAndClose(festival, 'cashier');

  const { status } = await printDocument(festival, 'waiter', printer, { kind: 'receipt', receiptId: receipt.id });

  expect(status).toBe(403);
});

it('prints a repeated request once', async ({ festival, printing }) => {
  const printer = await printing.addPrinter(festival);
  const slipId = randomUUID();

  await printDocument(festival, 'admin', printer, { kind: 'test' }, slipId);
  await printDocument(festival, 'admin', printer, { kind: 'test' }, slipId);

  await waitForSlips(festival, 'printed');
  expect(printer.slips).toHaveLength(1);
});

it('copies a printer with its categories to another festival', async ({ festival, printing }) => {
  await printing.addPrinter(festival);
  const fields = { id: randomUUID(), name: 'Next', startDate: '2099-05-01', endDate: '2099-05-01', mode: 'cloud' };

  const copies = await festival.runWrite(async (write) => {
    await createFestival(write, fields);
    return copyFestival({ ...write, festivalId: fields.id }, festival.festivalId);
  });

  const grill = copies.find(({ type, name }) => type === 'category' && name === 'Grill');
  expect(copies.find(({ type }) => type === 'printer').categoryIds).toEqual([grill.id]);
});
