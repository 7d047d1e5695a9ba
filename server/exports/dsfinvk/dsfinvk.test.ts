import { MINUTE_MS } from '@wimpel/domain/common/time';
import { createCancellation } from '@wimpel/domain/orders/lineActions';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { sumBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { DtdValidator, XmlDocument, XmlDtd } from 'libxml2-wasm';
import { expect } from 'vitest';
import { seedSignatures } from '@/dev/demo/seedSignatures';
import { getAs } from '@/test/support/cashActions';
import {
  bookClosedShift,
  bookNodeOrder,
  bookSale,
  editClubSetting,
  writeCashEntry,
  writeClosing,
  writeReversal,
  writeSale,
} from '@/test/support/fiscalActions';
import { it } from '@/test/support/exportTest';
import { fetchExport, parseCents, readDsfinvk } from '@/test/support/readExports';
import { deleteAccount } from '../../profile/deleteAccount';
import { addCertificateColumns } from './certificateColumns';

const sellBeer = (register) => writeSale(register, [[1, 'Beer']]);
const joinFields = (rows, ...columns) => rows.map((row) => columns.map((column) => row[column]).join(';'));

it('holds the 20 files that its valid index.xml declares', async ({ server, festival }) => {
  await editClubSetting(festival, 'club', { name: 'Turn- & <Sport>verein' });

  const {
    'index.xml': index,
    'gdpdu-01-09-2004.dtd': dtd,
    ...csvFiles
  } = unzipSync(await fetchExport(server, festival, 'dsfinvk'));

  const document = XmlDocument.fromString(strFromU8(index));
  new DtdValidator(XmlDtd.fromBuffer(dtd)).validate(document);
  expect(Object.keys(csvFiles).toSorted()).toEqual(
    document
      .find('//URL')
      .map((url) => url.content)
      .toSorted(),
  );
  expect(Object.keys(csvFiles)).toHaveLength(20);
});

it('splits a receipt into goods, deposit and tip', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) =>
    writeSale(
      register,
      [
        [2, 'Stein'],
        [1, 'Sausage'],
      ],
      { tipCents: 100 },
    ),
  );

  const { businesscases } = await readDsfinvk(server, festival);

  expect(joinFields(businesscases, 'GV_TYP', 'UST_SCHLUESSEL', 'Z_UMS_BRUTTO', 'Z_UMS_NETTO', 'Z_UST')).toEqual([
    'Umsatz;1;8,00;6,72;1,28',
    'Pfand;1;4,00;3,36;0,64',
    'Umsatz;2;3,50;3,27;0,23',
    'TrinkgeldAN;5;1,00;1,00;0,00',
    'DifferenzSollIst;5;0,00;0,00;0,00',
  ]);
});

it('rounds the VAT of ten €2.50 lines once', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) => writeSale(register, Array(10).fill([1, 'Cola'])));

  const { businesscases } = await readDsfinvk(server, festival);

  expect(businesscases[0]).toMatchObject({ Z_UMS_BRUTTO: '25,00', Z_UST: '3,99' });
});

it('refers a reversal to its original and that one’s closing time', async ({ server, festival }) => {
  const timeMs = Date.parse('2026-07-10T21:30:00Z');
  await bookClosedShift(
    festival,
    (register) => writeReversal(register, writeSale(register, [[1, 'Beer']], { timeMs }), { timeMs }),
    { timeMs },
  );

  const { references } = await readDsfinvk(server, festival);

  expect(references).toMatchObject([{ BON_ID: '3', REF_BON_ID: '2', REF_DATUM: '2026-07-10T23:30:00+02:00' }]);
});

it('lists own consumption at list price with its person', async ({ server, festival }) => {
  await festival.bookOrder(1, [[1, 'Beer', { ownUse: true }]]);

  const { transactions, lines } = await readDsfinvk(server, festival);

  expect(transactions).toMatchObject([{ BON_TYP: 'AVSachbezug', KUNDE_NAME: 'Lena', UMS_BRUTTO: '0,00' }]);
  expect(joinFields(lines, 'GV_TYP', 'STK_BR')).toEqual(['Umsatz;4,00', 'Forderungsentstehung;-4,00']);
});

it('lists a write-off as a negative order of the same table visit', async ({ server, festival }) => {
  const [line] = (await festival.bookOrder(1, [[2, 'Beer']])).lines;
  const cashier = festival.createRegister('cashier');
  cashier.write(Date.now(), ({ createId }) => [
    createCancellation({ line, qty: 2 }, { kind: 'writeOff', reason: 'Guest left' }, createId),
  ]);
  await festival.bookRegisters(cashier);

  const tables = await readDsfinvk(server, festival);

  expect(joinFields(tables.transactions, 'BON_NAME', 'UMS_BRUTTO', 'BON_NOTIZ')).toContain(
    'Ausbuchung;-8,00;Guest left',
  );
  expect(joinFields(tables.allocation_groups, 'ABRECHNUNGSKREIS')).toEqual([line.visitId, line.visitId]);
});

