import { formatCell, type ReportTable, type TableRow } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';

const MIN_CELL_WIDTH = 80;

interface ReportRowProps {
  table: ReportTable;
  row: TableRow;
}

/** A table row that fits a phone: the main value beside the label, and the others below with their column names. */
export function ReportRow({
  table: { columns, mainColumnIndex = columns.length - 1 },
  row,
}: ReportRowProps): ReactElement {
  const language = useLanguage();
  const flexBasis = MIN_CELL_WIDTH * useTheme().fontScale;
  const cells = row.map((cell, index) => ({ index, column: columns[index], text: formatCell(cell, language) }));
  const mainCell = cells[mainColumnIndex];
  const description = [row[0], ...cells.slice(1).map(({ column, text }) => `${column} ${text}`)].join(', ');

  return (
    <Column accessible role="listitem" aria-label={description} gap="xs" style={styles.row}>
      <Row wraps justify="space-between" gap="xs">
        <Text variant="strong">{row[0]}</Text>
        <Row gap="xs" align="baseline" wraps style={styles.main}>
          <Text variant="caption" color="muted">
            {mainCell?.column}
          </Text>
          <Text variant="strong">{mainCell?.text}</Text>
        </Row>
      </Row>
      <Row wraps align="flex-end">
        {cells
          .filter(({ index }) => index > 0 && index !== mainColumnIndex)
          .map(({ index, column, text }) => (
            <Column key={index} gap="none" style={[styles.cell, { flexBasis }]}>
              <Text variant="caption" color="muted">
                {column}
              </Text>
              <Text variant="caption" weight="medium">
                {text}
              </Text>
            </Column>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  main: { flexShrink: 1 },
  cell: { flexGrow: 1 },
});
