import type { FestivalFigures } from '@wimpel/domain/reports/report';
import { getStartYear, getYearPeriod, periodSchema, type ReportScope } from '@wimpel/domain/reports/reportScope';
import { isEqual, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/shell/DateField';
import { FormSheet } from '@/components/shell/FormSheet';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const MAX_YEAR_COUNT = 8;

interface PeriodSheetProps {
  scope: ReportScope | null;
  festivals: FestivalFigures[];
  onSelect: (scope: ReportScope) => void;
  onClose: () => void;
}

export function PeriodSheet({ scope, festivals, onSelect, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const openYear = getStartYear(useFestival());
  const form = useSchemaForm({
    schema: periodSchema,
    defaultValues: scope?.kind === 'period' ? { from: scope.from, to: scope.to } : getYearPeriod(openYear),
    onSubmit: (period) => onSelect({ kind: 'period', ...period }),
    onSuccess: onClose,
  });
  const period = useWatch({ control: form.control });

  return (
    <FormSheet
      title={t('reports.scopes.period')}
      subtitle={t('reports.periodHint')}
      form={form}
      submitButton={{ label: t('common.apply') }}
      onClose={onClose}
    >
      <Row wraps>
        {uniq(festivals.map(getStartYear))
          .slice(0, MAX_YEAR_COUNT)
          .map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              isSelected={isEqual(period, getYearPeriod(year))}
              onPress={() => form.reset(getYearPeriod(year))}
            />
          ))}
      </Row>
      <DateField control={form.control} name="from" label={t('festivals.startDate')} />
      <DateField control={form.control} name="to" label={t('festivals.endDate')} minimumDate={period.from} />
    </FormSheet>
  );
}
