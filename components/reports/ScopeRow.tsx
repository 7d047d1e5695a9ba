import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import type { ReportScope } from '@wimpel/domain/reports/reportScope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { Reports } from '@/hooks/reports/useReports';
import { useLanguage } from '@/hooks/useLanguage';
import { PeriodSheet } from './PeriodSheet';
import { SeriesDot } from './SeriesDot';

interface ScopeRowProps {
  reports: Reports;
  seriesIndex: number;
  scope: ReportScope | null;
  onSelect: (scope: ReportScope) => void;
}

/** One side of a comparison, which a tap replaces with another festival or period. */
export function ScopeRow({
  reports: { festivals, getScopeName },
  seriesIndex,
  scope,
  onSelect,
}: ScopeRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'choice' | 'period' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: SheetAction[] = [
    {
      label: t('reports.scopes.period'),
      description: t('reports.periodHint'),
      icon: 'calendar',
      tone: 'violet',
      onPress: () => setOpenSheet('period'),
    },
    ...festivals.map(({ id, name, startDate, endDate }): SheetAction => ({
      key: id,
      label: name,
      description: formatDateRange(startDate, endDate, language),
      icon: 'flag',
      tone: 'blue',
      onPress: () => onSelect({ kind: 'festival', festivalId: id }),
    })),
  ];

  return (
    <>
      <ListRow
        title={scope ? getScopeName(scope) : t('reports.comparison.choose')}
        leading={<SeriesDot seriesIndex={seriesIndex} />}
        onPress={() => setOpenSheet('choice')}
      />
      {openSheet === 'choice' && (
        <ActionSheet title={t('reports.comparison.choose')} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'period' && (
        <PeriodSheet scope={scope} festivals={festivals} onSelect={onSelect} onClose={closeSheet} />
      )}
    </>
  );
}
