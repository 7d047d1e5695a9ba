import type { ReportTable } from '@wimpel/domain/reports/reportTable';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { ReportRow } from './ReportRow';

interface TableListProps {
  tables: ReportTable[];
  /** Scrolls above the tables. */
  children: ReactNode;
}

export function TableList({ tables, children }: TableListProps): ReactElement {
  return (
    <SectionListBody
      header={children}
      sections={tables.map((table) => ({
        key: table.title,
        title: table.title,
        items: table.rows.map((row, index) => ({ table, row, index })),
      }))}
      getKey={({ index }) => String(index)}
      renderRow={({ table, row, index }) => (
        <>
          <ReportRow table={table} row={row} />
          {table.note && index === table.rows.length - 1 ? (
            <Text variant="caption" color="muted" style={styles.note}>
              {table.note}
            </Text>
          ) : null}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.md },
});
