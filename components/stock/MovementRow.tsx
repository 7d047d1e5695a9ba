import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import type { StockUnit } from '@wimpel/domain/stock/quantity';
import type { BookedMovement, MovementKind } from '@wimpel/domain/stock/stockMovement';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useFormatQuantity } from '@/hooks/stock/useStock';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';

const APPEARANCE_BY_KIND: Record<MovementKind, { icon: IconName; tone: Tone; sign: string }> = {
  purchase: { icon: 'cart', tone: 'green', sign: '+' },
  count: { icon: 'clipboard', tone: 'blue', sign: '' },
  waste: { icon: 'trash', tone: 'red', sign: '−' },
};

export function MovementRow({ movement, unit }: { movement: BookedMovement; unit: StockUnit }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { icon, tone, sign } = APPEARANCE_BY_KIND[movement.kind];
  const time = formatDateTime(movement.createdAt, useClub().timeZone, useLanguage());
  const authorName = useGetUserName()(movement.authorId);
  const quantity = useFormatQuantity()(movement.qtyMilli, unit);

  return (
    <ListRow
      title={t(`stock.kinds.${movement.kind}`)}
      subtitle={compact([time, authorName, movement.note]).join(' · ')}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="strong" color={tone}>{`${sign}${quantity}`}</Text>
          {movement.costCents !== null && (
            <Text variant="caption" color="muted">
              {formatMoney(movement.costCents)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
