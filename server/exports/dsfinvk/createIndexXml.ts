import type { Club } from '@wimpel/domain/accounts/accountSettings';
import { escape } from 'es-toolkit';
import type { Column } from './columns';
import { CLOSING_COLUMNS, type Table, type Tables } from './tableDefinitions';

export const DTD_FILE_NAME = 'gdpdu-01-09-2004.dtd';

function renderType({ maxLength, accuracy }: Column<never>): string {
  if (maxLength) return `<AlphaNumeric /><MaxLength>${maxLength}</MaxLength>`;
  return accuracy ? `<Numeric><Accuracy>${accuracy}</Accuracy></Numeric>` : '<Numeric />';
}

function renderTable(fileName: string, { name, columns }: Table): string {
  const columnElements = Object.entries({ ...CLOSING_COLUMNS, ...columns }).map(
    ([columnName, column]) => `
        <VariableColumn><Name>${columnName}</Name>${renderType(column)}</VariableColumn>`,
  );
  return `
    <Table>
      <URL>${fileName}</URL>
      <Name>${name}</Name>
      <Description>${fileName}</Description>
      <UTF8 />
      <DecimalSymbol>,</DecimalSymbol>
      <DigitGroupingSymbol>.</DigitGroupingSymbol>
      <Range><From>2</From></Range>
      <VariableLength>
        <ColumnDelimiter>;</ColumnDelimiter>
        <RecordDelimiter>&#xD;&#xA;</RecordDelimiter>
        <TextEncapsulator>"</TextEncapsulator>${columnElements.join('')}
      </VariableLength>
    </Table>`;
}

/** Returns the description from which audit software imports the CSV files. */
export function createIndexXml(tables: Tables, club: Pick<Club, 'name' | 'address'>): string {
  const tableElements = Object.entries(tables).map(([key, table]) => renderTable(`${key}.csv`, table));
  return `<?xml version="1.0" encoding="utf-8"?>
<!DOCTYPE DataSet SYSTEM "${DTD_FILE_NAME}">
<DataSet>
  <Version>1.0</Version>
  <DataSupplier>
    <Name>${escape(club.name)}</Name>
    <Location>${escape(club.address?.city ?? '')}</Location>
    <Comment>Kassendaten aus Wimpel nach DSFinV-K</Comment>
  </DataSupplier>
  <Media>
    <Name>Kassendaten</Name>${tableElements.join('')}
  </Media>
</DataSet>
`;
}
