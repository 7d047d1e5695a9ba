import { reasonSchema } from '@wimpel/domain/common/schemas';
import { calculateRefund, createReversal, type ReversalInput } from '@wimpel/domain/receipts/createReversal';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import { getUnreversedDepositReturns, getUnreversedQty } from '@wimpel/domain/receipts/reversedQuantities';
import { getReversalPermission } from '@wimpel/domain/sync/getRecordRequirements';
import { filterRecords, type Stamped } from '@wimpel/domain/sync/records';
import { mapValues, sum } from 'es-toolkit';
import { z } from 'zod';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useCommit } from '@/hooks/festival/useCommit';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';

const reversalFormSchema = z.object({
  qtyByLineId: z.record(z.string(), z.int().min(0)),
  reason: reasonSchema,
  cancelsLines: z.boolean(),
  refundsTip: z.boolean(),
  reversesDepositReturns: z.boolean(),
});

export type ReversalValues = z.infer<typeof reversalFormSchema>;

interface ReversalState {
  form: SchemaForm<ReversalValues, ReversalValues>;
  /** The selected quantities, without units that another reversal has taken in the meantime. */
  qtyByLineId: Record<string, number>;
  /** Negative if the guest hands back returned deposit. */
  refundCents: number;
  hasSelection: boolean;
}

export function useCanReverse(receipt: Stamped<Receipt>): boolean {
  const { userId } = useFestivalContext();
  const shiftId = useFestivalView((view) => view.register.openShift?.id);
  return usePermission(getReversalPermission(receipt, { authorId: userId, shiftId }));
}

/** Starts with the whole receipt selected, except for the tip. `presetValues` overrides that. */
export function useReversalForm(
  { receipt, reversals, overpaidQtyByLineId }: ReceiptDetails,
  presetValues: Partial<ReversalValues>,
  onReversed: (reversal: Receipt) => void,
): ReversalState {
  const commit = useCommit();
  const actionId = useNewId();
  const maxQtyByLineId = Object.fromEntries(
    receipt.lines.map(({ lineId }) => [lineId, getUnreversedQty(receipt, lineId, reversals)]),
  );

  const buildInput = (values: ReversalValues): ReversalInput => ({
    ...values,
    original: receipt,
    relatedReceipts: reversals,
    overpaidQtyByLineId,
    qtyByLineId: mapValues(maxQtyByLineId, (maxQty, lineId) => Math.min(values.qtyByLineId[lineId] ?? 0, maxQty)),
    reversesDepositReturns: values.reversesDepositReturns && getUnreversedDepositReturns(receipt, reversals).length > 0,
  });

  const form = useSchemaForm({
    schema: reversalFormSchema,
    defaultValues: {
      qtyByLineId: maxQtyByLineId,
      reason: '',
      cancelsLines: true,
      refundsTip: false,
      reversesDepositReturns: true,
      ...presetValues,
    },
    async onSubmit(values) {
      const records = await commit((context) => createReversal(buildInput(values), context), actionId);
      const [reversal] = filterRecords(records, 'receipt');
      if (reversal) onReversed(reversal);
    },
  });

  const input = buildInput(form.watch());
  const hasSelection = input.reversesDepositReturns || sum(Object.values(input.qtyByLineId)) > 0;
  return { form, qtyByLineId: input.qtyByLineId, refundCents: calculateRefund(input), hasSelection };
}
