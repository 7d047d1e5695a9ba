import type { ReactElement } from 'react';
import { GuestOrdersScreen } from '@/components/guests/GuestOrdersScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function GuestOrderListRoute(): ReactElement {
  return (
    <AccessGate permission="manageCash">
      <GuestOrdersScreen />
    </AccessGate>
  );
}
