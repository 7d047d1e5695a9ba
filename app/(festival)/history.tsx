import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function HistoryRoute(): ReactElement {
  return (
    <AccessGate permission="takeCash">
      <HistoryScreen />
    </AccessGate>
  );
}
