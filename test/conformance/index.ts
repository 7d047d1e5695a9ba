import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatProcessData, formatQrCode, getProcessType } from '@wimpel/domain/fiscal/processData';
import { createLine, VAT_KEYS } from '@wimpel/domain/fiscal/fiscalTransaction';
import { formatBatch } from '@wimpel/server/exports/datev/formatBatch';
import { createIndexXml, DTD_FILE_NAME } from '@wimpel/server/exports/dsfinvk/createIndexXml';
import { TABLES } from '@wimpel/server/exports/dsfinvk/tableDefinitions';
import { runProgram } from '@wimpel/server/process/runProgram';
import { StartupError } from '@wimpel/server/process/StartupError';

const [dataDirectory] = process.argv.slice(2);
const INDEX_XML = createIndexXml(TABLES, { name: 'Musikverein Lindach', address: null });
const TABLE_PROPERTIES = [
  'URL',
  'Name',
  'UTF8',
  'DecimalSymbol',
  'DigitGroupingSymbol',
  'From',
  'ColumnDelimiter',
  'RecordDelimiter',
  'TextEncapsulator',
];

const readSample = (fileName) => readFileSync(path.join(dataDirectory, fileName), 'utf8');

function describeTables(document) {
  return document.find('//Table').map((table) => ({
    properties: TABLE_PROPERTIES.map((name) => table.get(`.//${name}`).content),
    columns: table.find('.//VariableColumn').map((column) => ({
      name: column.get('Name').content,
      type: column.get('AlphaNumeric | Numeric | Date').name,
      maxLength: column.get('MaxLength')?.content,
      accuracy: column.get('Numeric/Accuracy')?.content ?? '0',
    })),
  }));
}

function checkDsfinvkColumns({ XmlDocument }) {
  const officialIndex = XmlDocument.fromBuffer(Buffer.from(readSample('dsfinvk-2.4/index.xml')));
  assert.deepEqual(describeTables(XmlDocument.fromString(INDEX_XML)), describeTables(officialIndex));
}

function checkIndexAgainstOfficialDtd({ DtdValidator, XmlDocument, XmlDtd }) {
  // libxml2 refuses the official model of `Media` as ambiguous. The replacement accepts the same documents.
  const dtdText = readSample(`dsfinvk-2.4/${DTD_FILE_NAME}`).replace('Table*, Command*', '(Table+, Command*)?');
  const dtd = XmlDtd.fromBuffer(Buffer.from(dtdText));
  new DtdValidator(dtd).validate(XmlDocument.fromString(INDEX_XML));
}

/** Returns the lines of a batch with the sample's settings and period, each split into its raw fields. */
function createSampleBatch() {
  const booking = { documentNumber: '', text: 'Verkauf', contraAccount: 'standardRevenue', amountCents: 1000 };
  const bookings = ['2024-01-01', '2024-08-31'].map((date) => ({ ...booking, date }));
  const createdAt = new Date(2024, 0, 30, 14, 4, 40, 439);
  const accounts = { cash: '1000', standardRevenue: '8400' };
  return splitFields(
    formatBatch(
      { description: 'Buchungsstapel', createdAt, fiscalYearStart: '2024-01-01', bookings },
      { adviserNumber: 29_098, clientNumber: 55_003, chart: '03', hasAutomaticAccounts: true, accounts },
    ),
  );
}

function splitFields(text) {
  return text.split(/\r?\n/).map((line) => line.split(';'));
}

function checkDatevHeader() {
  const [sampleHeader] = splitFields(readSample('datev/EXTF_Buchungsstapel.csv'));
  // The fields for the exporting program and the clerk's initials are free text.
  assert.deepEqual(createSampleBatch()[0], sampleHeader.with(8, '"Wimpel"').with(17, '""'));
}

function checkDatevColumns() {
  const [, sampleHeadings, , sampleBooking] = splitFields(readSample('datev/EXTF_Buchungsstapel.csv'));
  const [, headings, booking] = createSampleBatch();
  const isQuoted = (field) => field.startsWith('"');
  assert.equal(headings.length, 125);
  assert.deepEqual(headings, sampleHeadings);
  assert.deepEqual(booking.map(isQuoted), sampleBooking.map(isQuoted));
}

function checkQrCode() {
  const officialCode = readSample('tse/qr-code-official.txt').trim();
  const [signature, publicKey] = officialCode.split(';').slice(-2);
  const transaction = {
    type: 'Beleg',
    lines: [createLine('sale', VAT_KEYS.reduced, 2, 150), createLine('sale', VAT_KEYS.standard, 1, 405)],
  };
  const code = formatQrCode({
    registerSerial: 'AMA-2642',
    processType: getProcessType(transaction),
    processData: formatProcessData(transaction),
    transactionNumber: 13,
    signatureCounter: 44_131,
    startedAt: '2019-11-22T11:29:48.000Z',
    finishedAt: '2019-11-22T11:29:49.000Z',
    algorithm: 'ecdsa-plain-SHA384',
    timeFormat: 'unixTime',
    signature,
    publicKey,
  });
  assert.equal(code, officialCode);
}

const CHECKS = {
  'columns, types and lengths match the official index.xml': checkDsfinvkColumns,
  'index.xml validates against the official DTD': checkIndexAgainstOfficialDtd,
  'the DATEV header matches the sample': checkDatevHeader,
  'the 125 DATEV columns match the sample': checkDatevColumns,
  'the official QR code is reproduced': checkQrCode,
};

runProgram(async () => {
  if (!dataDirectory) throw new StartupError('Usage: npm run test:conformance -- <directory of the official files>');
  // The package is an ES module with top-level await, which `require` cannot load.
  const libxml = await import('libxml2-wasm');
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    runCheck(libxml);
    console.log(`Passed: ${name}`);
  }
});
