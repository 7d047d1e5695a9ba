import { getRegisterCode } from '@wimpel/domain/registers/registerState';
import type { ShiftListItem } from '@wimpel/domain/shifts/shiftSummary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useFormatMoney } from '@/hooks/useLanguage';
import { describeDifference } from './describeDifference';

export function ShiftRow({ shift }: { shift: ShiftListItem }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const formatMoment = useFormatMoment();
  const getUserName = useGetUserName();
  const { closedAt, countedCents, expectedCents, lastContactAt, lateMovementCount } = shift;
  const start = formatMoment(shift.openedAt);
  const period = closedAt ? `${start} – ${formatMoment(closedAt)}` : t('cash.since', { time: start });
  const contact = lastContactAt ? t('cash.lastContact', { time: formatMoment(lastContactAt) }) : t('cash.noContact');

  return (
    <ListRow
      title={getUserName(shift.userId)}
      subtitle={`${getRegisterCode(shift.registerId)} · ${period}`}
      leading={<IconCircle icon={closedAt ? 'lock-closed' : 'wallet'} tone={closedAt ? 'gray' : 'green'} />}
      trailing={
        <Text variant="heading" maxScale={1.6}>
          {formatMoney(expectedCents)}
        </Text>
      }
      footnote={
        <>
          {countedCents === null ? (
            <Badge tone="gray" label={contact} />
          ) : (
            <Badge {...describeDifference(countedCents - expectedCents, t, formatMoney)} />
          )}
          {lateMovementCount > 0 && <Badge tone="blue" label={t('cash.lateBadge', { total: lateMovementCount })} />}
        </>
      }
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
