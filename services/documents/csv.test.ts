import { toChangeCell, toCountCell, toDurationCell, toMoneyCell } from '@wimpel/domain/reports/reportTable';
import { expect, it } from 'vitest';
import { createTableCsv, formatCsvRows } from './csv';

it('writes a file that German Excel opens', () => {
  const table = { title: 'Artikel', columns: ['Artikel', 'Umsatz'], rows: [['Käse; "groß"', toMoneyCell(123_450)]] };

  expect(createTableCsv(table, 'Dorffest').content).toBe('\ufeffArtikel;Umsatz\r\n"Käse; ""groß""";1234,50\r\n');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the text %s from becoming a formula', (text) => {
  expect(formatCsvRows([[text]])).toBe(`'${text}\r\n`);
});

it('starts no formula after a comma', () => {
  expect(formatCsvRows([['Bier 0,5,=1+1']])).toBe('Bier 0,5, =1+1\r\n');
});

it('keeps negative figures numeric', () => {
  expect(
    formatCsvRows([
      [toMoneyCell(-450), toCountCell(-2)],
      [toChangeCell(-12), toMoneyCell(null)],
    ]),
  ).toBe('-4,50;-2\r\n-12%;\r\n');
});

it('writes a duration with its hours', () => {
  expect(formatCsvRows([[toDurationCell(460)]])).toBe('00:07:40\r\n');
});
