import { hasPermission } from '@wimpel/domain/accounts/permissions';
import type { FestivalListItem } from '@wimpel/domain/festivals/festival';
import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import type { FestivalFigures } from '@wimpel/domain/reports/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveFigures } from '@/components/reports/LiveFigures';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pennants } from '@/components/ui/Pennants';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND, RADIUS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { FestivalStatusBadge } from './FestivalStatusBadge';

interface ActiveFestivalCardProps {
  festival: FestivalListItem;
  figures: FestivalFigures | undefined;
  onPress: () => void;
}

export function ActiveFestivalCard({ festival, figures, onPress }: ActiveFestivalCardProps): ReactElement {
  const { t } = useTranslation();
  const dates = formatDateRange(festival.startDate, festival.endDate, useLanguage());
  return (
    <Touchable onPress={onPress}>
      <Gradient variant="primary" style={styles.card}>
        <Pennants pennantWidth={36} />
        <Column gap="xs" style={styles.content}>
          <Row wraps justify="space-between">
            <Text variant="amount" color="onPrimary" style={styles.shrinking}>
              {festival.name}
            </Text>
            <FestivalStatusBadge status={festival.status} />
          </Row>
          <Text color="onPrimary">{`${dates} · ${t(`festivals.modes.${festival.mode}`)}`}</Text>
          <Row justify="space-between" style={styles.footer}>
            {hasPermission(festival.roles, 'administer') ? (
              <LiveFigures figures={figures} />
            ) : (
              <Text variant="strong" color="onPrimary" style={styles.shrinking}>
                {t('festivals.openAs', { roles: festival.roles.map((role) => t(`common.roles.${role}`)).join(', ') })}
              </Text>
            )}
            <Icon name="arrow-forward" color="onPrimary" />
          </Row>
        </Column>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { padding: 20, paddingTop: SPACING.gutter },
  shrinking: { flexShrink: 1 },
  footer: { marginTop: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: BRAND.onPrimaryDivider },
});
