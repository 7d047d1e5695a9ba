import type { ReportScope } from '@wimpel/domain/reports/reportScope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Reports } from '@/hooks/reports/useReports';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDay } from '@/utils/reports/describeTimes';
import { PeriodSheet } from './PeriodSheet';

const KINDS = ['festival', 'day', 'period'] as const;

export function ScopeControl({ reports }: { reports: Reports }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const { scope, festival, festivals, days, selectScope, getScopeName } = reports;
  const selectDay = (day: string): void => selectScope({ kind: 'day', festivalId: festival.id, day });

  function selectKind(kind: ReportScope['kind']): void {
    if (kind === 'festival') selectScope({ kind, festivalId: festival.id });
    else if (kind === 'day') selectDay(days.at(-1) ?? festival.startDate);
    else setIsPeriodOpen(true);
  }

  return (
    <>
      <SegmentedControl
        options={KINDS.map((kind) => ({ value: kind, label: t(`reports.scopes.${kind}`) }))}
        value={scope.kind}
        onChange={selectKind}
      />
      {scope.kind === 'day' && (
        <ChipScroller bleeds>
          {days.map((day) => (
            <Chip
              key={day}
              role="radio"
              label={formatDay(day, language)}
              isSelected={day === scope.day}
              onPress={() => selectDay(day)}
            />
          ))}
        </ChipScroller>
      )}
      {scope.kind === 'period' && (
        <Row>
          <Chip
            icon="calendar-outline"
            label={getScopeName(scope)}
            accessibilityLabel={t('reports.changePeriod', { period: getScopeName(scope) })}
            onPress={() => setIsPeriodOpen(true)}
          />
        </Row>
      )}
      {isPeriodOpen && (
        <PeriodSheet
          scope={scope}
          festivals={festivals}
          onSelect={selectScope}
          onClose={() => setIsPeriodOpen(false)}
        />
      )}
    </>
  );
}