it('lists an unpaid guest order on a register of its own', async ({ server, festival }) => {
  await bookNodeOrder(festival, [[1, 'Beer']]);

  const { transactions, cashregister } = await readDsfinvk(server, festival);

  expect(transactions).toMatchObject([{ BON_TYP: 'AVBestellung', BON_NOTIZ: 'Tisch 3. Nicht bezahlt' }]);
  expect(cashregister).toMatchObject([{ KASSE_MODELL: 'Gastbestellung' }]);
});

it('corrects the difference of a lead’s closing by the late sales', async ({ server, festival }) => {
  const [waiter, lead] = ['waiter', 'cashier'].map(festival.createRegister);
  sellBeer(waiter);
  writeClosing(lead, { summary: summarizeOpenShift(waiter.state), countedCents: 800 });
  writeSale(waiter, [[1, 'Beer']], { timeMs: Date.now() + MINUTE_MS });
  await festival.bookRegisters(waiter, lead);

  const { cashpointclosing, lines } = await readDsfinvk(server, festival);

  expect(cashpointclosing).toMatchObject([{ Z_NR: '1', Z_SE_BARZAHLUNGEN: '8,00' }]);
  expect(
    joinFields(
      lines.filter((line) => line.GV_TYP === 'DifferenzSollIst'),
      'STK_BR',
    ),
  ).toEqual(['4,00', '-4,00']);
});

it('notes the master data of a receipt if they changed before the closing', async ({ server, festival }) => {
  await bookClosedShift(festival, sellBeer, { club: { ...festival.club, name: 'Stadtkapelle' } });

  const { cashpointclosing, transactions } = await readDsfinvk(server, festival);

  expect(cashpointclosing[0].NAME).toBe('Stadtkapelle');
  expect(transactions[1].BON_NOTIZ).toContain('Stammdaten auf dem Beleg: Musikverein Lindach');
});

it('keeps the id and not the name of an erased user', async ({ server, festival }) => {
  await bookClosedShift(festival, sellBeer);
  await deleteAccount(server.context, { clubId: festival.clubId, userId: festival.userIds.cashier });

  const { transactions } = await readDsfinvk(server, festival);

  expect(transactions[0]).toMatchObject({ BEDIENER_ID: festival.userIds.cashier, BEDIENER_NAME: 'Gelöschtes Konto' });
});

it('keeps typed text from breaking a row or becoming a formula', async ({ server, festival }) => {
  await bookClosedShift(festival, (register) => writeCashEntry(register, { reason: '=Käse; "groß"' }));

  const { transactions } = await readDsfinvk(server, festival);

  expect(transactions[0].BON_NOTIZ).toBe(`'=Käse; "groß"`);
});

it('cuts long process data only in the export', async ({ server, festival }) => {
  await festival.bookOrder(1, Array(100).fill([1, 'Sausage']));
  await seedSignatures(server.context, festival);

  const tables = await readDsfinvk(server, festival);

  expect(tables.transactions_tse[0].TSE_VORGANGSDATEN).toHaveLength(1000);
  expect((await festival.listRows('fiscalSignatures'))[0].processData).toHaveLength(1699);
});

it('keeps the outage beside a late signature', async ({ server, festival }) => {
  await bookClosedShift(festival, sellBeer);
  await seedSignatures(server.context, festival);

  const [order, receipt] = (await readDsfinvk(server, festival)).transactions_tse;

  expect(order.TSE_TA_FEHLER).toBe('');
  expect(receipt.TSE_TA_SIG).not.toBe('');
  expect(receipt.TSE_TA_FEHLER).toMatch(/^TSE-Ausfall .+ bis .+ \(Kasse offline\)\. Nachträglich signiert$/);
});

it('adds a column for the third part of a long certificate', () => {
  const { columns } = addCertificateColumns(['A'.repeat(2001)]).tse;

  expect(Object.keys(columns).at(-1)).toBe('TSE_ZERTIFIKAT_III');
});

it('refuses an export and names the open shift', async ({ festival }) => {
  const { shiftId } = await bookSale(festival);

  const { body } = await getAs(festival, 'admin', '/exports/dsfinvk');

  expect(body).toMatchObject({ code: 'shiftsOpen', message: expect.stringContaining(shiftId) });
});

it('omits an open shift on request', async ({ server, festival }) => {
  await bookSale(festival, [[1, 'Cola']]);
  await bookClosedShift(festival, sellBeer);

  const { payment } = await readDsfinvk(server, festival, '?openShifts=omit');

  expect(sumBy(payment, (row) => parseCents(row.Z_ZAHLART_BETRAG))).toBe(400);
});

it('refuses an export without a tax number', async ({ festival }) => {
  await editClubSetting(festival, 'club', { taxNumber: null });

  expect((await getAs(festival, 'admin', '/exports/dsfinvk')).body.code).toBe('taxDetailsMissing');
});
