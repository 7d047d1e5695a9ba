import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { formatCell, formatRoundedMoney, toCountCell } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';

/** Today's figures on the active festival's card. Dashes keep its height while `figures` is missing. */
export function LiveFigures({ figures }: { figures: FestivalFigures | undefined }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const items = [
    [t('reports.labels.today'), figures ? formatRoundedMoney(figures.todayRevenueCents, language) : '–'],
    [t('reports.labels.orders'), formatCell(toCountCell(figures?.todayOrderCount ?? null), language)],
    [t('reports.labels.onShift'), formatCell(toCountCell(figures?.onShiftCount ?? null), language)],
  ];
  return (
    <Row fills wraps gap="md">
      {items.map(([label, value]) => (
        <Column key={label} gap="none" style={styles.item}>
          <Text variant="amount" color="onPrimary">
            {value}
          </Text>
          <Text variant="caption" color="onPrimary" maxScale={1.5}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1 },
});
