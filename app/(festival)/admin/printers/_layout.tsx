import type { ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { HeaderlessStack } from '@/components/shell/HeaderlessStack';

export default function PrintersLayout(): ReactElement {
  return (
    <AccessGate permission="administer" module="printing">
      <HeaderlessStack />
    </AccessGate>
  );
}
