import type { Report } from '@wimpel/domain/reports/report';
import type { ReportTable } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/ui/EmptyState';
import type { Reports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';
import type { ReportWording } from '@/types/reportWording';
import { buildArticleTables, buildPeopleTables, buildWaitingTables } from '@/utils/reports/detailTables';
import { buildVatTable } from '@/utils/reports/overviewTables';
import { OverviewCards } from './OverviewCards';
import { PendingReport } from './PendingReport';
import { ReportNotices } from './ReportNotices';
import { ScopeControl } from './ScopeControl';
import { TableList } from './TableList';

type ScopedViewName = 'overview' | 'articles' | 'waiting' | 'people';

const TABLE_BUILDERS: Record<ScopedViewName, (report: Report, wording: ReportWording) => ReportTable[]> = {
  overview: (report, wording) => [buildVatTable(report, wording)],
  articles: buildArticleTables,
  waiting: (report, wording) => buildWaitingTables(report.waiting, wording),
  people: buildPeopleTables,
};

interface ScopedViewProps {
  view: ScopedViewName;
  reports: Reports;
}

/** A view of the chosen festival, day or period. */
export function ScopedView({ view, reports }: ScopedViewProps): ReactElement {
  const wording = useReportWording();
  const { t } = wording;
  const { scope, reportQuery, revenueChange } = reports;
  const report = reportQuery.data;
  const tables = report ? TABLE_BUILDERS[view](report, wording) : [];

  function renderContent(): ReactElement | null {
    if (!report) return <PendingReport query={reportQuery} />;
    if (view === 'overview' && report.people.length > 0)
      return <OverviewCards report={report} revenueChange={revenueChange} />;
    if (tables.some(({ rows }) => rows.length > 0)) return null;
    if (view === 'waiting')
      return <EmptyCard icon="timer" title={t('reports.noWaitingTitle')} message={t('reports.noWaitingMessage')} />;
    const message = t(scope.kind === 'festival' ? 'reports.emptyMessage' : 'reports.emptyPeriodMessage');
    return <EmptyCard icon="bar-chart" title={t('reports.emptyTitle')} message={message} />;
  }

  return (
    <TableList tables={tables}>
      <ScopeControl reports={reports} />
      <ReportNotices query={reportQuery} unreachableDeviceCount={report?.unreachableDeviceCount} />
      {renderContent()}
    </TableList>
  );
}
