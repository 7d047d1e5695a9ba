import { amountCentsSchema } from '@wimpel/domain/common/schemas';
import { amountTextSchema } from '@wimpel/domain/money/amountTextSchema';
import { countTextSchema } from '@wimpel/domain/money/countTextSchema';
import { denominationCountSchema, DENOMINATIONS_CENTS, sumDenominations } from '@wimpel/domain/money/denominations';
import { createShiftClosing, type CashCount } from '@wimpel/domain/shifts/createShiftClosing';
import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCommit } from '@/hooks/festival/useCommit';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { getClub, getFestival } from '@/utils/settingSelectors';

const denominationFieldSchema = denominationCountSchema.extend({ count: z.string() });

const closingFormSchema = z
  .discriminatedUnion('mode', [
    z.object({
      mode: z.literal('sum'),
      countedCents: amountTextSchema.pipe(amountCentsSchema),
      counts: z.array(denominationFieldSchema),
    }),
    z.object({
      mode: z.literal('denominations'),
      countedCents: z.string(),
      counts: z.array(
        denominationFieldSchema.extend({
          count: countTextSchema.transform((count) => count ?? 0).pipe(denominationCountSchema.shape.count),
        }),
      ),
    }),
  ])
  .transform((values): CashCount =>
    values.mode === 'sum'
      ? { countedCents: values.countedCents, denominationCounts: [] }
      : { countedCents: sumDenominations(values.counts), denominationCounts: values.counts },
  );

export type ClosingForm = SchemaForm<z.input<typeof closingFormSchema>, CashCount>;

/** `countedCents` is `null` until the input is a valid count. */
export function useClosingForm(
  summary: ShiftSummary,
  onClosed: () => void,
): { form: ClosingForm; countedCents: number | null } {
  const commit = useCommit();
  const actionId = useNewId();
  const form = useSchemaForm({
    schema: closingFormSchema,
    defaultValues: {
      mode: 'sum',
      countedCents: '',
      counts: DENOMINATIONS_CENTS.map((valueCents) => ({ valueCents, count: '' })),
    },
    onSubmit: (count) =>
      commit((context) => {
        const { settings } = context;
        return [
          createShiftClosing({ ...count, summary, club: getClub(settings), festival: getFestival(settings) }, context),
        ];
      }, actionId),
    onSuccess: onClosed,
  });
  const values = useWatch({ control: form.control });
  return { form, countedCents: closingFormSchema.safeParse(values).data?.countedCents ?? null };
}
