import type { ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { HeaderlessStack } from '@/components/shell/HeaderlessStack';

export default function VouchersLayout(): ReactElement {
  return (
    <AccessGate permission="administer" module="vouchers">
      <HeaderlessStack />
    </AccessGate>
  );
}
