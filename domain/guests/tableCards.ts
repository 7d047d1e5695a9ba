import { z } from 'zod';
import { tableNoSchema } from '../common/schemas';
import { requiredCountTextSchema } from '../money/countTextSchema';

/** A phone renders the whole document in memory. */
const MAX_CARDS_PER_DOCUMENT = 200;

export const tableCardFormatSchema = z.enum(['folded', 'flat']);

export const tableCardsFormSchema = z
  .object({
    firstTableNo: requiredCountTextSchema.pipe(tableNoSchema),
    lastTableNo: requiredCountTextSchema.pipe(tableNoSchema),
    format: tableCardFormatSchema,
  })
  .superRefine(({ firstTableNo, lastTableNo }, context) => {
    const maximum = firstTableNo + MAX_CARDS_PER_DOCUMENT - 1;
    const issue = { path: ['lastTableNo'], origin: 'number', input: lastTableNo };
    if (lastTableNo < firstTableNo) context.addIssue({ ...issue, code: 'too_small', minimum: firstTableNo });
    if (lastTableNo > maximum) context.addIssue({ ...issue, code: 'too_big', maximum });
  });

export type TableCardFormat = z.infer<typeof tableCardFormatSchema>;
export type TableCardsRequest = z.infer<typeof tableCardsFormSchema>;
export type TableCardsValues = z.input<typeof tableCardsFormSchema>;

/** What one card shows, in the preview and in the PDF. */
export interface TableCard {
  festivalName: string;
  clubName: string;
  tableLabel: string;
  tableNo: number;
  /** The content of the QR code, or `null` while guest ordering is off. */
  url: string | null;
  /** Shown below the QR code. */
  instructions: string[];
}
