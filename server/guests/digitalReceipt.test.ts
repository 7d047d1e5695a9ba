import { randomUUID } from 'node:crypto';
import { getReceiptPath } from '@wimpel/domain/guests/guestLinks';
import { buildReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import { range } from 'es-toolkit';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { it } from '@/test/support/serverTest';
import { renderReceiptHtml } from './renderReceiptHtml';
import { renderReceiptPdf } from './renderReceiptPdf';

function createLayout(names) {
  return buildReceiptLayout(new OrderScenario(names.map((name) => ({ ...BEER, name }))).payAll(), 'de');
}

async function readPdfText(content) {
  return (await extractText(new Uint8Array(content), { mergePages: true })).text;
}

async function bookReceipt(festival) {
  const register = festival.createRegister('waiter');
  const receipt = register.payOrder(Date.now(), register.takeOrder(Date.now(), 7, [[2, 'Beer']])).at(-1);
  await festival.bookRegisters(register);
  return receipt;
}

it('serves the PDF in the browser’s language', async ({ server, festival }) => {
  const { id } = await bookReceipt(festival);

  const response = await fetch(`${server.url}${getReceiptPath(festival.clubId, id)}/pdf`, {
    headers: { 'accept-language': 'en' },
  });

  expect(await readPdfText(await response.arrayBuffer())).toContain('2 × Beer €8.00 Total €8.00');
});

it('shows no receipt under another club’s id', async ({ server, festival }) => {
  const { id } = await bookReceipt(festival);

  expect((await fetch(server.url + getReceiptPath(randomUUID(), id))).status).toBe(404);
});

it('shows no record that is not a receipt', async ({ server, festival }) => {
  const { shiftId } = await bookReceipt(festival);

  expect((await fetch(server.url + getReceiptPath(festival.clubId, shiftId))).status).toBe(404);
});

it('keeps markup as text on the page', async () => {
  const { markup } = await renderReceiptHtml(createLayout(['<b>Bier</b>']));

  expect(markup).toContain('&lt;b&gt;Bier&lt;/b&gt;');
});

it('keeps markup, umlauts and Cyrillic in the PDF, beside characters that the font lacks', async () => {
  const pdf = await renderReceiptPdf(createLayout(['<b>Weiße</b> Käse Żurek Борщ 🍺 寿司']));

  expect(await readPdfText(pdf)).toContain('<b>Weiße</b> Käse Żurek Борщ');
});

it('keeps each amount beside its label across page breaks', async () => {
  const pdf = await renderReceiptPdf(createLayout(range(100).map((index) => `Bier ${index}`)));

  expect((await readPdfText(pdf)).match(/Bier \d+ 4,00\s€/g)).toHaveLength(100);
});

it('renders fiscal rows on the page and in the PDF', async () => {
  const layout = {
    ...createLayout(['Bier']),
    fiscalRows: [{ label: 'Transaktion', amount: '4711' }],
    qrCode: 'V0;4711',
  };

  expect((await renderReceiptHtml(layout)).markup).toMatch(/Transaktion.*4711.*<svg/s);
  expect(await readPdfText(await renderReceiptPdf(layout))).toContain('Transaktion 4711');
});
