import { chunk, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { renderText } from '@/dev/fakes/parseEscPos';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { buildReceiptLayout } from '../receipts/buildReceiptLayout';
import { buildReceiptBlocks } from './documentBlocks';
import { encodeEscPos } from './encodeEscPos';
import { buildKitchenBlocks } from './slipBlocks';

const FORMAT = { columnCount: 32, codePage: 'cp858' };

function encodeText(text, codePage = 'cp858') {
  return Buffer.from(encodeEscPos([{ type: 'text', text }], { ...FORMAT, codePage }));
}

function encodeOrder(lineFields) {
  const line = { name: 'Bratwurst', qty: 2, note: null, takeAway: false, isReplaced: false, ...lineFields };
  const blocks = buildKitchenBlocks(
    { kind: 'order', tableNo: 12, fromTableNo: null, guestCode: null, lines: [line] },
    { language: 'de', timeZone: 'Europe/Berlin', userName: 'Lena', issuedAt: '2027-07-10T18:05:00.000Z' },
  );
  return Buffer.from(encodeEscPos(blocks, FORMAT));
}

function listControlBytes(bytes) {
  return [...bytes].filter((byte) => (byte < 0x20 && byte !== 0x0a) || byte === 0x7f);
}

it('selects PC858 before umlauts and the euro sign', () => {
  expect(encodeText('Käsespätzle süß 7,50\u00a0€').toString('latin1')).toContain(
    '\x1b\x74\x13K\x84sesp\x84tzle s\x81\xe1 7,50 \xd5',
  );
});

it('encodes Windows-1252', () => {
  expect(encodeText('äß€', 'windows1252').toString('hex')).toContain('1b7410e4df80');
});

it('spells out the euro sign in PC437', () => {
  expect(renderText(encodeText('7,50 €', 'cp437'))).toBe('7,50 EUR');
});

it.each(['😀', '👍🏽', '👨‍👩‍👧', '❤️', '🇩🇪'])('prints %s as one placeholder', (emoji) => {
  expect(renderText(encodeText(`a${emoji}b`))).toBe('a?b');
});

it('prints the control bytes of a note as text', () => {
  expect(renderText(encodeOrder({ note: 'a\x1b@b\x1dV\x00c' }))).toContain('> a @b V c');
});

it.each(['cp858', 'windows1252', 'cp437'])('encodes no character as a control byte in %s', (codePage) => {
  const expected = listControlBytes(encodeText('a', codePage));

  for (const codes of chunk(range(0x2800), 256)) {
    expect(listControlBytes(encodeText(`a${String.fromCharCode(...codes)}`, codePage))).toEqual(expected);
  }
});

it('shows table, quantity, note, take-away, waiter and local time', () => {
  const text = renderText(encodeOrder({ note: 'Ohne Senf', takeAway: true }));

  expect(text).toMatch(/Tisch\s+12\s+-+\s+2x Bratwurst\s+> Ohne Senf\s+> ZUM MITNEHMEN\s+-+\s+Lena +20:05/);
});

it('prints the table number at six times the size', () => {
  expect(encodeOrder().toString('hex')).toMatch(/1d2155(1b4501)?3132/);
});

it('wraps long text without losing any', () => {
  const lines = renderText(encodeOrder({ name: 'w'.repeat(100), qty: 999 })).split('\n');

  expect(Math.max(...lines.map((line) => line.length))).toBe(32);
  expect(lines.join('').match(/w/g)).toHaveLength(100);
});

it('prints the fiscal rows and the QR code of a receipt', () => {
  const layout = buildReceiptLayout(new OrderScenario([BEER]).payAll(), 'de');
  const fiscalRows = [{ label: 'Signatur', amount: 'Q'.repeat(88) }];

  const bytes = Buffer.from(encodeEscPos(buildReceiptBlocks({ ...layout, fiscalRows, qrCode: 'V0;1' }), FORMAT));

  expect(renderText(bytes).replaceAll('\n', '')).toContain(`Signatur${'Q'.repeat(88)}`);
  expect(bytes.toString('latin1')).toContain('\x1d(k\x07\x001P0V0;1\x1d(k\x03\x001Q0');
});
