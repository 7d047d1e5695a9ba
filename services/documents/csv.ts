import { createFileName } from '@wimpel/domain/documents/createFileName';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import type { Cell, NumberCell, ReportTable } from '@wimpel/domain/reports/reportTable';
// The browser build needs none of Node's modules.
import { stringify } from 'csv-stringify/browser/esm/sync';
import type { SharedFile } from '@/types/adapters';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel reads two parts as hours and minutes, so the hours are always written. */
function formatDuration(seconds: number): string {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

const FORMATTERS: Record<NumberCell['unit'], (value: number) => string> = {
  cents: (cents) => formatPlainAmount(cents, 'de'),
  count: String,
  percent: (percent) => `${percent}%`,
  change: (percent) => `${percent}%`,
  seconds: formatDuration,
};

/** Formats rows for German Excel in any app language. Numbers are passed as such, so a minus sign is not escaped. */
export function formatCsvRows(rows: Cell[][]): string {
  return stringify(
    rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cell : cell.value))),
    {
      delimiter: ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: {
        // An Excel that splits at commas must not find the start of a formula within a text either.
        string: (text) => text.replace(/,(?=["=+\-@])/g, ', '),
        number: (value, { records, index }) => {
          const cell = rows[records]?.[index];
          return FORMATTERS[typeof cell === 'object' ? cell.unit : 'count'](value);
        },
      },
    },
  );
}

/** `csvRows` is the output of `formatCsvRows`. */
export function createCsvFile(
  { title, columns }: Pick<ReportTable, 'title' | 'columns'>,
  scopeName: string,
  csvRows: string,
): SharedFile {
  return {
    fileName: createFileName(`${title} ${scopeName}`, 'csv'),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + formatCsvRows([columns]) + csvRows,
  };
}

export function createTableCsv(table: ReportTable, scopeName: string): SharedFile {
  return createCsvFile(table, scopeName, formatCsvRows(table.rows));
}
