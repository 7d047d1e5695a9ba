import { randomUUID } from 'node:crypto';
import { formatQrCode } from '@wimpel/domain/fiscal/processData';
import { SIGNING_TIMEOUT_MS } from '@wimpel/domain/fiscal/signatureStatus';
import { getReceiptPath } from '@wimpel/domain/guests/guestLinks';
import { RECEIPT_LABELS } from '@wimpel/domain/receipts/receiptLabels';
import { toString as renderQrCode } from 'qrcode';
import { extractText } from 'unpdf';
import { describe, expect, vi } from 'vitest';
import { bookSale, FISCAL_OPTIONS, signAllRecords } from '../support/fiscalActions';
import { it as printingTest, postAs, SAUSAGES, waitForSlips } from '../support/printingTest';
import { readPdfQrCode } from '../support/readPdfQrCode';
import { createTestFestival } from '../support/testFestival';

/** The clock stands still and another node is the signing node, so `receipt` is `signing` until the test acts. */
const it = printingTest.extend({
  festival: async ({ server }, provide) => {
    const getTime = vi.spyOn(server.clock, 'now').mockReturnValue(Date.now());
    await provide(await createTestFestival(server, { ...FISCAL_OPTIONS, signingNodeId: randomUUID() }));
    getTime.mockRestore();
  },
  receipt: async ({ server, festival }, provide) => {
    await provide(await bookSale(festival, [[1, 'Beer']], { timeMs: server.clock.now() }));
  },
});

function advanceClock({ clock }, durationMs) {
  clock.now.mockReturnValue(clock.now() + durationMs);
}

/** Signs the receipt within the timeout, and returns its signature. */
async function signReceipt(server, festival, receipt) {
  await signAllRecords(server.context, festival);
  advanceClock(server, SIGNING_TIMEOUT_MS / 2);
  return (await festival.listRows('fiscalSignatures')).find((row) => row.recordId === receipt.id);
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

describe('the paper receipt', () => {
  /** The cloud cannot resolve this host, so the printer's jobs wait for a relaying device. */
  const RELAYED_PRINTER = { host: 'printer.invalid' };

  function printReceipt(festival, printer, receipt) {
    const content = { kind: 'receipt', receiptId: receipt.id };
    return postAs(festival, 'waiter', '/slips', { slipId: randomUUID(), printerId: printer.id, content });
  }

  async function claimJob(festival) {
    return (await postAs(festival, 'counter', '/print-claims', { leaseId: randomUUID() })).body.job;
  }

  it('waits for its signature and QR code', async ({ server, festival, receipt, printing }) => {
    const printer = await printing.addPrinter(festival);
    await printReceipt(festival, printer, receipt);
    await expect.poll(() => festival.listRows('printJobs')).toMatchObject([{ deferredUntil: expect.any(String) }]);

    const signature = await signReceipt(server, festival, receipt);

    await waitForSlips(festival, 'printed');
    expect(removeWhitespace(printer.slips[0].text)).toContain(signature.signature);
    expect(printer.slips[0].bytes.toString('latin1')).toContain(formatQrCode(signature));
  });

  it('gets the outage mark after the timeout', async ({ server, festival, receipt, printing }) => {
    const printer = await printing.addPrinter(festival);
    await printReceipt(festival, printer, receipt);
    await expect.poll(() => festival.listRows('printJobs')).toMatchObject([{ deferredUntil: expect.any(String) }]);

    advanceClock(server, SIGNING_TIMEOUT_MS + 1);

    await waitForSlips(festival, 'printed');
    expect(removeWhitespace(printer.slips[0].text)).toContain(
      removeWhitespace(RECEIPT_LABELS.en.missingSignature.unsigned),
    );
  });

  it('lets a kitchen slip pass while it waits', async ({ server, festival, receipt, printing }) => {
    const printer = await printing.addPrinter(festival);
    await printReceipt(festival, printer, receipt);

    await festival.bookOrder(12, SAUSAGES);
    await waitForSlips(festival, 'pending', 'printed');
    await signReceipt(server, festival, receipt);

    await waitForSlips(festival, 'printed', 'printed');
    expect(printer.slips[0].text).toContain('2x Sausage');
  });

  it('lets a relaying device claim the kitchen slip behind it', async ({ festival, receipt, printing }) => {
    await printReceipt(festival, await printing.addPrinter(festival, RELAYED_PRINTER), receipt);
    const { order } = await festival.bookOrder(12, SAUSAGES);

    const { slipId } = await claimJob(festival);

    expect(await festival.listRows('slips')).toContainEqual(expect.objectContaining({ id: slipId, orderId: order.id }));
  });

  it('is not claimed while the slip that passed it prints', async ({ server, festival, receipt, printing }) => {
    await printReceipt(festival, await printing.addPrinter(festival, RELAYED_PRINTER), receipt);
    await festival.bookOrder(12, SAUSAGES);
    await claimJob(festival);

    await signReceipt(server, festival, receipt);

    expect(await claimJob(festival)).toBeNull();
  });
});

describe('the guest’s receipt', () => {
  function fetchReceipt(server, festival, receipt, suffix = '') {
    return fetch(server.url + getReceiptPath(festival.clubId, receipt.id) + suffix);
  }

  it('reloads and offers no PDF while it is being signed', async ({ server, festival, receipt }) => {
    const response = await fetchReceipt(server, festival, receipt);

    expect(response.headers.get('refresh')).toBe('2');
    expect(await response.text()).not.toContain('/pdf');
  });

  it('has the signature and QR code on its page', async ({ server, festival, receipt }) => {
    const signature = await signReceipt(server, festival, receipt);

    const page = await (await fetchReceipt(server, festival, receipt)).text();

    expect(page).toContain(signature.signature);
    expect(page).toContain(await renderQrCode(formatQrCode(signature), { type: 'svg' }));
  });

  it('has the signature and QR code in its PDF', async ({ server, festival, receipt }) => {
    const signature = await signReceipt(server, festival, receipt);

    const pdf = Buffer.from(await (await fetchReceipt(server, festival, receipt, '/pdf')).arrayBuffer());

    const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
    expect(removeWhitespace(text)).toContain(signature.signature);
    expect(readPdfQrCode(pdf)).toBe(formatQrCode(signature));
  });
});
