import type { ArticleFact, ArticleSums, TotalFact, TotalSums, WaitFact } from '@wimpel/domain/reports/measures';
import type { FestivalColumns } from '../database/tables';

export interface ReportTables {
  reportTotals: FestivalColumns & TotalFact['key'] & TotalSums;
  reportArticles: FestivalColumns & ArticleFact['key'] & ArticleSums;
  reportWaits: FestivalColumns & WaitFact['key'] & { lineCount: number };
}
