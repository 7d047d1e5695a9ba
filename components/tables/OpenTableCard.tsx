import { getUrgency, getWaitingMinutes } from '@wimpel/domain/serving/buildBoard';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/theme';
import { TONE_BY_URGENCY } from '@/constants/urgencyTones';
import { useHasHeldLine } from '@/hooks/plans/usePlanStatus';
import type { TableSummary } from '@/hooks/tables/useOpenTables';
import { useFormatMoney } from '@/hooks/useLanguage';

interface OpenTableCardProps {
  table: TableSummary;
  nowMs: number;
  isSelected: boolean;
  onPress: () => void;
}

function getStatus(
  { hasCart, lines, pendingSince }: TableSummary,
  isHeld: boolean,
  nowMs: number,
  t: TFunction,
): { label: string; tone: Tone } {
  if (isHeld) return { label: t('plans.heldBadge'), tone: 'red' };
  if (hasCart) return { label: t('tables.draft'), tone: 'violet' };
  if (lines.some((line) => line.isUnsent)) return { label: t('tables.queued'), tone: 'amber' };
  if (!pendingSince) return { label: t('tables.served'), tone: 'green' };
  const minutes = getWaitingMinutes(pendingSince, nowMs);
  return { label: t('common.minutes', { minutes }), tone: TONE_BY_URGENCY[getUrgency(minutes)] };
}

export function OpenTableCard({ table, nowMs, isSelected, onPress }: OpenTableCardProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatMoney()(table.dueCents);
  const status = getStatus(table, useHasHeldLine(table.lines), nowMs, t);

  return (
    <Tile
      aria-label={`${t('common.table', { tableNo: table.tableNo })}, ${amount}, ${status.label}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row wraps gap="none" justify="space-between">
        <Text variant="amount">{table.tableNo}</Text>
        <Badge {...status} />
      </Row>
      <Text variant="label" weight="semibold" color="muted" maxScale={1.6}>
        {amount}
      </Text>
    </Tile>
  );
}
