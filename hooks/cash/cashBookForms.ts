import { RuleError } from '@wimpel/domain/common/RuleError';
import {
  cashBookInputSchema,
  createCashBookEntry,
  createCounterEntry,
  type CashBookInput,
} from '@wimpel/domain/shifts/cashBook';
import { cashBookEntrySchema } from '@wimpel/domain/shifts/shiftRecords';
import { partition } from 'es-toolkit';
import type { z } from 'zod';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useCommit } from '@/hooks/festival/useCommit';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { findOwnCashBookEntries } from '@/services/history/ownHistory';

const correctionFormSchema = cashBookEntrySchema.pick({ reason: true });

type CorrectionValues = z.infer<typeof correctionFormSchema>;

export function useCashBookForm(onBooked: () => void): SchemaForm<z.input<typeof cashBookInputSchema>, CashBookInput> {
  const commit = useCommit();
  const actionId = useNewId();
  return useSchemaForm({
    schema: cashBookInputSchema,
    defaultValues: { direction: 'out', kind: 'safeTransfer', amountCents: '', reason: '' },
    onSubmit: (input) => commit((context) => createCashBookEntry(input, context), actionId),
    onSuccess: onBooked,
  });
}

/** `entryId` names a cash book entry that this device wrote. */
export function useCorrectionForm(
  entryId: string,
  onBooked: () => void,
): SchemaForm<CorrectionValues, CorrectionValues> {
  const { replica } = useFestivalContext();
  const commit = useCommit();
  return useSchemaForm({
    schema: correctionFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      const [[entry], laterEntries] = partition(
        await findOwnCashBookEntries(replica, entryId),
        ({ id }) => id === entryId,
      );
      if (!entry) throw new RuleError('invalidInput', `cash book entry ${entryId} is not in this device's log`);
      await commit((context) => createCounterEntry({ entry, laterEntries, reason }, context));
    },
    onSuccess: onBooked,
  });
}
