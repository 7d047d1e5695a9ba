import { calculateDueCents } from '@wimpel/domain/orders/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useTableLines } from '@/hooks/tables/useTableLines';
import { useFormatMoney } from '@/hooks/useLanguage';
import type { TableProps } from './TableRoute';

const LARGE_BALANCE_CENTS = 100_000;

/** The typed table number, which is 0 before the first digit, and that table's open balance. */
export function TableDisplay({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const dueCents = calculateDueCents(useTableLines(tableNo));

  return (
    <Row accessible aria-live="polite" justify="space-between">
      <Column gap="none">
        <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
          {t('tables.table')}
        </Text>
        <Text variant="display" color={tableNo > 0 ? 'text' : 'muted'}>
          {tableNo > 0 ? tableNo : '–'}
        </Text>
      </Column>
      <Column fills gap="none" align="flex-end">
        <Text variant="caption" color="muted" align="right" maxScale={BAR_MAX_SCALE}>
          {t(tableNo > 0 ? 'tables.openBalance' : 'tables.enterNumber')}
        </Text>
        {tableNo > 0 && (
          <Text
            variant={dueCents < LARGE_BALANCE_CENTS ? 'amountLarge' : 'amount'}
            color={dueCents > 0 ? 'green' : 'muted'}
            maxScale={1}
          >
            {formatMoney(dueCents)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
