import type { ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** A short value stands beside its label. A long one moves below it and is never cut. */
export function FiscalValues({ rows }: { rows: ReceiptRow[] }): ReactElement {
  return (
    <Column>
      {rows.map(({ label, amount }) => (
        <Row key={label + amount} accessible wraps gap="none" justify="space-between" style={styles.row}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable variant="caption" weight="medium" maxScale={1.4} android_hyphenationFrequency="none">
            {amount}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
});
