import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import { calculateRefund, getUnreversedTip } from '@wimpel/domain/receipts/createReversal';
import { getUnreversedQty } from '@wimpel/domain/receipts/reversedQuantities';
import { mapValues } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { QuantityRow } from '@/components/ui/QuantityRow';
import type { ReceiptDetails } from '@/hooks/receipts/useReceipt';
import { useCanReverse, useReversalForm } from '@/hooks/receipts/useReversalForm';
import { useFormatMoney } from '@/hooks/useLanguage';

function ReversalForm({ receipt, reversals }: ReceiptDetails): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const form = useReversalForm({ receipt, reversals }, lineId, (reversal) =>
    router.replace(`/receipt/${reversal.id}?isNew=true`),
  );
  const values = form.watch();

  const getMaxQty = (id: string): number => getUnreversedQty(receipt, id, reversals);
  const qtyByLineId = mapValues(values.qtyByLineId, (qty, id) => Math.min(qty, getMaxQty(id)));
  const lines = receipt.lines.filter((line) => getMaxQty(line.lineId) > 0);
  const tipCents = getUnreversedTip(receipt, reversals);
  const refundCents = calculateRefund({ ...values, qtyByLineId, original: receipt, relatedReceipts: reversals });
  const isDisabled = !Object.values(qtyByLineId).some((qty) => qty > 0);
  if (lines.length === 0)
    return (
      <EmptyState
        icon="arrow-undo"
        tone="gray"
        title={t('receipts.fullyReversed')}
        message={t('errors.alreadyReversed')}
      />
    );

  return (
    <FormBody
      form={form}
      submitButton={{
        variant: 'danger',
        label: t('receipts.reverseAndRefund', { amount: formatMoney(refundCents) }),
        isDisabled,
      }}
    >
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
      </ListCard>
      <Card>
        <ReasonField control={form.control} name="reason" presets={t('bill.cancelReasons', { returnObjects: true })} />
      </Card>
      <ListCard>
        <SwitchField
          control={form.control}
          name="cancelsLines"
          title={t('receipts.cancelLines')}
          subtitle={t('receipts.cancelLinesHint')}
        />
        {tipCents > 0 && (
          <SwitchField
            control={form.control}
            name="refundsTip"
            title={t('receipts.refundTip', { amount: formatMoney(tipCents) })}
          />
        )}
      </ListCard>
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
