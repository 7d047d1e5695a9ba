import type { AffectedReceipt, AffectedReceiptsQuery } from '@wimpel/domain/fiscal/signatureReport';
import { formatTime } from '@wimpel/domain/formatting/formatDates';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBody } from '@/components/shell/QueryBody';
import { Badge } from '@/components/ui/Badge';
import { EmptyCard } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useAffectedReceipts } from '@/hooks/fiscal/useSignatureReport';
import { useGroupByBusinessDay } from '@/hooks/history/useGroupByBusinessDay';
import { useFormatMoney } from '@/hooks/useLanguage';
import { APPEARANCE_BY_STATUS } from './SignatureBadge';

interface AffectedReceiptListProps {
  status: AffectedReceiptsQuery['status'];
  receiptCount: number;
  header: ReactNode;
  footer?: ReactNode;
}

function ReceiptRow({ id, receiptNumber, authorId, createdAt, amountCents, signedAt }: AffectedReceipt): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useClub();
  const formatMoney = useFormatMoney();
  const formatMoment = useFormatMoment();
  const getUserName = useGetUserName();
  return (
    <ListRow
      title={t('receipts.numbered', { number: receiptNumber })}
      subtitle={`${formatTime(createdAt, timeZone)} · ${getUserName(authorId)}`}
      leading={<IconCircle {...APPEARANCE_BY_STATUS[signedAt ? 'signedLate' : 'unsigned']} />}
      footnote={signedAt && <Badge tone="gray" label={t('fiscal.signedAt', { time: formatMoment(signedAt) })} />}
      trailing={
        <Text variant="heading" maxScale={1.6}>
          {formatMoney(amountCents ?? 0)}
        </Text>
      }
      onPress={() => router.push(`/receipt/${id}`)}
    />
  );
}

export function AffectedReceiptList({ status, receiptCount, header, footer }: AffectedReceiptListProps): ReactElement {
  const { t } = useTranslation();
  const groupByDay = useGroupByBusinessDay();
  const query = useAffectedReceipts(status, receiptCount);
  const emptyCard = <EmptyCard icon="shield-checkmark" tone="green" title={t(`fiscal.empty.${status}`)} />;
  return (
    <QueryBody query={query}>
      {(receipts) => (
        <SectionListBody
          sections={groupByDay(receipts, (receipt) => receipt.createdAt)}
          getKey={(receipt) => receipt.id}
          renderRow={(receipt) => <ReceiptRow {...receipt} />}
          header={header}
          listEnd={receipts.length === 0 ? emptyCard : query.loadMore && <SkeletonRows rowCount={2} />}
          footer={footer}
          onEndReached={query.loadMore}
        />
      )}
    </QueryBody>
  );
}
