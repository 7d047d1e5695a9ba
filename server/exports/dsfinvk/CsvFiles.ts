import { mapValues } from 'es-toolkit';
import { LINE_END } from '../csvFields';
import type { ZipEntry, ZipWriter } from '../ZipWriter';
import type { Column } from './columns';
import { CLOSING_COLUMNS, type Row, type RowOf, type Table, type TableKey, type Tables } from './tableDefinitions';

export type ClosingKey = RowOf<typeof CLOSING_COLUMNS>;

/** Appends a row to a file, after the columns that identify its closing. */
export type AddRow = <Key extends TableKey>(key: Key, row: Row<Key>) => void;

type NamedColumn = Column<never> & { name: string };

function listColumns(columns: Table['columns']): NamedColumn[] {
  return Object.entries(columns).map(([name, { formatValue }]) => ({ name, formatValue }));
}

function formatFields(columns: NamedColumn[], row: object): string {
  const values = row as Record<string, never>;
  return columns.map(({ name, formatValue }) => formatValue(values[name])).join(';');
}

/** The export's CSV files, each starting with its headings. */
export class CsvFiles {
  private readonly files: Record<TableKey, { entry: ZipEntry; columns: NamedColumn[] }>;

  constructor(zip: ZipWriter, { lines, ...otherTables }: Tables) {
    // The first file is streamed while it is written, so that is the largest one.
    this.files = mapValues({ lines, ...otherTables }, ({ columns }, key) => {
      const entry = zip.openFile(`${key}.csv`);
      entry.appendText(Object.keys({ ...CLOSING_COLUMNS, ...columns }).join(';') + LINE_END);
      return { entry, columns: listColumns(columns) };
    });
  }

  bindClosing(closingKey: ClosingKey): AddRow {
    const prefix = formatFields(listColumns(CLOSING_COLUMNS), closingKey);
    return (key, row) => {
      const { entry, columns } = this.files[key];
      entry.appendText(`${prefix};${formatFields(columns, row)}${LINE_END}`);
    };
  }
}
