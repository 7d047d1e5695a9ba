import type { ReactElement } from 'react';
import { SoldOutScreen } from '@/components/counter/SoldOutScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function SoldOutRoute(): ReactElement {
  return (
    <AccessGate permission="serveOrders">
      <SoldOutScreen />
    </AccessGate>
  );
}
