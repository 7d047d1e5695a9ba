import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { idSchema, noteSchema, timestampSchema } from '../common/schemas';
import type { PackCost } from './stockSettings';

/** A purchase adds `qtyMilli`, waste removes it, and a count replaces the stock with it. */
export const stockMovementSchema = z.object({
  type: z.literal('stockMovement'),
  id: idSchema,
  ingredientId: idSchema,
  kind: z.enum(['purchase', 'count', 'waste']),
  qtyMilli: z
    .int()
    .min(0)
    .max(LIMITS.quantity * LIMITS.qtyMilli),
  /** What a whole purchase cost. `null` for the other kinds. */
  costCents: z
    .int()
    .min(0)
    .max(LIMITS.quantity * LIMITS.priceCents)
    .nullable(),
  note: noteSchema,
});

/** Names the last movement of the previous page. */
export const movementCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema }).partial();

export type StockMovement = z.infer<typeof stockMovementSchema>;
export type MovementKind = StockMovement['kind'];
export type MovementDraft = Pick<StockMovement, 'kind' | 'qtyMilli'> &
  Partial<Pick<StockMovement, 'costCents' | 'note'>>;
export type MovementCursor = z.infer<typeof movementCursorSchema>;

export interface BookedMovement extends Omit<StockMovement, 'type'> {
  authorId: string | null;
  createdAt: string;
}

export interface MovementPage {
  /** Newest first. */
  movements: BookedMovement[];
  nextCursor: MovementCursor | null;
}

export function createPurchaseDraft(packCount: number, pack: PackCost): MovementDraft & { costCents: number } {
  return { kind: 'purchase', qtyMilli: packCount * pack.packQtyMilli, costCents: packCount * pack.packCostCents };
}

export function createStockMovement(id: string, ingredientId: string, draft: MovementDraft): StockMovement {
  return { type: 'stockMovement', id, ingredientId, costCents: null, note: null, ...draft };
}
