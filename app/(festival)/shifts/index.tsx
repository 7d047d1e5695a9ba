import type { ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { ShiftListScreen } from '@/components/shifts/ShiftListScreen';

export default function ShiftListRoute(): ReactElement {
  return (
    <AccessGate permission="manageCash">
      <ShiftListScreen />
    </AccessGate>
  );
}
