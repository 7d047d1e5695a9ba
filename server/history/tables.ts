import type { HistoryEntry } from '@wimpel/domain/history/historyEntry';
import type { FestivalColumns } from '../database/tables';

export interface HistoryTables {
  historyEntries: FestivalColumns & HistoryEntry;
}
