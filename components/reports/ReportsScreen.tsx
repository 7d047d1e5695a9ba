import { formatInteger } from '@wimpel/domain/formatting/formatMoney';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/shell/TabScreen';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Notice } from '@/components/ui/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useReportExport } from '@/hooks/reports/useReportExport';
import { useReports } from '@/hooks/reports/useReports';
import { useReportWording } from '@/hooks/reports/useReportWording';
import { useLayout } from '@/hooks/useLayout';
import { ComparisonView } from './ComparisonView';
import { CostView } from './CostView';
import { ExportButton } from './ExportButton';
import { ScopedView } from './ScopedView';

const VIEWS = ['overview', 'articles', 'waiting', 'comparison', 'costs', 'people'] as const;

export function ReportsScreen(): ReactElement {
  const { t, language } = useReportWording();
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const { isShort } = useLayout();
  const reports = useReports();
  const reportExport = useReportExport(reports);
  const { exportedLineCount } = reportExport;
  const name = reports.getScopeName(reports.scope);
  const subtitle = reports.scope.kind === 'festival' && !isShort ? t('reports.allDaysOf', { name }) : name;

  function renderView(): ReactElement {
    if (view === 'comparison') return <ComparisonView reports={reports} />;
    if (view === 'costs') return <CostView query={reports.costYearsQuery} />;
    return <ScopedView key={view} view={view} reports={reports} />;
  }

  return (
    <TabScreen
      title={t('reports.title')}
      subtitle={view === 'costs' ? t('reports.allFestivals') : subtitle}
      actions={
        <ExportButton
          report={reports.reportQuery.data}
          scopeName={subtitle}
          reportExport={reportExport}
          isDisabled={!reports.isSettled}
        />
      }
    >
      <View style={styles.bar}>
        <ChipScroller>
          {VIEWS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`reports.views.${option}`)}
              isSelected={option === view}
              onPress={() => setView(option)}
            />
          ))}
        </ChipScroller>
      </View>
      {renderView()}
      {exportedLineCount !== null && (
        <View style={styles.progress}>
          <Notice
            tone="blue"
            message={t('reports.export.linesProgress', { lineCount: formatInteger(exportedLineCount, language) })}
          />
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingTop: SPACING.sm },
  progress: { padding: SPACING.sm },
});
