import { z } from 'zod';
import { idSchema, tableNoSchema } from '../common/schemas';
import type { RecordStamp } from '../sync/records';

export const HISTORY_PAGE_SIZE = 50;

export const historyTypeSchema = z.enum(['order', 'receipt', 'reversal', 'cancellation', 'cash']);

export type HistoryType = z.infer<typeof historyTypeSchema>;

/** The filter type that each kind of entry belongs to. */
export const HISTORY_TYPE_BY_KIND = {
  order: 'order',
  lineReplacement: 'order',
  receipt: 'receipt',
  depositReturn: 'receipt',
  reversal: 'reversal',
  cancellation: 'cancellation',
  writeOff: 'cancellation',
  cashIn: 'cash',
  cashOut: 'cash',
  counterEntry: 'cash',
  shiftOpening: 'cash',
  shiftClosing: 'cash',
} as const satisfies Record<string, HistoryType>;

export type HistoryKind = keyof typeof HISTORY_TYPE_BY_KIND;

/** One record as the history lists it. It has the record's `id`. */
export interface HistoryEntry extends Pick<RecordStamp, 'registerId' | 'authorId' | 'createdAt'> {
  id: string;
  type: HistoryType;
  kind: HistoryKind;
  tableNo: number | null;
  /** The cash that moved or was counted, or the value of what was ordered or cancelled. */
  amountCents: number | null;
  receiptNumber: number | null;
  shiftId: string | null;
  items: { name: string; qty: number }[];
  reason: string | null;
}

const historyFilterSchema = z.object({
  type: historyTypeSchema.optional(),
  tableNo: z.coerce.number().pipe(tableNoSchema).optional(),
  authorId: idSchema.optional(),
});

/** `beforeId` is the id of the previous page's last entry. */
export const historyQuerySchema = historyFilterSchema.extend({ beforeId: idSchema.optional() });

export type HistoryFilter = z.infer<typeof historyFilterSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export interface HistoryPage {
  /** Newest first. */
  entries: HistoryEntry[];
  hasMore: boolean;
}

export function matchesHistoryFilter(entry: HistoryEntry, filter: HistoryFilter): boolean {
  return historyFilterSchema
    .keyof()
    .options.every((field) => filter[field] === undefined || filter[field] === entry[field]);
}
