import { reasonSchema } from '@wimpel/domain/common/schemas';
import { createReversal } from '@wimpel/domain/receipts/createReversal';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import { getUnreversedQty } from '@wimpel/domain/receipts/reversedQuantities';
import { getReversalPermission } from '@wimpel/domain/sync/getRecordRequirements';
import { filterRecords, type Stamped } from '@wimpel/domain/sync/records';
import { z } from 'zod';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useCommit } from '@/hooks/festival/useCommit';
import { useFestivalView, usePermission } from '@/hooks/festival/useFestivalView';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import type { ReceiptDetails } from './useReceipt';

const reversalFormSchema = z.object({
  qtyByLineId: z.record(z.string(), z.int().min(0)),
  reason: reasonSchema,
  cancelsLines: z.boolean(),
  refundsTip: z.boolean(),
});

type ReversalValues = z.infer<typeof reversalFormSchema>;

export function useCanReverse(receipt: Stamped<Receipt>): boolean {
  const { userId } = useFestivalContext();
  const shiftId = useFestivalView((view) => view.register.openShift?.id);
  return usePermission(getReversalPermission(receipt, { authorId: userId, shiftId }));
}

/** Starts with the line `lineId` selected, or with all lines if it is undefined. */
export function useReversalForm(
  { receipt, reversals }: ReceiptDetails,
  lineId: string | undefined,
  onReversed: (reversal: Receipt) => void,
): SchemaForm<ReversalValues, ReversalValues> {
  const commit = useCommit();
  const actionId = useNewId();
  const selectedLines = receipt.lines.filter((line) => lineId === undefined || line.lineId === lineId);

  return useSchemaForm({
    schema: reversalFormSchema,
    defaultValues: {
      qtyByLineId: Object.fromEntries(
        selectedLines.map((line) => [line.lineId, getUnreversedQty(receipt, line.lineId, reversals)]),
      ),
      reason: '',
      cancelsLines: true,
      refundsTip: false,
    },
    async onSubmit(values) {
      const records = await commit(
        (context) => createReversal({ ...values, original: receipt, relatedReceipts: reversals }, context),
        actionId,
      );
      const [reversal] = filterRecords(records, 'receipt');
      if (reversal) onReversed(reversal);
    },
  });
}
