import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import type { Reports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';
import { buildComparisonCharts } from '@/utils/reports/charts';
import { buildComparisonTables } from '@/utils/reports/comparisonTables';
import { ChartCard } from './ChartCard';
import { PendingReport } from './PendingReport';
import { ReportNotices } from './ReportNotices';
import { ScopeRow } from './ScopeRow';
import { TableList } from './TableList';

export function ComparisonView({ reports }: { reports: Reports }): ReactElement {
  const wording = useReportWording();
  const { t } = wording;
  const { scope, baseScope, comparison, reportQuery, baseQuery } = reports;
  const tables = comparison ? buildComparisonTables(comparison, wording) : [];
  const isPending = baseScope !== null && !comparison;

  return (
    <TableList tables={tables}>
      <ListCard>
        <ScopeRow reports={reports} seriesIndex={0} scope={scope} onSelect={reports.selectScope} />
        <ScopeRow reports={reports} seriesIndex={1} scope={baseScope} onSelect={reports.selectBaseScope} />
      </ListCard>
      <ReportNotices query={reportQuery} unreachableDeviceCount={reportQuery.data?.unreachableDeviceCount} />
      {isPending && <PendingReport query={reportQuery.data ? baseQuery : reportQuery} />}
      {!isPending && tables.every(({ rows }) => rows.length === 0) && (
        <EmptyCard
          icon="git-compare"
          title={t('reports.comparison.emptyTitle')}
          message={t('reports.comparison.emptyMessage')}
        />
      )}
      {comparison && (
        <ChartCard title={t('reports.tables.hours')} charts={buildComparisonCharts(comparison, wording)} />
      )}
    </TableList>
  );
}
