import type { DayFilter } from '@wimpel/domain/reports/reportScope';
import type { SharedFile } from '@/types/adapters';
import type { ReportWording } from '@/types/reportWording';
import { buildOrderLineTable } from '@/utils/reports/buildOrderLineTable';
import type { ApiClient } from '../api/ApiClient';
import { fetchOrderLinePage } from '../api/reportsApi';
import { createCsvFile, formatCsvRows } from './csv';

interface OrderLineExport {
  festivalIds: string[];
  filter: DayFilter;
  scopeName: string;
  onProgress?: (lineCount: number) => void;
}

/** Formats each page as it arrives, so that only the text stays in memory. */
export async function createOrderLineCsv(
  api: ApiClient,
  { festivalIds, filter, scopeName, onProgress }: OrderLineExport,
  wording: ReportWording,
): Promise<SharedFile> {
  const chunks: string[] = [];
  let lineCount = 0;
  for (const festivalId of festivalIds) {
    let afterId: string | undefined;
    do {
      const page = await fetchOrderLinePage(api, festivalId, { ...filter, afterId });
      chunks.push(formatCsvRows(buildOrderLineTable(page, wording).rows));
      lineCount += page.lines.length;
      onProgress?.(lineCount);
      afterId = page.nextAfterId ?? undefined;
    } while (afterId);
  }
  return createCsvFile(buildOrderLineTable({ festivalName: '', lines: [] }, wording), scopeName, chunks.join(''));
}
