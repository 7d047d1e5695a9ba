import { z } from 'zod';
import { RuleError } from '../common/RuleError';
import { amountCentsSchema, reasonSchema } from '../common/schemas';
import { amountTextSchema } from '../money/amountTextSchema';
import { ensureOpenShift, type RegisterContext } from '../registers/registerState';
import type { ImmutableRecord } from '../sync/records';
import { cashBookKindSchema, type CashBookEntry, type CashBookKind } from './shiftRecords';

export const cashDirectionSchema = z.enum(['out', 'in']);

export type CashDirection = z.infer<typeof cashDirectionSchema>;

export const CASH_BOOK_KINDS: Record<CashDirection, CashBookKind[]> = {
  out: ['safeTransfer', 'purchase', 'tipPayout', 'otherExpense'],
  in: ['safeTransfer', 'otherIncome'],
};

export const cashBookInputSchema = z
  .object({
    direction: cashDirectionSchema,
    kind: cashBookKindSchema,
    amountCents: amountTextSchema.pipe(amountCentsSchema.min(1)),
    reason: reasonSchema,
  })
  .refine(({ direction, kind }) => CASH_BOOK_KINDS[direction].includes(kind), {
    path: ['kind'],
    params: { reason: 'choose' },
  });

export type CashBookInput = z.output<typeof cashBookInputSchema>;

function createRecords(
  fields: Omit<CashBookEntry, 'type' | 'id' | 'shiftId'>,
  context: RegisterContext,
): ImmutableRecord[] {
  const { shiftId, records } = ensureOpenShift(context);
  return [...records, { ...fields, type: 'cashBookEntry', id: context.createId(), shiftId }];
}

export function createCashBookEntry(
  { direction, kind, amountCents, reason }: CashBookInput,
  context: RegisterContext,
): ImmutableRecord[] {
  const signedCents = direction === 'in' ? amountCents : -amountCents;
  return createRecords({ kind, amountCents: signedCents, reason, correctedEntryId: null }, context);
}

/** Returns the records that cancel out `entry`. Throws if one of `laterEntries` already does. */
export function createCounterEntry(
  { entry, laterEntries, reason }: { entry: CashBookEntry; laterEntries: CashBookEntry[]; reason: string },
  context: RegisterContext,
): ImmutableRecord[] {
  if (laterEntries.some(({ correctedEntryId }) => correctedEntryId === entry.id)) {
    throw new RuleError('alreadyCorrected', `cash book entry ${entry.id} has a counter-entry`);
  }
  return createRecords(
    { kind: entry.kind, amountCents: -entry.amountCents, reason, correctedEntryId: entry.id },
    context,
  );
}
