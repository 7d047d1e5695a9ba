import { calculateDepositOutstanding } from '@wimpel/domain/receipts/depositReturns';
import type { ShiftListItem } from '@wimpel/domain/shifts/shiftSummary';
import { partition, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalRow } from '@/components/receipts/ReceiptRows';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useShiftList } from '@/hooks/cash/useShift';
import { useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useGroupByBusinessDay } from '@/hooks/history/useGroupByBusinessDay';
import { useFormatMoney } from '@/hooks/useLanguage';
import { ShiftRow } from './ShiftRow';

function ShiftList({ shifts }: { shifts: ShiftListItem[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const groupByDay = useGroupByBusinessDay();
  const hasDeposit = useFestival().modules.deposit;
  const depositCents = useFestivalView(calculateDepositOutstanding);
  const [openShifts, closedShifts] = partition(shifts, (shift) => shift.closedAt === null);
  if (shifts.length === 0)
    return <EmptyState icon="people" title={t('cash.noShifts')} message={t('cash.noShiftsHint')} />;

  return (
    <SectionListBody
      sections={[
        { key: 'open', title: t('cash.openShifts'), items: openShifts },
        ...groupByDay(closedShifts, (shift) => shift.openedAt),
      ]}
      getKey={(shift) => shift.id}
      renderRow={(shift) => <ShiftRow shift={shift} />}
      header={
        <Card>
          <TotalRow
            label={t('cash.inOpenPurses')}
            amount={formatMoney(sumBy(openShifts, (shift) => shift.expectedCents))}
          />
          {hasDeposit && <LeaderRow label={t('cash.depositOutstanding')} amount={formatMoney(depositCents)} />}
        </Card>
      }
    />
  );
}

export function ShiftListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShiftList();
  return (
    <FestivalScreen title={t('cash.allShifts')} subtitle={useFestival().name}>
      <QueryBody query={query}>{(shifts) => <ShiftList shifts={shifts} />}</QueryBody>
    </FestivalScreen>
  );
}
