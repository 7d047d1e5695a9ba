import type { ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { HeaderlessStack } from '@/components/shell/HeaderlessStack';

export default function AdminLayout(): ReactElement {
  return (
    <AccessGate permission="administer">
      <HeaderlessStack />
    </AccessGate>
  );
}
