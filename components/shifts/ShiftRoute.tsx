import { idSchema } from '@wimpel/domain/common/schemas';
import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDocumentScreen } from '@/components/receipts/PendingDocumentScreen';
import { AccessGate } from '@/components/shell/AccessGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useShift } from '@/hooks/cash/useShift';

export interface ShiftProps {
  summary: ShiftSummary;
}

interface ShiftRouteProps {
  screen: ComponentType<ShiftProps>;
}

function ShiftLoader({ screen: LoadedScreen, shiftId }: ShiftRouteProps & { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useShift(shiftId);
  return query.data ? (
    <LoadedScreen summary={query.data} />
  ) : (
    <PendingDocumentScreen title={t('cash.shift')} query={query} />
  );
}

/** Renders `screen` for the shift in the URL. */
export function ShiftRoute({ screen }: ShiftRouteProps): ReactElement {
  const { data: shiftId } = idSchema.safeParse(useLocalSearchParams().shiftId);
  if (!shiftId) return <NotFoundScreen />;
  return (
    <AccessGate permission="takeCash">
      <ShiftLoader key={shiftId} screen={screen} shiftId={shiftId} />
    </AccessGate>
  );
}
