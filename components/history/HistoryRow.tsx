import { formatTime } from '@wimpel/domain/formatting/formatDates';
import type { HistoryEntry, HistoryKind } from '@wimpel/domain/history/historyEntry';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useClub, useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useFormatMoney } from '@/hooks/useLanguage';
import { formatQuantities } from '@/utils/formatQuantities';

interface Appearance {
  icon: IconName;
  tone: Tone;
  /** The amount entered or left a purse, so it is shown with its sign. */
  movesCash?: boolean;
}

const APPEARANCE_BY_KIND: Record<HistoryKind, Appearance> = {
  order: { icon: 'restaurant', tone: 'blue' },
  lineReplacement: { icon: 'create', tone: 'blue' },
  receipt: { icon: 'receipt', tone: 'green', movesCash: true },
  depositReturn: { icon: 'refresh', tone: 'sky', movesCash: true },
  reversal: { icon: 'arrow-undo', tone: 'red', movesCash: true },
  cancellation: { icon: 'close-circle', tone: 'red' },
  writeOff: { icon: 'remove-circle', tone: 'amber' },
  cashIn: { icon: 'arrow-down', tone: 'violet', movesCash: true },
  cashOut: { icon: 'arrow-up', tone: 'violet', movesCash: true },
  counterEntry: { icon: 'swap-vertical', tone: 'violet', movesCash: true },
  shiftOpening: { icon: 'lock-open', tone: 'amber', movesCash: true },
  shiftClosing: { icon: 'lock-closed', tone: 'amber' },
};

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Adds the author and the items. */
  isDetailed?: boolean;
  onCorrect: (entry: HistoryEntry) => void;
}

export function HistoryRow({ entry, isDetailed, onCorrect }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const getUserName = useGetUserName();
  const { timeZone } = useClub();
  const isOwn = useFestivalView((view) => view.registerId === entry.registerId);
  const canCorrect = usePermission('manageCash') && isOwn;
  const { kind, tableNo, amountCents, receiptNumber } = entry;
  const { icon, tone, movesCash } = APPEARANCE_BY_KIND[kind];
  const cashColor = (amountCents ?? 0) > 0 ? 'green' : 'text';

  const origin = compact([
    formatTime(entry.createdAt, timeZone),
    receiptNumber !== null && t('receipts.numbered', { number: receiptNumber }),
    isDetailed && getUserName(entry.authorId),
  ]);

  function getAction(): (() => void) | undefined {
    if (receiptNumber !== null) return () => router.navigate(`/receipt/${entry.id}`);
    if (kind === 'shiftOpening' || kind === 'shiftClosing') return () => router.navigate(`/shifts/${entry.shiftId}`);
    return canCorrect && (kind === 'cashIn' || kind === 'cashOut') ? () => onCorrect(entry) : undefined;
  }

  return (
    <ListRow
      role="button"
      title={compact([t(`history.kinds.${kind}`), tableNo !== null && t('common.table', { tableNo })]).join(' · ')}
      subtitle={compact([origin.join(' · '), isDetailed && formatQuantities(entry.items), entry.reason]).join('\n')}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={
        amountCents !== null && (
          <Text variant={movesCash ? 'strong' : 'body'} color={movesCash ? cashColor : 'muted'} maxScale={1.6}>
            {formatMoney(amountCents, { isSigned: movesCash })}
          </Text>
        )
      }
      onPress={getAction()}
    />
  );
}
