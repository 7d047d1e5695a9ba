import { formatDate, formatDateRange } from '@wimpel/domain/formatting/formatDates';
import type { Report } from '@wimpel/domain/reports/report';
import { getDayFilter } from '@wimpel/domain/reports/reportScope';
import type { ReportTable } from '@wimpel/domain/reports/reportTable';
import { useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useAction } from '@/hooks/useAction';
import { createOrderLineCsv } from '@/services/documents/createOrderLineCsv';
import { createReportPdf } from '@/services/documents/createReportPdf';
import { createTableCsv } from '@/services/documents/csv';
import { buildChapters, listCsvTables, type Chapter } from '@/utils/reports/buildChapters';
import type { Reports } from './useReports';
import { useReportWording } from './useReportWording';

export interface ReportExport {
  listTables: (report: Report) => ReportTable[];
  sharePdf: (report: Report) => void;
  shareTable: (table: ReportTable) => void;
  shareOrderLines: (report: Report) => void;
  /** `null` unless order lines are being exported. */
  exportedLineCount: number | null;
}

export function useReportExport({
  scope,
  festival,
  getScopeName,
  comparison,
  costYearsQuery,
  signatures,
}: Reports): ReportExport {
  const { adapters, client } = useAppContext();
  const club = useClub();
  const wording = useReportWording();
  const [exportedLineCount, setExportedLineCount] = useState<number | null>(null);
  const scopeName = getScopeName(scope);

  function getChapters(report: Report): Chapter[] {
    return buildChapters({ report, comparison, costYears: costYearsQuery.data ?? [], signatures }, wording);
  }

  function describeDates(): string | undefined {
    if (scope.kind === 'period') return undefined;
    if (scope.kind === 'day') return formatDate(scope.day, wording.language);
    return formatDateRange(festival.startDate, festival.endDate, wording.language);
  }

  async function shareOrderLines({ festivalIds }: Report): Promise<void> {
    const request = { festivalIds, filter: getDayFilter(scope), scopeName, onProgress: setExportedLineCount };
    setExportedLineCount(0);
    const file = await createOrderLineCsv(client.api, request, wording).finally(() => setExportedLineCount(null));
    await adapters.shareFile(file);
  }

  return {
    listTables: (report) => listCsvTables(getChapters(report)),
    sharePdf: useAction((report: Report) =>
      adapters.sharePdf(
        createReportPdf(
          { club, scopeName, dates: describeDates(), overview: report, chapters: getChapters(report) },
          wording,
        ),
      ),
    ),
    shareTable: useAction((table: ReportTable) => adapters.shareFile(createTableCsv(table, scopeName))),
    shareOrderLines: useAction(shareOrderLines),
    exportedLineCount,
  };
}
