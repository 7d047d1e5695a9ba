import assert from 'node:assert/strict';
import { groupBy, mapValues, range, sumBy, uniq } from 'es-toolkit';
import { parseCents } from './readExports';

const BUCKET_KEYS = [['1'], ['2'], ['3'], ['4'], ['5', '6', '7', '8']];

const sumColumn = (rows, column) => sumBy(rows, (row) => parseCents(row[column]));
const filterClosing = (rows, key) => rows.filter((row) => row.Z_KASSE_ID === key.Z_KASSE_ID && row.Z_NR === key.Z_NR);
const filterRecord = (rows, key) => filterClosing(rows, key).filter((row) => row.BON_ID === key.BON_ID);
const listCashRecords = (tables, closing) =>
  filterClosing(tables.transactions, closing).filter((row) => row.BON_TYP === 'Beleg');

function sumGroups(rows, keyColumns, column) {
  const groups = groupBy(rows, (row) => keyColumns.map((name) => row[name]).join('/'));
  return mapValues(groups, (group) => sumColumn(group, column));
}

function listTaxedLines(tables, record) {
  const vatRows = filterRecord(tables.lines_vat, record);
  return filterRecord(tables.lines, record).map((line) => ({
    ...line,
    ...vatRows.find((row) => row.POS_ZEILE === line.POS_ZEILE),
  }));
}

function checkLinesMatchSignedAmounts(tables) {
  for (const record of tables.transactions) {
    const totals = filterRecord(tables.transactions_vat, record);
    assert.deepEqual(
      sumGroups(listTaxedLines(tables, record), ['UST_SCHLUESSEL'], 'POS_BRUTTO'),
      sumGroups(totals, ['UST_SCHLUESSEL'], 'BON_BRUTTO'),
    );
    const [signature] = filterRecord(tables.transactions_tse, record);
    if (signature.TSE_TA_VORGANGSART !== 'Kassenbeleg-V1') continue;
    assert.deepEqual(
      signature.TSE_VORGANGSDATEN.split('^')[1].split('_').map(parseCents),
      BUCKET_KEYS.map((keys) =>
        sumColumn(
          totals.filter((row) => keys.includes(row.UST_SCHLUESSEL)),
          'BON_BRUTTO',
        ),
      ),
    );
  }
}

function checkReceiptsArePaid(tables) {
  for (const record of tables.transactions.filter((row) => row.BON_TYP === 'Beleg')) {
    assert.equal(sumColumn(filterRecord(tables.transactions_vat, record), 'BON_BRUTTO'), parseCents(record.UMS_BRUTTO));
    assert.equal(
      sumColumn(filterRecord(tables.datapayment, record), 'BASISWAEH_BETRAG'),
      parseCents(record.UMS_BRUTTO),
    );
  }
}

function checkGrossIsNetPlusVat(tables) {
  const amounts = [
    ...tables.lines_vat.map((row) => [row.POS_BRUTTO, row.POS_NETTO, row.POS_UST]),
    ...tables.transactions_vat.map((row) => [row.BON_BRUTTO, row.BON_NETTO, row.BON_UST]),
    ...tables.businesscases.map((row) => [row.Z_UMS_BRUTTO, row.Z_UMS_NETTO, row.Z_UST]),
  ];
  for (const [gross, net, vat] of amounts) assert.equal(parseCents(gross), parseCents(net) + parseCents(vat));
}

function checkClosingsGroupCashRecords(tables) {
  const caseColumns = ['GV_TYP', 'GV_NAME', 'AGENTUR_ID', 'UST_SCHLUESSEL'];
  for (const closing of tables.cashpointclosing) {
    const lines = listCashRecords(tables, closing).flatMap((record) => listTaxedLines(tables, record));
    const payments = listCashRecords(tables, closing).flatMap((record) => filterRecord(tables.datapayment, record));
    const cases = filterClosing(tables.businesscases, closing);
    assert.deepEqual(sumGroups(cases, caseColumns, 'Z_UMS_BRUTTO'), sumGroups(lines, caseColumns, 'POS_BRUTTO'));
    assert.deepEqual(sumGroups(cases, caseColumns, 'Z_UST'), sumGroups(lines, caseColumns, 'POS_UST'));
    assert.deepEqual(
      sumGroups(filterClosing(tables.payment, closing), ['ZAHLART_TYP'], 'Z_ZAHLART_BETRAG'),
      sumGroups(payments, ['ZAHLART_TYP'], 'BASISWAEH_BETRAG'),
    );
  }
}

