import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatMoney } from '@/hooks/useLanguage';
import type { ShiftProps } from './ShiftRoute';
import { describeDifference } from './describeDifference';

export function DifferenceNotice({
  summary: { shift, totals },
  countedCents,
}: ShiftProps & { countedCents: number }): ReactElement {
  const { t } = useTranslation();
  const { tone, label } = describeDifference(
    countedCents - calculateExpectedCash(shift.floatCents, totals),
    t,
    useFormatMoney(),
  );
  return <Notice tone={tone} message={label} />;
}
