import type { Comparison } from '@wimpel/domain/reports/comparison';
import type { CostYear, Report } from '@wimpel/domain/reports/report';
import type { ReportChart } from '@wimpel/domain/reports/reportChart';
import type { ReportTable } from '@wimpel/domain/reports/reportTable';
import type { ReportWording } from '@/types/reportWording';
import { buildSignatureTable, type NamedSignatureSummary } from './buildSignatureTable';
import { buildComparisonCharts, buildCostCharts, buildHourCharts } from './charts';
import { buildComparedHourTable, buildComparisonTables } from './comparisonTables';
import { buildCostTables } from './costTables';
import { buildArticleTables, buildPeopleTables, buildWaitingTables } from './detailTables';
import {
  buildDayTable,
  buildExpenseTable,
  buildFigureTables,
  buildHourTable,
  buildPaymentTable,
  buildVatTable,
} from './overviewTables';

export interface ReportContent {
  report: Report;
  comparison: Comparison | undefined;
  costYears: CostYear[];
  signatures: NamedSignatureSummary[];
}

export interface Chapter {
  /** `table` holds the same figures for the CSV export. */
  chartGroup?: { title: string; charts: ReportChart[]; table?: ReportTable };
  tables: ReportTable[];
}

/** Returns everything that is exported. A table that is added here joins both the PDF and the CSV menu. */
export function buildChapters(
  { report, comparison, costYears, signatures }: ReportContent,
  wording: ReportWording,
): Chapter[] {
  const { t } = wording;
  const chapters: Chapter[] = [
    {
      tables: [
        ...buildFigureTables(report, wording),
        buildExpenseTable(report, wording),
        buildVatTable(report, wording),
        buildPaymentTable(report, wording),
        buildSignatureTable(signatures, wording),
      ],
    },
    {
      chartGroup: {
        title: t('reports.tables.hours'),
        charts: buildHourCharts(report, wording),
        table: buildHourTable(report, wording),
      },
      tables: [
        buildDayTable(report, wording),
        ...buildArticleTables(report, wording),
        ...buildWaitingTables(report.waiting, wording),
        ...buildPeopleTables(report, wording),
      ],
    },
  ];
  if (comparison) {
    const table = buildComparedHourTable(comparison, wording);
    chapters.push({
      chartGroup: { title: table.title, charts: buildComparisonCharts(comparison, wording), table },
      tables: buildComparisonTables(comparison, wording),
    });
  }
  if (costYears.length > 1) {
    chapters.push({
      chartGroup: { title: t('reports.tables.costsPerYear'), charts: buildCostCharts(costYears, wording) },
      tables: buildCostTables(costYears, wording),
    });
  }
  return chapters;
}

export function listCsvTables(chapters: Chapter[]): ReportTable[] {
  return chapters
    .flatMap(({ chartGroup, tables }) => (chartGroup?.table ? [chartGroup.table, ...tables] : tables))
    .filter((table) => table.rows.length > 0);
}
