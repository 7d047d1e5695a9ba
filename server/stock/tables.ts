import type { StockUsage } from '@wimpel/domain/stock/listStockUsages';
import type { StockLevel } from '@wimpel/domain/stock/stockLevels';
import type { BookedMovement } from '@wimpel/domain/stock/stockMovement';
import type { FestivalColumns } from '../database/tables';

export const MOVEMENT_FIELDS = [
  'id',
  'ingredientId',
  'kind',
  'qtyMilli',
  'costCents',
  'note',
  'authorId',
  'createdAt',
] as const satisfies (keyof BookedMovement)[];

export interface StockTables {
  stockMovements: FestivalColumns & BookedMovement;
  stockUsages: FestivalColumns & StockUsage;
  stockLevels: StockLevel & { clubId: string; ingredientId: string };
}
