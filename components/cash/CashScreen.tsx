import { createShiftOpening, getRegisterCode } from '@wimpel/domain/registers/registerState';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestOrdersLink } from '@/components/guests/GuestOrdersLink';
import { RecentHistory } from '@/components/history/RecentHistory';
import { AmountSheet } from '@/components/payment/AmountSheet';
import { LinkRow } from '@/components/shell/LinkRow';
import { TabScreen } from '@/components/shell/TabScreen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCommit } from '@/hooks/festival/useCommit';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useReviewItems } from '@/hooks/review/useReviewItems';
import { useAction } from '@/hooks/useAction';
import { CashActions } from './CashActions';
import { PurseCard } from './PurseCard';

function NoShiftCard(): ReactElement {
  const { t } = useTranslation();
  const lastShift = useFestivalView((view) => view.register.lastShift);
  const wasClosedRemotely = useFestivalView((view) => view.totals.remotelyClosedShiftIds.includes(lastShift?.id ?? ''));
  return (
    <>
      {wasClosedRemotely && <Notice tone="amber" message={t('cash.closedRemotely')} />}
      <EmptyCard icon="wallet" title={t('cash.noShift')} message={t('cash.noShiftHint')} />
      {lastShift && (
        <ListCard>
          <LinkRow title={t('cash.lastReport')} icon="document-text" tone="blue" href={`/shifts/${lastShift.id}`} />
        </ListCard>
      )}
    </>
  );
}

function LeadLinks(): ReactElement {
  const { t } = useTranslation();
  const reviewCount = useReviewItems().data?.length ?? 0;
  return (
    <ListCard>
      <LinkRow title={t('cash.allShifts')} icon="people" tone="blue" href="/shifts" />
      <ListRow
        title={t('review.title')}
        leading={<IconCircle icon="flag" tone={reviewCount > 0 ? 'red' : 'gray'} />}
        trailing={reviewCount > 0 && <Badge tone="red" label={t('review.openCount', { total: reviewCount })} />}
        onPress={() => router.navigate('/review')}
      />
    </ListCard>
  );
}

export function CashScreen(): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit();
  const registerId = useFestivalView((view) => view.registerId);
  const summary = summarizeOpenShift(useFestivalView((view) => view.register));
  const isLead = usePermission('manageCash');
  const [isOpening, setIsOpening] = useState(false);
  const openShift = useAction((floatCents: number) => commit((context) => [createShiftOpening(floatCents, context)]));

  return (
    <TabScreen title={t('cash.title')} subtitle={t('cash.register', { code: getRegisterCode(registerId) })}>
      <ScrollBody
        footer={!summary && <Button icon="lock-open" label={t('cash.openShift')} onPress={() => setIsOpening(true)} />}
      >
        {isLead && <GuestOrdersLink />}
        {summary ? <PurseCard summary={summary} /> : <NoShiftCard />}
        <CashActions shiftId={summary?.shift.id} />
        {isLead && <LeadLinks />}
        <RecentHistory />
      </ScrollBody>
      {isOpening && (
        <AmountSheet
          title={t('cash.float')}
          confirmLabel={t('cash.openShift')}
          getFeedback={() => ({ isValid: true, message: t('cash.floatHint') })}
          onConfirm={openShift}
          onClose={() => setIsOpening(false)}
        />
      )}
    </TabScreen>
  );
}