function checkClosingTotals(tables) {
  for (const closing of tables.cashpointclosing) {
    const totalCents = parseCents(closing.Z_SE_ZAHLUNGEN);
    assert.equal(sumColumn(filterClosing(tables.businesscases, closing), 'Z_UMS_BRUTTO'), totalCents);
    assert.equal(sumColumn(filterClosing(tables.payment, closing), 'Z_ZAHLART_BETRAG'), totalCents);
  }
}

function checkClosingCash(tables) {
  for (const closing of tables.cashpointclosing) {
    const cashCents = parseCents(closing.Z_SE_BARZAHLUNGEN);
    const cashPayments = filterClosing(tables.datapayment, closing).filter((row) => row.ZAHLART_TYP === 'Bar');
    assert.equal(sumColumn(cashPayments, 'BASISWAEH_BETRAG'), cashCents);
    assert.equal(sumColumn(filterClosing(tables.cash_per_currency, closing), 'ZAHLART_BETRAG_WAEH'), cashCents);
  }
}

function checkIdsAndReferences(tables) {
  for (const records of Object.values(groupBy(tables.transactions, (row) => row.Z_KASSE_ID))) {
    assert.deepEqual(
      records.map((row) => Number(row.BON_ID)),
      range(1, records.length + 1),
    );
  }
  for (const closing of tables.cashpointclosing) {
    const records = filterClosing(tables.transactions, closing);
    assert.deepEqual([closing.Z_START_ID, closing.Z_ENDE_ID], [records[0].BON_ID, records.at(-1).BON_ID]);
    assert.equal(uniq(records.map((row) => row.BON_NR)).length, records.length);
  }
  for (const row of Object.values(tables).flat()) {
    assert.deepEqual(
      filterClosing(tables.cashpointclosing, row).map((closing) => closing.Z_ERSTELLUNG),
      [row.Z_ERSTELLUNG],
    );
    if (row.BON_ID) assert.equal(filterRecord(tables.transactions, row).length, 1);
    if (row.TSE_ID) assert.ok(filterClosing(tables.tse, row).some(({ TSE_ID }) => TSE_ID === row.TSE_ID));
    if (row.UST_SCHLUESSEL)
      assert.ok(filterClosing(tables.vat, row).some((vat) => vat.UST_SCHLUESSEL === row.UST_SCHLUESSEL));
  }
  for (const record of tables.transactions) {
    const [signature] = filterRecord(tables.transactions_tse, record);
    assert.ok(signature.TSE_TA_SIG || signature.TSE_TA_FEHLER);
    if (record.BON_STORNO === '0') continue;
    const [{ REF_Z_KASSE_ID, REF_Z_NR, REF_BON_ID, REF_DATUM }] = filterRecord(tables.references, record);
    const [original] = filterRecord(tables.transactions, {
      Z_KASSE_ID: REF_Z_KASSE_ID,
      Z_NR: REF_Z_NR,
      BON_ID: REF_BON_ID,
    });
    assert.equal(original.Z_ERSTELLUNG, REF_DATUM);
  }
}

/** The seven invariants of a DSFinV-K export. Each takes the result of `parseDsfinvk` and throws if it is violated. */
export const DSFINVK_INVARIANTS = [
  checkLinesMatchSignedAmounts,
  checkReceiptsArePaid,
  checkGrossIsNetPlusVat,
  checkClosingsGroupCashRecords,
  checkClosingTotals,
  checkClosingCash,
  checkIdsAndReferences,
];
