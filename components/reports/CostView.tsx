import type { CostYear } from '@wimpel/domain/reports/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryBody } from '@/components/shell/QueryBody';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Reports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';
import { buildCostCharts } from '@/utils/reports/charts';
import { buildCostTables } from '@/utils/reports/costTables';
import { ChartCard } from './ChartCard';
import { ReportNotices } from './ReportNotices';
import { TableList } from './TableList';

export function CostView({ query }: { query: Reports['costYearsQuery'] }): ReactElement {
  const wording = useReportWording();
  const { t } = wording;

  function renderYears(years: CostYear[]): ReactElement {
    if (years.length === 0) {
      const action = { label: t('expenses.add'), onPress: () => router.navigate('/admin/expenses') };
      return (
        <EmptyState
          icon="trending-up"
          title={t('reports.noCostsTitle')}
          message={t('reports.noCostsMessage')}
          action={action}
        />
      );
    }
    return (
      <TableList tables={buildCostTables(years, wording)}>
        <ReportNotices query={query} />
        <ChartCard title={t('reports.tables.costsPerYear')} charts={buildCostCharts(years, wording)} />
      </TableList>
    );
  }

  return <QueryBody query={query}>{renderYears}</QueryBody>;
}
