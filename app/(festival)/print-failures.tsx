import type { ReactElement } from 'react';
import { SlipFailuresScreen } from '@/components/printing/SlipFailuresScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function PrintFailuresRoute(): ReactElement {
  return (
    <AccessGate permission="takeOrders" module="printing">
      <SlipFailuresScreen />
    </AccessGate>
  );
}
