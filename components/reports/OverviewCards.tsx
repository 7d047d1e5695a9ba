import { listPaymentTypes } from '@wimpel/domain/reports/figures';
import type { Report } from '@wimpel/domain/reports/report';
import { formatCell, toDurationCell, toMoneyCell } from '@wimpel/domain/reports/reportTable';
import type { ReactElement } from 'react';
import { SignatureReportCard } from '@/components/fiscal/SignatureReportCard';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Text } from '@/components/ui/Text';
import type { Reports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';
import { buildDayCharts, buildHourCharts } from '@/utils/reports/charts';
import { buildExpenseTable, buildFigureTables } from '@/utils/reports/overviewTables';
import { BarList } from './BarList';
import { ChartCard } from './ChartCard';
import { ReportCard } from './ReportCard';
import { StatCards } from './StatCards';

export function OverviewCards({
  report,
  revenueChange,
}: { report: Report } & Pick<Reports, 'revenueChange'>): ReactElement {
  const wording = useReportWording();
  const { t, language } = wording;
  const figureTables = [...buildFigureTables(report, wording), buildExpenseTable(report, wording)];
  const waitingBars = report.waiting.categories.map(({ categoryName, color, medianSeconds }) => ({
    label: categoryName ?? t('reports.unknown'),
    value: medianSeconds,
    valueText: formatCell(toDurationCell(medianSeconds), language),
    tone: color ?? ('gray' as const),
  }));
  const paymentBars = listPaymentTypes(report.totals).map(({ type, amountCents }) => ({
    label: t(`reports.${type}`),
    value: amountCents,
    valueText: formatCell(toMoneyCell(amountCents), language),
    tone: type === 'cash' ? ('green' as const) : ('violet' as const),
  }));

  return (
    <>
      <StatCards totals={report.totals} revenueChange={revenueChange} />
      <ChartCard title={t('reports.tables.hours')} charts={buildHourCharts(report, wording)} />
      {waitingBars.length > 0 && (
        <ReportCard
          title={t('reports.tables.waiting')}
          accessory={
            <Text variant="caption" color="muted">
              {t('reports.medianPerCategory')}
            </Text>
          }
        >
          <BarList items={waitingBars} />
        </ReportCard>
      )}
      <ReportCard title={t('reports.tables.paymentTypes')} note={t('reports.notes.paymentTypes')}>
        <BarList items={paymentBars} />
      </ReportCard>
      <SignatureReportCard />
      <ChartCard title={t('reports.tables.days')} charts={buildDayCharts(report, wording)} />
      {figureTables
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, note, rows }) => (
          <ReportCard key={title} title={title} note={note}>
            {rows.map(([label, cell = '']) => (
              <LeaderRow key={label} label={label} amount={formatCell(cell, language)} />
            ))}
          </ReportCard>
        ))}
    </>
  );
}
