import type { ReactElement } from 'react';
import { GuestOrderRoute } from '@/components/guests/GuestOrderRoute';
import { AccessGate } from '@/components/shell/AccessGate';

export default function GuestPaymentRoute(): ReactElement {
  return (
    <AccessGate permission="manageCash">
      <GuestOrderRoute />
    </AccessGate>
  );
}
