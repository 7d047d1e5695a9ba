import type { FestivalColumns } from '../database/tables';

interface ShiftRow extends FestivalColumns {
  id: string;
  registerId: string;
  userId: string | null;
  openedAt: string;
  floatCents: number;
}

export interface ShiftTables {
  shifts: ShiftRow;
}
