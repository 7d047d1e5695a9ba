import type { Operation } from '../sync/operation';
import type { ImmutableRecord } from '../sync/records';
import type { MovementKind } from './stockMovement';

export interface StockLevel {
  /** The last count plus everything that happened after it. Negative if oversold. */
  qtyMilli: number;
  countedAt: string | null;
  /** False until the first purchase or count, so that an ingredient kept only for its cost never runs out. */
  isTracked: boolean;
}

/** By ingredient id. */
export type StockLevels = Record<string, StockLevel>;

export interface StockChange {
  ingredientId: string;
  /** `saleReversal` withdraws a `sale` with the same `createdAt`. */
  kind: MovementKind | 'sale' | 'saleReversal';
  qtyMilli: number;
  createdAt: string;
}

export const INITIAL_STOCK_LEVEL: StockLevel = { qtyMilli: 0, countedAt: null, isTracked: false };

function applyStockChange(level: StockLevel, { kind, qtyMilli, createdAt }: StockChange): StockLevel {
  // The count already includes what happened before it, however late that arrives.
  if (level.countedAt !== null && createdAt <= level.countedAt) return level;
  switch (kind) {
    case 'count':
      return { qtyMilli, countedAt: createdAt, isTracked: true };
    case 'purchase':
      return { ...level, qtyMilli: level.qtyMilli + qtyMilli, isTracked: true };
    case 'saleReversal':
      return { ...level, qtyMilli: level.qtyMilli + qtyMilli };
    case 'sale':
    case 'waste':
      return { ...level, qtyMilli: level.qtyMilli - qtyMilli };
  }
}

/** A count replaces the level, so it must precede the changes that happened after it. All others commute. */
export function applyStockChanges(levels: StockLevels, changes: StockChange[]): StockLevels {
  if (changes.length === 0) return levels;
  const result = { ...levels };
  for (const change of changes) {
    result[change.ingredientId] = applyStockChange(result[change.ingredientId] ?? INITIAL_STOCK_LEVEL, change);
  }
  return result;
}

function listRecordChanges(record: ImmutableRecord, createdAt: string): StockChange[] {
  if (record.type === 'stockMovement') return [{ ...record, createdAt }];
  if (record.type !== 'order') return [];
  return record.lines.flatMap(({ qty, recipeLines }) =>
    recipeLines.map(({ ingredientId, qtyMilli }): StockChange => ({
      ingredientId,
      kind: 'sale',
      qtyMilli: qty * qtyMilli,
      createdAt,
    })),
  );
}

/** Adds a device's queued orders and movements to the levels of its last pull. */
export function applyQueueToStock(levels: StockLevels, queue: Operation[]): StockLevels {
  const changes = queue.flatMap(({ records, createdAt }) =>
    records.flatMap((record) => listRecordChanges(record, createdAt)),
  );
  return applyStockChanges(levels, changes);
}
