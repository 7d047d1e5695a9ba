import { isLineDue } from '@wimpel/domain/orders/tables';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeductionSheet, type DeductionKind } from '@/components/payment/DeductionSheet';
import { Deductions } from '@/components/payment/Deductions';
import { PaymentLayout } from '@/components/payment/PaymentLayout';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import type { TableProps } from '@/components/tables/TableRoute';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { EmptyCard } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useBillPayment } from '@/hooks/bill/useBillPayment';
import { useTableLines } from '@/hooks/tables/useTableLines';
import { useLayout } from '@/hooks/useLayout';
import { BillDialogs, type BillDialog } from './BillDialogs';
import { DueLines } from './DueLines';
import { SettledLines } from './SettledLines';

/** A busy stand sells everything on one table number. Its older lines are in the history. */
const MAX_PAID_LINES = 30;

export function BillScreen({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const lines = useTableLines(tableNo);
  const dueLines = lines.filter(isLineDue);
  const { selection, payment } = useBillPayment(tableNo, dueLines);
  const { selections } = selection;
  const [dialog, setDialog] = useState<BillDialog | null>(null);
  const [deductionKind, setDeductionKind] = useState<DeductionKind | null>(null);
  const openItemCount = sumBy(dueLines, (line) => line.unpaidQty);
  const openOrderScreen = (): void => router.replace(`/table/${tableNo}`);

  const settledLines = (
    <>
      <SettledLines
        title={t('bill.noCharge')}
        entries={lines
          .filter((line) => line.unpaidQty > 0 && !isLineDue(line))
          .map((line) => ({ line, qty: line.unpaidQty }))}
        onOpenActions={(line) => setDialog({ kind: 'lineActions', line })}
      />
      <SettledLines
        title={t('bill.recentlyPaid')}
        entries={lines
          .filter((line) => line.paidQty > 0)
          .slice(-MAX_PAID_LINES)
          .map((line) => ({ line, qty: line.paidQty }))}
        onOpenActions={(line) => setDialog({ kind: 'paidLineActions', line })}
      />
    </>
  );
  const actions = (
    <>
      <IconButton icon="add" label={t('bill.orderMore')} onPress={openOrderScreen} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('bill.selectedItems')}
        isDisabled={selections.length === 0}
        onPress={() => setDialog({ kind: 'selectionActions', selections })}
      />
    </>
  );

  return (
    <FestivalScreen
      title={t(isNarrow ? 'common.table' : 'bill.title', { tableNo })}
      subtitle={openItemCount > 0 ? t('bill.itemsOpen', { count: openItemCount }) : t('tables.nothingOpen')}
      actions={actions}
    >
      {dueLines.length > 0 ? (
        <PaymentLayout payment={payment}>
          <DueLines
            lines={dueLines}
            selection={selection}
            onOpenActions={(line) => setDialog({ kind: 'lineActions', line })}
          />
          <Deductions payment={payment} onAdd={setDeductionKind} />
          {settledLines}
        </PaymentLayout>
      ) : (
        <ScrollBody
          footer={
            <DoubleTapGuard>
              <Button label={t('tables.order')} trailingIcon="arrow-forward" onPress={openOrderScreen} />
            </DoubleTapGuard>
          }
        >
          <EmptyCard
            icon="checkmark-done"
            tone="green"
            title={t('bill.nothingToPay')}
            message={t('bill.nothingToPayHint')}
          />
          {settledLines}
        </ScrollBody>
      )}
      {dialog && <BillDialogs key={dialog.kind} dialog={dialog} onChange={setDialog} />}
      {deductionKind && (
        <DeductionSheet kind={deductionKind} payment={payment} onClose={() => setDeductionKind(null)} />
      )}
    </FestivalScreen>
  );
}
