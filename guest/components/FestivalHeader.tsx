import { parseTableNo } from '@wimpel/domain/guests/guestCart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Column, Row } from '@/components/ui/Layout';
import { Pennants } from '@/components/ui/Pennants';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useGuestStore } from '../stores/guestStore';
import { ContentColumn } from './ContentColumn';

interface FestivalHeaderProps {
  title: string;
  subtitle?: string;
}

export function FestivalHeader({ title, subtitle }: FestivalHeaderProps): ReactElement {
  const { t } = useTranslation();
  const tableNo = useGuestStore((state) => parseTableNo(state.tableText));
  return (
    <Gradient role="banner" variant="primary" style={styles.header}>
      <Pennants />
      <ContentColumn>
        <Column gap="xs">
          <Text role="heading" variant="amountLarge" color="onPrimary">
            {title}
          </Text>
          <Row wraps justify="space-between">
            <Text weight="medium" color="onPrimary" maxScale={BAR_MAX_SCALE}>
              {subtitle}
            </Text>
            {tableNo !== null && (
              <Text variant="strong" color="onPrimary" maxScale={BAR_MAX_SCALE} style={styles.table}>
                {t('common.table', { tableNo })}
              </Text>
            )}
          </Row>
        </Column>
      </ContentColumn>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.gutter },
  table: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.onPrimaryShade,
  },
});
