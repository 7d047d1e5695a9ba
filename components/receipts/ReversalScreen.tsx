import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import { getUnreversedTip } from '@wimpel/domain/receipts/createReversal';
import { sumDepositReturns } from '@wimpel/domain/receipts/receiptContent';
import type { ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import {
  getUnreversedDepositReturns,
  getUnreversedQty,
  isReversible,
} from '@wimpel/domain/receipts/reversedQuantities';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QuantityRow } from '@/components/ui/QuantityRow';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { useCanReverse, useReversalForm } from '@/hooks/receipts/useReversalForm';
import { useFormatMoney } from '@/hooks/useLanguage';
import { readReversalPreset } from './reversalLinks';

function ReversalForm(details: ReceiptDetails): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { receipt, reversals } = details;
  const preset = readReversalPreset(useLocalSearchParams(), receipt, t);
  const { form, qtyByLineId, refundCents, hasSelection } = useReversalForm(details, preset, (reversal) =>
    router.replace(`/receipt/${reversal.id}?isNew=true`),
  );
  const getMaxQty = (id: string): number => getUnreversedQty(receipt, id, reversals);
  const lines = receipt.lines.filter((line) => getMaxQty(line.lineId) > 0);
  const tipCents = getUnreversedTip(receipt, reversals);
  const depositCents = sumDepositReturns(getUnreversedDepositReturns(receipt, reversals));
  const isRefund = preset.cancelsLines === false;
  const canCancelLines = lines.length > 0 && !isRefund;
  const label = t(refundCents < 0 ? 'receipts.reverseAndTake' : 'receipts.reverseAndRefund', {
    amount: formatMoney(Math.abs(refundCents)),
  });

  if (!isReversible(receipt, reversals))
    return (
      <EmptyState
        icon="arrow-undo"
        tone="gray"
        title={t('receipts.fullyReversed')}
        message={t('errors.alreadyReversed')}
      />
    );

  return (
    <FormBody form={form} submitButton={{ variant: 'danger', label, isDisabled: !hasSelection }}>
      {isRefund && <Notice tone="blue" message={t('receipts.refundHint')} />}
      <ListCard>
        {lines.map((line) => (
          <QuantityRow
            key={line.lineId}
            name={line.name}
            amount={formatMoney(calculateLineTotal(line, 1))}
            value={qtyByLineId[line.lineId] ?? 0}
            max={getMaxQty(line.lineId)}
            onChange={(qty) => form.setValue('qtyByLineId', { ...qtyByLineId, [line.lineId]: qty })}
          />
        ))}
        {depositCents > 0 && (
          <QuantityRow
            name={t('payment.depositReturn')}
            amount={formatMoney(-depositCents)}
            value={form.watch('reversesDepositReturns') ? 1 : 0}
            max={1}
            onChange={(value) => form.setValue('reversesDepositReturns', value > 0)}
          />
        )}
      </ListCard>
      <Card>
        <ReasonField control={form.control} name="reason" presets={t('bill.cancelReasons', { returnObjects: true })} />
      </Card>
      {(canCancelLines || tipCents > 0) && (
        <ListCard>
          {canCancelLines && (
            <SwitchField
              control={form.control}
              name="cancelsLines"
              title={t('receipts.cancelLines')}
              subtitle={t('receipts.cancelLinesHint')}
            />
          )}
          {tipCents > 0 && (
            <SwitchField
              control={form.control}
              name="refundsTip"
              title={t('receipts.refundTip', { amount: formatMoney(tipCents) })}
            />
          )}
        </ListCard>
      )}
    </FormBody>
  );
}

export function ReversalScreen(details: ReceiptDetails): ReactElement {
  const { t } = useTranslation();
  const canReverse = useCanReverse(details.receipt);
  return (
    <FestivalScreen title={t('receipts.reverseTitle', { number: details.receipt.number })}>
      {canReverse ? (
        <ReversalForm {...details} />
      ) : (
        <EmptyState
          icon="lock-closed"
          tone="gray"
          title={t('receipts.askCashier')}
          message={t('receipts.askCashierHint')}
        />
      )}
    </FestivalScreen>
  );
}
